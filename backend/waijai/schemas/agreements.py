from datetime import date, datetime
from uuid import UUID

from waijai.enums import UiLanguage
from waijai.schemas.base import Page, Schema


class AgreementUser(Schema):
    id: UUID
    # The name at acceptance, which a later rename or deletion does not change.
    display_name: str | None


class AgreementParty(Schema):
    user: AgreementUser
    ui_lang: UiLanguage
    # The notes in `ui_lang`, once a background job has translated them.
    notes_translation: str | None


class AgreedTerms(Schema):
    id: UUID
    accepted_at: datetime
    effective_date: date
    salary_thb: int
    days_per_week: int
    hours_per_day: int
    live_in: bool
    notes: str


class AgreementResponse(Schema):
    """Everything that the app needs to print one agreement."""

    hire_id: UUID
    ended_at: datetime | None
    terms: AgreedTerms
    family: AgreementParty
    helper: AgreementParty


class AgreementPage(Page):
    items: list[AgreementResponse]
