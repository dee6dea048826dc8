"""The content of a hire's bilingual agreement. The app makes the document.

Both parties keep it after a report, a block, a lapse or a deletion. It is built from the stored
terms alone, so nothing that a party writes later reaches the other through it.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, func, select
from sqlalchemy.orm import aliased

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
from waijai.services.common.pagination import Pager
from waijai.services.common.statements import TODAY
from waijai.services.hires.labour_terms import LABOUR_LAW
from waijai.transactions import transaction

LaterTerms = aliased(HireTerms)
IS_REPLACED = exists().where(
    LaterTerms.hire_id == HireTerms.hire_id,
    LaterTerms.accepted_at > HireTerms.accepted_at,
    LaterTerms.effective_date <= func.greatest(TODAY, HireTerms.effective_date),
)
AGREEMENTS = select(HireTerms, Hire, IS_REPLACED.label("is_replaced")).join(Hire)
AGREEMENT_PAGER = Pager(
    AGREEMENTS.where(Hire.build_member_condition(bindparam("user_id"))),
    [HireTerms.accepted_at, HireTerms.id],
)
LATEST_AGREEMENT_STATEMENT = (
    AGREEMENTS.where(Hire.id == bindparam("hire_id"))
    .order_by(HireTerms.accepted_at.desc())
    .limit(1)
)


def list_agreements(user: User, query: PageQuery) -> AgreementPage:
    rows, next_cursor = AGREEMENT_PAGER.fetch_page(query, {"user_id": user.id})
    items = [_serialize_agreement(row) for row in rows]
    return AgreementPage(items=items, next_cursor=next_cursor)


@transaction()
def request_agreement(hire: Hire, terms_id: UUID | None) -> AgreementResponse:
    """Return the agreement, and enqueue the job that translates its notes if it is needed."""
    statement = LATEST_AGREEMENT_STATEMENT
    if terms_id is not None:
        statement = statement.where(HireTerms.id == terms_id)
    row = db.session.execute(statement, {"hire_id": hire.id}).first()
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
