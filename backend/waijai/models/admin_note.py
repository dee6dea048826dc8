from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId


class AdminNote(Base):
    """An admin's note about a user. Only admins read it."""

    __tablename__ = "admin_notes"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    admin_id: Mapped[UserId]
    text: Mapped[str]
    created_at: Mapped[CreationTime]
