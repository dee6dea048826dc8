from datetime import datetime
from typing import ClassVar
from uuid import UUID

from waijai.enums import MessageKind
from waijai.schemas.base import Schema, ServerEvent
from waijai.schemas.calls import CallResponse
from waijai.schemas.interviews import InterviewResponse
from waijai.schemas.offers import OfferResponse


class MessageResponse(Schema):
    id: UUID
    chat_id: UUID
    sequence_number: int
    sender_id: UUID
    client_id: UUID | None
    kind: MessageKind
    text: str
    translations: dict[str, str]
    offer: OfferResponse | None
    call: CallResponse | None
    interview: InterviewResponse | None
    sent_at: datetime


class MessageNewEvent(ServerEvent):
    event_name: ClassVar[str] = "message.new"

    message: MessageResponse
