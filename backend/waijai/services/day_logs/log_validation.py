"""The rules of a log entry's fields."""

from datetime import timedelta

from waijai.clock import get_bangkok_date, get_current_time
from waijai.enums import LogDetail, LogEntryKind
from waijai.errors import InvalidInputError
from waijai.schemas.day_logs import LogEntryInput
from waijai.services.day_logs.log_access import LockedLogEntry
from waijai.services.day_logs.log_times import MAX_NAP_DURATION, get_day_start

# A phone's clock may be ahead of the server's by this much.
MAX_CLOCK_SKEW = timedelta(hours=1)
HELPER_ONLY_KINDS: tuple[LogEntryKind, ...] = ("arrival", "departure")
DETAILS_BY_KIND: dict[LogEntryKind, tuple[LogDetail, ...]] = {
    "meal": ("ate_all", "ate_some", "ate_nothing", "milk"),
    "nappy": ("wet", "dirty", "dry"),
    "play": ("outside", "inside", "reading"),
}


def validate_log_entry(locked: LockedLogEntry, fields: LogEntryInput) -> None:
    kind, stored_entry = fields.kind, locked.stored_entry
    if stored_entry is not None and stored_entry.kind != kind:
        raise _build_error("kind", f"kind={kind} differs from the stored kind={stored_entry.kind}")
    if kind in HELPER_ONLY_KINDS and locked.pair.actor.role != "helper":
        raise _build_error("kind", f"only the helper records kind={kind}")
    if fields.detail is not None and fields.detail not in DETAILS_BY_KIND.get(kind, ()):
        raise _build_error("detail", f"detail={fields.detail} does not apply to kind={kind}")
    if kind == "note" and not fields.note:
        raise _build_error("note", "an entry of kind=note needs a note")
    _validate_times(locked, fields)


def _validate_times(locked: LockedLogEntry, fields: LogEntryInput) -> None:
    occurred_at, ended_at = fields.occurred_at, fields.ended_at
    earliest_time = get_day_start(get_bangkok_date(locked.hire.started_at))
    latest_time = get_current_time() + MAX_CLOCK_SKEW
    if not earliest_time <= occurred_at <= latest_time:
        message = f"occurred_at={occurred_at} is outside {earliest_time} to {latest_time}"
        raise _build_error("occurredAt", message, "log_time_invalid")
    if ended_at is None:
        return
    if fields.kind != "nap":
        raise _build_error("endedAt", f"ended_at does not apply to kind={fields.kind}")
    latest_end = min(latest_time, occurred_at + MAX_NAP_DURATION)
    if not occurred_at <= ended_at <= latest_end:
        message = f"ended_at={ended_at} is outside {occurred_at} to {latest_end}"
        raise _build_error("endedAt", message, "log_time_invalid")


def _build_error(field_name: str, message: str, code: str = "invalid_input") -> InvalidInputError:
    return InvalidInputError(code, message, {field_name: [message]})
