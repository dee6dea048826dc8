"""Whether two users may see or reach each other: blocks, reports, suspension and deletion."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, case, exists, select

from waijai.errors import ForbiddenError, NotFoundError
from waijai.extensions import db
from waijai.models.block import Block
from waijai.models.helper_profile import HelperProfile
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.blocks import Visibility

UserIdExpression = UUID | SQLColumnExpression[UUID]


def build_blocked_condition(
    viewer_id: UserIdExpression, other_id: UserIdExpression
) -> ColumnElement[bool]:
    return exists().where(
        Block.blocker_id == viewer_id, Block.blocked_id == other_id
    ) | exists().where(Block.blocker_id == other_id, Block.blocked_id == viewer_id)


def build_hidden_condition(
    viewer_id: UserIdExpression, other_id: UserIdExpression
) -> ColumnElement[bool]:
    return exists().where(
        Report.reporter_id == viewer_id, Report.target_user_id == other_id, Report.is_hiding_target
    )


def build_visible_condition(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the SQL condition that the viewer may see the statement's `User` row."""
    return and_(
        User.status == "active",
        ~build_blocked_condition(viewer_id, User.id),
        ~build_hidden_condition(viewer_id, User.id),
    )


def build_approved_helper_condition(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the SQL condition that the viewer may see the statement's `HelperProfile` row."""
    return and_(
        User.id == HelperProfile.user_id,
        HelperProfile.verify_status == "approved",
        build_visible_condition(viewer_id),
    )


def build_visibility(viewer_id: UserIdExpression, other: type[User]) -> ColumnElement[Visibility]:
    """Build the viewer's `Visibility` of `other`, which is `User` or an alias of it."""
    return case(
        (build_hidden_condition(viewer_id, other.id), "hidden"),
        (build_blocked_condition(viewer_id, other.id), "blocked"),
        (other.status != "active", "unavailable"),
        else_="visible",
    )


def combine_visibilities(visibility: Visibility, *, is_reported: bool) -> Visibility:
    """Return the viewer's access to the records that both users change.

    `is_reported` by the other user reads as "unavailable", like a suspension, to give no reason.
    """
    return "unavailable" if visibility == "visible" and is_reported else visibility


VISIBILITY_STATEMENT = select(build_visibility(bindparam("viewer_id"), User)).where(
    User.id == bindparam("other_id")
)


def get_visibility(viewer_id: UUID, other_id: UUID) -> Visibility:
    parameters = {"viewer_id": viewer_id, "other_id": other_id}
    visibility: Visibility | None = db.session.scalar(VISIBILITY_STATEMENT, parameters)
    return visibility or "unavailable"


def require_reachable(viewer_id: UUID, other_id: UUID) -> None:
    require_visible(get_visibility(viewer_id, other_id), other_id)


def require_visible(visibility: Visibility, other_id: UUID) -> None:
    if visibility == "hidden":
        raise NotFoundError(f"user_id={other_id} is hidden by a report")
    if visibility == "blocked":
        raise ForbiddenError("blocked", f"a block exists with user_id={other_id}")
    if visibility == "unavailable":
        raise ForbiddenError("user_unavailable", f"user_id={other_id} is not active")
