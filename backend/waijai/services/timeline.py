"""The one place that adds rows to a chat."""

from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.message import Message
from waijai.schemas.messages import MessageNewEvent, MessageResponse
from waijai.services.visibility import publish_pair_event


def append_message(chat: Chat, message: Message) -> MessageResponse:
    """Number, store and publish `message`. The caller holds the chat's row lock and commits."""
    chat.last_sequence_number += 1
    chat.last_message_at = get_current_time()
    if message.counts_as_unread:
        if message.sender_id == chat.family_id:
            chat.unread_helper += 1
        else:
            chat.unread_family += 1

    message.chat_id = chat.id
    message.sequence_number = chat.last_sequence_number
    message.sent_at = chat.last_message_at
    db.session.add(message)
    db.session.flush()

    response = MessageResponse.model_validate(message)
    recipient_id = chat.get_other_user_id(message.sender_id)
    publish_pair_event(message.sender_id, recipient_id, MessageNewEvent(message=response))
    return response
