"""The content of a hire's bilingual agreement. The app makes the document.

Both parties keep it after a report, a block, a lapse or a deletion. It is built from the stored
terms alone, so nothing that a party writes later reaches the other through it.
"""

from uuid import UUID

from sqlalchemy import select

from waijai.enums import UiLanguage
from waijai.events import enqueue_job
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.user import User
from waijai.schemas.agreements import (
    AgreedTerms,
    AgreementPage,
    AgreementParty,
    AgreementResponse,
    AgreementUser,
)
from waijai.schemas.base import PageQuery
from waijai.services.common.pagination import fetch_page
from waijai.services.hires.hire_terms import get_latest_terms
from waijai.transactions import transaction


def list_agreements(user: User, query: PageQuery) -> AgreementPage:
    statement = select(HireTerms, Hire).join(Hire).where(Hire.build_member_condition(user.id))
    rows, next_cursor = fetch_page(statement, [HireTerms.accepted_at, HireTerms.id], query)
    items = [_serialize_agreement(row.Hire, row.HireTerms) for row in rows]
    return AgreementPage(items=items, next_cursor=next_cursor)


@transaction()
def request_agreement(hire: Hire) -> AgreementResponse:
    """Return the agreement, and enqueue the job that translates its notes if it is needed."""
    terms = get_latest_terms(hire.id)
    if find_missing_languages(terms):
        enqueue_job("translate_agreement", str(hire.id))
    return _serialize_agreement(hire, terms)


def find_missing_languages(terms: HireTerms) -> set[UiLanguage]:
    if not terms.notes:
        return set()
    languages = (terms.family_lang, terms.helper_lang)
    return {language for language in languages if language not in terms.notes_translations}


def _serialize_agreement(hire: Hire, terms: HireTerms) -> AgreementResponse:
    def build_party(user_id: UUID, name: str | None, language: UiLanguage) -> AgreementParty:
        return AgreementParty(
            user=AgreementUser(id=user_id, display_name=name),
            ui_lang=language,
            notes_translation=terms.notes_translations.get(language),
        )

    return AgreementResponse(
        hire_id=hire.id,
        ended_at=hire.ended_at,
        terms=AgreedTerms.model_validate(terms),
        family=build_party(hire.family_id, terms.family_name, terms.family_lang),
        helper=build_party(hire.helper_id, terms.helper_name, terms.helper_lang),
    )
