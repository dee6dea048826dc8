from datetime import datetime
from typing import ClassVar
from uuid import UUID

from waijai.enums import NotificationKind
from waijai.schemas.base import Schema, ServerEvent
from waijai.schemas.user_summaries import UserSummary


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    actor: UserSummary | None
    data: dict[str, str]
    is_read: bool
    created_at: datetime


class NotificationNewEvent(ServerEvent):
    event_name: ClassVar[str] = "notification.new"

    notification: NotificationResponse


class PushEvent(ServerEvent):
    event_name: ClassVar[str] = "push"

    user_id: UUID
    notification: NotificationResponse
