"""The google-auth adapter, with locally signed tokens and a local certificate server."""

import time
from email.utils import formatdate

import pytest
from google.auth import crypt, jwt

from tests.support.certificates import generate_certificate
from waijai.adapters.google_tokens import GoogleAuthTokenVerifier
from waijai.adapters.interfaces import AdapterUnavailableError, GoogleIdentity

CERTIFICATE, PRIVATE_KEY = generate_certificate()
CLIENT_IDS = ["android-client", "ios-client"]


def sign_token(private_key=PRIVATE_KEY, age_seconds=0, **overrides):
    issued_at = int(time.time()) - age_seconds
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1234",
        "email": "anna@example.com",
        "email_verified": True,
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    signer = crypt.RSASigner.from_string(private_key, key_id="key-1")
    return jwt.encode(signer, claims | overrides).decode()


@pytest.fixture
def verifier(httpserver):
    headers = {"Cache-Control": "public, max-age=3600", "Date": formatdate(usegmt=True)}
    httpserver.expect_request("/certs").respond_with_json({"key-1": CERTIFICATE}, headers=headers)
    return GoogleAuthTokenVerifier(CLIENT_IDS, httpserver.url_for("/certs"))


def test_valid_token_returns_its_identity(verifier):
    identity = verifier.verify_token(sign_token(hd="example.com"))

    assert identity == GoogleIdentity("1234", "anna@example.com", True, "example.com")


def test_unverified_email_is_reported(verifier):
    assert not verifier.verify_token(sign_token(email_verified=False)).is_email_verified


def test_small_clock_skew_is_accepted(verifier):
    assert verifier.verify_token(sign_token(age_seconds=-8)) is not None


@pytest.mark.parametrize(
    "overrides", [{"aud": "other-client"}, {"iss": "https://example.com"}, {"age_seconds": 3700}]
)
def test_token_with_an_invalid_claim_is_refused(verifier, overrides):
    assert verifier.verify_token(sign_token(**overrides)) is None


def test_token_signed_with_another_key_is_refused(verifier):
    _, other_key = generate_certificate()

    assert verifier.verify_token(sign_token(other_key)) is None


@pytest.mark.parametrize("token", ["token", "a.b.c", "e30.e30.", "W10.W10.", "ก.ข.ค"])
def test_malformed_token_is_refused(verifier, token):
    assert verifier.verify_token(token) is None


def test_certificates_are_fetched_once(verifier, httpserver):
    verifier.verify_token(sign_token())
    verifier.verify_token(sign_token())

    assert len(httpserver.log) == 1


@pytest.mark.parametrize("status", [200, 500])
def test_unusable_certificate_response_raises(httpserver, status):
    httpserver.expect_request("/certs").respond_with_data("<html>", status=status)
    verifier = GoogleAuthTokenVerifier(CLIENT_IDS, httpserver.url_for("/certs"))

    with pytest.raises(AdapterUnavailableError):
        verifier.verify_token(sign_token())


def test_verifier_without_client_ids_raises(httpserver):
    with pytest.raises(AdapterUnavailableError, match="google_client_ids"):
        GoogleAuthTokenVerifier([], httpserver.url_for("/certs")).verify_token(sign_token())
