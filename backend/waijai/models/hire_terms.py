from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import UiLanguage
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations
from waijai.models.terms_record import TermsRecord


class HireTerms(TermsRecord, Base):
    """One accepted version of a hire's terms, and the content of its agreement.

    Rows are append-only. Only a missing entry of `notes_translations` is written later.
    """

    __tablename__ = "hire_terms"
    __table_args__ = (Index(None, "hire_id", "accepted_at"),)

    id: Mapped[PrimaryId]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"))
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), unique=True)
    accepted_at: Mapped[CreationTime]
    effective_date: Mapped[date]
    notes: Mapped[str] = mapped_column(default="")
    notes_translations: Mapped[Translations]
    # These columns hold each party's display name and interface language at acceptance. A name is
    # null if the party had none, or was deleted under release 1.0.0.
    family_name: Mapped[str | None]
    helper_name: Mapped[str | None]
    family_lang: Mapped[UiLanguage]
    helper_lang: Mapped[UiLanguage]
