"""A hire's pay statements, which both members keep after a report, block, lapse or deletion."""

from datetime import date

from sqlalchemy import bindparam

from waijai.clock import get_bangkok_date
from waijai.employment.dates import OVERDUE_DELAY, get_payday
from waijai.employment.statements import Statement
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.pay_statement import PayStatement
from waijai.schemas.pay_statements import (
    PaymentResponse,
    PayParty,
    PayStatementPage,
    PayStatementQuery,
    PayStatementResponse,
    PayStatus,
)
from waijai.services.hires.hire_terms import get_latest_terms
from waijai.services.hires.pay_ledger import HIRE_ROWS, Ledger, load_ledger
from waijai.services.hires.pay_lines import serialize_line
from waijai.services.hires.unused_leave import suggest_leave_bonus

PAGE_SIZE = 12
PAGE_STATEMENT = (
    HIRE_ROWS.where(PayStatement.month < bindparam("before_date"))
    .order_by(PayStatement.month.desc())
    .limit(PAGE_SIZE + 1)
)


def list_statements(hire: Hire, query: PayStatementQuery) -> PayStatementPage:
    ledger = load_ledger(hire)
    items = _list_items(hire, ledger, query.cursor or date.max) if ledger else []
    terms = get_latest_terms(hire.id)
    return PayStatementPage(
        items=items[:PAGE_SIZE],
        next_cursor=items[PAGE_SIZE - 1].month.isoformat() if len(items) > PAGE_SIZE else None,
        has_schedule=ledger is not None,
        family=PayParty(display_name=terms.family_name, ui_lang=terms.family_lang),
        helper=PayParty(display_name=terms.helper_name, ui_lang=terms.helper_lang),
    )


def require_ledger(hire: Hire) -> Ledger:
    if (ledger := load_ledger(hire)) is None:
        raise NotFoundError(f"hire_id={hire.id} has no terms with weekdays, and so no statements")
    return ledger


def serialize_statement(hire: Hire, ledger: Ledger, month: date) -> PayStatementResponse:
    """Return the estimate or the frozen statement of `month`."""
    for estimate in ledger.estimates:
        if estimate.month == month:
            return _serialize_estimate(hire, ledger, estimate)
    if (row := db.session.get(PayStatement, (hire.id, month))) is None:
        raise NotFoundError(f"hire_id={hire.id} has no statement for month={month}")
    return serialize_row(hire, ledger, row)


def _list_items(hire: Hire, ledger: Ledger, before_date: date) -> list[PayStatementResponse]:
    """List more than PAGE_SIZE statements if another page exists."""
    estimates = [
        estimate for estimate in reversed(ledger.estimates) if estimate.month < before_date
    ]
    rows = db.session.scalars(PAGE_STATEMENT, {"hire_id": hire.id, "before_date": before_date})
    return [
        *(_serialize_estimate(hire, ledger, estimate) for estimate in estimates[: PAGE_SIZE + 1]),
        *(serialize_row(hire, ledger, row) for row in rows.all()),
    ]


def _serialize_estimate(hire: Hire, ledger: Ledger, estimate: Statement) -> PayStatementResponse:
    month = estimate.month
    is_final = ledger.is_final_month(month)
    return PayStatementResponse(
        month=month,
        payday=get_payday(month),
        status=_get_estimate_status(estimate),
        lines=[serialize_line(line) for line in estimate.lines],
        total_thb=estimate.total_thb,
        payment=None,
        is_payable=ledger.is_payable_month(month),
        is_final=is_final,
        is_settlement=ledger.is_settlement_month(month),
        owed_by_helper_thb=estimate.carryover.owed_by_helper_thb if is_final else 0,
        unused_leave=suggest_leave_bonus(hire, ledger.record, month),
    )


def serialize_row(hire: Hire, ledger: Ledger, row: PayStatement) -> PayStatementResponse:
    was_frozen_as_final = row.owed_by_helper_thb is not None
    # A withdrawn notice makes it an ordinary month again.
    is_final = was_frozen_as_final and ledger.is_final_month(row.month)
    return PayStatementResponse(
        month=row.month,
        payday=get_payday(row.month),
        status=_get_payment_status(row),
        lines=row.lines,
        total_thb=row.total_thb,
        payment=PaymentResponse.model_validate(row),
        is_payable=False,
        is_final=is_final,
        is_settlement=ledger.is_settlement_month(row.month),
        owed_by_helper_thb=row.owed_by_helper_thb if is_final else 0,
        unused_leave=(
            None if was_frozen_as_final else suggest_leave_bonus(hire, ledger.record, row.month)
        ),
    )


def _get_estimate_status(estimate: Statement) -> PayStatus:
    today, payday = get_bangkok_date(), get_payday(estimate.month)
    if today < payday:
        return "estimate"
    return "overdue" if today >= payday + OVERDUE_DELAY and estimate.total_thb > 0 else "due"


def _get_payment_status(row: PayStatement) -> PayStatus:
    if row.received_thb is None:
        return "paid"
    return "received" if row.received_thb == row.paid_thb else "disputed"
