from functools import partial
from io import BytesIO
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from tests.factories.hires import (
    build_offer_body,
    build_task_body,
    build_tick_body,
    create_signed_in_pair,
)
from tests.factories.job_posts import create_job_post
from tests.factories.media import create_helper_with_media
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_block, create_hire, create_report, save_record
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.concurrency import run_in_parallel, run_with_row_contention
from tests.support.database import fetch_all, fetch_one, session, update_record
from tests.support.media import (
    build_photo,
    build_video,
    list_stored_files,
    upload_document,
    upload_video,
)
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.hire import Hire
from waijai.models.job_post import JobPost
from waijai.models.media_file import MediaFile
from waijai.models.offer import Offer
from waijai.models.profile_view import ProfileView
from waijai.models.report import Report
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.services.account_data.account_deletion import ERASED_REFERENCES

# `OTHER_REFERENCES` holds every reference to a user that is not in ERASED_REFERENCES, by what
# deletion does with its rows.
OTHER_REFERENCES = {
    "reset": {"family_profiles.user_id", "helper_profiles.user_id"},
    "erased by a dedicated step": {
        "account_exports.user_id",
        "call_participants.user_id",
        "hire_references.author_id",
        "media_files.owner_id",
        "notifications.actor_id",
        "log_entries.author_id",
        "support_conversations.user_id",
        "tasks.created_by",
    },
    "cleared by the next refresh of the overview": {"subscription_periods.family_id"},
    "kept as the other side's history": {
        "call_sessions.caller_id",
        "chats.created_by",
        "chats.family_id",
        "chats.helper_id",
        "hire_entries.author_id",
        "hire_entries.cancellation_requester_id",
        "hires.family_id",
        "hires.helper_id",
        "hires.notice_given_by",
        "interviews.proposer_id",
        "messages.sender_id",
        "offers.from_id",
        "task_completions.changed_by",
    },
    "kept for moderation": {
        "account_recoveries.admin_id",
        "admin_notes.admin_id",
        "audit_entries.admin_id",
        "audit_entries.target_user_id",
        "failed_background_checks.user_id",
        "former_mailboxes.user_id",
        "helper_submissions.admin_id",
        "reports.reporter_id",
        "reports.target_user_id",
    },
}


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


def dump_database():
    statements = (text(f'SELECT t::text FROM "{name}" t') for name in db.metadata.tables)
    return "\n".join(row for statement in statements for row in session.scalars(statement))


def add_ticked_task(client, hire, title):
    task = build_task_body(title=title)
    assert client.post(f"/hires/{hire.id}/tasks", json=task).status_code == 201
    assert client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body()).status_code == 200


def test_every_reference_to_a_user_is_accounted_for():
    references = {
        str(foreign_key.parent)
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    }
    erased_references = {str(column.expression) for column in ERASED_REFERENCES}

    assert references == erased_references.union(*OTHER_REFERENCES.values())


def test_no_personal_field_of_a_family_remains(pair):
    update_record(pair.family, email="private@example.com", google_subject="private-subject")
    update_record(
        fetch_one(FamilyProfile),
        display_name="private name",
        household_note="private note",
        household_note_translations={"th": "private translation"},
    )
    create_job_post(pair.family, title="private post")
    hire = create_hire(pair.chat)
    add_ticked_task(pair.family_client, hire, "private task")
    add_ticked_task(pair.helper_client, hire, "private household detail")

    assert pair.family_client.delete("/me").status_code == 204

    assert "private" not in dump_database()
    assert fetch_one(FamilyProfile).district is None


def test_no_personal_field_of_a_helper_remains(pair):
    update_record(pair.helper, email="private@example.com")
    update_record(fetch_one(HelperProfile), display_name="private name", review_note="private note")
    add_ticked_task(pair.helper_client, create_hire(pair.chat), "private task")

    pair.helper_client.delete("/me")

    profile = fetch_one(HelperProfile)
    assert "private" not in dump_database()
    assert profile.birth_year is None
    assert profile.skills == []
    assert profile.verify_status == "draft"


@pytest.mark.parametrize("role", ["family", "helper"])
def test_no_row_in_an_erased_column_names_the_user(pair, role):
    save_record(Swipe(family_id=pair.family.id, helper_id=pair.helper.id, decision="like"))
    save_record(ProfileView(family_id=pair.family.id, helper_id=pair.helper.id))
    create_block(pair.family, pair.helper)
    user_id = getattr(pair, role).id

    getattr(pair, f"{role}_client").delete("/me")

    counts = [
        session.query(column).where(column == user_id).count() for column in ERASED_REFERENCES
    ]
    assert set(counts) == {0}


def test_family_keeps_its_tasks_when_the_helper_is_deleted(pair):
    add_ticked_task(pair.family_client, create_hire(pair.chat), "Water the orchids")

    pair.helper_client.delete("/me")

    assert "Water the orchids" in dump_database()


def test_other_side_reads_the_messages_of_a_deleted_user(pair):
    pair.helper_client.post("/messages", json=build_message_body(pair.chat, "Hello"))

    pair.helper_client.delete("/me")

    other_user = pair.family_client.get(f"/chats/{pair.chat.id}").json["otherUser"]
    messages = pair.family_client.get(f"/chats/{pair.chat.id}/messages").json["items"]
    assert other_user["isDeleted"] is True
    assert other_user["displayName"] is None
    assert [message["text"] for message in messages] == ["Hello"]


def test_deletion_ends_hires(pair):
    create_hire(pair.chat)

    pair.family_client.delete("/me")

    assert fetch_one(Hire).status == "ended"


