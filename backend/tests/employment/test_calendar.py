from dataclasses import replace
from datetime import date

import pytest

from tests.employment.support import FIRST_TERMS, RAISED_TERMS, build_leave, build_schedule
from waijai.employment.dates import DateRange, get_leave_year, suggest_last_working_day
from waijai.employment.day_types import get_day_type
from waijai.employment.public_holidays import list_default_holidays, list_public_holidays


def test_default_holidays_of_2027():
    assert [day.strftime("%m-%d") for day in list_default_holidays(2027)] == [
        "01-01", "02-21", "04-06", "04-13", "04-14", "04-15", "05-01",
        "05-20", "07-28", "08-12", "10-23", "12-05", "12-31",
    ]  # fmt: skip


def test_every_year_has_13_default_holidays():
    assert {len(list_default_holidays(year)) for year in range(2021, 2101)} == {13}


def test_childrens_day_is_not_offered():
    assert date(2027, 1, 9) not in list_public_holidays(2027)


def test_saturday_1_may_moves_to_monday_3_may():
    assert build_schedule().observed_holidays[date(2027, 5, 3)] == date(2027, 5, 1)


@pytest.mark.parametrize(("day", "expected_type"), [(1, "holiday"), (3, "working_day")])
def test_saturday_1_may_stays_for_a_monday_to_saturday_hire(day, expected_type):
    schedule = build_schedule(replace(FIRST_TERMS, weekdays=(1, 2, 3, 4, 5, 6)))

    assert schedule.get_day_type(date(2027, 5, day)) == expected_type


def test_holiday_does_not_move_for_a_part_time_hire():
    schedule = build_schedule(replace(FIRST_TERMS, weekdays=(1, 2, 3, 4)))

    assert schedule.get_day_type(date(2027, 5, 3)) == "working_day"


def test_moved_holiday_skips_another_holiday():
    # 31 December 2028 is a Sunday, and 1 January 2029 a Monday.
    assert build_schedule().observed_holidays[date(2029, 1, 2)] == date(2028, 12, 31)


def test_holiday_does_not_move_past_the_last_working_day():
    schedule = build_schedule(last_working_day=date(2027, 5, 2))

    assert schedule.get_day_type(date(2027, 5, 3)) == "outside_hire"


@pytest.mark.parametrize(
    ("day", "expected_type"),
    [
        ("2027-02-12", "outside_hire"),
        ("2027-04-11", "rest_day"),
        ("2027-04-13", "holiday"),
        ("2027-04-16", "leave"),
        ("2027-04-19", "family_away"),
        ("2027-04-21", "working_day"),
    ],
)
def test_date_has_the_first_type_that_applies(day, expected_type):
    leaves = [build_leave("sick", "2027-04-10", "2027-04-16")]
    away_ranges = [DateRange(date(2027, 2, 1), date(2027, 4, 20))]

    day_type = get_day_type(build_schedule(), leaves, away_ranges, date.fromisoformat(day))

    assert day_type == expected_type


def test_later_version_replaces_one_that_had_not_started():
    earlier_raise = replace(RAISED_TERMS, effective_date=date(2027, 3, 1), salary_thb=17_000)

    schedule = build_schedule(FIRST_TERMS, RAISED_TERMS, earlier_raise)

    assert schedule.find_terms(date(2027, 4, 1)).salary_thb == 17_000


@pytest.mark.parametrize(
    ("day", "expected_first_date"),
    [("2029-02-27", "2028-02-29"), ("2029-02-28", "2029-02-28"), ("2032-02-28", "2031-02-28")],
)
def test_leave_year_of_a_hire_that_starts_on_29_february(day, expected_first_date):
    leave_year = get_leave_year(date(2028, 2, 29), date.fromisoformat(day))

    assert leave_year.first_date.isoformat() == expected_first_date


@pytest.mark.parametrize(
    ("notice_date", "expected_date"),
    [("2027-03-10", "2027-04-30"), ("2027-03-31", "2027-04-30"), ("2027-04-01", "2027-05-31")],
)
def test_notice_suggests_the_payday_after_the_next(notice_date, expected_date):
    assert suggest_last_working_day(date.fromisoformat(notice_date)).isoformat() == expected_date
