"""A user's sessions, as the list of signed-in phones."""

from uuid import UUID

from sqlalchemy import select

from waijai.clock import get_current_time
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.auth_session import AuthSession
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.devices import SessionPage, SessionResponse
from waijai.services.accounts.sessions import SESSION_LIFETIME, revoke_session
from waijai.services.common.pagination import fetch_page


def fetch_session_page(current_session: AuthSession, query: PageQuery) -> SessionPage:
    """List the live sessions of the user: `current_session` first, then by last use."""
    is_current = (AuthSession.id == current_session.id).label("is_current")
    statement = select(AuthSession.device_name).where(
        AuthSession.user_id == current_session.user_id,
        AuthSession.last_used_at >= get_current_time() - SESSION_LIFETIME,
    )
    sort_columns = [is_current, AuthSession.last_used_at, AuthSession.id]
    rows, next_cursor = fetch_page(statement, sort_columns, query)
    items = [SessionResponse.model_validate(row._asdict()) for row in rows]
    return SessionPage(items=items, next_cursor=next_cursor)


def revoke_own_session(user: User, session_id: UUID) -> None:
    """Succeed for an unknown `session_id` too, since a retry names a deleted row."""
    owner_id = db.session.scalar(select(AuthSession.user_id).filter_by(id=session_id))
    if owner_id is None:
        return
    if owner_id != user.id:
        raise NotFoundError(f"session_id={session_id} is not a session of user_id={user.id}")
    revoke_session(session_id)
