"""Each disk is a small tmpfs with 4 KB free, so that a write starts and then fails."""

import os
import subprocess
from contextlib import ExitStack
from uuid import uuid4

import pytest

from system_tests.clients import assert_chat_works, connect_pair, create_client
from system_tests.onboarding import (
    fetch_video_status,
    render_media,
    upload_video,
    wait_until_retry_converts,
)
from system_tests.processes import wait_until
from tests.factories.users import HelperFactory
from tests.support.database import fetch_one
from waijai.models.media_file import MediaFile

DISK_BYTES = 16 * 1024 * 1024
FREE_BYTES = 4096
FILLER_NAME = "filler"


@pytest.fixture
def fill_disk():
    """Mount a full disk on `directory`, and return the function that frees its space."""
    with ExitStack() as exit_stack:

        def mount_full_disk(directory):
            command = ["mount", "-t", "tmpfs", "-o", f"size={DISK_BYTES}", "tmpfs", directory]
            if subprocess.run(command).returncode != 0:
                pytest.skip("mounting a tmpfs needs root with CAP_SYS_ADMIN")
            exit_stack.callback(subprocess.run, ["umount", "--lazy", directory], check=True)
            filler_path = directory / FILLER_NAME
            filler_path.write_bytes(os.urandom(DISK_BYTES - FREE_BYTES))
            return filler_path.unlink

        yield mount_full_disk


@pytest.fixture(scope="module")
def video_content(tmp_path_factory):
    output_path = tmp_path_factory.mktemp("video") / "introduction.mp4"
    return render_media("testsrc=s=360x640:r=5:d=16", output_path, "-pix_fmt", "yuv420p")


@pytest.fixture
def helper_client(cluster):
    return create_client(cluster, HelperFactory())


def wait_until_attempt_fails(video_id):
    def has_attempt_ended():
        video = fetch_one(MediaFile, id=video_id)
        is_released = video.conversion_attempt_count > 0 and video.conversion_started_at is None
        return is_released or video.status != "converting"

    wait_until(has_attempt_ended)


def test_upload_to_a_full_media_disk_gets_503(cluster, fill_disk, helper_client, video_content):
    fill_disk(cluster.media_directory)

    assert helper_client.put(f"/me/videos/{uuid4()}", data=video_content).status_code == 503


def test_upload_to_a_full_media_disk_leaves_no_file(
    cluster, fill_disk, helper_client, video_content
):
    fill_disk(cluster.media_directory)

    helper_client.put(f"/me/videos/{uuid4()}", data=video_content)

    paths = cluster.media_directory.rglob("*")
    assert [path.name for path in paths if path.is_file()] == [FILLER_NAME]


def test_refused_upload_succeeds_once_the_media_disk_has_space(
    cluster, fill_disk, helper_client, video_content
):
    free_space, video_id = fill_disk(cluster.media_directory), uuid4()
    helper_client.put(f"/me/videos/{video_id}", data=video_content)

    free_space()
    helper_client.fetch_json("PUT", f"/me/videos/{video_id}", data=video_content)

    wait_until_retry_converts(cluster, helper_client, video_id)


def test_video_is_converted_once_the_workers_temporary_disk_has_space(
    cluster, fill_disk, helper_client
):
    free_space = fill_disk(cluster.worker_temporary_directory)
    video_id = upload_video(helper_client, cluster.directory)
    wait_until_attempt_fails(video_id)
    assert fetch_video_status(helper_client, video_id) == "converting"

    free_space()

    wait_until_retry_converts(cluster, helper_client, video_id)


def test_upload_to_a_full_temporary_disk_gets_503(
    cluster, fill_disk, start_extra_server, video_content, tmp_path
):
    fill_disk(tmp_path)
    _, url = start_extra_server(TMPDIR=str(tmp_path))
    client = create_client(cluster, HelperFactory(), url)

    assert client.put(f"/me/videos/{uuid4()}", data=video_content).status_code == 503


def test_chat_works_with_every_disk_full(cluster, fill_disk, start_extra_server, tmp_path):
    for directory in (cluster.media_directory, cluster.worker_temporary_directory, tmp_path):
        fill_disk(directory)
    _, url = start_extra_server(TMPDIR=str(tmp_path))

    with connect_pair(cluster, url, url) as pair:
        assert_chat_works(*pair)
