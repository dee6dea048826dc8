"""The admins' queue of submissions, and what they see of each."""

from datetime import datetime
from uuid import UUID

from flask import Response
from sqlalchemy import Row, and_, exists, func, literal_column, select

from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import FailedBackgroundCheck, HelperSubmission
from waijai.models.media_file import MediaFile
from waijai.models.user import User
from waijai.schemas.helper_profiles import ProfileValues
from waijai.schemas.profile_reviews import (
    ProfileReview,
    RecordedChecks,
    ReviewDecision,
    ReviewQueueItem,
    ReviewQueuePage,
    ReviewQueueQuery,
)
from waijai.schemas.reports import QueueStat
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.common.pagination import fetch_page
from waijai.services.media.media_purposes import build_document_key, list_readable_purposes
from waijai.services.media.media_serving import build_file_response
from waijai.services.media.media_urls import build_media_url
from waijai.services.profiles.helper_submissions import (
    build_current_submission,
    build_submitted_values,
    find_current_submission,
)
from waijai.transactions import transaction

# A submission joins the queue once its video can be played.
QUEUED_CONDITION = and_(
    HelperSubmission.status == "pending",
    # The literal lets the planner use the partial index of suspended users.
    ~exists().where(
        User.id == HelperSubmission.helper_id, User.status == literal_column("'suspended'")
    ),
    ~exists().where(MediaFile.id == HelperSubmission.video_id, MediaFile.status == "converting"),
)
STAGE_CONDITIONS = {
    "review": HelperSubmission.background_check_started_at.is_(None),
    "background_check": HelperSubmission.background_check_started_at.is_not(None),
}
QUEUE_ORDER = (HelperSubmission.submitted_at, HelperSubmission.helper_id)


def compute_review_stat() -> QueueStat:
    totals = _select_queue_totals()
    return QueueStat(count=totals.pending_count, oldest_at=totals.oldest_submitted_at)


def list_queued_profiles(query: ReviewQueueQuery) -> ReviewQueuePage:
    statement = select(HelperSubmission).where(QUEUED_CONDITION, STAGE_CONDITIONS[query.stage])
    rows, next_cursor = fetch_page(statement, QUEUE_ORDER, query, is_descending=False)
    items = [
        ReviewQueueItem(
            helper_id=submission.helper_id,
            display_name=submission.details["display_name"],
            role_type=submission.details["role_type"],
            district=submission.details["district"],
            poster_url=build_media_url(submission.video_id, "poster", "review"),
            submission_number=submission.number,
            submitted_at=submission.submitted_at,
            background_check_started_at=submission.background_check_started_at,
        )
        for submission, *_ in rows
    ]
    return ReviewQueuePage(items=items, next_cursor=next_cursor, **_select_queue_totals()._asdict())


def load_profile_review(helper_id: UUID) -> ProfileReview:
    profile = db.session.get(HelperProfile, helper_id)
    submission = build_current_submission(profile) if profile else None
    if profile is None or submission is None:
        raise NotFoundError(f"helper_id={helper_id} has no submitted profile")
    rows = db.session.execute(
        select(HelperSubmission, User.email)
        .outerjoin(User, User.id == HelperSubmission.admin_id)
        .where(HelperSubmission.helper_id == helper_id, HelperSubmission.decided_at.is_not(None))
        .order_by(HelperSubmission.number.desc())
    ).all()
    decided_submissions = [decided for decided, _ in rows]
    return ProfileReview(
        helper_id=helper_id,
        verify_status=profile.verify_status,
        submission=submission,
        recorded_checks=(
            RecordedChecks.model_validate(find_current_submission(profile))
            if submission.background_check_started_at
            else None
        ),
        previous_values=_find_previous_values(decided_submissions, submission.submission_number),
        decisions=[_build_decision(decided, admin_email) for decided, admin_email in rows],
        background_check_failed_at=db.session.scalar(
            select(FailedBackgroundCheck.failed_at).filter_by(user_id=helper_id)
        ),
        background_checked_on=profile.background_checked_on,
        work_permit_expires_on=profile.work_permit_expires_on,
        pending_count=compute_review_stat().count,
    )


def serve_document(admin: User, document_id: UUID) -> Response:
    """Serve a submitted ID or work permit, and log the view."""
    owner_id = db.session.scalar(
        select(MediaFile.owner_id)
        .filter_by(id=document_id, erase_after=None)
        .where(MediaFile.purpose.in_(list_readable_purposes("admin")))
    )
    if owner_id is None:
        raise NotFoundError(f"document_id={document_id} is not part of a submitted profile")
    with transaction():
        record_audit_entry(admin, "document_viewed", owner_id)
    return build_file_response(build_document_key(document_id), "image/jpeg", "no-store")


def _select_queue_totals() -> Row[int, datetime, int]:
    is_unreviewed = STAGE_CONDITIONS["review"]
    statement = select(
        func.count().filter(is_unreviewed).label("pending_count"),
        func.min(HelperSubmission.submitted_at).filter(is_unreviewed).label("oldest_submitted_at"),
        func.count().filter(~is_unreviewed).label("background_check_count"),
    )
    return db.session.execute(statement.where(QUEUED_CONDITION)).one()


def _find_previous_values(
    decided_submissions: list[HelperSubmission], current_number: int
) -> ProfileValues | None:
    earlier = [item for item in decided_submissions if item.number < current_number]
    previous = max(earlier, key=lambda item: (item.status == "approved", item.number), default=None)
    return build_submitted_values(previous) if previous else None


def _build_decision(submission: HelperSubmission, admin_email: str | None) -> ReviewDecision:
    assert submission.decided_at is not None
    return ReviewDecision(
        submission_number=submission.number,
        status=submission.status,
        decided_at=submission.decided_at,
        admin_email=admin_email,
        rejection_reason=submission.rejection_reason,
        note=submission.note,
        background_checked_on=submission.background_checked_on,
        work_permit_expires_on=submission.work_permit_expires_on,
    )
