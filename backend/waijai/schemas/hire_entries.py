from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waijai.employment.advances import MAX_INSTALMENT_COUNT
from waijai.enums import ExpenseCategory, HireEntryKind, HireEntryStatus
from waijai.schemas.base import Schema

MINUTES_PER_DAY = 24 * 60

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
# "accept", "decline" and "withdraw" apply to the open request: the entry, or its cancellation.
EntryAction = Literal[
    "accept", "accept_as_paid", "decline", "withdraw", "cancel", "request_cancellation",
    "pay_excess",
]  # fmt: skip


class HireEntryValues(Schema):
    """`kind` decides which of the optional fields apply."""

    kind: HireEntryKind
    first_date: CalendarDate
    # For leave and "family_away". The default is `first_date`.
    last_date: CalendarDate | None = None
    is_half_day: bool = False
    minute_count: Annotated[int, Field(ge=30, le=MINUTES_PER_DAY, multiple_of=30)] | None = None
    amount_thb: Annotated[int, Field(ge=1, le=1_000_000)] | None = None
    expense_category: ExpenseCategory | None = None
    instalment_count: Annotated[int, Field(ge=1, le=MAX_INSTALMENT_COUNT)] | None = None


class HireEntryInput(HireEntryValues):
    # `id` is made by the client before the first attempt, so that a retry creates nothing.
    id: UUID


class EntryActionInput(Schema):
    action: EntryAction
    # The entry's version that the sender saw.
    version: int = Field(ge=1, le=2**31 - 1)


class HireEntryResponse(Schema):
    id: UUID
    hire_id: UUID
    author_id: UUID
    kind: HireEntryKind
    status: HireEntryStatus
    first_date: date
    last_date: date
    is_half_day: bool
    is_excess_paid: bool
    minute_count: int | None
    amount_thb: int | None
    expense_category: ExpenseCategory | None
    instalment_count: int | None
    cancellation_requester_id: UUID | None
    version: int


class LeaveCostResponse(Schema):
    """The leave takes `allowance_days` + `excess_days` working days, in steps of 0.5."""

    type: Literal["leave"]
    allowance_days: float
    excess_days: float
    remaining_days: float
    deduction_thb: int
    holiday_count: int
    rest_day_count: int


class ExtraHoursCostResponse(Schema):
    type: Literal["extra_hours"]
    hourly_rate_thb: int
    amount_thb: int


class AdvanceCostResponse(Schema):
    type: Literal["advance"]
    instalment_thb: int
    last_instalment_thb: int
    repaid_thb: int


EntryCost = LeaveCostResponse | ExtraHoursCostResponse | AdvanceCostResponse


class EntryPreview(Schema):
    # `cost` is null for an expense, a bonus and "family_away", which need no arithmetic.
    cost: EntryCost | None


class HireEntryDetail(HireEntryResponse):
    cost: EntryCost | None
    # What the reader may do, unless a block, report, suspension or deletion freezes the hire.
    actions: list[EntryAction]
