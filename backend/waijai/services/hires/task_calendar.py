"""The days off that a hire's task list follows."""

from datetime import date, timedelta

from waijai.clock import get_bangkok_date
from waijai.employment.dates import DateRange
from waijai.models.hire import Hire
from waijai.schemas.tasks import DayOff, DayOffReason, TaskCalendar
from waijai.services.hires.work_records import WorkRecord, load_work_record

PAST_INTERVAL = timedelta(days=7)
# Longer than the week of reminders, so that a phone stays right through weeks offline.
FUTURE_INTERVAL = timedelta(days=45)


def build_task_calendar(hire: Hire) -> TaskCalendar:
    today = get_bangkok_date()
    dates = DateRange(today - PAST_INTERVAL, today + FUTURE_INTERVAL)
    record = load_work_record(hire, dates)
    reasons = {day: _find_day_off_reason(hire, record, day) for day in dates}
    return TaskCalendar(
        days_off=[DayOff(date=day, reason=reason) for day, reason in reasons.items() if reason],
        next_working_date=next((day for day in dates if day > today and not reasons[day]), None),
    )


def _find_day_off_reason(hire: Hire, record: WorkRecord | None, day: date) -> DayOffReason | None:
    if day < hire.offer.start_date:
        return "before_start"
    if day > (hire.last_working_day or date.max):
        return "after_end"
    if record is None:
        return None
    day_type = record.get_day_type(day)
    # Within the hire's dates, "outside_hire" precedes its first weekdays, so any day may be worked.
    if day_type in ("working_day", "outside_hire"):
        return None
    if day_type == "leave" and any(
        leave.is_half_day and day in leave.dates for leave in record.leaves
    ):
        return None
    return day_type
