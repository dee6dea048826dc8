"""Translates a guide ahead of reading, so that the helper's phone stores it translated."""

from contextlib import suppress
from uuid import UUID

from waijai.errors import BadGatewayError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.guides import GuideUpdatedEvent
from waijai.services.access.pairs import load_pair, publish_pair_event
from waijai.services.hires.guides import fetch_entries
from waijai.services.translation.translation_sources import TRANSLATABLE_COLUMNS
from waijai.services.translation.translations import translate_and_cache
from waijai.transactions import transaction

# The columns are translated in this order.
GUIDE_COLUMNS = (TRANSLATABLE_COLUMNS["guide_allergies"], TRANSLATABLE_COLUMNS["guide_text"])


def translate_missing_texts(hire_id: UUID) -> None:
    """Stop at the translator's first failure. The helper's next read requests the rest."""
    hire = db.session.get_one(Hire, hire_id)
    language = db.session.get_one(User, hire.helper_id).chat_lang
    entries = fetch_entries(hire_id)
    missing_texts = [
        (column, entry.id, text)
        for column in GUIDE_COLUMNS
        for entry in entries
        if (text := getattr(entry, column.text.key))
        and language not in getattr(entry, column.translations.key)
    ]

    translated_count = 0
    with suppress(BadGatewayError):
        for column, entry_id, text in missing_texts:
            translate_and_cache(column, entry_id, text, language)
            translated_count += 1
    if translated_count > 0:
        with transaction():
            pair = load_pair(db.session.get_one(Chat, hire.chat_id), hire.family_id)
            publish_pair_event(pair, GuideUpdatedEvent(hire_id=hire_id))
