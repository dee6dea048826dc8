from datetime import date

import pytest

from tests.employment.support import build_leave, build_schedule
from waijai.employment.leave import compute_balance, list_leave_days


def count_unpaid_days(*leaves):
    return sum(leave_day.unpaid_days for leave_day in list_leave_days(build_schedule(), leaves))


def get_balance(kind, day, *leaves, schedule=None):
    schedule = schedule or build_schedule()
    leave_days = list_leave_days(schedule, leaves)
    return compute_balance(schedule, leave_days, kind, date.fromisoformat(day))


def test_leave_from_12_to_16_april_costs_2_days():
    assert count_unpaid_days(build_leave("unpaid", "2027-04-12", "2027-04-16")) == 2


@pytest.mark.parametrize(
    ("kind", "day", "expected_days"),
    [
        ("annual", "2028-02-14", 0),
        ("annual", "2028-02-15", 6),
        ("sick", "2027-02-15", 30),
        ("personal", "2029-02-15", 3),
    ],
)
def test_allowance(kind, day, expected_days):
    assert get_balance(kind, day) == expected_days


def test_leave_year_counts_from_the_hire_start_before_the_first_weekdays():
    schedule = build_schedule(hire_start_date=date(2026, 1, 5))

    assert get_balance("annual", "2027-03-01", schedule=schedule) == 6


def test_half_day_costs_half():
    leave = build_leave("personal", "2027-03-01", is_half_day=True)

    assert get_balance("personal", "2027-03-01", leave) == 2.5


def test_days_beyond_the_allowance_are_unpaid():
    assert count_unpaid_days(build_leave("personal", "2027-03-01", "2027-03-05")) == 2


def test_family_can_pay_the_days_beyond_the_allowance():
    leave = build_leave("personal", "2027-03-01", "2027-03-05", is_excess_paid=True)

    assert count_unpaid_days(leave) == 0


@pytest.mark.parametrize(("day", "expected_days"), [("2028-02-14", 29), ("2028-02-15", 28)])
def test_each_day_is_charged_to_its_own_leave_year(day, expected_days):
    leave = build_leave("sick", "2028-02-14", "2028-02-16")

    assert get_balance("sick", day, leave) == expected_days


def test_request_for_an_earlier_date_leaves_accepted_leave_paid():
    leaves = [
        build_leave("personal", "2027-06-07", "2027-06-09"),
        build_leave("personal", "2027-03-01"),
    ]

    leave_days = list_leave_days(build_schedule(), leaves)

    assert [day.date for day in leave_days if day.unpaid_days] == [date(2027, 3, 1)]
