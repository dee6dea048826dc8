"""Session tokens. A token names a revocable `AuthSession` row."""

from collections.abc import Iterable
from datetime import timedelta
from functools import cache, partial
from uuid import UUID

import jwt
from sqlalchemy import any_, bindparam, delete, select, update

from waijai.clock import get_current_time
from waijai.context import get_settings
from waijai.enums import Role
from waijai.errors import ForbiddenError, UnauthorizedError
from waijai.events import run_after_commit
from waijai.extensions import db, socketio
from waijai.models.auth_session import AuthSession
from waijai.models.user import User
from waijai.transactions import transaction

SESSION_LIFETIME = timedelta(days=90)
# `ACTIVITY_UPDATE_INTERVAL` bounds how often a request writes last_used_at.
ACTIVITY_UPDATE_INTERVAL = timedelta(minutes=15)
TOKEN_ALGORITHM = "HS256"

SESSION_STATEMENT = select(AuthSession).where(AuthSession.id == bindparam("id"))


def create_session_token(user: User, device_name: str | None = None) -> str:
    """Add a session for `user` and return its token."""
    auth_session = AuthSession(user=user, device_name=device_name)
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
        raise build_suspension_error(user)
    if user.role not in roles:
        raise ForbiddenError("wrong_role", f"role={user.role} is not one of {roles}")

    if now - auth_session.last_used_at > ACTIVITY_UPDATE_INTERVAL:
        with transaction():
            # The user's row is locked before the session's, as in an account deletion.
            db.session.execute(update(User).filter_by(id=user.id).values(last_active_at=now))
            update_session(auth_session, last_used_at=now)
    return auth_session


def build_suspension_error(user: User) -> ForbiddenError:
    details = {"reason": user.suspension_reason}
    return ForbiddenError("account_suspended", f"user_id={user.id} is {user.status}", details)


def update_session(auth_session: AuthSession, **values: object) -> None:
    """Store `values`, or raise if a concurrent request revoked the session."""
    statement = update(AuthSession).filter_by(id=auth_session.id).values(values)
    if db.session.scalar(statement.returning(AuthSession.id)) is None:
        raise UnauthorizedError("invalid_token", "the session was revoked during the request")


@transaction()
def revoke_session(session_id: UUID) -> None:
    _disconnect_room(session_id)
    db.session.execute(delete(AuthSession).filter_by(id=session_id))


def revoke_user_sessions(user_id: UUID) -> None:
    disconnect_user(user_id)
    db.session.execute(delete(AuthSession).filter_by(user_id=user_id))


@transaction()
def delete_expired_sessions() -> None:
    oldest_valid_time = get_current_time() - SESSION_LIFETIME
    db.session.execute(delete(AuthSession).where(AuthSession.last_used_at < oldest_valid_time))


def filter_active_session_ids(session_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `session_ids` that exist and belong to an active user."""
    statement = (
        select(AuthSession.id)
        .join(User)
        .where(AuthSession.id == any_(bindparam("session_ids")), User.status == "active")
    )
    return set(db.session.scalars(statement, {"session_ids": list(session_ids)}))


def disconnect_user(user_id: UUID) -> None:
    """End all of the user's sockets, on every server, after the commit."""
    _disconnect_room(user_id)


def _disconnect_room(room_id: UUID) -> None:
    # RoomDisconnectingManager ends each socket of a closed room.
    run_after_commit(partial(socketio.close_room, str(room_id), namespace="/"))


def _decode_session_id(token: str) -> UUID:
    try:
        return UUID(jwt.decode(token, _load_signing_key(), [TOKEN_ALGORITHM])["sid"])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("invalid_token", "the token is missing or malformed") from error


def _load_signing_key() -> jwt.Key:
    return _parse_signing_key(get_settings().secret_key.get_secret_value())


@cache
def _parse_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)
