"""Approval, rejection and deferral of a helper's current submission."""

from datetime import date
from typing import NoReturn
from uuid import UUID

from sqlalchemy import delete, select, update

from waijai.clock import get_bangkok_date, get_current_time
from waijai.enums import RejectionReason, SubmissionStatus
from waijai.errors import ConflictError, InvalidInputError, NotFoundError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import FailedBackgroundCheck, HelperSubmission
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.user import User
from waijai.schemas.me import MeUpdatedEvent
from waijai.schemas.profile_reviews import (
    ApprovalInput,
    ChecklistInput,
    RejectionInput,
    ReviewDecisionResult,
)
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.notifications.notifications import create_notification
from waijai.services.profiles.helper_submissions import (
    copy_reviewed_fields,
    erase_superseded_files,
    find_approved_submission,
    find_current_submission,
)
from waijai.services.profiles.listing_events import publish_listing_change
from waijai.services.profiles.profile_reviews import QUEUE_ORDER, QUEUED_CONDITION, STAGE_CONDITIONS
from waijai.transactions import transaction

MAX_BACKGROUND_CHECK_AGE_DAYS = 365


def lock_submitted_profile(_admin: User, helper_id: UUID) -> HelperProfile:
    profile = db.session.get(HelperProfile, helper_id, with_for_update=True)
    if profile is None or profile.video_id is None:
        raise NotFoundError(f"helper_id={helper_id} has no submitted profile")
    return profile


@transaction()
def approve_submission(
    admin: User, profile: HelperProfile, approval: ApprovalInput
) -> ReviewDecisionResult:
    earlier = _find_own_decision(admin, profile, approval.submission_number, "approved")
    if (
        earlier is not None
        and approval.background_checked_on == earlier.background_checked_on
        and approval.work_permit_expires_on in (None, earlier.work_permit_expires_on)
    ):
        return _build_result()
    _validate_check_date(profile, approval.background_checked_on)
    submission = _get_queued_submission(profile, approval.submission_number)
    expires_on = _resolve_permit_expiry(profile, submission, approval)

    outcome = _get_approval_outcome(profile)
    for record in (submission, profile):
        record.is_name_matched = True
        record.background_checked_on = approval.background_checked_on
        record.work_permit_expires_on = expires_on
    copy_reviewed_fields(submission, profile)
    _name_unnamed_agreements(profile)
    _record_decision(admin, profile, submission, "approved")
    profile.verify_status = "approved"
    profile.reviewed_at = submission.decided_at
    db.session.execute(delete(FailedBackgroundCheck).filter_by(user_id=profile.user_id))
    erase_superseded_files(profile)
    create_notification(profile.user_id, "profile_approved", data={"outcome": outcome})
    publish_listing_change(profile.user_id)
    record_audit_entry(admin, "profile_approved", profile.user_id)
    return _build_result()


@transaction()
def defer_submission(
    admin: User, profile: HelperProfile, checklist: ChecklistInput
) -> ReviewDecisionResult:
    """Store the permit's expiry, and let the submission wait for its background check."""
    submission = _get_queued_submission(profile, checklist.submission_number)
    submission.work_permit_expires_on = _resolve_permit_expiry(profile, submission, checklist)
    if submission.background_check_started_at is None:
        submission.background_check_started_at = get_current_time()
        publish_event(profile.user_id, MeUpdatedEvent())
        record_audit_entry(admin, "background_check_started", profile.user_id)
    return _build_result()


@transaction()
def reject_submission(
    admin: User, profile: HelperProfile, rejection: RejectionInput
) -> ReviewDecisionResult:
    earlier = _find_own_decision(admin, profile, rejection.submission_number, "rejected")
    if earlier and (earlier.rejection_reason, earlier.note) == (rejection.reason, rejection.note):
        return _build_result()
    submission = _get_queued_submission(profile, rejection.submission_number)
    _record_rejection(admin, profile, submission, rejection.reason, rejection.note)
    record_audit_entry(admin, "profile_rejected", profile.user_id)
    return _build_result()


def reject_failed_video(profile: HelperProfile, video_id: UUID) -> None:
    """Reject the locked profile's pending submission if it has the video."""
    submission = find_current_submission(profile)
    if submission and submission.status == "pending" and submission.video_id == video_id:
        _record_rejection(None, profile, submission, "video_unclear", None)


def _find_own_decision(
    admin: User, profile: HelperProfile, submission_number: int, status: SubmissionStatus
) -> HelperSubmission | None:
    """Return the submission if `admin` already gave it `status`, as in a retried request."""
    statement = select(HelperSubmission).filter_by(
        helper_id=profile.user_id, number=submission_number, status=status, admin_id=admin.id
    )
    return db.session.scalar(statement)


