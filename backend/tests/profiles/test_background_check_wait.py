"""A submission that waits for its background check, after the other checks."""

import pytest

from tests.factories.media import create_helper_with_media
from tests.factories.users import AdminFactory
from tests.support.database import fetch_all
from tests.support.media import resubmit_profile
from tests.support.reviews import DOCUMENT_CHECKS, approve_helper, defer_helper, reject_helper
from waijai.models.audit_entry import AuditEntry


@pytest.fixture
def helper(app, time_machine):
    time_machine.move_to("2027-01-08T03:00:00Z", tick=False)
    return create_helper_with_media(app, verify_status="pending")


@pytest.fixture
def deferred_helper(admin_client, helper):
    assert defer_helper(admin_client, helper, workPermitExpiresOn="2028-03-31").status_code == 200
    return helper


def list_queued_names(admin_client, stage):
    page = admin_client.get("/admin/reviews", query_string={"stage": stage}).json
    return [item["displayName"] for item in page["items"]]


def get_review(admin_client, helper):
    return admin_client.get(f"/admin/reviews/{helper.id}").json


def get_own_start_time(helper_client):
    return helper_client.get("/me/helper-profile").json["submission"]["backgroundCheckStartedAt"]


@pytest.mark.usefixtures("deferred_helper")
def test_deferred_profile_is_listed_only_in_its_own_stage(app, admin_client):
    create_helper_with_media(app, "Pim", verify_status="pending")

    assert list_queued_names(admin_client, "review") == ["Pim"]
    assert list_queued_names(admin_client, "background_check") == ["Mali"]


@pytest.mark.usefixtures("deferred_helper")
def test_deferred_profile_is_counted_apart(admin_client):
    page = admin_client.get("/admin/reviews").json

    assert page["pendingCount"] == 0
    assert page["oldestSubmittedAt"] is None
    assert page["backgroundCheckCount"] == 1


def test_deferral_leads_to_the_next_unreviewed_profile(app, admin_client, helper, time_machine):
    time_machine.shift(60)
    next_helper = create_helper_with_media(app, "Pim", verify_status="pending")

    assert defer_helper(admin_client, helper).json["nextHelperId"] == str(next_helper.id)


def test_review_has_the_recorded_checks(admin_client, deferred_helper):
    assert get_review(admin_client, deferred_helper)["recordedChecks"] == {
        "workPermitExpiresOn": "2028-03-31"
    }


@pytest.mark.parametrize("check", DOCUMENT_CHECKS)
def test_deferral_needs_each_other_check(admin_client, helper, check):
    assert defer_helper(admin_client, helper, **{check: False}).status_code == 422


def test_helper_sees_when_the_background_check_started(sign_in, deferred_helper):
    assert get_own_start_time(sign_in(deferred_helper)) == "2027-01-08T03:00:00Z"


def test_repeated_deferral_is_logged_once(admin_client, deferred_helper):
    assert defer_helper(admin_client, deferred_helper).status_code == 200

    assert [entry.action for entry in fetch_all(AuditEntry)] == ["background_check_started"]


def test_deferral_of_a_replaced_submission_returns_409(admin_client, sign_in, helper):
    resubmit_profile(sign_in(helper), displayName="Malee")

    assert defer_helper(admin_client, helper).status_code == 409


def test_new_salary_keeps_the_recorded_checks(admin_client, sign_in, deferred_helper):
    resubmit_profile(sign_in(deferred_helper), salaryThb=17_500)

    assert get_review(admin_client, deferred_helper)["recordedChecks"] == {
        "workPermitExpiresOn": "2028-03-31"
    }


def test_new_name_needs_the_checks_again(admin_client, sign_in, deferred_helper):
    resubmit_profile(sign_in(deferred_helper), displayName="Malee")

    assert list_queued_names(admin_client, "review") == ["Malee"]


def test_approval_ends_the_wait(admin_client, sign_in, deferred_helper):
    approve_helper(admin_client, deferred_helper)

    assert list_queued_names(admin_client, "background_check") == []
    assert get_own_start_time(sign_in(deferred_helper)) is None


def test_approval_without_an_expiry_keeps_that_of_the_deferral(admin_client, deferred_helper):
    approve_helper(admin_client, deferred_helper, workPermitExpiresOn=None)

    assert get_review(admin_client, deferred_helper)["workPermitExpiresOn"] == "2028-03-31"


def test_approval_refuses_a_permit_that_expired_during_the_wait(
    sign_in, deferred_helper, time_machine
):
    time_machine.move_to("2028-04-01T03:00:00Z", tick=False)

    response = approve_helper(sign_in(AdminFactory()), deferred_helper, workPermitExpiresOn=None)

    assert list(response.json["error"]["details"]) == ["workPermitExpiresOn"]


def test_rejection_confirms_no_permit_expiry(admin_client, deferred_helper):
    reject_helper(admin_client, deferred_helper, reason="background_check_failed")

    assert get_review(admin_client, deferred_helper)["decisions"][0]["workPermitExpiresOn"] is None
