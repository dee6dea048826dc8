"""Uploading a photo and sending it as a message."""

from base64 import b64decode
from datetime import timedelta
from io import BytesIO
from random import Random
from uuid import uuid4

import pytest
from limits import parse
from PIL import Image

from tests.factories.pairs import create_chat
from tests.factories.users import SubscriberFactory
from tests.support.attachments import (
    fetch_attachment,
    list_stored_attachments,
    post_attachment_message,
    send_photo,
    upload_photo,
)
from tests.support.media import build_phone_photo, build_photo, build_video
from waijai.clock import get_current_time
from waijai.extensions import limiter


def open_received_image(pair, content, variant):
    attachment = send_photo(pair.helper_client, pair.chat, content)["attachment"]
    return Image.open(BytesIO(fetch_attachment(pair.family_client, attachment, variant).data))


def test_recipient_gets_the_message_live(pair, connect_socket):
    socket = connect_socket(pair.family)

    message = send_photo(pair.helper_client, pair.chat, text="Lunch")

    assert socket.get_events("message.new") == [{"message": message}]


def test_history_has_the_size_of_the_photo(pair, message):
    (item,) = pair.family_client.get(f"/chats/{pair.chat.id}/messages").json["items"]

    assert item["attachment"]["width"] == 40
    assert item["attachment"]["height"] == 20


def test_caption_is_translated(pair, message):
    body = {"source": "message", "id": message["id"]}

    assert pair.family_client.post("/translations", json=body).status_code == 200


def test_notification_has_no_caption(pair, message):
    assert "Lunch" not in pair.family_client.get("/notifications").text


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
def test_no_gps_tag_or_other_metadata_reaches_the_recipient(pair, variant):
    image = open_received_image(pair, build_phone_photo(), variant)

    assert dict(image.getexif()) == {}
    assert [name for name in image.info if not name.startswith("jfif")] == []


def test_photo_arrives_upright(pair):
    assert open_received_image(pair, build_phone_photo(), "full").size == (20, 40)


@pytest.mark.parametrize(("variant", "size"), [("full", (1280, 960)), ("thumbnail", (640, 480))])
def test_large_photo_is_resized(pair, variant, size):
    assert open_received_image(pair, build_photo((4000, 3000)), variant).size == size


def test_photo_of_pure_noise_is_under_300_kb(pair):
    output = BytesIO()
    Image.frombytes("RGB", (1280, 960), Random(0).randbytes(1280 * 960 * 3)).save(output, "PNG")
    attachment = send_photo(pair.helper_client, pair.chat, output.getvalue())["attachment"]

    assert len(fetch_attachment(pair.family_client, attachment).data) < 300_000


def test_placeholder_is_12_pixels_wide(message):
    content = b64decode(message["attachment"]["placeholder"].partition(",")[2])

    assert Image.open(BytesIO(content)).size == (12, 6)


@pytest.mark.parametrize(
    ("build_content", "status", "code"),
    [
        (bytes, 422, "photo_empty"),
        (build_video, 422, "photo_unreadable"),
        (lambda: build_photo((8000, 8000), "PNG", "1"), 422, "photo_too_large"),
        (lambda: bytes(15 * 1024 * 1024 + 1), 413, "payload_too_large"),
    ],
)
def test_bad_file_names_its_cause(pair, build_content, status, code):
    response = upload_photo(pair.helper_client, pair.chat, build_content())

    assert response.status_code == status
    assert response.json["error"]["code"] == code


def test_repeated_upload_keeps_the_first_file(pair):
    attachment = upload_photo(pair.helper_client, pair.chat).json

    response = upload_photo(pair.helper_client, pair.chat, build_photo((8, 8)), attachment["id"])

    assert response.json == attachment


def test_upload_cannot_take_the_id_of_the_other_members_photo(pair, message):
    response = upload_photo(pair.family_client, pair.chat, None, message["attachment"]["id"])

    assert response.status_code == 404


def test_201st_attachment_of_a_day_is_refused(pair):
    limiter.limiter.hit(parse("200/day"), "uploads", "chat", str(pair.helper.id), cost=199)

    assert upload_photo(pair.helper_client, pair.chat).status_code == 200
    assert upload_photo(pair.helper_client, pair.chat).json["error"]["code"] == "daily_limit"


def test_attachment_cannot_be_sent_twice(pair, message):
    response = post_attachment_message(pair.helper_client, pair.chat, message["attachment"]["id"])

    assert response.json["error"]["code"] == "attachment_missing"


def test_upload_cannot_be_sent_in_another_chat(pair):
    attachment = upload_photo(pair.helper_client, pair.chat).json
    other_chat = create_chat(SubscriberFactory(), pair.helper)

    response = post_attachment_message(pair.helper_client, other_chat, attachment["id"])

    assert response.json["error"]["code"] == "attachment_missing"


def test_unknown_attachment_is_refused(pair):
    response = post_attachment_message(pair.helper_client, pair.chat, uuid4())

    assert response.json["error"]["code"] == "attachment_missing"


def test_unsent_upload_is_erased_after_a_week(app, pair, run_job, time_machine):
    upload_photo(pair.helper_client, pair.chat)
    time_machine.move_to(get_current_time() + timedelta(days=8))

    run_job("erase_expired_media")

    assert list_stored_attachments(app) == []
