"""An admin moves the account of a user who is locked out."""

from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_during_transaction
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.exports import export_text
from tests.support.sign_in import change_email, obtain_code, sign_up, verify_code
from waijai.cli import create_admin
from waijai.clock import get_current_time
from waijai.models.account_mail import AccountMail
from waijai.models.audit_entry import AuditEntry
from waijai.models.email_change import AccountRecovery, FormerMailbox
from waijai.models.user import User

OLD_EMAIL = "old@gmail.com"
NEW_EMAIL = "new@gmail.com"


@pytest.fixture
def helper():
    return HelperFactory(email=OLD_EMAIL)


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory())


@pytest.fixture
def start_recovery(admin_client, helper):
    def put_recovery(email=NEW_EMAIL, user=helper):
        return admin_client.put(f"/admin/users/{user.id}/recovery", json={"email": email})

    return put_recovery


@pytest.fixture
def cancel_recovery(admin_client, helper):
    return lambda: admin_client.delete(f"/admin/users/{helper.id}/recovery")


def sign_in_by_code(client, email=NEW_EMAIL):
    return verify_code(client, obtain_code(client, email), email)


def sign_in_with_google(client, email):
    return client.post("/auth/google", json={"idToken": f"test-google:{email}"})


def list_audit_actions():
    entries = sorted(fetch_all(AuditEntry), key=lambda entry: entry.created_at)
    return [entry.action for entry in entries]


def test_sign_in_at_the_new_address_opens_the_account(client, start_recovery, helper):
    start_recovery()

    me = sign_in_by_code(client).json["me"]

    assert me["id"] == str(helper.id)
    assert me["email"] == NEW_EMAIL


def test_sign_up_at_the_new_address_opens_the_account_too(client, start_recovery, helper):
    start_recovery()

    assert sign_up(client, NEW_EMAIL).json["me"]["id"] == str(helper.id)


def test_start_changes_nothing_until_the_code(sign_in, start_recovery, helper):
    helper_client = sign_in(helper)

    start_recovery()

    assert helper_client.get("/me").json["email"] == OLD_EMAIL


def test_admin_sees_the_pending_recovery(time_machine, admin_client, start_recovery, helper):
    time_machine.move_to("2027-01-11T03:00:00Z", tick=False)
    start_recovery()

    recovery = admin_client.get(f"/admin/users/{helper.id}").json["recovery"]

    assert recovery == {"email": NEW_EMAIL, "expiresAt": "2027-01-13T03:00:00Z"}


def test_start_mails_both_addresses_once_despite_a_retry(
    start_recovery, adapters, run_pending_jobs
):
    start_recovery()
    start_recovery()
    run_pending_jobs()

    assert sorted((mail.recipient, mail.subject) for mail in adapters.mailer.sent_mails) == [
        (NEW_EMAIL, "Get back into your Waijai account"),
        (OLD_EMAIL, "Your Waijai account is about to move to another address"),
    ]


def test_old_address_is_told_of_the_move_but_not_where(
    client, start_recovery, adapters, run_pending_jobs
):
    start_recovery()
    sign_in_by_code(client)
    run_pending_jobs()

    mails = [mail for mail in adapters.mailer.sent_mails if mail.recipient == OLD_EMAIL]
    assert mails[-1].subject == "Your Waijai email address has changed"
    assert not any(NEW_EMAIL in mail.body for mail in mails)


def test_export_does_not_name_the_pending_address(sign_in, start_recovery, helper):
    start_recovery()

    assert NEW_EMAIL not in export_text(sign_in(helper))


def test_completion_ends_earlier_sessions(client, sign_in, start_recovery, helper):
    earlier_client = sign_in(helper)
    start_recovery()

    sign_in_by_code(client)

    assert get_error(earlier_client.get("/me")) == (401, "invalid_token")


def test_completion_ends_earlier_sockets(client, connect_socket, start_recovery, helper):
    socket = connect_socket(helper)
    start_recovery()

    sign_in_by_code(client)

    assert not socket.is_connected()


def test_old_address_no_longer_signs_in(client, start_recovery):
    start_recovery()
    sign_in_by_code(client)

    assert get_error(sign_in_by_code(client, OLD_EMAIL)) == (409, "sign_up_required")


def test_old_google_identity_no_longer_signs_in(client, start_recovery):
    assert sign_in_with_google(client, OLD_EMAIL).status_code == 200
    start_recovery()
    sign_in_by_code(client)

    assert get_error(sign_in_with_google(client, OLD_EMAIL)) == (409, "sign_up_required")


