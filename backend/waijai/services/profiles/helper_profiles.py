"""A helper's own profile: saving it and pausing it."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from waijai.clock import get_bangkok_date
from waijai.errors import ConflictError, InvalidInputError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.media_file import MediaPurpose
from waijai.models.user import User
from waijai.schemas.helper_profiles import (
    HelperDetails,
    HelperProfileInput,
    OwnHelperProfile,
    ProfileValues,
)
from waijai.schemas.me import MeUpdatedEvent
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.media.media_uploads import lock_own_file
from waijai.services.profiles.helper_submissions import (
    REVIEWED_FIELDS,
    UNREVIEWED_FIELDS,
    build_current_submission,
    build_current_values,
    copy_reviewed_fields,
    erase_superseded_files,
    find_approved_submission,
    find_current_submission,
)
from waijai.services.profiles.listing_events import publish_listing_change
from waijai.services.profiles.profile_extras import load_profile_extras
from waijai.services.profiles.review_waits import compute_typical_wait_hours
from waijai.transactions import transaction

MIN_WORKING_AGE = 14
# Each change makes every app that holds the helper's card refetch it.
LISTING_CHANGE_RATE_LIMIT = "30/hour"
UPLOAD_PURPOSES: dict[str, MediaPurpose] = {
    "video_id": "profile_video",
    "document_id": "profile_document",
    "work_permit_id": "profile_document",
}


def get_own_profile(user: User) -> OwnHelperProfile:
    return _build_own_profile(db.session.get_one(HelperProfile, user.id))


@transaction()
def submit_profile(user: User, values: HelperProfileInput) -> OwnHelperProfile:
    profile = lock_own_profile(user)
    current = find_current_submission(profile)
    approved = find_approved_submission(profile)
    is_unchanged = current is not None and not _find_changed_fields(profile, current, values)
    if is_unchanged and profile.rejection_reason is None:
        # A retry changes nothing, so its version does not matter.
        return publish_own_profile(profile)
    _validate_experience(profile, values)
    # This precedes the files' validation, since a later save may have erased them.
    if values.version != profile.version:
        raise ConflictError("stale_profile", f"version={values.version} is not {profile.version}")
    for field_name, purpose in UPLOAD_PURPOSES.items():
        _retain_upload(user, field_name, getattr(values, field_name), purpose)
    consume_listing_change_limit(user)

    if current is None or approved is None:
        copy_reviewed_fields(_add_submission(profile, current, values), profile)
        profile.verify_status = "pending"
        profile.reviewed_at = None
    else:
        _revise_approved_profile(profile, current, approved, values)
    for name in UNREVIEWED_FIELDS:
        setattr(profile, name, getattr(values, name))
    profile.bg_consent = values.bg_consent
    profile.rejection_reason = profile.review_note = None
    profile.review_note_translations = {}
    profile.version += 1
    erase_superseded_files(profile)
    publish_listing_change(user.id)
    return publish_own_profile(profile)


@transaction()
def set_profile_paused(user: User, is_paused: bool) -> OwnHelperProfile:
    profile = lock_own_profile(user)
    if profile.is_paused != is_paused:
        # A pause always succeeds. Limiting the resumptions also bounds the number of pauses.
        if not is_paused:
            consume_listing_change_limit(user)
        profile.is_paused = is_paused
        publish_listing_change(user.id)
    return publish_own_profile(profile)


def consume_listing_change_limit(user: User) -> None:
    consume_rate_limit(LISTING_CHANGE_RATE_LIMIT, "listing_changes", str(user.id))


def lock_own_profile(user: User) -> HelperProfile:
    return db.session.get_one(HelperProfile, user.id, with_for_update=True)


def _find_changed_fields(
    profile: HelperProfile, submission: HelperSubmission, values: ProfileValues
) -> set[str]:
    saved_values = build_current_values(profile, submission)
    return {name for name, value in saved_values if getattr(values, name) != value}


def _validate_experience(profile: HelperProfile, values: ProfileValues) -> None:
    birth_year = values.birth_year
    if profile.verify_status == "approved" and profile.birth_year is not None:
        # Families see the new experience beside the approved age until the review.
        birth_year = max(birth_year, profile.birth_year)
    max_years = get_bangkok_date().year - birth_year - MIN_WORKING_AGE
    if values.experience_years > max_years:
        message = f"experience_years={values.experience_years} exceeds {max_years=}"
        raise InvalidInputError("invalid_input", message, {"experienceYears": [message]})


def _retain_upload(
    user: User, field_name: str, file_id: UUID | None, purpose: MediaPurpose
) -> None:
    if file_id is None:
        return
    media_file = lock_own_file(user, file_id, purpose)
    if media_file is None or media_file.status in ("uploading", "failed"):
        message = f"{field_name}={file_id} is not a usable upload"
        raise InvalidInputError("invalid_input", message, {to_camel(field_name): [message]})
    media_file.erase_after = None


def _revise_approved_profile(
    profile: HelperProfile,
    current: HelperSubmission,
    approved: HelperSubmission,
    values: HelperProfileInput,
) -> None:
    """Queue the changes to reviewed fields, or withdraw them if `values` has none."""
    changed_fields = _find_changed_fields(profile, approved, values) & REVIEWED_FIELDS
    if not changed_fields:
        _supersede_submission(current)
        profile.submission_number = approved.number
    elif current.status == "pending":
        if _find_changed_fields(profile, current, values) & REVIEWED_FIELDS:
            _add_submission(profile, current, values)
    elif values.is_review_confirmed:
        _add_submission(profile, current, values)
    else:
        message = f"changing {sorted(changed_fields)} needs isReviewConfirmed"
        raise ConflictError("review_required", message)


def _add_submission(
    profile: HelperProfile, previous: HelperSubmission | None, values: ProfileValues
) -> HelperSubmission:
    last_number = db.session.scalar(
        select(func.max(HelperSubmission.number)).filter_by(helper_id=profile.user_id)
    )
    submission = HelperSubmission(
        helper_id=profile.user_id,
        number=(last_number or 0) + 1,
        details=values.model_dump(by_alias=False, include=set(HelperDetails.model_fields)),
        video_id=values.video_id,
        document_id=values.document_id,
        work_permit_id=values.work_permit_id,
    )
    if previous is not None and previous.status == "pending":
        # An edit while pending keeps the profile's position in the queue.
        submission.submitted_at = previous.submitted_at
        if not _find_changed_fields(profile, previous, values) & REVIEWED_FIELDS:
            # The checks that an admin has made still hold.
            submission.background_check_started_at = previous.background_check_started_at
            submission.work_permit_expires_on = previous.work_permit_expires_on
        _supersede_submission(previous)
    db.session.add(submission)
    profile.submission_number = submission.number
    return submission


def _supersede_submission(submission: HelperSubmission) -> None:
    if submission.status == "pending":
        submission.status = "superseded"


def publish_own_profile(profile: HelperProfile) -> OwnHelperProfile:
    publish_event(profile.user_id, MeUpdatedEvent())
    return _build_own_profile(profile)


def _build_own_profile(profile: HelperProfile) -> OwnHelperProfile:
    approved = find_approved_submission(profile)
    submission = build_current_submission(profile)
    is_review_started = submission and submission.background_check_started_at
    is_awaiting_review = profile.verify_status == "pending" and not is_review_started
    return OwnHelperProfile(
        version=profile.version,
        verify_status=profile.verify_status,
        is_paused=profile.is_paused,
        submission=submission,
        approved_values=build_current_values(profile, approved) if approved else None,
        extras=load_profile_extras(profile),
        typical_wait_hours=compute_typical_wait_hours() if is_awaiting_review else None,
        reviewed_at=profile.reviewed_at,
        rejection_reason=profile.rejection_reason,
        review_note=profile.review_note,
        background_checked_on=profile.background_checked_on,
        work_permit_expires_on=profile.work_permit_expires_on,
    )
