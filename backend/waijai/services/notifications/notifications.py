"""Stored notifications and their pushes."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, false, func
from sqlalchemy.dialects.postgresql import insert

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.enums import NotificationKind
from waijai.events import publish_event, run_after_commit
from waijai.extensions import db
from waijai.models.notification import IS_MESSAGE, MAIL_DELAY, Notification
from waijai.models.user import User
from waijai.schemas.notifications import NotificationNewEvent, NotificationResponse, PushEvent
from waijai.services.access.pairs import Pair
from waijai.services.access.visibility import get_visibility
from waijai.services.accounts.user_summaries import PUBLIC_SUMMARIES, build_user_summary
from waijai.services.common.statements import (
    AnySelect,
    bind_columns,
    execute_without_orm,
    read_parameters,
)

# These keys hold the text of a message or a task. It is stored, and withheld while the
# family is paywalled.
PAYWALLED_DATA_KEYS = ("text", "phraseKey", "title", "templateKey")
PARAMETER_PREFIX = "n_"
STORED_COLUMN_NAMES = ("id", "user_id", "actor_id", "kind", "data", "mail_due_at", "created_at")


@dataclass(frozen=True)
class NewNotification:
    recipient: User
    kind: NotificationKind
    actor_id: UUID | None
    data: dict[str, str]
    is_recipient_paywalled: bool = False
    id: UUID = field(default_factory=uuid4)
    created_at: datetime = field(default_factory=get_current_time)

    @property
    def user_id(self) -> UUID:
        return self.recipient.id

    @property
    def mail_due_at(self) -> datetime:
        return self.created_at + MAIL_DELAY


def _build_store_statement() -> AnySelect:
    """Build the statement that stores a notification and selects its actor's summary."""
    values = bind_columns(PARAMETER_PREFIX, STORED_COLUMN_NAMES)
    insertion = insert(Notification).values(**values, is_read=false())
    new_row = insertion.excluded
    # Further messages do not postpone the mail for an unread one.
    mail_due_at = case(
        (Notification.is_read, new_row.mail_due_at),
        else_=func.coalesce(Notification.mail_due_at, new_row.mail_due_at),
    )
    # A message notification replaces the previous one from the same actor.
    upsert = insertion.on_conflict_do_update(
        index_elements=["user_id", "actor_id"],
        index_where=IS_MESSAGE,
        set_={name: new_row[name] for name in ("id", "data", "is_read", "created_at")}
        | {"mail_due_at": mail_due_at},
    )
    return PUBLIC_SUMMARIES.where(User.id == bindparam("actor_id")).add_cte(upsert.cte())


STORE_NOTIFICATION_STATEMENT = _build_store_statement()


def create_notification(
    user_id: UUID,
    kind: NotificationKind,
    *,
    actor_id: UUID | None = None,
    data: dict[str, str] | None = None,
) -> None:
    """Store and push a notification, unless the user may not see the actor."""
    if actor_id is None or get_visibility(user_id, actor_id) == "visible":
        recipient = db.session.get_one(User, user_id)
        send_notification(NewNotification(recipient, kind, actor_id, data or {}))


def notify_other_member(pair: Pair, kind: NotificationKind, data: dict[str, str]) -> None:
    """`create_notification` for a pair that is already loaded."""
    if notification := build_member_notification(pair, kind, data):
        send_notification(notification)


def build_member_notification(
    pair: Pair, kind: NotificationKind, data: dict[str, str]
) -> NewNotification | None:
    """Address the other member, or return None if that user may not see the actor."""
    if not pair.is_actor_visible:
        return None
    recipient = pair.other_user
    return NewNotification(recipient, kind, pair.actor.id, data, pair.is_paywalled(recipient))


def send_notification(
    notification: NewNotification,
    statement: AnySelect = STORE_NOTIFICATION_STATEMENT,
    **parameters: object,
) -> None:
    """Store `notification`, and send it once: as a push, or as an event if a toggle silences it.

    `statement` may add other writes to STORE_NOTIFICATION_STATEMENT, with their `parameters`.
    """
    parameters |= read_parameters(PARAMETER_PREFIX, STORED_COLUMN_NAMES, notification)
    parameters["actor_id"] = notification.actor_id
    actor_row = execute_without_orm(statement, parameters).first()

    data, user_id = notification.data, notification.user_id
    response = NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        actor=build_user_summary(actor_row, actor_row.public_name) if actor_row else None,
        data=remove_paywalled_data(data) if notification.is_recipient_paywalled else data,
        is_read=False,
        created_at=notification.created_at,
    )
    if is_push_enabled(notification.recipient, notification.kind):
        payload = PushEvent(user_id=user_id, notification=response).model_dump(mode="json")
        run_after_commit(lambda: get_adapters().push_gateway.send(user_id, payload))
    else:
        publish_event(user_id, NotificationNewEvent(notification=response))


def remove_paywalled_data(data: dict[str, str]) -> dict[str, str]:
    return {key: value for key, value in data.items() if key not in PAYWALLED_DATA_KEYS}


def is_push_enabled(user: User, kind: NotificationKind) -> bool:
    if not user.push_enabled:
        return False
    if kind in ("message", "missed_call", "support_message"):
        return user.notify_messages
    if kind.startswith(("task", "guide_", "log_")):
        return user.notify_tasks
    return kind in ("warning", "reinstated") or user.notify_matches
