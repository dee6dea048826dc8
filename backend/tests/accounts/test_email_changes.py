"""A signed-in user changes her own address."""

from functools import partial

import pytest
from sqlalchemy import delete

from tests.factories.pairs import create_report, save_record
from tests.factories.reports import post_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one, session
from tests.support.exports import export_records
from tests.support.sign_in import (
    EMAIL,
    HELPER_SIGN_UP,
    build_wrong_code,
    change_email,
    get_latest_code,
    obtain_change_code,
    obtain_code,
    sign_up,
    verify_code,
)
from waijai.models.auth_session import AuthSession
from waijai.models.helper_submission import FailedBackgroundCheck
from waijai.models.report import Report
from waijai.models.user import User
from waijai.services.accounts import email_changes
from waijai.services.notifications.mail_subscriptions import build_unsubscribe_url

NEW_EMAIL = "new@example.com"


@pytest.fixture
def helper():
    return HelperFactory(email=EMAIL, ui_lang="fr", google_subject="subject-1")


@pytest.fixture
def helper_client(sign_in, helper):
    return sign_in(helper)


def request_change(client, email=NEW_EMAIL):
    return client.post("/me/email/request", json={"email": email})


def confirm_change(client, code):
    return client.put("/me/email", json={"email": NEW_EMAIL, "code": code})


def test_code_goes_to_the_new_address_in_the_users_language(helper_client, adapters):
    request_change(helper_client, " New@Example.com")

    (mail,) = adapters.mailer.sent_mails
    assert mail.recipient == NEW_EMAIL
    assert mail.subject.endswith("est votre code pour changer d’adresse sur Waijai")


def test_new_address_signs_in_to_the_same_account(client, helper_client, helper):
    change_email(helper_client, NEW_EMAIL)

    response = verify_code(client, obtain_code(client, NEW_EMAIL), NEW_EMAIL)

    assert response.json["me"]["id"] == str(helper.id)


def test_wrong_code_changes_nothing(helper_client):
    code = obtain_change_code(helper_client, NEW_EMAIL)

    response = confirm_change(helper_client, build_wrong_code(code))

    assert get_error(response) == (401, "invalid_code")
    assert fetch_one(User).email == EMAIL


def test_sign_in_code_does_not_change_the_address(client, helper_client):
    response = confirm_change(helper_client, obtain_code(client, NEW_EMAIL))

    assert get_error(response) == (401, "invalid_code")


def test_retry_succeeds_and_tells_the_old_address_once(helper_client, adapters, run_pending_jobs):
    code = obtain_change_code(helper_client, NEW_EMAIL)
    confirm_change(helper_client, code)

    response = confirm_change(helper_client, code)
    run_pending_jobs()

    assert response.json["email"] == NEW_EMAIL
    assert [mail.subject for mail in adapters.mailer.sent_mails if mail.recipient == EMAIL] == [
        "Votre adresse e-mail Waijai a changé"
    ]


def test_address_in_use_returns_409(helper_client):
    FamilyFactory(email=NEW_EMAIL)

    assert get_error(request_change(helper_client)) == (409, "email_taken")


def test_own_address_returns_409(helper_client):
    assert get_error(request_change(helper_client, EMAIL)) == (409, "email_unchanged")


def test_address_taken_after_the_code_was_sent_returns_409(helper_client):
    code = obtain_change_code(helper_client, NEW_EMAIL)
    FamilyFactory(email=NEW_EMAIL)

    assert get_error(confirm_change(helper_client, code)) == (409, "email_taken")


