"""The leave, extra pay and paid statements of Emma's hire of Champa."""

from datetime import date, datetime, time, timedelta
from typing import Any

from sqlalchemy import select

from dev.seed.chats import get_sample_chat
from waijai.clock import BANGKOK_TIME_ZONE, get_bangkok_date
from waijai.employment.dates import add_months, get_month, get_payday
from waijai.enums import HireEntryKind
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import HireEntry
from waijai.models.pay_statement import PayStatement
from waijai.services.hires.pay_ledger import freeze_oldest_estimate
from waijai.services.hires.pay_statement_lists import require_ledger


def seed_employment() -> None:
    chat_id = get_sample_chat("champa").id
    hire = db.session.scalars(select(Hire).filter_by(chat_id=chat_id)).one()
    _create_entries(hire)
    _pay_past_months(hire)


def _get_weekday(month_offset: int, week_index: int, iso_weekday: int) -> date:
    """Return a date of the month at `month_offset`, counting weeks from its first Monday."""
    month = add_months(get_month(get_bangkok_date()), month_offset)
    first_monday = month + timedelta(days=-month.weekday() % 7)
    return first_monday + timedelta(weeks=week_index, days=iso_weekday - 1)


def _create_entries(hire: Hire) -> None:
    def add_entry(kind: HireEntryKind, day: date, **values: Any) -> None:
        recorded_at = datetime.combine(min(day, get_bangkok_date()), time.min, BANGKOK_TIME_ZONE)
        db.session.add(
            HireEntry(
                hire_id=hire.id,
                author_id=hire.family_id if kind in ("family_away", "bonus") else hire.helper_id,
                kind=kind,
                status="accepted",
                first_date=day,
                created_at=recorded_at,
                accepted_at=recorded_at,
                **{"last_date": day} | values,
            )
        )

    add_entry("sick_leave", _get_weekday(-3, 1, 2))
    add_entry("extra_hours", _get_weekday(-3, 2, 5), minute_count=120)
    add_entry("personal_leave", _get_weekday(-2, 0, 5))
    add_entry("bonus", _get_weekday(-2, 2, 5), amount_thb=1_000)
    add_entry("advance", _get_weekday(-1, 0, 1), amount_thb=4_000, instalment_count=3)
    add_entry("extra_hours", _get_weekday(-1, 1, 3), minute_count=180)
    add_entry("expense", _get_weekday(-1, 1, 4), amount_thb=240, expense_category="transport")
    add_entry("unpaid_leave", _get_weekday(-1, 2, 1), last_date=_get_weekday(-1, 2, 2))
    # The next month, so that today is a working day whenever its weekday is.
    add_entry("family_away", _get_weekday(1, 1, 4), last_date=_get_weekday(1, 1, 5))
    db.session.flush()


def _pay_past_months(hire: Hire) -> None:
    """Pay each in full on its payday. Champa has confirmed all but the last one."""
    *past_estimates, _current_estimate = require_ledger(hire).estimates
    for estimate in past_estimates:
        payday = get_payday(estimate.month)
        freeze_oldest_estimate(hire, require_ledger(hire), estimate.total_thb, payday)
    for estimate in past_estimates[:-1]:
        row = db.session.get_one(PayStatement, (hire.id, estimate.month))
        row.received_thb = row.paid_thb
