"""The parties of a hire's bilingual agreement. The app makes the document."""

from uuid import UUID

from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.agreements import AgreementParty, AgreementResponse
from waijai.services.user_summaries import load_user_summaries


def build_agreement(hire: Hire) -> AgreementResponse:
    summaries = load_user_summaries([hire.family_id, hire.helper_id])

    def build_party(user_id: UUID) -> AgreementParty:
        ui_lang = db.session.get_one(User, user_id).ui_lang
        return AgreementParty(
            user=summaries[user_id],
            ui_lang=ui_lang,
            notes_translation=hire.offer.notes_translations.get(ui_lang),
        )

    return AgreementResponse(family=build_party(hire.family_id), helper=build_party(hire.helper_id))
