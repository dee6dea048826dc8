from datetime import UTC, date, datetime
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from waijai.enums import Recurrence, SkipReason, TaskCategory
from waijai.schemas.base import Page, PageQuery, Schema, ServerEvent
from waijai.schemas.fields import Note, Title
from waijai.schemas.offers import CalendarDate
from waijai.schemas.terms import ClockTime

DayOffReason = Literal["before_start", "after_end", "rest_day", "holiday", "leave", "family_away"]


class TaskFields(Schema):
    title: Title
    category: TaskCategory
    recurrence: Recurrence
    # `weekday` is an ISO weekday, required for a weekly task.
    weekday: int | None = Field(default=None, ge=1, le=7)
    # `due_date` applies to a one-time task, and defaults to today.
    due_date: CalendarDate | None = None
    due_time: ClockTime
    notes: Note = ""


class TaskInput(TaskFields):
    # `id` is made by the client before the first attempt, so that a retry creates nothing.
    id: UUID
    template_key: Annotated[str, Field(pattern=r"^[A-Za-z]{1,40}$")] | None = None


class TaskEditInput(TaskFields):
    version: int = Field(ge=1, le=1_000_000_000)


class TickInput(Schema):
    client_id: UUID
    date: CalendarDate
    is_done: bool
    # Marks an occurrence that is not done as one that could not be done.
    skip_reason: SkipReason | None = None
    tapped_at: AwareDatetime = Field(
        ge=datetime(2020, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)
    )


class TaskQuery(PageQuery):
    """The date range of the completions. It defaults to seven days ago through tomorrow."""

    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class CompletionQuery(PageQuery):
    before_date: CalendarDate | None = None


class CompletionResponse(Schema):
    date: date
    is_done: bool
    skip_reason: SkipReason | None
    changed_by: UUID
    changed_at: datetime


class TaskSummary(Schema):
    id: UUID
    hire_id: UUID
    title: str
    template_key: str | None
    category: TaskCategory
    recurrence: Recurrence
    weekday: int | None
    due_date: date | None
    due_time: ClockTime
    notes: str
    completed_on: date | None
    version: int
    revision: int
    rescheduled_at: datetime | None
    created_by: UUID
    created_at: datetime


class TaskResponse(TaskSummary):
    done_dates: list[date]
    completions: list[CompletionResponse]


class DayOff(Schema):
    date: date
    reason: DayOffReason


class TaskCalendar(Schema):
    """The dates around today on which no task is due."""

    days_off: list[DayOff]
    # The first working day after today, or null if none is within the dates covered.
    next_working_date: date | None


class TaskPage(Page):
    items: list[TaskResponse]
    from_date: date
    calendar: TaskCalendar


class CompletedOccurrence(Schema):
    task: TaskSummary
    completion: CompletionResponse


class CompletedOccurrencePage(Page):
    items: list[CompletedOccurrence]


class TaskUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "task.updated"

    hire_id: UUID
    task_id: UUID
    # `task` is null when the task was deleted.
    task: TaskResponse | None
