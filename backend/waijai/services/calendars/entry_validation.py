"""Checks a new hire entry against its kind, the hire and the hire's other entries."""

from datetime import date
from typing import Any, NoReturn
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, func, select

from waijai.employment.consent import RECORDING_CONSENT
from waijai.employment.dates import DateRange
from waijai.enums import HireEntryKind, Role
from waijai.errors import ConflictError, ForbiddenError, InvalidInputError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import MAX_ENTRY_DAY_COUNT, HireEntry
from waijai.schemas.hire_entries import MINUTES_PER_DAY, HireEntryValues
from waijai.services.calendars.applicable_terms import get_applicable_terms
from waijai.services.hires.work_records import (
    EXTRA_KINDS,
    LEAVE_KINDS,
    MINUTES_PER_HOUR,
    WorkRecord,
    build_overlap_condition,
    get_entry_dates,
    load_work_record,
)

# Each of these fields is required for its kinds, and refused for the others.
FIELD_KINDS: dict[str, set[HireEntryKind]] = {
    "minute_count": {"extra_hours"},
    "amount_thb": {"expense", "bonus", "advance"},
    "expense_category": {"expense"},
    "instalment_count": {"advance"},
}
DATE_RANGE_KINDS: set[HireEntryKind] = {*LEAVE_KINDS, "family_away"}


def list_recordable_kinds(hire: Hire, role: Role) -> list[HireEntryKind]:
    """An ended hire takes only what adds to its final statement."""
    return [
        kind
        for kind, consents in RECORDING_CONSENT.items()
        if consents[role] != "not_offered" and (hire.status == "active" or kind in EXTRA_KINDS)
    ]


def build_entry_columns(values: HireEntryValues) -> dict[str, Any]:
    columns = values.model_dump(by_alias=False, include=set(HireEntryValues.model_fields))
    return columns | {"last_date": values.last_date or values.first_date}


def validate_new_entry(hire: Hire, role: Role, entry: HireEntry) -> WorkRecord:
    """Raise unless `role` may record `entry`, and return the record of its dates."""
    if RECORDING_CONSENT[entry.kind][role] == "not_offered":
        raise ForbiddenError("forbidden", f"role={role} may not record kind={entry.kind}")
    _validate_fields(entry)
    dates = get_entry_dates(entry)
    record = load_record_within_hire(hire, dates)
    if entry.kind not in list_recordable_kinds(hire, role):
        raise ConflictError("calendar_closed", f"hire_id={hire.id} has ended")

    if entry.kind in DATE_RANGE_KINDS:
        if all(record.schedule.get_day_type(day) != "working_day" for day in dates):
            _raise_field_error("no_working_days", "first_date", f"{dates} has no working day")
        _require_no_overlap(entry)
    if entry.minute_count is not None:
        _require_minutes_within_day(hire, record, entry.first_date, entry.minute_count)
    return record


def load_record_within_hire(hire: Hire, dates: DateRange) -> WorkRecord:
    record = load_work_record(hire, dates)
    if record is None:
        raise ConflictError("no_weekdays", f"hire_id={hire.id} has no terms with weekdays")
    for field_name, day in (("first_date", dates.first_date), ("last_date", dates.last_date)):
        if record.schedule.find_terms(day) is None:
            _raise_field_error("date_outside_hire", field_name, f"date={day} is outside the hire")
    return record


def _validate_fields(entry: HireEntry) -> None:
    for field_name, kinds in FIELD_KINDS.items():
        is_required = entry.kind in kinds
        if is_required != (getattr(entry, field_name) is not None):
            message = f"{field_name} is {'required' if is_required else 'not allowed'}"
            _raise_field_error("invalid_input", field_name, f"{message} for kind={entry.kind}")

    day_count = len(get_entry_dates(entry))
    max_day_count = MAX_ENTRY_DAY_COUNT if entry.kind in DATE_RANGE_KINDS else 1
    if day_count == 0:
        message = f"last_date={entry.last_date} precedes first_date={entry.first_date}"
        _raise_field_error("end_before_start", "last_date", message)
    if day_count > max_day_count:
        message = f"day_count={day_count} exceeds max_day_count={max_day_count}"
        _raise_field_error("date_range_too_long", "last_date", message)
    if entry.is_half_day and (entry.kind not in LEAVE_KINDS or day_count > 1):
        _raise_field_error("invalid_input", "is_half_day", "is_half_day needs leave of one date")


def _require_no_overlap(entry: HireEntry) -> None:
    kinds = LEAVE_KINDS if entry.kind in LEAVE_KINDS else [entry.kind]
    condition = _build_live_entry_condition(entry.hire_id, get_entry_dates(entry))
    statement = select(HireEntry.id).where(condition, HireEntry.kind.in_(kinds)).limit(1)
    if other_id := db.session.scalar(statement):
        message = f"the dates overlap entry_id={other_id}"
        raise ConflictError("dates_overlap", message, {"firstDate": [message]})


def _require_minutes_within_day(
    hire: Hire, record: WorkRecord, day: date, minute_count: int
) -> None:
    """The working hours of `day` and all of its extra hours must fit in it."""
    condition = _build_live_entry_condition(hire.id, DateRange(day, day))
    minute_count += (
        db.session.scalar(select(func.sum(HireEntry.minute_count)).where(condition)) or 0
    )
    if record.get_day_type(day) == "working_day":
        minute_count += get_applicable_terms(hire.id, day).hours_per_day * MINUTES_PER_HOUR
    if minute_count > MINUTES_PER_DAY:
        message = f"date={day} would have minute_count={minute_count} of work"
        _raise_field_error("too_many_hours", "minute_count", message)


def _build_live_entry_condition(hire_id: UUID, dates: DateRange) -> ColumnElement[bool]:
    return (
        (HireEntry.hire_id == hire_id)
        & HireEntry.status.in_(("pending", "accepted"))
        & build_overlap_condition(dates.first_date, dates.last_date)
    )


def _raise_field_error(code: str, field_name: str, message: str) -> NoReturn:
    raise InvalidInputError(code, message, {to_camel(field_name): [message]})
