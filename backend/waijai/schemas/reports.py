from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from waijai.enums import (
    InterviewMode,
    MessageKind,
    ReferencePart,
    ReportDecision,
    ReportReason,
    UserStatus,
)
from waijai.schemas.attachments import VoiceAttachment
from waijai.schemas.base import Page, Schema
from waijai.schemas.fields import Note
from waijai.schemas.terms import StoredTerms
from waijai.schemas.user_summaries import UserSummary


class ReportInput(Schema):
    # `id` is made by the client, so that a retry creates no second report.
    id: UUID
    reason: ReportReason
    details: Note = ""
    job_post_id: UUID | None = None


class EvidenceOffer(StoredTerms):
    start_date: date


class EvidenceInterview(Schema):
    mode: InterviewMode
    proposed_times: list[datetime]
    scheduled_at: datetime | None
    trial_hours: int | None
    trial_pay_thb: int | None


class EvidenceMessage(Schema):
    """Reports store it, so a new field needs a default."""

    kind: MessageKind
    is_from_target: bool
    # `text` is also the notes of an offer, and the location of an interview.
    text: str
    sent_at: datetime
    attachment_id: UUID | None = None
    voice: VoiceAttachment | None = None
    offer: EvidenceOffer | None = None
    interview: EvidenceInterview | None = None


class EvidenceTranslationInput(Schema):
    # `text` must be one of the report's copies: a message, the post, the profile or the reference.
    text: str = Field(min_length=1)


class ReportedReference(Schema):
    part: ReferencePart
    # `text` is as it was at the time of the report.
    text: str
    # `id` is null once the text is removed or erased.
    id: UUID | None


class ReportResponse(Schema):
    """Only admins receive it."""

    id: UUID
    reporter: UserSummary
    reason: ReportReason
    details: str
    evidence: list[EvidenceMessage]
    job_post_text: str | None
    profile_text: str | None
    reference: ReportedReference | None
    # `decision` is null while the report is open.
    decision: ReportDecision | None
    created_at: datetime


class ReportPage(Page):
    items: list[ReportResponse]


class ReportDecisionInput(Schema):
    decision: ReportDecision
    # `last_report_id` is the newest report that the admin saw. Reports filed after it stay open.
    last_report_id: UUID
    # `warning_reason` is the reason that a warning gives; by default that of `last_report_id`.
    warning_reason: ReportReason | None = None


class ReportQueueEntry(Schema):
    """The open reports on one user."""

    target: UserSummary
    target_status: UserStatus
    report_count: int
    reporter_count: int
    reasons: list[ReportReason]
    is_urgent: bool
    oldest_at: datetime


class ReportQueuePage(Page):
    items: list[ReportQueueEntry]


class QueueStat(Schema):
    count: int
    oldest_at: datetime | None


class QueueStats(Schema):
    reviews: QueueStat
    reports: QueueStat
