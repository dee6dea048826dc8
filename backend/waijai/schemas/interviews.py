from datetime import datetime
from uuid import UUID

from waijai.enums import InterviewMode, InterviewStatus
from waijai.schemas.base import Schema


class InterviewResponse(Schema):
    id: UUID
    chat_id: UUID
    proposer_id: UUID
    mode: InterviewMode
    proposed_times: list[datetime]
    scheduled_at: datetime | None
    status: InterviewStatus
