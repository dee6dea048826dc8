from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, union_all

from waijai.extensions import db
from waijai.models.block import Block
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.user_summaries import UserSummary
from waijai.services.media.media_urls import build_media_url

UNAPPROVED_STATUSES = ("draft", "pending", "rejected")
VIEWER_ID = bindparam("viewer_id", type_=User.id.type)
# The name that each of the viewer's reports and blocks stored. They agree, since a later one copies
# the name that the viewer sees. A deletion sets it to null, also for the user's next account.
STORED_NAMES = union_all(
    select(Report.target_name)
    .where(Report.reporter_id == VIEWER_ID, Report.target_user_id == User.id)
    .where(Report.is_hiding_target)
    .correlate(User),
    select(Block.blocked_name)
    .where(Block.blocker_id == VIEWER_ID, Block.blocked_id == User.id)
    .correlate(User),
).scalar_subquery()
SUMMARY_STATEMENT = (
    select(
        User.id,
        User.role,
        User.status,
        User.chat_lang,
        func.coalesce(HelperProfile.display_name, FamilyProfile.display_name).label("display_name"),
        HelperProfile.verify_status,
        HelperProfile.video_id,
        func.array(STORED_NAMES).label("stored_names"),
    )
    .outerjoin(HelperProfile, HelperProfile.user_id == User.id)
    .outerjoin(FamilyProfile, FamilyProfile.user_id == User.id)
    .where(User.id == any_(bindparam("user_ids")))
)


def load_user_summaries(
    user_ids: Iterable[UUID], *, viewer_id: UUID | None = None, is_admin_view: bool = False
) -> dict[UUID, UserSummary]:
    """Load the summaries of all `user_ids` together.

    A user whom `viewer_id` reported or blocked keeps the name of that time, so that a new one
    cannot carry a message. Only an admin's view has a helper's unreviewed name.
    """
    parameters = {"user_ids": list(user_ids), "viewer_id": viewer_id}
    rows = db.session.execute(SUMMARY_STATEMENT, parameters).all()
    names = {row.id: row.display_name for row in rows}
    if not is_admin_view:
        names |= _load_approved_names(
            [
                row.id
                for row in rows
                if row.display_name and row.verify_status in UNAPPROVED_STATUSES
            ]
        )
    names |= {row.id: row.stored_names[0] for row in rows if row.stored_names}

    summaries = {}
    for row in rows:
        is_verified = row.verify_status == "approved" and row.status == "active"
        has_poster = is_verified and row.video_id is not None
        summaries[row.id] = UserSummary(
            id=row.id,
            role=row.role,
            display_name=names[row.id],
            poster_url=build_media_url(row.video_id, "poster") if has_poster else None,
            chat_lang=row.chat_lang,
            is_verified=is_verified,
            is_deleted=row.status == "deleted",
        )
    return summaries


def load_user_summary(
    user_id: UUID, *, viewer_id: UUID | None = None, is_admin_view: bool = False
) -> UserSummary:
    return load_user_summaries([user_id], viewer_id=viewer_id, is_admin_view=is_admin_view)[user_id]


def _load_approved_names(helper_ids: list[UUID]) -> dict[UUID, str | None]:
    """Return each helper's last approved name, or None if she has had none."""
    names: dict[UUID, str | None] = dict.fromkeys(helper_ids)
    if not helper_ids:
        return names
    submissions = db.session.scalars(
        select(HelperSubmission)
        .where(HelperSubmission.helper_id.in_(helper_ids), HelperSubmission.status == "approved")
        .order_by(HelperSubmission.number)
    )
    return names | {item.helper_id: item.details["display_name"] for item in submissions}
