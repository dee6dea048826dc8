from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from waijai.enums import JobPostStatus, LiveIn, TaskCategory
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.fields import (
    COMMA_SEPARATED,
    CleanText,
    DistrictCode,
    SalaryBoundThb,
    SalaryThb,
    Title,
)


class JobPostInput(Schema):
    title: Title
    tasks: Annotated[list[TaskCategory], Field(min_length=1, max_length=6)]
    schedule: Annotated[CleanText, Field(min_length=1, max_length=300)]
    salary_min: SalaryThb
    salary_max: SalaryThb
    district: DistrictCode
    live_in: LiveIn
    start_date: Annotated[date, Field(ge=date(2020, 1, 1), le=date(2100, 1, 1))]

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


class JobPostResponse(Schema):
    id: UUID
    family_id: UUID
    title: str
    tasks: list[TaskCategory]
    schedule: str
    salary_min: int
    salary_max: int
    district: str
    live_in: LiveIn
    start_date: date
    status: JobPostStatus
    created_at: datetime


class JobPostPage(Page):
    items: list[JobPostResponse]


class JobBoardQuery(PageQuery):
    """A post matches a list filter if it has any of the values."""

    districts: Annotated[list[DistrictCode], Field(max_length=50), COMMA_SEPARATED] = Field(
        default_factory=list
    )
    tasks: Annotated[list[TaskCategory], Field(max_length=6), COMMA_SEPARATED] = Field(
        default_factory=list
    )
    live_in: LiveIn = "either"
    salary_min: SalaryBoundThb | None = None


class JobBoardPost(JobPostResponse):
    """A helper's view of a post."""

    family_name: str | None
    household_note: str


class JobBoardPage(Page):
    items: list[JobBoardPost]
