from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime

# Literal SQL, so that the planner matches a query to the partial index.
HAS_UNCARRIED_AMOUNT = text(
    "(uncarried_difference_thb <> 0 OR uncarried_change_thb <> 0 OR uncarried_overpayment_thb <> 0)"
)


class PayStatement(Base):
    """A month that the family has marked paid. An estimate has no row.

    A hire's rows are consecutive months, from its first one.
    """

    __tablename__ = "pay_statements"
    __table_args__ = (
        Index("ix_pay_statements_uncarried", "hire_id", postgresql_where=HAS_UNCARRIED_AMOUNT),
    )

    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"), primary_key=True)
    # The month's first date.
    month: Mapped[date] = mapped_column(primary_key=True)

    # These columns never change.
    lines: Mapped[list[dict[str, Any]]]
    total_thb: Mapped[int]
    # Set on a final statement only.
    owed_by_helper_thb: Mapped[int | None]
    first_paid_thb: Mapped[int]
    paid_on: Mapped[date]
    created_at: Mapped[CreationTime]

    # `first_paid_thb`, or the family's correction of it.
    paid_thb: Mapped[int]
    # The helper's answer.
    received_thb: Mapped[int | None]
    answered_at: Mapped[datetime | None]

    # The sum of the month's earnings lines if it were computed now.
    earned_thb: Mapped[int]
    # What no later frozen statement holds yet, signed like the line that it becomes.
    uncarried_difference_thb: Mapped[int]
    uncarried_change_thb: Mapped[int] = mapped_column(default=0)
    uncarried_overpayment_thb: Mapped[int]
