"""What an admin does about a member without a report."""

from uuid import uuid4

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_chat, create_hire
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.exports import export_text
from tests.support.sign_in import EMAIL, HELPER_SIGN_UP, obtain_code, sign_up, verify_code
from waijai.models.admin_note import AdminNote
from waijai.models.user import User


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory(email="admin@example.com"))


@pytest.fixture
def helper():
    return HelperFactory(email=EMAIL, ui_lang="th")


def warn(client, user):
    body = {"id": str(uuid4()), "reason": "harassment"}
    return client.post(f"/admin/users/{user.id}/warnings", json=body)


def suspend(client, user, reason="fraud"):
    return client.put(f"/admin/users/{user.id}/suspension", json={"reason": reason})


def add_note(client, user, text="Called her"):
    return client.post(f"/admin/users/{user.id}/notes", json={"id": str(uuid4()), "text": text})


def list_audit_entries(client):
    items = client.get("/admin/audit-entries").json["items"]
    return [(item["action"], item["reason"]) for item in items]


def test_warning_reaches_the_user_with_its_reason(admin_client, sign_in, helper):
    warn(admin_client, helper)

    (notification,) = sign_in(helper).get("/notifications").json["items"]
    assert notification["kind"] == "warning"
    assert notification["data"] == {"reason": "harassment"}


def test_warning_is_audited_with_its_reason(admin_client, helper):
    warn(admin_client, helper)

    assert list_audit_entries(admin_client) == [("user_warned", "harassment")]


@pytest.mark.parametrize("send_request", [warn, suspend, add_note])
def test_admin_as_the_target_returns_404(admin_client, send_request):
    assert send_request(admin_client, AdminFactory()).status_code == 404


@pytest.mark.parametrize("send_request", [warn, add_note])
def test_deleted_target_returns_404(admin_client, sign_in, helper, send_request):
    sign_in(helper).delete("/me")

    assert send_request(admin_client, helper).status_code == 404


def test_suspension_ends_the_sockets(admin_client, connect_socket, helper):
    socket = connect_socket(helper)

    suspend(admin_client, helper)

    assert not socket.is_connected()


def test_suspended_session_is_told_the_reason(admin_client, sign_in, helper):
    suspend(admin_client, helper)

    assert sign_in(helper).get("/me").json["error"]["details"] == {"reason": "fraud"}


def test_suspended_sign_in_is_told_the_reason(admin_client, client, helper):
    suspend(admin_client, helper)

    assert verify_code(client, obtain_code(client)).json["error"]["details"] == {"reason": "fraud"}


def test_suspension_mail_gives_the_reason_in_the_users_language(
    admin_client, adapters, run_job, helper
):
    suspend(admin_client, helper)

    run_job("send_status_mails")

    assert adapters.mailer.sent_mails[0].body.startswith("เหตุผล: การหลอกลวง\n")


def test_repeated_suspension_is_audited_once(admin_client, helper):
    suspend(admin_client, helper)
    suspend(admin_client, helper)

    assert list_audit_entries(admin_client) == [("user_suspended", "fraud")]


def test_admin_takes_over_an_automatic_suspension(admin_client, helper):
    update_record(helper, status="suspended", suspension_source="automatic")

    suspend(admin_client, helper)

    assert admin_client.get(f"/admin/users/{helper.id}").json["suspensionSource"] == "admin"


def test_reinstatement_clears_the_reason(admin_client, helper):
    suspend(admin_client, helper)

    admin_client.delete(f"/admin/users/{helper.id}/suspension")

    assert fetch_one(User, id=helper.id).suspension_reason is None


def test_suspension_of_a_deleted_user_reaches_the_next_account(
    admin_client, client, sign_in, helper
):
    sign_in(helper).delete("/me")
    suspend(admin_client, helper)

    assert sign_up(client, details=HELPER_SIGN_UP).json["error"]["details"] == {"reason": "fraud"}


def test_notes_are_listed_newest_first_with_their_author(admin_client, helper):
    add_note(admin_client, helper, "First")
    add_note(admin_client, helper, "Second")
    add_note(admin_client, FamilyFactory(), "About someone else")

    items = admin_client.get(f"/admin/users/{helper.id}/notes").json["items"]

    assert [item["text"] for item in items] == ["Second", "First"]
    assert items[0]["adminEmail"] == "admin@example.com"


def test_blank_note_returns_422(admin_client, helper):
    assert add_note(admin_client, helper, " \u200b").status_code == 422


def test_note_and_its_repeated_deletion_are_each_audited_once(admin_client, helper):
    add_note(admin_client, helper)
    path = f"/admin/notes/{fetch_one(AdminNote).id}"

    admin_client.delete(path)
    admin_client.delete(path)

    assert list_audit_entries(admin_client) == [("note_deleted", None), ("note_added", None)]


@pytest.mark.parametrize("text", ["Called her", "note_added"])
def test_export_tells_nothing_of_a_note(admin_client, sign_in, helper, text):
    add_note(admin_client, helper)

    assert text not in export_text(sign_in(helper))


def test_deletion_erases_the_notes(admin_client, sign_in, helper):
    add_note(admin_client, helper)

    sign_in(helper).delete("/me")

    assert fetch_all(AdminNote) == []


def test_hires_name_the_other_member(admin_client, helper):
    family = FamilyFactory()
    create_hire(create_chat(family, helper))
    create_hire(create_chat(FamilyFactory(), HelperFactory()))

    (helper_hire,) = admin_client.get(f"/admin/users/{helper.id}/hires").json["items"]
    (family_hire,) = admin_client.get(f"/admin/users/{family.id}/hires").json["items"]

    assert helper_hire["otherUser"]["displayName"] == "Emma"
    assert family_hire["otherUser"]["displayName"] == "Mali"


def test_job_posts_include_closed_ones(admin_client):
    family = FamilyFactory()
    create_job_post(family, status="closed")

    items = admin_client.get(f"/admin/users/{family.id}/job-posts").json["items"]

    assert [item["status"] for item in items] == ["closed"]


def test_admin_can_translate_a_post(admin_client):
    post = create_job_post(FamilyFactory(), status="closed", description="ดูแลเด็กสองคน")

    body = {"source": "job_post_description", "id": str(post.id)}

    assert admin_client.post("/translations", json=body).status_code == 200


def test_account_counts_its_records(admin_client, helper):
    create_hire(create_chat(FamilyFactory(), helper))
    add_note(admin_client, helper)
    add_note(admin_client, helper)

    counts = admin_client.get(f"/admin/users/{helper.id}").json["counts"]

    assert counts == {"notes": 2, "hires": 1, "jobPosts": 0, "reviewDecisions": 1}
