"""The contract of `MediaStorage`, on a directory and on a real SeaweedFS."""

import json

import boto3
import pytest
from botocore.exceptions import BotoCoreError, ClientError
from flask import Flask

from system_tests.processes import ManagedProcess, find_free_port, wait_until
from waijai.adapters.disk_storage import DiskMediaStorage
from waijai.adapters.s3_storage import S3MediaStorage
from waijai.settings import S3Settings


@pytest.fixture(scope="module")
def s3_settings(tmp_path_factory):
    directory = tmp_path_factory.mktemp("seaweedfs")
    ports = {
        f"{service}.port{suffix}": find_free_port()
        for service in ("master", "volume", "filer", "s3")
        for suffix in ("", ".grpc")
    }
    identity = {
        "name": "waijai",
        "credentials": [{"accessKey": "key", "secretKey": "secret"}],
        "actions": ["Admin"],
    }
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    options = ports | {
        "dir": directory,
        "ip": "127.0.0.1",
        "ip.bind": "127.0.0.1",
        "master.telemetry": "false",
        "master.volumeSizeLimitMB": 16,
        "volume.max": 32,
        "volume.minFreeSpace": "50MiB",
        "s3.config": directory / "s3.json",
        "s3.port.iceberg": 0,
    }
    process = ManagedProcess(
        ["weed", "server", "-s3", *(f"-{name}={value}" for name, value in options.items())],
        directory / "weed.log",
        cwd=directory,
    )
    endpoint_url = f"http://127.0.0.1:{ports['s3.port']}"
    client = boto3.client(
        "s3",
        "us-east-1",
        endpoint_url=endpoint_url,
        aws_access_key_id="key",
        aws_secret_access_key="secret",
    )

    def attempt_create_bucket():
        try:
            return client.create_bucket(Bucket="media")
        except (BotoCoreError, ClientError):
            return None

    process.start()
    try:
        wait_until(attempt_create_bucket)
        yield S3Settings(
            endpoint_url=endpoint_url,
            bucket="media",
            access_key_id="key",
            secret_access_key="secret",
        )
    finally:
        process.kill()


@pytest.fixture(params=["disk", "s3"])
def storage(request, tmp_path):
    """A storage that holds b"0123456789" under "videos/clip"."""
    storage = (
        DiskMediaStorage(tmp_path / "media")
        if request.param == "disk"
        else S3MediaStorage(request.getfixturevalue("s3_settings"))
    )
    (tmp_path / "source").write_bytes(b"0123456789")
    storage.save_file("videos/clip", tmp_path / "source")
    return storage


def request_file(storage, key, **headers):
    app = Flask(__name__)
    app.testing = True
    app.add_url_rule("/", "file", lambda: storage.build_response(key, "video/mp4"))
    return app.test_client().get("/", headers=headers, buffered=True)


def test_saved_file_opens_as_a_local_path(storage):
    with storage.open_local_path("videos/clip") as path:
        assert path.read_bytes() == b"0123456789"


def test_saving_again_replaces_the_file(storage, tmp_path):
    (tmp_path / "source").write_bytes(b"new")

    storage.save_file("videos/clip", tmp_path / "source")

    assert request_file(storage, "videos/clip").data == b"new"


def test_whole_file_is_served_with_its_type(storage):
    response = request_file(storage, "videos/clip")

    assert response.status_code == 200
    assert response.mimetype == "video/mp4"
    assert response.data == b"0123456789"


def test_range_is_served_as_partial_content(storage):
    response = request_file(storage, "videos/clip", Range="bytes=2-4")

    assert response.status_code == 206
    assert response.headers["Content-Range"] == "bytes 2-4/10"
    assert response.data == b"234"


def test_range_past_the_end_returns_416(storage):
    assert request_file(storage, "videos/clip", Range="bytes=50-").status_code == 416


def test_deleted_file_is_not_served(storage):
    storage.delete_file("videos/clip")

    with pytest.raises(FileNotFoundError):
        request_file(storage, "videos/clip")


def test_unknown_key_does_not_open(storage):
    with pytest.raises(FileNotFoundError), storage.open_local_path("videos/unknown"):
        pass


def test_deleting_an_unknown_key_leaves_other_files(storage):
    storage.delete_file("videos/unknown")

    assert request_file(storage, "videos/clip").status_code == 200
