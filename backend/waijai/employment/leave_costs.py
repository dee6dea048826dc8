"""The cost of one leave, as its form and its request show it."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction

from waijai.employment.leave import Leave, LeaveDay, compute_balance
from waijai.employment.rates import round_half_up
from waijai.employment.schedule import Schedule


@dataclass(frozen=True)
class LeaveCost:
    allowance_days: Fraction
    excess_days: Fraction
    # The balance, with this leave taken, in the leave year of its last working day.
    remaining_days: Fraction
    # Before a month's salary limits it.
    deduction_thb: int
    holiday_count: int
    rest_day_count: int


def compute_leave_cost(
    schedule: Schedule, leave_days: Sequence[LeaveDay], leave: Leave
) -> LeaveCost:
    """`leave_days` holds those of `leave` and of all other leave in its leave years."""
    own_days = [day for day in leave_days if day.leave.entry_id == leave.entry_id]
    balance_date = own_days[-1].date if own_days else leave.dates.first_date
    deductions = (
        day.unpaid_days * schedule.get_nearest_terms(day.date).daily_rate for day in own_days
    )
    day_type_counts = Counter(schedule.get_day_type(day) for day in leave.dates)
    return LeaveCost(
        allowance_days=sum((day.allowance_days for day in own_days), Fraction()),
        excess_days=sum((day.excess_days for day in own_days), Fraction()),
        remaining_days=compute_balance(schedule, leave_days, leave.kind, balance_date),
        deduction_thb=round_half_up(sum(deductions, Fraction())),
        holiday_count=day_type_counts["holiday"],
        rest_day_count=day_type_counts["rest_day"],
    )
