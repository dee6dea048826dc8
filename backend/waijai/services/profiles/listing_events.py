"""Tells families' apps that a listed helper has changed."""

from uuid import UUID

from sqlalchemy import select, union

from waijai.events import FAMILIES_ROOM, publish_event
from waijai.extensions import db
from waijai.models.block import Block
from waijai.models.helper_profile import HelperProfile
from waijai.schemas.helper_cards import HelperUpdatedEvent


def publish_listing_change(user_id: UUID) -> None:
    """Do nothing unless `user_id` is an approved helper, since families know of no other user."""
    profile = db.session.get(HelperProfile, user_id)
    if profile is not None and profile.verify_status == "approved":
        blocked_ids = db.session.scalars(
            union(
                select(Block.blocked_id).where(Block.blocker_id == user_id),
                select(Block.blocker_id).where(Block.blocked_id == user_id),
            )
        )
        event = HelperUpdatedEvent(helper_id=user_id)
        publish_event(FAMILIES_ROOM, event, skipped_user_ids=blocked_ids)
