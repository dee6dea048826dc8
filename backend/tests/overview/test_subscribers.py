"""Subscribers and lapses, whose history the job records."""

from datetime import timedelta

from tests.factories.users import FamilyFactory, SubscriberFactory
from tests.overview.support import parse_time
from tests.support.database import fetch_one, update_record
from waijai.models.overview import SubscriptionPeriod
from waijai.models.subscription import Subscription


def test_weeks_before_the_first_refresh_have_no_figures(fetch_last_weeks):
    SubscriberFactory()
    FamilyFactory()

    assert fetch_last_weeks("subscriberCount") == [None, None, 1]
    assert fetch_last_weeks("lapseCount") == [None, None, 0]


def test_finished_week_without_a_subscriber_has_zero(run_job, time_machine, fetch_last_weeks):
    run_job("refresh_overview")
    time_machine.shift(timedelta(weeks=1))

    assert fetch_last_weeks("subscriberCount") == [None, 0, 0]


def test_lapse_remains_after_a_renewal(run_job, time_machine, fetch_last_weeks):
    SubscriberFactory(
        subscription__status="cancelled", subscription__period_end=parse_time("2027-01-19")
    )
    run_job("refresh_overview")
    time_machine.shift(timedelta(weeks=1))
    run_job("refresh_overview")
    time_machine.shift(timedelta(weeks=1))

    update_record(fetch_one(Subscription), status="active", period_end=parse_time("2027-02-27"))

    assert fetch_last_weeks("subscriberCount") == [1, 0, 1]
    assert fetch_last_weeks("lapseCount") == [0, 1, 0]


def test_failed_payment_is_no_lapse_during_its_grace_period(run_job, fetch_last_weeks):
    SubscriberFactory()
    run_job("refresh_overview")

    subscription = fetch_one(Subscription)
    update_record(subscription, status="past_due", past_due_since=parse_time("2027-01-12"))

    assert fetch_last_weeks("lapseCount") == [None, None, 0]


def test_deleted_subscriber_is_a_lapse_that_names_nobody(run_job, sign_in, fetch_last_weeks):
    family = SubscriberFactory()
    run_job("refresh_overview")

    assert sign_in(family).delete("/me").status_code == 204

    assert fetch_last_weeks("lapseCount") == [None, None, 1]
    assert fetch_one(SubscriptionPeriod).family_id is None
