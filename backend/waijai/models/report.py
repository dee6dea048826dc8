from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import ReferencePart, ReportDecision, ReportReason, ReportStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "reporter_id", "target_user_id"),
        Index(None, "target_user_id", "created_at", "id"),
        Index(
            "ix_reports_open", "target_user_id", "created_at", postgresql_where="status = 'open'"
        ),
    )

    id: Mapped[PrimaryId]
    reporter_id: Mapped[UserId]
    target_user_id: Mapped[UserId]
    chat_id: Mapped[UUID | None] = mapped_column(ForeignKey("chats.id"))
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    details_translations: Mapped[Translations]
    # These columns are copies, taken at the time of the report, of the chat's last messages, of
    # the job post, and of a helper's bio and past jobs.
    evidence: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    job_post_text: Mapped[str | None]
    profile_text: Mapped[str | None]
    # `attachment_ids` are the files that `evidence` names. None is erased while the report is open.
    attachment_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    # The reporter keeps seeing this name, so that a new one cannot carry a message.
    target_name: Mapped[str | None]
    # `reference_id` is set by a report on a reference, with a copy of the reported text.
    reference_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("hire_references.id", ondelete="SET NULL"), index=True
    )
    reference_part: Mapped[ReferencePart | None]
    reference_text: Mapped[str | None]
    # The reporter can stop hiding the target without withdrawing the report.
    is_hiding_target: Mapped[bool] = mapped_column(default=True)
    # Another account with the reporter's mailbox had already reported the target.
    is_from_alias: Mapped[bool] = mapped_column(default=False, server_default="false")
    status: Mapped[ReportStatus] = mapped_column(default="open")
    decision: Mapped[ReportDecision | None]
    created_at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]
