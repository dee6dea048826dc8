from datetime import date

import pytest

from tests.factories.hires import create_signed_in_pair
from tests.factories.pairs import append_hire_terms, create_hire
from tests.pay.support import list_lines


def test_a_partial_month_shows_its_arithmetic(hire):
    assert hire.get_statement("2027-02")["lines"] == [
        {
            "kind": "salary",
            "amountThb": 7_500,
            "salaryThb": 15_000,
            "firstDate": "2027-02-15",
            "lastDate": "2027-02-28",
            "dayCount": 14,
            "daysInMonth": 28,
        }
    ]


def test_a_raise_splits_its_month_into_two_lines(hire):
    hire.raise_salary()
    hire.set_date("2027-03-20")

    assert list_lines(hire.get_statement("2027-03")) == [("salary", 7_258), ("salary", 8_516)]


def test_a_month_with_every_kind_of_entry_totals_14589(hire):
    hire.raise_salary()
    hire.set_date("2027-04-30")
    hire.add_entry("unpaid_leave", "2027-04-12", "2027-04-16")
    hire.add_entry("extra_hours", "2027-04-07", minute_count=180)
    hire.add_entry("expense", "2027-04-08", amount_thb=240, expense_category="transport")
    hire.add_entry("advance", "2027-04-02", amount_thb=4_000, instalment_count=3)

    statement = hire.get_statement("2027-04")

    assert list_lines(statement) == [
        ("salary", 16_500),
        ("unpaid_leave", -1_100),
        ("extra_hours", 282),
        ("expense", 240),
        ("advance", -1_333),
    ]
    assert statement["totalThb"] == 14_589


def test_a_hire_that_starts_later_shows_its_first_month_as_not_payable(hire):
    hire.set_date("2027-01-10")

    [statement] = hire.list_statements()

    assert statement["month"] == "2027-02-01"
    assert statement["isPayable"] is False


@pytest.mark.parametrize(
    ("day", "expected_status"),
    [
        ("2027-02-27", "estimate"),
        ("2027-02-28", "due"),
        ("2027-03-02", "due"),
        ("2027-03-03", "overdue"),
    ],
)
def test_an_unpaid_statement_is_overdue_three_days_after_payday(hire, day, expected_status):
    hire.set_date(day)

    assert hire.get_statement("2027-02")["status"] == expected_status


def test_pages_list_each_month_once(hire):
    hire.pay_in_full_through("2027-09-30")
    hire.set_date("2029-03-01")

    months = [statement["month"] for statement in hire.list_statements()]

    assert len(months) == 26
    assert months[0] == "2029-03-01"
    assert months[-1] == "2027-02-01"


def test_a_hire_without_weekdays_has_no_statements(sign_in):
    pair = create_signed_in_pair(sign_in)

    page = pair.helper_client.get(f"/hires/{create_hire(pair.chat).id}/statements").json

    assert page["hasSchedule"] is False
    assert page["items"] == []


def test_the_pay_of_an_earlier_hire_begins_with_its_weekdays(hire, sign_in):
    hire.set_date("2027-05-10")
    pair = create_signed_in_pair(sign_in)
    earlier_hire = create_hire(pair.chat)
    append_hire_terms(earlier_hire, start_date=date(2027, 5, 1))

    page = pair.helper_client.get(f"/hires/{earlier_hire.id}/statements").json

    assert [(item["month"], item["totalThb"]) for item in page["items"]] == [("2027-05-01", 15_000)]
