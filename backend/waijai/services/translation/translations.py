"""On-demand machine translation, cached per language beside the original text."""

import logging
from uuid import UUID

from sqlalchemy import inspect, update

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.context import get_adapters
from waijai.enums import Language
from waijai.errors import BadGatewayError, NotFoundError
from waijai.extensions import db
from waijai.models.user import User
from waijai.schemas.fields import UNSTORABLE_CHARACTERS
from waijai.schemas.translations import TranslationInput, TranslationResponse
from waijai.services.access.entitlements import require_entitlement
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.zawgyi import convert_zawgyi
from waijai.services.translation.translation_sources import TRANSLATABLE_COLUMNS, TranslatableColumn
from waijai.transactions import release_connection, transaction

logger = logging.getLogger(__name__)

UNCACHED_TRANSLATION_RATE_LIMIT = "60/minute"


def translate_record(user: User, translation_input: TranslationInput) -> TranslationResponse:
    """Translate one text column of one record into the user's chat language."""
    column = TRANSLATABLE_COLUMNS[translation_input.source]
    record = column.load_record(user, translation_input.id)
    if not column.is_always_free:
        require_entitlement(user)
    original_text: str | None = getattr(record, column.text.key)
    if not original_text:
        raise NotFoundError(f"{translation_input.source} of id={translation_input.id} is empty")
    if translation_input.text not in (None, original_text):
        raise NotFoundError(f"{translation_input.source} of id={translation_input.id} was edited")

    language = user.chat_lang
    translated_text = getattr(record, column.translations.key).get(language)
    if translated_text is None:
        _consume_translation_limit(user)
        translated_text = translate_and_cache(column, translation_input.id, original_text, language)
    return TranslationResponse(text=translated_text, language=language)


def translate_without_cache(user: User, text: str) -> TranslationResponse:
    """Translate `text`, which the caller has authorized, into the user's chat language."""
    _consume_translation_limit(user)
    release_connection()
    language = user.chat_lang
    return TranslationResponse(text=_request_translation(text, language), language=language)


def translate_and_cache(
    column: TranslatableColumn, record_id: UUID, original_text: str, language: Language
) -> str:
    release_connection()
    translated_text = _request_translation(original_text, language)
    with transaction():
        _cache_translation(column, record_id, original_text, {language: translated_text})
    return translated_text


def _consume_translation_limit(user: User) -> None:
    consume_rate_limit(UNCACHED_TRANSLATION_RATE_LIMIT, "translations", str(user.id))


def _request_translation(text: str, language: Language) -> str:
    try:
        translated_text = get_adapters().translator.translate_text(convert_zawgyi(text), language)
    except AdapterUnavailableError as error:
        logger.warning("translation to language=%s failed: %s", language, error)
        raise BadGatewayError("translation_unavailable", "the translator failed") from error
    return UNSTORABLE_CHARACTERS.sub("", translated_text)


def _cache_translation(
    column: TranslatableColumn, record_id: UUID, original_text: str, entry: dict[str, str]
) -> None:
    """Merge `entry` into the cache, unless the text was edited while it was being translated."""
    model = column.text.class_
    (primary_key,) = inspect(model).primary_key
    db.session.execute(
        update(model)
        .where(primary_key == record_id, column.text == original_text)
        .values({column.translations: column.translations.concat(entry)})
        .execution_options(synchronize_session=False)
    )
