import re

import pytest

from tests.factories.users import HelperFactory


@pytest.fixture
def helper():
    return HelperFactory(ui_lang="fr")


@pytest.fixture
def message(notify, run_job_after, inbox, helper):
    notify(helper, "profile_approved")
    run_job_after(minutes=10)
    return inbox.messages[0]


@pytest.fixture
def unsubscribe_url(message):
    """Read from the raw header, as a mail provider does: an encoded word would not match."""
    return re.fullmatch(r"<(\S+)>", dict(message.raw_items())["List-Unsubscribe"]).group(1)


@pytest.fixture
def is_subscribed(sign_in, helper):
    return lambda: sign_in(helper).get("/me").json["notifyByMail"]


def test_mail_offers_one_click_unsubscribe(message):
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_body_holds_the_unsubscribe_link(message, unsubscribe_url):
    assert unsubscribe_url in message.get_content().splitlines()


def test_one_click_post_unsubscribes_without_a_session(client, unsubscribe_url, is_subscribed):
    response = client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert response.status_code == 200
    assert is_subscribed() is False


def test_opening_the_unsubscribe_link_only_asks(client, unsubscribe_url, is_subscribed):
    response = client.get(unsubscribe_url)

    assert "<button>Ne plus recevoir ces e-mails</button>" in response.text
    assert is_subscribed() is True


@pytest.mark.parametrize("signature", ["", "0" * 64, "é"])
def test_wrong_signature_is_refused(client, helper, is_subscribed, signature):
    response = client.post(f"/mail/unsubscribe/{helper.id}", query_string={"signature": signature})

    assert response.status_code == 404
    assert is_subscribed() is True


def test_signature_of_another_user_is_refused(client, helper, unsubscribe_url):
    url = unsubscribe_url.replace(str(helper.id), str(HelperFactory().id))

    assert client.post(url).status_code == 404


def test_settings_subscribe_again(client, sign_in, helper, unsubscribe_url, is_subscribed):
    client.post(unsubscribe_url)

    sign_in(helper).patch("/me", json={"notifyByMail": True})

    assert is_subscribed() is True


def test_first_link_leads_into_the_app(client, message):
    url = re.search(r"http\S+", message.get_content()).group()

    assert 'href="waijai://notifications">Ouvrir Waijai' in client.get(url).text


def test_unknown_language_falls_back_to_english(client):
    assert '<html lang="en">' in client.get("/mail/open?lang=xx").text
