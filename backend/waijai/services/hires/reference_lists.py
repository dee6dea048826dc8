"""A user's published references, and who may read them."""

from uuid import UUID

from sqlalchemy import func, select

from waijai.enums import ReferencePart
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.job_post import JobPost
from waijai.models.profile_view import ProfileView
from waijai.models.reference import Reference
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.references import ReferencePage
from waijai.services.access.entitlements import require_entitlement
from waijai.services.access.published_references import IS_PUBLISHED
from waijai.services.access.visibility import require_reachable
from waijai.services.chat.chats import find_pair_chat
from waijai.services.common.pagination import fetch_page
from waijai.services.discovery.helper_cards import get_approved_helper
from waijai.services.discovery.job_board import build_board_statement
from waijai.services.hires.reported_references import serialize_reference, serialize_references


def get_readable_subject_id(viewer: User, user_id: UUID) -> UUID:
    """References are readable by their subject, admins, and whoever sees the profile or post."""
    if viewer.id == user_id or viewer.role == "admin":
        return user_id
    if viewer.role == "family":
        get_approved_helper(viewer, user_id)
        if db.session.get(ProfileView, {"family_id": viewer.id, "helper_id": user_id}) is None:
            require_entitlement(viewer)
        return user_id

    posts = build_board_statement(viewer.id).where(JobPost.family_id == user_id)
    if db.session.execute(posts.limit(1)).first() is None:
        if find_pair_chat(user_id, viewer.id) is None:
            raise NotFoundError(f"user_id={user_id} has no post on the job board")
        require_reachable(viewer.id, user_id)
    return user_id


def get_readable_reference(viewer: User, reference_id: UUID) -> Reference:
    reference = db.session.scalar(select(Reference).filter_by(id=reference_id).where(IS_PUBLISHED))
    if reference is None:
        raise NotFoundError(f"reference_id={reference_id} is not published")
    if viewer.id != reference.author_id:
        get_readable_subject_id(viewer, reference.subject_id)
    return reference


def get_readable_part(part: ReferencePart, viewer: User, reference_id: UUID) -> Reference:
    """`get_readable_reference`, for a reference whose `part` is not withheld from `viewer`."""
    reference = get_readable_reference(viewer, reference_id)
    if serialize_reference(viewer.id, reference).withheld_part == part:
        raise NotFoundError(f"part={part} of reference_id={reference_id} is hidden by a report")
    return reference


def fetch_reference_page(viewer: User, subject_id: UUID, query: PageQuery) -> ReferencePage:
    statement = select(Reference).where(Reference.subject_id == subject_id, IS_PUBLISHED)
    rows, next_cursor = fetch_page(statement, [Reference.published_at, Reference.id], query)
    totals = statement.with_only_columns(func.count(), func.avg(Reference.rating))
    total_count, average_rating = db.session.execute(totals).one()
    return ReferencePage(
        items=serialize_references(viewer.id, [row.Reference for row in rows]),
        next_cursor=next_cursor,
        total_count=total_count,
        average_rating=average_rating,
    )
