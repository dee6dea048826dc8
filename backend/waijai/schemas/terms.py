"""The salary and schedule that offers and agreements share, and the law that they are held to."""

from datetime import date, time
from typing import Annotated

from pydantic import BeforeValidator, Field

from waijai.employment.assessment import WarningCode
from waijai.schemas.base import Schema
from waijai.schemas.fields import SalaryThb


def format_clock_time(value: object) -> object:
    return value.isoformat("minutes") if isinstance(value, time) else value


ClockTime = Annotated[
    str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), BeforeValidator(format_clock_time)
]


class LabourLaw(Schema):
    minimum_daily_wage_thb: int
    minimum_daily_wage_since: date
    minimum_full_time_salary_thb: int
    max_hours_per_day: int
    max_hours_per_week: int
    break_hours: int
    public_holiday_days: int
    annual_leave_days: int
    paid_sick_days: int


class LabourWarning(Schema):
    code: WarningCode
    limit: int


class TermsAssessment(Schema):
    daily_rate_thb: int
    hourly_rate_thb: int
    default_extra_hour_rate_thb: int
    minimum_salary_thb: int
    weekly_hours: int
    warnings: list[LabourWarning]


class TermsInput(Schema):
    salary_thb: SalaryThb
    days_per_week: int = Field(ge=1, le=7)
    hours_per_day: int = Field(ge=1, le=24)


class TermsDraft(TermsInput):
    start_time: ClockTime


class TermsPreview(Schema):
    end_time: ClockTime
    assessment: TermsAssessment


class StoredTerms(Schema):
    # Release 1.0.0 stored salaries below the minimum of `SalaryThb`, and no nullable field.
    salary_thb: int
    days_per_week: int
    hours_per_day: int
    live_in: bool
    weekdays: list[int] | None
    start_time: ClockTime | None
    end_time: ClockTime | None
    extra_hour_rate_thb: int | None
