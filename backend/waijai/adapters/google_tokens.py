"""`GoogleTokenVerifier` with google-auth."""

import json
from typing import Any

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token as google_id_token

from waijai.adapters.interfaces import AdapterUnavailableError, GoogleIdentity

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 10
REQUEST_TIMEOUT_SECONDS = 5


class TimeoutSession(requests.Session):
    """Replaces google-auth's timeout of 120 s."""

    def request(self, *arguments: Any, **options: Any) -> requests.Response:
        options["timeout"] = REQUEST_TIMEOUT_SECONDS
        return super().request(*arguments, **options)


class GoogleAuthTokenVerifier:
    def __init__(
        self, client_ids: list[str], certificates_url: str = GOOGLE_CERTIFICATES_URL
    ) -> None:
        self._client_ids = client_ids
        self._certificates_url = certificates_url
        # The certificates are cached for as long as their Cache-Control header allows.
        self._transport = Request(CacheControl(TimeoutSession()))

    def verify_token(self, id_token: str) -> GoogleIdentity | None:
        if not self._client_ids:
            raise AdapterUnavailableError("google_client_ids is empty")
        try:
            claims = google_id_token.verify_token(
                id_token,
                self._transport,
                audience=self._client_ids,
                certs_url=self._certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (TransportError, json.JSONDecodeError) as error:
            raise AdapterUnavailableError("Google's certificates are unavailable") from error
        except ValueError:
            return None
        if claims.get("iss") not in GOOGLE_ISSUERS or "email" not in claims:
            return None
        return GoogleIdentity(
            subject=claims["sub"],
            email=claims["email"],
            is_email_verified=claims.get("email_verified") is True,
            hosted_domain=claims.get("hd"),
        )
