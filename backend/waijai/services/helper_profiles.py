"""A helper's own profile: submission, edits and pausing."""

from pathlib import PurePosixPath
from typing import Any
from uuid import UUID

from waijai.clock import get_bangkok_date, get_current_time
from waijai.errors import ConflictError, InvalidInputError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.media_file import MediaFile, MediaKind
from waijai.models.user import User
from waijai.schemas.helper_profiles import (
    HelperDetails,
    HelperProfileInput,
    OwnHelperProfile,
    ProfileSubmission,
)
from waijai.schemas.me import MeUpdatedEvent
from waijai.services.helper_media import build_document_key, schedule_erasure
from waijai.services.media_uploads import build_review_video, lock_own_file

# What an admin verified: a change returns an approved profile to the queue.
REVIEWED_COLUMNS = {"display_name", "birth_year", "video_id", "id_doc_path"}


def get_own_profile(user: User) -> OwnHelperProfile:
    return _build_own_profile(db.session.get_one(HelperProfile, user.id))


def submit_profile(user: User, submission: HelperProfileInput) -> OwnHelperProfile:
    profile = _lock_profile(user)
    video = _retain_upload(user, submission.video_id, "video")
    document = _retain_upload(user, submission.document_id, "document")
    values: dict[str, Any] = {
        **submission.model_dump(by_alias=False, include=set(HelperDetails.model_fields)),
        "video_id": video.id,
        "video_seconds": video.duration_seconds,
        "id_doc_path": build_document_key(document.id),
        "bg_consent": submission.bg_consent,
    }
    changed_columns = {name for name, value in values.items() if getattr(profile, name) != value}
    if _is_review_needed(profile, changed_columns):
        if profile.verify_status == "approved" and not submission.is_review_confirmed:
            names = sorted(changed_columns & REVIEWED_COLUMNS)
            raise ConflictError("review_required", f"changing {names} needs isReviewConfirmed")
        _start_review(profile)
    for name, value in values.items():
        setattr(profile, name, value)

    schedule_erasure(
        MediaFile.owner_id == user.id,
        MediaFile.erase_after.is_(None),
        MediaFile.id.not_in([video.id, document.id]),
    )
    return _commit_profile(profile)


def set_profile_paused(user: User, is_paused: bool) -> OwnHelperProfile:
    profile = _lock_profile(user)
    profile.is_paused = is_paused
    return _commit_profile(profile)


def build_submission(profile: HelperProfile) -> ProfileSubmission | None:
    video = db.session.get(MediaFile, profile.video_id) if profile.video_id else None
    if video is None or profile.id_doc_path is None:
        return None
    details = HelperDetails.model_validate(profile)
    return ProfileSubmission.model_validate(
        {
            **dict(details),
            "submission_number": profile.submission_number,
            "submitted_at": profile.submitted_at,
            "age": get_bangkok_date().year - details.birth_year,
            "video": build_review_video(video),
            "document_id": PurePosixPath(profile.id_doc_path).stem,
        }
    )


def _lock_profile(user: User) -> HelperProfile:
    return db.session.get_one(HelperProfile, user.id, with_for_update=True)


def _retain_upload(user: User, file_id: UUID, kind: MediaKind) -> MediaFile:
    media_file = lock_own_file(user, file_id, kind)
    if media_file is None or media_file.status in ("uploading", "failed"):
        message = f"{kind}_id={file_id} is not a usable upload"
        raise InvalidInputError("invalid_input", message, {f"{kind}Id": [message]})
    media_file.erase_after = None
    return media_file


def _is_review_needed(profile: HelperProfile, changed_columns: set[str]) -> bool:
    if profile.verify_status == "approved":
        return bool(changed_columns & REVIEWED_COLUMNS)
    if profile.verify_status == "pending":
        return bool(changed_columns)
    return True


def _start_review(profile: HelperProfile) -> None:
    # An edit while pending keeps the profile's position in the queue.
    if profile.verify_status != "pending":
        profile.submitted_at = get_current_time()
    profile.verify_status = "pending"
    profile.submission_number += 1
    profile.reviewed_at = None
    profile.rejection_reason = None
    profile.review_note = None
    profile.review_note_translations = {}
    profile.background_checked_on = None
    profile.work_permit_expires_on = None


def _commit_profile(profile: HelperProfile) -> OwnHelperProfile:
    response = _build_own_profile(profile)
    publish_event(profile.user_id, MeUpdatedEvent())
    db.session.commit()
    return response


def _build_own_profile(profile: HelperProfile) -> OwnHelperProfile:
    return OwnHelperProfile(
        verify_status=profile.verify_status,
        is_paused=profile.is_paused,
        submission=build_submission(profile),
        reviewed_at=profile.reviewed_at,
        rejection_reason=profile.rejection_reason,
        review_note=profile.review_note,
        background_checked_on=profile.background_checked_on,
        work_permit_expires_on=profile.work_permit_expires_on,
    )
