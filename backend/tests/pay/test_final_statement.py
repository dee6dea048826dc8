from tests.pay.support import list_lines


def give_notice_for_first_of_june(hire):
    hire.raise_salary()
    hire.add_entry("advance", "2027-04-02", amount_thb=4_000, instalment_count=3)
    hire.pay_in_full_through("2027-05-31")
    hire.give_notice(hire.helper, "2027-06-01")
    hire.set_date("2027-06-01")


def end_in_second_year(hire):
    """Two of six days of annual leave are used."""
    hire.add_entry("annual_leave", "2028-03-06", "2028-03-07")
    hire.set_date("2028-03-31")
    hire.end_today()


def test_the_final_statement_takes_what_it_can_of_an_advance(hire):
    give_notice_for_first_of_june(hire)

    assert list_lines(hire.get_statement("2027-06")) == [("salary", 550), ("advance", -550)]


def test_the_final_statement_states_what_is_still_owed(hire):
    give_notice_for_first_of_june(hire)

    statement = hire.get_statement("2027-06")

    assert statement["isFinal"] is True
    assert statement["owedByHelperThb"] == 784


def test_a_stated_debt_starts_no_further_statement(hire):
    give_notice_for_first_of_june(hire)
    hire.end_today()

    hire.pay_in_full_through("2027-09-01")

    assert hire.list_statements()[0]["month"] == "2027-06-01"


def test_the_final_statement_is_paid_and_answered_after_the_end(hire):
    hire.end_today()
    hire.pay_in_full_through("2027-03-05")

    assert hire.answer_payment("2027-02", 536).json["status"] == "received"


def test_an_underpaid_final_statement_is_followed_by_a_settlement(hire):
    hire.end_today()

    hire.mark_paid("2027-02", paidThb=500)

    settlement = hire.list_statements()[0]
    assert settlement["isSettlement"] is True
    assert settlement["totalThb"] == 36


def test_a_settlement_can_be_paid_at_once_and_is_the_last_statement(hire):
    hire.end_today()
    hire.mark_paid("2027-02", paidThb=500)

    hire.mark_paid("2027-03")

    assert [statement["status"] for statement in hire.list_statements()] == ["paid", "paid"]


def test_ending_inside_a_paid_month_states_the_overpayment(hire):
    hire.pay_in_full_through("2027-02-21")

    hire.end_today()

    settlement = hire.list_statements()[0]
    assert settlement["totalThb"] == 0
    assert settlement["owedByHelperThb"] == 3_750


def test_unused_annual_leave_is_suggested_as_a_bonus(hire):
    end_in_second_year(hire)

    assert hire.get_statement("2028-03")["unusedLeave"] == {
        "dayCount": 4,
        "dailyRateThb": 500,
        "amountThb": 2_000,
    }


def test_a_retried_leave_bonus_is_added_once(hire):
    end_in_second_year(hire)

    hire.send_request(hire.family, "PUT", "statements/2028-03-01/leave-bonus")
    statement = hire.send_request(hire.family, "PUT", "statements/2028-03-01/leave-bonus").json

    assert list_lines(statement) == [("salary", 15_000), ("bonus", 2_000)]
    assert statement["unusedLeave"] is None


def test_a_first_year_has_no_leave_to_suggest(hire):
    hire.end_today()

    assert hire.get_statement("2027-02")["unusedLeave"] is None


def test_an_advance_dated_after_the_end_is_not_deducted(hire):
    hire.add_entry("advance", "2027-04-02", amount_thb=4_000, instalment_count=3)

    hire.give_notice(hire.helper, "2027-02-28")

    assert list_lines(hire.get_statement("2027-02")) == [("salary", 7_500)]


def test_extra_hours_dated_after_the_end_are_not_paid(hire):
    hire.add_entry("extra_hours", "2027-02-26", minute_count=180)

    hire.end_today()

    assert list_lines(hire.get_statement("2027-02")) == [("salary", 536)]


def test_a_bonus_dated_later_in_the_final_month_is_paid(hire):
    hire.add_entry("bonus", "2027-02-28", amount_thb=1_000)

    hire.end_today()

    assert list_lines(hire.get_statement("2027-02")) == [("salary", 536), ("bonus", 1_000)]


def test_a_settlement_omits_a_bonus_dated_after_the_final_month(hire):
    hire.add_entry("bonus", "2027-03-31", amount_thb=1_000)
    hire.end_today()
    hire.mark_paid("2027-02", paidThb=500)

    hire.set_date("2027-03-01")

    assert list_lines(hire.get_statement("2027-03")) == [("payment_difference", 36)]


def test_leave_after_the_last_working_day_is_not_deducted(hire):
    hire.add_entry("unpaid_leave", "2027-02-16", "2027-02-19")

    hire.give_notice(hire.family, "2027-02-16")

    assert list_lines(hire.get_statement("2027-02")) == [("salary", 1_071), ("unpaid_leave", -500)]


def test_a_hire_that_ends_before_its_start_has_no_statement(hire):
    hire.set_date("2027-02-10")

    hire.end_today()

    assert hire.list_statements() == []
