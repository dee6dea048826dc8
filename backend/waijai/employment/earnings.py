"""What a helper earns in one month. Each line is rounded once and holds its own operands."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date
from fractions import Fraction
from typing import Literal
from uuid import UUID

from waijai.employment.dates import DateRange, get_month_range
from waijai.employment.leave import LeaveDay
from waijai.employment.rates import round_half_up
from waijai.employment.schedule import Schedule
from waijai.enums import ExpenseCategory

ExtraKind = Literal["extra_hours", "expense", "bonus"]


@dataclass(frozen=True)
class Extra:
    entry_id: UUID
    kind: ExtraKind
    date: date
    # Hours for "extra_hours", otherwise baht.
    quantity: Fraction
    expense_category: ExpenseCategory | None = None


@dataclass(frozen=True)
class SalaryLine:
    amount_thb: int
    salary_thb: int
    dates: DateRange
    days_in_month: int


@dataclass(frozen=True)
class UnpaidLeaveLine:
    amount_thb: int
    day_count: Fraction
    daily_rate_thb: Fraction
    # `is_capped` is true if the month's salary limits the deduction.
    is_capped: bool = False


@dataclass(frozen=True)
class ExtraLine:
    amount_thb: int
    extra: Extra
    # Set for extra hours.
    hourly_rate_thb: int | None = None


EarningsLine = SalaryLine | UnpaidLeaveLine | ExtraLine


def list_earnings(
    schedule: Schedule, leave_days: Iterable[LeaveDay], extras: Iterable[Extra], month: date
) -> list[EarningsLine]:
    """List the lines of `month`, whose sum is never negative. One outside the hire has none."""
    month_range = get_month_range(month)
    salary_lines = _list_salary_lines(schedule, month_range)
    if not salary_lines:
        return []
    month_extras = [
        extra for extra in extras if extra.date in month_range and _is_earned(schedule, extra)
    ]
    month_salary_thb = sum(line.amount_thb for line in salary_lines)
    month_leave_days = [leave_day for leave_day in leave_days if leave_day.date in month_range]
    return [
        *salary_lines,
        *_list_unpaid_leave_lines(schedule, month_leave_days, month_salary_thb),
        *(build_extra_line(schedule, extra) for extra in month_extras),
    ]


def _is_earned(schedule: Schedule, extra: Extra) -> bool:
    """Extra hours that were planned for a date after the last working day are never worked."""
    return extra.kind != "extra_hours" or schedule.find_terms(extra.date) is not None


def _list_salary_lines(schedule: Schedule, month_range: DateRange) -> list[SalaryLine]:
    lines = []
    for period, terms in schedule.periods:
        if dates := period.intersect(month_range):
            amount_thb = round_half_up(terms.salary_thb * Fraction(len(dates), len(month_range)))
            lines.append(SalaryLine(amount_thb, terms.salary_thb, dates, len(month_range)))
    return lines


def _list_unpaid_leave_lines(
    schedule: Schedule, leave_days: list[LeaveDay], max_deduction_thb: int
) -> list[UnpaidLeaveLine]:
    """List one line for each daily rate."""
    day_counts: dict[Fraction, Fraction] = defaultdict(Fraction)
    for leave_day in sorted(leave_days, key=lambda leave_day: leave_day.date):
        if leave_day.unpaid_days:
            day_counts[schedule.get_nearest_terms(leave_day.date).daily_rate] += (
                leave_day.unpaid_days
            )

    lines = []
    for daily_rate, day_count in day_counts.items():
        line = UnpaidLeaveLine(-round_half_up(day_count * daily_rate), day_count, daily_rate)
        if -line.amount_thb > max_deduction_thb:
            line = replace(line, amount_thb=-max_deduction_thb, is_capped=True)
        max_deduction_thb += line.amount_thb
        lines.append(line)
    return lines


def build_extra_line(schedule: Schedule, extra: Extra) -> ExtraLine:
    if extra.kind != "extra_hours":
        return ExtraLine(round_half_up(extra.quantity), extra)
    hourly_rate_thb = schedule.get_nearest_terms(extra.date).extra_hour_rate_thb
    return ExtraLine(round_half_up(extra.quantity * hourly_rate_thb), extra, hourly_rate_thb)
