"""The admins' queue of submitted profiles, and their decisions."""

from uuid import UUID

from flask import Response
from sqlalchemy import and_, exists, func, literal_column, select

from waijai.clock import get_current_time
from waijai.enums import NotificationKind, RejectionReason, VerifyStatus
from waijai.errors import ConflictError, NotFoundError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.media_file import MediaFile
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.me import MeUpdatedEvent
from waijai.schemas.profile_reviews import (
    ApprovalInput,
    ProfileReview,
    RejectionInput,
    ReviewDecisionResult,
    ReviewQueueItem,
    ReviewQueuePage,
)
from waijai.services.audit import record_audit_entry
from waijai.services.helper_media import build_document_key
from waijai.services.helper_profiles import build_submission
from waijai.services.media_serving import build_file_response
from waijai.services.media_urls import build_media_url
from waijai.services.notifications import create_notification
from waijai.services.pagination import fetch_page

# A submission joins the queue once its video can be played.
QUEUED_CONDITION = and_(
    HelperProfile.verify_status == "pending",
    # The literal lets the planner use the partial index of suspended users.
    ~exists().where(User.id == HelperProfile.user_id, User.status == literal_column("'suspended'")),
    ~exists().where(MediaFile.id == HelperProfile.video_id, MediaFile.status == "converting"),
)
QUEUE_ORDER = (HelperProfile.submitted_at, HelperProfile.user_id)
QUEUE_STATEMENT = select(
    HelperProfile.user_id.label("helper_id"),
    HelperProfile.display_name,
    HelperProfile.role_type,
    HelperProfile.district,
    HelperProfile.video_id,
    HelperProfile.submission_number,
    HelperProfile.submitted_at.label("queued_at"),
).where(QUEUED_CONDITION)
TOTALS_STATEMENT = select(func.count(), func.min(HelperProfile.submitted_at)).where(
    QUEUED_CONDITION
)
OLDEST_STATEMENT = (
    select(HelperProfile.user_id).where(QUEUED_CONDITION).order_by(*QUEUE_ORDER).limit(1)
)


def list_queued_profiles(query: PageQuery) -> ReviewQueuePage:
    rows, next_cursor = fetch_page(QUEUE_STATEMENT, QUEUE_ORDER, query, is_descending=False)
    pending_count, oldest_submitted_at = db.session.execute(TOTALS_STATEMENT).one()
    items = [
        ReviewQueueItem(
            helper_id=row.helper_id,
            display_name=row.display_name,
            role_type=row.role_type,
            district=row.district,
            poster_url=build_media_url(row.video_id, "poster", "review"),
            submission_number=row.submission_number,
            submitted_at=row.queued_at,
        )
        for row in rows
    ]
    return ReviewQueuePage(
        items=items,
        next_cursor=next_cursor,
        pending_count=pending_count,
        oldest_submitted_at=oldest_submitted_at,
    )


def lock_submitted_profile(_admin: User, helper_id: UUID) -> HelperProfile:
    profile = db.session.get(HelperProfile, helper_id, with_for_update=True)
    if profile is None or profile.video_id is None:
        raise NotFoundError(f"helper_id={helper_id} has no submitted profile")
    return profile


def load_profile_review(helper_id: UUID) -> ProfileReview:
    profile = db.session.get(HelperProfile, helper_id)
    submission = build_submission(profile) if profile else None
    if profile is None or submission is None:
        raise NotFoundError(f"helper_id={helper_id} has no submitted profile")
    return ProfileReview(
        helper_id=helper_id,
        verify_status=profile.verify_status,
        submission=submission,
        pending_count=db.session.execute(TOTALS_STATEMENT).one()[0],
    )


def serve_document(admin: User, document_id: UUID) -> Response:
    """Serve a submitted ID photo, and log the view."""
    owner_id = db.session.scalar(
        select(MediaFile.owner_id).filter_by(id=document_id, kind="document", erase_after=None)
    )
    if owner_id is None:
        raise NotFoundError(f"document_id={document_id} is not part of a submitted profile")
    record_audit_entry(admin, "document_viewed", owner_id)
    db.session.commit()
    return build_file_response(build_document_key(document_id), "image/jpeg", "no-store")


def approve_submission(
    admin: User, profile: HelperProfile, approval: ApprovalInput
) -> ReviewDecisionResult:
    if not _is_repeated_decision(profile, approval.submission_number, "approved"):
        _require_queued(profile, approval.submission_number)
        profile.background_checked_on = approval.background_checked_on
        profile.work_permit_expires_on = approval.work_permit_expires_on
        _record_decision(profile, "approved", "profile_approved")
        record_audit_entry(admin, "profile_approved", profile.user_id)
    return _commit_decision()


def reject_submission(
    admin: User, profile: HelperProfile, rejection: RejectionInput
) -> ReviewDecisionResult:
    if not _is_repeated_decision(profile, rejection.submission_number, "rejected"):
        _require_queued(profile, rejection.submission_number)
        record_rejection(profile, rejection.reason, rejection.note)
        record_audit_entry(admin, "profile_rejected", profile.user_id)
    return _commit_decision()


def record_rejection(profile: HelperProfile, reason: RejectionReason, note: str | None) -> None:
    """Reject the locked profile and notify its owner. The caller commits."""
    profile.rejection_reason = reason
    profile.review_note = note
    _record_decision(profile, "rejected", "profile_rejected")


def _is_repeated_decision(
    profile: HelperProfile, submission_number: int, status: VerifyStatus
) -> bool:
    return profile.submission_number == submission_number and profile.verify_status == status


def _require_queued(profile: HelperProfile, submission_number: int) -> None:
    statement = select(HelperProfile.user_id).where(
        HelperProfile.user_id == profile.user_id, QUEUED_CONDITION
    )
    if profile.submission_number != submission_number or db.session.scalar(statement) is None:
        raise ConflictError("stale_submission", f"{submission_number=} is not awaiting review")


def _record_decision(profile: HelperProfile, status: VerifyStatus, kind: NotificationKind) -> None:
    profile.verify_status = status
    profile.reviewed_at = get_current_time()
    create_notification(profile.user_id, kind)
    publish_event(profile.user_id, MeUpdatedEvent())


def _commit_decision() -> ReviewDecisionResult:
    next_helper_id = db.session.scalar(OLDEST_STATEMENT)
    db.session.commit()
    return ReviewDecisionResult(next_helper_id=next_helper_id)
