"""Families are told of a name check only if the approval made one."""

import pytest

from tests.factories.media import create_helper_with_media
from tests.factories.users import SubscriberFactory
from tests.support.media import resubmit_profile
from tests.support.reviews import approve_helper


@pytest.fixture
def helper(app):
    return create_helper_with_media(app, verify_status="pending")


def get_checks(sign_in, helper):
    return sign_in(SubscriberFactory()).put(f"/profile-views/{helper.id}").json["helper"]["checks"]


def test_family_sees_the_name_check(admin_client, sign_in, helper):
    approve_helper(admin_client, helper)

    assert get_checks(sign_in, helper)["isNameMatched"] is True


def test_new_name_that_is_approved_without_the_check_claims_none(admin_client, sign_in, helper):
    approve_helper(admin_client, helper)
    resubmit_profile(sign_in(helper), displayName="Malee", isReviewConfirmed=True)

    approve_helper(admin_client, helper, submissionNumber=2, isNameMatched=None)

    assert get_checks(sign_in, helper)["isNameMatched"] is False


def test_approval_with_a_failed_name_check_returns_422(admin_client, helper):
    assert approve_helper(admin_client, helper, isNameMatched=False).status_code == 422
