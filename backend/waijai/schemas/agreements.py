from datetime import date, datetime
from uuid import UUID

from waijai.enums import UiLanguage
from waijai.schemas.base import Page, Schema
from waijai.schemas.terms import LabourLaw, StoredTerms, TermsAssessment


class AgreementUser(Schema):
    id: UUID
    # `display_name` is the name at acceptance, which a later rename or deletion does not change.
    display_name: str | None


class AgreementParty(Schema):
    user: AgreementUser
    ui_lang: UiLanguage
    # `notes_translation` holds the notes in `ui_lang`, once a background job has translated them.
    notes_translation: str | None


class AgreedTerms(StoredTerms):
    id: UUID
    accepted_at: datetime
    effective_date: date
    assessment: TermsAssessment
    notes: str


class AgreementQuery(Schema):
    # Defaults to the terms that were accepted last.
    terms_id: UUID | None = None


class AgreementResponse(Schema):
    """Everything that the app needs to print one agreement."""

    hire_id: UUID
    ended_at: datetime | None
    terms: AgreedTerms
    # Whether later terms have taken effect.
    is_replaced: bool
    labour_law: LabourLaw
    family: AgreementParty
    helper: AgreementParty


class AgreementPage(Page):
    items: list[AgreementResponse]
