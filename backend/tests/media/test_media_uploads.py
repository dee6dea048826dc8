import subprocess
from functools import partial
from io import BytesIO
from unittest.mock import Mock, patch
from uuid import uuid4

import pytest
from PIL import Image

from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.media import (
    H264_OPTIONS,
    build_phone_photo,
    build_phone_video,
    build_photo,
    build_video,
    list_stored_files,
    probe_video,
    upload_document,
    upload_video,
)

HEVC_OPTIONS = ("-c:v", "libx265", "-preset", "ultrafast", "-x265-params", "log-level=none")
VP8_OPTIONS = ("-c:v", "libvpx", "-deadline", "realtime")
FAST_START_OPTIONS = (*H264_OPTIONS, "-movflags", "+faststart")


@pytest.fixture
def helper_client(sign_in):
    return sign_in(HelperFactory())


@pytest.fixture
def convert_upload(helper_client, run_pending_jobs):
    def convert_content(content):
        video = upload_video(helper_client, content).json
        run_pending_jobs()
        return video

    return convert_content


def read_stored_document(app, response):
    directory = app.extensions["settings"].media_directory
    return (directory / f"documents/{response.json['id']}.jpg").read_bytes()


def test_phone_video_of_60_04_seconds_is_accepted_as_60(helper_client):
    assert probe_video(build_phone_video())["format"]["duration"].startswith("60.04")

    assert upload_video(helper_client, build_phone_video()).json["durationSeconds"] == 60


@pytest.mark.parametrize(
    ("source", "expected_size"),
    [
        pytest.param({"suffix": ".mov"}, (128, 72), id="MOV without audio"),
        pytest.param({"options": HEVC_OPTIONS}, (128, 72), id="HEVC"),
        pytest.param({"suffix": ".webm", "options": VP8_OPTIONS}, (128, 72), id="WebM"),
        pytest.param({"size": "1920x1080"}, (1280, 720), id="1080p"),
    ],
)
def test_video_is_converted_to_h264_mp4(client, convert_upload, source, expected_size):
    video = convert_upload(build_video(**source))

    served = probe_video(client.get(video["videoUrl"]).data)
    stream = served["streams"][0]
    assert served["format"]["tags"]["major_brand"] == "isom"
    assert stream["codec_name"] == "h264"
    assert (stream["width"], stream["height"]) == expected_size


def test_conversion_makes_poster(client, convert_upload):
    video = convert_upload(build_video())

    assert Image.open(BytesIO(client.get(video["posterUrl"]).data)).size == (128, 72)


def test_data_saver_rendition_is_served(client, convert_upload):
    video_url = convert_upload(build_video())["videoUrl"]

    data_saver = client.get(video_url.replace("/720p", "/360p"))

    assert data_saver.status_code == 200
    assert len(data_saver.data) < len(client.get(video_url).data)


def test_streamed_webm_without_duration_is_measured(helper_client):
    content = build_video(20, suffix=".webm", options=(*VP8_OPTIONS, "-live", "1"), frame_rate=5)

    assert upload_video(helper_client, content).json["durationSeconds"] == 20


@pytest.mark.parametrize(("seconds", "expected_seconds"), [(14.6, 15), (60.4, 60)])
def test_duration_is_rounded(helper_client, seconds, expected_seconds):
    response = upload_video(helper_client, build_video(seconds, frame_rate=5))

    assert response.json["durationSeconds"] == expected_seconds


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: build_video(14.4, frame_rate=5), "video_too_short"),
        (lambda: build_video(60.6, frame_rate=5), "video_too_long"),
        (lambda: build_video()[:9000], "video_truncated"),
        (lambda: build_video(options=FAST_START_OPTIONS)[:9000], "video_truncated"),
        (lambda: build_video(suffix=".webm", options=VP8_OPTIONS)[:9000], "video_truncated"),
        (lambda: build_video(1, "4112x4112"), "video_unreadable"),
        (lambda: b"plain text", "video_unreadable"),
        (lambda: b"", "video_unreadable"),
        (build_photo, "video_unreadable"),
    ],
)
def test_refused_video_names_the_cause(app, helper_client, build_content, expected_code):
    response = upload_video(helper_client, build_content())

    assert response.status_code == 422
    assert response.json["error"]["code"] == expected_code
    assert list_stored_files(app) == []


def test_probe_timeout_returns_503(helper_client, monkeypatch):
    content = build_video()
    monkeypatch.setattr(
        subprocess, "run", Mock(side_effect=subprocess.TimeoutExpired("ffprobe", 30))
    )

    assert get_error(upload_video(helper_client, content)) == (503, "service_unavailable")


