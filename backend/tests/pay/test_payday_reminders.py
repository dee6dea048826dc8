import pytest

from tests.factories.pairs import create_chat, create_hire
from tests.factories.users import HelperFactory
from tests.support.database import fetch_all
from waijai.models.notification import Notification


@pytest.fixture
def list_reminded_months(hire, run_job):
    def run_at(day, time="09:00"):
        hire.set_date(day, time)
        run_job("send_payday_reminders")
        reminders = fetch_all(Notification, user_id=hire.family.id, kind="pay_due")
        return sorted(reminder.data["month"] for reminder in reminders)

    return run_at


@pytest.mark.parametrize(
    ("day", "time", "expected_months"),
    [
        ("2027-01-31", "09:00", []),
        ("2027-02-28", "08:59", []),
        ("2027-02-28", "09:00", ["2027-02-01"]),
        ("2027-03-02", "12:00", ["2027-02-01"]),
        ("2027-03-10", "12:00", []),
    ],
)
def test_a_reminder_is_sent_from_payday_morning(list_reminded_months, day, time, expected_months):
    assert list_reminded_months(day, time) == expected_months


def test_each_payday_has_one_reminder(list_reminded_months):
    list_reminded_months("2027-02-28")
    list_reminded_months("2027-03-01")

    assert list_reminded_months("2027-03-31") == ["2027-02-01", "2027-03-01"]


def test_a_paid_month_has_no_reminder(hire, list_reminded_months):
    hire.pay_in_full_through("2027-02-26")

    assert list_reminded_months("2027-02-28") == []


def test_the_last_reminder_is_for_the_final_month(hire, list_reminded_months):
    hire.end_today()
    list_reminded_months("2027-02-28")

    assert list_reminded_months("2027-03-31") == ["2027-02-01"]


def test_a_hire_without_weekdays_has_no_reminder(hire, list_reminded_months):
    create_hire(create_chat(hire.family, HelperFactory()))

    assert list_reminded_months("2027-02-28") == ["2027-02-01"]
