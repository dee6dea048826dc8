"""Reads messages for lists. A text, the usual row, is read as columns and not as a `Message`."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.message import Message
from waijai.schemas.messages import MessagePage, MessageQuery, TextMessage
from waijai.services.common.statements import AnyRow

TEXT_MESSAGE_COLUMNS = [
    getattr(Message, name) for name in TextMessage.model_fields if name in Message.__table__.columns
]
RANGE_STATEMENT = (
    select(*TEXT_MESSAGE_COLUMNS)
    .where(
        Message.chat_id == bindparam("chat_id"),
        Message.sequence_number > bindparam("after"),
        Message.sequence_number <= bindparam("through"),
    )
    .order_by(Message.sequence_number)
)
MESSAGES_STATEMENT = select(Message).where(Message.id == any_(bindparam("message_ids")))


class PageRange(NamedTuple):
    """A page holds the sequence numbers above `after`, up to and including `through`."""

    after: int
    through: int
    has_more: bool


def compute_page_range(last_sequence_number: int, query: MessageQuery) -> PageRange:
    """Sequence numbers have no gaps, so a page is a range of them."""
    end = last_sequence_number
    if query.before is not None:
        end = min(end, query.before - 1)
    if query.after is None:
        after = max(end - query.limit, 0)
        return PageRange(after, through=end, has_more=after > 0)
    through = min(query.after + query.limit, end)
    return PageRange(query.after, through, has_more=through < end)


def list_messages(chat: Chat, query: MessageQuery) -> MessagePage:
    after, through, has_more = compute_page_range(chat.last_sequence_number, query)
    parameters = {"chat_id": chat.id, "after": after, "through": through}
    rows = db.session.execute(RANGE_STATEMENT, parameters).all()
    return MessagePage(items=load_messages(rows), has_more=has_more)


def load_messages(rows: Sequence[AnyRow]) -> list[TextMessage | Message]:
    """Complete `rows` of TEXT_MESSAGE_COLUMNS. Other kinds are loaded with their records."""
    other_messages: dict[UUID, Message] = {}
    if other_ids := [row.id for row in rows if row.kind != "text"]:
        messages = db.session.scalars(MESSAGES_STATEMENT, {"message_ids": other_ids})
        other_messages = {message.id: message for message in messages}
    return [
        TextMessage(**row._asdict(), offer=None, call=None, interview=None)
        if row.kind == "text"
        else other_messages[row.id]
        for row in rows
    ]
