import pytest

from tests.support.clients import get_error
from tests.support.database import fetch_all
from waijai.models.notification import Notification


def test_year_starts_with_13_holidays(hire):
    assert len(hire.list_holiday_dates()) == 13


def test_family_swaps_a_holiday_for_its_own_date(hire):
    hire.change_holidays(added=["2027-04-16"], removed=["2027-04-06"])

    assert hire.get_day("2027-04-16")["type"] == "holiday"
    assert hire.get_day("2027-04-06")["type"] == "working_day"


@pytest.mark.parametrize(
    ("added", "removed", "expected_code"),
    [
        ([], ["2027-04-06"], "too_few_holidays"),
        (["2027-04-13"], ["2027-04-06"], "too_few_holidays"),
        (["2027-04-16"], ["2027-05-01"], "holiday_locked"),
        (["2027-04-16"], ["2027-01-01"], "holiday_locked"),
        (["2027-02-14"], ["2027-04-06"], "holiday_locked"),
        (["2028-04-16"], [], "invalid_input"),
    ],
    ids=["12 dates", "repeated date", "1 May", "past removed", "past added", "other year"],
)
def test_invalid_choice_is_refused(hire, added, removed, expected_code):
    assert get_error(hire.change_holidays(added, removed)) == (422, expected_code)


def test_helper_is_told_of_a_change_once(hire):
    hire.change_holidays(added=["2027-04-16"])

    hire.change_holidays()

    assert [row.kind for row in fetch_all(Notification, user_id=hire.helper.id)] == [
        "holidays_changed"
    ]


def test_holiday_inside_accepted_leave_returns_its_day(hire):
    hire.create_accepted_entry("personal_leave", "2027-04-12", "2027-04-16")

    hire.change_holidays(added=["2027-04-16"])

    assert hire.get_balance("personal_leave") == 2


def test_ended_hire_keeps_its_holidays(hire):
    hire.end_today()

    assert get_error(hire.change_holidays(added=["2027-04-16"])) == (409, "calendar_closed")
