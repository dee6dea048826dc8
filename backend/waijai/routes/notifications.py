from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, get_current_session, require_role
from waijai.models.user import User
from waijai.schemas.notifications import (
    NotificationPage,
    NotificationQuery,
    NotificationReadInput,
    PushTokenInput,
    UnreadNotificationCount,
)
from waijai.services.notifications import notification_inbox

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_role(*MEMBER_ROLES)
@blueprint.input(NotificationQuery, location="query")
@blueprint.output(NotificationPage)
def list_notifications(user: User, query_data: NotificationQuery) -> NotificationPage:
    return notification_inbox.fetch_notification_page(user, query_data)


@blueprint.get("/notifications/unread-count")
@require_role(*MEMBER_ROLES)
@blueprint.output(UnreadNotificationCount)
def get_unread_notification_count(user: User) -> UnreadNotificationCount:
    unread_count = notification_inbox.count_unread_notifications(user.id)
    return UnreadNotificationCount(unread_count=unread_count)


@blueprint.post("/notifications/read")
@require_role(*MEMBER_ROLES)
@blueprint.input(NotificationReadInput)
@blueprint.output({}, status_code=204)
def mark_notifications_read(user: User, json_data: NotificationReadInput) -> str:
    notification_inbox.mark_notifications_read(user.id, json_data.notification_ids)
    return ""


@blueprint.post("/notifications/read-all")
@require_role(*MEMBER_ROLES)
@blueprint.output({}, status_code=204)
def mark_inbox_read(user: User) -> str:
    notification_inbox.mark_inbox_read(user.id)
    return ""


@blueprint.put("/me/push-token")
@require_role(*MEMBER_ROLES)
@blueprint.input(PushTokenInput)
@blueprint.output({}, status_code=204)
def register_push_token(_user: User, json_data: PushTokenInput) -> str:
    notification_inbox.save_push_token(get_current_session(), json_data.token)
    return ""