def test_video_over_50_mb_returns_413(helper_client):
    assert upload_video(helper_client, bytes(50 * 1024 * 1024 + 1)).status_code == 413


def test_retried_video_upload_keeps_first_file(helper_client, adapters):
    video_id = upload_video(helper_client, build_video(15)).json["id"]

    response = upload_video(helper_client, build_video(16), video_id)

    assert response.json["durationSeconds"] == 15
    assert adapters.job_queue.pending_jobs == [("convert_video", (video_id,))]


def test_upload_is_saved_by_a_retry_after_a_storage_failure(app, helper_client, adapters):
    video_id = uuid4()
    with patch.object(adapters.media_storage, "save_file", side_effect=OSError):
        upload_video(helper_client, video_id=video_id)

    response = upload_video(helper_client, video_id=video_id)

    assert response.status_code == 200
    assert list_stored_files(app) == [f"sources/{video_id}"]


def test_concurrent_retries_enqueue_one_conversion(sign_in, adapters):
    helper, content, video_id = HelperFactory(), build_video(), uuid4()

    run_in_parallel(*(partial(upload_video, sign_in(helper), content, video_id) for _ in range(2)))

    assert adapters.job_queue.pending_jobs == [("convert_video", (str(video_id),))]


def test_source_saved_after_a_retry_was_converted_is_removed(
    app, sign_in, adapters, run_pending_jobs, monkeypatch
):
    helper, video_id = HelperFactory(), uuid4()
    retry_client, storage = sign_in(helper), adapters.media_storage
    save_file = storage.save_file

    def retry_and_convert():
        upload_video(retry_client, video_id=video_id)
        run_pending_jobs()

    def save_after_retry(key, path):
        monkeypatch.setattr(storage, "save_file", save_file)
        run_in_parallel(retry_and_convert)
        save_file(key, path)

    monkeypatch.setattr(storage, "save_file", save_after_retry)

    response = upload_video(sign_in(helper), video_id=video_id)

    assert response.json["status"] == "ready"
    assert f"sources/{video_id}" not in list_stored_files(app)


def test_upload_to_another_helpers_video_id_returns_404(helper_client, sign_in):
    video_id = upload_video(helper_client).json["id"]

    assert upload_video(sign_in(HelperFactory()), video_id=video_id).status_code == 404


def test_another_helpers_video_returns_404(helper_client, sign_in):
    video_id = upload_video(helper_client).json["id"]

    assert sign_in(HelperFactory()).get(f"/me/videos/{video_id}").status_code == 404


def test_family_cannot_upload(sign_in):
    assert upload_document(sign_in(FamilyFactory())).status_code == 403


def test_id_photo_is_stored_upright_without_metadata(app, helper_client):
    response = upload_document(helper_client, build_phone_photo())

    stored = Image.open(BytesIO(read_stored_document(app, response)))
    assert stored.size == (20, 40)
    assert dict(stored.getexif()) == {}
    assert "comment" not in stored.info


def test_large_png_is_stored_as_smaller_jpeg(app, helper_client):
    response = upload_document(helper_client, build_photo((4800, 600), "PNG", "RGBA"))

    stored = Image.open(BytesIO(read_stored_document(app, response)))
    assert stored.format == "JPEG"
    assert stored.size == (2400, 300)


def test_retried_document_upload_cannot_replace_the_file(app, helper_client):
    document_id = uuid4()
    upload_document(helper_client, build_photo((40, 20)), document_id)

    response = upload_document(helper_client, build_photo((10, 10)), document_id)

    assert Image.open(BytesIO(read_stored_document(app, response))).size == (40, 20)


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: build_photo((8000, 7501), "PNG", "1"), "photo_too_large"),
        (lambda: build_photo(image_format="GIF"), "photo_unreadable"),
        (lambda: build_photo((400, 400))[:800], "photo_unreadable"),
        (lambda: b"plain text", "photo_unreadable"),
    ],
)
def test_refused_photo_names_the_cause(helper_client, build_content, expected_code):
    response = upload_document(helper_client, build_content())

    assert response.status_code == 422
    assert response.json["error"]["code"] == expected_code


def test_photo_over_15_mb_returns_413(helper_client):
    assert upload_document(helper_client, bytes(15 * 1024 * 1024 + 1)).status_code == 413


def test_sixty_first_upload_in_a_day_returns_429(helper_client):
    for _ in range(60):
        upload_document(helper_client, b"")

    assert upload_document(helper_client).status_code == 429