def test_only_one_of_two_concurrent_changes_gets_the_address(sign_in, helper_client):
    code = obtain_change_code(helper_client, NEW_EMAIL)
    clients = [helper_client, sign_in(FamilyFactory())]

    responses = run_in_parallel(*(partial(confirm_change, client, code) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_eleventh_request_of_a_day_returns_429_although_all_were_refused(helper_client):
    FamilyFactory(email=NEW_EMAIL)
    for _ in range(10):
        request_change(helper_client)

    assert get_error(request_change(helper_client)) == (429, "daily_limit")


def test_session_that_ends_during_the_request_changes_nothing(helper_client, monkeypatch):
    code = obtain_change_code(helper_client, NEW_EMAIL)
    compare_code = email_changes.verify_code

    def revoke_then_compare(*arguments):
        session.execute(delete(AuthSession))
        return compare_code(*arguments)

    monkeypatch.setattr(email_changes, "verify_code", revoke_then_compare)

    assert get_error(confirm_change(helper_client, code)) == (401, "invalid_token")
    assert fetch_one(User).email == EMAIL


def test_other_phones_stay_signed_in_and_are_told(helper_client, connect_socket, helper):
    socket = connect_socket(helper)

    change_email(helper_client, NEW_EMAIL)

    assert socket.get_events("me.updated") == [{}]


def test_google_identity_is_unlinked(helper_client):
    change_email(helper_client, NEW_EMAIL)

    assert fetch_one(User).google_subject is None


def test_earlier_sign_in_code_of_the_old_address_finds_no_account(client, helper_client):
    code = obtain_code(client)

    change_email(helper_client, NEW_EMAIL)

    assert get_error(verify_code(client, code)) == (409, "sign_up_required")


def test_earlier_deletion_code_of_the_old_address_deletes_nothing(client, helper_client):
    client.post("/auth/deletion/request", json={"email": EMAIL})
    change_email(helper_client, NEW_EMAIL)

    client.post("/auth/deletion/confirm", json={"email": EMAIL, "code": get_latest_code(client)})

    assert fetch_one(User).status == "active"


def test_unsubscribe_link_in_the_old_mailbox_stops_working(app, client, helper_client, helper):
    with app.app_context():
        url = build_unsubscribe_url(helper.id, EMAIL, "fr")

    change_email(helper_client, NEW_EMAIL)

    assert client.post(url).status_code == 404


def test_address_of_a_deleted_suspended_account_returns_409(sign_in, helper_client):
    sign_in(HelperFactory(email=NEW_EMAIL, suspension_source="admin")).delete("/me")

    assert get_error(change_email(helper_client, NEW_EMAIL)) == (409, "email_unavailable")


def test_used_free_views_follow_a_deleted_account_to_its_former_address(client, sign_in):
    family_client = sign_in(FamilyFactory(email=EMAIL, profile__free_views_used=5))
    change_email(family_client, NEW_EMAIL)
    family_client.delete("/me")

    assert sign_up(client).json["me"]["family"]["freeViewsLeft"] == 0


def test_filed_report_is_not_disclosed_to_the_former_address(client, sign_in, helper_client):
    post_report(helper_client, FamilyFactory(), details="He keeps my passport")
    change_email(helper_client, NEW_EMAIL)
    helper_client.delete("/me")

    user_id = sign_up(client, details=HELPER_SIGN_UP).json["me"]["id"]

    assert export_records(sign_in(fetch_one(User, id=user_id)))["reports"] == []


def test_filed_report_follows_a_deleted_account_to_its_last_address(client, helper_client):
    post_report(helper_client, FamilyFactory())
    change_email(helper_client, NEW_EMAIL)
    helper_client.delete("/me")
    sign_up(client, EMAIL, HELPER_SIGN_UP)

    user_id = sign_up(client, NEW_EMAIL, HELPER_SIGN_UP).json["me"]["id"]

    assert str(fetch_one(Report).reporter_id) == user_id


def test_deleted_reporter_who_signs_up_at_the_former_address_counts_once(client, sign_in):
    target = HelperFactory()
    create_report(FamilyFactory(), target)
    family_client = sign_in(FamilyFactory(email=EMAIL))
    post_report(family_client, target)
    change_email(family_client, NEW_EMAIL)
    family_client.delete("/me")
    user_id = sign_up(client).json["me"]["id"]

    assert post_report(sign_in(fetch_one(User, id=user_id)), target).status_code == 204

    assert fetch_one(User, id=target.id).status == "active"


def test_new_account_at_the_former_address_takes_nothing_from_a_live_one(client, sign_in):
    change_email(sign_in(FamilyFactory(email=EMAIL, profile__free_views_used=5)), NEW_EMAIL)

    assert sign_up(client).json["me"]["family"]["freeViewsLeft"] == 5


def test_mailbox_with_two_failed_checks_can_sign_up(client, sign_in):
    for email in (EMAIL, EMAIL.replace("@", "+1@")):
        helper = HelperFactory(email=email)
        save_record(FailedBackgroundCheck(user_id=helper.id))
        sign_in(helper).delete("/me")

    user_id = sign_up(client, details=HELPER_SIGN_UP).json["me"]["id"]

    assert len(fetch_all(FailedBackgroundCheck, user_id=user_id)) == 1


def test_reporter_who_changes_address_and_signs_up_again_counts_once(sign_in):
    target = HelperFactory()
    create_report(FamilyFactory(), target)
    family_client = sign_in(FamilyFactory(email=EMAIL))
    post_report(family_client, target)
    change_email(family_client, NEW_EMAIL)

    post_report(sign_in(FamilyFactory(email=EMAIL)), target)

    assert fetch_one(User, id=target.id).status == "active"
