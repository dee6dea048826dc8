from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import PrimaryId, UserId

# services/media/media_purposes.py has the rules of each.
MediaPurpose = Literal["profile_video", "profile_document", "attachment_photo", "attachment_voice"]


class MediaFile(Base):
    """An uploaded file.

    The row is committed before the first stored byte and deleted after the last one, so the
    media store holds nothing that a row does not account for.
    """

    __tablename__ = "media_files"
    __table_args__ = (
        Index(None, "erase_after", postgresql_where=text("erase_after IS NOT NULL")),
        Index(None, "conversion_started_at", postgresql_where=text("status = 'converting'")),
        Index(None, "chat_id", postgresql_where=text("chat_id IS NOT NULL")),
    )

    id: Mapped[PrimaryId]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    status: Mapped[Literal["uploading", "converting", "ready", "failed"]]
    # `chat_id` is set for an attachment, and names the pair that may read it.
    chat_id: Mapped[UUID | None] = mapped_column(ForeignKey("chats.id"))
    width: Mapped[int | None]
    height: Mapped[int | None]
    placeholder: Mapped[str | None]
    # `duration_ms` and `waveform` describe a voice recording, and `duration_seconds` a video.
    duration_ms: Mapped[int | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    duration_seconds: Mapped[int | None]
    conversion_started_at: Mapped[datetime | None]
    conversion_attempt_count: Mapped[int] = mapped_column(default=0)
    # `erase_after` is null while a record uses the file.
    erase_after: Mapped[datetime | None]
