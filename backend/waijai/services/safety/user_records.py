"""A member's records, as admins see them. Nothing here reads a chat."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, func, select

from waijai.extensions import db
from waijai.models.admin_note import AdminNote
from waijai.models.helper_submission import HelperSubmission
from waijai.models.hire import Hire
from waijai.models.job_post import JobPost
from waijai.models.user import User
from waijai.schemas.admin_users import AdminHire, AdminHirePage, RecordCounts
from waijai.schemas.base import PageQuery
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.common.pagination import fetch_page


def count_records(member: User) -> RecordCounts:
    statement = select(
        _build_count(AdminNote.user_id == member.id).label("notes"),
        _build_count(Hire.build_member_condition(member.id)).label("hires"),
        _build_count(JobPost.family_id == member.id).label("job_posts"),
        _build_count(
            HelperSubmission.helper_id == member.id, HelperSubmission.decided_at.is_not(None)
        ).label("review_decisions"),
    )
    return RecordCounts.model_validate(db.session.execute(statement).one()._asdict())


def fetch_member_hires(member: User, query: PageQuery) -> AdminHirePage:
    other_user_id = Hire.helper_id if member.role == "family" else Hire.family_id
    statement = select(other_user_id.label("other_user_id"), Hire.status, Hire.ended_at).where(
        Hire.build_member_condition(member.id)
    )
    rows, next_cursor = fetch_page(statement, [Hire.started_at, Hire.id], query)
    summaries = load_user_summaries((row.other_user_id for row in rows), is_admin_view=True)
    items = [
        AdminHire.model_validate(row._asdict() | {"other_user": summaries[row.other_user_id]})
        for row in rows
    ]
    return AdminHirePage(items=items, next_cursor=next_cursor)


def _build_count(*conditions: ColumnElement[Any]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()
