"""Loads a hire's rows as the values that `waijai.employment` computes with.

Each function reads the dates asked for and at most their leave years, never the hire's history.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction
from functools import cached_property
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Date, any_, bindparam, literal, select

from waijai.clock import get_bangkok_date
from waijai.employment.advances import Advance
from waijai.employment.dates import DateRange, get_leave_year
from waijai.employment.day_types import DayType, get_day_type
from waijai.employment.earnings import Extra, ExtraKind
from waijai.employment.leave import Leave, LeaveDay, LeaveKind, list_leave_days
from waijai.employment.public_holidays import list_default_holidays
from waijai.employment.schedule import Schedule, WorkTerms
from waijai.enums import HireEntryKind
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import IS_UNSETTLED_ADVANCE, MAX_ENTRY_DAY_COUNT, HireEntry
from waijai.models.hire_terms import HireTerms
from waijai.models.holiday_choice import HolidayChoice

LEAVE_KINDS: dict[HireEntryKind, LeaveKind] = {
    "annual_leave": "annual",
    "sick_leave": "sick",
    "personal_leave": "personal",
    "unpaid_leave": "unpaid",
}
EXTRA_KINDS: dict[HireEntryKind, ExtraKind] = {
    "extra_hours": "extra_hours",
    "expense": "expense",
    "bonus": "bonus",
}
MINUTES_PER_HOUR = 60


def build_overlap_condition(
    first_date: date | BindParameter[date], last_date: date | BindParameter[date]
) -> ColumnElement[bool]:
    latest_last_date = last_date + timedelta(days=MAX_ENTRY_DAY_COUNT)
    return HireEntry.last_date.between(first_date, latest_last_date) & (
        HireEntry.first_date <= last_date
    )


def build_unbound_overlap_condition(name: str) -> ColumnElement[bool]:
    """Build the condition for a prebuilt statement, which takes `build_range_parameters`."""
    return build_overlap_condition(
        bindparam(f"{name}_first_date", type_=Date()), bindparam(f"{name}_last_date", type_=Date())
    )


def build_range_parameters(name: str, dates: DateRange) -> dict[str, date]:
    return {f"{name}_first_date": dates.first_date, f"{name}_last_date": dates.last_date}


HIRE_ID = bindparam("hire_id", type_=Hire.id.type)
TERMS_STATEMENT = (
    select(
        HireTerms.effective_date,
        HireTerms.salary_thb,
        HireTerms.weekdays,
        HireTerms.extra_hour_rate_thb,
    )
    .where(HireTerms.hire_id == HIRE_ID)
    .order_by(HireTerms.accepted_at)
)
HOLIDAY_CHOICES_STATEMENT = select(HolidayChoice.year, HolidayChoice.dates).where(
    HolidayChoice.hire_id == HIRE_ID, HolidayChoice.year == any_(bindparam("years"))
)
ACCEPTED_ENTRIES_STATEMENT = (
    select(HireEntry)
    .where(
        HireEntry.hire_id == HIRE_ID,
        HireEntry.status == "accepted",
        (
            HireEntry.kind.in_(map(literal, LEAVE_KINDS))
            & build_unbound_overlap_condition("leave_years")
        )
        | build_unbound_overlap_condition("record"),
    )
    .order_by(HireEntry.accepted_at, HireEntry.id)
)
UNSETTLED_ADVANCES_STATEMENT = (
    select(HireEntry)
    .where(HireEntry.hire_id == HIRE_ID, IS_UNSETTLED_ADVANCE)
    .order_by(HireEntry.first_date, HireEntry.accepted_at)
)


@dataclass(frozen=True)
class WorkRecord:
    """The schedule and the accepted entries of a date range."""

    schedule: Schedule
    # All leave of the range's leave years, in the order of acceptance.
    leaves: list[Leave]
    away_ranges: list[DateRange]
    # In date order.
    extras: list[Extra]

    @cached_property
    def leave_days(self) -> list[LeaveDay]:
        return list_leave_days(self.schedule, self.leaves)

    def get_day_type(self, day: date) -> DayType:
        return get_day_type(self.schedule, self.leaves, self.away_ranges, day)


def load_work_record(hire: Hire, dates: DateRange) -> WorkRecord | None:
    """Return the record of `dates`, or None while none of the hire's terms have weekdays."""
    schedule = load_schedule(hire, dates)
    if schedule is None:
        return None
    leave_years = extend_to_leave_years(schedule.hire_start_date, dates)
    parameters = {
        "hire_id": hire.id,
        **build_range_parameters("leave_years", leave_years),
        **build_range_parameters("record", dates),
    }
    entries = db.session.scalars(ACCEPTED_ENTRIES_STATEMENT, parameters).all()
    return WorkRecord(
        schedule,
        leaves=[build_leave(entry) for entry in entries if entry.kind in LEAVE_KINDS],
        away_ranges=[get_entry_dates(entry) for entry in entries if entry.kind == "family_away"],
        extras=sorted(
            (build_extra(entry) for entry in entries if entry.kind in EXTRA_KINDS),
            key=lambda extra: extra.date,
        ),
    )


