from datetime import date, datetime
from typing import ClassVar
from uuid import UUID

from waijai.enums import HireStatus
from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.blocks import Visibility
from waijai.schemas.offers import OfferResponse
from waijai.schemas.user_summaries import UserSummary


class NoticeInput(Schema):
    last_working_day: date


class NoticeResponse(Schema):
    last_working_day: date
    given_by: UUID
    given_at: datetime


class HireResponse(Schema):
    id: UUID
    status: HireStatus
    # `offer` started the hire. `terms` applies today, and `upcoming_terms` from a later date.
    offer: OfferResponse
    terms: OfferResponse
    upcoming_terms: OfferResponse | None
    other_user: UserSummary
    # `visibility` is the reader's view of `other_user`. Tasks are read-only unless it is "visible".
    visibility: Visibility
    started_at: datetime
    ended_at: datetime | None
    notice: NoticeResponse | None
    # The legal last working day for a notice that is given today.
    suggested_last_working_day: date


class HirePage(Page):
    items: list[HireResponse]


class HireUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "hire.updated"

    hire_id: UUID
    status: HireStatus
