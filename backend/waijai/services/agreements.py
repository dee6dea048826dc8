"""The parties of a hire's bilingual agreement. The app makes the document."""

from contextlib import suppress
from uuid import UUID

from waijai.enums import UiLanguage
from waijai.errors import BadGatewayError
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.offer import Offer
from waijai.models.user import User
from waijai.schemas.agreements import AgreementParty, AgreementResponse
from waijai.services.translation_sources import TRANSLATABLE_COLUMNS
from waijai.services.translations import translate_and_cache
from waijai.services.user_summaries import load_user_summaries


def read_agreement(hire: Hire) -> AgreementResponse:
    """Return the agreement, and request the translations of its notes that are missing."""
    parties = _load_parties(hire)
    summaries = load_user_summaries(user.id for user in parties)
    family, helper = (
        AgreementParty(
            user=summaries[user.id],
            ui_lang=user.ui_lang,
            notes_translation=hire.offer.notes_translations.get(user.ui_lang),
        )
        for user in parties
    )
    if _find_missing_languages(hire.offer, parties):
        enqueue_job("translate_agreement", str(hire.id))
        db.session.commit()
    return AgreementResponse(family=family, helper=helper)


def translate_missing_notes(hire_id: UUID) -> None:
    """Stop at the translator's first failure. The next read requests the rest."""
    hire = db.session.get_one(Hire, hire_id)
    offer, column = hire.offer, TRANSLATABLE_COLUMNS["offer_notes"]
    with suppress(BadGatewayError):
        for language in _find_missing_languages(offer, _load_parties(hire)):
            translate_and_cache(column, offer.id, offer.notes, language)


def _load_parties(hire: Hire) -> list[User]:
    return [db.session.get_one(User, user_id) for user_id in (hire.family_id, hire.helper_id)]


def _find_missing_languages(offer: Offer, parties: list[User]) -> set[UiLanguage]:
    if not offer.notes:
        return set()
    return {user.ui_lang for user in parties if user.ui_lang not in offer.notes_translations}
