from waijai.adapters.interfaces import GoogleIdentity

TOKEN_PREFIX = "test-google:"


class FakeGoogleTokenVerifier:
    """Accepts "test-google:<email>" as a verified identity. Google hosts example.com."""

    def verify_token(self, id_token: str) -> GoogleIdentity | None:
        if not id_token.startswith(TOKEN_PREFIX):
            return None
        email = id_token.removeprefix(TOKEN_PREFIX)
        hosted_domain = "example.com" if email.endswith("@example.com") else None
        return GoogleIdentity(
            subject=id_token, email=email, is_email_verified=True, hosted_domain=hosted_domain
        )
