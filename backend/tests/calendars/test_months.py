from datetime import date

import pytest

from tests.calendars.support import MONDAY
from tests.factories.hires import create_signed_in_pair, revoke_entitlement
from tests.factories.pairs import append_hire_terms, create_block, create_hire, create_report
from tests.support.exports import export_records

RESTRICTIONS = {
    "report": lambda hire: create_report(hire.helper, hire.family),
    "block": lambda hire: create_block(hire.helper, hire.family),
    "deletion": lambda hire: hire.sign_in(hire.family).delete("/me"),
}


@pytest.mark.parametrize(
    ("day", "expected_type"),
    [
        ("2027-02-12", "outside_hire"),
        ("2027-04-10", "rest_day"),
        ("2027-04-12", "leave"),
        ("2027-04-13", "holiday"),
        ("2027-04-16", "family_away"),
        ("2027-04-19", "working_day"),
    ],
)
def test_day_type(hire, day, expected_type):
    hire.create_accepted_entry("family_away", "2027-04-10", "2027-04-16")
    hire.create_accepted_entry("sick_leave", "2027-04-12", "2027-04-13")

    assert hire.get_day(day)["type"] == expected_type


def test_moved_holiday_names_its_own_date(hire):
    assert hire.get_day("2027-05-03") == {
        "date": "2027-05-03",
        "type": "holiday",
        "holidayDate": "2027-05-01",
        "holidayKey": "labour",
    }


def test_requested_leave_stays_a_working_day(hire):
    hire.post_entry("helper", "personal_leave")

    assert hire.get_day(MONDAY)["type"] == "working_day"


def test_balance_restarts_on_the_anniversary(hire):
    hire.create_accepted_entry("sick_leave")

    assert hire.get_balance("sick_leave", "2028-01") == 29
    assert hire.get_balance("sick_leave", "2028-03") == 30


def test_month_lists_leave_that_started_in_the_previous_one(hire):
    entry = hire.create_accepted_entry("sick_leave", "2027-02-26", MONDAY)
    hire.create_accepted_entry("bonus", "2027-02-26")

    assert [item["id"] for item in hire.get_calendar()["entries"]] == [entry["id"]]


def test_month_shows_the_working_hours_of_its_terms(hire):
    append_hire_terms(hire.record, start_date=date(2027, 4, 1), hours_per_day=4)

    assert hire.get_calendar("2027-03")["endTime"] == "17:00"
    assert hire.get_calendar("2027-04")["endTime"] == "12:00"


@pytest.mark.parametrize(
    ("today", "expected_month"),
    [("2026-12-20", "2027-02-01"), ("2027-03-10", "2027-03-01"), ("2029-07-01", "2027-04-01")],
)
def test_default_month_is_the_hires_nearest_to_today(hire, today, expected_month):
    hire.give_notice(hire.family, "2027-04-30")
    hire.set_date(today)

    assert (
        hire.send_as_role("helper", "GET", "calendar").json["calendar"]["month"] == expected_month
    )


def test_hire_without_weekdays_has_no_calendar(sign_in):
    pair = create_signed_in_pair(sign_in)

    response = pair.helper_client.get(f"/hires/{create_hire(pair.chat).id}/calendar")

    assert response.json == {"calendar": None}


def test_calendar_starts_with_the_first_terms_that_have_weekdays(sign_in):
    pair = create_signed_in_pair(sign_in)
    hire = create_hire(pair.chat)
    append_hire_terms(hire, start_date=date(2031, 6, 2))

    response = pair.helper_client.get(f"/hires/{hire.id}/calendar")

    assert response.json["calendar"]["firstDate"] == "2031-06-02"


@pytest.mark.parametrize("restriction", RESTRICTIONS)
def test_helper_keeps_the_calendar_of_an_ended_hire(hire, restriction):
    hire.create_accepted_entry("sick_leave", "2027-02-15")
    hire.end_today()
    RESTRICTIONS[restriction](hire)

    assert hire.get_day("2027-02-15")["type"] == "leave"


@pytest.mark.parametrize("restriction", RESTRICTIONS)
def test_unanswered_claim_stays_on_record(hire, restriction):
    hire.post_entry("helper", "expense", "2027-02-15")
    RESTRICTIONS[restriction](hire)

    assert len(hire.get_calendar("2027-02")["requests"]) == 1


def test_helper_records_sick_leave_while_the_family_is_paywalled(hire):
    revoke_entitlement(hire.family)

    hire.post_entry("helper", "sick_leave")

    assert len(hire.get_calendar(role="family")["entries"]) == 1


def test_export_holds_the_entries_and_the_holidays(hire):
    hire.create_accepted_entry("expense")
    hire.change_holidays(added=["2027-04-16"])

    records = export_records(hire.sign_in(hire.helper))

    assert records["hireEntries"][0]["amountThb"] == 240
    assert "2027-04-16" in records["holidayChoices"][0]["dates"]
