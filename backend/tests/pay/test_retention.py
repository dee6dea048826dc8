"""Statements after a report, a block, a lapse or a deletion."""

import pytest

from tests.factories.hires import revoke_entitlement
from tests.factories.pairs import create_block, create_report
from tests.support.database import fetch_all
from tests.support.exports import export_records
from waijai.models.notification import Notification

RESTRICTIONS = {
    "report": lambda hire: create_report(hire.helper, hire.family),
    "block": lambda hire: create_block(hire.helper, hire.family),
    "lapse": lambda hire: revoke_entitlement(hire.family),
}


@pytest.mark.parametrize("restriction", RESTRICTIONS)
def test_the_final_statement_can_be_settled_and_answered(hire, restriction):
    hire.end_today()
    RESTRICTIONS[restriction](hire)

    hire.mark_paid("2027-02")

    assert hire.answer_payment("2027-02", 0).json["status"] == "disputed"


@pytest.mark.parametrize("restriction", ["report", "block"])
def test_a_payment_does_not_notify_a_helper_who_hides_the_family(hire, restriction):
    RESTRICTIONS[restriction](hire)

    hire.mark_paid("2027-02")

    assert fetch_all(Notification, user_id=hire.helper.id) == []


def test_the_helper_keeps_her_statements_after_the_familys_deletion(hire):
    hire.pay_in_full_through("2027-02-28")
    hire.set_date("2027-03-31")

    hire.sign_in(hire.family).delete("/me")

    assert [(item["totalThb"], item["status"]) for item in hire.list_statements()] == [
        (15_000, "due"),
        (7_500, "paid"),
    ]


def test_the_family_settles_the_final_statement_after_the_helpers_deletion(hire):
    hire.sign_in(hire.helper).delete("/me")
    body = {"totalThb": 536, "paidThb": 536, "paidOn": "2027-02-15"}

    response = hire.send_request(hire.family, "PUT", "statements/2027-02-01/payment", body)

    assert response.json["status"] == "paid"


@pytest.mark.parametrize("role", ["family", "helper"])
def test_each_members_export_holds_the_paid_statements(hire, role):
    hire.pay_in_full_through("2027-02-28")

    [statement] = export_records(hire.sign_in(getattr(hire, role)))["payStatements"]

    assert statement["lines"][0]["amountThb"] == 7_500
