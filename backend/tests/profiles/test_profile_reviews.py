from datetime import UTC, datetime

import pytest

from tests.factories.media import create_helper_with_media
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all
from tests.support.media import resubmit_profile, upload_document, upload_video
from tests.support.reviews import CHECKS, approve_helper, format_day, reject_helper
from waijai.models.audit_entry import AuditEntry
from waijai.models.notification import Notification


@pytest.fixture
def helper(app):
    return create_helper_with_media(app, verify_status="pending")


def create_pending_helper(day, **options):
    submitted_at = datetime(2027, 1, day, tzinfo=UTC)
    return HelperFactory(
        profile__verify_status="pending", profile__submitted_at=submitted_at, **options
    )


def get_document_path(admin_client, helper):
    submission = admin_client.get(f"/admin/reviews/{helper.id}").json["submission"]
    return f"/admin/documents/{submission['documentId']}"


def test_queue_pages_oldest_first(admin_client):
    newest, oldest = create_pending_helper(5), create_pending_helper(2)

    first = admin_client.get("/admin/reviews?limit=1").json
    second = admin_client.get("/admin/reviews", query_string={"cursor": first["nextCursor"]}).json

    helper_ids = [item["helperId"] for item in first["items"] + second["items"]]
    assert helper_ids == [str(oldest.id), str(newest.id)]


def test_queue_totals_count_only_active_pending_helpers(admin_client):
    create_pending_helper(1, status="suspended")
    create_pending_helper(2)
    create_pending_helper(3)
    HelperFactory()

    page = admin_client.get("/admin/reviews?limit=1").json

    assert page["pendingCount"] == 2
    assert page["oldestSubmittedAt"] == "2027-01-02T00:00:00Z"


def test_queue_uses_three_statements(admin_client, record_statements):
    for day in range(1, 6):
        create_pending_helper(day)

    with record_statements() as statements:
        admin_client.get("/admin/reviews")

    assert len(statements) == 3


@pytest.fixture
def converting_helper(sign_in, helper):
    """A helper whose second submission has a video that awaits conversion."""
    helper_client = sign_in(helper)
    resubmit_profile(helper_client, videoId=upload_video(helper_client).json["id"])
    return helper


@pytest.mark.usefixtures("converting_helper")
def test_submission_joins_queue_after_conversion(admin_client, run_pending_jobs):
    assert admin_client.get("/admin/reviews").json["pendingCount"] == 0

    run_pending_jobs()

    assert admin_client.get("/admin/reviews").json["pendingCount"] == 1


def test_approval_during_conversion_returns_409(admin_client, converting_helper):
    assert approve_helper(admin_client, converting_helper, submissionNumber=2).status_code == 409


def test_approval_records_the_checks(admin_client, sign_in, helper):
    approve_helper(admin_client, helper, workPermitExpiresOn="2090-01-31")

    profile = sign_in(helper).get("/me/helper-profile").json
    assert profile["verifyStatus"] == "approved"
    assert profile["backgroundCheckedOn"] == format_day(0)
    assert profile["workPermitExpiresOn"] == "2090-01-31"


@pytest.mark.parametrize("check", CHECKS)
def test_approval_needs_every_check(admin_client, helper, check):
    assert approve_helper(admin_client, helper, **{check: False}).status_code == 422


@pytest.mark.parametrize(
    ("field", "offset_days"),
    [("backgroundCheckedOn", 1), ("backgroundCheckedOn", -366), ("workPermitExpiresOn", -1)],
)
def test_approval_refuses_implausible_date(admin_client, helper, field, offset_days):
    response = approve_helper(admin_client, helper, **{field: format_day(offset_days)})

    assert list(response.json["error"]["details"]) == [field]


def test_helper_reads_rejection_reason_and_note(admin_client, sign_in, helper):
    reject_helper(admin_client, helper)

    profile = sign_in(helper).get("/me/helper-profile").json
    assert profile["rejectionReason"] == "id_unreadable"
    assert profile["reviewNote"] == "Too dark"


def test_rejection_needs_a_note(admin_client, helper):
    assert reject_helper(admin_client, helper, note=" ").status_code == 422


