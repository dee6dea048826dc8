"""Hire entries whose dates are valid on any day on which a test runs."""

from tests.factories.pairs import SCHEDULED_TERMS, save_record
from waijai.employment.public_holidays import list_default_holidays
from waijai.models.hire_entry import HireEntry

ENTRY_DATE = SCHEDULED_TERMS["start_date"]
EXPENSE_BODY = {
    "kind": "expense",
    "firstDate": str(ENTRY_DATE),
    "amountThb": 240,
    "expenseCategory": "transport",
}
ACCEPT_BODY = {"action": "accept", "version": 1}
HOLIDAYS_BODY = {"year": 2099, "dates": [*map(str, list_default_holidays(2099)), "2099-04-16"]}


def create_expense_request(hire):
    """The helper's claim, on the first day of a hire from `create_scheduled_hire`."""
    return save_record(
        HireEntry(
            hire_id=hire.id,
            author_id=hire.helper_id,
            kind="expense",
            status="pending",
            first_date=ENTRY_DATE,
            last_date=ENTRY_DATE,
            amount_thb=240,
            expense_category="transport",
        )
    )
