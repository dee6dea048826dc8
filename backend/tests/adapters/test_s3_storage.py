"""The boto3 adapter against canned S3 responses. system_tests/ uses a real object store."""

import pytest
from botocore.exceptions import ClientError
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.adapters.s3_storage import S3MediaStorage
from waijai.settings import S3Settings

KEY = "videos/1.mp4"
OBJECT_PATH = f"/media/{KEY}"


@pytest.fixture
def storage(httpserver):
    return S3MediaStorage(
        S3Settings(
            endpoint_url=httpserver.url_for("/"),
            bucket="media",
            access_key_id="test",
            secret_access_key="test",
        )
    )


@pytest.fixture
def fetch_object(app, storage):
    def fetch_response(**headers):
        with app.test_request_context(headers=headers):
            return storage.build_response(KEY, "video/mp4")

    return fetch_response


def test_saved_file_is_put_in_the_bucket(storage, httpserver, tmp_path):
    httpserver.expect_request(OBJECT_PATH, "PUT").respond_with_data("")
    (tmp_path / "video").write_bytes(b"content")

    storage.save_file(KEY, tmp_path / "video")

    assert [request.data for request, _ in httpserver.log] == [b"content"]


def list_checksum_headers(httpserver):
    names = [name.lower() for request, _ in httpserver.log for name, _ in request.headers]
    return [name for name in names if "checksum" in name or name == "x-amz-trailer"]


@pytest.mark.parametrize("byte_count", [7, 9 * 1024 * 1024])
def test_save_sends_no_checksum(storage, httpserver, tmp_path, byte_count):
    httpserver.expect_request(OBJECT_PATH, "PUT").respond_with_data("")
    (tmp_path / "video").write_bytes(bytes(byte_count))

    storage.save_file(KEY, tmp_path / "video")

    assert list_checksum_headers(httpserver) == []


def test_read_requests_no_checksum(fetch_object, httpserver):
    httpserver.expect_request(OBJECT_PATH).respond_with_data("content")

    fetch_object()

    assert list_checksum_headers(httpserver) == []


def test_save_over_the_quota_reports_the_store_as_unavailable(storage, httpserver, tmp_path):
    body = "<Error><Code>QuotaExceeded</Code></Error>"
    httpserver.expect_request(OBJECT_PATH, "PUT").respond_with_data(body, status=403)
    (tmp_path / "video").write_bytes(b"content")

    with pytest.raises(AdapterUnavailableError):
        storage.save_file(KEY, tmp_path / "video")


def test_deleted_file_is_removed_from_the_bucket(storage, httpserver):
    httpserver.expect_request(OBJECT_PATH).respond_with_data("", status=204)

    storage.delete_file(KEY)

    assert [request.method for request, _ in httpserver.log] == ["DELETE"]


def test_local_path_holds_the_object(storage, httpserver):
    httpserver.expect_request(OBJECT_PATH).respond_with_data("content")

    with storage.open_local_path(KEY) as path:
        assert path.read_bytes() == b"content"


def test_response_holds_the_whole_object(fetch_object, httpserver):
    httpserver.expect_request(OBJECT_PATH).respond_with_data("content")

    response = fetch_object()

    assert response.status_code == 200
    assert response.data == b"content"


def test_range_request_is_passed_to_the_store(fetch_object, httpserver):
    httpserver.expect_request(OBJECT_PATH, headers={"Range": "bytes=0-2"}).respond_with_data(
        "con", status=206, headers={"Content-Range": "bytes 0-2/7"}
    )

    response = fetch_object(Range="bytes=0-2")

    assert response.status_code == 206
    assert response.headers["Content-Range"] == "bytes 0-2/7"


@pytest.mark.parametrize(
    ("status", "error_code", "expected_error"),
    [
        (404, "NoSuchKey", FileNotFoundError),
        (416, "InvalidRange", RequestedRangeNotSatisfiable),
        (403, "AccessDenied", ClientError),
    ],
)
def test_store_error_is_converted(fetch_object, httpserver, status, error_code, expected_error):
    body = f"<Error><Code>{error_code}</Code></Error>"
    httpserver.expect_request(OBJECT_PATH).respond_with_data(body, status=status)

    with pytest.raises(expected_error):
        fetch_object()
