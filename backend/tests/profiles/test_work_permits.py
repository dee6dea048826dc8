from datetime import date

import pytest

from tests.factories.media import create_helper_with_media
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.media import resubmit_profile, upload_document
from tests.support.reviews import approve_helper
from waijai.models.helper_profile import HelperProfile
from waijai.models.notification import Notification


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to("2027-06-01T03:00:00Z")


@pytest.fixture
def helper(app, sign_in):
    """An approved helper with an old check and an expired permit, whose new name is pending."""
    helper = create_helper_with_media(
        app, background_checked_on=date(2026, 1, 5), work_permit_expires_on=date(2027, 5, 1)
    )
    resubmit_profile(sign_in(helper), displayName="Malee", isReviewConfirmed=True)
    return helper


@pytest.fixture
def get_checks(sign_in):
    def get_helper_checks(helper):
        return sign_in(FamilyFactory()).put(f"/profile-views/{helper.id}").json["helper"]["checks"]

    return get_helper_checks


def add_permit(client):
    return resubmit_profile(client, workPermitId=upload_document(client).json["id"]).json


@pytest.mark.parametrize("field", ["documentId", "workPermitId"])
def test_admin_reads_both_documents(admin_client, sign_in, helper, run_pending_jobs, field):
    submission = add_permit(sign_in(helper))["submission"]
    run_pending_jobs()

    assert admin_client.get(f"/admin/documents/{submission[field]}").status_code == 200


def test_new_permit_needs_an_expiry(admin_client, sign_in, helper):
    add_permit(sign_in(helper))

    response = approve_helper(admin_client, helper, submissionNumber=3)

    assert list(response.json["error"]["details"]) == ["workPermitExpiresOn"]


@pytest.mark.parametrize(
    ("changes", "expected_expiry"),
    [
        ({}, "2027-05-01"),
        ({"workPermitExpiresOn": "2027-05-01"}, "2027-05-01"),
        ({"workPermitExpiresOn": "2029-05-01"}, "2029-05-01"),
        ({"isWorkPermitWaived": True}, None),
    ],
)
def test_expiry_after_reapproval(admin_client, helper, get_checks, changes, expected_expiry):
    response = approve_helper(admin_client, helper, submissionNumber=2, **changes)

    assert response.status_code == 200
    assert get_checks(helper)["workPermitExpiresOn"] == expected_expiry


def test_reapproval_accepts_the_recorded_check_date(admin_client, helper):
    recorded_date = admin_client.get(f"/admin/reviews/{helper.id}").json["backgroundCheckedOn"]

    response = approve_helper(
        admin_client, helper, submissionNumber=2, backgroundCheckedOn=recorded_date
    )

    assert recorded_date == "2026-01-05"
    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/admin/users", "/admin/reviews"])
def test_admin_sees_an_expired_permit(admin_client, helper, path):
    assert admin_client.get(f"{path}/{helper.id}").json["workPermitExpiresOn"] == "2027-05-01"


@pytest.mark.parametrize(
    ("expires_on", "expected_data"),
    [(date(2027, 7, 1), [{"expiresOn": "2027-07-01"}]), (date(2027, 7, 2), []), (None, [])],
)
def test_reminder_comes_once_30_days_before_the_expiry(run_job, expires_on, expected_data):
    HelperFactory(profile__work_permit_expires_on=expires_on)

    run_job("send_permit_reminders")
    run_job("send_permit_reminders")

    assert [row.data for row in fetch_all(Notification)] == expected_data


def test_renewed_permit_gets_its_own_reminder(run_job):
    HelperFactory(profile__work_permit_expires_on=date(2027, 6, 10))
    run_job("send_permit_reminders")
    update_record(fetch_one(HelperProfile), work_permit_expires_on=date(2027, 6, 30))

    run_job("send_permit_reminders")

    assert len(fetch_all(Notification, kind="work_permit_expiring")) == 2
