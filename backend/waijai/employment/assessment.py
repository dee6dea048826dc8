"""How a salary and schedule compare with the labour law. The result warns and refuses nothing."""

from dataclasses import dataclass
from math import ceil
from typing import Literal

from waijai.employment.labour_law import (
    MAX_DAYS_PER_WEEK,
    MAX_HOURS_PER_DAY,
    MAX_HOURS_PER_WEEK,
    MINIMUM_DAILY_WAGE_THB,
)
from waijai.employment.rates import (
    compute_daily_rate,
    compute_default_extra_hour_rate,
    round_half_up,
)

WarningCode = Literal["belowMinimumWage", "noRestDay", "overDailyHours", "overWeeklyHours"]


@dataclass(frozen=True)
class LimitBreach:
    code: WarningCode
    # The legal figure: baht a day, days a week, or hours.
    limit: int


@dataclass(frozen=True)
class Assessment:
    daily_rate_thb: int
    hourly_rate_thb: int
    default_extra_hour_rate_thb: int
    minimum_salary_thb: int
    weekly_hours: int
    warnings: list[LimitBreach]


def compute_minimum_salary(days_per_week: int) -> int:
    """Return the lowest monthly salary whose daily rate meets the minimum wage."""
    return ceil(MINIMUM_DAILY_WAGE_THB / compute_daily_rate(1, days_per_week))


def assess_terms(salary_thb: int, days_per_week: int, hours_per_day: int) -> Assessment:
    daily_rate = compute_daily_rate(salary_thb, days_per_week)
    weekly_hours = days_per_week * hours_per_day
    warnings = []
    if daily_rate < MINIMUM_DAILY_WAGE_THB:
        warnings.append(LimitBreach("belowMinimumWage", MINIMUM_DAILY_WAGE_THB))
    if days_per_week > MAX_DAYS_PER_WEEK:
        warnings.append(LimitBreach("noRestDay", MAX_DAYS_PER_WEEK))
    if hours_per_day > MAX_HOURS_PER_DAY:
        warnings.append(LimitBreach("overDailyHours", MAX_HOURS_PER_DAY))
    if weekly_hours > MAX_HOURS_PER_WEEK:
        warnings.append(LimitBreach("overWeeklyHours", MAX_HOURS_PER_WEEK))
    return Assessment(
        daily_rate_thb=round_half_up(daily_rate),
        hourly_rate_thb=round_half_up(daily_rate / hours_per_day),
        default_extra_hour_rate_thb=compute_default_extra_hour_rate(
            salary_thb, days_per_week, hours_per_day
        ),
        minimum_salary_thb=compute_minimum_salary(days_per_week),
        weekly_hours=weekly_hours,
        warnings=warnings,
    )
