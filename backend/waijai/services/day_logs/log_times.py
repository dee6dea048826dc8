"""The time ranges of a day log."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_

from waijai.clock import BANGKOK_TIME_ZONE
from waijai.models.log_entry import LogEntry

MAX_NAP_DURATION = timedelta(hours=24)

TimeExpression = datetime | ColumnElement[datetime]


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, BANGKOK_TIME_ZONE)


def get_day_end(day: date) -> datetime:
    return datetime.combine(day, time.max, BANGKOK_TIME_ZONE)


def build_range_condition(
    hire_id: UUID | ColumnElement[UUID], start: TimeExpression, end: TimeExpression
) -> ColumnElement[bool]:
    """Match the entries from `start` to `end`, and each earlier nap that may last past `start`."""
    nap_end = func.coalesce(LogEntry.ended_at, LogEntry.occurred_at + MAX_NAP_DURATION)
    return and_(
        LogEntry.hire_id == hire_id,
        ~LogEntry.is_deleted,
        LogEntry.occurred_at.between(start - MAX_NAP_DURATION, end),
        or_(LogEntry.occurred_at >= start, (LogEntry.kind == "nap") & (nap_end > start)),
    )
