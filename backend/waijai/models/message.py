from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waijai.enums import HireEntryEvent, MessageKind
from waijai.extensions import Base
from waijai.models.call_session import CallSession
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId
from waijai.models.hire_entry import HireEntry
from waijai.models.interview import Interview
from waijai.models.media_file import MediaFile
from waijai.models.offer import Offer


class Message(Base):
    """A row of a chat's timeline: a text, an attachment, a job post, or a record's event."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("chat_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "job_post_id", postgresql_where="job_post_id IS NOT NULL"),
        Index(None, "attachment_id", postgresql_where="attachment_id IS NOT NULL"),
        Index(
            None,
            "chat_id",
            "attachment_deleted_at",
            postgresql_where="attachment_deleted_at IS NOT NULL",
        ),
    )

    id: Mapped[PrimaryId]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UserId]
    client_id: Mapped[UUID | None]
    kind: Mapped[MessageKind] = mapped_column(default="text")
    text: Mapped[str] = mapped_column(default="")
    # `zawgyi_text` is the text as it was sent, if that was Zawgyi. `text` then holds its Unicode
    # conversion.
    zawgyi_text: Mapped[str | None]
    # `phrase_key` is the `PhraseKey` of a text that is a quick reply or an interview question.
    phrase_key: Mapped[str | None]
    translations: Mapped[Translations]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"))
    attachment_deleted_at: Mapped[datetime | None]
    offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"))
    call_id: Mapped[UUID | None] = mapped_column(ForeignKey("call_sessions.id"))
    interview_id: Mapped[UUID | None] = mapped_column(ForeignKey("interviews.id"))
    hire_entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("hire_entries.id"))
    hire_entry_event: Mapped[HireEntryEvent | None]
    # `job_post_id` has no foreign key: the row outlives its post, and adding it must not wait for a
    # deletion.
    job_post_id: Mapped[UUID | None]
    # The post's `JobHeadline` at the time of the row.
    job_post_headline: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # `is_automatic` is true for a cancellation that a block, report, suspension or deletion caused.
    is_automatic: Mapped[bool] = mapped_column(default=False, server_default="false")
    sent_at: Mapped[CreationTime]

    attachment: Mapped[MediaFile | None] = relationship(lazy="selectin")
    offer: Mapped[Offer | None] = relationship(lazy="selectin")
    call: Mapped[CallSession | None] = relationship(lazy="selectin")
    interview: Mapped[Interview | None] = relationship(lazy="selectin")
    hire_entry: Mapped[HireEntry | None] = relationship(lazy="selectin")

    @property
    def counts_as_unread(self) -> bool:
        """False for a job post's row, and for a call that its recipient answered or declined."""
        return self.call.status == "missed" if self.call else self.kind != "job_post"
