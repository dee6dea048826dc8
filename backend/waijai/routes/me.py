from apiflask import APIBlueprint
from flask_limiter.util import get_remote_address

from waijai.api.authorization import ALL_ROLES, get_current_session, require_role
from waijai.models.user import User
from waijai.schemas.auth import CodeInput, EmailInput
from waijai.schemas.me import FamilyProfileInput, Me, PreferencesInput
from waijai.services.accounts.email_changes import change_own_email, send_change_code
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


@blueprint.post("/me/email/request")
@require_role(*ALL_ROLES)
@blueprint.input(EmailInput)
@blueprint.output({}, status_code=204)
def request_email_change_code(user: User, json_data: EmailInput) -> str:
    """Mail a code to the new address. 409 `email_taken` if another account has it."""
    send_change_code(user, json_data.email, get_remote_address())
    return ""


@blueprint.put("/me/email")
@require_role(*ALL_ROLES)
@blueprint.input(CodeInput)
@blueprint.output(Me)
def change_email(user: User, json_data: CodeInput) -> Me:
    change_own_email(get_current_session(), json_data.email, json_data.code)
    return build_me(user)
