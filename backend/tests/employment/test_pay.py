from datetime import date
from fractions import Fraction
from uuid import uuid4

from tests.employment.support import FIRST_TERMS, RAISED_TERMS, build_leave, build_schedule
from waijai.employment.advances import Advance
from waijai.employment.earnings import Extra, list_earnings
from waijai.employment.leave import list_leave_days
from waijai.employment.statements import AdjustmentLine, Carryover, build_statement

APRIL, MAY, JUNE = date(2027, 4, 1), date(2027, 5, 1), date(2027, 6, 1)
ADVANCE = Advance(uuid4(), date(2027, 4, 5), 4_000, 3)


def build_example_statement(month, carryover=None, *, leaves=(), extras=(), last_working_day=None):
    schedule = build_schedule(FIRST_TERMS, RAISED_TERMS, last_working_day=last_working_day)
    earnings = list_earnings(schedule, list_leave_days(schedule, leaves), extras, month)
    return build_statement(
        month, earnings, carryover or Carryover(), is_final=last_working_day is not None
    )


def list_amounts(statement):
    return [line.amount_thb for line in statement.lines]


def build_april_statement():
    return build_example_statement(
        APRIL,
        Carryover(advances=[ADVANCE]),
        leaves=[build_leave("unpaid", "2027-04-12", "2027-04-16")],
        extras=[
            Extra(uuid4(), "extra_hours", date(2027, 4, 7), Fraction(3)),
            Extra(uuid4(), "expense", date(2027, 4, 8), Fraction(240)),
        ],
    )


def build_final_statement():
    may = build_example_statement(MAY, build_april_statement().carryover)
    return build_example_statement(JUNE, may.carryover, last_working_day=JUNE)


def test_february_pays_14_of_28_days():
    assert build_example_statement(date(2027, 2, 1)).total_thb == 7_500


def test_raise_splits_march_into_two_lines():
    assert list_amounts(build_example_statement(date(2027, 3, 1))) == [7_258, 8_516]


def test_march_total():
    assert build_example_statement(date(2027, 3, 1)).total_thb == 15_774


def test_april_lines():
    assert list_amounts(build_april_statement()) == [16_500, -1_100, 282, 240, -1_333]


def test_april_total():
    assert build_april_statement().total_thb == 14_589


def test_final_statement_takes_550_of_the_advance():
    assert list_amounts(build_final_statement()) == [550, -550]


def test_final_statement_calls_in_1334():
    assert build_final_statement().lines[1].due_thb == 1_334


def test_final_statement_leaves_784_owed():
    assert build_final_statement().carryover.owed_by_helper_thb == 784


def test_unpaid_leave_takes_at_most_the_salary():
    leaves = [build_leave("unpaid", "2027-03-01")]

    statement = build_example_statement(
        date(2027, 3, 1), leaves=leaves, last_working_day=date(2027, 3, 1)
    )

    assert list_amounts(statement) == [484, -484]


def test_instalment_that_does_not_fit_moves_to_the_next_month():
    april = build_example_statement(APRIL, Carryover(advances=[Advance(uuid4(), APRIL, 20_000, 1)]))

    assert list_amounts(build_example_statement(MAY, april.carryover)) == [16_500, -3_500]


def test_cancelled_advance_refunds_its_instalments():
    cancelled_advance = Advance(uuid4(), APRIL, 0, 3, repaid_thb=1_333)

    statement = build_example_statement(MAY, Carryover(advances=[cancelled_advance]))

    assert list_amounts(statement) == [16_500, 1_333]


def test_overpayment_above_the_total_continues_on_the_next_statement():
    overpayment = AdjustmentLine(-20_000, "payment_difference", date(2027, 3, 1))
    april = build_example_statement(APRIL, Carryover([overpayment]))

    assert list_amounts(build_example_statement(MAY, april.carryover)) == [16_500, -3_500]
