"""Reading, saving and deleting the entries of a day log."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, or_, select

from waijai.clock import get_bangkok_date
from waijai.errors import ConflictError
from waijai.extensions import db
from waijai.models.guide_entry import GuideEntry
from waijai.models.hire import Hire
from waijai.models.log_entry import LogEntry
from waijai.models.media_file import MediaFile
from waijai.schemas.day_logs import LogEntryInput, LogEntryResponse, LogResponse
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.day_logs import log_notifications
from waijai.services.day_logs.log_access import LockedLogEntry
from waijai.services.day_logs.log_photos import erase_photo
from waijai.services.day_logs.log_times import build_range_condition, get_day_end, get_day_start
from waijai.services.day_logs.log_validation import validate_log_entry
from waijai.services.hires.tasks import require_active_hire
from waijai.services.media.helper_media import schedule_erasure
from waijai.transactions import transaction

# The limit also bounds a week's response, which is not paged.
MAX_DAILY_ENTRY_COUNT = 100
WRITE_RATE_LIMIT = "120/minute"

IS_IN_RANGE = build_range_condition(
    bindparam("hire_id"), bindparam("start", type_=LogEntry.occurred_at.type), bindparam("end")
)
ENTRIES_STATEMENT = (
    select(LogEntry).where(IS_IN_RANGE).order_by(LogEntry.occurred_at, LogEntry.created_at)
)
ENTRY_COUNT_STATEMENT = select(func.count()).where(
    IS_IN_RANGE,
    LogEntry.author_id == bindparam("author_id"),
    LogEntry.id != bindparam("entry_id"),
)


def list_week_entries(hire: Hire, start_date: date | None) -> LogResponse:
    today = get_bangkok_date()
    start_date = start_date or today - timedelta(days=today.weekday())
    start, end = get_day_start(start_date), get_day_end(start_date + timedelta(days=6))
    parameters = {"hire_id": hire.id, "start": start, "end": end}
    return LogResponse(entries=db.session.scalars(ENTRIES_STATEMENT, parameters).all())


@transaction()
def save_log_entry(locked: LockedLogEntry, fields: LogEntryInput) -> LogEntryResponse:
    """Create the entry or replace its fields. A retry returns the stored entry."""
    is_new = locked.stored_entry is None
    entry = _build_entry(locked) if is_new else locked.get_entry()
    validate_log_entry(locked, fields)
    values = fields.model_dump(by_alias=False) | {"child_id": _find_child_id(locked.hire, fields)}
    changes = {name: value for name, value in values.items() if getattr(entry, name) != value}
    if not changes:
        return LogEntryResponse.model_validate(entry)
    if not is_new and fields.version <= entry.version:
        message = f"version={fields.version} does not follow the stored version={entry.version}"
        raise ConflictError("log_entry_changed", message)
    require_active_hire(locked.hire)
    consume_rate_limit(WRITE_RATE_LIMIT, "log_writes", str(entry.author_id))
    if "occurred_at" in changes:
        _require_daily_capacity(locked, get_bangkok_date(fields.occurred_at))

    for name, value in changes.items():
        setattr(entry, name, value)
    if "note" in changes:
        entry.note_translations = {}
    db.session.add(entry)
    db.session.flush()
    if is_new:
        log_notifications.notify_of_entry(locked.pair, entry)
    else:
        log_notifications.correct_entry_notification(locked.pair, entry)
    log_notifications.publish_log_update(locked)
    return LogEntryResponse.model_validate(entry)


@transaction()
def delete_log_entry(locked: LockedLogEntry) -> None:
    """Blank the entry. Its row stays, so that a delayed save cannot create it again."""
    entry = locked.stored_entry
    if entry is None or entry.is_deleted:
        return
    erase_photo(entry)
    entry.is_deleted = True
    entry.child_id = entry.detail = entry.ended_at = None
    entry.note, entry.note_translations = "", {}
    log_notifications.delete_entry_notification(locked.pair, entry)
    log_notifications.publish_log_update(locked)


def erase_user_log_entries(user_id: UUID) -> None:
    """Delete a helper's own entries, or all in a family's hires, which describe its children."""
    family_hire_ids = db.session.scalars(select(Hire.id).filter_by(family_id=user_id)).all()
    photo_ids = db.session.scalars(
        delete(LogEntry)
        .where(or_(LogEntry.author_id == user_id, LogEntry.hire_id.in_(family_hire_ids)))
        .returning(LogEntry.photo_id)
    )
    schedule_erasure(MediaFile.id.in_([photo_id for photo_id in photo_ids if photo_id]))


def _build_entry(locked: LockedLogEntry) -> LogEntry:
    return LogEntry(id=locked.entry_id, hire_id=locked.hire.id, author_id=locked.pair.actor.id)


def _find_child_id(hire: Hire, fields: LogEntryInput) -> UUID | None:
    """Return None for a child that the guide lacks, as after a deletion during an offline day."""
    if fields.child_id is None:
        return None
    statement = select(GuideEntry.id).filter_by(id=fields.child_id, hire_id=hire.id, kind="child")
    return db.session.scalar(statement)


def _require_daily_capacity(locked: LockedLogEntry, day: date) -> None:
    parameters = {
        "hire_id": locked.hire.id,
        "start": get_day_start(day),
        "end": get_day_end(day),
        "author_id": locked.pair.actor.id,
        "entry_id": locked.entry_id,
    }
    if db.session.execute(ENTRY_COUNT_STATEMENT, parameters).scalar_one() >= MAX_DAILY_ENTRY_COUNT:
        message = f"day={day} has MAX_DAILY_ENTRY_COUNT={MAX_DAILY_ENTRY_COUNT} entries"
        raise ConflictError("log_full", message)
