from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import NotificationKind
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId

IS_MESSAGE = text("kind = 'message'")
MAIL_DELAY = timedelta(minutes=10)


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(
            "ix_notifications_mail_due",
            "mail_due_at",
            postgresql_where=text("NOT is_read AND mail_due_at IS NOT NULL"),
        ),
        # A chat has one inbox row, for its latest message.
        Index(None, "user_id", "actor_id", unique=True, postgresql_where=IS_MESSAGE),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[NotificationKind]
    # `data` holds the ids and values that the app needs to word the notification and open its
    # screen.
    data: Mapped[dict[str, str]]
    is_read: Mapped[bool] = mapped_column(default=False)
    # When it is mailed if it is still unread. Null once the mail job has handled it.
    mail_due_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
