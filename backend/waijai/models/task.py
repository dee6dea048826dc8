from datetime import date, time
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import Recurrence, TaskCategory
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class Task(Base):
    __tablename__ = "tasks"

    id: Mapped[PrimaryId]
    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"), index=True)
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
    version: Mapped[int] = mapped_column(default=1)
    created_by: Mapped[UserId]
    created_at: Mapped[CreationTime]
