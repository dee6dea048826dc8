"""Families are told of the name check. tests/upgrade covers an approval without one."""

import pytest

from tests.factories.media import create_helper_with_media
from tests.factories.users import SubscriberFactory
from tests.support.reviews import approve_helper


@pytest.fixture
def helper(app):
    return create_helper_with_media(app, verify_status="pending")


def get_checks(sign_in, helper):
    return sign_in(SubscriberFactory()).put(f"/profile-views/{helper.id}").json["helper"]["checks"]


def test_family_sees_the_name_check(admin_client, sign_in, helper):
    approve_helper(admin_client, helper)

    assert get_checks(sign_in, helper)["isNameMatched"] is True


def test_approval_without_the_name_check_returns_422(admin_client, helper):
    assert approve_helper(admin_client, helper, isNameMatched=None).status_code == 422
