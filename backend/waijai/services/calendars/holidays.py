"""The paid holidays that the family chooses for each year of a hire."""

from datetime import date
from typing import NoReturn

from waijai.clock import get_bangkok_date
from waijai.employment.dates import DateRange
from waijai.employment.labour_law import MIN_HOLIDAYS_PER_YEAR
from waijai.employment.public_holidays import list_public_holidays
from waijai.errors import ConflictError, InvalidInputError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.holiday_choice import HolidayChoice
from waijai.schemas.calendars import HolidayInput, HolidayList, HolidayOption
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.hires.earnings_changes import record_earnings_change
from waijai.services.hires.hires import LockedHire
from waijai.services.hires.work_records import load_chosen_holidays
from waijai.services.notifications.notifications import notify_other_member
from waijai.transactions import transaction

# For each hire.
CHANGE_RATE_LIMIT = "30/day"
LABOUR_DAY = (5, 1)


def list_holidays(hire: Hire, requested_year: int | None) -> HolidayList:
    """List the year's public holidays and the family's own dates."""
    year = requested_year or get_bangkok_date().year
    return _build_holiday_list(year, _load_chosen_dates(hire, year))


@transaction()
def choose_holidays(locked: LockedHire, holiday_input: HolidayInput) -> HolidayList:
    hire, year, dates = locked.hire, holiday_input.year, set(holiday_input.dates)
    changed_dates = sorted(dates ^ _load_chosen_dates(hire, year))
    if changed_dates:
        _validate_choice(year, dates, changed_dates)
        if hire.status == "ended":
            raise ConflictError("calendar_closed", f"hire_id={hire.id} has ended")
        consume_rate_limit(CHANGE_RATE_LIMIT, "holidays", str(hire.id))
        db.session.merge(HolidayChoice(hire_id=hire.id, year=year, dates=sorted(dates)))
        record_earnings_change(hire, DateRange(changed_dates[0], changed_dates[-1]))
        data = {"hireId": str(hire.id), "year": str(year)}
        notify_other_member(locked.pair, "holidays_changed", data)
    return _build_holiday_list(year, dates)


def _load_chosen_dates(hire: Hire, year: int) -> set[date]:
    return set(load_chosen_holidays(hire.id, [year])[year])


def _is_locked(day: date) -> bool:
    """A past date cannot be added either, since it could replace a holiday that is yet to come."""
    return (day.month, day.day) == LABOUR_DAY or day <= get_bangkok_date()


def _validate_choice(year: int, dates: set[date], changed_dates: list[date]) -> None:
    for day in changed_dates:
        if day.year != year:
            _raise_dates_error("invalid_input", f"date={day} is not in year={year}")
        if _is_locked(day):
            _raise_dates_error("holiday_locked", f"date={day} is 1 May or not after today")
    if len(dates) < MIN_HOLIDAYS_PER_YEAR:
        message = f"date_count={len(dates)} is below {MIN_HOLIDAYS_PER_YEAR=}"
        _raise_dates_error("too_few_holidays", message)


def _raise_dates_error(code: str, message: str) -> NoReturn:
    raise InvalidInputError(code, message, {"dates": [message]})


def _build_holiday_list(year: int, chosen_dates: set[date]) -> HolidayList:
    public_holidays = list_public_holidays(year)
    items = [
        HolidayOption(
            date=day,
            key=public_holidays.get(day),
            is_chosen=day in chosen_dates,
            is_locked=_is_locked(day),
        )
        for day in sorted({*public_holidays, *chosen_dates})
    ]
    return HolidayList(year=year, min_count=MIN_HOLIDAYS_PER_YEAR, items=items)
