"""Rates derived from a monthly salary. They are Waijai's convention, not law."""

from datetime import date, datetime, time, timedelta
from fractions import Fraction
from math import floor

from waijai.employment.labour_law import BREAK_HOURS, MAX_HOURS_WITHOUT_BREAK

FULL_TIME_DAYS_PER_WEEK = 5
FULL_TIME_PAID_DAYS_PER_MONTH = 30
WEEKS_PER_MONTH = Fraction(52, 12)
EXTRA_HOUR_FACTOR = Fraction(3, 2)


def round_half_up(amount_thb: Fraction) -> int:
    """Round a non-negative amount to whole baht."""
    return floor(amount_thb + Fraction(1, 2))


def compute_daily_rate(salary_thb: int, days_per_week: int) -> Fraction:
    if days_per_week >= FULL_TIME_DAYS_PER_WEEK:
        return Fraction(salary_thb, FULL_TIME_PAID_DAYS_PER_MONTH)
    return salary_thb / WEEKS_PER_MONTH / days_per_week


def compute_default_extra_hour_rate(salary_thb: int, days_per_week: int, hours_per_day: int) -> int:
    hourly_rate = compute_daily_rate(salary_thb, days_per_week) / hours_per_day
    return round_half_up(hourly_rate * EXTRA_HOUR_FACTOR)


def compute_hours_per_day(start_time: time, end_time: time) -> int:
    """Return the most whole hours, at least one, that fit between the times with their break."""
    span = datetime.combine(date.min, end_time) - datetime.combine(date.min, start_time)
    span_hours = span % timedelta(days=1) // timedelta(hours=1)
    return max(1, min(span_hours, MAX_HOURS_WITHOUT_BREAK), span_hours - BREAK_HOURS)


def compute_end_time(start_time: time, hours_per_day: int) -> time:
    break_hours = BREAK_HOURS if hours_per_day > MAX_HOURS_WITHOUT_BREAK else 0
    duration = timedelta(hours=hours_per_day + break_hours)
    return (datetime.combine(date.min, start_time) + duration).time()
