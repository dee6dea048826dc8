"""A hire's frozen statements, the amounts that they leave open, and the estimates after them.

Each frozen row records what is still to be carried, so no read recomputes a paid month.
"""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select, update

from waijai.clock import get_bangkok_date
from waijai.employment.dates import DateRange, add_months, get_month, get_payday, list_months
from waijai.employment.earnings import EarningsLine, list_earnings
from waijai.employment.schedule import Schedule
from waijai.employment.statements import (
    AdjustmentLine,
    AdvanceLine,
    Carryover,
    Statement,
    build_statement,
    sum_lines,
)
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import HireEntry
from waijai.models.hire_terms import HireTerms
from waijai.models.pay_statement import HAS_UNCARRIED_AMOUNT, PayStatement
from waijai.services.hires.pay_lines import serialize_line
from waijai.services.hires.work_records import (
    HIRE_ID,
    WorkRecord,
    extend_to_leave_years,
    load_unsettled_advances,
    load_work_record,
)

HIRE_ROWS = select(PayStatement).where(PayStatement.hire_id == HIRE_ID)
LAST_ROW_STATEMENT = HIRE_ROWS.order_by(PayStatement.month.desc()).limit(1)
UNCARRIED_ROWS_STATEMENT = HIRE_ROWS.where(HAS_UNCARRIED_AMOUNT).order_by(PayStatement.month)


@dataclass(frozen=True)
class Ledger:
    # Covers the estimates' months and the last paid month.
    record: WorkRecord
    # Oldest first. Each assumes that the earlier ones are paid in full.
    estimates: list[Statement]

    def is_final_month(self, month: date) -> bool:
        return _is_final_month(self.record.schedule, month)

    def is_settlement_month(self, month: date) -> bool:
        last_working_day = self.record.schedule.last_working_day
        return last_working_day is not None and last_working_day < month

    def is_payable_month(self, month: date) -> bool:
        is_oldest = bool(self.estimates) and self.estimates[0].month == month
        return is_oldest and (month <= get_bangkok_date() or self.is_settlement_month(month))


def find_first_unpaid_date(hire_id: UUID) -> date | None:
    """Return the day after the last month that is marked paid, or None if there is none."""
    last_row = _find_last_row(hire_id)
    return add_months(last_row.month, 1) if last_row else None


def load_ledger(hire: Hire) -> Ledger | None:
    """Return None while none of the hire's terms have weekdays."""
    last_row = _find_last_row(hire.id)
    first_date = last_row.month if last_row else _find_calendar_start_date(hire.id)
    if first_date is None:
        return None
    dates = DateRange(get_month(first_date), get_payday(max(first_date, get_bangkok_date())))
    record = load_work_record(hire, dates)
    if record is None:
        return None

    advances = load_unsettled_advances(hire.id, record.schedule.last_working_day)
    carryover = Carryover(_load_adjustments(hire.id), advances)
    months = _list_unpaid_months(record.schedule, last_row)
    if (
        last_row
        and not months
        and hire.status == "ended"
        and _needs_settlement(last_row, carryover)
    ):
        months = [add_months(last_row.month, 1)]
    estimates = []
    for month in months:
        is_final = _is_final_month(record.schedule, month)
        earnings = _list_month_earnings(record, month)
        estimates.append(build_statement(month, earnings, carryover, is_final=is_final))
        carryover = estimates[-1].carryover
    return Ledger(record, estimates)


def freeze_oldest_estimate(
    hire: Hire, ledger: Ledger, paid_thb: int, paid_on: date
) -> PayStatement:
    """Store the estimate, and clear the amounts that its lines carry. The caller holds the lock."""
    statement = ledger.estimates[0]
    db.session.execute(
        update(PayStatement)
        .where(PayStatement.hire_id == hire.id, HAS_UNCARRIED_AMOUNT)
        .values(uncarried_difference_thb=0, uncarried_change_thb=0, uncarried_overpayment_thb=0)
    )
    for line in statement.lines:
        if isinstance(line, AdvanceLine):
            entry = db.session.get_one(HireEntry, line.advance.entry_id)
            entry.repaid_thb = line.advance.repaid_thb

    is_final = ledger.is_final_month(statement.month)
    row = PayStatement(
        hire_id=hire.id,
        month=statement.month,
        lines=[serialize_line(line).model_dump(mode="json") for line in statement.lines],
        total_thb=statement.total_thb,
        owed_by_helper_thb=statement.carryover.owed_by_helper_thb if is_final else None,
        first_paid_thb=paid_thb,
        paid_on=paid_on,
        paid_thb=paid_thb,
        earned_thb=sum_lines(_list_month_earnings(ledger.record, statement.month)),
        uncarried_difference_thb=statement.total_thb - paid_thb,
        uncarried_overpayment_thb=sum_lines(statement.carryover.adjustments),
    )
    db.session.add(row)
    db.session.flush()
    return row


