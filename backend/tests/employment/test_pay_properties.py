"""Properties of the pay arithmetic over generated hires."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from fractions import Fraction

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.employment.support import START_DATE, build_schedule
from waijai.employment.advances import Advance
from waijai.employment.dates import DateRange, add_months
from waijai.employment.earnings import Extra, list_earnings
from waijai.employment.leave import Leave, list_leave_days
from waijai.employment.schedule import WorkTerms
from waijai.employment.statements import AdjustmentLine, Carryover, build_statement, sum_lines

SEEDED = settings(derandomize=True, deadline=None, max_examples=100)
MONTHS = [add_months(date(2027, 2, 1), offset) for offset in range(15)]

DATES = st.dates(START_DATE, date(2028, 4, 1))
AMOUNTS = st.integers(1, 60_000)
TERMS = st.builds(
    WorkTerms,
    DATES,
    st.integers(1_000, 80_000),
    st.frozensets(st.integers(1, 7), min_size=1),
    st.integers(1, 500),
)
DATE_RANGES = st.builds(
    lambda day, length: DateRange(day, day + timedelta(days=length)), DATES, st.integers(0, 45)
)
LEAVES = st.builds(
    Leave, st.uuids(), st.sampled_from(["annual", "sick", "personal", "unpaid"]), DATE_RANGES
)
EXTRAS = st.builds(
    Extra, st.uuids(), st.just("extra_hours"), DATES, st.fractions(Fraction(1, 2), 16)
) | st.builds(Extra, st.uuids(), st.just("bonus"), DATES, AMOUNTS.map(Fraction))
ADVANCES = st.builds(Advance, st.uuids(), DATES, AMOUNTS, st.integers(1, 12), st.just(0))


@dataclass
class History:
    statements: list
    earned_thb: int
    # Includes the advances.
    paid_thb: int
    carryover: Carryover


@st.composite
def generate_history(draw):
    """Fifteen statements, each paid in full or with any other amount."""
    schedule = build_schedule(*draw(st.lists(TERMS, min_size=1, max_size=3)))
    leave_days = list_leave_days(schedule, draw(st.lists(LEAVES, max_size=4)))
    extras = draw(st.lists(EXTRAS, max_size=4))
    advances = draw(st.lists(ADVANCES, max_size=3))
    advanced_thb = sum(advance.amount_thb for advance in advances)
    history = History([], 0, advanced_thb, Carryover(advances=advances))
    for month in MONTHS:
        earnings = list_earnings(schedule, leave_days, extras, month)
        statement = build_statement(
            month, earnings, history.carryover, is_final=month == MONTHS[-1]
        )
        paid_thb = draw(st.just(statement.total_thb) | AMOUNTS)
        difference = AdjustmentLine(statement.total_thb - paid_thb, "payment_difference", month)
        history.statements.append(statement)
        history.earned_thb += sum_lines(earnings)
        history.paid_thb += paid_thb
        history.carryover = replace(
            statement.carryover, adjustments=[*statement.carryover.adjustments, difference]
        )
    return history


@SEEDED
@given(TERMS, st.sampled_from(MONTHS[1:]))
def test_full_month_without_entries_pays_exactly_the_salary(terms, month):
    schedule = build_schedule(replace(terms, effective_date=START_DATE))

    statement = build_statement(month, list_earnings(schedule, [], [], month), Carryover())

    assert statement.total_thb == terms.salary_thb


@SEEDED
@given(generate_history())
def test_total_is_the_sum_of_whole_baht_lines_and_never_negative(history):
    for statement in history.statements:
        amounts = [line.amount_thb for line in statement.lines]
        assert all(type(amount) is int for amount in amounts)
        assert statement.total_thb == sum(amounts) >= 0


@SEEDED
@given(ADVANCES, TERMS)
def test_instalments_and_remainder_add_up_to_the_advance(advance, terms):
    schedule = build_schedule(terms)
    carryover, repaid_thb = Carryover(advances=[advance]), 0

    for month in MONTHS:
        earnings = list_earnings(schedule, [], [], month)
        statement = build_statement(month, earnings, carryover)
        repaid_thb += sum_lines(earnings) - statement.total_thb
        carryover = statement.carryover

    assert repaid_thb + carryover.owed_by_helper_thb == advance.amount_thb


@SEEDED
@given(generate_history())
def test_amounts_paid_plus_what_is_outstanding_equal_the_earnings(history):
    assert history.paid_thb - history.carryover.owed_by_helper_thb == history.earned_thb
