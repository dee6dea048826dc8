import pytest

from tests.support.clients import get_error
from tests.support.database import fetch_all
from waijai.models.notification import Notification


@pytest.fixture(autouse=True)
def start_on_tenth_of_march(hire):
    hire.set_date("2027-03-10")


def test_a_hire_suggests_the_legal_last_working_day(hire):
    assert hire.get_hire()["suggestedLastWorkingDay"] == "2027-04-30"


def test_a_retried_notice_notifies_the_other_member_once(hire):
    hire.give_notice(hire.family, "2027-04-30")
    hire.give_notice(hire.family, "2027-04-30")

    [notification] = fetch_all(Notification, user_id=hire.helper.id)
    assert notification.kind == "notice_given"
    assert notification.data["date"] == "2027-04-30"


@pytest.mark.parametrize(
    ("day", "expected_status"), [("2027-03-09", 422), ("2027-03-10", 200), ("2028-03-10", 422)]
)
def test_the_last_working_day_lies_within_a_year_from_today(hire, day, expected_status):
    assert hire.give_notice(hire.helper, day).status_code == expected_status


def test_a_notice_does_not_replace_the_other_members(hire):
    hire.give_notice(hire.helper, "2027-04-30")

    assert get_error(hire.give_notice(hire.family, "2027-05-31")) == (409, "notice_exists")


def test_an_ended_hire_takes_no_notice(hire):
    hire.end_today()

    assert get_error(hire.give_notice(hire.family, "2027-04-30")) == (409, "hire_ended")


def test_the_giver_withdraws_a_notice(hire):
    hire.give_notice(hire.helper, "2027-04-30")

    assert hire.send_request(hire.helper, "DELETE", "notice").json["notice"] is None


def test_the_other_member_cannot_withdraw_a_notice(hire):
    hire.give_notice(hire.helper, "2027-04-30")

    assert get_error(hire.send_request(hire.family, "DELETE", "notice")) == (
        403,
        "not_notice_giver",
    )


def test_a_notice_cannot_be_withdrawn_on_the_last_working_day(hire):
    hire.give_notice(hire.helper, "2027-04-30")
    hire.set_date("2027-04-30")

    assert get_error(hire.send_request(hire.helper, "DELETE", "notice")) == (409, "notice_final")


@pytest.mark.parametrize(
    ("day", "time", "expected_status"),
    [("2027-04-30", "23:58", "active"), ("2027-05-01", "00:01", "ended")],
)
def test_the_hire_ends_after_the_last_working_day(hire, run_job, day, time, expected_status):
    hire.give_notice(hire.helper, "2027-04-30")
    hire.set_date(day, time)

    run_job("end_hires_past_notice")

    assert hire.get_hire()["status"] == expected_status


def test_a_delayed_job_dates_the_end_on_the_last_working_day(hire, run_job):
    hire.give_notice(hire.helper, "2027-04-30")
    hire.set_date("2027-05-03")

    run_job("end_hires_past_notice")

    assert hire.get_hire()["endedAt"].startswith("2027-04-30")


def test_ending_today_during_a_notice_pays_until_today(hire):
    hire.give_notice(hire.family, "2027-04-30")

    hire.end_today()

    assert hire.get_statement("2027-03")["lines"][0]["lastDate"] == "2027-03-10"
