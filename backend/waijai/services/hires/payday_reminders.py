"""Reminds a family on payday of a statement that it has not marked paid."""

from datetime import date, timedelta

from sqlalchemy import exists, or_, select

from waijai.clock import get_bangkok_date, get_current_time
from waijai.employment.dates import ONE_DAY, OVERDUE_DELAY, get_month
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.pay_statement import PayStatement
from waijai.models.user import User
from waijai.services.access.chat_access import lock_chat
from waijai.services.hires.pay_ledger import load_ledger
from waijai.services.notifications.notifications import create_notification
from waijai.transactions import transaction

# Reminders start at 09:00 in Bangkok.
REMINDER_DELAY = timedelta(hours=9)


def send_payday_reminders() -> None:
    """Send each reminder once. After an outage it is still sent until the statement is overdue."""
    day = get_bangkok_date(get_current_time() - REMINDER_DELAY)
    payday = get_month(day + ONE_DAY) - ONE_DAY
    if day >= payday + OVERDUE_DELAY:
        return
    month = get_month(payday)
    statement = (
        select(Hire)
        .join(User, User.id == Hire.family_id)
        .where(
            User.status == "active",
            Hire.last_reminded_payday.is_distinct_from(payday),
            or_(Hire.ended_at.is_(None), Hire.ended_at >= month - ONE_DAY),
            exists().where(HireTerms.hire_id == Hire.id, HireTerms.weekdays.is_not(None)),
            ~exists().where(PayStatement.hire_id == Hire.id, PayStatement.month == month),
        )
    )
    for hire in db.session.scalars(statement).all():
        _remind_family(hire, payday)


@transaction()
def _remind_family(hire: Hire, payday: date) -> None:
    lock_chat(hire.chat_id)
    db.session.refresh(hire)
    if hire.last_reminded_payday == payday:
        return
    hire.last_reminded_payday = payday
    month, ledger = get_month(payday), load_ledger(hire)
    if ledger and any(estimate.month == month for estimate in ledger.estimates):
        data = {"hireId": str(hire.id), "month": month.isoformat()}
        create_notification(hire.family_id, "pay_due", data=data)
