"""Fills a chat with more messages than the rate limit lets a client send."""

from typing import Any
from uuid import UUID, uuid4

from apiflask import APIBlueprint
from pydantic import Field
from sqlalchemy import insert

from waijai.context import get_adapters
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.media_file import MediaFile
from waijai.models.message import Message
from waijai.schemas.base import Schema
from waijai.services.media.media_purposes import MEDIA_POLICIES
from waijai.transactions import transaction

blueprint = APIBlueprint("dev_sample_messages", __name__)


class SampleMessagesInput(Schema):
    message_count: int = Field(ge=1, le=100_000)
    # Each message gets a copy of this uploaded photo.
    photo_id: UUID | None = None


@blueprint.post("/chats/<uuid:chat_id>/messages")
@blueprint.input(SampleMessagesInput)
@blueprint.output({}, status_code=204)
@transaction()
def create_sample_messages(chat_id: UUID, json_data: SampleMessagesInput) -> str:
    """Appends read messages from alternating senders. Each text names its sequence number."""
    chat = db.get_or_404(Chat, chat_id)
    member_ids = (chat.family_id, chat.helper_id)
    first_number = chat.last_sequence_number + 1
    rows: list[dict[str, Any]] = [
        {
            "chat_id": chat.id,
            "sequence_number": number,
            "sender_id": member_ids[number % 2],
            "client_id": uuid4(),
            "text": f"Message {number}: please pick up the children from school at three.",
        }
        for number in range(first_number, first_number + json_data.message_count)
    ]
    if json_data.photo_id:
        photo = db.get_or_404(MediaFile, json_data.photo_id)
        for row in rows:
            row |= {"kind": "photo", "attachment_id": _copy_photo(photo, row["sender_id"])}
    db.session.execute(insert(Message), rows)
    chat.last_sequence_number += json_data.message_count
    for member_id in member_ids:
        chat.set_read_state(member_id, chat.last_sequence_number, unread_count=0)
    return ""


def _copy_photo(photo: MediaFile, owner_id: UUID) -> UUID:
    names = ("purpose", "status", "chat_id", "width", "height", "placeholder")
    copy = MediaFile(
        id=uuid4(), owner_id=owner_id, **{name: getattr(photo, name) for name in names}
    )
    db.session.add(copy)
    storage, list_keys = get_adapters().media_storage, MEDIA_POLICIES[photo.purpose].list_keys
    for source_key, copy_key in zip(list_keys(photo.id), list_keys(copy.id), strict=True):
        with storage.open_local_path(source_key) as path:
            storage.save_file(copy_key, path)
    return copy.id
