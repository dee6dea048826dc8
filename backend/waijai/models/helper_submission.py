from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import RejectionReason, SubmissionStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, UserId


class HelperSubmission(Base):
    """What a helper sent for review, and the decision. It is kept until her account is deleted."""

    __tablename__ = "helper_submissions"
    __table_args__ = (
        Index(None, "submitted_at", "helper_id", postgresql_where=text("status = 'pending'")),
        Index(
            "ix_helper_submissions_approval_time",
            "decided_at",
            postgresql_where=text("status = 'approved'"),
        ),
    )

    helper_id: Mapped[UserId] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    # `details` holds the fields of the `HelperDetails` schema, by their snake_case names.
    details: Mapped[dict[str, Any]]
    # The file ids are not foreign keys, since the files of an earlier submission are erased.
    video_id: Mapped[UUID]
    document_id: Mapped[UUID]
    work_permit_id: Mapped[UUID | None]
    submitted_at: Mapped[CreationTime]

    status: Mapped[SubmissionStatus] = mapped_column(default="pending")
    # `background_check_started_at` is when an admin had made every check except that one.
    background_check_started_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
    # `admin_id` is null until the decision, and for the rejection of a video that failed to
    # convert.
    admin_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    rejection_reason: Mapped[RejectionReason | None]
    note: Mapped[str | None]
    is_name_matched: Mapped[bool] = mapped_column(default=False, server_default="false")
    background_checked_on: Mapped[date | None]
    work_permit_expires_on: Mapped[date | None]


class FailedBackgroundCheck(Base):
    """Lasts until an approval. It outlives the account and moves to the next one with its email."""

    __tablename__ = "failed_background_checks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    failed_at: Mapped[CreationTime]
