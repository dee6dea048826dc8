"""Reads a hire's tasks and completions. The cost does not grow with the hire's history."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Result, or_, select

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
from waijai.services.common.pagination import fetch_page
from waijai.services.hires.task_calendar import PAST_INTERVAL, build_task_calendar

MAX_RANGE_DAYS = 93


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

    statement = select(Task).where(
        Task.hire_id == hire.id, or_(Task.completed_on.is_(None), Task.completed_on >= from_date)
    )
    rows, next_cursor = fetch_page(
        statement, [Task.created_at, Task.id], query, is_descending=False
    )
    completions_by_task: dict[UUID, list[CompletionResponse]] = defaultdict(list)
    for row in _fetch_completions(TaskCompletion.hire_id == hire.id, from_date, to_date):
        completions_by_task[row.task_id].append(CompletionResponse.model_validate(row))
    items = [_serialize_task(row.Task, completions_by_task[row.Task.id]) for row in rows]
    return TaskPage(
        items=items,
        next_cursor=next_cursor,
        from_date=from_date,
        calendar=build_task_calendar(hire),
    )


def list_completed_occurrences(hire: Hire, query: CompletionQuery) -> CompletedOccurrencePage:
    statement = (
        select(TaskCompletion, Task)
        .join(Task, Task.id == TaskCompletion.task_id)
        .where(TaskCompletion.hire_id == hire.id, TaskCompletion.is_done)
    )
    if query.before_date is not None:
        statement = statement.where(TaskCompletion.date < query.before_date)
    sort_columns = [TaskCompletion.date, TaskCompletion.changed_at, TaskCompletion.task_id]
    rows, next_cursor = fetch_page(statement, sort_columns, query)
    items = [CompletedOccurrence(task=row.Task, completion=row.TaskCompletion) for row in rows]
    return CompletedOccurrencePage(items=items, next_cursor=next_cursor)


def build_task_response(task: Task) -> TaskResponse:
    """Serialize the task with its completions in the default date range."""
    db.session.flush()
    from_date = get_bangkok_date() - PAST_INTERVAL
    rows = _fetch_completions(TaskCompletion.task_id == task.id, from_date, get_latest_tick_date())
    return _serialize_task(task, [CompletionResponse.model_validate(row) for row in rows])


def _fetch_completions(
    condition: ColumnElement[bool], from_date: date, to_date: date
) -> Result[*tuple[Any, ...]]:
    return db.session.execute(
        select(
            TaskCompletion.task_id,
            TaskCompletion.date,
            TaskCompletion.is_done,
            TaskCompletion.skip_reason,
            TaskCompletion.changed_by,
            TaskCompletion.changed_at,
        )
        .where(condition, TaskCompletion.date.between(from_date, to_date))
        .order_by(TaskCompletion.date)
    )


def _serialize_task(task: Task, completions: Sequence[CompletionResponse]) -> TaskResponse:
    return TaskResponse(
        **dict(TaskSummary.model_validate(task)),
        done_dates=[completion.date for completion in completions if completion.is_done],
        completions=list(completions),
    )
