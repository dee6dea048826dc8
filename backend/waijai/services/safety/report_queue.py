"""The admins' queue of open reports."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, case, func, select

from waijai.extensions import db
from waijai.models.reference import Reference
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.reports import (
    QueueStat,
    QueueStats,
    ReportedReference,
    ReportPage,
    ReportQueueEntry,
    ReportQueuePage,
    ReportResponse,
)
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.common.pagination import fetch_page
from waijai.services.profiles.profile_reviews import compute_review_stat
from waijai.services.safety.reports import QUALIFYING_REPORTER_COUNT, URGENT_REPORTER_COUNT

URGENT_RANK, NORMAL_RANK = 0, 1
IS_OPEN = Report.status == "open"

# `TARGETS` reads only the index ix_reports_open. The reports themselves are read for one page of
# targets.
TARGETS = (
    select(
        Report.target_user_id,
        func.count().label("report_count"),
        func.min(Report.created_at).label("oldest_at"),
    )
    .where(IS_OPEN)
    .group_by(Report.target_user_id)
    .subquery()
)


def _aggregate_target_reports(aggregate: ColumnElement[Any]) -> ScalarSelect[Any]:
    is_on_target = Report.target_user_id == TARGETS.c.target_user_id
    return select(aggregate).where(is_on_target, IS_OPEN).scalar_subquery()


RANK = case(
    # This branch spares most targets the subquery of the next branch.
    (TARGETS.c.report_count < URGENT_REPORTER_COUNT, NORMAL_RANK),
    (_aggregate_target_reports(QUALIFYING_REPORTER_COUNT) >= URGENT_REPORTER_COUNT, URGENT_RANK),
    else_=NORMAL_RANK,
).label("rank")


def fetch_report_queue_page(query: PageQuery) -> ReportQueuePage:
    """List the reported users: urgent ones first, then by the longest wait."""
    statement = select(
        TARGETS,
        _aggregate_target_reports(func.count(Report.reporter_id.distinct())).label(
            "reporter_count"
        ),
        _aggregate_target_reports(func.array_agg(Report.reason.distinct())).label("reasons"),
        # This is a subquery, since PostgreSQL plans the join as a scan of all users.
        select(User.status).where(User.id == TARGETS.c.target_user_id).label("status"),
    )
    sort_columns = [RANK, TARGETS.c.oldest_at, TARGETS.c.target_user_id]
    rows, next_cursor = fetch_page(statement, sort_columns, query, is_descending=False)
    targets = load_user_summaries((row.target_user_id for row in rows), is_admin_view=True)
    items = [
        ReportQueueEntry(
            target=targets[row.target_user_id],
            target_status=row.status,
            report_count=row.report_count,
            reporter_count=row.reporter_count,
            reasons=row.reasons,
            is_urgent=row.rank == URGENT_RANK,
            oldest_at=row.oldest_at,
        )
        for row in rows
    ]
    return ReportQueuePage(items=items, next_cursor=next_cursor)


def fetch_report_page(target: User, query: PageQuery) -> ReportPage:
    """List the open and closed reports on `target`, newest first."""
    statement = (
        select(Report, Reference).outerjoin(Reference).where(Report.target_user_id == target.id)
    )
    rows, next_cursor = fetch_page(statement, [Report.created_at, Report.id], query)
    reporters = load_user_summaries((row.Report.reporter_id for row in rows), is_admin_view=True)
    items = [
        ReportResponse(
            id=report.id,
            reporter=reporters[report.reporter_id],
            reason=report.reason,
            details=report.details,
            evidence=report.evidence,
            job_post_text=report.job_post_text,
            profile_text=report.profile_text,
            reference=_build_reported_reference(report, reference),
            decision=report.decision,
            created_at=report.created_at,
        )
        for report, reference, *_ in rows
    ]
    return ReportPage(items=items, next_cursor=next_cursor)


def compute_queue_stats() -> QueueStats:
    statement = select(func.count(), func.min(TARGETS.c.oldest_at))
    target_count, oldest_report_at = db.session.execute(statement).one()
    return QueueStats(
        reviews=compute_review_stat(),
        reports=QueueStat(count=target_count, oldest_at=oldest_report_at),
    )


def _build_reported_reference(
    report: Report, reference: Reference | None
) -> ReportedReference | None:
    part, text = report.reference_part, report.reference_text
    if part is None or text is None:
        return None
    reference_id = reference.id if reference and reference.get_text(part) else None
    return ReportedReference(part=part, text=text, id=reference_id)
