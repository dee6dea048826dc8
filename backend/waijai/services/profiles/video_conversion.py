"""Converts uploaded videos to the renditions that are served."""

import logging
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, update

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.events import enqueue_job, publish_event
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.media_file import MediaFile
from waijai.schemas.me import MeUpdatedEvent
from waijai.services.media.helper_media import (
    build_retained_condition,
    save_files,
)
from waijai.services.media.media_purposes import build_rendition_key, build_source_key
from waijai.services.media.video_files import (
    RENDITION_FILE_NAMES,
    UndecodableVideoError,
    create_renditions,
)
from waijai.services.profiles.review_decisions import reject_failed_video
from waijai.transactions import transaction

logger = logging.getLogger(__name__)

# After this long a started conversion counts as lost, and another worker may claim it.
CONVERSION_LEASE = timedelta(minutes=15)
# After this many attempts, a failed one keeps its lease, which spaces out the later ones.
MAX_PROMPT_ATTEMPTS = 5


def convert_uploaded_video(video_id: UUID) -> None:
    """Only a fault of the file fails the video. Any other keeps the source for a retry."""
    with transaction():
        video = _claim_conversion(video_id)
    if video is None:
        return
    try:
        is_converted = _attempt_conversion(video)
    except Exception:
        logger.exception("conversion of video_id=%s will be retried", video_id)
        if video.conversion_attempt_count < MAX_PROMPT_ATTEMPTS:
            with transaction():
                _release_conversion(video)
        return
    with transaction():
        _record_result(video, is_converted)
    get_adapters().media_storage.delete_file(build_source_key(video.id))


@transaction()
def enqueue_unclaimed_conversions() -> None:
    for video_id in db.session.scalars(select(MediaFile.id).where(_build_claimable_condition())):
        enqueue_job("convert_video", str(video_id))


def _build_claimable_condition() -> ColumnElement[bool]:
    return and_(
        MediaFile.status == "converting",
        build_retained_condition(),
        or_(
            MediaFile.conversion_started_at.is_(None),
            MediaFile.conversion_started_at < get_current_time() - CONVERSION_LEASE,
        ),
    )


def _claim_conversion(video_id: UUID) -> MediaFile | None:
    return db.session.scalar(
        update(MediaFile)
        .where(MediaFile.id == video_id, _build_claimable_condition())
        .values(
            conversion_started_at=get_current_time(),
            conversion_attempt_count=MediaFile.conversion_attempt_count + 1,
        )
        .returning(MediaFile)
    )


def _release_conversion(video: MediaFile) -> None:
    """End this attempt's lease, so that the periodic job enqueues the video again."""
    db.session.execute(
        update(MediaFile)
        .filter_by(id=video.id, conversion_attempt_count=video.conversion_attempt_count)
        .values(conversion_started_at=None)
    )


def _attempt_conversion(video: MediaFile) -> bool:
    """Create and save the renditions. Return False if the file cannot be decoded."""
    assert video.duration_seconds is not None
    with TemporaryDirectory() as directory_name:
        output_directory = Path(directory_name)
        try:
            with get_adapters().media_storage.open_local_path(build_source_key(video.id)) as path:
                create_renditions(path, output_directory, video.duration_seconds)
        except UndecodableVideoError:
            logger.warning("conversion of video_id=%s failed", video.id, exc_info=True)
            return False
        paths_by_key = {
            build_rendition_key(video.id, rendition): output_directory / file_name
            for rendition, file_name in RENDITION_FILE_NAMES.items()
        }
        save_files(video.id, paths_by_key)
    return True


def _record_result(video: MediaFile, is_converted: bool) -> None:
    # A submission locks the profile before its files; the same order prevents a deadlock.
    profile = db.session.get_one(HelperProfile, video.owner_id, with_for_update=True)
    # It matches no row if the video was erased, or another worker finished it, in the meantime.
    updated_id = db.session.scalar(
        update(MediaFile)
        .filter_by(id=video.id, status="converting")
        .values(status="ready" if is_converted else "failed")
        .returning(MediaFile.id)
    )
    if updated_id is not None:
        publish_event(video.owner_id, MeUpdatedEvent())
        if not is_converted:
            reject_failed_video(profile, video.id)
