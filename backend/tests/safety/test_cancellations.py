"""What a report, a block or a suspension cancels, and who is told."""

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.interviews import INTERVIEW_TIME, create_interview
from tests.factories.pairs import create_offer, create_report
from tests.factories.reports import post_decision, post_report
from tests.factories.users import AdminFactory, FamilyFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.models.family_profile import FamilyProfile
from waijai.models.interview import Interview
from waijai.models.notification import Notification
from waijai.models.report import Report


@pytest.fixture
def interview(pair):
    return create_interview(
        pair.chat, mode="in_person", status="scheduled", scheduled_at=INTERVIEW_TIME
    )


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory())


@pytest.fixture
def suspend_helper(pair, admin_client):
    return lambda: post_decision(
        admin_client, create_report(FamilyFactory(), pair.helper), "suspend"
    )


@pytest.fixture
def reinstate_helper(pair, admin_client):
    return lambda: admin_client.delete(f"/admin/users/{pair.helper.id}/suspension")


def list_inbox(client):
    return [(item["kind"], item["actor"]) for item in client.get("/notifications").json["items"]]


def list_mails(adapters):
    return [(mail.recipient, mail.subject) for mail in adapters.mailer.sent_mails]


def test_target_cannot_accept_the_reporters_offer(pair):
    offer = create_offer(pair.chat)
    post_report(pair.family_client, pair.helper)

    response = pair.helper_client.post(f"/offers/{offer.id}/accept")

    assert get_error(response) == (409, "offer_not_open")


@pytest.mark.usefixtures("interview")
def test_report_cancels_the_interview(pair):
    post_report(pair.family_client, pair.helper)

    assert fetch_one(Interview).status == "cancelled"


@pytest.mark.usefixtures("interview")
def test_target_of_a_report_is_told_of_the_cancellation_in_nobodys_name(pair):
    post_report(pair.family_client, pair.helper)

    assert list_inbox(pair.helper_client) == [("interview_auto_cancelled", None)]


@pytest.mark.usefixtures("interview")
def test_blocked_user_is_told_of_the_cancellation_in_nobodys_name(pair):
    pair.family_client.put(f"/blocks/{pair.helper.id}")

    assert list_inbox(pair.helper_client) == [("interview_auto_cancelled", None)]


@pytest.mark.usefixtures("interview")
def test_suspension_tells_the_family_of_the_cancellation_in_nobodys_name(pair, suspend_helper):
    suspend_helper()

    assert list_inbox(pair.family_client) == [("interview_auto_cancelled", None)]


@pytest.mark.usefixtures("interview")
def test_reinstated_helper_reads_of_the_cancellation_and_the_reinstatement(
    pair, suspend_helper, reinstate_helper, sign_in
):
    suspend_helper()

    reinstate_helper()

    expected = [("reinstated", None), ("interview_auto_cancelled", None)]
    assert list_inbox(sign_in(pair.helper)) == expected


@pytest.mark.usefixtures("interview")
def test_evidence_omits_what_the_system_cancelled(pair):
    create_offer(pair.chat)
    pair.family_client.put(f"/blocks/{pair.helper.id}")

    post_report(pair.helper_client, pair.family)

    assert fetch_one(Report).evidence == []


def test_suspension_is_mailed_once(pair, suspend_helper, run_job, adapters):
    update_record(pair.helper, ui_lang="en")
    suspend_helper()

    run_job("send_status_mails")
    run_job("send_status_mails")

    assert list_mails(adapters) == [(pair.helper.email, "Your Waijai account is suspended")]


def test_reinstatement_is_mailed_in_the_users_language(
    pair, suspend_helper, reinstate_helper, run_job, adapters
):
    update_record(pair.helper, ui_lang="fr")
    suspend_helper()
    reinstate_helper()

    run_job("send_status_mails")

    assert list_mails(adapters) == [(pair.helper.email, "Votre compte Waijai est de nouveau actif")]


def test_failed_status_mail_is_sent_by_the_next_run(suspend_helper, run_job, adapters, monkeypatch):
    def refuse_mail(*_arguments):
        raise AdapterUnavailableError("the mail server is down")

    suspend_helper()
    with monkeypatch.context() as patch:
        patch.setattr(adapters.mailer, "send_mail", refuse_mail)
        run_job("send_status_mails")

    run_job("send_status_mails")

    assert len(adapters.mailer.sent_mails) == 1


@pytest.mark.parametrize(("failure_seconds", "expected_attempt_count"), [(0, 2), (10, 1)])
def test_only_a_slow_mail_failure_ends_the_run(
    pair, run_job, adapters, monkeypatch, time_machine, failure_seconds, expected_attempt_count
):
    recipients = []

    def fail_mail(recipient, *_arguments):
        recipients.append(recipient)
        time_machine.shift(failure_seconds)
        raise AdapterUnavailableError("the mail server is down")

    time_machine.move_to("2027-01-11T03:00:00Z", tick=False)
    update_record(pair.helper, is_status_mail_due=True)
    update_record(pair.family, is_status_mail_due=True)
    monkeypatch.setattr(adapters.mailer, "send_mail", fail_mail)

    run_job("send_status_mails")

    assert len(recipients) == expected_attempt_count


def test_suspension_reaches_the_other_user_of_a_chat(pair, suspend_helper, connect_socket):
    socket = connect_socket(pair.family)

    suspend_helper()

    assert socket.get_events("visibility.updated") == [{"userId": str(pair.helper.id)}]


def test_reinstatement_reaches_a_family_that_liked_the_helper(
    pair, suspend_helper, reinstate_helper, connect_socket
):
    family = FamilyFactory()
    create_swipe(family, pair.helper, "like")
    suspend_helper()
    socket = connect_socket(family)

    reinstate_helper()

    assert socket.get_events("visibility.updated") == [{"userId": str(pair.helper.id)}]


def test_suspension_does_not_reach_a_blocked_user(pair, suspend_helper, connect_socket):
    pair.helper_client.put(f"/blocks/{pair.family.id}")
    socket = connect_socket(pair.family)

    suspend_helper()

    assert socket.get_events("visibility.updated") == []


def test_warning_carries_the_reason_that_the_admin_chose(pair, admin_client):
    report = create_report(pair.helper, pair.family, reason="other")
    body = {"decision": "warn", "lastReportId": report.id, "warningReason": "unpaid_wages"}

    admin_client.post(f"/admin/users/{pair.family.id}/report-decisions", json=body)

    assert [item.data for item in fetch_all(Notification)] == [{"reason": "unpaid_wages"}]


def test_blocked_helper_cannot_translate_the_household_note(pair):
    update_record(fetch_one(FamilyProfile, user_id=pair.family.id), household_note="We moved")
    pair.family_client.put(f"/blocks/{pair.helper.id}")

    response = pair.helper_client.post(
        "/translations", json={"source": "household_note", "id": pair.family.id}
    )

    assert get_error(response) == (403, "blocked")
