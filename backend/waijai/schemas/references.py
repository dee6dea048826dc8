from datetime import datetime
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import Field

from waijai.enums import ReferencePart, ReportReason
from waijai.schemas.base import Page, Schema, ServerEvent
from waijai.schemas.fields import CleanText, Note

ReferenceText = Annotated[CleanText, Field(min_length=1, max_length=500)]
# "unavailable": the hire ended too early, the pair cannot reach each other and neither has
# written, or the other side's reference is already readable.
ReferenceStatus = Literal["too_early", "unavailable", "open", "hidden", "published", "removed"]


class ReferenceReplyInput(Schema):
    text: ReferenceText
    # `expected_text` is what the writer was shown. If masking yields another text, the response is
    # a 409 with it.
    expected_text: CleanText | None = None


class ReferenceInput(ReferenceReplyInput):
    # `id` is made by the client, so that a retry is not refused as a second reference.
    id: UUID
    rating: int = Field(ge=1, le=5)
    # `is_correction` replaces the reference with this `id`, which is possible only while it is
    # hidden.
    is_correction: bool = False


class ReferenceReportInput(Schema):
    # `id` is made by the client, so that a retry creates no second report.
    id: UUID
    part: ReferencePart
    reason: ReportReason
    details: Note = ""


class ReferenceResponse(Schema):
    """It names neither its author nor its hire."""

    id: UUID
    subject_id: UUID
    rating: int
    worked_day_count: int
    text: str
    reply: str
    replied_at: datetime | None
    created_at: datetime
    published_at: datetime
    # `withheld_part` is the part that is empty because the reader had reported its writer.
    withheld_part: ReferencePart | None = None


class ReferencePage(Page):
    items: list[ReferenceResponse]
    total_count: int
    average_rating: float | None


class HireReferencesResponse(Schema):
    """The two references of a hire, as one of its sides sees them."""

    # `status` is the state of the caller's own reference.
    status: ReferenceStatus
    opens_at: datetime
    written: ReferenceResponse | None
    # `received` is null while it is hidden.
    received: ReferenceResponse | None
    # `received_hidden_until` is set while the other side's reference is hidden.
    received_hidden_until: datetime | None


class ReferenceUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "reference.updated"

    hire_id: UUID
