"""Session tokens. A token names a revocable `AuthSession` row."""

from datetime import timedelta
from functools import partial
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select

from waijai.clock import get_current_time
from waijai.context import get_settings
from waijai.enums import Role
from waijai.errors import ForbiddenError, UnauthorizedError
from waijai.events import run_after_commit
from waijai.extensions import db, socketio
from waijai.models.auth_session import AuthSession
from waijai.models.user import User

SESSION_LIFETIME = timedelta(days=90)
# Bounds how often a request writes last_used_at.
ACTIVITY_UPDATE_INTERVAL = timedelta(minutes=15)
TOKEN_ALGORITHM = "HS256"
SESSION_STATEMENT = select(AuthSession).where(AuthSession.id == bindparam("id"))


def create_session_token(user: User) -> str:
    """Add a session for `user` and return its token. The caller commits."""
    auth_session = AuthSession(user=user)
    db.session.add(auth_session)
    db.session.flush()
    return jwt.encode({"sid": str(auth_session.id)}, _load_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(token: str, roles: tuple[Role, ...]) -> AuthSession:
    """Return the live session that `token` names, if its user is active and has one of `roles`."""
    auth_session = db.session.scalar(SESSION_STATEMENT, {"id": _decode_session_id(token)})
    now = get_current_time()
    if auth_session is None or now - auth_session.last_used_at > SESSION_LIFETIME:
        raise UnauthorizedError("invalid_token", "the session is revoked or expired")

    user = auth_session.user
    if user.status != "active":
        raise ForbiddenError("account_suspended", f"user_id={user.id} is {user.status}")
    if user.role not in roles:
        raise ForbiddenError("wrong_role", f"role={user.role} is not one of {roles}")

    if now - auth_session.last_used_at > ACTIVITY_UPDATE_INTERVAL:
        auth_session.last_used_at = user.last_active_at = now
        db.session.commit()
    return auth_session


def revoke_session(auth_session: AuthSession) -> None:
    disconnect_session(auth_session)
    db.session.execute(delete(AuthSession).filter_by(id=auth_session.id))
    db.session.commit()


def delete_expired_sessions() -> None:
    oldest_valid_time = get_current_time() - SESSION_LIFETIME
    db.session.execute(delete(AuthSession).where(AuthSession.last_used_at < oldest_valid_time))
    db.session.commit()


def attach_socket(auth_session: AuthSession, socket_id: str) -> None:
    auth_session.socket_id = socket_id
    db.session.commit()


def disconnect_session(auth_session: AuthSession) -> None:
    """Close the session's socket, on whichever server holds it, after the caller commits."""
    if auth_session.socket_id is not None:
        run_after_commit(partial(socketio.server.disconnect, auth_session.socket_id))


def disconnect_user(user_id: UUID) -> None:
    """Close all of the user's sockets after the caller commits."""
    run_after_commit(partial(socketio.close_room, str(user_id)))
    for auth_session in db.session.scalars(select(AuthSession).filter_by(user_id=user_id)):
        disconnect_session(auth_session)


def _decode_session_id(token: str) -> UUID:
    try:
        return UUID(jwt.decode(token, _load_signing_key(), [TOKEN_ALGORITHM])["sid"])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("invalid_token", "the token is missing or malformed") from error


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)
