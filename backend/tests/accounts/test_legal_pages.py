from unittest.mock import Mock

import pytest

from tests.factories.users import FamilyFactory
from tests.support.database import fetch_one
from tests.support.sign_in import EMAIL, build_wrong_code, get_latest_code
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.models.user import User


def submit_email(client, email=EMAIL, **options):
    return client.post("/legal/delete-account", data={"email": email}, **options)


def submit_code(client, code):
    return client.post("/legal/delete-account/confirm", data={"email": EMAIL, "code": code})


@pytest.mark.parametrize("page_name", ["terms", "privacy", "contact", "delete-account"])
def test_page_names_the_operator(client, page_name):
    response = client.get(f"/legal/{page_name}")

    assert response.status_code == 200
    assert response.mimetype == "text/html"
    assert "Waijai (development)" in response.text


def test_contact_page_links_the_operator_email(client):
    assert "mailto:support@example.com" in client.get("/legal/contact").text


def test_stylesheet_is_served(client):
    assert client.get("/static/legal.css").status_code == 200


def test_deletion_page_deletes_with_the_emailed_code(client):
    FamilyFactory(email=EMAIL)
    submit_email(client)

    response = submit_code(client, get_latest_code(client))

    assert "Your account is deleted" in response.text
    assert fetch_one(User).status == "deleted"


def test_deletion_page_refuses_a_wrong_code(client):
    FamilyFactory(email=EMAIL)
    submit_email(client)

    response = submit_code(client, build_wrong_code(get_latest_code(client)))

    assert "That code is wrong or has expired." in response.text
    assert fetch_one(User).status == "active"


def test_repeated_submission_still_asks_for_the_code(client):
    submit_email(client)

    assert "Enter the 6-digit code" in submit_email(client).text


def test_mail_is_in_the_browser_language(client, adapters):
    submit_email(client, headers={"Accept-Language": "th-TH,th;q=0.9,en;q=0.8"})

    assert "ลบบัญชี" in adapters.mailer.sent_mails[0].subject


def test_malformed_email_is_shown_escaped(client):
    response = submit_email(client, '"><b>')

    assert "Enter a valid email address." in response.text
    assert "<b>" not in response.text


def test_mail_failure_is_shown(client, replace_adapters):
    replace_adapters(mailer=Mock(send_mail=Mock(side_effect=AdapterUnavailableError)))

    assert "We couldn’t send the email." in submit_email(client).text
