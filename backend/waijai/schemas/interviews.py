from datetime import UTC, datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from waijai.enums import InterviewMode, InterviewStatus
from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.fields import Title
from waijai.schemas.user_summaries import UserSummary

MAX_PROPOSED_TIME_COUNT = 3

InterviewTime = Annotated[
    AwareDatetime,
    Field(ge=datetime(2020, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda time: time.astimezone(UTC)),
]


class InterviewInput(Schema):
    # Made by the client before the first attempt, so that a retry creates nothing.
    id: UUID
    mode: InterviewMode
    proposed_times: list[InterviewTime] = Field(min_length=1, max_length=MAX_PROPOSED_TIME_COUNT)
    # A trial day requires these three. The mode "in_person" takes only `location`, which release
    # 1.0.0 of the app does not send, and "video" ignores all of them.
    trial_hours: int | None = Field(default=None, ge=1, le=24)
    trial_pay_thb: int | None = Field(default=None, ge=1, le=100_000)
    location: Title | None = None


class InterviewAcceptanceInput(Schema):
    scheduled_at: InterviewTime


class InterviewResponse(Schema):
    """It is open while its status is "proposed" or "scheduled", until `expires_at`."""

    id: UUID
    chat_id: UUID
    proposer_id: UUID
    mode: InterviewMode
    proposed_times: list[datetime]
    scheduled_at: datetime | None
    status: InterviewStatus
    expires_at: datetime
    trial_hours: int | None
    trial_pay_thb: int | None
    # Also null in a paywalled family's list of interviews.
    location: str | None


class OpenInterview(Schema):
    interview: InterviewResponse
    other_user: UserSummary


class OpenInterviewPage(Page):
    items: list[OpenInterview]


class InterviewUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "interview.updated"

    chat_id: UUID
