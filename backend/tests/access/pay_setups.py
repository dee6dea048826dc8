"""The hires that the operations on pay statements and notice name."""

from tests.factories.pay import (
    create_ending_hire,
    create_paid_hire,
    create_payable_hire,
    get_current_month,
)


def add_payable_hire(scenario):
    _name_hire(scenario, create_payable_hire(scenario.chat))


def add_paid_hire(scenario):
    _name_hire(scenario, create_paid_hire(scenario.chat))


def add_ending_hire(scenario):
    _name_hire(scenario, create_ending_hire(scenario.chat))


def _name_hire(scenario, hire):
    scenario.values |= {"hire_id": hire.id, "month": get_current_month()}
