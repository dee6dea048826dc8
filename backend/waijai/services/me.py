"""The signed-in user's own account."""

from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.schemas.me import FamilyAccount, HelperAccount, Me
from waijai.services.entitlements import FREE_VIEW_LIMIT, get_entitlement
from waijai.services.user_summaries import load_user_summary


def build_me(user: User) -> Me:
    return Me(
        id=user.id,
        role=user.role,
        email=user.email,
        ui_lang=user.ui_lang,
        chat_lang=user.chat_lang,
        push_enabled=user.push_enabled,
        notify_messages=user.notify_messages,
        notify_tasks=user.notify_tasks,
        notify_matches=user.notify_matches,
        created_at=user.created_at,
        family=_build_family_account(user) if user.role == "family" else None,
        helper=_build_helper_account(user) if user.role == "helper" else None,
    )


def _build_family_account(user: User) -> FamilyAccount:
    profile = db.session.get_one(FamilyProfile, user.id)
    return FamilyAccount(
        display_name=profile.display_name,
        district=profile.district,
        household_note=profile.household_note,
        entitlement=get_entitlement(user.id),
        free_views_left=FREE_VIEW_LIMIT - profile.free_views_used,
    )


def _build_helper_account(user: User) -> HelperAccount:
    profile = db.session.get_one(HelperProfile, user.id)
    return HelperAccount(
        display_name=profile.display_name,
        poster_url=load_user_summary(user.id).poster_url,
        verify_status=profile.verify_status,
        is_paused=profile.is_paused,
    )
