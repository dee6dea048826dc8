"""The signed-in user's own account."""

from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.schemas.me import (
    FamilyAccount,
    FamilyProfileInput,
    HelperAccount,
    Me,
    MeUpdatedEvent,
    PreferencesInput,
)
from waijai.services.access.entitlements import FREE_VIEW_LIMIT, get_entitlement
from waijai.services.access.user_locks import lock_existing_user
from waijai.services.accounts.display_names import require_acceptable_name
from waijai.services.accounts.user_summaries import load_user_summary
from waijai.transactions import transaction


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
        notify_by_mail=user.notify_by_mail,
        created_at=user.created_at,
        family=_build_family_account(user) if user.role == "family" else None,
        helper=_build_helper_account(user) if user.role == "helper" else None,
    )


@transaction()
def save_preferences(user: User, preferences: PreferencesInput) -> Me:
    lock_existing_user(user)
    for name, value in preferences.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
    publish_event(user.id, MeUpdatedEvent())
    return build_me(user)


@transaction()
def save_family_profile(user: User, values: FamilyProfileInput) -> Me:
    require_acceptable_name(values.display_name)
    lock_existing_user(user)
    profile = db.session.get_one(FamilyProfile, user.id)
    profile.display_name = values.display_name
    profile.district = values.district
    if profile.household_note != values.household_note:
        profile.household_note = values.household_note
        profile.household_note_translations = {}
    publish_event(user.id, MeUpdatedEvent())
    return build_me(user)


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
