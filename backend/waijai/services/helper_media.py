"""Where helpers' videos and ID photos are stored, who may fetch them, and their erasure."""

import hmac
from uuid import UUID

from flask import Response
from sqlalchemy import ColumnElement, bindparam, or_, select, update

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.enums import VideoRendition
from waijai.errors import NotFoundError
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.media_file import MediaFile
from waijai.models.user import User
from waijai.schemas.media import MediaQuery
from waijai.services.media_urls import SECONDS_PER_DAY, compute_media_signature
from waijai.services.video_files import RENDITION_FILE_NAMES

PUBLISHED_VIDEO_STATEMENT = (
    select(HelperProfile.video_id)
    .join(User, User.id == HelperProfile.user_id)
    .where(
        HelperProfile.video_id == bindparam("video_id"),
        HelperProfile.verify_status == "approved",
        User.status == "active",
    )
)


def build_rendition_key(video_id: UUID, rendition: VideoRendition) -> str:
    return f"videos/{video_id}-{RENDITION_FILE_NAMES[rendition]}"


def build_source_key(video_id: UUID) -> str:
    return f"sources/{video_id}"


def build_document_key(document_id: UUID) -> str:
    return f"documents/{document_id}.jpg"


def build_retained_condition() -> ColumnElement[bool]:
    """Build the SQL condition that a `MediaFile` row is not due for erasure."""
    return or_(MediaFile.erase_after.is_(None), MediaFile.erase_after > get_current_time())


def build_file_response(key: str, mimetype: str, cache_control: str) -> Response:
    try:
        response = get_adapters().media_storage.build_response(key, mimetype)
    except FileNotFoundError as error:
        raise NotFoundError("the media file does not exist") from error
    response.headers["Cache-Control"] = cache_control
    return response


def build_rendition_response(
    video_id: UUID, rendition: VideoRendition, query: MediaQuery
) -> Response:
    if not _is_signature_valid(video_id, query):
        raise NotFoundError("the signature is invalid or expired")
    if not _is_video_available(video_id, query):
        raise NotFoundError(f"video_id={video_id} is unavailable to audience={query.audience}")
    # Returns the connection to the pool before the transfer.
    db.session.rollback()
    mimetype = "image/jpeg" if rendition == "poster" else "video/mp4"
    key = build_rendition_key(video_id, rendition)
    return build_file_response(key, mimetype, f"private, max-age={SECONDS_PER_DAY}")


def schedule_erasure(*conditions: ColumnElement[bool]) -> None:
    """Make the matching `MediaFile` rows due for erasure. The caller commits."""
    statement = update(MediaFile).where(*conditions).values(erase_after=get_current_time())
    if db.session.scalars(statement.returning(MediaFile.id)).all():
        enqueue_job("erase_expired_media")


def erase_helper_media(user_id: UUID) -> None:
    """Detach the helper's videos and ID photos, and erase them after the caller commits."""
    db.session.execute(
        update(HelperProfile)
        .filter_by(user_id=user_id)
        .values(video_id=None, video_seconds=None, id_doc_path=None)
    )
    schedule_erasure(MediaFile.owner_id == user_id)


def erase_due_files() -> None:
    """Erase replaced files, files of deleted accounts, and uploads that were never submitted."""
    statement = (
        select(MediaFile)
        .where(MediaFile.erase_after <= get_current_time())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while media_file := db.session.scalar(statement):
        for key in _list_keys(media_file):
            get_adapters().media_storage.delete_file(key)
        db.session.delete(media_file)
        db.session.commit()


def _list_keys(media_file: MediaFile) -> list[str]:
    if media_file.kind == "document":
        return [build_document_key(media_file.id)]
    rendition_keys = [build_rendition_key(media_file.id, name) for name in RENDITION_FILE_NAMES]
    return [build_source_key(media_file.id), *rendition_keys]


def _is_signature_valid(video_id: UUID, query: MediaQuery) -> bool:
    expected_signature = compute_media_signature(video_id, query.audience, query.expires)
    return (
        hmac.compare_digest(query.signature, expected_signature)
        and query.expires > get_current_time().timestamp()
    )


def _is_video_available(video_id: UUID, query: MediaQuery) -> bool:
    if query.audience == "family":
        return db.session.scalar(PUBLISHED_VIDEO_STATEMENT, {"video_id": video_id}) is not None
    statement = select(MediaFile.id).where(MediaFile.id == video_id, build_retained_condition())
    return db.session.scalar(statement) is not None
