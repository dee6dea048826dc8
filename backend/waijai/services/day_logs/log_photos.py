"""The photo of a log entry. It is attached separately, so that its upload delays no entry."""

from uuid import UUID

from waijai.models.log_entry import LogEntry
from waijai.models.media_file import MediaFile
from waijai.schemas.day_logs import LogEntryResponse
from waijai.services.day_logs.log_access import LockedLogEntry
from waijai.services.day_logs.log_notifications import publish_log_update
from waijai.services.hires.tasks import require_active_hire
from waijai.services.media.attachments import claim_attachment
from waijai.services.media.helper_media import schedule_erasure
from waijai.transactions import transaction


@transaction()
def attach_log_photo(locked: LockedLogEntry, attachment_id: UUID) -> LogEntryResponse:
    entry = locked.get_entry()
    if attachment_id not in (entry.photo_id, entry.deleted_photo_id):
        require_active_hire(locked.hire)
        photo = claim_attachment(locked.pair, attachment_id, ["attachment_photo"])
        erase_photo(entry)
        entry.photo = photo
        publish_log_update(locked)
    return LogEntryResponse.model_validate(entry)


@transaction()
def delete_log_photo(locked: LockedLogEntry) -> None:
    erase_photo(locked.get_entry())
    publish_log_update(locked)


def erase_photo(entry: LogEntry) -> None:
    if entry.photo is not None:
        entry.deleted_photo_id, entry.photo = entry.photo.id, None
        schedule_erasure(MediaFile.id == entry.deleted_photo_id)
