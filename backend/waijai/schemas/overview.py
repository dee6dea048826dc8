"""The admins' overview. docs/overview.md defines each figure."""

from datetime import date, datetime

from waijai.schemas.base import Schema


class WeeklyFigures(Schema):
    # `start_date` is a Monday in Bangkok.
    start_date: date
    family_sign_up_count: int
    helper_sign_up_count: int
    approval_count: int
    # `median_wait_minutes` is null for a week without an approval.
    median_wait_minutes: int | None
    first_chat_count: int
    first_interview_count: int
    first_hire_count: int
    active_hire_count: int
    # These two are null for a week that ended before subscriptions were first recorded.
    subscriber_count: int | None
    lapse_count: int | None
    open_report_count: int
    unanswered_support_count: int


class Funnel(Schema):
    """The families who signed up in the listed weeks, and how many have reached each step."""

    sign_up_count: int
    chat_count: int
    interview_count: int
    hire_count: int


class DistrictBalance(Schema):
    district: str
    helper_count: int
    open_post_count: int


class Overview(Schema):
    computed_at: datetime
    # The weeks are ordered oldest first. The last one contains `computed_at`.
    weeks: list[WeeklyFigures]
    funnel: Funnel
    # The districts are ordered by open posts minus helpers, descending.
    districts: list[DistrictBalance]
