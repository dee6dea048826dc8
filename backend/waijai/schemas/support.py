from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from waijai.enums import SupportStatus
from waijai.schemas.auth import CodeInput
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.chats import ChatSummary
from waijai.schemas.fields import CleanText
from waijai.schemas.messages import MAX_MESSAGE_CODE_POINTS, SequenceNumber

# This is the `sender_id` of every admin's message, and the id of a user's `other_user`.
SUPPORT_TEAM_ID = UUID(int=0)


class SupportMessageInput(Schema):
    """With an `attachment_id`, `text` is the photo's caption and may be empty."""

    client_id: UUID
    text: Annotated[CleanText, Field(max_length=MAX_MESSAGE_CODE_POINTS)]
    attachment_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.attachment_id is None:
            raise ValueError("text is empty and attachment_id is null")
        return self


class SupportPositionInput(Schema):
    """`sequence_number` names the newest message that the caller has seen."""

    sequence_number: SequenceNumber


class AppealInput(CodeInput):
    client_id: UUID
    text: Annotated[CleanText, Field(min_length=1, max_length=MAX_MESSAGE_CODE_POINTS)]


class SupportSummary(ChatSummary):
    """`id` is the user's id. `other_user` is the team for the user, and the user for an admin."""

    # `status` and `status_changed_at` are null before the first message.
    status: SupportStatus | None
    status_changed_at: datetime | None
    is_user_suspended: bool


class SupportInboxQuery(PageQuery):
    status: SupportStatus = "unanswered"


class SupportInboxPage(Page):
    items: list[SupportSummary]
    # `unanswered_count` covers the whole inbox, whichever status the page lists.
    unanswered_count: int