def test_sign_in_at_the_old_address_during_the_move_gets_no_session(client, helper):
    code = obtain_code(client, OLD_EMAIL)
    move = update(User).filter_by(id=helper.id).values(email=NEW_EMAIL)

    (response,) = run_during_transaction(move, lambda: verify_code(client, code, OLD_EMAIL))

    assert get_error(response) == (409, "sign_up_required")


def test_google_sign_in_at_the_new_address_needs_the_code(client, start_recovery):
    start_recovery()

    assert get_error(sign_in_with_google(client, NEW_EMAIL)) == (409, "email_confirmation_required")


def test_old_mailbox_is_not_recorded_as_the_users(client, start_recovery):
    start_recovery()
    sign_in_by_code(client)

    assert fetch_all(FormerMailbox) == []


def test_recovery_outlasts_a_change_of_address_by_an_intruder(
    client, sign_in, start_recovery, helper
):
    start_recovery()
    change_email(sign_in(helper), "intruder@example.com")

    assert sign_in_by_code(client).json["me"]["id"] == str(helper.id)


def test_suspended_user_gets_the_new_address_and_stays_suspended(client, start_recovery, helper):
    update_record(helper, status="suspended")
    start_recovery()

    assert get_error(sign_in_by_code(client)) == (403, "account_suspended")
    assert fetch_one(User, id=helper.id).email == NEW_EMAIL


def test_start_and_completion_are_audited(client, start_recovery):
    start_recovery()
    sign_in_by_code(client)

    assert list_audit_actions() == ["recovery_started", "recovery_completed"]


def test_cancellation_is_audited_once(start_recovery, cancel_recovery):
    start_recovery()
    cancel_recovery()
    cancel_recovery()

    assert list_audit_actions() == ["recovery_started", "recovery_cancelled"]


def test_cancelled_recovery_opens_no_account(client, start_recovery, cancel_recovery):
    start_recovery()
    cancel_recovery()

    assert get_error(sign_in_by_code(client)) == (409, "sign_up_required")


def test_cancellation_during_the_sign_in_wins(client, start_recovery):
    start_recovery()
    code = obtain_code(client, NEW_EMAIL)

    (response,) = run_during_transaction(
        delete(AccountRecovery), lambda: verify_code(client, code, NEW_EMAIL)
    )

    assert get_error(response) == (409, "sign_up_required")


def test_replaced_recovery_opens_no_account(client, start_recovery):
    start_recovery()
    start_recovery("corrected@example.com")

    assert get_error(sign_in_by_code(client)) == (409, "sign_up_required")


def test_expired_recovery_opens_no_account(client, start_recovery, time_machine):
    start_recovery()
    time_machine.move_to(get_current_time() + timedelta(hours=48, seconds=1))

    assert get_error(sign_in_by_code(client)) == (409, "sign_up_required")


def test_address_of_an_expired_recovery_is_free(start_recovery, time_machine):
    start_recovery(user=FamilyFactory())
    time_machine.move_to(get_current_time() + timedelta(hours=49))

    assert start_recovery().status_code == 204


def test_job_deletes_an_expired_recovery(start_recovery, run_job, time_machine):
    start_recovery()
    time_machine.move_to(get_current_time() + timedelta(hours=49))

    run_job("delete_expired_credentials")

    assert fetch_all(AccountRecovery) == []


def test_address_in_use_returns_409(start_recovery):
    FamilyFactory(email=NEW_EMAIL)

    assert get_error(start_recovery()) == (409, "email_taken")


def test_address_of_another_pending_recovery_returns_409(start_recovery):
    start_recovery(user=FamilyFactory())

    assert get_error(start_recovery()) == (409, "email_taken")


def test_admin_cannot_be_created_at_the_pending_address(app, start_recovery):
    start_recovery()

    result = app.test_cli_runner().invoke(create_admin, [NEW_EMAIL])

    assert result.exit_code == 1
    assert fetch_all(User, email=NEW_EMAIL) == []


def test_present_address_returns_409(start_recovery):
    assert get_error(start_recovery(OLD_EMAIL)) == (409, "email_unchanged")


def test_admin_cannot_be_recovered(start_recovery):
    assert start_recovery(user=AdminFactory()).status_code == 404


def test_deletion_erases_the_recovery_and_its_mails(sign_in, start_recovery, helper):
    start_recovery()

    sign_in(helper).delete("/me")

    assert fetch_all(AccountRecovery) == []
    assert fetch_all(AccountMail) == []
