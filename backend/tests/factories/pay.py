"""Hires whose statements are in a given state today."""

from tests.factories.pairs import create_scheduled_hire, save_record
from waijai.clock import get_bangkok_date, get_current_time
from waijai.employment.dates import add_months, get_month
from waijai.models.pay_statement import PayStatement


def get_current_month():
    return get_month(get_bangkok_date())


def build_payment_body(**values):
    """Pays the first month of `create_payable_hire` in full."""
    return {"totalThb": 15_000, "paidThb": 15_000, "paidOn": str(get_bangkok_date())} | values


def create_payable_hire(chat):
    """A hire that started on the first of this month."""
    return create_scheduled_hire(chat, {"start_date": get_current_month()})


def create_paid_hire(chat):
    """A payable hire whose month is marked paid."""
    hire = create_payable_hire(chat)
    save_record(
        PayStatement(
            hire_id=hire.id,
            month=get_current_month(),
            lines=[],
            total_thb=15_000,
            first_paid_thb=15_000,
            paid_on=get_bangkok_date(),
            paid_thb=15_000,
            earned_thb=15_000,
            uncarried_difference_thb=0,
            uncarried_overpayment_thb=0,
        )
    )
    return hire


def create_ending_hire(chat):
    """A hire in its second year, whose last working day is today by the family's notice."""
    return create_scheduled_hire(
        chat,
        {"start_date": add_months(get_current_month(), -13)},
        last_working_day=get_bangkok_date(),
        notice_given_by=chat.family_id,
        notice_given_at=get_current_time(),
    )
