"""A helper as families see her. No schema here has a birth year, an email or a document."""

from datetime import date, datetime
from typing import ClassVar
from uuid import UUID

from waijai.enums import Language, LiveIn, RoleType, Skill
from waijai.schemas.base import Schema, ServerEvent
from waijai.schemas.profile_extras import ProfileExtras


class HelperCard(Schema):
    id: UUID
    display_name: str
    age: int
    role_type: RoleType
    experience_years: int
    salary_thb: int
    live_in: LiveIn
    district: str
    languages: list[Language]
    available_from: date | None
    is_paused: bool
    poster_url: str
    video_url: str
    data_saver_video_url: str
    video_seconds: int


class HelperChecks(Schema):
    # `reviewed_at` is when an admin confirmed the ID, the minimum age and a video without contact
    # details.
    reviewed_at: datetime
    # `is_name_matched` is false if the approval did not compare the name with the ID.
    is_name_matched: bool
    background_checked_on: date | None
    work_permit_expires_on: date | None


class CompletedHire(Schema):
    """It identifies neither the hire nor its family."""

    worked_day_count: int
    end_year: int
    # `rating` is null unless the family's reference is published.
    rating: int | None


class HelperDetail(HelperCard):
    skills: list[Skill]
    extras: ProfileExtras
    completed_hires: list[CompletedHire]
    last_active_on: date
    # `checks` is null only in the helper's own preview, while her profile is not approved.
    checks: HelperChecks | None


class ProfileViewResponse(Schema):
    helper: HelperDetail
    is_liked: bool


class HelperUpdatedEvent(ServerEvent):
    """A listing changed or ended. Every family receives it, so it carries only the id."""

    event_name: ClassVar[str] = "helper.updated"

    helper_id: UUID
