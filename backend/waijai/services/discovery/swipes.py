"""Likes, passes and the shortlist."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from waijai.enums import SwipeDecision
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.notification import Notification
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.feed import FeedFilters
from waijai.schemas.swipes import ShortlistPage
from waijai.services.access.entitlements import require_entitlement
from waijai.services.access.visibility import build_approved_helper_condition
from waijai.services.common.pagination import fetch_page
from waijai.services.discovery.feed_filters import build_filter_conditions
from waijai.services.discovery.helper_cards import CARD_COLUMNS, FAMILY_ID, build_helper_card
from waijai.services.notifications.notifications import create_notification

_INSERT = insert(Swipe)
# Returns no row when the decision is unchanged, so a retry keeps the shortlist's order.
UPSERT_STATEMENT = _INSERT.on_conflict_do_update(
    index_elements=[Swipe.family_id, Swipe.helper_id],
    set_={"decision": _INSERT.excluded.decision, "at": _INSERT.excluded.at},
    where=Swipe.decision != _INSERT.excluded.decision,
).returning(Swipe.helper_id)
IS_NOTIFIED_STATEMENT = select(
    exists().where(
        Notification.user_id == bindparam("helper_id"),
        Notification.actor_id == FAMILY_ID,
        Notification.kind == "liked",
    )
)
SHORTLIST_STATEMENT = select(*CARD_COLUMNS).where(
    Swipe.family_id == FAMILY_ID,
    Swipe.decision == "like",
    Swipe.helper_id == HelperProfile.user_id,
    build_approved_helper_condition(FAMILY_ID),
)
SHORTLIST_COUNT_STATEMENT = SHORTLIST_STATEMENT.with_only_columns(func.count())


def record_swipe(family: User, helper_id: UUID, decision: SwipeDecision) -> None:
    """Store the decision. The helper hears of a family's like once, however often it is redone."""
    if decision == "like":
        require_entitlement(family)
    pair = {"family_id": family.id, "helper_id": helper_id}
    # The session would run an INSERT with parameters as a slower ORM bulk insert.
    changed_id = db.session.connection().scalar(UPSERT_STATEMENT, pair | {"decision": decision})
    is_new_like = changed_id is not None and decision == "like"
    if is_new_like and not db.session.scalar(IS_NOTIFIED_STATEMENT, pair):
        create_notification(helper_id, "liked", actor_id=family.id)
    db.session.commit()


def delete_swipe(family: User, helper_id: UUID) -> None:
    db.session.execute(delete(Swipe).filter_by(family_id=family.id, helper_id=helper_id))
    db.session.commit()


def count_passes(family: User, filters: FeedFilters) -> int:
    statement = select(func.count()).where(*_build_restorable_conditions(filters))
    return db.session.execute(statement, {"family_id": family.id}).scalar_one()


def delete_passes(family: User, filters: FeedFilters) -> None:
    statement = delete(Swipe).where(*_build_restorable_conditions(filters))
    db.session.connection().execute(statement, {"family_id": family.id})
    db.session.commit()


def _build_restorable_conditions(filters: FeedFilters) -> list[ColumnElement[bool]]:
    """Select FAMILY_ID's passes on the helpers whom the feed would show with `filters`."""
    return [
        Swipe.family_id == FAMILY_ID,
        Swipe.decision == "pass",
        Swipe.helper_id == HelperProfile.user_id,
        build_approved_helper_condition(FAMILY_ID),
        ~HelperProfile.is_paused,
        *build_filter_conditions(filters),
    ]


def load_shortlist_page(family: User, query: PageQuery) -> ShortlistPage:
    parameters = {"family_id": family.id}
    rows, next_cursor = fetch_page(
        SHORTLIST_STATEMENT, [Swipe.at, Swipe.helper_id], query, parameters=parameters
    )
    is_only_page = query.cursor is None and next_cursor is None
    return ShortlistPage(
        items=[build_helper_card(row) for row in rows],
        next_cursor=next_cursor,
        total_count=len(rows)
        if is_only_page
        else db.session.execute(SHORTLIST_COUNT_STATEMENT, parameters).scalar_one(),
    )
