"""Records entries on the hire of the worked examples, through the API."""

from uuid import uuid4

from tests.pay.support import HireDriver

MONDAY = "2027-03-01"
# The fields that each kind needs besides its date.
KIND_FIELDS = {
    "extra_hours": {"minuteCount": 180},
    "expense": {"amountThb": 240, "expenseCategory": "transport"},
    "bonus": {"amountThb": 1_000},
    "advance": {"amountThb": 4_000, "instalmentCount": 3},
}
OTHER_ROLES = {"family": "helper", "helper": "family"}


def build_entry_values(kind, first_date=MONDAY, last_date=None, **values):
    dates = {"firstDate": first_date, "lastDate": last_date}
    return {"kind": kind} | dates | KIND_FIELDS.get(kind, {}) | values


class CalendarDriver(HireDriver):
    """`role` is "family" or "helper". `entry` is a response body."""

    def send_as_role(self, role, method, path, body=None):
        return self.send_request(getattr(self, role), method, path, body)

    def post_entry(self, role, kind, *dates, **values):
        body = {"id": str(uuid4())} | build_entry_values(kind, *dates, **values)
        return self.send_as_role(role, "POST", "entries", body)

    def preview_entry(self, kind, *dates, **values):
        body = build_entry_values(kind, *dates, **values)
        return self.send_as_role("helper", "POST", "entry-previews", body)

    def post_action(self, role, entry, action):
        body = {"action": action, "version": entry["version"]}
        return self.send_as_role(role, "POST", f"entries/{entry['id']}/actions", body)

    def create_accepted_entry(self, kind, *dates, **values):
        entry = self.post_entry("family", kind, *dates, **values).json
        if entry["status"] == "pending":
            return self.post_action("helper", entry, "accept").json
        return entry

    def get_calendar(self, month="2027-03", role="helper"):
        return self.send_as_role(role, "GET", f"calendar?month={month}-01").json["calendar"]

    def get_day(self, day):
        return next(item for item in self.get_calendar(day[:7])["days"] if item["date"] == day)

    def get_balance(self, kind, month="2027-03"):
        balances = self.get_calendar(month)["balances"]
        return next(item["remainingDays"] for item in balances if item["kind"] == kind)

    def list_holiday_dates(self):
        items = self.send_as_role("helper", "GET", "holidays?year=2027").json["items"]
        return [item["date"] for item in items if item["isChosen"]]

    def change_holidays(self, added=(), removed=()):
        dates = [day for day in self.list_holiday_dates() if day not in removed] + list(added)
        return self.send_as_role("family", "PUT", "holidays", {"year": 2027, "dates": dates})
