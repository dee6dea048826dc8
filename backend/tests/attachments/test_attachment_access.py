"""Who can fetch an attachment. Every request is checked, so an earlier success grants nothing."""

import pytest

from tests.factories.pairs import create_block
from tests.factories.reports import post_report
from tests.factories.users import SubscriberFactory
from tests.support.attachments import fetch_attachment, send_photo, upload_photo
from tests.support.exports import export_archive


def list_exported_attachments(client):
    return [name for name in export_archive(client).namelist() if "attachments/" in name]


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
def test_third_user_gets_404(message, sign_in, variant):
    response = fetch_attachment(sign_in(SubscriberFactory()), message["attachment"], variant)

    assert response.status_code == 404


def test_url_without_a_token_gets_401(message, client):
    assert fetch_attachment(client, message["attachment"]).status_code == 401


def test_block_ends_the_access_of_the_blocked_user(pair, message):
    assert fetch_attachment(pair.family_client, message["attachment"]).status_code == 200

    create_block(pair.helper, pair.family)

    assert fetch_attachment(pair.family_client, message["attachment"]).status_code == 403


def test_sender_reads_her_own_photo_after_a_block(pair, message):
    create_block(pair.family, pair.helper)

    assert fetch_attachment(pair.helper_client, message["attachment"]).status_code == 200


def test_no_cache_serves_a_file_without_the_check(pair, message):
    response = fetch_attachment(pair.family_client, message["attachment"])

    assert response.headers["Cache-Control"] == "private, no-cache"


def test_recipient_cannot_fetch_an_unsent_upload(pair):
    attachment = upload_photo(pair.helper_client, pair.chat).json

    assert fetch_attachment(pair.family_client, attachment).status_code == 404


def test_admin_cannot_fetch_an_unreported_photo(message, admin_client):
    assert fetch_attachment(admin_client, message["attachment"]).status_code == 404


def test_admin_fetches_the_photo_that_the_evidence_names(pair, message, admin_client):
    post_report(pair.family_client, pair.helper)
    (report,) = admin_client.get(f"/admin/users/{pair.helper.id}/reports").json["items"]

    response = fetch_attachment(admin_client, {"id": report["evidence"][0]["attachmentId"]})

    assert response.status_code == 200


def test_admin_cannot_fetch_a_photo_sent_after_the_report(pair, admin_client):
    post_report(pair.family_client, pair.helper)
    message = send_photo(pair.helper_client, pair.chat)

    assert fetch_attachment(admin_client, message["attachment"]).status_code == 404


@pytest.mark.parametrize("client_name", ["helper_client", "family_client"])
def test_export_of_each_member_has_the_photo(pair, message, client_name):
    names = list_exported_attachments(getattr(pair, client_name))

    assert f"media/attachments/{message['attachment']['id']}-full.jpg" in names


def test_export_of_a_blocked_user_lacks_the_received_photo(pair, message):
    create_block(pair.helper, pair.family)

    assert list_exported_attachments(pair.family_client) == []
