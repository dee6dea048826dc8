from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator

from waijai.enums import JobPostStatus, LiveIn, Pet, RoleType, TaskCategory
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.fields import (
    COMMA_SEPARATED,
    SORTED_UNIQUE,
    CleanText,
    DistrictCode,
    Note,
    SalaryBoundThb,
    SalaryThb,
)
from waijai.schemas.terms import ClockTime
from waijai.schemas.user_summaries import UserSummary

MAX_CHILD_COUNT = 6
ChildAgeYears = Annotated[int, Field(ge=0, le=17)]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class JobPostInput(Schema):
    """Has `role_type`, `weekdays` and both times or, from release 1.0.0, `title` and `schedule`."""

    role_type: RoleType | None = None
    child_ages: Annotated[list[ChildAgeYears], AfterValidator(sorted)] = Field(
        default_factory=list, max_length=MAX_CHILD_COUNT
    )
    pets: Annotated[list[Pet], SORTED_UNIQUE] = Field(default_factory=list)
    weekdays: Annotated[list[IsoWeekday], SORTED_UNIQUE] = Field(default_factory=list)
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None
    description: Note = Field(default_factory=str)
    title: CleanText = Field(default_factory=str, max_length=120, validate_default=True)
    schedule: CleanText = Field(default_factory=str, max_length=300, validate_default=True)
    tasks: Annotated[list[TaskCategory], Field(min_length=1, max_length=6)]
    salary_min: SalaryThb
    salary_max: SalaryThb
    district: DistrictCode
    live_in: LiveIn
    start_date: Annotated[date, Field(ge=date(2020, 1, 1), le=date(2100, 1, 1))]

    @field_validator("title", "schedule")
    @classmethod
    def validate_free_text(cls, text: str, info: ValidationInfo) -> str:
        if info.data.get("role_type"):
            return ""
        if not text:
            raise ValueError(f"{info.field_name} is required without roleType")
        return text

    @field_validator("end_time")
    @classmethod
    def validate_time_range(cls, end_time: str | None, info: ValidationInfo) -> str | None:
        if end_time is not None and end_time == info.data.get("start_time"):
            raise ValueError(f"endTime={end_time} equals startTime")
        return end_time

    @model_validator(mode="after")
    def require_working_times(self) -> Self:
        if self.role_type and not (self.weekdays and self.start_time and self.end_time):
            raise ValueError(f"roleType={self.role_type} requires weekdays, startTime and endTime")
        return self

    @field_validator("tasks")
    @classmethod
    def remove_duplicate_tasks(cls, tasks: list[TaskCategory]) -> list[TaskCategory]:
        return list(dict.fromkeys(tasks))

    @field_validator("salary_max")
    @classmethod
    def validate_salary_range(cls, salary_max: int, info: ValidationInfo) -> int:
        if salary_max < info.data.get("salary_min", 0):
            raise ValueError(f"salaryMax={salary_max} is below salaryMin")
        return salary_max


class NewJobPostInput(JobPostInput):
    # `id` is chosen by the client, so that a retried request creates no second post.
    id: UUID


class JobPostStatusInput(Schema):
    status: JobPostStatus


class JobHeadline(Schema):
    """The app words a headline from these fields, or shows `title` if `role_type` is null."""

    title: str
    role_type: RoleType | None
    live_in: LiveIn
    child_ages: list[int]
    weekdays: list[int]


class JobPostResponse(JobHeadline):
    id: UUID
    family_id: UUID
    pets: list[Pet]
    start_time: ClockTime | None
    end_time: ClockTime | None
    description: str
    tasks: list[TaskCategory]
    schedule: str
    salary_min: int
    salary_max: int
    district: str
    start_date: date
    status: JobPostStatus
    created_at: datetime


class OwnJobPost(JobPostResponse):
    answer_count: int


class JobPostPage(Page):
    items: list[OwnJobPost]


class JobAnswer(Schema):
    """A helper who wrote to the family about a post."""

    chat_id: UUID
    helper: UserSummary
    last_message_at: datetime


class JobAnswerPage(Page):
    items: list[JobAnswer]


class JobBoardFilters(Schema):
    """A post matches a list filter if it has any of the values."""

    districts: Annotated[list[DistrictCode], Field(max_length=50), COMMA_SEPARATED] = Field(
        default_factory=list
    )
    tasks: Annotated[list[TaskCategory], Field(max_length=6), COMMA_SEPARATED] = Field(
        default_factory=list
    )
    live_in: LiveIn = "either"
    salary_min: SalaryBoundThb | None = None


class JobBoardQuery(JobBoardFilters, PageQuery):
    family_id: UUID | None = None


class JobBoardPost(JobPostResponse):
    """A helper's view of a post."""

    family_name: str | None
    household_note: str
    is_answered: bool


class JobBoardPage(Page):
    items: list[JobBoardPost]
