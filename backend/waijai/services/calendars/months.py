"""One month of a hire's calendar, with the leave balances and the open requests."""

from datetime import date

from sqlalchemy import or_, select

from waijai.clock import get_bangkok_date
from waijai.employment.consent import needs_agreement
from waijai.employment.dates import DateRange, get_leave_year, get_month_range
from waijai.employment.leave import compute_balance, get_allowance
from waijai.employment.public_holidays import list_public_holidays
from waijai.employment.rates import compute_end_time
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import AWAITS_ANSWER, HireEntry
from waijai.models.user import User
from waijai.schemas.calendars import CalendarDay, CalendarResponse, LeaveBalance, MonthCalendar
from waijai.schemas.hire_entries import HireEntryDetail
from waijai.services.calendars.applicable_terms import get_applicable_terms
from waijai.services.calendars.entry_details import build_entry_detail
from waijai.services.calendars.entry_validation import list_recordable_kinds
from waijai.services.hires.work_records import (
    HIRE_ID,
    LEAVE_KINDS,
    WorkRecord,
    build_range_parameters,
    build_unbound_overlap_condition,
    extend_to_leave_years,
    get_entry_dates,
    load_work_record,
)

IS_IN_MONTH = (HireEntry.status == "accepted") & build_unbound_overlap_condition("month")
LISTED_ENTRIES_STATEMENT = (
    select(HireEntry)
    .where(HireEntry.hire_id == HIRE_ID, or_(IS_IN_MONTH, AWAITS_ANSWER))
    .order_by(HireEntry.first_date, HireEntry.created_at)
)


def read_calendar(user: User, hire: Hire, requested_date: date | None) -> CalendarResponse:
    """Return the month of `requested_date`, or the hire's month that is nearest to it."""
    today = get_bangkok_date()
    month_range = get_month_range(requested_date or today)
    record = load_work_record(hire, month_range)
    if record is None or not record.schedule.periods:
        return CalendarResponse(calendar=None)
    schedule = record.schedule
    hire_dates = DateRange(schedule.periods[0][0].first_date, schedule.periods[-1][0].last_date)
    covered_dates = month_range.intersect(hire_dates)
    if not covered_dates:
        return read_calendar(user, hire, hire_dates.clamp(month_range.first_date))

    # The balances and the working hours are those of this date.
    reference_date = covered_dates.clamp(today)
    terms = get_applicable_terms(hire.id, reference_date)
    details = _list_entry_details(user, hire, record, month_range)
    kinds = list_recordable_kinds(hire, user.role)
    return CalendarResponse(
        calendar=MonthCalendar(
            month=month_range.first_date,
            first_date=hire_dates.first_date,
            last_date=schedule.last_working_day,
            weekdays=terms.weekdays,
            start_time=terms.start_time,
            end_time=terms.start_time and compute_end_time(terms.start_time, terms.hours_per_day),
            days=[_build_day(record, day) for day in month_range],
            entries=[
                detail
                for detail in details
                if detail.status == "accepted"
                and DateRange(detail.first_date, detail.last_date).intersect(month_range)
            ],
            requests=[
                detail
                for detail in details
                if detail.status == "pending" or detail.cancellation_requester_id
            ],
            balances=_list_balances(record, reference_date),
            leave_year_last_date=get_leave_year(schedule.hire_start_date, reference_date).last_date,
            recordable_kinds=kinds,
            kinds_needing_agreement=[kind for kind in kinds if needs_agreement(kind, user.role)],
        )
    )


def _list_entry_details(
    user: User, hire: Hire, month_record: WorkRecord, month_range: DateRange
) -> list[HireEntryDetail]:
    """List the month's accepted entries and every open request, in date order."""
    parameters = {"hire_id": hire.id, **build_range_parameters("month", month_range)}
    entries = db.session.scalars(LISTED_ENTRIES_STATEMENT, parameters).all()
    hire_start_date = month_record.schedule.hire_start_date
    records = {extend_to_leave_years(hire_start_date, month_range): month_record}
    details = []
    for entry in entries:
        leave_years = extend_to_leave_years(hire_start_date, get_entry_dates(entry))
        if leave_years not in records:
            records[leave_years] = load_work_record(hire, leave_years) or month_record
        details.append(build_entry_detail(user, records[leave_years], entry))
    return details


def _build_day(record: WorkRecord, day: date) -> CalendarDay:
    day_type = record.get_day_type(day)
    holiday = record.schedule.observed_holidays[day] if day_type == "holiday" else None
    return CalendarDay(
        date=day,
        type=day_type,
        holiday_date=holiday,
        holiday_key=list_public_holidays(holiday.year).get(holiday) if holiday else None,
    )


def _list_balances(record: WorkRecord, day: date) -> list[LeaveBalance]:
    schedule = record.schedule
    leave_year = get_leave_year(schedule.hire_start_date, day)
    return [
        LeaveBalance(
            kind=entry_kind,
            allowance_days=get_allowance(schedule, leave_kind, leave_year),
            remaining_days=float(compute_balance(schedule, record.leave_days, leave_kind, day)),
        )
        for entry_kind, leave_kind in LEAVE_KINDS.items()
        if leave_kind != "unpaid"
    ]
