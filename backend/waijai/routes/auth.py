from uuid import UUID

from apiflask import APIBlueprint
from flask_limiter.util import get_remote_address

from waijai.api.authorization import ALL_ROLES, get_current_session, require_role
from waijai.models.user import User
from waijai.schemas.auth import CodeRequestInput, EmailSignInInput, GoogleSignInInput
from waijai.schemas.base import PageQuery
from waijai.schemas.devices import SessionPage
from waijai.schemas.me import SignInResult
from waijai.services.accounts.devices import fetch_session_page, revoke_own_session
from waijai.services.accounts.email_codes import send_code
from waijai.services.accounts.sessions import revoke_session
from waijai.services.accounts.sign_in import authenticate_with_code, authenticate_with_google

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/email/request")
@blueprint.input(CodeRequestInput)
@blueprint.output({}, status_code=204)
def request_sign_in_code(json_data: CodeRequestInput) -> str:
    """Mail a sign-in code. The response is the same for known and unknown addresses."""
    send_code(json_data.email, "sign_in", json_data.ui_lang, get_remote_address())
    return ""


@blueprint.post("/auth/email/verify")
@blueprint.input(EmailSignInInput)
@blueprint.output(SignInResult)
def sign_in_with_code(json_data: EmailSignInInput) -> SignInResult:
    """Sign in, sign up or complete a recovery. After 409 `sign_up_required` the code is valid."""
    return authenticate_with_code(json_data)


@blueprint.post("/auth/google")
@blueprint.input(GoogleSignInInput)
@blueprint.output(SignInResult)
def sign_in_with_google(json_data: GoogleSignInInput) -> SignInResult:
    """Sign in or sign up. 409 `email_confirmation_required` names the address to confirm."""
    return authenticate_with_google(json_data)


@blueprint.delete("/auth/session")
@require_role(*ALL_ROLES)
@blueprint.output({}, status_code=204)
def sign_out(_user: User) -> str:
    """Revoke this device's session."""
    revoke_session(get_current_session().id)
    return ""


@blueprint.get("/me/sessions")
@require_role(*ALL_ROLES)
@blueprint.input(PageQuery, location="query")
@blueprint.output(SessionPage)
def list_sessions(_user: User, query_data: PageQuery) -> SessionPage:
    return fetch_session_page(get_current_session(), query_data)


@blueprint.delete("/me/sessions/<uuid:session_id>")
@require_role(*ALL_ROLES)
@blueprint.output({}, status_code=204)
def sign_out_device(user: User, session_id: UUID) -> str:
    """Revoke one of the user's sessions, with its sockets and its push token."""
    revoke_own_session(user, session_id)
    return ""
