"""Reading the notification inbox, and the device's push token."""

from datetime import timedelta
from typing import get_args
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Text,
    Update,
    Uuid,
    and_,
    any_,
    bindparam,
    delete,
    func,
    literal,
    select,
    type_coerce,
    update,
)

from waijai.clock import get_current_time
from waijai.enums import NotificationKind
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.auth_session import AuthSession
from waijai.models.notification import Notification
from waijai.models.user import User
from waijai.schemas.notifications import (
    NotificationPage,
    NotificationQuery,
    NotificationResponse,
    NotificationsReadEvent,
)
from waijai.services.access.entitlements import is_paywalled
from waijai.services.access.visibility import build_blocked_condition, build_hidden_condition
from waijai.services.accounts.sessions import update_session
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.common.pagination import Pager
from waijai.services.common.statements import execute_without_orm
from waijai.services.notifications.notifications import is_push_enabled, remove_paywalled_data
from waijai.transactions import transaction

# The badge shows "99+" from here on, so counting further is wasted work.
MAX_UNREAD_COUNT = 100
RETENTION_PERIOD = timedelta(days=90)
# `CHAT_KINDS` holds the kinds that announce a row of a chat's timeline.
CHAT_KINDS: tuple[NotificationKind, ...] = (
    "message", "missed_call", "offer_received", "offer_declined", "offer_withdrawn",
    "interview_proposed", "interview_scheduled", "interview_declined", "interview_cancelled",
    "hire_entry",
)  # fmt: skip

# A null actor matches no report and no block.
ACTOR_ID = type_coerce(Notification.actor_id, Uuid())
USER_ID = bindparam("user_id", type_=Uuid())
IS_IN_INBOX = and_(
    Notification.user_id == USER_ID,
    ~build_hidden_condition(USER_ID, ACTOR_ID),
    ~build_blocked_condition(USER_ID, ACTOR_ID),
)
INBOX = select(
    Notification.kind, Notification.actor_id, Notification.data, Notification.is_read
).where(IS_IN_INBOX)
UNREAD_INBOX = INBOX.where(~Notification.is_read)
SORT_COLUMNS = [Notification.created_at, Notification.id]
INBOX_PAGER = Pager(INBOX, SORT_COLUMNS)
UNREAD_PUSH_PAGER = Pager(
    UNREAD_INBOX.where(Notification.kind == any_(bindparam("kinds"))), SORT_COLUMNS
)
UNREAD_COUNT_STATEMENT = select(func.count()).select_from(
    UNREAD_INBOX.limit(MAX_UNREAD_COUNT).subquery()
)

READ_ALL_STATEMENT = (
    update(Notification)
    .where(Notification.user_id == bindparam("reader_id"), ~Notification.is_read)
    .values(is_read=True)
)
READ_BY_ID_STATEMENT = READ_ALL_STATEMENT.where(
    Notification.id == any_(bindparam("notification_ids"))
)
READ_CHAT_STATEMENT = READ_ALL_STATEMENT.where(
    Notification.actor_id == bindparam("other_user_id"),
    Notification.kind == any_(literal(list(CHAT_KINDS), ARRAY(Text))),
)


def fetch_notification_page(user: User, query: NotificationQuery) -> NotificationPage:
    if query.only_unread_pushes:
        kinds = [kind for kind in get_args(NotificationKind) if is_push_enabled(user, kind)]
        rows, next_cursor = UNREAD_PUSH_PAGER.fetch_page(
            query, {"user_id": user.id, "kinds": kinds}
        )
    else:
        rows, next_cursor = INBOX_PAGER.fetch_page(query, {"user_id": user.id})
    actors = load_user_summaries({row.actor_id for row in rows if row.actor_id})
    is_withheld = is_paywalled(user)
    items = [
        NotificationResponse(
            id=row.id,
            kind=row.kind,
            actor=actors.get(row.actor_id),
            data=remove_paywalled_data(row.data) if is_withheld else row.data,
            is_read=row.is_read,
            created_at=row.created_at,
        )
        for row in rows
    ]
    return NotificationPage(items=items, next_cursor=next_cursor)


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.execute(UNREAD_COUNT_STATEMENT, {"user_id": user_id}).scalar_one()


@transaction()
def mark_notifications_read(user_id: UUID, notification_ids: list[UUID]) -> None:
    _mark_read(READ_BY_ID_STATEMENT, user_id, notification_ids=notification_ids)


@transaction()
def mark_inbox_read(user_id: UUID) -> None:
    _mark_read(READ_ALL_STATEMENT, user_id)


def mark_chat_notifications_read(user_id: UUID, other_user_id: UUID) -> None:
    """Mark the `CHAT_KINDS` from `other_user_id` as read."""
    _mark_read(READ_CHAT_STATEMENT, user_id, other_user_id=other_user_id)


@transaction()
def delete_notifications_past_retention() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))


@transaction()
def save_push_token(auth_session: AuthSession, token: str) -> None:
    """Store the token on the session, so that signing out discards it."""
    update_session(auth_session, push_token=token)


def _mark_read(statement: Update, user_id: UUID, **parameters: object) -> None:
    if execute_without_orm(statement, {"reader_id": user_id, **parameters}).rowcount:
        publish_event(user_id, NotificationsReadEvent())