@pytest.mark.parametrize(
    ("decide", "expected_kind"),
    [(approve_helper, "profile_approved"), (reject_helper, "profile_rejected")],
)
def test_retried_decision_is_audited_and_notified_once(admin_client, helper, decide, expected_kind):
    decide(admin_client, helper)

    assert decide(admin_client, helper).status_code == 200
    assert [entry.action for entry in fetch_all(AuditEntry)] == [expected_kind]
    assert [row.kind for row in fetch_all(Notification, user_id=helper.id)] == [expected_kind]


def test_decision_updates_helpers_open_app(admin_client, helper, connect_socket):
    socket = connect_socket(helper)

    approve_helper(admin_client, helper)

    assert socket.get_events("me.updated") == [{}]


def test_decision_names_the_next_profile(admin_client, helper):
    oldest = create_pending_helper(2)

    assert approve_helper(admin_client, helper).json == {"nextHelperId": str(oldest.id)}


@pytest.mark.parametrize("decide", [approve_helper, reject_helper])
def test_decision_on_edited_submission_returns_409(admin_client, sign_in, helper, decide):
    resubmit_profile(sign_in(helper), displayName="Malee")

    response = decide(admin_client, helper)

    assert response.status_code == 409
    assert response.json["error"]["code"] == "stale_submission"


def test_only_one_of_two_opposite_decisions_applies(admin_client, sign_in, helper):
    other_client = sign_in(AdminFactory())

    responses = run_in_parallel(
        lambda: approve_helper(admin_client, helper), lambda: reject_helper(other_client, helper)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_draft_profile_cannot_be_reviewed(app, admin_client):
    helper = create_helper_with_media(app, verify_status="draft")

    assert admin_client.get(f"/admin/reviews/{helper.id}").status_code == 404
    assert approve_helper(admin_client, helper).status_code == 404


def test_each_document_view_is_logged(admin_client, helper):
    path = get_document_path(admin_client, helper)

    admin_client.get(path)
    admin_client.get(path)

    assert len(fetch_all(AuditEntry, action="document_viewed", target_user_id=helper.id)) == 2


def test_document_is_never_cached(admin_client, helper):
    response = admin_client.get(get_document_path(admin_client, helper))

    assert response.headers["Cache-Control"] == "no-store"


def test_only_admins_see_a_document(admin_client, sign_in, helper):
    path = get_document_path(admin_client, helper)

    assert sign_in(FamilyFactory()).get(path).status_code == 403
    assert sign_in(helper).get(path).status_code == 403


def test_unsubmitted_document_is_not_served(admin_client, sign_in, helper):
    document_id = upload_document(sign_in(helper)).json["id"]

    assert admin_client.get(f"/admin/documents/{document_id}").status_code == 404


@pytest.mark.parametrize("decide", [approve_helper, reject_helper])
def test_same_decision_by_a_second_admin_returns_409(admin_client, sign_in, helper, decide):
    decide(admin_client, helper)

    assert decide(sign_in(AdminFactory()), helper).status_code == 409


def test_repeated_rejection_with_another_note_returns_409(admin_client, helper):
    reject_helper(admin_client, helper)

    assert reject_helper(admin_client, helper, note="Also blurred").status_code == 409


def test_repeated_approval_with_another_date_returns_409(admin_client, helper):
    approve_helper(admin_client, helper)

    assert approve_helper(admin_client, helper, workPermitExpiresOn="2090-01-31").status_code == 409


@pytest.mark.parametrize("changes", [{}, {"salaryThb": 21_000}])
def test_save_that_has_not_seen_the_rejection_returns_409(admin_client, sign_in, helper, changes):
    reject_helper(admin_client, helper)

    assert resubmit_profile(sign_in(helper), version=0, **changes).status_code == 409


@pytest.mark.parametrize(("is_paused", "expected_outcome"), [(False, "listed"), (True, "paused")])
def test_approval_notification_says_whether_she_is_listed(
    app, admin_client, is_paused, expected_outcome
):
    helper = create_helper_with_media(app, verify_status="pending", is_paused=is_paused)

    approve_helper(admin_client, helper)

    assert [row.data for row in fetch_all(Notification)] == [{"outcome": expected_outcome}]
