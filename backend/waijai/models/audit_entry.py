from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import AuditAction, ReportReason
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "target_user_id", "created_at", "id"),
    )

    id: Mapped[PrimaryId]
    # `admin_id` is null when an automatic suspension starts or lifts.
    admin_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    target_user_id: Mapped[UserId]
    action: Mapped[AuditAction]
    # `reason` is what a warned or suspended user was told.
    reason: Mapped[ReportReason | None]
    created_at: Mapped[CreationTime]
