"""The background job that translates an agreement's notes into both parties' languages."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import select

from waijai.errors import BadGatewayError
from waijai.extensions import db
from waijai.models.hire_terms import HireTerms
from waijai.services.hires.agreements import find_missing_languages
from waijai.services.hires.hires import get_party_hire
from waijai.services.translation.translation_sources import TranslatableColumn
from waijai.services.translation.translations import translate_and_cache


def translate_missing_notes(hire_id: UUID) -> None:
    """Stop at the translator's first failure. The next read requests the rest."""
    statement = select(HireTerms).filter_by(hire_id=hire_id).order_by(HireTerms.accepted_at.desc())
    column = TranslatableColumn(HireTerms.notes, HireTerms.notes_translations, get_party_hire)
    with suppress(BadGatewayError):
        for terms in db.session.scalars(statement).all():
            for language in find_missing_languages(terms):
                translate_and_cache(column, terms.id, terms.notes, language)