def update_paid_amount(row: PayStatement, paid_thb: int) -> None:
    row.uncarried_difference_thb += row.paid_thb - paid_thb
    row.paid_thb = paid_thb


def refresh_paid_months(hire: Hire, first_changed_date: date) -> None:
    """Recompute the earnings of the paid months that a change from that date can alter."""
    last_row = _find_last_row(hire.id)
    if last_row is None:
        return
    changed_dates = DateRange(first_changed_date, first_changed_date)
    leave_year = extend_to_leave_years(_find_start_date(hire.id), changed_dates)
    dates = DateRange(get_month(leave_year.first_date), get_payday(last_row.month))
    if not dates or (record := load_work_record(hire, dates)) is None:
        return
    is_affected = (PayStatement.hire_id == hire.id) & (PayStatement.month >= dates.first_date)
    rows = db.session.execute(
        select(PayStatement.month, PayStatement.earned_thb).where(is_affected)
    )
    for month, earned_thb in rows.all():
        if change_thb := sum_lines(_list_month_earnings(record, month)) - earned_thb:
            row = db.session.get_one(PayStatement, (hire.id, month))
            row.earned_thb += change_thb
            row.uncarried_change_thb += change_thb


def _find_last_row(hire_id: UUID) -> PayStatement | None:
    return db.session.scalar(LAST_ROW_STATEMENT, {"hire_id": hire_id})


def _find_start_date(hire_id: UUID) -> date:
    statement = select(func.min(HireTerms.effective_date)).filter_by(hire_id=hire_id)
    return db.session.scalars(statement).one()


def _find_calendar_start_date(hire_id: UUID) -> date | None:
    statement = select(func.min(HireTerms.effective_date)).filter_by(hire_id=hire_id)
    return db.session.scalar(statement.where(HireTerms.weekdays.is_not(None)))


def _load_adjustments(hire_id: UUID) -> list[AdjustmentLine]:
    rows = db.session.scalars(UNCARRIED_ROWS_STATEMENT, {"hire_id": hire_id})
    return [
        line
        for row in rows
        for line in (
            AdjustmentLine(row.uncarried_difference_thb, "payment_difference", row.month),
            AdjustmentLine(row.uncarried_change_thb, "late_change", row.month),
            AdjustmentLine(row.uncarried_overpayment_thb, "brought_forward", row.month),
        )
        if line.amount_thb != 0
    ]


def _list_unpaid_months(schedule: Schedule, last_row: PayStatement | None) -> list[date]:
    """List the months through the current one, or the first month of a hire that starts later."""
    if not schedule.periods:
        return []
    start_date = schedule.periods[0][0].first_date
    first_date = add_months(last_row.month, 1) if last_row else start_date
    last_date = min(max(get_bangkok_date(), start_date), schedule.last_working_day or date.max)
    return list_months(first_date, last_date)


def _needs_settlement(last_row: PayStatement, carryover: Carryover) -> bool:
    """Whether anything is open beyond what `last_row` already states that the helper owes."""
    has_open_line = any(line.kind != "brought_forward" for line in carryover.adjustments)
    return has_open_line or carryover.owed_by_helper_thb != (last_row.owed_by_helper_thb or 0)


def _is_final_month(schedule: Schedule, month: date) -> bool:
    return schedule.last_working_day is not None and schedule.last_working_day <= get_payday(month)


def _list_month_earnings(record: WorkRecord, month: date) -> list[EarningsLine]:
    return list_earnings(record.schedule, record.leave_days, record.extras, month)
