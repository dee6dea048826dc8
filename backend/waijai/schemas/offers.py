from datetime import date, datetime
from uuid import UUID

from waijai.enums import OfferStatus
from waijai.schemas.base import Schema


class OfferResponse(Schema):
    id: UUID
    chat_id: UUID
    version: int
    from_id: UUID
    salary_thb: int
    days_per_week: int
    hours_per_day: int
    live_in: bool
    start_date: date
    notes: str
    status: OfferStatus
    created_at: datetime
