import pytest

from tests.calendars.support import MONDAY
from tests.support.clients import get_error
from tests.support.database import fetch_all
from waijai.models.hire_entry import HireEntry


@pytest.mark.parametrize(
    ("kind", "values", "expected_code", "expected_field"),
    [
        ("sick_leave", {"lastDate": "2027-02-26"}, "end_before_start", "lastDate"),
        ("sick_leave", {"firstDate": "2027-02-12"}, "date_outside_hire", "firstDate"),
        ("sick_leave", {"lastDate": "2027-08-28"}, "date_range_too_long", "lastDate"),
        ("sick_leave", {"firstDate": "2027-03-06"}, "no_working_days", "firstDate"),
        ("sick_leave", {"lastDate": "2027-03-02", "isHalfDay": True}, "invalid_input", "isHalfDay"),
        ("sick_leave", {"amountThb": 500}, "invalid_input", "amountThb"),
        ("expense", {"amountThb": 0}, "invalid_input", "amountThb"),
        ("expense", {"amountThb": -240}, "invalid_input", "amountThb"),
        ("expense", {"amountThb": None}, "invalid_input", "amountThb"),
        ("expense", {"lastDate": "2027-03-02"}, "date_range_too_long", "lastDate"),
        ("extra_hours", {"minuteCount": 0}, "invalid_input", "minuteCount"),
        ("extra_hours", {"minuteCount": 1_470}, "invalid_input", "minuteCount"),
        ("extra_hours", {"minuteCount": 990}, "too_many_hours", "minuteCount"),
        ("advance", {"instalmentCount": 13}, "invalid_input", "instalmentCount"),
    ],
)
def test_invalid_entry_gets_a_field_error(hire, kind, values, expected_code, expected_field):
    response = hire.post_entry("helper", kind, **values)

    assert get_error(response) == (422, expected_code)
    assert list(response.json["error"]["details"]) == [expected_field]


def test_leave_past_the_last_working_day_gets_an_error_on_its_end(hire):
    hire.give_notice(hire.family, "2027-03-02")

    response = hire.post_entry("helper", "sick_leave", MONDAY, "2027-03-03")

    assert list(response.json["error"]["details"]) == ["lastDate"]


def test_request_that_a_notice_put_outside_the_hire_cannot_be_accepted(hire):
    entry = hire.post_entry("helper", "advance").json
    hire.give_notice(hire.family, "2027-02-26")

    assert get_error(hire.post_action("family", entry, "accept")) == (422, "date_outside_hire")


def test_rest_day_takes_24_extra_hours(hire):
    response = hire.post_entry("helper", "extra_hours", "2027-03-06", minuteCount=1_440)

    assert response.status_code == 201


def test_extra_hours_of_one_date_add_up(hire):
    hire.post_entry("helper", "extra_hours", minuteCount=960)

    response = hire.post_entry("family", "extra_hours", minuteCount=30)

    assert get_error(response) == (422, "too_many_hours")


@pytest.mark.parametrize("first_kind", ["sick_leave", "unpaid_leave"], ids=["accepted", "pending"])
def test_overlapping_leave_gets_409(hire, first_kind):
    hire.post_entry("helper", first_kind, MONDAY, "2027-03-03")

    response = hire.post_entry("family", "personal_leave", "2027-03-03", "2027-03-04")

    assert get_error(response) == (409, "dates_overlap")


def test_leave_overlaps_the_first_date_of_the_longest_leave(hire):
    hire.post_entry("helper", "unpaid_leave", MONDAY, "2027-08-27")

    assert hire.post_entry("helper", "sick_leave", MONDAY).status_code == 409


def test_dates_of_declined_leave_can_be_requested_again(hire):
    hire.post_action("family", hire.post_entry("helper", "unpaid_leave").json, "decline")

    assert hire.post_entry("helper", "unpaid_leave").status_code == 201


def test_preview_reports_the_errors_of_a_create(hire):
    hire.post_entry("helper", "sick_leave")

    assert get_error(hire.preview_entry("unpaid_leave")) == (409, "dates_overlap")


def test_preview_stores_nothing(hire):
    hire.preview_entry("sick_leave")

    assert fetch_all(HireEntry) == []


def test_ended_hire_takes_a_bonus(hire):
    hire.end_today()

    assert hire.post_entry("family", "bonus", "2027-02-15").status_code == 201


def test_ended_hire_takes_no_leave(hire):
    hire.end_today()

    response = hire.post_entry("helper", "sick_leave", "2027-02-15")

    assert get_error(response) == (409, "calendar_closed")
