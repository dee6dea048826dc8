from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select

from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.user import User
from waijai.schemas.user_summaries import UserSummary
from waijai.services.media.media_urls import build_media_url

SUMMARY_STATEMENT = (
    select(
        User.id,
        User.role,
        User.status,
        User.chat_lang,
        func.coalesce(HelperProfile.display_name, FamilyProfile.display_name).label("display_name"),
        HelperProfile.verify_status,
        HelperProfile.video_id,
    )
    .outerjoin(HelperProfile, HelperProfile.user_id == User.id)
    .outerjoin(FamilyProfile, FamilyProfile.user_id == User.id)
    .where(User.id == any_(bindparam("user_ids")))
)


def load_user_summaries(
    user_ids: Iterable[UUID], *, is_admin_view: bool = False
) -> dict[UUID, UserSummary]:
    """Load the summaries of all `user_ids` together.

    Only an admin's view has a helper's unreviewed name. Others get her last approved one, if any.
    """
    summaries = {}
    unapproved_ids = []
    for row in db.session.execute(SUMMARY_STATEMENT, {"user_ids": list(user_ids)}):
        is_verified = row.verify_status == "approved" and row.status == "active"
        has_poster = is_verified and row.video_id is not None
        is_name_shown = is_admin_view or row.role != "helper" or row.verify_status == "approved"
        if not is_name_shown and row.status != "deleted":
            unapproved_ids.append(row.id)
        summaries[row.id] = UserSummary(
            id=row.id,
            role=row.role,
            display_name=row.display_name if is_name_shown else None,
            poster_url=build_media_url(row.video_id, "poster") if has_poster else None,
            chat_lang=row.chat_lang,
            is_verified=is_verified,
            is_deleted=row.status == "deleted",
        )
    if unapproved_ids:
        for helper_id, name in _load_approved_names(unapproved_ids).items():
            summaries[helper_id].display_name = name
    return summaries


def load_user_summary(user_id: UUID, *, is_admin_view: bool = False) -> UserSummary:
    return load_user_summaries([user_id], is_admin_view=is_admin_view)[user_id]


def _load_approved_names(helper_ids: list[UUID]) -> dict[UUID, str]:
    submissions = db.session.scalars(
        select(HelperSubmission)
        .where(HelperSubmission.helper_id.in_(helper_ids), HelperSubmission.status == "approved")
        .order_by(HelperSubmission.number)
    )
    return {item.helper_id: item.details["display_name"] for item in submissions}
