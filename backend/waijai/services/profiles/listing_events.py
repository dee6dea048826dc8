"""Tells families' apps that a listed helper has changed."""

from uuid import UUID

from waijai.events import FAMILIES_ROOM, publish_event
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.schemas.helper_cards import HelperUpdatedEvent


def publish_listing_change(user_id: UUID) -> None:
    """Do nothing unless `user_id` is an approved helper, since families know of no other user."""
    profile = db.session.get(HelperProfile, user_id)
    if profile is not None and profile.verify_status == "approved":
        publish_event(FAMILIES_ROOM, HelperUpdatedEvent(helper_id=user_id))
