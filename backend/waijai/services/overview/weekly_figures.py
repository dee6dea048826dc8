"""The figures of one Bangkok week. docs/overview.md defines each."""

from datetime import date, datetime, time, timedelta
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select

from waijai.clock import BANGKOK_TIME_ZONE
from waijai.extensions import db
from waijai.models.audit_entry import AuditEntry
from waijai.models.helper_submission import HelperSubmission
from waijai.models.hire import Hire
from waijai.models.overview import OverviewWeek, SubscriptionPeriod
from waijai.models.report import Report
from waijai.models.support import SupportMessage
from waijai.models.user import User
from waijai.services.overview.funnel import FIRST_CHATS, FIRST_HIRES, FIRST_INTERVIEWS
from waijai.services.overview.subscription_periods import get_recording_start

TimeColumn = SQLColumnExpression[Any]


def get_week_bounds(start_date: date) -> tuple[datetime, datetime]:
    """Return the week's first moment, and that of the next week."""
    start = datetime.combine(start_date, time(), BANGKOK_TIME_ZONE)
    return start, start + timedelta(weeks=1)


def compute_week(start_date: date, now: datetime) -> OverviewWeek:
    start, end = get_week_bounds(start_date)

    def is_in_week(moment: TimeColumn) -> ColumnElement[bool]:
        return (moment >= start) & (moment < end) & (moment <= now)

    def is_open_at_end(opened_at: TimeColumn, closed_at: TimeColumn) -> ColumnElement[bool]:
        return (opened_at < end) & or_(closed_at.is_(None), closed_at >= end)

    week = OverviewWeek(
        start_date=start_date,
        computed_at=now,
        family_sign_up_count=_count_rows(is_in_week(User.created_at), User.role == "family"),
        helper_sign_up_count=_count_rows(is_in_week(User.created_at), User.role == "helper"),
        # Unlike a submission, an audit entry outlives the helper's account.
        approval_count=_count_rows(
            is_in_week(AuditEntry.created_at), AuditEntry.action == "profile_approved"
        ),
        median_wait_minutes=_compute_median_wait_minutes(is_in_week(HelperSubmission.decided_at)),
        first_chat_count=_count_rows(is_in_week(FIRST_CHATS.c.reached_at)),
        first_interview_count=_count_rows(is_in_week(FIRST_INTERVIEWS.c.reached_at)),
        first_hire_count=_count_rows(is_in_week(FIRST_HIRES.c.reached_at)),
        active_hire_count=_count_rows(is_open_at_end(Hire.started_at, Hire.ended_at)),
        open_report_count=_count_rows(is_open_at_end(Report.created_at, Report.closed_at)),
        unanswered_support_count=_count_rows(
            is_open_at_end(SupportMessage.sent_at, SupportMessage.wait_ended_at),
            SupportMessage.starts_wait,
        ),
    )
    if get_recording_start(now) < end:
        week.subscriber_count = _count_rows(
            is_open_at_end(SubscriptionPeriod.started_at, SubscriptionPeriod.ended_at)
        )
        week.lapse_count = _count_rows(is_in_week(SubscriptionPeriod.ended_at))
    return week


def _count_rows(*conditions: SQLColumnExpression[bool]) -> int:
    return db.session.execute(select(func.count()).where(*conditions)).scalar_one()


def _compute_median_wait_minutes(is_decided_in_week: ColumnElement[bool]) -> int | None:
    wait = HelperSubmission.decided_at - HelperSubmission.submitted_at
    median: timedelta | None = db.session.scalar(
        select(func.percentile_cont(0.5).within_group(wait)).where(
            is_decided_in_week, HelperSubmission.status == "approved"
        )
    )
    return None if median is None else round(median / timedelta(minutes=1))
