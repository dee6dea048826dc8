"""What a report copies of offers and interviews, and how an admin reads its evidence."""

from datetime import timedelta

import pytest

from tests.factories.hires import build_offer_body
from tests.factories.interviews import INTERVIEW_TIME, build_interview_body
from tests.factories.messages import create_text_message
from tests.factories.pairs import create_report
from tests.factories.reports import post_report
from tests.factories.users import AdminFactory
from tests.support.attachments import fetch_attachment, send_photo
from tests.support.database import fetch_all, fetch_one
from waijai.models.audit_entry import AuditEntry
from waijai.models.report import Report


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory(chat_lang="fr"))


@pytest.fixture
def reported_photo(pair):
    attachment = send_photo(pair.family_client, pair.chat)["attachment"]
    post_report(pair.helper_client, pair.family)
    return attachment


def report_family(pair, admin_client):
    """Return the first message of the new report's evidence."""
    post_report(pair.helper_client, pair.family)
    (report,) = admin_client.get(f"/admin/users/{pair.family.id}/reports").json["items"]
    return report["evidence"][0]


def translate_evidence(admin_client, report, text):
    return admin_client.post(f"/admin/reports/{report.id}/translations", json={"text": text})


def test_evidence_has_the_terms_of_an_offer(pair, admin_client):
    body = build_offer_body(daysPerWeek=7, hoursPerDay=14, liveIn=True)
    pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=body)

    offer = report_family(pair, admin_client)["offer"]

    assert offer["salaryThb"] == 14_000
    assert offer["daysPerWeek"] == 7
    assert offer["hoursPerDay"] == 14
    assert offer["liveIn"] is True
    assert offer["startDate"] == "2027-02-01"


def test_evidence_has_the_time_and_location_of_an_interview(pair, admin_client):
    body = build_interview_body(mode="in_person", location="Room 12")
    pair.family_client.post(f"/chats/{pair.chat.id}/interviews", json=body)

    message = report_family(pair, admin_client)

    assert message["interview"]["proposedTimes"] == [f"{INTERVIEW_TIME:%Y-%m-%dT%H:%M:%SZ}"]
    assert message["text"] == "Room 12"


def test_admin_translates_a_copied_message(pair, admin_client):
    create_text_message(pair.chat, pair.family.id, "Give me your passport")
    post_report(pair.helper_client, pair.family)

    response = translate_evidence(admin_client, fetch_one(Report), "Give me your passport")

    assert response.json == {"text": "[fr] Give me your passport", "language": "fr"}


@pytest.mark.parametrize("column_name", ["job_post_text", "profile_text", "reference_text"])
def test_admin_translates_each_other_copy(pair, admin_client, column_name):
    report = create_report(pair.helper, pair.family, **{column_name: "No days off"})

    assert (
        translate_evidence(admin_client, report, "No days off").json["text"] == "[fr] No days off"
    )


def test_text_outside_the_evidence_returns_404(pair, admin_client):
    report = create_report(pair.helper, pair.family)

    assert translate_evidence(admin_client, report, "Any text").status_code == 404


def test_admins_view_of_an_attachment_is_logged_for_its_sender(pair, admin_client, reported_photo):
    fetch_attachment(admin_client, reported_photo, "thumbnail")

    assert fetch_one(AuditEntry, action="attachment_viewed").target_user_id == pair.family.id


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(9, 1), (11, 2)])
def test_views_within_ten_minutes_share_an_entry(
    admin_client, reported_photo, time_machine, delay_minutes, expected_count
):
    time_machine.move_to(fetch_one(Report).created_at)
    fetch_attachment(admin_client, reported_photo, "thumbnail")
    time_machine.shift(timedelta(minutes=delay_minutes))

    fetch_attachment(admin_client, reported_photo)

    assert len(fetch_all(AuditEntry)) == expected_count


def test_each_admins_view_is_logged(sign_in, admin_client, reported_photo):
    fetch_attachment(admin_client, reported_photo)

    fetch_attachment(sign_in(AdminFactory()), reported_photo)

    assert len(fetch_all(AuditEntry)) == 2


def test_senders_own_view_is_not_logged(pair, reported_photo):
    assert fetch_attachment(pair.family_client, reported_photo).status_code == 200

    assert fetch_all(AuditEntry) == []
