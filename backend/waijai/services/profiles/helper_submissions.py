"""A helper's submissions, and how they relate to her profile.

`HelperProfile` holds what families may see. Until the first approval it mirrors the current
submission. After that, its reviewed fields change only when a submission is approved.
"""

from uuid import UUID

from sqlalchemy import select

from waijai.clock import get_bangkok_date
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.media_file import MediaFile
from waijai.schemas.helper_profiles import HelperDetails, ProfileSubmission, ProfileValues
from waijai.services.media.helper_media import schedule_erasure
from waijai.services.media.media_purposes import PROFILE_PURPOSES, build_document_key
from waijai.services.media.media_uploads import build_review_video

# These are the fields that an admin verifies. Every other field applies as soon as it is saved.
REVIEWED_FIELDS = {"display_name", "birth_year", "video_id", "document_id", "work_permit_id"}
UNREVIEWED_FIELDS = set(HelperDetails.model_fields) - REVIEWED_FIELDS


def find_current_submission(profile: HelperProfile) -> HelperSubmission | None:
    return db.session.get(HelperSubmission, (profile.user_id, profile.submission_number))


def find_approved_submission(profile: HelperProfile) -> HelperSubmission | None:
    """Return the submission whose reviewed fields families see."""
    if profile.verify_status != "approved":
        return None
    statement = select(HelperSubmission).filter_by(helper_id=profile.user_id, status="approved")
    return db.session.scalar(statement.order_by(HelperSubmission.number.desc()).limit(1))


def build_submitted_values(submission: HelperSubmission) -> ProfileValues:
    return ProfileValues(
        **submission.details,
        video_id=submission.video_id,
        document_id=submission.document_id,
        work_permit_id=submission.work_permit_id,
    )


def build_current_values(profile: HelperProfile, submission: HelperSubmission) -> ProfileValues:
    """Combine the reviewed fields of `submission` with the other fields of `profile`."""
    unreviewed_values = {name: getattr(profile, name) for name in UNREVIEWED_FIELDS}
    return build_submitted_values(submission).model_copy(update=unreviewed_values)


def build_current_submission(profile: HelperProfile) -> ProfileSubmission | None:
    submission = find_current_submission(profile)
    video = db.session.get(MediaFile, submission.video_id) if submission else None
    if submission is None or video is None:
        return None
    values = build_current_values(profile, submission)
    return ProfileSubmission(
        **dict(values),
        submission_number=submission.number,
        submitted_at=submission.submitted_at,
        background_check_started_at=(
            submission.background_check_started_at if submission.status == "pending" else None
        ),
        status=submission.status,
        age=get_bangkok_date().year - values.birth_year,
        video=build_review_video(video),
    )


def copy_reviewed_fields(submission: HelperSubmission, profile: HelperProfile) -> None:
    profile.display_name = submission.details["display_name"]
    profile.birth_year = submission.details["birth_year"]
    profile.video_id = submission.video_id
    profile.video_seconds = db.session.scalar(
        select(MediaFile.duration_seconds).filter_by(id=submission.video_id)
    )
    profile.id_doc_path = build_document_key(submission.document_id)


def erase_superseded_files(profile: HelperProfile) -> None:
    """Erase the profile files of neither the current nor the approved submission."""
    used_ids: list[UUID] = [
        file_id
        for submission in (find_current_submission(profile), find_approved_submission(profile))
        if submission is not None
        for file_id in (submission.video_id, submission.document_id, submission.work_permit_id)
        if file_id is not None
    ]
    schedule_erasure(
        MediaFile.owner_id == profile.user_id,
        MediaFile.purpose.in_(PROFILE_PURPOSES),
        MediaFile.erase_after.is_(None),
        MediaFile.id.not_in(used_ids),
    )
