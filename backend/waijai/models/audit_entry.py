from typing import Literal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId

AuditAction = Literal[
    "document_viewed", "profile_approved", "profile_rejected", "reports_dismissed", "user_warned",
    "user_suspended", "user_reinstated", "subscription_granted", "subscription_ended",
    "reference_removed",
]  # fmt: skip


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryId]
    admin_id: Mapped[UserId]
    target_user_id: Mapped[UserId] = mapped_column(index=True)
    action: Mapped[AuditAction]
    created_at: Mapped[CreationTime]
