from datetime import time

from sqlalchemy import SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.employment.assessment import Assessment, assess_terms
from waijai.employment.rates import compute_end_time


class TermsRecord:
    """A mixin for the salary and schedule of an offer and of a hire's accepted terms."""

    salary_thb: Mapped[int]
    days_per_week: Mapped[int]
    hours_per_day: Mapped[int]
    live_in: Mapped[bool]
    # `weekdays` holds ISO weekdays, in ascending order. This and the next two are null in release
    # 1.0.0's rows.
    weekdays: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    start_time: Mapped[time | None]
    extra_hour_rate_thb: Mapped[int | None]

    @property
    def end_time(self) -> time | None:
        return self.start_time and compute_end_time(self.start_time, self.hours_per_day)

    @property
    def assessment(self) -> Assessment:
        return assess_terms(self.salary_thb, self.days_per_week, self.hours_per_day)
