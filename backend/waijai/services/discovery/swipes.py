"""Likes and passes."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from waijai.enums import SwipeDecision
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.notification import Notification
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.feed import FeedFilters
from waijai.services.access.entitlements import build_paywall_error
from waijai.services.access.helper_access import FAMILY_ID, HELPER_ACCESS_STATEMENT, HELPER_ID
from waijai.services.access.visibility import (
    build_approved_helper_condition,
    require_visible,
)
from waijai.services.common.statements import execute_without_orm
from waijai.services.discovery.feed_filters import build_filter_conditions
from waijai.services.notifications.notifications import NewNotification, send_notification
from waijai.transactions import transaction

IS_NOTIFIED = exists().where(
    Notification.user_id == HELPER_ID,
    Notification.actor_id == FAMILY_ID,
    Notification.kind == "liked",
)
SWIPE_INSERT = insert(Swipe).values(
    family_id=FAMILY_ID, helper_id=HELPER_ID, decision=bindparam("new_decision")
)
# No row is returned for an unchanged decision, so a retry keeps the shortlist's order.
SWIPE_STATEMENT = SWIPE_INSERT.on_conflict_do_update(
    index_elements=[Swipe.family_id, Swipe.helper_id],
    set_={"decision": SWIPE_INSERT.excluded.decision, "at": SWIPE_INSERT.excluded.at},
    where=Swipe.decision != SWIPE_INSERT.excluded.decision,
).returning(IS_NOTIFIED.label("is_notified"))


@dataclass(frozen=True)
class SwipeAccess:
    helper: User
    is_family_paywalled: bool
    # `is_family_visible` is false if the helper has reported the family.
    is_family_visible: bool


def read_swipe_access(family: User, helper_id: UUID) -> SwipeAccess:
    """Raise unless the helper is approved and `family` may reach her."""
    parameters = {"family": family.id, "helper": helper_id}
    row = db.session.execute(HELPER_ACCESS_STATEMENT, parameters).first()
    if row is None or not row.is_approved:
        raise NotFoundError(f"helper_id={helper_id} is not an approved helper")
    require_visible(row.visibility, helper_id)
    return SwipeAccess(
        helper=row.User,
        is_family_paywalled=row.is_family_paywalled,
        is_family_visible=row.reverse_visibility == "visible",
    )


@transaction()
def record_swipe(family: User, access: SwipeAccess, decision: SwipeDecision) -> None:
    """Store the decision. The helper hears of a family's like once, however often it is redone."""
    if decision == "like" and access.is_family_paywalled:
        raise build_paywall_error(family.id)
    parameters = {"family": family.id, "helper": access.helper.id, "new_decision": decision}
    change = execute_without_orm(SWIPE_STATEMENT, parameters).first()
    is_new_like = decision == "like" and change is not None and not change.is_notified
    if is_new_like and access.is_family_visible:
        send_notification(NewNotification(access.helper, "liked", family.id, data={}))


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
