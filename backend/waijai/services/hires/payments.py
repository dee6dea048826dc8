"""The family's record of a payment and the helper's answer to it.

Wages stay owed after the end, a lapse, a block or a report, so none of them refuses these writes.
The writes hold only amounts and dates, and notify no user who hides the actor.
"""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from waijai.clock import get_bangkok_date, get_current_time
from waijai.employment.dates import add_months
from waijai.enums import NotificationKind
from waijai.errors import ConflictError, InvalidInputError, NotFoundError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.pay_statement import PayStatement
from waijai.models.user import User
from waijai.schemas.pay_statements import PaymentInput, PayStatementResponse
from waijai.services.access.pairs import Pair
from waijai.services.hires.hires import lock_member_hire, publish_hire
from waijai.services.hires.pay_ledger import Ledger, freeze_oldest_estimate, update_paid_amount
from waijai.services.hires.pay_statement_lists import (
    require_ledger,
    serialize_row,
    serialize_statement,
)
from waijai.services.hires.unused_leave import create_leave_bonus, has_leave_bonus
from waijai.services.notifications.notifications import notify_other_member
from waijai.transactions import transaction


@dataclass(frozen=True)
class LockedStatement:
    """A statement as it stood when the row of its pair's chat was locked."""

    pair: Pair
    hire: Hire
    ledger: Ledger
    statement: PayStatementResponse


def lock_statement(user: User, hire_id: UUID, month: str) -> LockedStatement:
    locked = lock_member_hire(user, hire_id)
    try:
        month_date = date.fromisoformat(month)
    except ValueError as error:
        raise NotFoundError("month is not an ISO date") from error
    ledger = require_ledger(locked.hire)
    statement = serialize_statement(locked.hire, ledger, month_date)
    return LockedStatement(locked.pair, locked.hire, ledger, statement)


@transaction()
def record_payment(locked: LockedStatement, values: PaymentInput) -> PayStatementResponse:
    """Mark the statement paid, which freezes its lines."""
    statement = locked.statement
    _validate_payment(statement, values)
    if payment := statement.payment:
        if (payment.first_paid_thb, payment.paid_on) != (values.paid_thb, values.paid_on):
            raise ConflictError("already_paid", f"month={statement.month} is already marked paid")
        return statement
    if not statement.is_payable:
        raise ConflictError(
            "not_payable", f"month={statement.month} has not begun or follows an unpaid month"
        )
    if values.total_thb != statement.total_thb:
        raise ConflictError(
            "statement_changed", f"total_thb={values.total_thb} is now {statement.total_thb}"
        )
    row = freeze_oldest_estimate(locked.hire, locked.ledger, values.paid_thb, values.paid_on)
    _announce_change(locked, "pay_marked_paid", values.paid_thb)
    return serialize_row(locked.hire, locked.ledger, row)


@transaction()
def correct_paid_amount(locked: LockedStatement, paid_thb: int) -> PayStatementResponse:
    """Replace the family's amount, unless the helper has confirmed it."""
    row = _require_paid_row(locked)
    if row.paid_thb == paid_thb:
        return locked.statement
    if locked.statement.status == "received":
        raise ConflictError("already_received", f"the helper confirmed paid_thb={row.paid_thb}")
    update_paid_amount(row, paid_thb)
    _announce_change(locked, "pay_corrected", paid_thb)
    return serialize_row(locked.hire, locked.ledger, row)


@transaction()
def record_received_amount(locked: LockedStatement, received_thb: int) -> PayStatementResponse:
    """Store or replace the helper's answer."""
    row = _require_paid_row(locked)
    if row.received_thb == received_thb:
        return locked.statement
    row.received_thb, row.answered_at = received_thb, get_current_time()
    kind: NotificationKind = "pay_received" if received_thb == row.paid_thb else "pay_disputed"
    _announce_change(locked, kind, received_thb)
    return serialize_row(locked.hire, locked.ledger, row)


@transaction()
def add_leave_bonus(locked: LockedStatement) -> PayStatementResponse:
    """Accept the statement's suggestion to pay for unused annual leave."""
    if has_leave_bonus(locked.hire):
        return locked.statement
    if (unused_leave := locked.statement.unused_leave) is None:
        raise ConflictError(
            "statement_changed", f"month={locked.statement.month} suggests no leave bonus"
        )
    create_leave_bonus(locked.hire, locked.ledger.record, unused_leave.amount_thb)
    _announce_change(locked, "pay_leave_bonus", unused_leave.amount_thb)
    return serialize_statement(locked.hire, require_ledger(locked.hire), locked.statement.month)


def _validate_payment(statement: PayStatementResponse, values: PaymentInput) -> None:
    if values.paid_thb == 0 and values.total_thb > 0:
        raise InvalidInputError(
            "invalid_input", "paid_thb=0 needs total_thb=0", {"paidThb": ["must be positive"]}
        )
    # A settlement can be paid in the hire's last month, which precedes its own.
    earliest_date = add_months(statement.month, -1)
    today = get_bangkok_date()
    if not min(earliest_date, today) <= values.paid_on <= today:
        raise InvalidInputError(
            "invalid_input",
            f"paid_on={values.paid_on} is not between {earliest_date} and {today}",
            {"paidOn": ["out of range"]},
        )


def _require_paid_row(locked: LockedStatement) -> PayStatement:
    month = locked.statement.month
    if (row := db.session.get(PayStatement, (locked.hire.id, month))) is None:
        raise ConflictError("statement_changed", f"month={month} is not marked paid")
    return row


def _announce_change(locked: LockedStatement, kind: NotificationKind, amount_thb: int) -> None:
    hire, month = locked.hire, locked.statement.month
    publish_hire(hire)
    data = {"hireId": str(hire.id), "month": month.isoformat(), "amountThb": str(amount_thb)}
    notify_other_member(locked.pair, kind, data)
