"""Opening a helper's profile, and the limit of free views."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert

from waijai.errors import NotFoundError, PaymentRequiredError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.profile_view import ProfileView
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.helper_cards import ProfileViewResponse
from waijai.schemas.me import MeUpdatedEvent
from waijai.services.access.entitlements import build_subscriber_condition, get_entitlement
from waijai.services.common.statements import execute_without_orm
from waijai.services.discovery.helper_cards import (
    FAMILY_ID,
    HelperRow,
    build_helper_detail,
    get_approved_helper,
)
from waijai.transactions import transaction

HELPER_ID = bindparam("helper_id", type_=User.id.type)
VIEW_STATE_STATEMENT = select(
    exists().where(ProfileView.family_id == FAMILY_ID, ProfileView.helper_id == HELPER_ID),
    exists().where(
        Swipe.family_id == FAMILY_ID, Swipe.helper_id == HELPER_ID, Swipe.decision == "like"
    ),
    build_subscriber_condition(FAMILY_ID),
)
VIEW_INSERT_STATEMENT = (
    insert(ProfileView).on_conflict_do_nothing().returning(ProfileView.helper_id)
)


@transaction()
def record_profile_view(family: User, helper: HelperRow) -> ProfileViewResponse:
    """Return the profile. Only a non-subscriber's first view of an unpaused one is counted."""
    pair = {"family_id": family.id, "helper_id": helper.user_id}
    is_viewed, is_liked, is_subscriber = db.session.execute(VIEW_STATE_STATEMENT, pair).one()
    if not is_viewed and is_subscriber:
        _insert_view(pair)
    elif not is_viewed:
        # The lock orders the family's parallel opens, so each one sees the count of the last.
        profile = db.session.get_one(
            FamilyProfile, family.id, with_for_update={"key_share": True}, populate_existing=True
        )
        if _insert_view(pair):
            _count_first_view(profile, helper)
    return ProfileViewResponse(helper=build_helper_detail(helper), is_liked=is_liked)


def get_viewed_profile(family: User, helper_id: UUID) -> HelperProfile:
    """Return a listed profile that `family` has opened, so that its texts cost a free view."""
    if db.session.get(ProfileView, {"family_id": family.id, "helper_id": helper_id}) is None:
        raise NotFoundError(f"user_id={family.id} has not opened helper_id={helper_id}")
    get_approved_helper(family, helper_id)
    return db.session.get_one(HelperProfile, helper_id)


def _insert_view(pair: dict[str, UUID]) -> bool:
    """Return False if a parallel request inserted the view first."""
    return execute_without_orm(VIEW_INSERT_STATEMENT, pair).first() is not None


def _count_first_view(profile: FamilyProfile, helper: HelperRow) -> None:
    entitlement = get_entitlement(profile.user_id)
    if entitlement == "paywalled":
        raise PaymentRequiredError(f"no free view is left for helper_id={helper.user_id}")
    if entitlement == "free_tier" and not helper.is_paused:
        profile.free_views_used += 1
        publish_event(profile.user_id, MeUpdatedEvent())
