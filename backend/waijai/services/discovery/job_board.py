"""The posts that a helper sees: open posts of subscribers who are visible to her."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, literal_column, select

from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.job_post import JobPost
from waijai.models.user import User
from waijai.schemas.job_posts import (
    JobBoardFilters,
    JobBoardPage,
    JobBoardPost,
    JobBoardQuery,
    JobPostResponse,
)
from waijai.services.access.entitlements import build_subscriber_condition
from waijai.services.access.visibility import build_visible_condition
from waijai.services.common.pagination import fetch_page
from waijai.services.discovery.job_answers import build_answered_condition

# The family's rows are scalar subqueries. With joins, a selective filter makes PostgreSQL read
# every family; without them it reads posts newest first and stops at the end of the page.
FAMILY_PROFILE = select(FamilyProfile).where(FamilyProfile.user_id == JobPost.family_id)


def build_board_statement(helper_id: UUID) -> Select[*tuple[Any, ...]]:
    is_family_visible = (
        select(build_visible_condition(helper_id))
        .where(User.id == JobPost.family_id)
        .scalar_subquery()
    )
    return select(
        *(getattr(JobPost, field_name) for field_name in JobPostResponse.model_fields),
        FAMILY_PROFILE.with_only_columns(FamilyProfile.display_name).label("family_name"),
        FAMILY_PROFILE.with_only_columns(FamilyProfile.household_note).label("household_note"),
        build_answered_condition(helper_id).label("is_answered"),
    ).where(
        # The value is a literal, since a prepared statement uses a partial index only with one.
        JobPost.status == literal_column("'open'"),
        build_subscriber_condition(JobPost.family_id),
        is_family_visible,
    )


def fetch_board_posts(helper: User, query: JobBoardQuery) -> JobBoardPage:
    statement = build_board_statement(helper.id).where(*build_board_conditions(query))
    if query.family_id is not None:
        statement = statement.where(JobPost.family_id == query.family_id)
    rows, next_cursor = fetch_page(statement, [JobPost.created_at, JobPost.id], query)
    items = [JobBoardPost.model_validate(row._asdict()) for row in rows]
    return JobBoardPage(items=items, next_cursor=next_cursor)


def get_board_post(helper: User, job_post_id: UUID) -> JobBoardPost:
    statement = build_board_statement(helper.id).where(JobPost.id == job_post_id)
    row = db.session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError(f"job_post_id={job_post_id} is not on the job board")
    return JobBoardPost.model_validate(row._asdict())


def build_board_conditions(query: JobBoardFilters) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if query.districts:
        conditions.append(JobPost.district.in_(query.districts))
    if query.tasks:
        conditions.append(JobPost.tasks.overlap(query.tasks))
    if query.live_in != "either":
        conditions.append(JobPost.live_in.in_([query.live_in, "either"]))
    if query.salary_min is not None:
        conditions.append(JobPost.salary_max >= query.salary_min)
    return conditions
