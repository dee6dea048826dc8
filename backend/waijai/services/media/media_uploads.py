"""Receives and saves uploads. No one reviews a profile's file until a submission names its id."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID

import gevent
from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.errors import NotFoundError
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.media_file import MediaFile, MediaPurpose
from waijai.models.user import User
from waijai.schemas.media import ReviewVideo, UploadedDocument
from waijai.services.access.user_locks import lock_existing_user
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.media.helper_media import build_retained_condition, save_files
from waijai.services.media.media_purposes import (
    MEDIA_POLICIES,
    build_document_key,
    build_source_key,
)
from waijai.services.media.media_urls import build_media_url
from waijai.services.media.photo_files import sanitize_photo
from waijai.services.media.video_files import validate_video
from waijai.transactions import release_connection, transaction

UPLOAD_CHUNK_BYTES = 64 * 1024
UPLOAD_PAUSE_SECONDS = 0.001


def store_video(user: User, video_id: UUID, body: IO[bytes]) -> ReviewVideo:
    with receive_upload(user, "profile_video", body) as source_path:
        duration_seconds = validate_video(source_path)
        save_upload(user, video_id, "profile_video", {build_source_key(video_id): source_path})
    with transaction():
        video = lock_saved_upload(user, video_id, "profile_video")
        if video.status == "uploading":
            video.status = "converting"
            video.duration_seconds = duration_seconds
            enqueue_job("convert_video", str(video_id))
    if video.status in ("ready", "failed"):
        # A concurrent attempt's conversion may have deleted the source before this one saved it.
        get_adapters().media_storage.delete_file(build_source_key(video_id))
    return build_review_video(video)


def store_document(user: User, document_id: UUID, body: IO[bytes]) -> UploadedDocument:
    with receive_upload(user, "profile_document", body) as source_path:
        sanitized_path = source_path.with_name("sanitized.jpg")
        sanitize_photo(source_path, sanitized_path)
        key = build_document_key(document_id)
        save_upload(user, document_id, "profile_document", {key: sanitized_path})
    with transaction():
        lock_saved_upload(user, document_id, "profile_document").status = "ready"
    return UploadedDocument(id=document_id)


def get_own_video(user: User, video_id: UUID) -> ReviewVideo:
    video = db.session.scalar(_select_own_file(user, video_id, "profile_video"))
    if video is None or video.status == "uploading":
        raise NotFoundError(f"video_id={video_id} does not exist")
    return build_review_video(video)


def lock_own_file(user: User, file_id: UUID, purpose: MediaPurpose) -> MediaFile | None:
    statement = _select_own_file(user, file_id, purpose).with_for_update()
    return db.session.scalar(statement.execution_options(populate_existing=True))


def build_review_video(video: MediaFile) -> ReviewVideo:
    return ReviewVideo.model_validate(
        {
            "id": video.id,
            "status": video.status,
            "duration_seconds": video.duration_seconds,
            "video_url": build_media_url(video.id, "720p", "review"),
            "poster_url": build_media_url(video.id, "poster", "review"),
        }
    )


def _select_own_file(user: User, file_id: UUID, purpose: MediaPurpose) -> Select[MediaFile]:
    return (
        select(MediaFile)
        .filter_by(id=file_id, owner_id=user.id, purpose=purpose)
        .where(build_retained_condition())
    )


@contextmanager
def receive_upload(user: User, purpose: MediaPurpose, body: IO[bytes]) -> Iterator[Path]:
    policy = MEDIA_POLICIES[purpose]
    consume_rate_limit(policy.upload_rate_limit, "uploads", policy.used_by, str(user.id))
    release_connection()
    with TemporaryDirectory() as directory:
        source_path = Path(directory, "source")
        with source_path.open("wb") as source_file:
            while chunk := body.read(UPLOAD_CHUNK_BYTES):
                source_file.write(chunk)
                # nginx sends a buffered body so fast that no read waits, so no other request
                # would run until its end.
                gevent.sleep(UPLOAD_PAUSE_SECONDS)
        yield source_path


def save_upload(
    user: User,
    file_id: UUID,
    purpose: MediaPurpose,
    paths_by_key: dict[str, Path],
    chat_id: UUID | None = None,
) -> None:
    """Save the files unless an earlier attempt with `file_id` finished."""
    with transaction():
        lock_existing_user(user)
        db.session.execute(
            insert(MediaFile)
            .values(
                id=file_id,
                owner_id=user.id,
                purpose=purpose,
                chat_id=chat_id,
                status="uploading",
                erase_after=get_current_time() + MEDIA_POLICIES[purpose].unused_lifetime,
            )
            .on_conflict_do_nothing()
        )
        is_unfinished = _lock_upload(user, file_id, purpose).status == "uploading"
    if is_unfinished:
        save_files(file_id, paths_by_key)


def lock_saved_upload(user: User, file_id: UUID, purpose: MediaPurpose) -> MediaFile:
    """Reload the row: the account may have been deleted, or a retry finished, during the save."""
    lock_existing_user(user)
    return _lock_upload(user, file_id, purpose)


def _lock_upload(user: User, file_id: UUID, purpose: MediaPurpose) -> MediaFile:
    media_file = lock_own_file(user, file_id, purpose)
    if media_file is None:
        raise NotFoundError(f"file_id={file_id} is not a {purpose} of user_id={user.id}")
    return media_file
