"""A suspended user's appeal, and the answer by mail."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.support import send_support_message, send_support_photo
from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all, update_record
from tests.support.sign_in import EMAIL, get_latest_code, obtain_code, verify_code
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.clock import get_current_time
from waijai.models.auth_session import AuthSession
from waijai.models.support import SupportMessage


@pytest.fixture
def helper():
    return HelperFactory(
        email=EMAIL, ui_lang="fr", chat_lang="lo", status="suspended", suspension_source="admin"
    )


@pytest.fixture
def send_mails(adapters, run_job):
    """Run the job, and return the body of every mail so far."""

    def run_mail_job():
        run_job("send_appeal_mails")
        return [mail.body for mail in adapters.mailer.sent_mails]

    return run_mail_job


def obtain_appeal_code(client):
    client.post("/auth/appeal/request", json={"email": EMAIL})
    return get_latest_code(client)


def post_appeal(client, code, **values):
    body = {"email": EMAIL, "code": code, "clientId": uuid4(), "text": "It was not me"} | values
    return client.post("/auth/appeal/confirm", json=body)


def test_appeal_reaches_the_inbox(helper, client, admin_client):
    post_appeal(client, obtain_appeal_code(client))

    (conversation,) = admin_client.get("/admin/support").json["items"]
    assert conversation["lastMessage"]["text"] == "It was not me"
    assert conversation["isUserSuspended"] is True


def test_appeal_creates_no_session(helper, client):
    assert post_appeal(client, obtain_appeal_code(client)).data == b""
    assert fetch_all(AuthSession) == []


def test_code_sends_one_appeal(helper, client):
    code = obtain_appeal_code(client)
    post_appeal(client, code)

    assert get_error(post_appeal(client, code)) == (401, "invalid_code")


def test_retry_succeeds_and_stores_one_message(helper, client):
    code, client_id = obtain_appeal_code(client), uuid4()
    post_appeal(client, code, clientId=client_id)

    assert post_appeal(client, code, clientId=client_id).status_code == 204
    assert len(fetch_all(SupportMessage)) == 1


def test_known_client_id_does_not_confirm_the_address_of_an_active_user(sign_in, helper, client):
    update_record(helper, status="active")
    message = send_support_message(sign_in(helper), helper)

    response = post_appeal(client, "000000", clientId=message["clientId"], text=message["text"])

    assert get_error(response) == (401, "invalid_code")


def test_sign_in_code_does_not_appeal(helper, client):
    assert get_error(post_appeal(client, obtain_code(client))) == (401, "invalid_code")


def test_appeal_code_does_not_sign_in(helper, client):
    update_record(helper, status="active")

    assert get_error(verify_code(client, obtain_appeal_code(client))) == (401, "invalid_code")


def test_active_user_cannot_appeal(helper, client):
    update_record(helper, status="active")

    assert get_error(post_appeal(client, obtain_appeal_code(client))) == (409, "not_suspended")


def test_unknown_address_cannot_appeal(client):
    assert get_error(post_appeal(client, obtain_appeal_code(client))) == (409, "not_suspended")


def test_answer_is_mailed_once_with_its_translation(helper, admin_client, send_mails):
    send_support_message(admin_client, helper, "We are checking")
    send_mails()

    assert send_mails() == [
        "[lo] We are checking\n\n"
        "Ceci est une traduction par IA. L’original :\nWe are checking\n\n"
        "Pour répondre, connectez-vous à Waijai et touchez « Contester »."
    ]


def test_photo_is_mailed_as_a_symbol(helper, admin_client, send_mails):
    send_support_photo(admin_client, helper)

    assert send_mails()[0].startswith("📷\n\nPour répondre")


def test_active_user_gets_no_text_by_mail(helper, admin_client, send_mails):
    update_record(helper, status="active")
    send_support_message(admin_client, helper)

    assert send_mails() == []


def test_mail_waits_for_the_translator(helper, admin_client, adapters, send_mails):
    send_support_message(admin_client, helper)
    adapters.translator.is_failing = True

    assert send_mails() == []


def test_original_is_mailed_after_the_translation_timeout(
    helper, admin_client, adapters, send_mails, time_machine
):
    send_support_message(admin_client, helper, "We are checking")
    adapters.translator.is_failing = True
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert send_mails()[0].startswith("We are checking\n\nPour répondre")


def test_failed_mail_is_sent_by_the_next_run(helper, admin_client, adapters, send_mails):
    def refuse_mail(*_arguments):
        raise AdapterUnavailableError("the mail server is down")

    send_support_message(admin_client, helper)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(adapters.mailer, "send_mail", refuse_mail)
        send_mails()

    assert len(send_mails()) == 1