def test_hire_end_is_announced_without_the_name(pair, connect_socket):
    create_hire(pair.chat)
    socket = connect_socket(pair.helper)

    pair.family_client.delete("/me")

    (event,) = socket.get_events("push")
    assert event["notification"]["kind"] == "hire_ended"
    assert event["notification"]["actor"]["displayName"] is None


def test_deletion_withdraws_open_offers(pair):
    pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=build_offer_body())

    pair.helper_client.delete("/me")

    assert fetch_one(Offer).status == "withdrawn"


def test_deletion_keeps_reports(pair):
    create_report(pair.helper, pair.family)

    pair.family_client.delete("/me")

    assert fetch_one(Report).status == "open"


def test_deletion_revokes_every_session(pair, sign_in, connect_socket):
    second_client, socket = sign_in(pair.family), connect_socket(pair.family)

    pair.family_client.delete("/me")

    assert second_client.get("/me").status_code == 401
    assert socket.is_connected() is False


def test_both_sides_can_be_deleted_at_once(pair):
    create_hire(pair.chat)

    responses = run_in_parallel(
        lambda: pair.family_client.delete("/me"), lambda: pair.helper_client.delete("/me")
    )

    assert [response.status_code for response in responses] == [204, 204]


def test_two_devices_can_delete_one_account_at_once(sign_in):
    family = FamilyFactory()

    responses = run_with_row_contention(
        select(User), *(partial(sign_in(family).delete, "/me") for _ in range(2))
    )

    assert [response.status_code for response in responses] == [204, 204]


def test_no_file_remains(app, sign_in, run_pending_jobs):
    client = sign_in(create_helper_with_media(app))
    upload_video(client)

    client.delete("/me")
    run_pending_jobs()

    assert list_stored_files(app) == []
    assert fetch_all(MediaFile) == []


def test_media_urls_fail_before_the_files_are_erased(app, client, sign_in):
    helper_client = sign_in(create_helper_with_media(app))
    urls = [
        helper_client.get("/me").json["helper"]["posterUrl"],
        helper_client.get("/me/helper-profile").json["submission"]["video"]["videoUrl"],
    ]
    paths = [urlsplit(url)._replace(scheme="", netloc="").geturl() for url in urls]
    assert [client.get(path).status_code for path in paths] == [200, 200]

    helper_client.delete("/me")

    assert [client.get(path).status_code for path in paths] == [404, 404]


class InterruptedBody(BytesIO):
    """A request body that runs `interruption` when the server starts to read it."""

    def __init__(self, content, interruption):
        super().__init__(content)
        self.pending_interruptions = [interruption]

    def readinto(self, buffer):
        if self.pending_interruptions:
            run_in_parallel(self.pending_interruptions.pop())
        return super().readinto(buffer)


@pytest.mark.parametrize(
    ("path", "build_content"), [("/me/videos", build_video), ("/me/documents", build_photo)]
)
def test_deletion_during_an_upload_leaves_no_file(
    app, sign_in, run_pending_jobs, path, build_content
):
    helper = HelperFactory()
    uploading_client, deleting_client = sign_in(helper), sign_in(helper)
    body = InterruptedBody(build_content(), lambda: deleting_client.delete("/me"))

    response = uploading_client.put(f"{path}/{uuid4()}", input_stream=body)
    run_pending_jobs()

    assert response.status_code == 401
    assert list_stored_files(app) == []
    assert fetch_all(MediaFile) == []


@pytest.fixture
def delete_before_next_save(adapters, sign_in, run_job, monkeypatch):
    """Delete the helper's account and erase her files just before the next file is saved."""
    save_file = adapters.media_storage.save_file

    def install_deletion(helper):
        client = sign_in(helper)

        def delete_and_erase():
            client.delete("/me")
            run_job("erase_expired_media")

        def delete_then_save(key, path):
            run_in_parallel(delete_and_erase)
            save_file(key, path)

        monkeypatch.setattr(adapters.media_storage, "save_file", delete_then_save)

    return install_deletion


@pytest.mark.parametrize("upload", [upload_video, upload_document])
def test_upload_saved_after_the_erasure_is_removed(app, sign_in, delete_before_next_save, upload):
    helper = HelperFactory()
    delete_before_next_save(helper)

    response = upload(sign_in(helper))

    assert response.status_code == 401
    assert list_stored_files(app) == []


def test_renditions_saved_after_the_erasure_are_removed(
    app, sign_in, delete_before_next_save, run_pending_jobs
):
    helper = HelperFactory()
    upload_video(sign_in(helper))
    delete_before_next_save(helper)

    run_pending_jobs()

    assert list_stored_files(app) == []


def test_deletion_concurrent_with_uploads_leaves_no_file(app, sign_in, run_pending_jobs):
    helper = HelperFactory()
    first_client, second_client, deleting_client = (sign_in(helper) for _ in range(3))

    run_in_parallel(
        lambda: upload_document(first_client),
        lambda: upload_document(second_client),
        lambda: deleting_client.delete("/me"),
    )
    run_pending_jobs()

    assert list_stored_files(app) == []
    assert fetch_all(MediaFile) == []


def test_periodic_job_erases_a_row_written_after_the_deletion(sign_in, run_job):
    family, other_family = FamilyFactory(), FamilyFactory()
    sign_in(family).delete("/me")
    create_job_post(family)
    create_job_post(other_family)

    run_job("erase_deleted_accounts")

    assert [post.family_id for post in fetch_all(JobPost)] == [other_family.id]
