"""The one function that follows every change that can alter what a helper earns in a month."""

from waijai.employment.dates import DateRange
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.schemas.hires import HireUpdatedEvent
from waijai.services.hires.pay_ledger import refresh_paid_months


def record_earnings_change(hire: Hire, dates: DateRange) -> None:
    """Follow a change to the entries, holidays, terms or end of `hire` on `dates`.

    Allowances are shared by a leave year, so any month of the leave years of `dates` can change.
    The caller holds the lock of the pair's chat.
    """
    db.session.flush()
    refresh_paid_months(hire, dates.first_date)
    db.session.flush()
    for member_id in (hire.family_id, hire.helper_id):
        publish_event(member_id, HireUpdatedEvent(hire_id=hire.id, status=hire.status))
