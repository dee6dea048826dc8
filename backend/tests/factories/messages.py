from uuid import uuid4

from tests.factories.pairs import save_record
from tests.support.database import update_record
from waijai.models.message import Message


def build_message_body(chat, text="Hello", **values):
    return {"chatId": str(chat.id), "clientId": str(uuid4()), "text": text} | values


def create_text_message(chat, sender_id, text="Hello", **values):
    """Append a message without counting it as unread."""
    sequence_number = chat.last_sequence_number + 1
    update_record(chat, last_sequence_number=sequence_number)
    return save_record(
        Message(
            chat_id=chat.id,
            sequence_number=sequence_number,
            sender_id=sender_id,
            text=text,
            **values,
        )
    )
