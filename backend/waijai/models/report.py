from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import ReportReason, ReportStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "reporter_id", "target_user_id"),)

    id: Mapped[PrimaryId]
    reporter_id: Mapped[UserId]
    target_user_id: Mapped[UserId] = mapped_column(index=True)
    chat_id: Mapped[UUID | None] = mapped_column(ForeignKey("chats.id"))
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    # A copy of the chat's last messages at the time of the report.
    evidence: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    # The reporter can stop hiding the target without withdrawing the report.
    is_hiding_target: Mapped[bool] = mapped_column(default=True)
    status: Mapped[ReportStatus] = mapped_column(default="open")
    created_at: Mapped[CreationTime]
