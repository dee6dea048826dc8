"""Which dates of a hire are working days, before any leave."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from fractions import Fraction
from functools import cached_property
from typing import Literal

from waijai.employment.dates import ONE_DAY, DateRange
from waijai.employment.rates import FULL_TIME_DAYS_PER_WEEK, compute_daily_rate

ScheduledDayType = Literal["outside_hire", "rest_day", "holiday", "working_day"]


@dataclass(frozen=True)
class WorkTerms:
    effective_date: date
    salary_thb: int
    # `weekdays` holds ISO weekdays.
    weekdays: Collection[int]
    extra_hour_rate_thb: int

    @property
    def daily_rate(self) -> Fraction:
        return compute_daily_rate(self.salary_thb, len(self.weekdays))


@dataclass(frozen=True)
class Schedule:
    # Leave years count from this date, which can precede the first terms that have weekdays.
    hire_start_date: date
    # In the order of acceptance. A version replaces all earlier ones from its effective date.
    terms_versions: Sequence[WorkTerms]
    last_working_day: date | None
    chosen_holidays: Collection[date]

    @cached_property
    def periods(self) -> list[tuple[DateRange, WorkTerms]]:
        """The dates that each version covers, in date order."""
        periods: list[tuple[DateRange, WorkTerms]] = []
        last_date = self.last_working_day or date.max
        for terms in reversed(self.terms_versions):
            if terms.effective_date <= last_date:
                periods.insert(0, (DateRange(terms.effective_date, last_date), terms))
                last_date = terms.effective_date - ONE_DAY
        return periods

    @cached_property
    def observed_holidays(self) -> dict[date, date]:
        """Map each date that is taken off to the chosen holiday that it stands for."""
        observed = {day: day for day in self.chosen_holidays if self._is_working_weekday(day)}
        for holiday in sorted(self.chosen_holidays):
            terms = self.find_terms(holiday)
            if terms is None or len(terms.weekdays) < FULL_TIME_DAYS_PER_WEEK:
                continue
            if holiday.isoweekday() not in terms.weekdays:
                day = holiday + ONE_DAY
                while self.find_terms(day) and (
                    day in observed or not self._is_working_weekday(day)
                ):
                    day += ONE_DAY
                observed[day] = holiday
        return observed

    def find_terms(self, day: date) -> WorkTerms | None:
        """Return the terms that apply on `day`, or None outside the hire."""
        return next((terms for dates, terms in reversed(self.periods) if day in dates), None)

    def get_nearest_terms(self, day: date) -> WorkTerms:
        """Return the terms on `day`, or the last ones if a notice has put `day` after the hire."""
        return self.find_terms(day) or self.terms_versions[-1]

    def get_day_type(self, day: date) -> ScheduledDayType:
        terms = self.find_terms(day)
        if terms is None:
            return "outside_hire"
        if day.isoweekday() not in terms.weekdays:
            return "rest_day"
        return "holiday" if day in self.observed_holidays else "working_day"

    def _is_working_weekday(self, day: date) -> bool:
        terms = self.find_terms(day)
        return terms is not None and day.isoweekday() in terms.weekdays
