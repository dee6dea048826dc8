"""A family's own job posts."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from waijai.enums import JobPostStatus
from waijai.errors import ConflictError, NotFoundError
from waijai.extensions import db
from waijai.models.job_post import JobPost
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.job_posts import (
    JobPostInput,
    JobPostPage,
    JobPostResponse,
    NewJobPostInput,
    OwnJobPost,
)
from waijai.services.access.entitlements import require_entitlement
from waijai.services.common.pagination import Pager
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.common.text_masking import mask_contact_details
from waijai.services.discovery.job_answers import build_answer_count
from waijai.services.discovery.job_board import get_board_post
from waijai.transactions import transaction

MAX_OPEN_POST_COUNT = 10
# The limit bounds deleting and posting again, which would keep a post first on the job board.
NEW_POST_RATE_LIMIT = "20/day"

FAMILY_ID = bindparam("family_id", type_=User.id.type)
OWN_POST_PAGER = Pager(
    select(
        *(getattr(JobPost, field_name) for field_name in JobPostResponse.model_fields),
        build_answer_count(FAMILY_ID).label("answer_count"),
    ).where(JobPost.family_id == FAMILY_ID),
    [JobPost.created_at, JobPost.id],
)


def get_visible_job_post(user: User, job_post_id: UUID) -> JobPost:
    """Return a family's own post, a post on the helper's job board, or any post for an admin.

    A key-share lock keeps a board post from being deleted until the transaction ends.
    """
    if user.role == "family":
        return get_own_job_post(user, job_post_id)
    lock_options = {"read": True, "key_share": True}
    job_post = db.session.get(JobPost, job_post_id, with_for_update=lock_options)
    if job_post is None:
        raise NotFoundError(f"job_post_id={job_post_id} does not exist")
    if user.role == "helper":
        get_board_post(user, job_post_id)
    return job_post


def get_own_job_post(user: User, job_post_id: UUID, *, is_locked: bool = False) -> JobPost:
    lock_options = {"key_share": True} if is_locked else None
    job_post = db.session.get(JobPost, job_post_id, with_for_update=lock_options)
    if job_post is None or job_post.family_id != user.id:
        raise NotFoundError(f"job_post_id={job_post_id} does not exist")
    return job_post


def lock_own_job_post(user: User, job_post_id: UUID) -> JobPost:
    return get_own_job_post(user, job_post_id, is_locked=True)


def fetch_own_job_posts(user: User, query: PageQuery) -> JobPostPage:
    rows, next_cursor = OWN_POST_PAGER.fetch_page(query, {"family_id": user.id})
    items = [OwnJobPost.model_validate(row._asdict()) for row in rows]
    return JobPostPage(items=items, next_cursor=next_cursor)


@transaction()
def add_job_post(user: User, post_input: NewJobPostInput) -> JobPost:
    values = _build_stored_values(post_input)
    statement = insert(JobPost).values(family_id=user.id, **values).on_conflict_do_nothing()
    if db.session.scalar(statement.returning(JobPost.id)) is not None:
        _require_open_post_capacity(user, post_input.id)
        consume_rate_limit(
            NEW_POST_RATE_LIMIT, "job_posts", str(user.id), error_code="daily_post_limit"
        )
    job_post = get_own_job_post(user, post_input.id)
    require_identical_retry(post_input.id, job_post, {"family_id": user.id}, values)
    return job_post


@transaction()
def edit_job_post(job_post: JobPost, post_input: JobPostInput) -> JobPost:
    values = _build_stored_values(post_input)
    for field_name in ("title", "schedule", "description"):
        if values[field_name] != getattr(job_post, field_name):
            values[f"{field_name}_translations"] = {}
    for field_name, value in values.items():
        setattr(job_post, field_name, value)
    return job_post


@transaction()
def change_job_post_status(user: User, job_post: JobPost, status: JobPostStatus) -> JobPost:
    """Close or reopen the post. Closing is always free."""
    if status == "open":
        require_entitlement(user)
        if job_post.status != "open":
            _require_open_post_capacity(user, job_post.id)
    job_post.status = status
    return job_post


@transaction()
def delete_own_job_post(job_post: JobPost) -> None:
    db.session.delete(job_post)


def _build_stored_values(post_input: JobPostInput) -> dict[str, Any]:
    description = mask_contact_details(post_input.description)
    return post_input.model_dump(by_alias=False) | {"description": description}


def _require_open_post_capacity(family: User, job_post_id: UUID) -> None:
    """Check that `job_post_id` may open. The lock orders the family's concurrent requests."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"job_posts:{family.id}"))))
    statement = select(func.count()).where(
        JobPost.family_id == family.id, JobPost.status == "open", JobPost.id != job_post_id
    )
    if db.session.execute(statement).scalar_one() >= MAX_OPEN_POST_COUNT:
        message = f"the family has MAX_OPEN_POST_COUNT={MAX_OPEN_POST_COUNT} open posts"
        raise ConflictError("open_post_limit", message)
