import re
from typing import get_args
from unittest.mock import Mock

import pytest

from tests.factories.users import FamilyFactory
from tests.support.database import fetch_one
from tests.support.sign_in import EMAIL, build_wrong_code, get_latest_code
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.enums import UiLanguage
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


def fetch_page_outline(client, page_name, language):
    """Return the tags, link targets and numbers of the page, without the translation notice."""
    page = client.get(f"/legal/{page_name}?lang={language}").text
    page = re.sub(r'<p class="translation-notice".*?</p>', "", page, flags=re.DOTALL)
    return re.findall(r'<\w+|href="[^"?]+|\d+', page)


@pytest.mark.parametrize("page_name", ["terms", "privacy", "contact"])
@pytest.mark.parametrize("language", [code for code in get_args(UiLanguage) if code != "en"])
def test_translation_has_the_outline_of_the_english_page(client, page_name, language):
    expected_outline = fetch_page_outline(client, page_name, "en")

    assert fetch_page_outline(client, page_name, language) == expected_outline


def test_translation_is_marked_as_made_by_a_model(client):
    assert "traduite par un modèle d’IA" in client.get("/legal/terms?lang=fr").text


def test_english_page_has_no_translation_notice(client):
    assert "translation-notice" not in client.get("/legal/terms").text


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [("", "利用規約"), ("?lang=zh", "使用条款"), ("?lang=../base", "利用規約")],
)
def test_supported_lang_parameter_overrides_the_browser_language(client, query, expected_title):
    response = client.get(f"/legal/terms{query}", headers={"Accept-Language": "ja-JP"})

    assert f"<h1>{expected_title}</h1>" in response.text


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
