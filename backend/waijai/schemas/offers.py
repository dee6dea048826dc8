from datetime import date, datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field

from waijai.enums import OfferStatus
from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.fields import Note, SalaryThb

CalendarDate = Annotated[date, Field(ge=date(2020, 1, 1), le=date(2100, 1, 1))]


class OfferTerms(Schema):
    salary_thb: SalaryThb
    days_per_week: int = Field(ge=1, le=7)
    hours_per_day: int = Field(ge=1, le=24)
    live_in: bool
    start_date: CalendarDate


class OfferInput(OfferTerms):
    # Made by the client before the first attempt, so that a retry creates nothing.
    id: UUID
    notes: Note = ""


class CounteredOffer(OfferTerms):
    id: UUID
    from_id: UUID
    notes: str


class OfferResponse(OfferTerms):
    # Release 1.0.0 stored salaries below the minimum of `SalaryThb`.
    salary_thb: int
    id: UUID
    chat_id: UUID
    version: int
    from_id: UUID
    notes: str
    status: OfferStatus
    countered_offer: CounteredOffer | None
    created_at: datetime


class OfferPage(Page):
    items: list[OfferResponse]


class OfferUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "offer.updated"

    offer: OfferResponse
