"""Creates sample accounts, for the seed and for browser tests."""

from datetime import timedelta
from uuid import NAMESPACE_DNS, UUID, uuid5

from waijai.clock import get_current_time
from waijai.enums import Role, UiLanguage
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.subscription import Subscription
from waijai.models.user import User


def get_sample_user_id(username: str) -> UUID:
    return uuid5(NAMESPACE_DNS, f"{username}@example.com")


def create_sample_user(username: str, role: Role, language: UiLanguage = "en") -> User:
    """Create `<username>@example.com` with an English interface and the empty profile of `role`."""
    user = User(
        id=get_sample_user_id(username),
        email=f"{username}@example.com",
        role=role,
        ui_lang="en",
        chat_lang=language,
        terms_accepted_at=get_current_time(),
    )
    db.session.add(user)
    db.session.flush()
    if role == "family":
        db.session.add(FamilyProfile(user_id=user.id))
    if role == "helper":
        db.session.add(HelperProfile(user_id=user.id))
    db.session.flush()
    return user


def create_sample_family(
    username: str,
    display_name: str,
    *,
    district: str = "1039",
    language: UiLanguage = "en",
    is_subscriber: bool = False,
    free_views_used: int = 0,
) -> User:
    user = create_sample_user(username, "family", language)
    profile = db.session.get_one(FamilyProfile, user.id)
    profile.display_name = display_name
    profile.district = district
    profile.free_views_used = free_views_used
    if is_subscriber:
        db.session.add(
            Subscription(
                family_id=user.id,
                status="active",
                period_end=get_current_time() + timedelta(days=30),
                external_id=str(user.id),
                receipt=f"test-receipt:active:{user.id}",
            )
        )
    db.session.flush()
    return user
