from datetime import time
from fractions import Fraction

import pytest

from waijai.employment.rates import (
    compute_daily_rate,
    compute_default_extra_hour_rate,
    compute_end_time,
    round_half_up,
)


def test_full_time_daily_rate_is_a_thirtieth_of_the_salary():
    assert compute_daily_rate(15_000, 5) == 500


def test_part_time_daily_rate_counts_the_days_worked():
    assert compute_daily_rate(5_200, 2) == 600


def test_default_rate_for_extra_hours_is_one_and_a_half_hourly_rates():
    assert compute_default_extra_hour_rate(15_000, 5, 8) == 94


def test_half_a_baht_rounds_up():
    assert round_half_up(Fraction(5, 2)) == 3


@pytest.mark.parametrize(("hours", "expected_time"), [(5, time(13)), (6, time(15)), (8, time(17))])
def test_end_time_includes_a_break_above_five_hours(hours, expected_time):
    assert compute_end_time(time(8), hours) == expected_time
