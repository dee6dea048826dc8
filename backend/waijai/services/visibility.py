"""Whether two users may see or reach each other: blocks, reports, suspension and deletion."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, case, exists, select

from waijai.errors import ForbiddenError, NotFoundError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.block import Block
from waijai.models.helper_profile import HelperProfile
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.base import ServerEvent

UserIdExpression = UUID | SQLColumnExpression[UUID]
# "hidden": the viewer reported the other user, who is not told and still sees the viewer.
# "unavailable": the other user is suspended or deleted.
Visibility = Literal["visible", "hidden", "blocked", "unavailable"]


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


VISIBILITY_STATEMENT = select(
    case(
        (build_hidden_condition(bindparam("viewer_id"), User.id), "hidden"),
        (build_blocked_condition(bindparam("viewer_id"), User.id), "blocked"),
        (User.status != "active", "unavailable"),
        else_="visible",
    )
).where(User.id == bindparam("other_id"))


def get_visibility(viewer_id: UUID, other_id: UUID) -> Visibility:
    parameters = {"viewer_id": viewer_id, "other_id": other_id}
    visibility: Visibility | None = db.session.scalar(VISIBILITY_STATEMENT, parameters)
    return visibility or "unavailable"


def require_reachable(viewer_id: UUID, other_id: UUID) -> None:
    visibility = get_visibility(viewer_id, other_id)
    if visibility == "hidden":
        raise NotFoundError(f"user_id={other_id} is hidden by a report")
    if visibility == "blocked":
        raise ForbiddenError("blocked", f"a block exists with user_id={other_id}")
    if visibility == "unavailable":
        raise ForbiddenError("user_unavailable", f"user_id={other_id} is not active")


def publish_pair_event(actor_id: UUID, other_id: UUID, server_event: ServerEvent) -> None:
    """Send to the actor's devices, and to the other user's if that user may see the actor."""
    publish_event(actor_id, server_event)
    if get_visibility(other_id, actor_id) == "visible":
        publish_event(other_id, server_event)
