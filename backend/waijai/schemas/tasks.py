from datetime import UTC, date, datetime, time
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field

from waijai.enums import Recurrence, TaskCategory
from waijai.schemas.base import Page, PageQuery, Schema, ServerEvent
from waijai.schemas.fields import Note, Title
from waijai.schemas.offers import CalendarDate


def format_clock_time(value: object) -> object:
    return value.isoformat("minutes") if isinstance(value, time) else value


ClockTime = Annotated[
    str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), BeforeValidator(format_clock_time)
]


class TaskFields(Schema):
    title: Title
    category: TaskCategory
    recurrence: Recurrence
    # ISO weekday, required for a weekly task.
    weekday: int | None = Field(default=None, ge=1, le=7)
    # Applies to a one-time task, and defaults to today.
    due_date: CalendarDate | None = None
    due_time: ClockTime
    notes: Note = ""


class TaskInput(TaskFields):
    # Made by the client before the first attempt, so that a retry creates nothing.
    id: UUID
    template_key: Annotated[str, Field(pattern=r"^[A-Za-z]{1,40}$")] | None = None


class TaskEditInput(TaskFields):
    version: int = Field(ge=1, le=1_000_000_000)


class TickInput(Schema):
    client_id: UUID
    date: CalendarDate
    is_done: bool
    tapped_at: AwareDatetime = Field(
        ge=datetime(2020, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)
    )


class TaskQuery(PageQuery):
    """The date range of the completions. It defaults to the last seven days and tomorrow."""

    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class CompletionQuery(PageQuery):
    before_date: CalendarDate | None = None


class CompletionResponse(Schema):
    date: date
    is_done: bool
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
    created_by: UUID
    created_at: datetime


class TaskResponse(TaskSummary):
    done_dates: list[date]
    completions: list[CompletionResponse]


class TaskPage(Page):
    items: list[TaskResponse]
    from_date: date


class CompletedOccurrence(Schema):
    task: TaskSummary
    completion: CompletionResponse


class CompletedOccurrencePage(Page):
    items: list[CompletedOccurrence]


class TaskUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "task.updated"

    hire_id: UUID
    task_id: UUID
    # Null when the task was deleted.
    task: TaskResponse | None
