from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import Language, LiveIn, RejectionReason, RoleType, Skill, VerifyStatus
from waijai.extensions import Base
from waijai.models.columns import Translations, UserId


class HelperProfile(Base):
    """Exists from sign-up. The profile fields are null only while verify_status is "draft"."""

    __tablename__ = "helper_profiles"
    __table_args__ = (
        Index(None, "submitted_at", "user_id", postgresql_where=text("verify_status = 'pending'")),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    display_name: Mapped[str | None]
    birth_year: Mapped[int | None]
    role_type: Mapped[RoleType | None]
    skills: Mapped[list[Skill]] = mapped_column(ARRAY(Text), default=list)
    languages: Mapped[list[Language]] = mapped_column(ARRAY(Text), default=list)
    experience_years: Mapped[int | None]
    salary_thb: Mapped[int | None]
    live_in: Mapped[LiveIn | None]
    district: Mapped[str | None]
    video_id: Mapped[UUID | None] = mapped_column(unique=True)
    video_seconds: Mapped[int | None]
    id_doc_path: Mapped[str | None]
    bg_consent: Mapped[bool] = mapped_column(default=False)
    is_paused: Mapped[bool] = mapped_column(default=False)

    verify_status: Mapped[VerifyStatus] = mapped_column(default="draft")
    # Incremented by each submission, so that a decision names the one that the admin saw.
    submission_number: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[datetime | None]
    reviewed_at: Mapped[datetime | None]
    rejection_reason: Mapped[RejectionReason | None]
    review_note: Mapped[str | None]
    review_note_translations: Mapped[Translations]
    background_checked_on: Mapped[date | None]
    work_permit_expires_on: Mapped[date | None]


# Serves the admins' user search.
Index(
    "ix_helper_profiles_name_prefix",
    func.lower(HelperProfile.display_name).label("name"),
    postgresql_ops={"name": "text_pattern_ops"},
)
