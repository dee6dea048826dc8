from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, field_validator

from waijai.clock import get_bangkok_date
from waijai.enums import RejectionReason, RoleType, VerifyStatus
from waijai.schemas.base import Page, Schema
from waijai.schemas.fields import Note
from waijai.schemas.helper_profiles import ProfileSubmission

MAX_BACKGROUND_CHECK_AGE_DAYS = 365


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


class ProfileReview(Schema):
    helper_id: UUID
    verify_status: VerifyStatus
    submission: ProfileSubmission
    pending_count: int


class ReviewDecisionInput(Schema):
    submission_number: int = Field(ge=1, le=1_000_000)


class ApprovalInput(ReviewDecisionInput):
    is_identity_matched: Literal[True]
    is_adult: Literal[True]
    is_video_free_of_contacts: Literal[True]
    is_background_clear: Literal[True]
    background_checked_on: date
    work_permit_expires_on: date | None

    @field_validator("background_checked_on")
    @classmethod
    def validate_check_date(cls, checked_on: date) -> date:
        age_days = (get_bangkok_date() - checked_on).days
        if not 0 <= age_days <= MAX_BACKGROUND_CHECK_AGE_DAYS:
            raise ValueError(f"{age_days=} is outside 0 to {MAX_BACKGROUND_CHECK_AGE_DAYS}")
        return checked_on

    @field_validator("work_permit_expires_on")
    @classmethod
    def validate_permit_expiry(cls, expires_on: date | None) -> date | None:
        if expires_on is not None and expires_on < get_bangkok_date():
            raise ValueError(f"expires_on={expires_on} is in the past")
        return expires_on


class RejectionInput(ReviewDecisionInput):
    reason: RejectionReason
    note: Note = Field(min_length=1)


class ReviewDecisionResult(Schema):
    # The oldest profile that still waits.
    next_helper_id: UUID | None
