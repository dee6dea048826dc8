"""Writes to a hire's shared task list."""

from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import lazyload

from waijai.clock import get_bangkok_date, get_current_time
from waijai.enums import NotificationKind
from waijai.errors import ConflictError, InvalidInputError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.task import Task, TaskCompletion
from waijai.models.user import User
from waijai.schemas.tasks import (
    TaskEditInput,
    TaskFields,
    TaskInput,
    TaskResponse,
    TaskUpdatedEvent,
    TickInput,
)
from waijai.services.access.chat_access import PairLock, require_shared_writable
from waijai.services.access.pairs import Pair, publish_pair_event
from waijai.services.common.retries import require_identical_retry
from waijai.services.hires.hires import LockedHire
from waijai.services.hires.task_lists import build_task_response, get_latest_tick_date
from waijai.services.hires.task_notifications import notify_of_task_change
from waijai.transactions import transaction

MAX_STORED_CLIENT_IDS = 50
# The limit counts one hire's recurring tasks and unfinished one-time tasks.
MAX_OPEN_TASK_COUNT = 200

TASK_LOCK = PairLock(
    select(Hire, Task)
    .where(Task.id == bindparam("task_id"), Hire.id == Task.hire_id, Chat.id == Hire.chat_id)
    .options(lazyload(Hire.offer))
)
NEW_TASK_STATEMENT = select(
    exists().where(Task.id == bindparam("task_id")).correlate(None), func.count()
).where(Task.hire_id == bindparam("hire_id"), Task.completed_on.is_(None))
COMPLETION_STATEMENT = select(TaskCompletion).filter_by(
    task_id=bindparam("task_id"), date=bindparam("date")
)


@dataclass(frozen=True)
class LockedTask(LockedHire):
    task: Task


def lock_writable_task(user: User, task_id: UUID) -> LockedTask:
    pair, row = TASK_LOCK.acquire(user, task_id=task_id)
    require_shared_writable(pair)
    return LockedTask(pair, row.Hire, row.Task)


@transaction()
def add_task(locked: LockedHire, task_input: TaskInput) -> TaskResponse:
    pair, hire = locked.pair, locked.hire
    scope = {"hire_id": hire.id, "created_by": pair.actor.id}
    values = _build_column_values(task_input) | {"template_key": task_input.template_key}
    parameters = {"hire_id": hire.id, "task_id": task_input.id}
    is_retry, open_task_count = db.session.execute(NEW_TASK_STATEMENT, parameters).one()
    if is_retry:
        stored_task = db.session.get_one(Task, task_input.id)
        require_identical_retry(task_input.id, stored_task, scope, values)
        return build_task_response(stored_task)

    require_active_hire(hire)
    if open_task_count >= MAX_OPEN_TASK_COUNT:
        message = f"hire_id={hire.id} has MAX_OPEN_TASK_COUNT={MAX_OPEN_TASK_COUNT} open tasks"
        raise ConflictError("open_task_limit", message)
    task = Task(id=task_input.id, **scope, **values)
    db.session.add(task)
    return _publish_task(pair, task, "task_added")


@transaction()
def edit_task(locked: LockedTask, edit: TaskEditInput) -> TaskResponse:
    task, values = locked.task, _build_column_values(edit)
    require_active_hire(locked.hire)
    changes = {name: value for name, value in values.items() if getattr(task, name) != value}
    # This is checked before the version, so that the retry of an applied edit succeeds.
    if not changes:
        return build_task_response(task)
    if edit.version != task.version:
        raise ConflictError(
            "task_changed",
            f"version={edit.version} is not the current version={task.version}",
            {"currentVersion": task.version},
        )

    for name, value in changes.items():
        setattr(task, name, value)
    if "title" in changes:
        task.template_key = None
        task.title_translations = {}
    if "notes" in changes:
        task.notes_translations = {}
    if "recurrence" in changes or "weekday" in changes:
        task.rescheduled_at = get_current_time()
    if "recurrence" in changes:
        _update_completed_on(task, _find_completion(task, get_bangkok_date()))
    if changes.get("due_date") is not None:
        _reopen_postponed_task(task, changes["due_date"], locked.pair.actor.id)
    task.version += 1
    task.revision += 1
    return _publish_task(locked.pair, task, "task_edited")


@transaction()
def delete_hire_task(locked: LockedTask) -> None:
    require_active_hire(locked.hire)
    db.session.delete(locked.task)
    _notify_of_change(locked.pair, locked.task, "task_deleted", None)


