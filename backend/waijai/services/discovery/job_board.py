"""The posts that a helper sees: open posts of subscribers who are visible to her."""

from collections.abc import Callable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    any_,
    bindparam,
    literal,
    literal_column,
    select,
)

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
from waijai.services.access.visibility import UserIdExpression, build_visible_condition
from waijai.services.common.pagination import Pager
from waijai.services.discovery.job_answers import build_answered_condition

# The family's rows are scalar subqueries. With joins, a selective filter makes PostgreSQL read
# every family; without them it reads posts newest first and stops at the end of the page.
FAMILY_PROFILE = select(FamilyProfile).where(FamilyProfile.user_id == JobPost.family_id)
# `CONDITION_BUILDERS` builds the condition of each filter of `JobBoardQuery` from its parameter.
CONDITION_BUILDERS: dict[str, Callable[[BindParameter[Any]], ColumnElement[bool]]] = {
    "districts": lambda values: JobPost.district == any_(values),
    "tasks": JobPost.tasks.overlap,
    "live_in": lambda value: JobPost.live_in.in_([value, literal("either")]),
    "salary_min": lambda value: JobPost.salary_max >= value,
    "family_id": lambda value: JobPost.family_id == value,
}


def build_board_statement(helper_id: UserIdExpression) -> Select[*tuple[Any, ...]]:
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


BOARD_STATEMENT = build_board_statement(bindparam("helper_id", type_=User.id.type))
POST_STATEMENT = BOARD_STATEMENT.where(JobPost.id == bindparam("job_post_id"))


def fetch_board_posts(helper: User, query: JobBoardQuery) -> JobBoardPage:
    filter_parameters = _build_filter_parameters(query)
    rows, next_cursor = _build_pager(*filter_parameters).fetch_page(
        query, {"helper_id": helper.id, **filter_parameters}
    )
    return JobBoardPage(items=[row._asdict() for row in rows], next_cursor=next_cursor)


def get_board_post(helper: User, job_post_id: UUID) -> JobBoardPost:
    parameters = {"helper_id": helper.id, "job_post_id": job_post_id}
    row = db.session.execute(POST_STATEMENT, parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"job_post_id={job_post_id} is not on the job board")
    return JobBoardPost.model_validate(row._asdict())


def build_board_conditions(filters: JobBoardFilters) -> list[ColumnElement[bool]]:
    return [
        CONDITION_BUILDERS[name](bindparam(name, value))
        for name, value in _build_filter_parameters(filters).items()
    ]


def _build_filter_parameters(filters: JobBoardFilters) -> dict[str, Any]:
    """Return the value of each filter that differs from its default, by field name."""
    return filters.model_dump(
        include=set(CONDITION_BUILDERS), exclude_defaults=True, by_alias=False
    )


@cache
def _build_pager(*filter_names: str) -> Pager:
    conditions = [CONDITION_BUILDERS[name](bindparam(name)) for name in filter_names]
    statement = BOARD_STATEMENT.where(*conditions)
    statement = statement.execution_options(needs_custom_plan=bool(filter_names))
    return Pager(statement, [JobPost.created_at, JobPost.id])
