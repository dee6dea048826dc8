from uuid import uuid4

from tests.factories.pairs import create_chat
from tests.factories.support import (
    post_support_message,
    send_support_message,
    send_support_photo,
    upload_support_photo,
)
from tests.factories.users import AdminFactory, FamilyFactory, SubscriberFactory
from tests.support.attachments import fetch_attachment, list_stored_attachments, upload_photo
from tests.support.clients import get_error
from tests.support.exports import export_archive


def delete_photo(client, user, message):
    return client.delete(f"/support/{user.id}/messages/{message['id']}/attachment")


def test_admin_reads_a_sent_photo(helper, helper_client, admin_client):
    message = send_support_photo(helper_client, helper)

    assert fetch_attachment(admin_client, message["attachment"]).status_code == 200


def test_admin_cannot_read_an_unsent_upload(helper, helper_client, admin_client):
    attachment_id = upload_support_photo(helper_client, helper)

    assert fetch_attachment(admin_client, {"id": attachment_id}).status_code == 404


def test_paywalled_family_reads_a_photo_of_the_team(sign_in, admin_client):
    family = FamilyFactory(profile__free_views_used=5)
    message = send_support_photo(admin_client, family)

    assert fetch_attachment(sign_in(family), message["attachment"]).status_code == 200


def test_chat_partner_cannot_read_a_support_photo(sign_in, helper, helper_client):
    family = SubscriberFactory()
    create_chat(family, helper)
    message = send_support_photo(helper_client, helper)

    assert fetch_attachment(sign_in(family), message["attachment"]).status_code == 404


def test_upload_to_a_chat_cannot_be_sent_to_support(helper, helper_client):
    chat = create_chat(SubscriberFactory(), helper)
    attachment_id = upload_photo(helper_client, chat).json["id"]

    response = post_support_message(helper_client, helper, attachmentId=attachment_id)

    assert get_error(response) == (422, "attachment_missing")


def test_deletion_erases_the_photo_and_its_caption(
    app, helper, helper_client, admin_client, run_pending_jobs
):
    message = send_support_photo(helper_client, helper, "My passport")

    delete_photo(helper_client, helper, message)
    run_pending_jobs()

    (stored_message,) = admin_client.get(f"/support/{helper.id}/messages").json["items"]
    assert (stored_message["attachment"], stored_message["text"]) == (None, "")
    assert list_stored_attachments(app) == []


def test_deleted_photo_is_listed(helper, helper_client, admin_client):
    message = send_support_photo(helper_client, helper)

    delete_photo(helper_client, helper, message)

    response = admin_client.get(f"/support/{helper.id}/deleted-attachments")
    assert response.json == {"messageIds": [message["id"]]}


def test_retry_does_not_restore_a_deleted_photo(helper, helper_client):
    values = {"clientId": uuid4(), "attachmentId": upload_support_photo(helper_client, helper)}
    delete_photo(helper_client, helper, send_support_message(helper_client, helper, **values))

    assert send_support_message(helper_client, helper, **values)["attachment"] is None


def test_admin_cannot_delete_a_photo_of_the_user(helper, helper_client, admin_client):
    message = send_support_photo(helper_client, helper)

    assert delete_photo(admin_client, helper, message).status_code == 404


def test_export_of_a_paywalled_family_holds_a_photo_of_the_team(sign_in, admin_client):
    family = FamilyFactory(profile__free_views_used=5)
    attachment_id = send_support_photo(admin_client, family)["attachment"]["id"]

    names = export_archive(sign_in(family)).namelist()

    assert f"media/attachments/{attachment_id}-full.jpg" in names


def test_account_deletion_erases_the_photos_of_both_sides(
    app, helper, helper_client, admin_client, run_pending_jobs
):
    send_support_photo(helper_client, helper)
    send_support_photo(admin_client, helper)

    helper_client.delete("/me")
    run_pending_jobs()

    assert list_stored_attachments(app) == []


def test_deletion_of_an_admin_keeps_the_texts_and_erases_the_photos(
    app, helper, helper_client, admin_client, run_pending_jobs
):
    AdminFactory()
    send_support_message(admin_client, helper, "Hello")
    send_support_photo(admin_client, helper)

    admin_client.delete("/me")
    run_pending_jobs()

    messages = helper_client.get(f"/support/{helper.id}/messages").json["items"]
    assert [message["text"] for message in messages] == ["Hello", ""]
    assert list_stored_attachments(app) == []
