"""Deletion by emailed code, and what a new account with the same address inherits."""

import pytest

from tests.factories.pairs import create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_one, update_record
from tests.support.sign_in import (
    EMAIL,
    HELPER_SIGN_UP,
    get_latest_code,
    obtain_code,
    sign_up,
)
from waijai.models.report import Report
from waijai.models.user import User


def confirm_deletion(client, code):
    return client.post("/auth/deletion/confirm", json={"email": EMAIL, "code": code})


def delete_by_code(client):
    client.post("/auth/deletion/request", json={"email": EMAIL})
    return confirm_deletion(client, get_latest_code(client))


def create_suspended_helper(source):
    return HelperFactory(email=EMAIL, status="suspended", suspension_source=source)


def test_suspended_user_deletes_the_account(client):
    helper = create_suspended_helper("admin")

    assert delete_by_code(client).json == {"userId": str(helper.id)}
    assert fetch_one(User).status == "deleted"
    assert fetch_one(User).email is None


def test_unknown_address_deletes_nothing(client):
    assert delete_by_code(client).json == {"userId": None}


def test_sign_in_code_does_not_delete(client):
    FamilyFactory(email=EMAIL)

    assert get_error(confirm_deletion(client, obtain_code(client))) == (401, "invalid_code")


def test_address_can_sign_up_again_with_another_role(client):
    family = FamilyFactory(email=EMAIL)
    delete_by_code(client)

    me = sign_up(client, details=HELPER_SIGN_UP).json["me"]

    assert me["role"] == "helper"
    assert me["id"] != str(family.id)


def test_used_free_views_carry_over_an_intermediate_helper_account(client):
    FamilyFactory(email=EMAIL, profile__free_views_used=4)
    delete_by_code(client)
    sign_up(client, details=HELPER_SIGN_UP)
    delete_by_code(client)

    assert sign_up(client).json["me"]["family"]["freeViewsLeft"] == 1


@pytest.mark.parametrize("status", ["open", "dismissed"])
def test_open_and_closed_reports_carry_over(client, status):
    create_report(FamilyFactory(), HelperFactory(email=EMAIL), status=status)
    delete_by_code(client)

    new_user_id = sign_up(client).json["me"]["id"]

    assert str(fetch_one(Report).target_user_id) == new_user_id


def test_admin_suspension_carries_over(client):
    create_suspended_helper("admin")
    delete_by_code(client)

    assert get_error(sign_up(client)) == (403, "account_suspended")
    assert fetch_one(User, email=EMAIL).suspension_source == "admin"


@pytest.mark.parametrize(("report_status", "expected_status"), [("open", 403), ("dismissed", 200)])
def test_automatic_suspension_carries_over_with_open_reports(
    client, report_status, expected_status
):
    create_report(FamilyFactory(), create_suspended_helper("automatic"), status=report_status)
    delete_by_code(client)

    assert sign_up(client).status_code == expected_status


def test_lifted_suspension_does_not_return(client):
    create_suspended_helper("admin")
    delete_by_code(client)
    sign_up(client)
    update_record(fetch_one(User, email=EMAIL), status="active", suspension_source=None)
    delete_by_code(client)

    assert sign_up(client).status_code == 200
