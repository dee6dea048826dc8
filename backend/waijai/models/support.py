from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waijai.enums import SupportStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId
from waijai.models.media_file import MediaFile


class SupportConversation(Base):
    """Created with its first message. The lock on the user's row covers it and its messages."""

    __tablename__ = "support_conversations"
    __table_args__ = (Index(None, "status", "status_changed_at", "user_id"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    status: Mapped[SupportStatus]
    # Further messages of the same side leave `status_changed_at`, and so the inbox order, as it is.
    status_changed_at: Mapped[CreationTime]
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    # These columns hold the highest sequence number that each side has read.
    read_sequence_user: Mapped[int] = mapped_column(default=0)
    read_sequence_team: Mapped[int] = mapped_column(default=0)
    # The highest sequence number that was mailed to the user during a suspension.
    mailed_sequence_number: Mapped[int] = mapped_column(default=0)


class SupportMessage(Base):
    """The audit log alone records which admin wrote a message of the team."""

    __tablename__ = "support_messages"
    __table_args__ = (
        UniqueConstraint("user_id", "sequence_number"),
        UniqueConstraint("user_id", "client_id"),
        Index(None, "attachment_id", postgresql_where="attachment_id IS NOT NULL"),
        Index(None, "wait_ended_at", "sent_at", postgresql_where="starts_wait"),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("support_conversations.user_id"))
    sequence_number: Mapped[int]
    client_id: Mapped[UUID]
    is_from_team: Mapped[bool]
    text: Mapped[str]
    # `zawgyi_text` is the text as it was sent, if that was Zawgyi.
    zawgyi_text: Mapped[str | None]
    translations: Mapped[Translations]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"))
    attachment_deleted_at: Mapped[datetime | None]
    # `starts_wait` is true if the message made the conversation unanswered. `wait_ended_at` is then
    # the time at which an admin answered or closed it.
    starts_wait: Mapped[bool] = mapped_column(default=False)
    wait_ended_at: Mapped[datetime | None]
    sent_at: Mapped[CreationTime]

    attachment: Mapped[MediaFile | None] = relationship(lazy="joined")
