"""The current time. Calendar dates in the product are Bangkok dates."""

from datetime import UTC, date, datetime, timedelta, timezone

BANGKOK_TIME_ZONE = timezone(timedelta(hours=7))


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_bangkok_date(moment: datetime | None = None) -> date:
    """Return the Bangkok date of `moment`, which defaults to the current time."""
    return (moment or get_current_time()).astimezone(BANGKOK_TIME_ZONE).date()
