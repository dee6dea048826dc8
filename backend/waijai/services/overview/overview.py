"""Stores the admins' overview periodically, so that reading it counts nothing."""

from datetime import date, datetime, timedelta

from sqlalchemy import delete, func, select

from waijai.clock import get_bangkok_date, get_current_time
from waijai.extensions import db
from waijai.models.overview import OverviewSnapshot, OverviewWeek
from waijai.schemas.overview import Overview
from waijai.services.overview.districts import compute_district_balances
from waijai.services.overview.funnel import compute_funnel
from waijai.services.overview.subscription_periods import record_subscription_periods
from waijai.services.overview.weekly_figures import compute_week, get_week_bounds
from waijai.transactions import transaction

WEEK_COUNT = 12
REFRESH_LOCK_NAME = "refresh_overview"


def load_overview() -> Overview:
    snapshot = db.session.scalar(select(OverviewSnapshot))
    if snapshot is None:
        # The job has not yet run on this installation.
        refresh_overview()
        snapshot = db.session.scalars(select(OverviewSnapshot)).one()
    weeks = db.session.scalars(
        select(OverviewWeek)
        .where(OverviewWeek.start_date.in_(_list_start_dates(snapshot.computed_at)))
        .order_by(OverviewWeek.start_date)
    ).all()
    return Overview(
        computed_at=snapshot.computed_at,
        weeks=weeks,
        funnel=snapshot.funnel,
        districts=snapshot.districts,
    )


@transaction()
def refresh_overview() -> None:
    lock_id = func.hashtextextended(REFRESH_LOCK_NAME, 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    now = get_current_time()
    start_dates = _list_start_dates(now)
    record_subscription_periods(now)
    for start_date in start_dates:
        if not _is_week_final(start_date):
            db.session.merge(compute_week(start_date, now))

    first_week_start, _ = get_week_bounds(start_dates[0])
    db.session.execute(delete(OverviewSnapshot))
    db.session.add(
        OverviewSnapshot(
            computed_at=now,
            funnel=compute_funnel(first_week_start, now).model_dump(),
            districts=[balance.model_dump() for balance in compute_district_balances()],
        )
    )


def _list_start_dates(now: datetime) -> list[date]:
    today = get_bangkok_date(now)
    monday = today - timedelta(days=today.weekday())
    return [monday - timedelta(weeks=age) for age in reversed(range(WEEK_COUNT))]


def _is_week_final(start_date: date) -> bool:
    """A final week is never computed again, so a later deletion cannot change it."""
    week = db.session.get(OverviewWeek, start_date)
    _, week_end = get_week_bounds(start_date)
    return week is not None and week.computed_at >= week_end
