"""Stored notifications and their pushes."""

from uuid import UUID, uuid4

from sqlalchemy import case, func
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
from waijai.services.accounts.user_summaries import load_user_summary

# These keys hold the text of a message or a task. It is stored, and withheld while the
# family is paywalled.
PAYWALLED_DATA_KEYS = ("text", "phraseKey", "title", "templateKey")


def create_notification(
    user_id: UUID,
    kind: NotificationKind,
    *,
    actor_id: UUID | None = None,
    data: dict[str, str] | None = None,
) -> None:
    """Store and push a notification, unless the user may not see the actor."""
    if actor_id is None or get_visibility(user_id, actor_id) == "visible":
        _send_notification(db.session.get_one(User, user_id), kind, actor_id, data or {})


def notify_other_member(pair: Pair, kind: NotificationKind, data: dict[str, str]) -> None:
    """`create_notification` for a pair that is already loaded."""
    if pair.is_actor_visible:
        is_paywalled = pair.is_paywalled(pair.other_user)
        _send_notification(pair.other_user, kind, pair.actor.id, data, is_paywalled=is_paywalled)


def remove_paywalled_data(data: dict[str, str]) -> dict[str, str]:
    return {key: value for key, value in data.items() if key not in PAYWALLED_DATA_KEYS}


def _send_notification(
    user: User,
    kind: NotificationKind,
    actor_id: UUID | None,
    data: dict[str, str],
    *,
    is_paywalled: bool = False,
) -> None:
    user_id = user.id
    response = NotificationResponse(
        id=uuid4(),
        kind=kind,
        actor=load_user_summary(actor_id) if actor_id else None,
        data=data,
        is_read=False,
        created_at=get_current_time(),
    )
    values = response.model_dump(by_alias=False, exclude={"actor"})
    mail_due_at = response.created_at + MAIL_DELAY
    # Further messages do not postpone the mail for an unread one.
    replaced_mail_due_at = case(
        (Notification.is_read, mail_due_at),
        else_=func.coalesce(Notification.mail_due_at, mail_due_at),
    )
    # A message notification replaces the previous one from the same actor.
    db.session.execute(
        insert(Notification)
        .values(user_id=user_id, actor_id=actor_id, mail_due_at=mail_due_at, **values)
        .on_conflict_do_update(
            index_elements=["user_id", "actor_id"],
            index_where=IS_MESSAGE,
            set_=values | {"mail_due_at": replaced_mail_due_at},
        )
    )

    if is_paywalled:
        response.data = remove_paywalled_data(data)
    publish_event(user_id, NotificationNewEvent(notification=response))
    if is_push_enabled(user, kind):
        payload = PushEvent(user_id=user_id, notification=response).model_dump(mode="json")
        run_after_commit(lambda: get_adapters().push_gateway.send(user_id, payload))


def is_push_enabled(user: User, kind: NotificationKind) -> bool:
    if not user.push_enabled:
        return False
    if kind in ("message", "missed_call"):
        return user.notify_messages
    if kind.startswith(("task", "guide_", "log_")):
        return user.notify_tasks
    return kind in ("warning", "reinstated") or user.notify_matches
