"""The annual leave that remains at the end of a hire, suggested to the family as a bonus."""

from datetime import date
from uuid import UUID, uuid5

from waijai.clock import get_bangkok_date, get_current_time
from waijai.employment.dates import DateRange, get_month
from waijai.employment.leave import compute_balance
from waijai.employment.rates import round_half_up
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import HireEntry
from waijai.schemas.pay_statements import UnusedLeaveResponse
from waijai.services.hires.earnings_changes import record_earnings_change
from waijai.services.hires.pay_lines import round_for_display
from waijai.services.hires.work_records import WorkRecord


def has_leave_bonus(hire: Hire) -> bool:
    return db.session.get(HireEntry, _get_bonus_id(hire)) is not None


def suggest_leave_bonus(hire: Hire, record: WorkRecord, month: date) -> UnusedLeaveResponse | None:
    """Return the suggestion if `month` holds the last working day and no bonus was added yet."""
    schedule = record.schedule
    last_working_day = schedule.last_working_day
    if last_working_day is None or get_month(last_working_day) != month or has_leave_bonus(hire):
        return None
    day_count = compute_balance(schedule, record.leave_days, "annual", last_working_day)
    if day_count == 0:
        return None
    daily_rate = schedule.get_nearest_terms(last_working_day).daily_rate
    return UnusedLeaveResponse(
        day_count=round_for_display(day_count),
        daily_rate_thb=round_for_display(daily_rate),
        amount_thb=round_half_up(day_count * daily_rate),
    )


def create_leave_bonus(hire: Hire, record: WorkRecord, amount_thb: int) -> None:
    """Add an accepted bonus to the final month. The caller holds the lock."""
    day = min(get_bangkok_date(), record.schedule.last_working_day or date.max)
    db.session.add(
        HireEntry(
            id=_get_bonus_id(hire),
            hire_id=hire.id,
            author_id=hire.family_id,
            kind="bonus",
            status="accepted",
            first_date=day,
            last_date=day,
            amount_thb=amount_thb,
            accepted_at=get_current_time(),
        )
    )
    record_earnings_change(hire, DateRange(day, day))


def _get_bonus_id(hire: Hire) -> UUID:
    """A hire has one such bonus, so a retried request finds the first one."""
    return uuid5(hire.id, "unused_annual_leave")
