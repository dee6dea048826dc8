"""Likes and passes."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from waijai.clock import get_current_time
from waijai.enums import SwipeDecision
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.notification import Notification
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.feed import FeedFilters
from waijai.services.access.entitlements import require_entitlement
from waijai.services.access.visibility import build_approved_helper_condition
from waijai.services.discovery.feed_filters import build_filter_conditions
from waijai.services.notifications.notifications import create_notification
from waijai.transactions import transaction


@transaction()
def record_swipe(family: User, helper_id: UUID, decision: SwipeDecision) -> None:
    """Store the decision. The helper hears of a family's like once, however often it is redone."""
    if decision == "like":
        require_entitlement(family)
    # No row is returned for an unchanged decision, so a retry keeps the shortlist's order.
    changed_id = db.session.scalar(
        insert(Swipe)
        .values(family_id=family.id, helper_id=helper_id, decision=decision)
        .on_conflict_do_update(
            index_elements=[Swipe.family_id, Swipe.helper_id],
            set_={"decision": decision, "at": get_current_time()},
            where=Swipe.decision != decision,
        )
        .returning(Swipe.helper_id)
    )
    if changed_id is not None and decision == "like" and not _is_notified(helper_id, family.id):
        create_notification(helper_id, "liked", actor_id=family.id)


@transaction()
def delete_swipe(family: User, helper_id: UUID) -> None:
    db.session.execute(delete(Swipe).filter_by(family_id=family.id, helper_id=helper_id))


def count_passes(family: User, filters: FeedFilters) -> int:
    statement = select(func.count()).where(*_build_restorable_conditions(family.id, filters))
    return db.session.execute(statement).scalar_one()


@transaction()
def delete_passes(family: User, filters: FeedFilters) -> None:
    statement = delete(Swipe).where(*_build_restorable_conditions(family.id, filters))
    db.session.connection().execute(statement)


def _is_notified(helper_id: UUID, family_id: UUID) -> bool:
    statement = select(Notification).filter_by(user_id=helper_id, actor_id=family_id, kind="liked")
    return db.session.execute(select(statement.exists())).scalar_one()


def _build_restorable_conditions(
    family_id: UUID, filters: FeedFilters
) -> list[ColumnElement[bool]]:
    """Select the family's passes on the helpers whom the feed would show with `filters`."""
    return [
        Swipe.family_id == family_id,
        Swipe.decision == "pass",
        Swipe.helper_id == HelperProfile.user_id,
        build_approved_helper_condition(family_id),
        ~HelperProfile.is_paused,
        *build_filter_conditions(filters),
    ]
