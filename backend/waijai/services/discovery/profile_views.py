"""Opening a helper's profile, and the limit of free views."""

from uuid import UUID

from sqlalchemy import select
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
from waijai.services.access.entitlements import get_entitlement
from waijai.services.discovery.helper_cards import (
    HelperRow,
    build_helper_detail,
    get_approved_helper,
)
from waijai.transactions import transaction


@transaction()
def record_profile_view(family: User, helper: HelperRow) -> ProfileViewResponse:
    """Return the profile. Only a non-subscriber's first view of an unpaused one is counted."""
    pair = {"family_id": family.id, "helper_id": helper.user_id}
    view = select(ProfileView).filter_by(**pair)
    like = select(Swipe).filter_by(**pair, decision="like")
    is_viewed, is_liked = db.session.execute(select(view.exists(), like.exists())).one()
    if not is_viewed:
        # The lock orders the family's parallel opens, so each one sees the count of the last.
        profile = db.session.get_one(
            FamilyProfile, family.id, with_for_update={"key_share": True}, populate_existing=True
        )
        statement = insert(ProfileView).values(pair).on_conflict_do_nothing()
        if db.session.scalar(statement.returning(ProfileView.helper_id)) is not None:
            _count_first_view(profile, helper)
    return ProfileViewResponse(helper=build_helper_detail(helper), is_liked=is_liked)


def get_viewed_profile(family: User, helper_id: UUID) -> HelperProfile:
    """Return a listed profile that `family` has opened, so that its texts cost a free view."""
    if db.session.get(ProfileView, {"family_id": family.id, "helper_id": helper_id}) is None:
        raise NotFoundError(f"user_id={family.id} has not opened helper_id={helper_id}")
    get_approved_helper(family, helper_id)
    return db.session.get_one(HelperProfile, helper_id)


def _count_first_view(profile: FamilyProfile, helper: HelperRow) -> None:
    entitlement = get_entitlement(profile.user_id)
    if entitlement == "paywalled":
        raise PaymentRequiredError(f"no free view is left for helper_id={helper.user_id}")
    if entitlement == "free_tier" and not helper.is_paused:
        profile.free_views_used += 1
        publish_event(profile.user_id, MeUpdatedEvent())