def load_schedule(hire: Hire, dates: DateRange) -> Schedule | None:
    """Return a schedule that is exact in the leave years of `dates`, or None without weekdays."""
    rows = db.session.execute(TERMS_STATEMENT, {"hire_id": hire.id}).all()
    terms_versions = [WorkTerms(**row._asdict()) for row in rows if row.weekdays]
    if not terms_versions:
        return None
    hire_start_date = min(row.effective_date for row in rows)
    leave_years = extend_to_leave_years(hire_start_date, dates)
    # A holiday at the end of the previous year can be observed in January.
    years = range(leave_years.first_date.year - 1, leave_years.last_date.year + 1)
    holidays = [day for days in load_chosen_holidays(hire.id, years).values() for day in days]
    last_working_day = hire.last_working_day or (hire.ended_at and get_bangkok_date(hire.ended_at))
    return Schedule(hire_start_date, terms_versions, last_working_day, holidays)


def load_chosen_holidays(hire_id: UUID, years: Iterable[int]) -> dict[int, list[date]]:
    holidays = {year: list_default_holidays(year) for year in years}
    parameters = {"hire_id": hire_id, "years": list(holidays)}
    rows = db.session.execute(HOLIDAY_CHOICES_STATEMENT, parameters)
    return holidays | {row.year: row.dates for row in rows}


def load_unsettled_advances(hire_id: UUID, last_working_day: date | None) -> list[Advance]:
    """Return, oldest first, the advances with an amount to repay or, once cancelled, to refund.

    An advance that is dated after `last_working_day` is never paid out, and counts as cancelled.
    """
    last_date = last_working_day or date.max
    entries = db.session.scalars(UNSETTLED_ADVANCES_STATEMENT, {"hire_id": hire_id})
    return [
        Advance(
            entry.id,
            entry.first_date,
            amount_thb=(
                (entry.amount_thb or 0)
                if entry.status == "accepted" and entry.first_date <= last_date
                else 0
            ),
            instalment_count=entry.instalment_count or 1,
            repaid_thb=entry.repaid_thb,
        )
        for entry in entries
    ]


def extend_to_leave_years(hire_start_date: date, dates: DateRange) -> DateRange:
    return DateRange(
        get_leave_year(hire_start_date, max(dates.first_date, hire_start_date)).first_date,
        get_leave_year(hire_start_date, max(dates.last_date, hire_start_date)).last_date,
    )


def get_entry_dates(entry: HireEntry) -> DateRange:
    return DateRange(entry.first_date, entry.last_date)


def build_leave(entry: HireEntry) -> Leave:
    kind = LEAVE_KINDS[entry.kind]
    return Leave(entry.id, kind, get_entry_dates(entry), entry.is_half_day, entry.is_excess_paid)


def build_extra(entry: HireEntry) -> Extra:
    quantity = (
        Fraction(entry.minute_count, MINUTES_PER_HOUR)
        if entry.minute_count
        else Fraction(entry.amount_thb or 0)
    )
    return Extra(
        entry.id, EXTRA_KINDS[entry.kind], entry.first_date, quantity, entry.expense_category
    )
