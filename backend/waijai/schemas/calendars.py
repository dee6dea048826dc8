from datetime import date
from typing import Annotated

from pydantic import Field

from waijai.employment.day_types import DayType
from waijai.employment.public_holidays import HolidayKey
from waijai.enums import HireEntryKind
from waijai.schemas.base import Schema
from waijai.schemas.hire_entries import CalendarDate, HireEntryDetail
from waijai.schemas.terms import ClockTime

MAX_HOLIDAYS_PER_YEAR = 60

Year = Annotated[int, Field(ge=2000, le=2099)]


class CalendarQuery(Schema):
    # Any date of the month. The default is today, or the nearest date of the hire.
    month: CalendarDate | None = None


class CalendarDay(Schema):
    type: DayType
    # Set for a holiday. It differs from `date` if the holiday moved from a rest day.
    holiday_date: date | None
    # `holiday_key` is null for a date that the family added.
    holiday_key: HolidayKey | None
    date: date


class LeaveBalance(Schema):
    kind: HireEntryKind
    allowance_days: int
    remaining_days: float


class MonthCalendar(Schema):
    month: date
    # The hire's dates that have a calendar.
    first_date: date
    last_date: date | None
    weekdays: list[int]
    start_time: ClockTime
    end_time: ClockTime
    days: list[CalendarDay]
    # The accepted entries of the month, in date order.
    entries: list[HireEntryDetail]
    # The entries of any month that await an answer, in date order.
    requests: list[HireEntryDetail]
    balances: list[LeaveBalance]
    leave_year_last_date: date
    # The kinds that the reader may record.
    recordable_kinds: list[HireEntryKind]
    # Those of them that the other member must accept.
    kinds_needing_agreement: list[HireEntryKind]


class CalendarResponse(Schema):
    # `calendar` is null until the hire has terms with weekdays.
    calendar: MonthCalendar | None


class HolidayQuery(Schema):
    # The default is the current year.
    year: Year | None = None


class HolidayInput(Schema):
    year: Year
    dates: list[CalendarDate] = Field(max_length=MAX_HOLIDAYS_PER_YEAR)


class HolidayOption(Schema):
    date: date
    # `key` is null for a date that the family added.
    key: HolidayKey | None
    is_chosen: bool
    # `is_locked` is true for 1 May and for today's and earlier dates.
    is_locked: bool


class HolidayList(Schema):
    year: int
    min_count: int
    items: list[HolidayOption]
