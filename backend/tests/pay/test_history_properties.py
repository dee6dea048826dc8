"""Properties of seeded random histories, which run through the API and the database."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from random import Random

import pytest

from tests.factories.pairs import append_hire_terms
from tests.support.database import fetch_all
from waijai.employment.dates import DateRange, list_months
from waijai.employment.earnings import list_earnings
from waijai.employment.statements import sum_lines
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import HireEntry
from waijai.services.hires.work_records import load_work_record

START_DATE = date(2027, 2, 15)
STEP_COUNT = 45
LEAVE_KINDS = ["annual_leave", "sick_leave", "personal_leave", "unpaid_leave"]


@dataclass
class RandomHistory:
    """Entries are dated anywhere in the hire's past, so most are late changes to paid months."""

    hire: object
    random: Random
    today: date = START_DATE
    entry_ids: list = field(default_factory=list)
    # The response to each payment, by month.
    frozen_statements: dict = field(default_factory=dict)

    def run_steps(self):
        actions = [
            *[self.pay_oldest_month] * 3,
            *[self.add_leave, self.add_bonus, self.add_advance, self.cancel_entry],
            *[self.correct_payment, self.change_terms, self.withdraw_notice],
        ]
        for _ in range(STEP_COUNT):
            self.today += timedelta(days=self.random.randint(1, 22))
            self.hire.set_date(self.today)
            self.random.choice(actions)()
        self.hire.end_today()
        for action in (self.pay_oldest_month, self.cancel_entry, self.pay_oldest_month):
            action()

    def draw_past_date(self):
        return START_DATE + timedelta(days=self.random.randint(0, (self.today - START_DATE).days))

    def add_leave(self):
        first_date = self.draw_past_date()
        last_date = first_date + timedelta(days=self.random.randint(0, 20))
        kind = self.random.choice(LEAVE_KINDS)
        self.entry_ids.append(self.hire.add_entry(kind, str(first_date), str(last_date)))

    def add_bonus(self):
        self._add_amount("bonus")

    def add_advance(self):
        self._add_amount("advance", instalment_count=self.random.randint(1, 12))

    def cancel_entry(self):
        if self.entry_ids:
            self.hire.cancel_entry(self.entry_ids.pop(self.random.randrange(len(self.entry_ids))))

    def change_terms(self):
        start_date = self.today + timedelta(days=32)
        salary_thb = self.random.randint(8_000, 30_000)
        append_hire_terms(self.hire.record, start_date=start_date, salary_thb=salary_thb)

    def withdraw_notice(self):
        """Give notice, pay a month under it, and withdraw it."""
        self.hire.give_notice(self.hire.helper, str(self.today + timedelta(days=1)))
        self.pay_oldest_month()
        assert self.hire.send_request(self.hire.helper, "DELETE", "notice").status_code == 200

    def pay_oldest_month(self):
        for statement in self.hire.list_statements():
            if statement["isPayable"]:
                paid_thb = self.random.choice([statement["totalThb"], self._draw_amount()])
                response = self.hire.mark_paid(statement["month"][:7], paidThb=paid_thb)
                self.frozen_statements[statement["month"]] = response.json

    def correct_payment(self):
        if self.frozen_statements:
            month = self.random.choice(list(self.frozen_statements))
            assert self.hire.correct_amount(month[:7], self._draw_amount()).status_code == 200

    def compute_earned_thb(self):
        """Compute every month afresh from the entries, without the stored statements."""
        with self.hire.app.app_context():
            hire = db.session.get_one(Hire, self.hire.record.id)
            record = load_work_record(hire, DateRange(START_DATE, self.today))
        return sum(
            sum_lines(list_earnings(record.schedule, record.leave_days, record.extras, month))
            for month in list_months(START_DATE, self.today)
        )

    def _add_amount(self, kind, **values):
        day, amount_thb = str(self.draw_past_date()), self._draw_amount()
        self.entry_ids.append(self.hire.add_entry(kind, day, amount_thb=amount_thb, **values))

    def _draw_amount(self):
        return self.random.randint(1, 40_000)


@pytest.fixture(params=range(12))
def history(request, hire):
    history = RandomHistory(hire, Random(request.param))
    history.run_steps()
    return history


def test_a_frozen_statement_never_changes(history):
    def select_frozen_fields(statements):
        return {item["month"]: (item["lines"], item["totalThb"]) for item in statements}

    paid_statements = [item for item in history.hire.list_statements() if item["payment"]]

    assert select_frozen_fields(paid_statements) == select_frozen_fields(
        history.frozen_statements.values()
    )


def test_paid_plus_outstanding_equals_earned(history):
    statements = history.hire.list_statements()
    advances = fetch_all(HireEntry, kind="advance", status="accepted")

    paid_thb = sum(item["payment"]["paidThb"] for item in statements if item["payment"])
    advanced_thb = sum(advance.amount_thb for advance in advances)
    unpaid_thb = sum(item["totalThb"] for item in statements if not item["payment"])
    outstanding_thb = unpaid_thb - statements[0]["owedByHelperThb"]

    assert paid_thb + advanced_thb + outstanding_thb == history.compute_earned_thb()
