"""Steps of the emailed-code flows."""

EMAIL = "anna@example.com"
FAMILY_SIGN_UP = {"role": "family", "uiLang": "fr", "chatLang": "de", "hasAcceptedTerms": True}
HELPER_SIGN_UP = FAMILY_SIGN_UP | {"role": "helper"}


def request_code(client, email=EMAIL, ip_address="127.0.0.1", **fields):
    return client.post(
        "/auth/email/request",
        json={"email": email, **fields},
        environ_base={"REMOTE_ADDR": ip_address},
    )


def get_latest_code(client, email=EMAIL):
    return client.application.extensions["adapters"].mailer.find_latest_code(email)


def obtain_code(client, email=EMAIL):
    assert request_code(client, email).status_code == 204
    return get_latest_code(client, email)


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/email/verify", json={"email": email, "code": code, **fields})


def sign_up(client, email=EMAIL, details=FAMILY_SIGN_UP):
    return verify_code(client, obtain_code(client, email), email, signUp=details)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def obtain_change_code(client, email):
    assert client.post("/me/email/request", json={"email": email}).status_code == 204
    return get_latest_code(client, email)


def change_email(client, email):
    return client.put("/me/email", json={"email": email, "code": obtain_change_code(client, email)})
