"""The labour law's figures, and a draft's rates and warnings, for the app to display."""

from datetime import time

from waijai.employment import labour_law
from waijai.employment.assessment import assess_terms, compute_minimum_salary
from waijai.employment.rates import FULL_TIME_DAYS_PER_WEEK, compute_end_time
from waijai.schemas.terms import LabourLaw, TermsDraft, TermsPreview

LABOUR_LAW = LabourLaw(
    minimum_daily_wage_thb=labour_law.MINIMUM_DAILY_WAGE_THB,
    minimum_daily_wage_since=labour_law.MINIMUM_DAILY_WAGE_SINCE,
    minimum_full_time_salary_thb=compute_minimum_salary(FULL_TIME_DAYS_PER_WEEK),
    max_hours_per_day=labour_law.MAX_HOURS_PER_DAY,
    max_hours_per_week=labour_law.MAX_HOURS_PER_WEEK,
    break_hours=labour_law.BREAK_HOURS,
    public_holiday_days=labour_law.MIN_HOLIDAYS_PER_YEAR,
    annual_leave_days=labour_law.ANNUAL_LEAVE_DAYS,
    paid_sick_days=labour_law.PAID_SICK_DAYS,
)


def preview_terms(draft: TermsDraft) -> TermsPreview:
    return TermsPreview(
        end_time=compute_end_time(time.fromisoformat(draft.start_time), draft.hours_per_day),
        assessment=assess_terms(draft.salary_thb, draft.days_per_week, draft.hours_per_day),
    )
