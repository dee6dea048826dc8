"""Creates sample helpers with a video and an ID photo, for the seed and for browser tests."""

from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from dev.accounts import create_sample_user
from waijai.clock import get_bangkok_date, get_current_time
from waijai.context import get_adapters
from waijai.enums import UiLanguage, VerifyStatus
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.media_file import MediaFile, MediaPurpose
from waijai.models.user import User
from waijai.schemas.helper_profiles import HelperDetails
from waijai.services.media.media_purposes import build_document_key, build_rendition_key
from waijai.services.media.video_files import RENDITION_FILE_NAMES

RENDERED_DIRECTORY = Path(__file__).parent / "sample_media" / "rendered"
SAMPLE_VIDEO_SECONDS = 16


def create_sample_helper(
    username: str,
    display_name: str,
    *,
    language: UiLanguage = "th",
    verify_status: VerifyStatus = "approved",
    portrait_number: int = 1,
    submitted_at: datetime | None = None,
    **profile_values: Any,
) -> User:
    """`profile_values` override `HelperProfile` columns. A "draft" helper has an empty profile."""
    user = create_sample_user(username, "helper", language)
    if verify_status == "draft":
        return user

    values = {
        "display_name": display_name,
        "birth_year": 1992,
        "role_type": "both",
        "skills": ["toddler_care", "thai_cooking", "cleaning"],
        "languages": [language],
        "experience_years": 6,
        "salary_thb": 16_000,
        "live_in": "no",
        "district": "1039",
        "bg_consent": True,
        **_store_sample_media(user, RENDERED_DIRECTORY / f"{portrait_number:02}"),
        **_build_review_values(verify_status),
        **profile_values,
    }
    profile = db.session.get_one(HelperProfile, user.id)
    for column_name, value in values.items():
        setattr(profile, column_name, value)
    db.session.add(build_sample_submission(profile, submitted_at))
    db.session.flush()
    return user


def build_sample_submission(
    profile: HelperProfile, submitted_at: datetime | None
) -> HelperSubmission:
    """Build the submission and decision that lead to `profile`, which is not a draft."""
    decided_at = None if profile.verify_status == "pending" else profile.reviewed_at
    default_time = decided_at - timedelta(days=1) if decided_at else get_current_time()
    return HelperSubmission(
        helper_id=profile.user_id,
        number=profile.submission_number,
        details={name: getattr(profile, name) for name in HelperDetails.model_fields},
        video_id=profile.video_id,
        document_id=UUID(Path(str(profile.id_doc_path)).stem),
        submitted_at=submitted_at or default_time,
        status=profile.verify_status,
        decided_at=decided_at,
        rejection_reason=profile.rejection_reason,
        note=profile.review_note,
        background_checked_on=profile.background_checked_on,
        work_permit_expires_on=profile.work_permit_expires_on,
    )


def _store_sample_media(user: User, directory: Path) -> dict[str, Any]:
    storage = get_adapters().media_storage
    video_id = _add_media_file(user, "profile_video", SAMPLE_VIDEO_SECONDS)
    for rendition, file_name in RENDITION_FILE_NAMES.items():
        storage.save_file(build_rendition_key(video_id, rendition), directory / file_name)
    document_key = build_document_key(_add_media_file(user, "profile_document", None))
    storage.save_file(document_key, directory / "document.jpg")
    return {
        "video_id": video_id,
        "video_seconds": SAMPLE_VIDEO_SECONDS,
        "id_doc_path": document_key,
    }


def _add_media_file(user: User, purpose: MediaPurpose, duration_seconds: int | None) -> UUID:
    media_file = MediaFile(
        id=uuid4(),
        owner_id=user.id,
        purpose=purpose,
        status="ready",
        duration_seconds=duration_seconds,
    )
    db.session.add(media_file)
    return media_file.id


def _build_review_values(verify_status: VerifyStatus) -> dict[str, Any]:
    values: dict[str, Any] = {"verify_status": verify_status, "submission_number": 1}
    if verify_status == "pending":
        return values
    values["reviewed_at"] = get_current_time() - timedelta(days=2)
    if verify_status == "approved":
        return values | {"background_checked_on": get_bangkok_date(values["reviewed_at"])}
    return values | {
        "rejection_reason": "id_unreadable",
        "review_note": "Glare hides the name on your ID. Please retake the photo in daylight, "
        "with all four corners showing.",
    }
