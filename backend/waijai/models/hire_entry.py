from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import ExpenseCategory, HireEntryKind, HireEntryStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId

# `MAX_ENTRY_DAY_COUNT` bounds the index range that a search for overlapping entries reads.
MAX_ENTRY_DAY_COUNT = 180
# Literal SQL, so that the planner matches a query to the partial index.
AWAITS_ANSWER = text("(status = 'pending' OR cancellation_requester_id IS NOT NULL)")
IS_UNSETTLED_ADVANCE = text(
    "kind = 'advance' AND repaid_thb <> CASE WHEN status = 'accepted' THEN amount_thb ELSE 0 END"
)


class HireEntry(Base):
    """Leave, the family's absence, extra hours, an expense, a bonus or an advance.

    Only an "accepted" entry affects the calendar and the pay.
    """

    __tablename__ = "hire_entries"
    __table_args__ = (
        Index(None, "hire_id", "last_date"),
        Index("ix_hire_entries_awaiting_answer", "hire_id", postgresql_where=AWAITS_ANSWER),
        Index("ix_hire_entries_unsettled", "hire_id", postgresql_where=IS_UNSETTLED_ADVANCE),
    )

    id: Mapped[PrimaryId]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"))
    author_id: Mapped[UserId]
    kind: Mapped[HireEntryKind]
    status: Mapped[HireEntryStatus]
    first_date: Mapped[date]
    # Equals `first_date`, except for leave and the family's absence.
    last_date: Mapped[date]
    is_half_day: Mapped[bool] = mapped_column(default=False)
    # The family pays for the days of this leave beyond its allowance.
    is_excess_paid: Mapped[bool] = mapped_column(default=False)
    # Set for extra hours.
    minute_count: Mapped[int | None]
    # Set for an expense, a bonus and an advance.
    amount_thb: Mapped[int | None]
    expense_category: Mapped[ExpenseCategory | None]
    instalment_count: Mapped[int | None]
    # What the frozen pay statements have deducted for this advance.
    repaid_thb: Mapped[int] = mapped_column(default=0)
    # `cancellation_requester_id` is set while a request to cancel the accepted entry awaits the
    # other member's answer.
    cancellation_requester_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # `version` is incremented by each change, so that an answer names the state that its sender
    # saw.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]
    accepted_at: Mapped[datetime | None]
