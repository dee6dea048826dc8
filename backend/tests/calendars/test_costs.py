"""What an entry costs, before it is sent and in the pay."""

from tests.calendars.support import MONDAY
from tests.pay.support import list_lines


def test_songkran_week_costs_two_unpaid_days(hire):
    cost = hire.preview_entry("unpaid_leave", "2027-04-12", "2027-04-16").json["cost"]

    assert cost == {
        "type": "leave",
        "allowanceDays": 0,
        "excessDays": 2,
        "remainingDays": 0,
        "deductionThb": 1_000,
        "holidayCount": 3,
        "restDayCount": 0,
    }


def test_preview_shows_the_balance_after_half_a_day(hire):
    assert hire.preview_entry("sick_leave", isHalfDay=True).json["cost"]["remainingDays"] == 29.5


def test_days_beyond_the_allowance_are_unpaid(hire):
    hire.create_accepted_entry("personal_leave", MONDAY, "2027-03-02")

    cost = hire.preview_entry("personal_leave", "2027-06-07", "2027-06-09").json["cost"]

    assert cost["excessDays"] == 2


def test_each_day_counts_in_its_own_leave_year(hire):
    cost = hire.preview_entry("annual_leave", "2028-02-14", "2028-02-16").json["cost"]

    assert cost["excessDays"] == 1
    assert cost["remainingDays"] == 4


def test_request_in_a_later_leave_year_is_costed_with_that_years_leave(hire):
    hire.create_accepted_entry("annual_leave", "2028-06-05", "2028-06-06")
    hire.post_entry("helper", "annual_leave", "2028-09-04")

    assert hire.get_calendar("2027-03")["requests"][0]["cost"]["remainingDays"] == 3


def test_extra_hours_show_their_amount(hire):
    assert hire.preview_entry("extra_hours").json["cost"]["amountThb"] == 282


def test_advance_shows_its_instalments(hire):
    cost = hire.preview_entry("advance").json["cost"]

    assert cost["instalmentThb"] == 1_333
    assert cost["lastInstalmentThb"] == 1_334


def test_request_does_not_change_the_pay(hire):
    hire.post_entry("family", "unpaid_leave", "2027-02-16")

    assert hire.get_statement("2027-02")["totalThb"] == 7_500


def test_accepted_excess_days_lower_the_pay(hire):
    hire.create_accepted_entry("annual_leave", "2027-02-16")

    assert hire.get_statement("2027-02")["totalThb"] == 7_000


def test_family_accepts_excess_days_as_paid(hire):
    entry = hire.post_entry("helper", "annual_leave", "2027-02-16").json

    hire.post_action("family", entry, "accept_as_paid")

    assert hire.get_statement("2027-02")["totalThb"] == 7_500


def test_excess_days_made_paid_after_payday_are_on_the_next_statement(hire):
    entry = hire.create_accepted_entry("annual_leave", "2027-02-16")
    hire.pay_in_full_through("2027-02-28")
    hire.set_date("2027-03-02")

    hire.post_action("family", entry, "pay_excess")

    assert list_lines(hire.get_statement("2027-03")) == [("salary", 15_000), ("late_change", 500)]


def test_helper_cannot_make_excess_days_paid(hire):
    entry = hire.create_accepted_entry("annual_leave")

    assert hire.post_action("helper", entry, "pay_excess").status_code == 409


def test_family_away_is_paid(hire):
    hire.create_accepted_entry("family_away", "2027-02-16", "2027-02-19")

    assert hire.get_statement("2027-02")["totalThb"] == 7_500


def test_expense_accepted_after_the_final_payment_is_still_owed(hire):
    entry = hire.post_entry("helper", "expense", "2027-02-15").json
    hire.end_today()
    hire.mark_paid("2027-02")

    hire.post_action("family", entry, "accept")

    assert list_lines(hire.list_statements()[0]) == [("late_change", 240)]
