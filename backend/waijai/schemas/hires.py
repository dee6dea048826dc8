from datetime import datetime
from typing import ClassVar, Literal
from uuid import UUID

from waijai.enums import HireStatus
from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.offers import OfferResponse
from waijai.schemas.user_summaries import UserSummary


class HireResponse(Schema):
    id: UUID
    status: HireStatus
    offer: OfferResponse
    other_user: UserSummary
    # The reader's view of `other_user`. Tasks are read-only unless it is "visible".
    visibility: Literal["visible", "hidden", "blocked", "unavailable"]
    started_at: datetime
    ended_at: datetime | None


class HirePage(Page):
    items: list[HireResponse]


class HireUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "hire.updated"

    hire_id: UUID
    status: HireStatus
