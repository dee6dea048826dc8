"""Fills a chat with more messages than the rate limit lets a client send."""

from uuid import UUID

from apiflask import APIBlueprint
from pydantic import Field
from sqlalchemy import insert

from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.message import Message
from waijai.schemas.base import Schema
from waijai.transactions import transaction

blueprint = APIBlueprint("dev_sample_messages", __name__)


class SampleMessagesInput(Schema):
    message_count: int = Field(ge=1, le=100_000)


@blueprint.post("/chats/<uuid:chat_id>/messages")
@blueprint.input(SampleMessagesInput)
@blueprint.output({}, status_code=204)
@transaction()
def create_sample_messages(chat_id: UUID, json_data: SampleMessagesInput) -> str:
    """Appends read messages from alternating senders. Each text names its sequence number."""
    chat = db.get_or_404(Chat, chat_id)
    member_ids = (chat.family_id, chat.helper_id)
    first_number = chat.last_sequence_number + 1
    rows = [
        {
            "chat_id": chat.id,
            "sequence_number": number,
            "sender_id": member_ids[number % 2],
            "text": f"Message {number}: please pick up the children from school at three.",
        }
        for number in range(first_number, first_number + json_data.message_count)
    ]
    db.session.execute(insert(Message), rows)
    chat.last_sequence_number += json_data.message_count
    for member_id in member_ids:
        chat.set_read_state(member_id, chat.last_sequence_number, unread_count=0)
    return ""
