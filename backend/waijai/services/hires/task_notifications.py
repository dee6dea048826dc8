"""Notifications about tasks. A burst of changes shares one notification and one push."""

from datetime import timedelta

from sqlalchemy import ARRAY, Text, any_, bindparam, literal, update

from waijai.clock import get_current_time
from waijai.enums import NotificationKind
from waijai.events import publish_event
from waijai.models.notification import Notification
from waijai.schemas.notifications import NotificationNewEvent, NotificationResponse
from waijai.services.access.pairs import Pair
from waijai.services.accounts.user_summaries import load_user_summary
from waijai.services.common.statements import execute_without_orm
from waijai.services.notifications.notifications import notify_other_member

# `BURST_INTERVAL` is counted from the first change, so that steady changes still push once in each
# interval.
BURST_INTERVAL = timedelta(minutes=5)
TASK_KINDS: tuple[NotificationKind, ...] = (
    "task_added", "task_edited", "task_deleted", "task_done", "task_reopened", "task_skipped",
    "tasks_changed",
)  # fmt: skip
MERGE_STATEMENT = (
    update(Notification)
    .where(
        Notification.user_id == bindparam("recipient_id"),
        Notification.actor_id == bindparam("sender_id"),
        Notification.kind == any_(literal(list(TASK_KINDS), ARRAY(Text))),
        Notification.created_at > bindparam("burst_start"),
        ~Notification.is_read,
    )
    .values(kind="tasks_changed", data=bindparam("merged_data"))
    .returning(Notification.id, Notification.kind, Notification.data, Notification.created_at)
)


def notify_of_task_change(pair: Pair, kind: NotificationKind, data: dict[str, str]) -> None:
    """Merge the change into a recent unread notification, or else send its own."""
    if not pair.is_actor_visible:
        return
    parameters = {
        "recipient_id": pair.other_user.id,
        "sender_id": pair.actor.id,
        "burst_start": get_current_time() - BURST_INTERVAL,
        "merged_data": {"hireId": data["hireId"]},
    }
    merged_notification = execute_without_orm(MERGE_STATEMENT, parameters).first()
    if merged_notification is None:
        notify_other_member(pair, kind, data)
        return
    response = NotificationResponse(
        id=merged_notification.id,
        kind=merged_notification.kind,
        actor=load_user_summary(pair.actor.id),
        data=merged_notification.data,
        is_read=False,
        created_at=merged_notification.created_at,
    )
    publish_event(pair.other_user.id, NotificationNewEvent(notification=response))
