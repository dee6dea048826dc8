"""The hire of the worked examples: from Monday 2027-02-15, 15,000 THB, Monday to Friday."""

from datetime import date
from uuid import uuid4

from waijai.employment.dates import DateRange
from waijai.employment.leave import Leave
from waijai.employment.public_holidays import list_default_holidays
from waijai.employment.schedule import Schedule, WorkTerms

START_DATE = date(2027, 2, 15)
MONDAY_TO_FRIDAY = (1, 2, 3, 4, 5)
FIRST_TERMS = WorkTerms(START_DATE, 15_000, MONDAY_TO_FRIDAY, 94)
RAISED_TERMS = WorkTerms(date(2027, 3, 16), 16_500, MONDAY_TO_FRIDAY, 94)


def build_schedule(*terms_versions, last_working_day=None, hire_start_date=START_DATE):
    holidays = [day for year in (2027, 2028, 2029) for day in list_default_holidays(year)]
    return Schedule(hire_start_date, terms_versions or [FIRST_TERMS], last_working_day, holidays)


def build_leave(kind, first_date, last_date=None, **options):
    dates = DateRange(date.fromisoformat(first_date), date.fromisoformat(last_date or first_date))
    return Leave(uuid4(), kind, dates, **options)
