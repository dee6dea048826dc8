"""The one place that adds rows to a chat."""

from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.message import Message
from waijai.schemas.messages import MessageNewEvent, MessageResponse
from waijai.services.pairs import Pair, publish_pair_event


def append_message(pair: Pair, message: Message) -> MessageResponse:
    """Number, store and publish the actor's `message`. The caller holds the lock and commits."""
    chat = pair.chat
    chat.last_sequence_number += 1
    chat.last_message_at = get_current_time()
    if message.counts_as_unread:
        if pair.actor.id == chat.family_id:
            chat.unread_helper += 1
        else:
            chat.unread_family += 1

    message.chat_id = chat.id
    message.sender_id = pair.actor.id
    message.sequence_number = chat.last_sequence_number
    message.sent_at = chat.last_message_at
    db.session.add(message)
    db.session.flush()

    response = MessageResponse.model_validate(message)
    publish_pair_event(pair, MessageNewEvent(message=response))
    return response
