"""What the job `refresh_overview` stores. docs/overview.md defines each figure."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import PrimaryId


class OverviewWeek(Base):
    """The row is final once `computed_at` is after the week's end."""

    __tablename__ = "overview_weeks"

    start_date: Mapped[date] = mapped_column(primary_key=True)
    computed_at: Mapped[datetime]
    family_sign_up_count: Mapped[int]
    helper_sign_up_count: Mapped[int]
    approval_count: Mapped[int]
    median_wait_minutes: Mapped[int | None]
    first_chat_count: Mapped[int]
    first_interview_count: Mapped[int]
    first_hire_count: Mapped[int]
    active_hire_count: Mapped[int]
    subscriber_count: Mapped[int | None]
    lapse_count: Mapped[int | None]
    open_report_count: Mapped[int]
    unanswered_support_count: Mapped[int]


class OverviewSnapshot(Base):
    """The figures that belong to no single week. The table has at most one row."""

    __tablename__ = "overview_snapshots"

    computed_at: Mapped[datetime] = mapped_column(primary_key=True)
    # These columns hold the schemas `Funnel` and `DistrictBalance`.
    funnel: Mapped[dict[str, Any]]
    districts: Mapped[list[dict[str, Any]]]


class SubscriptionPeriod(Base):
    """One family's uninterrupted access. `Subscription` holds only the current state."""

    __tablename__ = "subscription_periods"

    id: Mapped[PrimaryId]
    # `family_id` is cleared when the period ends, so that the history names nobody.
    family_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
