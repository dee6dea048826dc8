from waijai.enums import UiLanguage
from waijai.schemas.base import Schema
from waijai.schemas.user_summaries import UserSummary


class AgreementParty(Schema):
    user: UserSummary
    ui_lang: UiLanguage
    # The offer's notes in `ui_lang`, once a background job has translated them.
    notes_translation: str | None


class AgreementResponse(Schema):
    """What the app needs, besides the hire, to print its agreement."""

    family: AgreementParty
    helper: AgreementParty