@transaction()
def apply_tick(locked: LockedTask, tick: TickInput) -> TaskResponse:
    """Set the state of one occurrence. The latest tap wins, whatever the order of arrival."""
    task, actor_id = locked.task, locked.pair.actor.id
    if not get_bangkok_date(task.created_at) <= tick.date <= get_latest_tick_date():
        message = f"date={tick.date} is before the task's creation or after tomorrow"
        raise InvalidInputError("tick_date_out_of_range", message, {"date": ["out of range"]})
    require_active_hire(locked.hire)

    tapped_at = min(tick.tapped_at, get_current_time())
    # A one-time task has one occurrence, whichever date a second tick carries.
    occurrence_date = task.completed_on or tick.date
    completion = _find_completion(task, occurrence_date)
    if completion is None:
        completion = TaskCompletion(
            task_id=task.id,
            date=occurrence_date,
            hire_id=task.hire_id,
            is_done=False,
            changed_by=actor_id,
            changed_at=tapped_at,
            client_ids=[],
        )
        db.session.add(completion)
    if tick.client_id in completion.client_ids:
        return build_task_response(task)

    completion.client_ids = [*completion.client_ids, tick.client_id][-MAX_STORED_CLIENT_IDS:]
    is_latest_tap = tapped_at >= _get_last_tap_time(task, completion)
    skip_reason = None if tick.is_done else tick.skip_reason
    is_repeated = (tick.is_done, skip_reason) == (completion.is_done, completion.skip_reason)
    if not is_latest_tap or is_repeated:
        if is_latest_tap:
            completion.repeated_at = tapped_at
        return build_task_response(task)

    _change_completion(task, completion, tick.is_done, actor_id, tapped_at)
    completion.skip_reason = skip_reason
    task.revision += 1
    if skip_reason is not None:
        return _publish_task(locked.pair, task, "task_skipped")
    return _publish_task(locked.pair, task, "task_done" if tick.is_done else "task_reopened")


def _find_completion(task: Task, day: date) -> TaskCompletion | None:
    return db.session.scalar(COMPLETION_STATEMENT, {"task_id": task.id, "date": day})


def _reopen_postponed_task(task: Task, due_date: date, actor_id: UUID) -> None:
    """Untick a one-time task whose new `due_date` is after its completion."""
    if task.completed_on is not None and task.completed_on < due_date:
        completion = db.session.get_one(TaskCompletion, (task.id, task.completed_on))
        _change_completion(task, completion, False, actor_id, get_current_time())


def _change_completion(
    task: Task, completion: TaskCompletion, is_done: bool, actor_id: UUID, changed_at: datetime
) -> None:
    completion.is_done = is_done
    completion.changed_by = actor_id
    completion.changed_at = changed_at
    completion.repeated_at = None
    _update_completed_on(task, completion)


def _get_last_tap_time(task: Task, completion: TaskCompletion) -> datetime:
    """A one-time task's single occurrence has a row for each date on which it was ticked."""
    if task.recurrence != "once":
        return completion.repeated_at or completion.changed_at
    tap_time = func.coalesce(TaskCompletion.repeated_at, TaskCompletion.changed_at)
    statement = select(func.max(tap_time)).where(TaskCompletion.task_id == task.id)
    return db.session.scalars(statement).one()


def require_active_hire(hire: Hire) -> None:
    if hire.status == "ended":
        raise ConflictError("hire_ended", f"hire_id={hire.id} has ended; its tasks are read-only")


def _build_column_values(fields: TaskFields) -> dict[str, Any]:
    """Keep only the schedule fields that `fields.recurrence` uses."""
    is_weekly, is_once = fields.recurrence == "weekly", fields.recurrence == "once"
    if is_weekly and fields.weekday is None:
        message = "recurrence=weekly requires weekday"
        raise InvalidInputError("invalid_input", message, {"weekday": ["required"]})
    return {
        "title": fields.title,
        "category": fields.category,
        "recurrence": fields.recurrence,
        "weekday": fields.weekday if is_weekly else None,
        "due_date": (fields.due_date or get_bangkok_date()) if is_once else None,
        "due_time": time.fromisoformat(fields.due_time),
        "notes": fields.notes,
    }


def _update_completed_on(task: Task, completion: TaskCompletion | None) -> None:
    if task.recurrence == "once" and completion is not None and completion.is_done:
        task.completed_on = completion.date
    else:
        task.completed_on = None


def _publish_task(pair: Pair, task: Task, kind: NotificationKind) -> TaskResponse:
    response = build_task_response(task)
    _notify_of_change(pair, task, kind, response)
    return response


def _notify_of_change(
    pair: Pair, task: Task, kind: NotificationKind, response: TaskResponse | None
) -> None:
    publish_pair_event(pair, TaskUpdatedEvent(hire_id=task.hire_id, task_id=task.id, task=response))
    data = {"hireId": str(task.hire_id), "taskId": str(task.id), "title": task.title}
    if task.template_key is not None:
        data["templateKey"] = task.template_key
    notify_of_task_change(pair, kind, data)
