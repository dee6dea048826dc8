from datetime import datetime
from typing import ClassVar, Literal
from uuid import UUID

from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.user_summaries import UserSummary

# "hidden": the viewer reported the other user, who is not told and still sees the viewer.
# "unavailable": the other user is suspended or deleted.
Visibility = Literal["visible", "hidden", "blocked", "unavailable"]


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
