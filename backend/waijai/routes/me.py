from apiflask import APIBlueprint

from waijai.api.authorization import ALL_ROLES, require_role
from waijai.models.user import User
from waijai.schemas.me import FamilyProfileInput, Me, PreferencesInput
from waijai.services.accounts.me import build_me, save_family_profile, save_preferences

blueprint = APIBlueprint("me", __name__)


@blueprint.get("/me")
@require_role(*ALL_ROLES)
@blueprint.output(Me)
def get_me(user: User) -> Me:
    return build_me(user)


@blueprint.patch("/me")
@require_role(*ALL_ROLES)
@blueprint.input(PreferencesInput)
@blueprint.output(Me)
def update_preferences(user: User, json_data: PreferencesInput) -> Me:
    return save_preferences(user, json_data)


@blueprint.put("/me/family-profile")
@require_role("family")
@blueprint.input(FamilyProfileInput)
@blueprint.output(Me)
def update_family_profile(user: User, json_data: FamilyProfileInput) -> Me:
    return save_family_profile(user, json_data)
