from datetime import datetime
from uuid import UUID

from waijai.enums import CallEndReason, CallStatus
from waijai.schemas.base import Schema


class CallResponse(Schema):
    id: UUID
    chat_id: UUID
    caller_id: UUID
    status: CallStatus
    end_reason: CallEndReason | None
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
