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
from waijai.services.helper_media import (
    build_rendition_key,
    build_retained_condition,
    build_source_key,
)
from waijai.services.profile_reviews import record_rejection
from waijai.services.video_files import RENDITION_FILE_NAMES, ConversionError, create_renditions

logger = logging.getLogger(__name__)

# After this long a started conversion counts as lost, and another worker may claim it.
CONVERSION_LEASE = timedelta(minutes=15)
MAX_CONVERSION_ATTEMPTS = 3


def convert_uploaded_video(video_id: UUID) -> None:
    video = _claim_conversion(video_id)
    if video is None:
        return
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        is_converted = _attempt_conversion(video, directory)
        _finish_conversion(video, directory if is_converted else None)


def enqueue_unclaimed_conversions() -> None:
    for video_id in db.session.scalars(select(MediaFile.id).where(_build_claimable_condition())):
        enqueue_job("convert_video", str(video_id))
    db.session.commit()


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
    video = db.session.scalar(
        update(MediaFile)
        .where(MediaFile.id == video_id, _build_claimable_condition())
        .values(
            conversion_started_at=get_current_time(),
            conversion_attempt_count=MediaFile.conversion_attempt_count + 1,
        )
        .returning(MediaFile)
    )
    db.session.commit()
    return video


def _attempt_conversion(video: MediaFile, output_directory: Path) -> bool:
    if video.conversion_attempt_count > MAX_CONVERSION_ATTEMPTS:
        return False
    assert video.duration_seconds is not None
    try:
        with get_adapters().media_storage.open_local_path(build_source_key(video.id)) as path:
            create_renditions(path, output_directory, video.duration_seconds)
    except (ConversionError, FileNotFoundError):
        logger.warning("conversion of video_id=%s failed", video.id, exc_info=True)
        return False
    return True


def _finish_conversion(video: MediaFile, rendition_directory: Path | None) -> None:
    """Store the renditions, or record the failure if `rendition_directory` is None."""
    # A submission locks the profile before its files; the same order prevents a deadlock.
    profile = db.session.get_one(HelperProfile, video.owner_id, with_for_update=True)
    statement = select(MediaFile.id).filter_by(id=video.id, status="converting").with_for_update()
    if db.session.scalar(statement) is None:
        return

    storage = get_adapters().media_storage
    if rendition_directory is None:
        video.status = "failed"
        if profile.video_id == video.id:
            record_rejection(profile, "video_unclear", None)
    else:
        for rendition, file_name in RENDITION_FILE_NAMES.items():
            key = build_rendition_key(video.id, rendition)
            storage.save_file(key, rendition_directory / file_name)
        video.status = "ready"
        publish_event(video.owner_id, MeUpdatedEvent())
    db.session.commit()
    storage.delete_file(build_source_key(video.id))
