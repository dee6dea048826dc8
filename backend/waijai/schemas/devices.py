from datetime import datetime
from uuid import UUID

from waijai.schemas.base import Page, Schema


class SessionResponse(Schema):
    id: UUID
    device_name: str | None
    # `last_used_at` lags by up to ACTIVITY_UPDATE_INTERVAL.
    last_used_at: datetime
    is_current: bool


class SessionPage(Page):
    items: list[SessionResponse]
