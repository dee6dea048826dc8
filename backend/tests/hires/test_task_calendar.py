"""The days off that come with a task list, and occurrences that could not be done."""

from datetime import date

import pytest

from tests.factories.hires import build_task_body, build_tick_body, create_signed_in_pair
from tests.factories.pairs import append_hire_terms, create_hire, create_scheduled_hire, save_record
from tests.support.database import fetch_one
from waijai.clock import get_current_time
from waijai.models.hire_entry import HireEntry
from waijai.models.notification import Notification


@pytest.fixture
def pair(time_machine, sign_in):
    time_machine.move_to("2027-04-09T03:00:00Z")  # A Friday.
    return create_signed_in_pair(sign_in)


def get_calendar(pair, hire):
    return pair.helper_client.get(f"/hires/{hire.id}/tasks").json["calendar"]


def get_reasons(pair, hire):
    return {day["date"]: day["reason"] for day in get_calendar(pair, hire)["daysOff"]}


def create_monday_entry(hire, kind, **values):
    monday = date(2027, 4, 12)
    defaults = {
        "first_date": monday,
        "last_date": monday,
        "status": "accepted",
        "accepted_at": get_current_time(),
    }
    save_record(
        HireEntry(hire_id=hire.id, author_id=hire.helper_id, kind=kind, **defaults | values)
    )


@pytest.mark.parametrize(
    ("day", "expected"),
    [("2027-04-09", None), ("2027-04-11", "rest_day"), ("2027-04-13", "holiday")],
)
def test_reason_of_a_scheduled_day(pair, day, expected):
    assert get_reasons(pair, create_scheduled_hire(pair.chat)).get(day) == expected


@pytest.mark.parametrize(
    ("kind", "is_half_day", "expected"),
    [
        ("sick_leave", False, "leave"),
        ("sick_leave", True, None),
        ("family_away", False, "family_away"),
    ],
)
def test_reason_of_a_day_with_an_entry(pair, kind, is_half_day, expected):
    hire = create_scheduled_hire(pair.chat)
    create_monday_entry(hire, kind, is_half_day=is_half_day)

    assert get_reasons(pair, hire).get("2027-04-12") == expected


def test_days_before_the_start_are_off(pair):
    hire = create_scheduled_hire(pair.chat, {"start_date": date(2027, 5, 10)})

    assert get_reasons(pair, hire)["2027-05-07"] == "before_start"


def test_days_after_the_last_working_day_are_off(pair):
    hire = create_scheduled_hire(pair.chat, last_working_day=date(2027, 4, 9))

    assert get_reasons(pair, hire)["2027-04-12"] == "after_end"


def test_next_working_date_follows_the_weekend(pair):
    assert get_calendar(pair, create_scheduled_hire(pair.chat))["nextWorkingDate"] == "2027-04-12"


def test_hire_has_no_days_off_before_its_first_weekdays(pair):
    hire = create_hire(pair.chat)
    append_hire_terms(hire, start_date=date(2027, 4, 19))

    assert min(get_reasons(pair, hire)) == "2027-04-24"


@pytest.fixture
def task(pair):
    path = f"/hires/{create_scheduled_hire(pair.chat).id}/tasks"
    return pair.helper_client.post(path, json=build_task_body(recurrence="workdays")).json


def post_tick(pair, task, **values):
    path = f"/tasks/{task['id']}/ticks"
    (completion,) = pair.helper_client.post(path, json=build_tick_body(**values)).json[
        "completions"
    ]
    return completion["isDone"], completion["skipReason"]


def test_skipped_occurrence_keeps_its_reason(pair, task):
    assert post_tick(pair, task, isDone=False, skipReason="no_time") == (False, "no_time")


def test_later_tick_clears_the_reason(pair, task):
    post_tick(pair, task, isDone=False, skipReason="no_time")

    assert post_tick(pair, task) == (True, None)


def test_family_is_told_of_a_skipped_occurrence(pair, task):
    pair.family_client.post("/notifications/read-all")

    post_tick(pair, task, isDone=False, skipReason="no_time")

    assert fetch_one(Notification, user_id=pair.family.id, is_read=False).kind == "task_skipped"


@pytest.mark.parametrize(
    ("changes", "expected"), [({"recurrence": "daily"}, True), ({"notes": "Rice"}, False)]
)
def test_only_an_edit_of_the_days_reschedules_a_task(pair, task, changes, expected):
    edited_task = pair.helper_client.put(f"/tasks/{task['id']}", json=task | changes).json

    assert (edited_task["rescheduledAt"] is not None) == expected
