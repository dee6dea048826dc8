"""Bodies at their size limit, as gunicorn presents them: with `wsgi.input_terminated` set."""

from uuid import uuid4

import pytest

from tests.factories.users import HelperFactory
from tests.support.media import build_photo, build_video, pad_mp4

MEBIBYTE = 1024 * 1024
FRAMINGS = {"content length": {}, "chunked": {"HTTP_TRANSFER_ENCODING": "chunked"}}


@pytest.fixture(params=FRAMINGS)
def put_body(request, sign_in):
    client = sign_in(HelperFactory())
    environ = {"wsgi.input_terminated": True} | FRAMINGS[request.param]
    return lambda path, body: client.put(
        path, data=body, content_type="application/json", environ_overrides=environ
    )


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_video_limit_is_inclusive(put_body, excess_bytes, expected_status):
    body = pad_mp4(build_video(), 50 * MEBIBYTE + excess_bytes)

    assert put_body(f"/me/videos/{uuid4()}", body).status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_photo_limit_is_inclusive(put_body, excess_bytes, expected_status):
    body = build_photo().ljust(15 * MEBIBYTE + excess_bytes, b"\0")

    assert put_body(f"/me/documents/{uuid4()}", body).status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_json_limit_is_inclusive(put_body, excess_bytes, expected_status):
    body = b'{"isPaused": true}'.ljust(64 * 1024 + excess_bytes)

    assert put_body("/me/helper-profile/pause", body).status_code == expected_status
