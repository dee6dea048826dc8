from datetime import date

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import JobPostStatus, LiveIn, TaskCategory
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class JobPost(Base):
    __tablename__ = "job_posts"
    __table_args__ = (
        Index(None, "family_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where="status = 'open'"),
    )

    id: Mapped[PrimaryId]
    family_id: Mapped[UserId]
    title: Mapped[str]
    title_translations: Mapped[Translations]
    tasks: Mapped[list[TaskCategory]] = mapped_column(ARRAY(Text))
    schedule: Mapped[str]
    schedule_translations: Mapped[Translations]
    salary_min: Mapped[int]
    salary_max: Mapped[int]
    district: Mapped[str]
    live_in: Mapped[LiveIn]
    start_date: Mapped[date]
    status: Mapped[JobPostStatus] = mapped_column(default="open")
    created_at: Mapped[CreationTime]
