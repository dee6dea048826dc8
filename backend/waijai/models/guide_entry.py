from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import GuideEntryKind, GuideNoteTopic
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class GuideEntry(Base):
    """A child, a house note or an emergency contact in a hire's household guide."""

    __tablename__ = "guide_entries"

    id: Mapped[PrimaryId]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"), index=True)
    family_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[GuideEntryKind]
    # `text` is a child's routines, a note's body, or a contact's relation to the family.
    text: Mapped[str] = mapped_column(default="")
    text_translations: Mapped[Translations]
    # Children and contacts have this column.
    name: Mapped[str] = mapped_column(default="")
    # These columns apply to children.
    # `birth_month` is the month's first day. A child from release 1.0.0 has only `age_years`.
    birth_month: Mapped[date | None]
    age_years: Mapped[int | None]
    allergies: Mapped[str] = mapped_column(default="")
    allergies_translations: Mapped[Translations]
    # This column applies to notes.
    topic: Mapped[GuideNoteTopic | None]
    # This column applies to contacts.
    phone_number: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
