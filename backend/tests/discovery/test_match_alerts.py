from datetime import timedelta

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.exports import export_records
from waijai.jobs import BACKGROUND_JOBS
from waijai.models.helper_profile import HelperProfile
from waijai.models.match_alert import MatchAlert
from waijai.models.notification import Notification

BANGKOK_NOON = "2027-01-11T05:00:00Z"
BANGKOK_MIDNIGHT = "2027-01-11T17:00:00Z"


@pytest.fixture(autouse=True)
def start_at_noon(time_machine):
    time_machine.move_to(BANGKOK_NOON)


@pytest.fixture
def run_alerts(app):
    """Return a function that runs the job and lists the kinds of all notifications."""

    def run_job():
        with app.app_context():
            BACKGROUND_JOBS["send_match_notifications"].function()
        return [notification.kind for notification in fetch_all(Notification)]

    return run_job


def enable_helper_alert(pair, **filters):
    return pair.family_client.put("/match-alert/helpers", json=filters)


def test_family_hears_of_a_new_helper(pair, run_alerts):
    enable_helper_alert(pair)
    HelperFactory()

    assert run_alerts() == ["helpers_matched"]


def test_helper_who_already_matched_causes_no_notification(pair, run_alerts):
    enable_helper_alert(pair)

    assert run_alerts() == []


def test_passed_helper_who_is_shown_again_causes_no_notification(pair, run_alerts):
    pair.family_client.put(f"/swipes/{pair.helper.id}", json={"decision": "pass"})
    enable_helper_alert(pair)

    pair.family_client.delete(f"/swipes/{pair.helper.id}")

    assert run_alerts() == []


def test_helper_outside_the_filters_causes_no_notification(pair, run_alerts):
    enable_helper_alert(pair, districts=["1050"])
    HelperFactory()

    assert run_alerts() == []


def test_helper_who_changes_her_profile_to_fit_is_a_new_match(pair, run_alerts):
    enable_helper_alert(pair, districts=["1050"])
    update_record(fetch_one(HelperProfile), district="1050")

    assert run_alerts() == ["helpers_matched"]


def test_blocked_helper_causes_no_notification(pair, run_alerts):
    enable_helper_alert(pair)
    pair.family_client.put(f"/blocks/{HelperFactory().id}")

    assert run_alerts() == []


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 2)])
def test_next_notification_waits_a_day(pair, run_alerts, time_machine, hours, expected_count):
    enable_helper_alert(pair)
    HelperFactory()
    run_alerts()
    HelperFactory()

    time_machine.shift(timedelta(hours=hours, seconds=1))

    assert len(run_alerts()) == expected_count


def test_match_is_announced_once(pair, run_alerts, time_machine):
    enable_helper_alert(pair)
    HelperFactory()
    run_alerts()

    time_machine.shift(timedelta(days=2))

    assert run_alerts() == ["helpers_matched"]


def test_switching_off_and_on_keeps_the_daily_limit(pair, run_alerts):
    enable_helper_alert(pair)
    HelperFactory()
    run_alerts()
    pair.family_client.delete("/match-alert")
    enable_helper_alert(pair)
    HelperFactory()

    assert run_alerts() == ["helpers_matched"]


def test_nothing_is_sent_at_night(pair, run_alerts, time_machine):
    enable_helper_alert(pair)
    HelperFactory()

    time_machine.move_to(BANGKOK_MIDNIGHT)

    assert run_alerts() == []


def test_disabled_alert_sends_nothing(pair, run_alerts):
    enable_helper_alert(pair)
    pair.family_client.delete("/match-alert")
    HelperFactory()

    assert run_alerts() == []


def test_suspended_user_is_not_notified(pair, run_alerts):
    enable_helper_alert(pair)
    HelperFactory()
    update_record(pair.family, status="suspended")

    assert run_alerts() == []


@pytest.mark.parametrize(("live_in", "expected_kinds"), [("yes", ["jobs_matched"]), ("no", [])])
def test_helper_hears_of_a_new_post_that_fits(pair, run_alerts, live_in, expected_kinds):
    pair.helper_client.put("/match-alert/jobs", json={"liveIn": "yes"})
    create_job_post(pair.family, live_in=live_in)

    assert run_alerts() == expected_kinds


def test_post_of_a_non_subscriber_causes_no_notification(pair, run_alerts):
    pair.helper_client.put("/match-alert/jobs", json={})
    create_job_post(FamilyFactory())

    assert run_alerts() == []


def test_alert_returns_its_filters(pair):
    enable_helper_alert(pair, roleType="maid")

    assert pair.family_client.get("/match-alert").json["helperFilters"]["roleType"] == "maid"


def test_export_contains_the_filters(pair):
    enable_helper_alert(pair, roleType="maid")

    assert export_records(pair.family_client)["matchAlerts"][0]["filters"]["roleType"] == "maid"


def test_deletion_erases_the_alert(pair):
    enable_helper_alert(pair)

    pair.family_client.delete("/me")

    assert fetch_all(MatchAlert) == []
