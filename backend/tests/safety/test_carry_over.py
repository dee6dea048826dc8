"""Reports follow an email address from a deleted account to a new one."""

import pytest

from tests.factories.pairs import create_report
from tests.factories.reports import post_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_one
from tests.support.sign_in import EMAIL, FAMILY_SIGN_UP, HELPER_SIGN_UP, sign_up
from waijai.clock import get_current_time
from waijai.models.report import Report
from waijai.models.user import User


@pytest.fixture
def sign_up_again(client, sign_in, time_machine):
    """Delete the account of EMAIL, and return the new one."""

    def replace_account(details):
        sign_in(fetch_one(User, email=EMAIL)).delete("/me")
        # This passes the interval between two codes.
        time_machine.move_to(get_current_time().timestamp() + 60)
        sign_up(client, details=details)
        return fetch_one(User, email=EMAIL)

    return replace_account


def test_three_accounts_of_one_address_suspend_nobody(sign_in, sign_up_again):
    helper = HelperFactory()
    post_report(sign_in(FamilyFactory(email=EMAIL)), helper)

    for _ in range(2):
        post_report(sign_in(sign_up_again(FAMILY_SIGN_UP)), helper)

    assert fetch_one(User, id=helper.id).status == "active"


def test_dismissed_reporter_does_not_count_again_from_a_new_account(sign_in, sign_up_again):
    helper = HelperFactory()
    create_report(FamilyFactory(email=EMAIL), helper, status="dismissed")
    for family in FamilyFactory.create_batch(2):
        create_report(family, helper)

    post_report(sign_in(sign_up_again(FAMILY_SIGN_UP)), helper)

    assert fetch_one(User, id=helper.id).status == "active"


def test_closed_report_follows_its_target(sign_up_again):
    create_report(FamilyFactory(), HelperFactory(email=EMAIL), status="actioned", decision="warn")

    new_helper = sign_up_again(HELPER_SIGN_UP)

    assert fetch_one(Report).target_user_id == new_helper.id


@pytest.mark.parametrize(("details", "expected_count"), [(FAMILY_SIGN_UP, 1), (HELPER_SIGN_UP, 0)])
def test_target_stays_hidden_from_a_new_account_of_the_same_role(
    sign_in, sign_up_again, details, expected_count
):
    create_report(FamilyFactory(email=EMAIL), HelperFactory())

    client = sign_in(sign_up_again(details))

    assert len(client.get("/restricted-users").json["items"]) == expected_count


def test_reporter_does_not_see_the_name_of_the_targets_next_account(sign_in, sign_up_again):
    client = sign_in(HelperFactory())
    post_report(client, FamilyFactory(email=EMAIL))
    profile = {"displayName": "I see you", "district": "1004"}

    sign_in(sign_up_again(FAMILY_SIGN_UP)).put("/me/family-profile", json=profile)

    assert client.get("/restricted-users").json["items"][0]["user"]["displayName"] is None
