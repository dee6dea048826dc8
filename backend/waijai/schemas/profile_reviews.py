from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from waijai.enums import RejectionReason, RoleType, SubmissionStatus, VerifyStatus
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.fields import Note
from waijai.schemas.helper_profiles import ProfileSubmission, ProfileValues


class ReviewQueueQuery(PageQuery):
    stage: Literal["review", "background_check"] = "review"


class ReviewQueueItem(Schema):
    helper_id: UUID
    display_name: str
    role_type: RoleType
    district: str
    poster_url: str
    submission_number: int
    submitted_at: datetime
    background_check_started_at: datetime | None


class ReviewQueuePage(Page):
    items: list[ReviewQueueItem]
    # These two fields describe the stage "review", whichever stage the page lists.
    pending_count: int
    oldest_submitted_at: datetime | None
    background_check_count: int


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


class RecordedChecks(Schema):
    """What an admin confirmed before the background check, besides the required checks."""

    work_permit_expires_on: date | None


class ProfileReview(Schema):
    helper_id: UUID
    verify_status: VerifyStatus
    submission: ProfileSubmission
    # `recorded_checks` is null unless the submission waits for its background check.
    recorded_checks: RecordedChecks | None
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


class ChecklistInput(ReviewDecisionInput):
    """Every check except the background check."""

    is_name_matched: Literal[True]
    is_identity_matched: Literal[True]
    is_adult: Literal[True]
    is_video_free_of_contacts: Literal[True]
    work_permit_expires_on: date | None = Field(description="Null keeps the recorded expiry.")
    is_work_permit_waived: bool = Field(
        default=False, description="No work permit applies: clears the recorded expiry."
    )


class ApprovalInput(ChecklistInput):
    is_background_clear: Literal[True]
    background_checked_on: date


class RejectionInput(ReviewDecisionInput):
    reason: RejectionReason
    note: Note = Field(min_length=1)


class ReviewDecisionResult(Schema):
    # `next_helper_id` is the oldest profile that awaits its review.
    next_helper_id: UUID | None
