from functools import partial
from unittest.mock import Mock

import pytest

from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one
from tests.support.sign_in import (
    EMAIL,
    FAMILY_SIGN_UP,
    HELPER_SIGN_UP,
    build_wrong_code,
    get_latest_code,
    obtain_code,
    request_code,
    sign_up,
    verify_code,
)
from waijai.adapters.interfaces import AdapterUnavailableError, GoogleIdentity
from waijai.cli import create_admin
from waijai.models.user import User

GMAIL = "anna@gmail.com"


@pytest.fixture
def set_google_identity(replace_adapters):
    def set_identity(email, *, is_email_verified=True, hosted_domain=None):
        identity = GoogleIdentity("subject-1", email, is_email_verified, hosted_domain)
        replace_adapters(google_token_verifier=Mock(verify_token=lambda _: identity))

    return set_identity


def sign_in_with_google(client, **fields):
    return client.post("/auth/google", json={"idToken": "id-token", **fields})


def test_family_sign_up_stores_its_choices(client):
    me = sign_up(client).json["me"]

    assert me["role"] == "family"
    assert me["uiLang"] == "fr"
    assert me["chatLang"] == "de"
    assert me["family"]["displayName"] is None
    assert me["family"]["freeViewsLeft"] == 5


def test_helper_sign_up_starts_a_draft_profile(client):
    assert sign_up(client, details=HELPER_SIGN_UP).json["me"]["helper"]["verifyStatus"] == "draft"


def test_sign_up_records_acceptance_of_the_terms(client):
    sign_up(client)

    assert fetch_one(User).terms_accepted_at is not None


@pytest.mark.parametrize("override", [{"role": "admin"}, {"hasAcceptedTerms": False}])
def test_invalid_sign_up_returns_422(client, override):
    assert sign_up(client, details=FAMILY_SIGN_UP | override).status_code == 422


def test_returned_token_authenticates(client):
    token = sign_up(client).json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json["email"] == EMAIL


def test_email_is_trimmed_and_case_insensitive(client):
    family = FamilyFactory(email=EMAIL)
    request_code(client, " Anna@Example.com ")

    response = verify_code(client, get_latest_code(client), "ANNA@example.COM")

    assert response.json["me"]["id"] == str(family.id)


def test_role_is_fixed_at_sign_up(client):
    HelperFactory(email=EMAIL)

    assert sign_up(client, details=FAMILY_SIGN_UP).json["me"]["role"] == "helper"


def test_unknown_email_without_sign_up_returns_409(client):
    assert get_error(verify_code(client, obtain_code(client))) == (409, "sign_up_required")


def test_code_stays_valid_after_sign_up_required_on_the_last_attempt(client):
    code = obtain_code(client)
    for _ in range(4):
        verify_code(client, build_wrong_code(code))
    verify_code(client, code)

    assert verify_code(client, code, signUp=FAMILY_SIGN_UP).status_code == 200


def test_suspended_user_cannot_sign_in(client):
    FamilyFactory(email=EMAIL, status="suspended")

    assert get_error(verify_code(client, obtain_code(client))) == (403, "account_suspended")


def test_google_sign_up_creates_an_account(client, set_google_identity):
    set_google_identity("Anna@gmail.com")

    assert sign_in_with_google(client, signUp=FAMILY_SIGN_UP).json["me"]["email"] == GMAIL


def test_concurrent_google_sign_ups_create_one_account(app, set_google_identity):
    set_google_identity(GMAIL)
    requests = [
        partial(sign_in_with_google, app.test_client(), signUp=FAMILY_SIGN_UP) for _ in range(3)
    ]

    responses = run_in_parallel(*requests)

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert len(fetch_all(User)) == 1


def test_google_identity_is_its_subject(client, set_google_identity):
    family = FamilyFactory(google_subject="subject-1")
    set_google_identity("renamed@example.org")

    assert sign_in_with_google(client).json["me"]["id"] == str(family.id)


@pytest.mark.parametrize(("email", "hosted_domain"), [(GMAIL, None), (EMAIL, "example.com")])
def test_google_hosted_address_joins_its_account(client, set_google_identity, email, hosted_domain):
    family = FamilyFactory(email=email)
    set_google_identity(email, hosted_domain=hosted_domain)

    assert sign_in_with_google(client).json["me"]["id"] == str(family.id)


@pytest.mark.parametrize(("email", "is_email_verified"), [(GMAIL, False), (EMAIL, True)])
def test_other_google_address_needs_a_code(client, set_google_identity, email, is_email_verified):
    FamilyFactory(email=email)
    set_google_identity(email, is_email_verified=is_email_verified)

    response = sign_in_with_google(client)

    assert get_error(response) == (409, "email_confirmation_required")
    assert response.json["error"]["details"] == {"email": email}


def test_code_links_the_google_identity(client, set_google_identity):
    family = FamilyFactory(email=EMAIL)
    set_google_identity(EMAIL)

    verify_code(client, obtain_code(client), googleIdToken="id-token")

    assert sign_in_with_google(client).json["me"]["id"] == str(family.id)


def test_code_does_not_link_a_google_identity_of_another_address(client, set_google_identity):
    FamilyFactory(email=EMAIL)
    set_google_identity("other@example.com")

    response = verify_code(client, obtain_code(client), googleIdToken="id-token")

    assert get_error(response) == (401, "invalid_google_token")


def test_invalid_google_token_returns_401(client):
    assert get_error(sign_in_with_google(client)) == (401, "invalid_google_token")


def test_unreachable_google_returns_503(client, replace_adapters):
    verify_token = Mock(side_effect=AdapterUnavailableError("timeout"))
    replace_adapters(google_token_verifier=Mock(verify_token=verify_token))

    assert get_error(sign_in_with_google(client)) == (503, "google_unavailable")


def test_created_admin_signs_in_by_code(app, client):
    app.test_cli_runner().invoke(create_admin, ["Anna@example.com"])

    assert verify_code(client, obtain_code(client)).json["me"]["role"] == "admin"


def test_create_admin_refuses_an_existing_account(app):
    FamilyFactory(email=EMAIL)

    result = app.test_cli_runner().invoke(create_admin, [EMAIL])

    assert result.exit_code == 1
    assert fetch_one(User).role == "family"


def test_create_admin_refuses_a_malformed_email(app):
    result = app.test_cli_runner().invoke(create_admin, ["anna"])

    assert "'anna' is not an email address" in result.output
