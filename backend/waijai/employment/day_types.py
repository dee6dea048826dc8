"""The one type of each date in a hire's calendar."""

from collections.abc import Iterable
from datetime import date
from typing import Literal

from waijai.employment.dates import DateRange
from waijai.employment.leave import Leave
from waijai.employment.schedule import Schedule

DayType = Literal["outside_hire", "rest_day", "holiday", "leave", "family_away", "working_day"]


def get_day_type(
    schedule: Schedule, leaves: Iterable[Leave], away_ranges: Iterable[DateRange], day: date
) -> DayType:
    """Return the first type that applies, in the order of `DayType`."""
    scheduled_type = schedule.get_day_type(day)
    if scheduled_type != "working_day":
        return scheduled_type
    if any(day in leave.dates for leave in leaves):
        return "leave"
    if any(day in dates for dates in away_ranges):
        return "family_away"
    return "working_day"
