"""Reads a hire's tasks and completions. The cost does not grow with the hire's history."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from waijai.clock import get_bangkok_date
from waijai.errors import InvalidInputError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.task import Task, TaskCompletion
from waijai.schemas.tasks import (
    CompletedOccurrence,
    CompletedOccurrencePage,
    CompletionQuery,
    CompletionResponse,
    TaskPage,
    TaskQuery,
    TaskResponse,
    TaskSummary,
)
from waijai.services.common.pagination import Pager
from waijai.services.common.statements import AnyRow
from waijai.services.hires.task_calendar import PAST_INTERVAL, build_task_calendar
from waijai.services.hires.work_records import HIRE_ID

MAX_RANGE_DAYS = 93

TASK_PAGER = Pager(
    select(*(getattr(Task, name) for name in TaskSummary.model_fields)).where(
        Task.hire_id == HIRE_ID,
        or_(Task.completed_on.is_(None), Task.completed_on >= bindparam("from_date")),
    ),
    [Task.created_at, Task.id],
    is_descending=False,
)
COMPLETIONS = (
    select(
        TaskCompletion.task_id,
        *(getattr(TaskCompletion, name) for name in CompletionResponse.model_fields),
    )
    .where(TaskCompletion.date.between(bindparam("from_date"), bindparam("to_date")))
    .order_by(TaskCompletion.date)
)
HIRE_COMPLETIONS_STATEMENT = COMPLETIONS.where(TaskCompletion.hire_id == HIRE_ID)
TASK_COMPLETIONS_STATEMENT = COMPLETIONS.where(TaskCompletion.task_id == bindparam("task_id"))
OCCURRENCE_PAGER = Pager(
    select(TaskCompletion, Task)
    .join(Task, Task.id == TaskCompletion.task_id)
    .where(
        TaskCompletion.hire_id == HIRE_ID,
        TaskCompletion.is_done,
        TaskCompletion.date < bindparam("before_date"),
    ),
    [TaskCompletion.date, TaskCompletion.changed_at, TaskCompletion.task_id],
)


def get_latest_tick_date() -> date:
    """Return tomorrow, which allows for a phone whose clock is ahead at midnight."""
    return get_bangkok_date() + timedelta(days=1)


def list_tasks(hire: Hire, query: TaskQuery) -> TaskPage:
    """Return the tasks, except one-time tasks that were completed before the date range."""
    from_date = query.from_date or get_bangkok_date() - PAST_INTERVAL
    to_date = query.to_date or get_latest_tick_date()
    if not 0 <= (to_date - from_date).days < MAX_RANGE_DAYS:
        message = f"from_date={from_date} to to_date={to_date} must span 1 to {MAX_RANGE_DAYS} days"
        raise InvalidInputError("invalid_input", message, {"toDate": ["out of range"]})

    parameters = {"hire_id": hire.id, "from_date": from_date, "to_date": to_date}
    rows, next_cursor = TASK_PAGER.fetch_page(query, parameters)
    completions_by_task: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in db.session.execute(HIRE_COMPLETIONS_STATEMENT, parameters):
        completions_by_task[row.task_id].append(row)
    items = [_serialize_task(row._asdict(), completions_by_task[row.id]) for row in rows]
    return TaskPage(
        items=items,
        next_cursor=next_cursor,
        from_date=from_date,
        calendar=build_task_calendar(hire),
    )


def list_completed_occurrences(hire: Hire, query: CompletionQuery) -> CompletedOccurrencePage:
    parameters = {"hire_id": hire.id, "before_date": query.before_date or date.max}
    rows, next_cursor = OCCURRENCE_PAGER.fetch_page(query, parameters)
    items = [CompletedOccurrence(task=row.Task, completion=row.TaskCompletion) for row in rows]
    return CompletedOccurrencePage(items=items, next_cursor=next_cursor)


def build_task_response(task: Task) -> TaskResponse:
    """Serialize the task with its completions in the default date range."""
    db.session.flush()
    parameters = {
        "task_id": task.id,
        "from_date": get_bangkok_date() - PAST_INTERVAL,
        "to_date": get_latest_tick_date(),
    }
    completions = db.session.execute(TASK_COMPLETIONS_STATEMENT, parameters).all()
    return _serialize_task(dict(TaskSummary.model_validate(task)), completions)


def _serialize_task(summary_fields: dict[str, Any], completions: Sequence[AnyRow]) -> TaskResponse:
    return TaskResponse(
        **summary_fields,
        done_dates=[row.date for row in completions if row.is_done],
        completions=[row._asdict() for row in completions],
    )
