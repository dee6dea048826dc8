from datetime import date

from sqlalchemy import Index, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import JobPostStatus, LiveIn, Pet, RoleType, TaskCategory
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class JobPost(Base):
    """A post of release 1.0.0 has `title` and `schedule` instead of a role, days and times."""

    __tablename__ = "job_posts"
    __table_args__ = (
        Index(None, "family_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where="status = 'open'"),
    )

    id: Mapped[PrimaryId]
    family_id: Mapped[UserId]
    role_type: Mapped[RoleType | None]
    # `child_ages` has one age in years for each child.
    child_ages: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{}")
    pets: Mapped[list[Pet]] = mapped_column(ARRAY(Text), server_default="{}")
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{}")
    # Both times are HH:mm. An `end_time` before `start_time` is on the next day.
    start_time: Mapped[str | None]
    end_time: Mapped[str | None]
    # Contact details in `description` are masked before it is stored.
    description: Mapped[str] = mapped_column(server_default="")
    description_translations: Mapped[Translations]
    title: Mapped[str] = mapped_column(default="")
    title_translations: Mapped[Translations]
    tasks: Mapped[list[TaskCategory]] = mapped_column(ARRAY(Text))
    schedule: Mapped[str] = mapped_column(default="")
    schedule_translations: Mapped[Translations]
    salary_min: Mapped[int]
    salary_max: Mapped[int]
    district: Mapped[str]
    live_in: Mapped[LiveIn]
    start_date: Mapped[date]
    status: Mapped[JobPostStatus] = mapped_column(default="open")
    created_at: Mapped[CreationTime]
