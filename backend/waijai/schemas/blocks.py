from datetime import datetime
from typing import ClassVar
from uuid import UUID

from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.user_summaries import UserSummary


class RestrictedUser(Schema):
    """A user whom the viewer blocked, hid by a report, or both."""

    user: UserSummary
    is_blocked: bool
    is_hidden: bool
    restricted_at: datetime


class RestrictedUserPage(Page):
    items: list[RestrictedUser]


class VisibilityUpdatedEvent(ServerEvent):
    """The recipient's visibility of `user_id` changed: the app fetches its lists again."""

    event_name: ClassVar[str] = "visibility.updated"

    user_id: UUID
