"""Drives the hire of the worked examples through the API, on a clock that the test sets."""

from datetime import date, datetime

from tests.factories.pairs import append_hire_terms, create_chat, create_scheduled_hire
from tests.factories.users import HelperFactory, SubscriberFactory
from waijai.clock import get_bangkok_date, get_current_time
from waijai.employment.dates import DateRange
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import HireEntry
from waijai.services.hires.earnings_changes import record_earnings_change
from waijai.transactions import transaction


def list_lines(statement):
    return [(line["kind"], line["amountThb"]) for line in statement["lines"]]


class HireDriver:
    """The hire starts on Monday 2027-02-15: 15,000 THB, Monday to Friday."""

    def __init__(self, app, sign_in, clock):
        self.app, self.sign_in, self.clock = app, sign_in, clock
        self.set_date("2027-02-15")
        self.family, self.helper = SubscriberFactory(), HelperFactory()
        self.record = create_scheduled_hire(create_chat(self.family, self.helper))
        self.path = f"/hires/{self.record.id}"

    def set_date(self, day, time="12:00"):
        self.clock.move_to(datetime.fromisoformat(f"{day}T{time}+07:00"))

    def send_request(self, user, method, path, body=None):
        """Each request has a new session, since the clock can pass a session's lifetime."""
        return self.sign_in(user).open(f"{self.path}/{path}", method=method, json=body)

    def get_hire(self):
        return self.sign_in(self.helper).get("/hires").json["items"][0]

    def list_statements(self):
        """Return every statement, newest first."""
        page = self.send_request(self.helper, "GET", "statements").json
        statements = page["items"]
        while page["nextCursor"]:
            page = self.send_request(
                self.helper, "GET", f"statements?cursor={page['nextCursor']}"
            ).json
            statements += page["items"]
        return statements

    def get_statement(self, month):
        return next(item for item in self.list_statements() if item["month"] == f"{month}-01")

    def mark_paid(self, month, **values):
        total_thb = self.get_statement(month)["totalThb"]
        body = {"totalThb": total_thb, "paidThb": total_thb, "paidOn": str(get_bangkok_date())}
        return self.send_request(
            self.family, "PUT", f"statements/{month}-01/payment", body | values
        )

    def pay_in_full_through(self, day):
        self.set_date(day)
        for statement in reversed(self.list_statements()):
            if statement["payment"] is None:
                assert self.mark_paid(statement["month"][:7]).status_code == 200

    def correct_amount(self, month, paid_thb):
        path = f"statements/{month}-01/paid-amount"
        return self.send_request(self.family, "PUT", path, {"paidThb": paid_thb})

    def answer_payment(self, month, received_thb):
        path = f"statements/{month}-01/received-amount"
        return self.send_request(self.helper, "PUT", path, {"receivedThb": received_thb})

    def give_notice(self, user, last_working_day):
        return self.send_request(user, "PUT", "notice", {"lastWorkingDay": last_working_day})

    def end_today(self):
        return self.send_request(self.helper, "POST", "end")

    def raise_salary(self):
        """16,500 from 16 March."""
        append_hire_terms(self.record, start_date=date(2027, 3, 16), salary_thb=16_500)

    def add_entry(self, kind, first_date, last_date=None, **values):
        """Store an accepted entry, and return its id."""
        entry = HireEntry(
            hire_id=self.record.id,
            author_id=self.family.id,
            kind=kind,
            status="accepted",
            first_date=date.fromisoformat(first_date),
            last_date=date.fromisoformat(last_date or first_date),
            accepted_at=get_current_time(),
            **values,
        )
        with self.app.app_context(), transaction():
            db.session.add(entry)
            self._record_change(entry)
        return entry.id

    def cancel_entry(self, entry_id):
        with self.app.app_context(), transaction():
            entry = db.session.get_one(HireEntry, entry_id)
            entry.status = "cancelled"
            self._record_change(entry)

    def _record_change(self, entry):
        hire = db.session.get_one(Hire, self.record.id)
        record_earnings_change(hire, DateRange(entry.first_date, entry.last_date))
