from datetime import datetime
from typing import ClassVar, Literal
from uuid import UUID

from waijai.schemas.base import Page, PageQuery, Schema, ServerEvent
from waijai.schemas.messages import MessageResponse
from waijai.schemas.user_summaries import UserSummary

# "unavailable": the other user is suspended or deleted.
# "paywalled": the family can neither read nor reply until it subscribes.
ChatAvailability = Literal["open", "blocked", "unavailable", "paywalled"]


class ChatInput(Schema):
    """A family gives `helper_id`; a helper gives `job_post_id`."""

    helper_id: UUID | None = None
    job_post_id: UUID | None = None


class ChatListQuery(PageQuery):
    # `other_user_id` limits the list to the chat with that user.
    other_user_id: UUID | None = None


class ChatSummary(Schema):
    id: UUID
    other_user: UserSummary
    # `last_message` is null for a chat without messages, and while `is_last_message_withheld`.
    last_message: MessageResponse | None
    is_last_message_withheld: bool = False
    last_message_at: datetime
    unread_count: int
    read_sequence_number: int
    other_read_sequence_number: int
    # `open_offer_from_id` is the sender of the offer that awaits an answer.
    open_offer_from_id: UUID | None
    active_hire_id: UUID | None


class ChatDetail(ChatSummary):
    job_post_id: UUID | None
    availability: ChatAvailability


class ChatPage(Page):
    items: list[ChatSummary]
    # `total_unread_count` is the sum over all of the user's chats, not only this page.
    total_unread_count: int


class ChatUpdatedEvent(ServerEvent):
    """Tells a paywalled family that a chat changed, in place of an event with its content."""

    event_name: ClassVar[str] = "chat.updated"

    chat_id: UUID
