from datetime import date, datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field

from waijai.enums import OfferStatus
from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.fields import Note
from waijai.schemas.terms import ClockTime, StoredTerms, TermsAssessment, TermsInput

CalendarDate = Annotated[date, Field(ge=date(2020, 1, 1), le=date(2100, 1, 1))]


class OfferInput(TermsInput):
    # Made by the client before the first attempt, so that a retry creates nothing.
    id: UUID
    live_in: bool
    start_date: CalendarDate
    notes: Note = ""
    # `days_per_week` distinct ISO weekdays. A hire without them has no calendar.
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] | None = Field(default=None, max_length=7)
    # Required with `weekdays`.
    start_time: ClockTime | None = None
    # Defaults to the assessment's rate.
    extra_hour_rate_thb: int | None = Field(default=None, ge=1, le=100_000)


class OfferDefaults(Schema):
    """What the job post and the helper's profile suggest. A field is null if neither has it."""

    salary_thb: int | None
    live_in: bool | None
    start_date: date | None
    weekdays: list[int] | None
    start_time: ClockTime | None
    hours_per_day: int | None


class CounteredOffer(StoredTerms):
    id: UUID
    from_id: UUID
    start_date: date
    notes: str


class OfferResponse(StoredTerms):
    id: UUID
    chat_id: UUID
    version: int
    from_id: UUID
    is_terms_change: bool
    start_date: date
    assessment: TermsAssessment
    notes: str
    status: OfferStatus
    countered_offer: CounteredOffer | None
    created_at: datetime


class OfferPage(Page):
    items: list[OfferResponse]


class OfferUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "offer.updated"

    offer: OfferResponse
