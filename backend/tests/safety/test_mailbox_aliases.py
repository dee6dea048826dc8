"""Addresses that reach one mailbox are one reporter."""

import pytest

from tests.factories.pairs import create_report
from tests.factories.reports import post_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_one
from tests.support.sign_in import EMAIL, HELPER_SIGN_UP, sign_up
from waijai.models.user import User
from waijai.services.common.keyed_hashes import compute_keyed_hash

ALIAS = EMAIL.replace("@", "+1@")


@pytest.fixture
def helper():
    """A helper whom two more reporters would suspend."""
    helper = HelperFactory()
    create_report(FamilyFactory(), helper)
    return helper


@pytest.mark.parametrize(
    ("emails", "expected_status"),
    [
        (["ann+1@example.com", "ann+2@example.com"], "active"),
        (["a.nn@gmail.com", "an.n+x@googlemail.com"], "active"),
        (["a.nn@example.com", "an.n@example.com"], "suspended"),
        (["ann@example.com", "ann@example.org"], "suspended"),
    ],
)
def test_only_distinct_mailboxes_suspend(sign_in, helper, emails, expected_status):
    for email in emails:
        post_report(sign_in(FamilyFactory(email=email)), helper)

    assert fetch_one(User, id=helper.id).status == expected_status


def test_alias_of_a_deleted_reporter_does_not_count(sign_in, helper):
    client = sign_in(FamilyFactory(email="ann+1@example.com"))
    post_report(client, helper)
    client.delete("/me")

    post_report(sign_in(FamilyFactory(email="ann+2@example.com")), helper)

    assert fetch_one(User, id=helper.id).status == "active"


def test_report_from_an_alias_still_hides_the_target(sign_in, helper):
    create_report(FamilyFactory(email=EMAIL), helper)
    client = sign_in(FamilyFactory(email=ALIAS))

    post_report(client, helper)

    assert client.get("/feed").json["items"] == []


def test_suspension_follows_a_deleted_account_to_an_alias(client, sign_in):
    sign_in(HelperFactory(email=ALIAS, suspension_source="admin")).delete("/me")

    sign_up(client, details=HELPER_SIGN_UP)

    assert fetch_one(User, email=EMAIL).status == "suspended"


def test_suspension_follows_the_stored_hash_of_an_exact_alias(app, client):
    with app.app_context():
        email_hash = compute_keyed_hash("email", ALIAS)
    HelperFactory(email=None, email_hash=email_hash, status="deleted", suspension_source="admin")

    sign_up(client, email=ALIAS, details=HELPER_SIGN_UP)

    assert fetch_one(User, email=ALIAS).status == "suspended"
