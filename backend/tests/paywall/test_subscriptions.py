from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.factories.users import FamilyFactory, SubscriberFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.adapters.interfaces import VerifiedReceipt
from waijai.adapters.no_vendor_receipts import NoVendorReceiptVerifier
from waijai.models.subscription import Subscription

NOW = datetime(2027, 1, 11, tzinfo=UTC)
ONE_MICROSECOND = timedelta(microseconds=1)


class StubReceiptVerifier:
    def __init__(self, verify_receipt):
        self.verify_receipt = verify_receipt


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


def submit_receipt(client, status, external_id="order-1"):
    return client.put("/subscription", json={"receipt": f"test-receipt:{status}:{external_id}"})


def get_entitlement(client):
    return client.get("/me").json["family"]["entitlement"]


def create_due_subscriber(receipt):
    return SubscriberFactory(subscription__period_end=NOW, subscription__receipt=receipt)


def test_new_family_has_no_subscription(sign_in):
    assert sign_in(FamilyFactory()).get("/subscription").json == {
        "status": "none",
        "entitlement": "free_tier",
        "periodEnd": None,
        "gracePeriodEnd": None,
        "isGrant": False,
    }


@pytest.mark.parametrize(
    ("status", "expected_entitlement"),
    [
        ("active", "subscriber"),
        ("cancelled", "subscriber"),
        ("past_due", "subscriber"),
        ("none", "paywalled"),
    ],
)
def test_verified_status_is_stored(sign_in, status, expected_entitlement):
    body = submit_receipt(sign_in(FamilyFactory(profile__free_views_used=5)), status).json

    assert body["status"] == status
    assert body["entitlement"] == expected_entitlement


def test_purchase_notifies_the_familys_devices(sign_in, connect_socket):
    family = FamilyFactory()
    socket = connect_socket(family)

    submit_receipt(sign_in(family), "active")

    assert socket.get_events("me.updated") == [{}]


def test_invalid_receipt_returns_422(sign_in):
    response = sign_in(FamilyFactory()).put("/subscription", json={"receipt": "forged"})

    assert response.status_code == 422
    assert response.json["error"]["code"] == "invalid_receipt"


def test_unavailable_store_returns_503(sign_in, replace_adapters):
    replace_adapters(receipt_verifier=NoVendorReceiptVerifier())

    response = submit_receipt(sign_in(FamilyFactory()), "active")

    assert get_error(response) == (503, "billing_unavailable")


def test_parallel_submissions_of_one_receipt_subscribe_one_family(sign_in):
    first_client, second_client = sign_in(FamilyFactory()), sign_in(FamilyFactory())

    responses = run_in_parallel(
        lambda: submit_receipt(first_client, "active"),
        lambda: submit_receipt(second_client, "active"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(fetch_all(Subscription)) == 1


def test_lapsed_purchase_does_not_replace_a_grant(sign_in):
    client = sign_in(SubscriberFactory(subscription__external_id=None))

    body = submit_receipt(client, "none").json

    assert body["entitlement"] == "subscriber"
    assert body["isGrant"] is True


def test_lapse_of_the_current_purchase_ends_access(sign_in):
    client = sign_in(SubscriberFactory(subscription__external_id="order-1"))

    assert submit_receipt(client, "none").json["entitlement"] == "free_tier"


@pytest.mark.parametrize(
    ("status", "elapsed_time", "expected_entitlement"),
    [
        ("cancelled", timedelta(days=30) - ONE_MICROSECOND, "subscriber"),
        ("cancelled", timedelta(days=30), "paywalled"),
        ("past_due", timedelta(days=3) - ONE_MICROSECOND, "subscriber"),
        ("past_due", timedelta(days=3), "paywalled"),
        ("active", timedelta(days=31), "subscriber"),
    ],
)
def test_access_boundaries(sign_in, clock, status, elapsed_time, expected_entitlement):
    client = sign_in(FamilyFactory(profile__free_views_used=5))
    submit_receipt(client, status)

    clock.shift(elapsed_time)

    assert get_entitlement(client) == expected_entitlement


@pytest.mark.parametrize(
    ("period_end", "expected_entitlement"),
    [(NOW + ONE_MICROSECOND, "subscriber"), (NOW, "free_tier")],
)
def test_grant_ends_at_period_end(sign_in, period_end, expected_entitlement):
    family = SubscriberFactory(subscription__external_id=None, subscription__period_end=period_end)

    assert get_entitlement(sign_in(family)) == expected_entitlement


def test_resubmitted_receipt_does_not_extend_the_grace_period(sign_in, clock):
    client = sign_in(FamilyFactory())
    submit_receipt(client, "past_due")
    clock.shift(timedelta(days=2))

    assert submit_receipt(client, "past_due").json["gracePeriodEnd"] == "2027-01-14T00:00:00Z"


def test_grace_period_starts_at_the_failed_renewal(sign_in, replace_adapters):
    verified = VerifiedReceipt("order-1", "past_due", NOW - timedelta(days=2))
    replace_adapters(receipt_verifier=StubReceiptVerifier(lambda _receipt: verified))

    body = submit_receipt(sign_in(FamilyFactory()), "past_due").json

    assert body["gracePeriodEnd"] == "2027-01-12T00:00:00Z"


@pytest.mark.parametrize(
    ("receipt", "expected_status", "expected_period_end"),
    [
        ("test-receipt:active:order-1", "active", datetime(2027, 2, 10, tzinfo=UTC)),
        ("test-receipt:past_due:order-1", "past_due", NOW),
        ("refunded", "none", NOW),
    ],
)
def test_job_verifies_due_purchase_again(run_job, receipt, expected_status, expected_period_end):
    create_due_subscriber(receipt)

    run_job("refresh_subscriptions")

    subscription = fetch_one(Subscription)
    assert subscription.status == expected_status
    assert subscription.period_end == expected_period_end


def test_job_skips_purchase_before_period_end(run_job):
    SubscriberFactory(subscription__receipt="refunded")

    run_job("refresh_subscriptions")

    assert fetch_one(Subscription).status == "active"


def test_job_reactivates_past_due_purchase_once_paid(run_job):
    SubscriberFactory(
        subscription__status="past_due",
        subscription__past_due_since=NOW,
        subscription__receipt="test-receipt:active:order-1",
    )

    run_job("refresh_subscriptions")

    subscription = fetch_one(Subscription)
    assert subscription.status == "active"
    assert subscription.past_due_since is None


def test_job_keeps_access_during_a_store_outage(run_job, replace_adapters):
    create_due_subscriber("refunded")
    replace_adapters(receipt_verifier=NoVendorReceiptVerifier())

    run_job("refresh_subscriptions")

    assert fetch_one(Subscription).status == "active"


def test_job_keeps_a_purchase_made_during_verification(run_job, replace_adapters):
    create_due_subscriber("refunded")

    def replace_receipt_and_refuse(_receipt):
        update_record(fetch_one(Subscription), receipt="newer")

    replace_adapters(receipt_verifier=StubReceiptVerifier(replace_receipt_and_refuse))

    run_job("refresh_subscriptions")

    assert fetch_one(Subscription).status == "active"


def test_job_ends_expired_grant(run_job):
    SubscriberFactory(subscription__external_id=None, subscription__period_end=NOW)

    run_job("refresh_subscriptions")

    assert fetch_one(Subscription).status == "none"
