"""What deletes an attachment, and what keeps it."""

from tests.factories.media import create_helper_with_media
from tests.factories.messages import create_text_message
from tests.factories.pairs import create_chat
from tests.factories.reports import post_decision, post_report
from tests.factories.users import SubscriberFactory
from tests.support.attachments import (
    fetch_attachment,
    list_stored_attachments,
    post_attachment_message,
    send_photo,
)
from tests.support.database import fetch_one
from tests.support.media import resubmit_profile, upload_document
from waijai.models.report import Report


def delete_attachment(client, message):
    return client.delete(f"/messages/{message['id']}/attachment")


def fetch_first_message(pair):
    return pair.family_client.get(f"/chats/{pair.chat.id}/messages").json["items"][0]


def test_deletion_blanks_the_message_for_the_recipient(pair, message):
    delete_attachment(pair.helper_client, message)

    assert fetch_first_message(pair) == message | {"attachment": None, "text": ""}


def test_deletion_erases_the_files(app, pair, message, run_pending_jobs):
    delete_attachment(pair.helper_client, message)
    run_pending_jobs()

    assert list_stored_attachments(app) == []


def test_deleted_photo_is_unavailable_before_its_erasure(pair, message):
    delete_attachment(pair.helper_client, message)

    assert fetch_attachment(pair.family_client, message["attachment"]).status_code == 404


def test_deletion_is_announced_to_the_recipient(pair, message, connect_socket):
    socket = connect_socket(pair.family)

    delete_attachment(pair.helper_client, message)

    assert socket.get_events("chat.updated") == [{"chatId": str(pair.chat.id)}]


def test_deletion_is_listed_for_a_phone_that_was_offline(pair, message):
    delete_attachment(pair.helper_client, message)

    response = pair.family_client.get(f"/chats/{pair.chat.id}/deleted-attachments")

    assert response.json == {"messageIds": [message["id"]]}


def test_deletion_can_be_repeated(pair, message):
    delete_attachment(pair.helper_client, message)

    assert delete_attachment(pair.helper_client, message).status_code == 204


def test_late_resend_does_not_restore_a_deleted_photo(pair, message):
    delete_attachment(pair.helper_client, message)

    response = post_attachment_message(
        pair.helper_client, pair.chat, message["attachment"]["id"], clientId=message["clientId"]
    )

    assert response.json["message"]["attachment"] is None


def test_recipient_cannot_delete(pair, message):
    assert delete_attachment(pair.family_client, message).status_code == 404


def test_text_cannot_be_deleted(pair):
    text_message = create_text_message(pair.chat, pair.helper.id)

    assert delete_attachment(pair.helper_client, {"id": text_message.id}).status_code == 404


def test_saving_a_profile_deletes_no_attachment(app, sign_in, run_pending_jobs):
    helper = create_helper_with_media(app)
    client = sign_in(helper)
    send_photo(client, create_chat(SubscriberFactory(), helper))
    document_id = upload_document(client).json["id"]

    response = resubmit_profile(client, documentId=document_id, isReviewConfirmed=True)
    run_pending_jobs()

    assert response.status_code == 200
    assert len(list_stored_attachments(app)) == 2


def test_account_deletion_leaves_no_file(app, pair, message, run_pending_jobs):
    pair.helper_client.delete("/me")
    run_pending_jobs()

    assert list_stored_attachments(app) == []


def test_account_deletion_blanks_the_message(pair, message):
    pair.helper_client.delete("/me")

    assert fetch_first_message(pair)["attachment"] is None


def test_open_report_keeps_a_deleted_photo_for_admins(
    pair, message, admin_client, run_pending_jobs
):
    post_report(pair.family_client, pair.helper)

    delete_attachment(pair.helper_client, message)
    run_pending_jobs()

    assert fetch_attachment(admin_client, message["attachment"]).status_code == 200
    assert fetch_attachment(pair.helper_client, message["attachment"]).status_code == 404


def test_open_report_keeps_the_photo_of_a_deleted_account(
    pair, message, admin_client, run_pending_jobs
):
    post_report(pair.family_client, pair.helper)

    pair.helper_client.delete("/me")
    run_pending_jobs()

    assert fetch_attachment(admin_client, message["attachment"]).status_code == 200


def test_deleted_photo_is_erased_once_its_report_is_decided(
    app, pair, message, admin_client, run_job
):
    post_report(pair.family_client, pair.helper)
    pair.helper_client.delete("/me")

    post_decision(admin_client, fetch_one(Report), "dismiss")
    run_job("erase_expired_media")

    assert list_stored_attachments(app) == []
