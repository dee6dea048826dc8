"""Stored notifications and their pushes."""

from uuid import UUID

from waijai.context import get_adapters
from waijai.enums import NotificationKind
from waijai.events import publish_event, run_after_commit
from waijai.extensions import db
from waijai.models.notification import Notification
from waijai.models.user import User
from waijai.schemas.notifications import NotificationNewEvent, NotificationResponse, PushEvent
from waijai.services.user_summaries import load_user_summary
from waijai.services.visibility import get_visibility


def create_notification(
    user_id: UUID,
    kind: NotificationKind,
    *,
    actor_id: UUID | None = None,
    data: dict[str, str] | None = None,
) -> None:
    """Store and push a notification, unless the user may not see the actor. The caller commits."""
    if actor_id is not None and get_visibility(user_id, actor_id) != "visible":
        return
    notification = Notification(user_id=user_id, kind=kind, actor_id=actor_id, data=data or {})
    db.session.add(notification)
    db.session.flush()

    response = NotificationResponse(
        id=notification.id,
        kind=kind,
        actor=load_user_summary(actor_id) if actor_id else None,
        data=notification.data,
        is_read=False,
        created_at=notification.created_at,
    )
    publish_event(user_id, NotificationNewEvent(notification=response))
    if _is_push_enabled(db.session.get_one(User, user_id), kind):
        payload = PushEvent(user_id=user_id, notification=response).model_dump(mode="json")
        run_after_commit(lambda: get_adapters().push_gateway.send(user_id, payload))


def _is_push_enabled(user: User, kind: NotificationKind) -> bool:
    if not user.push_enabled:
        return False
    if kind in ("message", "missed_call"):
        return user.notify_messages
    if kind.startswith(("task_", "guide_")):
        return user.notify_tasks
    return kind == "warning" or user.notify_matches
