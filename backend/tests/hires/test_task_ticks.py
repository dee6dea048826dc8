from datetime import datetime

import pytest
import time_machine
from sqlalchemy import select

from tests.factories.hires import build_task_body, build_tick_body, create_signed_in_pair
from tests.factories.pairs import create_hire
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_all
from waijai.models.chat import Chat
from waijai.models.notification import Notification
from waijai.models.task import TaskCompletion


def parse_bangkok_time(text):
    return datetime.fromisoformat(f"{text}+07:00").timestamp()


# A change from this time on is not merged into the notification of the task's creation.
AFTER_CREATION_BURST = "2027-01-11T09:10"


@pytest.fixture
def set_time():
    with time_machine.travel(parse_bangkok_time("2027-01-11T09:00")) as traveller:
        yield lambda text: traveller.move_to(parse_bangkok_time(text))


@pytest.fixture
def pair(sign_in, set_time):
    return create_signed_in_pair(sign_in)


@pytest.fixture
def hire_path(pair):
    return f"/hires/{create_hire(pair.chat).id}"


@pytest.fixture
def create_task(pair, hire_path):
    return lambda **values: (
        pair.family_client.post(f"{hire_path}/tasks", json=build_task_body(**values)).json
    )


@pytest.fixture
def task(create_task):
    return create_task()


def post_tick(client, task, **values):
    return client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body(**values))


def test_tick_tapped_at_2358_and_received_at_0005_lands_on_the_first_day(pair, task, set_time):
    set_time("2027-01-12T00:05")

    response = post_tick(
        pair.helper_client, task, date="2027-01-11", tappedAt="2027-01-11T23:58:00+07:00"
    )

    assert response.json["doneDates"] == ["2027-01-11"]


def test_completion_names_who_ticked_and_when(pair, task, set_time, hire_path):
    set_time("2027-01-11T12:00")
    post_tick(pair.helper_client, task, tappedAt="2027-01-11T10:30:00+07:00")

    (listed_task,) = pair.family_client.get(f"{hire_path}/tasks").json["items"]

    (completion,) = listed_task["completions"]
    assert completion["changedBy"] == str(pair.helper.id)
    changed_at = datetime.fromisoformat(completion["changedAt"]).timestamp()
    assert changed_at == parse_bangkok_time("2027-01-11T10:30")


@pytest.mark.parametrize(
    ("date", "expected_status"),
    [("2027-01-10", 422), ("2027-01-11", 200), ("2027-01-12", 200), ("2027-01-13", 422)],
)
def test_tick_date_runs_from_creation_through_tomorrow(pair, task, date, expected_status):
    assert post_tick(pair.helper_client, task, date=date).status_code == expected_status


def test_other_side_can_untick(pair, task, set_time):
    set_time(AFTER_CREATION_BURST)
    post_tick(pair.helper_client, task)

    response = post_tick(pair.family_client, task, isDone=False)

    assert response.json["doneDates"] == []
    assert len(fetch_all(Notification, user_id=pair.helper.id, kind="task_reopened")) == 1


def test_replayed_tick_from_a_fast_clock_does_not_undo_an_untick(pair, task):
    tick = build_tick_body(tappedAt="2027-01-11T23:00:00+07:00")
    post_tick(pair.helper_client, task, **tick)
    post_tick(pair.family_client, task, isDone=False)

    assert post_tick(pair.helper_client, task, **tick).json["doneDates"] == []


def test_delayed_tick_does_not_undo_a_later_untick(pair, task):
    delayed_tick = build_tick_body()
    post_tick(pair.family_client, task)
    post_tick(pair.family_client, task, isDone=False)

    assert post_tick(pair.helper_client, task, **delayed_tick).json["doneDates"] == []


def test_delayed_tick_does_not_undo_a_later_days_untick_of_a_one_time_task(
    pair, create_task, set_time
):
    task = create_task(recurrence="once")
    delayed_tick = build_tick_body()
    set_time("2027-01-12T09:00")
    post_tick(pair.family_client, task)
    post_tick(pair.family_client, task, isDone=False)

    assert post_tick(pair.helper_client, task, **delayed_tick).json["completedOn"] is None


@pytest.mark.parametrize("recurrence", ["once", "daily"])
def test_repeated_tick_at_1010_beats_an_untick_from_1005_that_arrives_later(
    pair, create_task, set_time, recurrence
):
    task = create_task(recurrence=recurrence)
    set_time("2027-01-11T11:00")
    post_tick(pair.helper_client, task, tappedAt="2027-01-11T10:00:00+07:00")
    post_tick(pair.family_client, task, tappedAt="2027-01-11T10:10:00+07:00")

    response = post_tick(
        pair.helper_client, task, isDone=False, tappedAt="2027-01-11T10:05:00+07:00"
    )

    assert response.json["doneDates"] == ["2027-01-11"]


