from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waijai.enums import LogDetail, LogEntryKind
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId
from waijai.models.media_file import MediaFile


class LogEntry(Base):
    """One event in a hire's day log."""

    __tablename__ = "log_entries"
    __table_args__ = (
        Index(None, "hire_id", "occurred_at"),
        Index(None, "child_id", postgresql_where=text("child_id IS NOT NULL")),
        Index(None, "photo_id", postgresql_where=text("photo_id IS NOT NULL")),
    )

    id: Mapped[PrimaryId]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"))
    author_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[LogEntryKind]
    # `version` is 1 for a new entry and grows with each edit.
    version: Mapped[int]
    occurred_at: Mapped[datetime]
    # `ended_at` applies to a nap, and is null while the child sleeps.
    ended_at: Mapped[datetime | None]
    child_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("guide_entries.id", ondelete="SET NULL")
    )
    detail: Mapped[LogDetail | None]
    note: Mapped[str] = mapped_column(default="")
    note_translations: Mapped[Translations]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"))
    # `deleted_photo_id` and `is_deleted` keep a retried write from undoing a deletion.
    deleted_photo_id: Mapped[UUID | None]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    photo: Mapped[MediaFile | None] = relationship(lazy="joined")

    @property
    def is_photo_deleted(self) -> bool:
        return self.photo is None and self.deleted_photo_id is not None
