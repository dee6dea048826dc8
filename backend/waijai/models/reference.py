from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import ReferencePart
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class Reference(Base):
    """One side's rating of the other side of a hire."""

    # "references" is a reserved word in SQL.
    __tablename__ = "hire_references"
    __table_args__ = (
        UniqueConstraint("hire_id", "author_id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        Index(None, "subject_id", "published_at", "id"),
    )

    id: Mapped[PrimaryId]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"))
    author_id: Mapped[UserId] = mapped_column(index=True)
    subject_id: Mapped[UserId]
    rating: Mapped[int]
    # `worked_day_count` is how long the hire had lasted when the reference was written.
    worked_day_count: Mapped[int]
    # The originals are what the writers typed. Readers get `text` and `reply`, which are masked.
    original_text: Mapped[str] = mapped_column(server_default="")
    original_reply: Mapped[str] = mapped_column(server_default="")
    # `author_name` is the author's display name at the time of the reply, in which it is masked.
    author_name: Mapped[str] = mapped_column(server_default="")
    text: Mapped[str]
    text_translations: Mapped[Translations]
    reply: Mapped[str] = mapped_column(default="")
    reply_translations: Mapped[Translations]
    # `replied_at` stays set when an admin removes the reply, so that there is no second one.
    replied_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    # `published_at` is in the future while the reference is hidden.
    published_at: Mapped[datetime]
    # A removed reference keeps its row, so that its author cannot write another.
    is_removed: Mapped[bool] = mapped_column(default=False)

    def get_text(self, part: ReferencePart) -> str:
        return self.text if part == "text" else self.reply

    def get_writer_id(self, part: ReferencePart) -> UUID:
        return self.author_id if part == "text" else self.subject_id
