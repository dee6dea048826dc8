from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, case, func, or_, select, union_all

from waijai.extensions import db
from waijai.models.block import Block
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.user_summaries import UserSummary
from waijai.services.common.statements import AnyRow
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
CURRENT_NAME = func.coalesce(HelperProfile.display_name, FamilyProfile.display_name)
LAST_APPROVED_NAME = (
    select(HelperSubmission.details["display_name"].as_string())
    .where(HelperSubmission.helper_id == User.id, HelperSubmission.status == "approved")
    .order_by(HelperSubmission.number.desc())
    .limit(1)
    .correlate(User)
    .scalar_subquery()
)
IS_NAME_UNREVIEWED = and_(
    HelperProfile.display_name.is_not(None),
    or_(*(HelperProfile.verify_status == status for status in UNAPPROVED_STATUSES)),
)
# `PUBLIC_SUMMARIES` selects the rows of `build_user_summary`, as every user may see them.
PUBLIC_SUMMARIES = (
    select(
        User.id,
        User.role,
        User.status,
        User.chat_lang,
        case((IS_NAME_UNREVIEWED, LAST_APPROVED_NAME), else_=CURRENT_NAME).label("public_name"),
        HelperProfile.verify_status,
        HelperProfile.video_id,
    )
    .outerjoin(HelperProfile, HelperProfile.user_id == User.id)
    .outerjoin(FamilyProfile, FamilyProfile.user_id == User.id)
)
SUMMARY_STATEMENT = PUBLIC_SUMMARIES.add_columns(
    CURRENT_NAME.label("current_name"), func.array(STORED_NAMES).label("stored_names")
).where(User.id == any_(bindparam("user_ids")))


def load_user_summaries(
    user_ids: Iterable[UUID], *, viewer_id: UUID | None = None, is_admin_view: bool = False
) -> dict[UUID, UserSummary]:
    """Load the summaries of all `user_ids` together.

    A user whom `viewer_id` reported or blocked keeps the name of that time, so that a new one
    cannot carry a message. Only an admin's view has a helper's unreviewed name.
    """
    parameters = {"user_ids": list(user_ids), "viewer_id": viewer_id}
    summaries = {}
    for row in db.session.execute(SUMMARY_STATEMENT, parameters):
        name = row.current_name if is_admin_view else row.public_name
        summaries[row.id] = build_user_summary(
            row, row.stored_names[0] if row.stored_names else name
        )
    return summaries


def load_user_summary(
    user_id: UUID, *, viewer_id: UUID | None = None, is_admin_view: bool = False
) -> UserSummary:
    return load_user_summaries([user_id], viewer_id=viewer_id, is_admin_view=is_admin_view)[user_id]


def build_user_summary(row: AnyRow, display_name: str | None) -> UserSummary:
    """Build the summary from a `row` of PUBLIC_SUMMARIES."""
    is_verified = row.verify_status == "approved" and row.status == "active"
    has_poster = is_verified and row.video_id is not None
    return UserSummary(
        id=row.id,
        role=row.role,
        display_name=display_name,
        poster_url=build_media_url(row.video_id, "poster") if has_poster else None,
        chat_lang=row.chat_lang,
        is_verified=is_verified,
        is_deleted=row.status == "deleted",
    )
