"""The content of a hire's bilingual agreement. The app makes the document.

Both parties keep it after a report, a block, a lapse or a deletion. It is built from the stored
terms alone, so nothing that a party writes later reaches the other through it.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists, func, select
from sqlalchemy.orm import aliased

from waijai.clock import get_bangkok_date
from waijai.enums import UiLanguage
from waijai.errors import NotFoundError
from waijai.events import enqueue_job
from waijai.extensions import db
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
from waijai.services.hires.labour_terms import LABOUR_LAW
from waijai.transactions import transaction


def list_agreements(user: User, query: PageQuery) -> AgreementPage:
    statement = _build_agreement_statement().where(Hire.build_member_condition(user.id))
    rows, next_cursor = fetch_page(statement, [HireTerms.accepted_at, HireTerms.id], query)
    items = [_serialize_agreement(row) for row in rows]
    return AgreementPage(items=items, next_cursor=next_cursor)


@transaction()
def request_agreement(hire: Hire, terms_id: UUID | None) -> AgreementResponse:
    """Return the agreement, and enqueue the job that translates its notes if it is needed."""
    statement = _build_agreement_statement().where(Hire.id == hire.id)
    if terms_id is not None:
        statement = statement.where(HireTerms.id == terms_id)
    row = db.session.execute(statement.order_by(HireTerms.accepted_at.desc()).limit(1)).first()
    if row is None:
        raise NotFoundError(f"hire_id={hire.id} has no terms_id={terms_id}")
    if find_missing_languages(row.HireTerms):
        enqueue_job("translate_agreement", str(hire.id))
    return _serialize_agreement(row)


def find_missing_languages(terms: HireTerms) -> set[UiLanguage]:
    if not terms.notes:
        return set()
    languages = (terms.family_lang, terms.helper_lang)
    return {language for language in languages if language not in terms.notes_translations}


def _build_agreement_statement() -> Select[HireTerms, Hire, bool]:
    later_terms = aliased(HireTerms)
    is_replaced = exists().where(
        later_terms.hire_id == HireTerms.hire_id,
        later_terms.accepted_at > HireTerms.accepted_at,
        later_terms.effective_date <= func.greatest(get_bangkok_date(), HireTerms.effective_date),
    )
    return select(HireTerms, Hire, is_replaced.label("is_replaced")).join(Hire)


def _serialize_agreement(row: Row[*tuple[Any, ...]]) -> AgreementResponse:
    hire, terms = row.Hire, row.HireTerms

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
        is_replaced=row.is_replaced,
        labour_law=LABOUR_LAW,
        family=build_party(hire.family_id, terms.family_name, terms.family_lang),
        helper=build_party(hire.helper_id, terms.helper_name, terms.helper_lang),
    )
