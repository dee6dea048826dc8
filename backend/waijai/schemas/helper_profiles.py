"""A helper's profile as its owner and admins see it. Families have their own schemas."""

from datetime import date, datetime
from typing import Literal, get_args
from uuid import UUID

from pydantic import Field, field_validator

from waijai.clock import get_bangkok_date
from waijai.enums import (
    Language,
    LiveIn,
    RejectionReason,
    RoleType,
    Skill,
    SubmissionStatus,
    VerifyStatus,
)
from waijai.schemas.base import Schema
from waijai.schemas.fields import DisplayName, DistrictCode, SalaryThb
from waijai.schemas.media import ReviewVideo
from waijai.schemas.profile_extras import ProfileExtras

MIN_HELPER_AGE = 18
MAX_HELPER_AGE = 85
MAX_EXPERIENCE_YEARS = 60


class HelperDetails(Schema):
    display_name: str
    birth_year: int
    role_type: RoleType
    skills: list[Skill]
    languages: list[Language]
    experience_years: int
    salary_thb: int
    live_in: LiveIn
    district: str


class ProfileValues(HelperDetails):
    video_id: UUID
    document_id: UUID
    work_permit_id: UUID | None


class HelperProfileInput(ProfileValues):
    display_name: DisplayName
    birth_year: int = Field(ge=1900, le=2200, description="In the Gregorian calendar.")
    skills: list[Skill] = Field(min_length=1, max_length=len(get_args(Skill)))
    languages: list[Language] = Field(min_length=1, max_length=len(get_args(Language)))
    experience_years: int = Field(ge=0, le=MAX_EXPERIENCE_YEARS)
    salary_thb: SalaryThb
    district: DistrictCode
    work_permit_id: UUID | None = None
    version: int = Field(
        default=0, ge=0, le=1_000_000, description="The version of the profile that was edited."
    )
    bg_consent: Literal[True]
    is_review_confirmed: bool = Field(
        description="Required to change an approved profile's name, birth year, video or documents."
    )

    @field_validator("birth_year")
    @classmethod
    def validate_age(cls, birth_year: int) -> int:
        age = get_bangkok_date().year - birth_year
        if not MIN_HELPER_AGE <= age <= MAX_HELPER_AGE:
            raise ValueError(f"{age=} is outside {MIN_HELPER_AGE} to {MAX_HELPER_AGE}")
        return birth_year

    @field_validator("skills", "languages")
    @classmethod
    def remove_duplicates(cls, values: list[str]) -> list[str]:
        return list(dict.fromkeys(values))


class ListingPauseInput(Schema):
    is_paused: bool


class ProfileSubmission(ProfileValues):
    status: SubmissionStatus
    submission_number: int
    submitted_at: datetime
    # `background_check_started_at` is null unless the submission waits for only that check.
    background_check_started_at: datetime | None
    age: int
    video: ReviewVideo


class OwnHelperProfile(Schema):
    version: int
    verify_status: VerifyStatus
    is_paused: bool
    # `submission` is null while verify_status is "draft".
    submission: ProfileSubmission | None
    # `approved_values` is what families see. Saving these values withdraws a pending or rejected
    # change.
    approved_values: ProfileValues | None
    extras: ProfileExtras
    # `typical_wait_hours` is null unless the profile awaits its review and enough were approved
    # recently.
    typical_wait_hours: int | None
    reviewed_at: datetime | None
    rejection_reason: RejectionReason | None
    review_note: str | None
    background_checked_on: date | None
    work_permit_expires_on: date | None