def test_repeated_tick_keeps_who_ticked_first(pair, task):
    post_tick(pair.helper_client, task)

    response = post_tick(pair.family_client, task)

    assert response.json["completions"][0]["changedBy"] == str(pair.helper.id)


@pytest.mark.parametrize("recurrence", ["once", "daily"])
def test_done_task_moved_to_a_later_date_is_open_again(pair, create_task, recurrence):
    task = create_task(recurrence=recurrence)
    post_tick(pair.helper_client, task)
    edit = build_task_body(recurrence="once", dueDate="2027-01-15", version=1)

    response = pair.family_client.put(f"/tasks/{task['id']}", json=edit)

    assert response.json["completedOn"] is None
    assert response.json["doneDates"] == []


def test_task_done_early_stays_done_when_its_notes_change(pair, create_task):
    task = create_task(recurrence="once", dueDate="2027-01-15")
    post_tick(pair.helper_client, task)
    edit = build_task_body(recurrence="once", dueDate="2027-01-15", notes="Thanks", version=1)

    response = pair.family_client.put(f"/tasks/{task['id']}", json=edit)

    assert response.json["completedOn"] == "2027-01-11"


def test_parallel_ticks_store_and_notify_once(pair, task, set_time):
    set_time(AFTER_CREATION_BURST)
    run_with_row_contention(
        select(Chat),
        lambda: post_tick(pair.family_client, task),
        lambda: post_tick(pair.helper_client, task),
    )

    assert len(fetch_all(TaskCompletion)) == 1
    assert len(fetch_all(Notification, kind="task_done")) == 1


def test_one_time_task_is_completed_only_once(pair, create_task, set_time):
    task = create_task(recurrence="once")
    post_tick(pair.helper_client, task)
    set_time("2027-01-12T09:00")

    assert post_tick(pair.family_client, task).json["doneDates"] == ["2027-01-11"]


def test_untick_reopens_a_one_time_task(pair, create_task):
    task = create_task(recurrence="once")
    post_tick(pair.helper_client, task)

    assert post_tick(pair.family_client, task, isDone=False).json["completedOn"] is None


def test_list_keeps_an_overdue_task_and_drops_a_long_completed_one(
    pair, create_task, set_time, hire_path
):
    create_task(recurrence="once", title="Overdue")
    post_tick(pair.helper_client, create_task(recurrence="once", title="Completed"))
    set_time("2027-01-19T09:00")

    tasks = pair.helper_client.get(f"{hire_path}/tasks").json["items"]

    assert [task["title"] for task in tasks] == ["Overdue"]


def test_done_dates_follow_the_requested_range(pair, task, set_time, hire_path):
    set_time("2027-01-25T09:00")
    for date in ("2027-01-11", "2027-01-12", "2027-01-25"):
        post_tick(pair.helper_client, task, date=date)

    response = pair.family_client.get(f"{hire_path}/tasks?fromDate=2027-01-12&toDate=2027-01-24")

    assert response.json["items"][0]["doneDates"] == ["2027-01-12"]


@pytest.mark.parametrize("from_date", ["2026-01-01", "2027-03-01"])
def test_long_or_reversed_range_returns_422(pair, hire_path, from_date):
    assert pair.family_client.get(f"{hire_path}/tasks?fromDate={from_date}").status_code == 422


def test_history_pages_through_earlier_completions_newest_first(pair, task, set_time, hire_path):
    set_time("2027-01-25T09:00")
    for date in ("2027-01-11", "2027-01-12", "2027-01-13", "2027-01-25"):
        post_tick(pair.helper_client, task, date=date)
    post_tick(pair.family_client, task, date="2027-01-12", isDone=False)
    path, query = f"{hire_path}/completions", {"beforeDate": "2027-01-19", "limit": 1}

    first_page = pair.family_client.get(path, query_string=query).json
    query["cursor"] = first_page["nextCursor"]
    second_page = pair.family_client.get(path, query_string=query).json

    items = first_page["items"] + second_page["items"]
    assert [item["completion"]["date"] for item in items] == ["2027-01-13", "2027-01-11"]


@pytest.mark.parametrize(("resource", "expected_count"), [("tasks", 5), ("completions", 3)])
def test_list_uses_a_constant_number_of_statements(
    pair, create_task, hire_path, record_statements, resource, expected_count
):
    for _ in range(4):
        post_tick(pair.helper_client, create_task())

    with record_statements() as statements:
        pair.helper_client.get(f"{hire_path}/{resource}")

    assert len(statements) == expected_count
