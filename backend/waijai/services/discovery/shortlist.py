"""A family's likes, each with its stage and the family's private note."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from waijai.clock import get_current_time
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
from waijai.services.common.pagination import fetch_page
from waijai.services.discovery.helper_cards import CARD_COLUMNS, build_helper_card
from waijai.transactions import transaction


def load_shortlist_page(family: User, query: PageQuery) -> ShortlistPage:
    note = select(ShortlistNote.text).filter_by(family_id=family.id, helper_id=Swipe.helper_id)
    statement = select(
        *CARD_COLUMNS, _build_stage(family.id).label("stage"), note.label("note")
    ).where(
        Swipe.family_id == family.id,
        Swipe.decision == "like",
        Swipe.helper_id == HelperProfile.user_id,
        build_approved_helper_condition(family.id),
    )
    rows, next_cursor = fetch_page(statement, [Swipe.at, Swipe.helper_id], query)
    if query.cursor is None and next_cursor is None:
        total_count = len(rows)
    else:
        total_count = db.session.execute(statement.with_only_columns(func.count())).scalar_one()
    items = [
        ShortlistItem(
            **dict(build_helper_card(row)), stage=row.stage or "liked", note=row.note or ""
        )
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


def _build_stage(family_id: UUID) -> ColumnElement[str | None]:
    """Derive the stage of the statement's `Swipe` row. It is null before the first message."""
    hires = exists().where(Hire.chat_id == Chat.id).correlate(Chat, Interview)
    is_proposed = (Interview.status == "proposed") & (Interview.expires_at > get_current_time())
    # An interview that took place counts until it has led to a hire.
    is_scheduled = (Interview.status == "scheduled") & ~hires.where(
        Hire.started_at >= Interview.created_at
    )
    stage = case(
        (hires.where(Hire.status == "active"), "hired"),
        (exists().where(Offer.chat_id == Chat.id, Offer.status == "sent"), "offer"),
        (exists().where(Interview.chat_id == Chat.id, is_proposed | is_scheduled), "interview"),
        (Chat.last_sequence_number > 0, "talking"),
    )
    return (
        select(stage)
        .where(Chat.family_id == family_id, Chat.helper_id == Swipe.helper_id)
        .scalar_subquery()
    )
