"""A month's pay statement: its earnings, what earlier months left open, and advances."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date
from typing import Literal

from waijai.employment.advances import Advance, compute_due_amount, count_due_instalments
from waijai.employment.dates import add_months
from waijai.employment.earnings import EarningsLine


@dataclass(frozen=True)
class AdjustmentLine:
    """An amount that moves between the statement and `month`.

    - "payment_difference": the total of `month` less the amount paid for it.
    - "late_change": a change to the earnings of `month` after it was frozen.
    - "carried_forward": the part of an overpayment that would take this total below zero.
    - "brought_forward": that part, on the next statement.
    """

    amount_thb: int
    kind: Literal["payment_difference", "late_change", "carried_forward", "brought_forward"]
    month: date


@dataclass(frozen=True)
class AdvanceLine:
    amount_thb: int
    # As it stands after this line.
    advance: Advance
    instalment_number: int
    # What the line would take if the total allowed it.
    due_thb: int


PayLine = EarningsLine | AdjustmentLine | AdvanceLine


@dataclass(frozen=True)
class Carryover:
    """What the statements so far leave to the next one."""

    adjustments: Sequence[AdjustmentLine] = ()
    # Oldest first.
    advances: Sequence[Advance] = ()

    @property
    def owed_by_helper_thb(self) -> int:
        return sum(advance.outstanding_thb for advance in self.advances) - sum_lines(
            self.adjustments
        )


@dataclass(frozen=True)
class Statement:
    month: date
    lines: Sequence[PayLine]
    carryover: Carryover

    @property
    def total_thb(self) -> int:
        return sum_lines(self.lines)


def sum_lines(lines: Iterable[PayLine]) -> int:
    return sum(line.amount_thb for line in lines)


def build_statement(
    month: date, earnings: Sequence[EarningsLine], carryover: Carryover, *, is_final: bool = False
) -> Statement:
    """Build a statement whose total is never negative. A final one calls in every advance."""
    lines: list[PayLine] = [*earnings, *carryover.adjustments]
    advances = []
    # Refunds come first, since they raise the total from which instalments are taken.
    for advance in sorted(carryover.advances, key=lambda advance: advance.outstanding_thb >= 0):
        due_thb = advance.outstanding_thb if is_final else compute_due_amount(advance, month)
        taken_thb = min(due_thb, max(0, sum_lines(lines)))
        updated_advance = replace(advance, repaid_thb=advance.repaid_thb + taken_thb)
        if due_thb != 0:
            number = count_due_instalments(advance, month)
            lines.append(AdvanceLine(-taken_thb, updated_advance, number, due_thb))
        if updated_advance.outstanding_thb != 0:
            advances.append(updated_advance)

    adjustments = []
    if (overpaid_thb := -sum_lines(lines)) > 0:
        lines.append(AdjustmentLine(overpaid_thb, "carried_forward", add_months(month, 1)))
        adjustments.append(AdjustmentLine(-overpaid_thb, "brought_forward", month))
    return Statement(month, lines, Carryover(adjustments, advances))
