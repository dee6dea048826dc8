"""Medicine notifies at once, and a departure sends one summary. No other entry notifies."""

from collections import Counter
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, delete, select, update

from waijai.clock import get_bangkok_date
from waijai.enums import LogEntryKind, NotificationKind
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.log_entry import LogEntry
from waijai.models.notification import Notification
from waijai.schemas.day_logs import LogUpdatedEvent
from waijai.schemas.notifications import NotificationsReadEvent
from waijai.services.access.pairs import Pair, publish_pair_event
from waijai.services.day_logs.log_times import build_range_condition, get_day_start
from waijai.services.hires.hires import LockedHire
from waijai.services.notifications.notifications import notify_other_member

NOTIFICATION_KINDS: dict[LogEntryKind, NotificationKind] = {
    "medicine": "log_medicine",
    "departure": "log_summary",
}
MAX_SHIFT_DURATION = timedelta(hours=18)


def publish_log_update(locked: LockedHire) -> None:
    publish_pair_event(locked.pair, LogUpdatedEvent(hire_id=locked.hire.id))


def notify_of_entry(pair: Pair, entry: LogEntry) -> None:
    if entry.kind in NOTIFICATION_KINDS:
        notify_other_member(pair, NOTIFICATION_KINDS[entry.kind], _build_data(entry))


def correct_entry_notification(pair: Pair, entry: LogEntry) -> None:
    """Rewrite the stored notification without a second push, which could read as a second dose."""
    if entry.kind in NOTIFICATION_KINDS:
        statement = update(Notification).where(_build_entry_condition(pair, entry))
        db.session.execute(statement.values(data=_build_data(entry)))
        publish_event(pair.other_user.id, NotificationsReadEvent())


def delete_entry_notification(pair: Pair, entry: LogEntry) -> None:
    statement = delete(Notification).where(_build_entry_condition(pair, entry))
    if db.session.scalars(statement.returning(Notification.id)).all():
        publish_event(pair.other_user.id, NotificationsReadEvent())


def _build_entry_condition(pair: Pair, entry: LogEntry) -> ColumnElement[bool]:
    return and_(
        Notification.user_id == pair.other_user.id,
        Notification.kind.in_(NOTIFICATION_KINDS.values()),
        Notification.data["entryId"].as_string() == str(entry.id),
    )


def _build_data(entry: LogEntry) -> dict[str, str]:
    data = {
        "hireId": str(entry.hire_id),
        "entryId": str(entry.id),
        "date": get_bangkok_date(entry.occurred_at).isoformat(),
        "occurredAt": entry.occurred_at.isoformat(),
    }
    return data | {"totals": _summarize_shift(entry)} if entry.kind == "departure" else data


def _summarize_shift(departure: LogEntry) -> str:
    """Return the totals as "meal=2,nap=95": minutes for naps, and a count for any other kind."""
    start, end = _find_shift_start(departure), departure.occurred_at
    statement = select(LogEntry).where(build_range_condition(departure.hire_id, start, end))
    totals = Counter[LogEntryKind]()
    for entry in db.session.scalars(statement):
        if entry.kind == "nap":
            duration = min(entry.ended_at or end, end) - max(entry.occurred_at, start)
            totals["nap"] += duration // timedelta(minutes=1)
        elif entry.kind not in ("arrival", "departure", "photo"):
            totals[entry.kind] += 1
        if entry.photo_id is not None or (entry.kind == "photo" and not entry.is_photo_deleted):
            totals["photo"] += 1
    return ",".join(f"{kind}={total}" for kind, total in sorted(totals.items()) if total > 0)


def _find_shift_start(departure: LogEntry) -> datetime:
    """Return the start of the departure's day, or the arrival of a shift that began before it."""
    end = departure.occurred_at
    day_start = get_day_start(get_bangkok_date(end))
    previous_entry = db.session.scalar(
        select(LogEntry)
        .where(
            build_range_condition(departure.hire_id, end - MAX_SHIFT_DURATION, end),
            LogEntry.kind.in_(["arrival", "departure"]),
            LogEntry.id != departure.id,
        )
        .order_by(LogEntry.occurred_at.desc())
        .limit(1)
    )
    if previous_entry is None or previous_entry.kind == "departure":
        return day_start
    return min(previous_entry.occurred_at, day_start)