def _get_queued_submission(profile: HelperProfile, submission_number: int) -> HelperSubmission:
    statement = select(HelperSubmission).filter_by(
        helper_id=profile.user_id, number=submission_number
    )
    submission = db.session.scalar(statement.where(QUEUED_CONDITION))
    if submission is None:
        raise ConflictError("stale_submission", f"{submission_number=} is not awaiting review")
    return submission


def _validate_check_date(profile: HelperProfile, checked_on: date) -> None:
    """The recorded date stays valid at any age, since a re-approval need not repeat the check."""
    age_days = (get_bangkok_date() - checked_on).days
    is_recent = 0 <= age_days <= MAX_BACKGROUND_CHECK_AGE_DAYS
    if not is_recent and checked_on != profile.background_checked_on:
        _raise_field_error(
            "backgroundCheckedOn", f"{age_days=} is outside 0 to {MAX_BACKGROUND_CHECK_AGE_DAYS}"
        )


def _resolve_permit_expiry(
    profile: HelperProfile, submission: HelperSubmission, checklist: ChecklistInput
) -> date | None:
    if checklist.is_work_permit_waived:
        return None
    # A deferral stores its expiry on the submission.
    expires_on = checklist.work_permit_expires_on or submission.work_permit_expires_on
    recorded_expires_on = profile.work_permit_expires_on
    if expires_on is None:
        approved = find_approved_submission(profile)
        if submission.work_permit_id not in (None, approved.work_permit_id if approved else None):
            _raise_field_error("workPermitExpiresOn", "a new work permit needs its expiry")
        return recorded_expires_on
    if expires_on < get_bangkok_date() and expires_on != recorded_expires_on:
        _raise_field_error("workPermitExpiresOn", f"expires_on={expires_on} is in the past")
    return expires_on


def _raise_field_error(field_name: str, message: str) -> NoReturn:
    raise InvalidInputError("invalid_input", message, {field_name: [message]})


def _get_approval_outcome(profile: HelperProfile) -> str:
    if profile.is_paused:
        return "paused"
    return "updated" if profile.verify_status == "approved" else "listed"


def _record_rejection(
    admin: User | None,
    profile: HelperProfile,
    submission: HelperSubmission,
    reason: RejectionReason,
    note: str | None,
) -> None:
    submission.rejection_reason = profile.rejection_reason = reason
    submission.note = profile.review_note = note
    # A deferral may have stored an expiry, which only an approval confirms.
    submission.work_permit_expires_on = None
    _record_decision(admin, profile, submission, "rejected")
    if reason == "background_check_failed":
        _record_failed_check(profile, submission)
    outcome = "unchanged"
    if profile.verify_status != "approved":
        outcome = "unlisted"
        profile.verify_status = "rejected"
        profile.reviewed_at = submission.decided_at
    data = {"outcome": outcome, "rejectionReason": reason}
    create_notification(profile.user_id, "profile_rejected", data=data)


def _record_failed_check(profile: HelperProfile, submission: HelperSubmission) -> None:
    """Withdraw an earlier approval too, since it tells families that the check was clear."""
    db.session.merge(
        FailedBackgroundCheck(user_id=profile.user_id, failed_at=submission.decided_at)
    )
    publish_listing_change(profile.user_id)
    profile.verify_status = "rejected"
    profile.background_checked_on = None
    copy_reviewed_fields(submission, profile)
    erase_superseded_files(profile)


def _name_unnamed_agreements(profile: HelperProfile) -> None:
    """Complete the terms that were stored while the helper had no approved name."""
    hire_ids = select(Hire.id).filter_by(helper_id=profile.user_id)
    db.session.execute(
        update(HireTerms)
        .where(HireTerms.hire_id.in_(hire_ids), HireTerms.helper_name.is_(None))
        .values(helper_name=profile.display_name)
    )


def _record_decision(
    admin: User | None,
    profile: HelperProfile,
    submission: HelperSubmission,
    status: SubmissionStatus,
) -> None:
    submission.status = status
    submission.decided_at = get_current_time()
    submission.admin_id = admin.id if admin else None
    profile.version += 1
    publish_event(profile.user_id, MeUpdatedEvent())


def _build_result() -> ReviewDecisionResult:
    statement = (
        select(HelperSubmission.helper_id)
        .where(QUEUED_CONDITION, STAGE_CONDITIONS["review"])
        .order_by(*QUEUE_ORDER)
    )
    return ReviewDecisionResult(next_helper_id=db.session.scalar(statement.limit(1)))
