import pytest

from tests.pay.support import list_lines
from tests.support.clients import get_error
from tests.support.database import fetch_all
from waijai.models.notification import Notification


@pytest.fixture(autouse=True)
def start_in_march(hire):
    hire.set_date("2027-03-01")


def list_notification_kinds(user):
    return [notification.kind for notification in fetch_all(Notification, user_id=user.id)]


def test_marking_paid_stores_the_amount_and_date(hire):
    statement = hire.mark_paid("2027-02", paidOn="2027-02-28").json

    assert statement["payment"] == {
        "paidOn": "2027-02-28",
        "paidThb": 7_500,
        "firstPaidThb": 7_500,
        "receivedThb": None,
    }


def test_a_retried_payment_succeeds_and_notifies_once(hire):
    hire.mark_paid("2027-02")

    assert hire.mark_paid("2027-02").status_code == 200
    assert list_notification_kinds(hire.helper) == ["pay_marked_paid"]


def test_a_second_payment_with_another_amount_returns_409(hire):
    hire.mark_paid("2027-02")

    assert get_error(hire.mark_paid("2027-02", paidThb=7_000)) == (409, "already_paid")


def test_a_month_after_an_unpaid_one_cannot_be_marked_paid(hire):
    assert get_error(hire.mark_paid("2027-03")) == (409, "not_payable")


def test_a_total_that_changed_since_the_family_saw_it_returns_409(hire):
    hire.add_entry("bonus", "2027-02-20", amount_thb=500)

    assert get_error(hire.mark_paid("2027-02", totalThb=7_500)) == (409, "statement_changed")


@pytest.mark.parametrize(
    ("field", "value"),
    [("paidThb", 0), ("paidThb", -1), ("paidOn", "2027-03-02"), ("paidOn", "2026-12-31")],
)
def test_an_invalid_payment_gets_a_field_error(hire, field, value):
    response = hire.mark_paid("2027-02", **{field: value})

    assert list(response.json["error"]["details"]) == [field]


@pytest.mark.parametrize("month", ["2027-01-01", "2027-02-02", "2027-04-01", "February"])
def test_a_month_without_a_statement_returns_404(hire, month):
    assert (
        hire.send_request(hire.family, "PUT", f"statements/{month}/leave-bonus").status_code == 404
    )


@pytest.mark.parametrize(("received_thb", "status"), [(7_500, "received"), (0, "disputed")])
def test_the_helpers_amount_confirms_or_disputes_the_payment(hire, received_thb, status):
    hire.mark_paid("2027-02")

    assert hire.answer_payment("2027-02", received_thb).json["status"] == status


def test_a_retried_dispute_notifies_the_family_once(hire):
    hire.mark_paid("2027-02")

    hire.answer_payment("2027-02", 7_000)
    hire.answer_payment("2027-02", 7_000)

    assert list_notification_kinds(hire.family) == ["pay_disputed"]


def test_an_estimate_cannot_be_answered(hire):
    assert hire.answer_payment("2027-02", 7_500).status_code == 409


def test_a_correction_keeps_every_figure_visible(hire):
    hire.mark_paid("2027-02")
    hire.answer_payment("2027-02", 7_000)

    payment = hire.correct_amount("2027-02", 7_200).json["payment"]

    assert payment["firstPaidThb"] == 7_500
    assert payment["paidThb"] == 7_200
    assert payment["receivedThb"] == 7_000


def test_a_correction_to_the_helpers_amount_ends_the_dispute(hire):
    hire.mark_paid("2027-02")
    hire.answer_payment("2027-02", 7_000)

    assert hire.correct_amount("2027-02", 7_000).json["status"] == "received"


def test_a_confirmed_amount_cannot_be_corrected(hire):
    hire.mark_paid("2027-02")
    hire.answer_payment("2027-02", 7_500)

    assert get_error(hire.correct_amount("2027-02", 9_000)) == (409, "already_received")


def test_an_underpayment_is_a_line_of_the_next_statement(hire):
    hire.mark_paid("2027-02", paidThb=7_000)

    assert list_lines(hire.get_statement("2027-03"))[1:] == [("payment_difference", 500)]


def test_a_difference_is_carried_once(hire):
    hire.mark_paid("2027-02", paidThb=7_000)
    hire.mark_paid("2027-03")
    hire.set_date("2027-04-01")

    assert list_lines(hire.get_statement("2027-04")) == [("salary", 15_000)]


def test_a_correction_after_the_difference_was_carried_carries_only_the_change(hire):
    hire.mark_paid("2027-02", paidThb=7_000)
    hire.mark_paid("2027-03")
    hire.set_date("2027-04-01")

    hire.correct_amount("2027-02", 6_900)

    assert list_lines(hire.get_statement("2027-04"))[1:] == [("payment_difference", 100)]


def test_a_late_entry_is_a_line_of_the_next_statement(hire):
    hire.mark_paid("2027-02")

    hire.add_entry("unpaid_leave", "2027-02-17")

    assert hire.get_statement("2027-03")["lines"][1:] == [
        {"kind": "late_change", "amountThb": -500, "month": "2027-02-01"}
    ]


def test_a_cancellation_that_frees_an_allowance_refunds_an_earlier_paid_month(hire):
    march_leave_id = hire.add_entry("personal_leave", "2027-03-08", "2027-03-10")
    hire.add_entry("personal_leave", "2027-02-17")
    hire.mark_paid("2027-02")

    hire.cancel_entry(march_leave_id)

    assert list_lines(hire.get_statement("2027-03"))[1:] == [("late_change", 500)]


def test_a_cancelled_advance_refunds_its_paid_instalments(hire):
    advance_id = hire.add_entry("advance", "2027-02-17", amount_thb=3_000, instalment_count=3)
    hire.mark_paid("2027-02")

    hire.cancel_entry(advance_id)

    assert list_lines(hire.get_statement("2027-03"))[1:] == [("advance", 1_000)]
