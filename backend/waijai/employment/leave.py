"""What leave costs, and what remains of each allowance."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from fractions import Fraction
from typing import Literal
from uuid import UUID

from waijai.employment.dates import DateRange, get_leave_year
from waijai.employment.labour_law import ANNUAL_LEAVE_DAYS, PAID_SICK_DAYS, PERSONAL_LEAVE_DAYS
from waijai.employment.schedule import Schedule

LeaveKind = Literal["annual", "sick", "personal", "unpaid"]


@dataclass(frozen=True)
class Leave:
    entry_id: UUID
    kind: LeaveKind
    dates: DateRange
    is_half_day: bool = False
    # The family pays for the days beyond the allowance.
    is_excess_paid: bool = False


@dataclass(frozen=True)
class LeaveDay:
    """One working day that a leave covers. Both amounts are in days."""

    leave: Leave
    date: date
    allowance_days: Fraction
    excess_days: Fraction

    @property
    def unpaid_days(self) -> Fraction:
        return Fraction(0) if self.leave.is_excess_paid else self.excess_days


def get_allowance(schedule: Schedule, kind: LeaveKind, leave_year: DateRange) -> int:
    is_first_year = leave_year.first_date == schedule.hire_start_date
    return {
        "annual": 0 if is_first_year else ANNUAL_LEAVE_DAYS,
        "sick": PAID_SICK_DAYS,
        "personal": PERSONAL_LEAVE_DAYS,
        "unpaid": 0,
    }[kind]


def list_leave_days(schedule: Schedule, leaves: Sequence[Leave]) -> list[LeaveDay]:
    """Charge `leaves` to the allowances in the order given, which is the order of acceptance.

    In that order a new request never makes accepted leave unpaid. The result is exact for each
    leave year of which `leaves` holds all leave.
    """
    used_days: dict[tuple[LeaveKind, DateRange], Fraction] = defaultdict(Fraction)
    leave_days = []
    for leave in leaves:
        cost = Fraction(1, 2) if leave.is_half_day else Fraction(1)
        for day in leave.dates:
            if schedule.get_day_type(day) != "working_day":
                continue
            leave_year = get_leave_year(schedule.hire_start_date, day)
            allowance = get_allowance(schedule, leave.kind, leave_year)
            allowance_days = min(cost, allowance - used_days[leave.kind, leave_year])
            used_days[leave.kind, leave_year] += allowance_days
            leave_days.append(LeaveDay(leave, day, allowance_days, cost - allowance_days))
    return leave_days


def compute_balance(
    schedule: Schedule, leave_days: Iterable[LeaveDay], kind: LeaveKind, day: date
) -> Fraction:
    """Return the days of `kind` that remain in the leave year of `day`."""
    leave_year = get_leave_year(schedule.hire_start_date, day)
    used_days = sum(
        leave_day.allowance_days
        for leave_day in leave_days
        if leave_day.leave.kind == kind and leave_day.date in leave_year
    )
    return Fraction(get_allowance(schedule, kind, leave_year)) - used_days
