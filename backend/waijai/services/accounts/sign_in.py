"""Exchanges an emailed code or a Google ID token for a session."""

from sqlalchemy import ColumnElement, select

from waijai.adapters.interfaces import AdapterUnavailableError, GoogleIdentity
from waijai.context import get_adapters
from waijai.errors import ConflictError, ServiceUnavailableError, UnauthorizedError
from waijai.extensions import db
from waijai.models.user import User
from waijai.schemas.auth import EmailSignInInput, GoogleSignInInput, SignUpInput
from waijai.schemas.me import SignInResult
from waijai.services.accounts.email_codes import consume_code, lock_email, verify_code
from waijai.services.accounts.me import build_me
from waijai.services.accounts.recoveries import complete_recovery, find_pending_recovery
from waijai.services.accounts.sessions import build_suspension_error, create_session_token
from waijai.services.accounts.sign_up import create_member
from waijai.transactions import transaction


def authenticate_with_code(credentials: EmailSignInInput) -> SignInResult:
    id_token = credentials.google_id_token
    identity = _verify_google_token(id_token) if id_token else None
    if identity is not None and identity.email.lower() != credentials.email:
        raise UnauthorizedError("invalid_google_token", "googleIdToken names another email")

    code_id = verify_code(credentials.email, "sign_in", credentials.code)
    with transaction():
        consume_code(credentials.email, "sign_in", code_id)
        user = (
            _lock_matching_user(User.email == credentials.email)
            or complete_recovery(credentials.email)
            or _create_user(credentials.email, credentials.sign_up)
        )
        if identity is not None and _find_google_user(identity) is None:
            user.google_subject = identity.subject
        token = _create_token_if_active(user, credentials.device_name)
    return _build_result(user, token)


def authenticate_with_google(credentials: GoogleSignInInput) -> SignInResult:
    identity = _verify_google_token(credentials.id_token)
    with transaction():
        user = _find_google_user(identity) or _link_google_user(identity, credentials.sign_up)
        token = _create_token_if_active(user, credentials.device_name)
    return _build_result(user, token)


def _link_google_user(identity: GoogleIdentity, sign_up: SignUpInput | None) -> User:
    email = identity.email.lower()
    lock_email(email)
    if not _is_google_authoritative(identity) or find_pending_recovery(email=email):
        raise ConflictError(
            "email_confirmation_required", "the email must be confirmed by code", {"email": email}
        )
    user = _lock_matching_user(User.email == email) or _create_user(email, sign_up)
    user.google_subject = identity.subject
    return user


def _verify_google_token(id_token: str) -> GoogleIdentity:
    try:
        identity = get_adapters().google_token_verifier.verify_token(id_token)
    except AdapterUnavailableError as error:
        raise ServiceUnavailableError("google_unavailable", str(error)) from error
    if identity is None:
        raise UnauthorizedError("invalid_google_token", "the Google ID token is invalid")
    return identity


def _is_google_authoritative(identity: GoogleIdentity) -> bool:
    """Any other address may have changed owner since Google verified it."""
    is_gmail = identity.email.lower().endswith("@gmail.com")
    return identity.is_email_verified and (is_gmail or identity.hosted_domain is not None)


def _find_google_user(identity: GoogleIdentity) -> User | None:
    return _lock_matching_user(User.google_subject == identity.subject)


def _lock_matching_user(condition: ColumnElement[bool]) -> User | None:
    """Wait for a concurrent deletion or change of address, which `condition` then misses."""
    return db.session.scalar(select(User).where(condition).with_for_update(key_share=True))


def _create_user(email: str, sign_up: SignUpInput | None) -> User:
    if sign_up is None:
        raise ConflictError("sign_up_required", "the email has no account: repeat with signUp")
    return create_member(email, sign_up)


def _create_token_if_active(user: User, device_name: str | None) -> str | None:
    return create_session_token(user, device_name or None) if user.status == "active" else None


def _build_result(user: User, token: str | None) -> SignInResult:
    """Called after the commit, so that a 403 keeps the used code and an inherited suspension."""
    if token is None:
        raise build_suspension_error(user)
    return SignInResult(token=token, me=build_me(user))
