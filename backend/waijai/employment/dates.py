"""Date ranges, months and leave years. A month is named by its first date."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache

from dateutil.relativedelta import relativedelta

ONE_DAY = timedelta(days=1)
# The time after payday from which an unpaid statement is overdue.
OVERDUE_DELAY = timedelta(days=3)


@dataclass(frozen=True)
class DateRange:
    """Includes both ends, and is empty if `last_date` precedes `first_date`."""

    first_date: date
    last_date: date

    def __len__(self) -> int:
        return max((self.last_date - self.first_date).days + 1, 0)

    def __iter__(self) -> Iterator[date]:
        return (self.first_date + timedelta(days=offset) for offset in range(len(self)))

    def __contains__(self, day: date) -> bool:
        return self.first_date <= day <= self.last_date

    def clamp(self, day: date) -> date:
        """Return the range's date that is nearest to `day`."""
        return min(max(day, self.first_date), self.last_date)

    def intersect(self, other: "DateRange") -> "DateRange":
        return DateRange(
            max(self.first_date, other.first_date), min(self.last_date, other.last_date)
        )


def get_month(day: date) -> date:
    return day.replace(day=1)


def add_months(month: date, month_count: int) -> date:
    return month + relativedelta(months=month_count)


def count_months_between(earlier_date: date, later_date: date) -> int:
    return (later_date.year - earlier_date.year) * 12 + later_date.month - earlier_date.month


def list_months(first_date: date, last_date: date) -> list[date]:
    """List the months from that of `first_date` through that of `last_date`."""
    month_count = count_months_between(first_date, last_date) + 1
    return [add_months(get_month(first_date), offset) for offset in range(month_count)]


def get_payday(day: date) -> date:
    """Return the last date of the month of `day`."""
    return day + relativedelta(day=31)


def get_month_range(day: date) -> DateRange:
    return DateRange(get_month(day), get_payday(day))


@lru_cache(maxsize=4096)
def get_leave_year(hire_start_date: date, day: date) -> DateRange:
    """Return the year that starts on the hire's latest anniversary on or before `day`."""
    year_count = relativedelta(day, hire_start_date).years
    return DateRange(
        hire_start_date + relativedelta(years=year_count),
        hire_start_date + relativedelta(years=year_count + 1) - ONE_DAY,
    )


def suggest_last_working_day(notice_date: date) -> date:
    """Notice given on or before a payday takes effect on the next one."""
    return get_payday(add_months(get_month(notice_date), 1))
