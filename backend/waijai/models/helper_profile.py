from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, SmallInteger, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import (
    ChildAge,
    Language,
    LanguageLevel,
    LiveIn,
    Pet,
    RejectionReason,
    RoleType,
    Skill,
    VerifyStatus,
)
from waijai.extensions import Base
from waijai.models.columns import Translations, UserId


class HelperProfile(Base):
    """Exists from sign-up. The profile fields are null only while verify_status is "draft".

    An approved profile stays approved while a later `HelperSubmission` is pending or rejected,
    unless the reason is a failed background check.
    """

    __tablename__ = "helper_profiles"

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

    # The helper adds these optional facts after her first submission.
    available_from: Mapped[date | None]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), server_default="{}")
    language_levels: Mapped[dict[str, LanguageLevel]] = mapped_column(JSONB, server_default="{}")
    child_ages: Mapped[list[ChildAge]] = mapped_column(ARRAY(Text), server_default="{}")
    pets: Mapped[list[Pet]] = mapped_column(ARRAY(Text), server_default="{}")
    travel_districts: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    # Contact details in `bio` are masked before it is stored.
    bio: Mapped[str] = mapped_column(server_default="")
    bio_translations: Mapped[Translations]

    verify_status: Mapped[VerifyStatus] = mapped_column(default="draft")
    # `version` is incremented by each save and decision, so that a save names the state that the
    # helper saw.
    version: Mapped[int] = mapped_column(default=0, server_default="0")
    # `submission_number` is the `HelperSubmission.number` that the helper's editor and the admins'
    # review show.
    submission_number: Mapped[int] = mapped_column(default=0)
    reviewed_at: Mapped[datetime | None]
    # `rejection_reason` is set while the current submission is rejected.
    rejection_reason: Mapped[RejectionReason | None]
    review_note: Mapped[str | None]
    review_note_translations: Mapped[Translations]
    # `is_name_matched` is true only if the last approval compared the name with the ID.
    is_name_matched: Mapped[bool | None]
    background_checked_on: Mapped[date | None]
    work_permit_expires_on: Mapped[date | None]
    # `permit_reminder_expires_on` is the expiry date that the last reminder named.
    permit_reminder_expires_on: Mapped[date | None]


# This index serves the admins' user search.
Index(
    "ix_helper_profiles_name_words",
    func.split_name_words(HelperProfile.display_name),
    postgresql_using="gin",
)

# The remaining indexes serve the feed and the recommendations.
_RANKING_ORDER = (HelperProfile.experience_years.desc(), HelperProfile.user_id)

Index("ix_helper_profiles_feed_order", HelperProfile.reviewed_at, HelperProfile.user_id)
# With every column that the feed filters by, a scan in ranking order reads no table row.
_FILTER_COLUMNS = [
    "verify_status", "is_paused", "salary_thb", "role_type", "live_in", "available_from",
    "district", "languages", "skills", "travel_districts",
]  # fmt: skip
Index("ix_helper_profiles_ranking", *_RANKING_ORDER, postgresql_include=_FILTER_COLUMNS)
Index(
    "ix_helper_profiles_district_ranking",
    HelperProfile.district,
    *_RANKING_ORDER,
    postgresql_include=[name for name in _FILTER_COLUMNS if name != "district"],
)
# These indexes serve conditions that few helpers meet, where a scan in order would read every row.
Index("ix_helper_profiles_salary_thb", HelperProfile.salary_thb)
# Profiles are read far more often than written, and every read scans a GIN index's pending list.
for _column in (HelperProfile.languages, HelperProfile.skills, HelperProfile.travel_districts):
    Index(
        f"ix_helper_profiles_{_column.key}",
        _column,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
