"""What the reviewer sees of earlier submissions."""

import pytest

from tests.factories.media import create_helper_with_media
from tests.support.database import fetch_all
from tests.support.media import resubmit_profile
from tests.support.reviews import approve_helper, reject_helper
from waijai.extensions import db
from waijai.models.helper_submission import HelperSubmission
from waijai.services.accounts.carry_over import carry_over_deleted_accounts


@pytest.fixture
def helper(app, admin_client, time_machine):
    """A helper who failed her background check."""
    time_machine.move_to("2027-01-08T03:00:00Z", tick=False)
    helper = create_helper_with_media(app, verify_status="pending")
    reject_helper(admin_client, helper, reason="background_check_failed", note="Theft in 2024")
    return helper


def get_review(admin_client, helper):
    return admin_client.get(f"/admin/reviews/{helper.id}").json


def test_resubmission_keeps_the_earlier_decision(admin_client, sign_in, helper):
    resubmit_profile(sign_in(helper))

    assert get_review(admin_client, helper)["decisions"] == [
        {
            "submissionNumber": 1,
            "status": "rejected",
            "decidedAt": "2027-01-08T03:00:00Z",
            "adminEmail": "reviewer@example.com",
            "rejectionReason": "background_check_failed",
            "note": "Theft in 2024",
            "backgroundCheckedOn": None,
            "workPermitExpiresOn": None,
        }
    ]


def test_review_has_the_values_of_the_last_decided_submission(admin_client, sign_in, helper):
    resubmit_profile(sign_in(helper), displayName="Malee")
    resubmit_profile(sign_in(helper), displayName="May")

    assert get_review(admin_client, helper)["previousValues"]["displayName"] == "Mali"


def test_revision_is_compared_with_the_approved_submission(app, admin_client, sign_in):
    helper = create_helper_with_media(app)
    resubmit_profile(sign_in(helper), displayName="Malee", isReviewConfirmed=True)
    reject_helper(admin_client, helper, submissionNumber=2)
    resubmit_profile(sign_in(helper), isReviewConfirmed=True)

    assert get_review(admin_client, helper)["previousValues"]["displayName"] == "Mali"


def test_failed_check_carries_to_a_new_account(app, admin_client, sign_in, helper):
    sign_in(helper).delete("/me")
    new_helper = create_helper_with_media(app, verify_status="pending")

    with app.app_context():
        carry_over_deleted_accounts(new_helper, helper.email)
        db.session.commit()

    assert get_review(admin_client, new_helper)["backgroundCheckFailedAt"] == "2027-01-08T03:00:00Z"


@pytest.mark.usefixtures("helper")
def test_failed_check_does_not_mark_another_address(app, admin_client):
    other_helper = create_helper_with_media(app, verify_status="pending")

    assert get_review(admin_client, other_helper)["backgroundCheckFailedAt"] is None


def test_approval_clears_the_failed_check(admin_client, sign_in, helper):
    resubmit_profile(sign_in(helper))

    approve_helper(admin_client, helper, submissionNumber=2)

    assert get_review(admin_client, helper)["backgroundCheckFailedAt"] is None


def test_deletion_erases_the_submissions(sign_in, helper):
    sign_in(helper).delete("/me")

    assert fetch_all(HelperSubmission) == []
