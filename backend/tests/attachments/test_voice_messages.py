"""Uploading a recording and sending it as a message."""

from uuid import uuid4

import pytest

from tests.factories.pairs import create_block
from tests.factories.reports import post_report
from tests.factories.users import SubscriberFactory
from tests.support.attachments import fetch_attachment, list_stored_attachments
from tests.support.media import build_photo, build_video
from tests.support.voice import build_voice, send_voice, upload_voice
from waijai.services.media.video_probe import run_ffprobe


@pytest.fixture
def message(pair):
    return send_voice(pair.helper_client, pair.chat)


def test_recipient_gets_the_message_live(pair, connect_socket):
    socket = connect_socket(pair.family)

    message = send_voice(pair.helper_client, pair.chat)

    assert socket.get_events("message.new") == [{"message": message}]


def test_message_has_kind_voice(message):
    assert message["kind"] == "voice"


@pytest.mark.parametrize("extension", ["m4a", "webm"])
def test_duration_is_measured(pair, extension):
    attachment = upload_voice(pair.helper_client, pair.chat, build_voice(3, extension)).json

    assert attachment["durationMs"] == pytest.approx(3000, abs=150)


def test_browser_recording_is_served_as_aac(pair, tmp_path):
    message = send_voice(pair.helper_client, pair.chat, build_voice(extension="webm"))
    path = tmp_path / "received"

    path.write_bytes(fetch_attachment(pair.family_client, message["attachment"]).data)

    assert [stream["codec_name"] for stream in run_ffprobe(path)["streams"]] == ["aac"]


def test_file_has_no_metadata(pair, message):
    assert b"private-title" not in fetch_attachment(pair.family_client, message["attachment"]).data


def test_file_is_served_in_ranges(pair, message):
    url = f"/me/attachments/{message['attachment']['id']}/full"

    response = pair.family_client.get(url, headers={"Range": "bytes=0-1"}, buffered=True)

    assert response.status_code == 206


def test_waveform_follows_the_loudness(pair):
    content = build_voice(audio_filter="volume=0:enable='lt(t,1)'")

    waveform = upload_voice(pair.helper_client, pair.chat, content).json["waveform"]

    assert waveform[0] == 0
    assert waveform[24] == pytest.approx(100, abs=10)


def test_silence_has_a_flat_waveform(pair):
    content = build_voice(audio_filter="volume=0")

    assert set(upload_voice(pair.helper_client, pair.chat, content).json["waveform"]) == {0}


def test_recording_that_stopped_late_is_trimmed(pair):
    assert upload_voice(pair.helper_client, pair.chat, build_voice(61)).json["durationMs"] == 60_000


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (bytes, "voice_empty"),
        (lambda: build_voice(0.2), "voice_too_short"),
        (lambda: build_voice(63, "webm"), "voice_too_long"),
        (lambda: build_voice()[:2000], "voice_unreadable"),
        (build_photo, "voice_unreadable"),
        (build_video, "voice_unreadable"),
    ],
)
def test_defect_is_named(pair, build_content, expected_code):
    response = upload_voice(pair.helper_client, pair.chat, build_content())

    assert response.json["error"]["code"] == expected_code


def test_body_over_two_megabytes_returns_413(pair):
    assert upload_voice(pair.helper_client, pair.chat, bytes(2**21 + 1)).status_code == 413


def test_repeated_upload_stores_one_file(app, pair):
    attachment_id = uuid4()

    upload_voice(pair.helper_client, pair.chat, attachment_id=attachment_id)
    upload_voice(pair.helper_client, pair.chat, attachment_id=attachment_id)

    assert len(list_stored_attachments(app)) == 1


def test_third_user_cannot_fetch_the_file(sign_in, message):
    response = fetch_attachment(sign_in(SubscriberFactory()), message["attachment"])

    assert response.status_code == 404


def test_blocked_user_cannot_fetch_the_file(pair, message):
    create_block(pair.helper, pair.family)

    assert fetch_attachment(pair.family_client, message["attachment"]).status_code == 403


def test_deleted_recording_cannot_be_fetched(pair, message):
    pair.helper_client.delete(f"/messages/{message['id']}/attachment")

    assert fetch_attachment(pair.family_client, message["attachment"]).status_code == 404


def test_report_keeps_what_the_player_needs(pair, message, admin_client):
    post_report(pair.family_client, pair.helper)

    (report,) = admin_client.get(f"/admin/users/{pair.helper.id}/reports").json["items"]

    assert report["evidence"][-1]["voice"] == message["attachment"]
