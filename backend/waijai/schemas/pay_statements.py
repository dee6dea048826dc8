from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from waijai.enums import ExpenseCategory, UiLanguage
from waijai.schemas.base import Page, Schema

MAX_PAYMENT_THB = 10_000_000

PaymentThb = Annotated[int, Field(ge=0, le=MAX_PAYMENT_THB)]
# "due" from payday and "overdue" three days later, while the statement is still an estimate.
# "paid" awaits the helper's answer. "disputed": her amount differs from the family's.
PayStatus = Literal["estimate", "due", "overdue", "paid", "received", "disputed"]


class PayLineFields(Schema):
    """Frozen statements store their lines in this format, so a new field needs a default."""

    # Negative for a deduction.
    amount_thb: int


class SalaryPayLine(PayLineFields):
    kind: Literal["salary"]
    salary_thb: int
    first_date: date
    last_date: date
    day_count: int
    days_in_month: int


class UnpaidLeavePayLine(PayLineFields):
    kind: Literal["unpaid_leave"]
    day_count: float
    # Rounded to satang for display. `amount_thb` is computed from the exact rate.
    daily_rate_thb: float
    # `is_capped` is true if the month's salary limits the deduction.
    is_capped: bool


class ExtraHoursPayLine(PayLineFields):
    kind: Literal["extra_hours"]
    date: date
    hour_count: float
    hourly_rate_thb: int


class ExtraAmountPayLine(PayLineFields):
    kind: Literal["expense", "bonus"]
    date: date
    expense_category: ExpenseCategory | None


class AdvancePayLine(PayLineFields):
    """An instalment, or the refund of a cancelled advance if `amount_thb` is positive."""

    kind: Literal["advance"]
    date: date
    instalment_number: int
    instalment_count: int
    # What the line would take if the total allowed it.
    due_thb: int
    remaining_thb: int


class AdjustmentPayLine(PayLineFields):
    """An amount that moves between the statement and `month`."""

    kind: Literal["payment_difference", "late_change", "carried_forward", "brought_forward"]
    month: date


PayLineResponse = Annotated[
    SalaryPayLine
    | UnpaidLeavePayLine
    | ExtraHoursPayLine
    | ExtraAmountPayLine
    | AdvancePayLine
    | AdjustmentPayLine,
    Field(discriminator="kind"),
]


class PaymentResponse(Schema):
    paid_on: date
    paid_thb: int
    # Differs from `paid_thb` after the family's correction.
    first_paid_thb: int
    received_thb: int | None


class UnusedLeaveResponse(Schema):
    day_count: float
    daily_rate_thb: float
    amount_thb: int


class PayStatementResponse(Schema):
    # The month's first date.
    month: date
    payday: date
    status: PayStatus
    lines: list[PayLineResponse]
    total_thb: int
    # `payment` is null for an estimate.
    payment: PaymentResponse | None
    # `is_payable` is true for the oldest estimate once its month has begun: months are marked paid
    # in order.
    is_payable: bool
    is_final: bool
    # `is_settlement` is true for a statement after the hire's last month, which holds only what
    # remained open.
    is_settlement: bool
    # The advances and overpayments that a final statement cannot take. 0 on any other.
    owed_by_helper_thb: int
    # The annual leave that is suggested as a bonus.
    unused_leave: UnusedLeaveResponse | None


class PayParty(Schema):
    """A member as the latest agreement names them."""

    display_name: str | None
    ui_lang: UiLanguage


class PayStatementQuery(Schema):
    # Only the months before this date are listed.
    cursor: date | None = None


class PayStatementPage(Page):
    """`items` descend by month."""

    items: list[PayStatementResponse]
    # False until the pair agrees on working weekdays.
    has_schedule: bool
    family: PayParty
    helper: PayParty


class PaymentInput(Schema):
    # The total that the family saw. Any other total gets 409.
    total_thb: int
    paid_thb: PaymentThb
    paid_on: date


class PaidAmountInput(Schema):
    paid_thb: PaymentThb


class ReceivedAmountInput(Schema):
    received_thb: PaymentThb
