"""Saves and erases the files of `MediaFile` rows."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, any_, exists, or_, select, update

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.media_file import MediaFile
from waijai.models.report import Report
from waijai.services.media.media_purposes import MEDIA_POLICIES
from waijai.transactions import transaction


def build_retained_condition() -> ColumnElement[bool]:
    """Build the SQL condition that a `MediaFile` row is not due for erasure."""
    return or_(MediaFile.erase_after.is_(None), MediaFile.erase_after > get_current_time())


def build_reported_condition() -> Exists:
    """Build the SQL condition that an open or closed report names a `MediaFile` row."""
    return exists().where(
        Report.chat_id == MediaFile.chat_id, MediaFile.id == any_(Report.attachment_ids)
    )


def build_evidence_condition() -> ColumnElement[bool]:
    """Build the SQL condition that an open report keeps a `MediaFile` row from erasure."""
    return build_reported_condition().where(Report.status == "open")


def save_files(file_id: UUID, paths_by_key: dict[str, Path]) -> None:
    """Copy files of a committed `MediaFile` row to the store. No transaction may be open."""
    storage = get_adapters().media_storage
    for key, path in paths_by_key.items():
        storage.save_file(key, path)
    # The lock waits for a running erasure, which may have passed these keys already.
    with transaction():
        is_erased = (
            db.session.scalar(select(MediaFile.id).filter_by(id=file_id).with_for_update()) is None
        )
    if is_erased:
        for key in paths_by_key:
            storage.delete_file(key)


def schedule_erasure(*conditions: ColumnElement[bool]) -> None:
    """Make the matching `MediaFile` rows due for erasure."""
    statement = update(MediaFile).where(*conditions).values(erase_after=get_current_time())
    if db.session.scalars(statement.returning(MediaFile.id)).all():
        enqueue_job("erase_expired_media")


def erase_helper_media(user_id: UUID) -> None:
    """Detach a helper's video and ID photo, and erase all of the user's files after the commit."""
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
        .where(MediaFile.erase_after <= get_current_time(), ~build_evidence_condition())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while media_file := db.session.scalar(statement):
        with transaction():
            for key in MEDIA_POLICIES[media_file.purpose].list_keys(media_file.id):
                get_adapters().media_storage.delete_file(key)
            db.session.delete(media_file)
