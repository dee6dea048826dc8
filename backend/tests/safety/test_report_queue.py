from datetime import UTC, datetime
from functools import partial

import pytest

from tests.factories.pairs import create_chat, create_report, save_record
from tests.factories.reports import post_decision, post_report
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one
from waijai.models.audit_entry import AuditEntry
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.models.report import Report


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory())


@pytest.fixture
def report():
    return create_report(FamilyFactory(), HelperFactory())


def get_target_ids(page):
    return [entry["target"]["id"] for entry in page["items"]]


def test_queue_groups_open_reports_by_target(admin_client):
    family, helper = FamilyFactory(), HelperFactory()
    create_report(family, helper, reason="harassment")
    create_report(family, helper, reason="fraud")
    create_report(FamilyFactory(), helper, reason="fraud")
    create_report(FamilyFactory(), helper, reason="other", status="dismissed")

    (entry,) = admin_client.get("/admin/report-queue").json["items"]

    assert entry["reportCount"] == 3
    assert entry["reporterCount"] == 2
    assert entry["reasons"] == ["fraud", "harassment"]


def test_family_with_three_reporters_leads_the_queue(admin_client, report):
    family = FamilyFactory()
    for _ in range(3):
        create_report(HelperFactory(), family)

    page = admin_client.get("/admin/report-queue").json

    assert get_target_ids(page) == [str(family.id), str(report.target_user_id)]
    assert [entry["isUrgent"] for entry in page["items"]] == [True, False]


def test_three_reports_from_two_reporters_are_not_urgent(admin_client):
    family, helper = FamilyFactory(), HelperFactory()
    for reporter in (family, family, FamilyFactory()):
        create_report(reporter, helper)

    (entry,) = admin_client.get("/admin/report-queue").json["items"]

    assert entry["isUrgent"] is False


def test_page_after_an_urgent_target_has_the_older_normal_one(admin_client, report):
    family = FamilyFactory()
    for helper in HelperFactory.create_batch(3):
        create_report(helper, family)
    cursor = admin_client.get("/admin/report-queue?limit=1").json["nextCursor"]

    second_page = admin_client.get(f"/admin/report-queue?cursor={cursor}").json

    assert get_target_ids(second_page) == [str(report.target_user_id)]


def test_entry_has_the_status_of_its_target(admin_client):
    create_report(FamilyFactory(), HelperFactory(status="suspended"))

    (entry,) = admin_client.get("/admin/report-queue").json["items"]

    assert entry["targetStatus"] == "suspended"


def test_stats_omit_the_review_of_a_suspended_helper(admin_client):
    HelperFactory(status="suspended", profile__verify_status="pending")

    assert admin_client.get("/admin/queue-stats").json["reviews"] == {"count": 0, "oldestAt": None}


def test_queue_pages_from_the_longest_wait(admin_client, report):
    newer_report = create_report(FamilyFactory(), HelperFactory())

    first_page = admin_client.get("/admin/report-queue?limit=1").json
    second_page = admin_client.get(f"/admin/report-queue?cursor={first_page['nextCursor']}").json

    assert get_target_ids(first_page) == [str(report.target_user_id)]
    assert get_target_ids(second_page) == [str(newer_report.target_user_id)]


@pytest.mark.parametrize("path", ["/admin/report-queue", "/admin/audit-entries", "/admin/users"])
def test_admin_list_takes_three_statements(admin_client, record_statements, path):
    for _ in range(3):
        post_decision(admin_client, create_report(FamilyFactory(), HelperFactory()), "warn")
        create_report(FamilyFactory(), HelperFactory())

    with record_statements() as statements:
        admin_client.get(path)

    assert len(statements) == 3


def test_stats_give_each_queues_count_and_oldest_entry(admin_client):
    helper = HelperFactory()
    create_report(FamilyFactory(), helper, created_at=datetime(2027, 1, 2, tzinfo=UTC))
    create_report(FamilyFactory(), helper)
    HelperFactory(
        profile__verify_status="pending", profile__submitted_at=datetime(2027, 1, 3, tzinfo=UTC)
    )

    assert admin_client.get("/admin/queue-stats").json == {
        "reviews": {"count": 1, "oldestAt": "2027-01-03T00:00:00Z"},
        "reports": {"count": 1, "oldestAt": "2027-01-02T00:00:00Z"},
    }


def test_admin_sees_no_message_sent_after_the_report(admin_client, sign_in):
    family, helper = FamilyFactory(), HelperFactory()
    build_message = partial(Message, chat_id=create_chat(family, helper).id, sender_id=helper.id)
    save_record(build_message(sequence_number=1, text="Before"))
    post_report(sign_in(family), helper)
    save_record(build_message(sequence_number=2, text="After"))

    (item,) = admin_client.get(f"/admin/users/{helper.id}/reports").json["items"]

    assert [(row["text"], row["isFromTarget"]) for row in item["evidence"]] == [("Before", True)]


@pytest.mark.parametrize(
    ("decision", "expected_status", "expected_action"),
    [
        ("dismiss", "dismissed", "reports_dismissed"),
        ("warn", "actioned", "user_warned"),
        ("suspend", "actioned", "user_suspended"),
    ],
)
def test_decision_closes_the_report_and_is_audited(
    admin_client, report, decision, expected_status, expected_action
):
    post_decision(admin_client, report, decision)

    assert fetch_one(Report).status == expected_status
    assert fetch_one(AuditEntry).action == expected_action


def test_report_that_the_admin_did_not_see_stays_open(admin_client):
    helper = HelperFactory()
    seen_report, unseen_report = (create_report(FamilyFactory(), helper) for _ in range(2))

    post_decision(admin_client, seen_report, "dismiss")

    assert fetch_one(Report, status="open").id == unseen_report.id


def test_warning_gives_the_reason_and_no_reporter(admin_client, report):
    post_decision(admin_client, report, "warn")

    warning = fetch_one(Notification, user_id=report.target_user_id, kind="warning")
    assert warning.actor_id is None
    assert warning.data == {"reason": "fraud"}


def test_deleted_user_gets_no_warning(admin_client):
    report = create_report(FamilyFactory(), HelperFactory(status="deleted"))

    post_decision(admin_client, report, "warn")

    assert fetch_all(Notification) == []


def test_retried_decision_warns_once(admin_client, report):
    post_decision(admin_client, report, "warn")

    response = post_decision(admin_client, report, "warn")

    assert response.status_code == 204
    assert len(fetch_all(Notification)) == 1


def test_one_of_two_conflicting_decisions_returns_409(sign_in, report):
    responses = run_in_parallel(
        partial(post_decision, sign_in(AdminFactory()), report, "dismiss"),
        partial(post_decision, sign_in(AdminFactory()), report, "suspend"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_decision_naming_a_report_on_another_user_returns_409(admin_client, report):
    response = admin_client.post(
        f"/admin/users/{HelperFactory().id}/report-decisions",
        json={"decision": "suspend", "lastReportId": report.id},
    )

    assert response.status_code == 409
