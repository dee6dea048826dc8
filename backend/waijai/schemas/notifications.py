from datetime import datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field, StringConstraints

from waijai.enums import NotificationKind
from waijai.schemas.base import Page, PageQuery, Schema, ServerEvent
from waijai.schemas.user_summaries import UserSummary


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    actor: UserSummary | None
    data: dict[str, str]
    is_read: bool
    created_at: datetime


class NotificationQuery(PageQuery):
    """`only_unread_pushes` keeps the unread notifications that the user's toggles allow."""

    only_unread_pushes: bool = False


class NotificationPage(Page):
    items: list[NotificationResponse]


class UnreadNotificationCount(Schema):
    unread_count: int


class NotificationReadInput(Schema):
    notification_ids: list[UUID] = Field(min_length=1, max_length=100)


class PushTokenInput(Schema):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=4096)]


class NotificationsReadEvent(ServerEvent):
    """The user read notifications, possibly on another device."""

    event_name: ClassVar[str] = "notification.read"


class NotificationNewEvent(ServerEvent):
    event_name: ClassVar[str] = "notification.new"

    notification: NotificationResponse


class PushEvent(ServerEvent):
    event_name: ClassVar[str] = "push"

    user_id: UUID
    notification: NotificationResponse
