"""Reading the notification inbox, and the device's push token."""

from datetime import timedelta
from typing import get_args
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Select,
    Text,
    Update,
    Uuid,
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
from waijai.services.common.pagination import fetch_page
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
    statement = _build_inbox_statement(user.id)
    if query.only_unread_pushes:
        kinds = [kind for kind in get_args(NotificationKind) if is_push_enabled(user, kind)]
        statement = statement.where(~Notification.is_read, Notification.kind.in_(kinds))
    sort_columns = [Notification.created_at, Notification.id]
    rows, next_cursor = fetch_page(statement, sort_columns, query)
    notifications = [row.Notification for row in rows]
    actors = load_user_summaries({item.actor_id for item in notifications if item.actor_id})
    is_withheld = is_paywalled(user)
    items = [
        NotificationResponse(
            id=item.id,
            kind=item.kind,
            actor=actors.get(item.actor_id),
            data=remove_paywalled_data(item.data) if is_withheld else item.data,
            is_read=item.is_read,
            created_at=item.created_at,
        )
        for item in notifications
    ]
    return NotificationPage(items=items, next_cursor=next_cursor)


def count_unread_notifications(user_id: UUID) -> int:
    unread = _build_inbox_statement(user_id).where(~Notification.is_read).limit(MAX_UNREAD_COUNT)
    return db.session.execute(select(func.count()).select_from(unread.subquery())).scalar_one()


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


def _build_inbox_statement(user_id: UUID) -> Select[Notification]:
    return select(Notification).where(
        Notification.user_id == user_id,
        ~build_hidden_condition(user_id, ACTOR_ID),
        ~build_blocked_condition(user_id, ACTOR_ID),
    )


def _mark_read(statement: Update, user_id: UUID, **parameters: object) -> None:
    if db.session.connection().execute(statement, {"reader_id": user_id, **parameters}).rowcount:
        publish_event(user_id, NotificationsReadEvent())
