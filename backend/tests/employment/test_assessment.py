import pytest

from waijai.employment.assessment import assess_terms, compute_minimum_salary


def test_five_or_more_days_a_week_divide_the_salary_by_30():
    assessment = assess_terms(15_000, 5, 8)

    assert (assessment.daily_rate_thb, assessment.hourly_rate_thb) == (500, 63)


def test_fewer_than_five_days_a_week_divide_the_salary_by_the_days_worked():
    assessment = assess_terms(5_200, 2, 4)

    assert (assessment.daily_rate_thb, assessment.hourly_rate_thb) == (600, 150)


@pytest.mark.parametrize(
    ("days_per_week", "expected"), [(1, 1_734), (4, 6_934), (5, 12_000), (7, 12_000)]
)
def test_minimum_salary(days_per_week, expected):
    assert compute_minimum_salary(days_per_week) == expected


@pytest.mark.parametrize(
    ("terms", "expected"),
    [
        ((12_000, 6, 8), []),
        ((11_999, 5, 8), [("belowMinimumWage", 400)]),
        ((15_000, 7, 6), [("noRestDay", 6)]),
        ((15_000, 5, 9), [("overDailyHours", 8)]),
        ((15_000, 7, 7), [("noRestDay", 6), ("overWeeklyHours", 48)]),
    ],
)
def test_warnings(terms, expected):
    assert [(warning.code, warning.limit) for warning in assess_terms(*terms).warnings] == expected
