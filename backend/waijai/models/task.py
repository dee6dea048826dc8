from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import Recurrence, SkipReason, TaskCategory
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (Index(None, "hire_id", "completed_on"),)

    id: Mapped[PrimaryId]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"))
    title: Mapped[str]
    title_translations: Mapped[Translations]
    template_key: Mapped[str | None]
    category: Mapped[TaskCategory]
    recurrence: Mapped[Recurrence]
    weekday: Mapped[int | None]
    due_date: Mapped[date | None]
    due_time: Mapped[time]
    notes: Mapped[str] = mapped_column(default="")
    notes_translations: Mapped[Translations]
    # `completed_on` is the date of a one-time task's completion. Always null for a recurring task.
    completed_on: Mapped[date | None]
    # `version` is incremented by each edit, so that an edit names the state that it changes.
    version: Mapped[int] = mapped_column(default=1)
    # `revision` is incremented by each edit and tick, so that the app can order responses and
    # events.
    revision: Mapped[int] = mapped_column(default=1, server_default="1")
    # The last edit of the recurrence or weekday. No earlier occurrence counts as missed.
    rescheduled_at: Mapped[datetime | None]
    created_by: Mapped[UserId]
    created_at: Mapped[CreationTime]


class TaskCompletion(Base):
    """The state of one occurrence. An untick keeps the row, so that an older tick loses to it."""

    __tablename__ = "task_completions"
    __table_args__ = (
        PrimaryKeyConstraint("task_id", "date"),
        Index(None, "hire_id", "date", "changed_at", "task_id"),
    )

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    date: Mapped[date]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"))
    is_done: Mapped[bool]
    # Why the occurrence could not be done. Null while `is_done`.
    skip_reason: Mapped[SkipReason | None]
    changed_by: Mapped[UserId]
    changed_at: Mapped[datetime]
    # `repeated_at` is the time of the latest tap that repeated the state. An earlier opposite tap
    # loses to it.
    repeated_at: Mapped[datetime | None]
    # `client_ids` holds the client ids of the latest ticks received, to recognize a replay.
    client_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
