"""A family's likes, each with its stage and the family's private note."""

from uuid import UUID

from sqlalchemy import and_, case, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.helper_profile import HelperProfile
from waijai.models.hire import Hire
from waijai.models.interview import Interview
from waijai.models.offer import Offer
from waijai.models.shortlist_note import ShortlistNote
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.swipes import ShortlistItem, ShortlistPage
from waijai.services.access.visibility import build_approved_helper_condition
from waijai.services.common.pagination import Pager
from waijai.services.common.statements import NOW
from waijai.services.discovery.helper_cards import (
    CARD_COLUMNS,
    FAMILY_ID,
    build_card_fields,
)
from waijai.transactions import transaction

HAS_HIRE = exists().where(Hire.chat_id == Chat.id).correlate(Chat, Interview)
IS_PROPOSED = (Interview.status == "proposed") & (Interview.expires_at > NOW)
# An interview that took place counts until it has led to a hire.
IS_SCHEDULED = (Interview.status == "scheduled") & ~HAS_HIRE.where(
    Hire.started_at >= Interview.created_at
)
# `STAGE` belongs to the statement's `Swipe` row. It is null before the first message.
STAGE = select(
    case(
        (HAS_HIRE.where(Hire.status == "active"), "hired"),
        (exists().where(Offer.chat_id == Chat.id, Offer.status == "sent"), "offer"),
        (exists().where(Interview.chat_id == Chat.id, IS_PROPOSED | IS_SCHEDULED), "interview"),
        (Chat.last_sequence_number > 0, "talking"),
    )
).where(Chat.family_id == FAMILY_ID, Chat.helper_id == Swipe.helper_id)
NOTE = select(ShortlistNote.text).filter_by(family_id=FAMILY_ID, helper_id=Swipe.helper_id)
IS_LISTED = and_(
    Swipe.family_id == FAMILY_ID,
    Swipe.decision == "like",
    Swipe.helper_id == HelperProfile.user_id,
    build_approved_helper_condition(FAMILY_ID),
)
SHORTLIST_PAGER = Pager(
    select(*CARD_COLUMNS, STAGE.label("stage"), NOTE.label("note")).where(IS_LISTED),
    [Swipe.at, Swipe.helper_id],
)
COUNT_STATEMENT = select(func.count()).where(IS_LISTED)


def load_shortlist_page(family: User, query: PageQuery) -> ShortlistPage:
    parameters = {"family_id": family.id}
    rows, next_cursor = SHORTLIST_PAGER.fetch_page(query, parameters)
    if query.cursor is None and next_cursor is None:
        total_count = len(rows)
    else:
        total_count = db.session.execute(COUNT_STATEMENT, parameters).scalar_one()
    items = [
        ShortlistItem(**build_card_fields(row), stage=row.stage or "liked", note=row.note or "")
        for row in rows
    ]
    return ShortlistPage(items=items, next_cursor=next_cursor, total_count=total_count)


@transaction()
def save_note(family: User, helper_id: UUID, text: str) -> None:
    key = {"family_id": family.id, "helper_id": helper_id}
    if text:
        statement = insert(ShortlistNote).values(**key, text=text)
        db.session.execute(
            statement.on_conflict_do_update(index_elements=list(key), set_={"text": text})
        )
    else:
        db.session.execute(delete(ShortlistNote).filter_by(**key))
