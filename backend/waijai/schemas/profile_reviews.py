from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from waijai.enums import RejectionReason, RoleType, SubmissionStatus, VerifyStatus
from waijai.schemas.base import Page, Schema
from waijai.schemas.fields import Note
from waijai.schemas.helper_profiles import ProfileSubmission, ProfileValues


class ReviewQueueItem(Schema):
    helper_id: UUID
    display_name: str
    role_type: RoleType
    district: str
    poster_url: str
    submission_number: int
    submitted_at: datetime


class ReviewQueuePage(Page):
    items: list[ReviewQueueItem]
    pending_count: int
    oldest_submitted_at: datetime | None


class ReviewDecision(Schema):
    submission_number: int
    status: SubmissionStatus
    decided_at: datetime
    # `admin_email` is null for an automatic rejection, or if the admin's account is deleted.
    admin_email: str | None
    rejection_reason: RejectionReason | None
    note: str | None
    background_checked_on: date | None
    work_permit_expires_on: date | None


class ProfileReview(Schema):
    helper_id: UUID
    verify_status: VerifyStatus
    submission: ProfileSubmission
    # `previous_values` is the last earlier submission that was approved or, without one, rejected.
    previous_values: ProfileValues | None
    # The items are ordered newest first.
    decisions: list[ReviewDecision]
    # `background_check_failed_at` is the last failure that no clear check followed, also of a
    # deleted account with this email.
    background_check_failed_at: datetime | None
    # These are the dates that families see now.
    background_checked_on: date | None
    work_permit_expires_on: date | None
    pending_count: int


class ReviewDecisionInput(Schema):
    submission_number: int = Field(ge=1, le=1_000_000)


class ApprovalInput(ReviewDecisionInput):
    is_identity_matched: Literal[True]
    is_adult: Literal[True]
    is_video_free_of_contacts: Literal[True]
    is_background_clear: Literal[True]
    background_checked_on: date
    work_permit_expires_on: date | None = Field(description="Null keeps the recorded expiry.")
    is_work_permit_waived: bool = Field(
        default=False, description="No work permit applies: clears the recorded expiry."
    )


class RejectionInput(ReviewDecisionInput):
    reason: RejectionReason
    note: Note = Field(min_length=1)


class ReviewDecisionResult(Schema):
    # `next_helper_id` is the oldest profile that still waits.
    next_helper_id: UUID | None
