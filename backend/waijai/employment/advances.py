"""The repayment of an advance in equal whole-baht instalments, the remainder in the last."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from waijai.employment.dates import count_months_between

MAX_INSTALMENT_COUNT = 12


@dataclass(frozen=True)
class Advance:
    entry_id: UUID
    date: date
    # 0 once the advance is cancelled, which refunds `repaid_thb`.
    amount_thb: int
    instalment_count: int
    repaid_thb: int = 0

    @property
    def outstanding_thb(self) -> int:
        return self.amount_thb - self.repaid_thb


def split_instalments(amount_thb: int, instalment_count: int) -> tuple[int, int]:
    """Return the amount of each instalment before the last, and that of the last."""
    instalment_thb, remainder_thb = divmod(amount_thb, instalment_count)
    return instalment_thb, instalment_thb + remainder_thb


def count_due_instalments(advance: Advance, month: date) -> int:
    """Count the instalments from the advance's own month through `month`."""
    return max(0, min(count_months_between(advance.date, month) + 1, advance.instalment_count))


def compute_due_amount(advance: Advance, month: date) -> int:
    """Return the instalment of `month` plus the arrears. A negative amount is a refund."""
    due_count = count_due_instalments(advance, month)
    if due_count == advance.instalment_count or advance.outstanding_thb < 0:
        return advance.outstanding_thb
    instalment_thb, _ = split_instalments(advance.amount_thb, advance.instalment_count)
    return max(0, due_count * instalment_thb - advance.repaid_thb)
