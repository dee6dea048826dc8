"""Selects and serializes helpers for families."""

from typing import Any
from uuid import UUID

from sqlalchemy import Result, Row, Uuid, and_, bindparam, exists, select

from waijai.clock import get_bangkok_date
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.helper_cards import HelperCard, HelperChecks, HelperDetail
from waijai.schemas.media import MediaAudience
from waijai.services.access.visibility import (
    build_approved_helper_condition,
    build_visibility,
    require_visible,
)
from waijai.services.discovery.completed_hires import list_completed_hires
from waijai.services.media.media_urls import build_media_urls
from waijai.services.profiles.profile_extras import load_profile_extras

HelperRow = Row[*tuple[Any, ...]]

FAMILY_ID = bindparam("family_id", type_=Uuid())
CARD_COLUMNS = (
    HelperProfile.user_id,
    HelperProfile.display_name,
    HelperProfile.birth_year,
    HelperProfile.role_type,
    HelperProfile.experience_years,
    HelperProfile.salary_thb,
    HelperProfile.live_in,
    HelperProfile.district,
    HelperProfile.languages,
    HelperProfile.available_from,
    HelperProfile.is_paused,
    HelperProfile.video_id,
    HelperProfile.video_seconds,
)
# `FEED_CONDITION` selects the helpers whom the feed may show to FAMILY_ID, before its filters.
FEED_CONDITION = and_(
    build_approved_helper_condition(FAMILY_ID),
    ~HelperProfile.is_paused,
    ~exists().where(Swipe.family_id == FAMILY_ID, Swipe.helper_id == HelperProfile.user_id),
)
DETAIL_STATEMENT = (
    select(
        *CARD_COLUMNS,
        HelperProfile.skills,
        HelperProfile.weekdays,
        HelperProfile.language_levels,
        HelperProfile.child_ages,
        HelperProfile.pets,
        HelperProfile.travel_districts,
        HelperProfile.bio,
        HelperProfile.bio_translations,
        HelperProfile.verify_status,
        HelperProfile.reviewed_at,
        HelperProfile.is_name_matched.is_(True).label("is_name_matched"),
        HelperProfile.background_checked_on,
        HelperProfile.work_permit_expires_on,
        User.last_active_at,
        build_visibility(bindparam("viewer_id"), User).label("visibility"),
    )
    .join(User, User.id == HelperProfile.user_id)
    .where(HelperProfile.user_id == bindparam("helper_id"))
)


def get_approved_helper(family: User, helper_id: UUID) -> HelperRow:
    """Return the helper's detail row if she is approved and `family` may reach her."""
    row = _select_detail_row(family, helper_id).one_or_none()
    if row is None or row.verify_status != "approved":
        raise NotFoundError(f"helper_id={helper_id} is not an approved helper")
    require_visible(row.visibility, helper_id)
    return row


def load_own_preview(helper: User) -> HelperDetail:
    row = _select_detail_row(helper, helper.id).one()
    if row.verify_status == "draft" or row.video_id is None:
        raise NotFoundError(f"helper_id={helper.id} has no submitted profile")
    return build_helper_detail(row, "review")


def build_helper_card(row: HelperRow) -> HelperCard:
    return HelperCard(**build_card_fields(row))


def build_card_fields(row: HelperRow, audience: MediaAudience = "family") -> dict[str, Any]:
    """Build the fields of `HelperCard` from a `row` that has CARD_COLUMNS."""
    urls = build_media_urls(row.video_id, audience)
    return {
        "id": row.user_id,
        "display_name": row.display_name,
        "age": get_bangkok_date().year - row.birth_year,
        "role_type": row.role_type,
        "experience_years": row.experience_years,
        "salary_thb": row.salary_thb,
        "live_in": row.live_in,
        "district": row.district,
        "languages": row.languages,
        "available_from": row.available_from,
        "is_paused": row.is_paused,
        "poster_url": urls["poster"],
        "video_url": urls["720p"],
        "data_saver_video_url": urls["360p"],
        "video_seconds": row.video_seconds,
    }


def build_helper_detail(row: HelperRow, audience: MediaAudience = "family") -> HelperDetail:
    """Build the profile from a `row` of `get_approved_helper`."""
    return HelperDetail(
        **build_card_fields(row, audience),
        skills=row.skills,
        extras=load_profile_extras(row),
        completed_hires=list_completed_hires(row.user_id),
        last_active_on=get_bangkok_date(row.last_active_at),
        checks=HelperChecks.model_validate(row._asdict())
        if row.verify_status == "approved"
        else None,
    )


def _select_detail_row(viewer: User, helper_id: UUID) -> Result[*tuple[Any, ...]]:
    return db.session.execute(DETAIL_STATEMENT, {"viewer_id": viewer.id, "helper_id": helper_id})
