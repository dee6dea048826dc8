"""The name under which a reporter sees a reported user: the one at the time of the report."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from waijai.extensions import db
from waijai.models.report import Report
from waijai.schemas.user_summaries import UserSummary
from waijai.services.accounts.user_summaries import load_user_summaries


def load_summaries_for_viewer(
    viewer_id: UUID, is_hidden_by_user_id: Mapping[UUID, bool]
) -> dict[UUID, UserSummary]:
    """`load_user_summaries` for a list that keeps the users whom the viewer reported."""
    summaries = load_user_summaries(is_hidden_by_user_id)
    hidden_ids = [user_id for user_id, is_hidden in is_hidden_by_user_id.items() if is_hidden]
    if not hidden_ids:
        return summaries
    statement = select(Report.target_user_id, Report.target_name).where(
        Report.reporter_id == viewer_id,
        Report.target_user_id.in_(hidden_ids),
        Report.is_hiding_target,
        Report.target_name.is_not(None),
    )
    # The earliest report's name is assigned last.
    for user_id, name in db.session.execute(statement.order_by(Report.created_at.desc())):
        summaries[user_id].display_name = name
    return summaries
