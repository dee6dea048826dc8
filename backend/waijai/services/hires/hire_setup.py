"""A new hire offers to close its job post and to copy the previous hire's tasks and guide."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, exists, select

from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.guide_entry import GuideEntry
from waijai.models.hire import Hire
from waijai.models.task import Task
from waijai.schemas.hire_setup import HireSetup
from waijai.services.hires.hires import LockedHire, publish_hire_updates
from waijai.services.hires.offer_defaults import find_open_job_post
from waijai.services.hires.task_notifications import notify_of_task_change
from waijai.services.hires.tasks import require_active_hire
from waijai.transactions import transaction

COPIED_TASK_COLUMNS = (
    "title", "title_translations", "template_key", "category", "recurrence", "weekday",
    "due_time", "notes", "notes_translations", "created_by",
)  # fmt: skip
COPIED_ENTRY_COLUMNS = (
    "family_id", "kind", "text", "text_translations", "name", "birth_month", "age_years",
    "allergies", "allergies_translations", "topic", "phone_number", "created_at",
)  # fmt: skip


def build_hire_setup(hire: Hire) -> HireSetup:
    post = find_open_job_post(db.session.get_one(Chat, hire.chat_id))
    return HireSetup(
        open_job_post=post if post and post.created_at <= hire.started_at else None,
        copyable_task_count=len(_list_copyable_tasks(hire)),
        copyable_guide_entry_count=len(_list_copyable_entries(hire)),
    )


@transaction()
def copy_previous_hire(locked: LockedHire) -> None:
    """Fill only an empty task list and an empty guide, so that a retry copies nothing."""
    hire = locked.hire
    require_active_hire(hire)
    tasks, entries = _list_copyable_tasks(hire), _list_copyable_entries(hire)
    for task in tasks:
        db.session.add(Task(hire_id=hire.id, **_read_columns(task, COPIED_TASK_COLUMNS)))
    for entry in entries:
        db.session.add(GuideEntry(hire_id=hire.id, **_read_columns(entry, COPIED_ENTRY_COLUMNS)))
    if tasks:
        notify_of_task_change(locked.pair, "tasks_changed", {"hireId": str(hire.id)})
    if entries:
        enqueue_job("translate_guide", str(hire.id))
    publish_hire_updates(hire.family_id, hire.helper_id)


def _list_copyable_tasks(hire: Hire) -> Sequence[Task]:
    statement = select(Task).where(_build_copy_condition(Task, hire), Task.recurrence != "once")
    return db.session.scalars(statement.order_by(Task.created_at)).all()


def _list_copyable_entries(hire: Hire) -> Sequence[GuideEntry]:
    return db.session.scalars(
        select(GuideEntry).where(_build_copy_condition(GuideEntry, hire))
    ).all()


def _build_copy_condition(model: type[Task | GuideEntry], hire: Hire) -> ColumnElement[bool]:
    """Match the rows of the pair's previous hire, while `hire` has no row of `model`."""
    previous_hire_id = (
        select(Hire.id)
        .where(Hire.chat_id == hire.chat_id, Hire.started_at < hire.started_at)
        .order_by(Hire.started_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    has_own_rows = exists().where(model.hire_id == hire.id).correlate(None)
    return (model.hire_id == previous_hire_id) & ~has_own_rows


def _read_columns(record: Task | GuideEntry, names: Sequence[str]) -> dict[str, Any]:
    return {name: getattr(record, name) for name in names}
