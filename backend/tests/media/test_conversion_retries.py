"""A fault of the host delays a conversion. It rejects no video and loses no source."""

import errno
import subprocess
from contextlib import nullcontext
from unittest.mock import patch

import pytest

from tests.factories.users import HelperFactory
from tests.support.database import fetch_one, update_record
from tests.support.media import list_stored_files, upload_video
from waijai.adapters.disk_storage import DiskMediaStorage
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.models.media_file import MediaFile
from waijai.services.profiles import video_conversion


def replace_ffmpeg(script):
    """Run the shell `script` in place of ffmpeg."""
    run = subprocess.run

    def run_command(command, **options):
        return run(["sh", "-c", script] if command[0] == "ffmpeg" else command, **options)

    return patch.object(subprocess, "run", run_command)


HOST_FAULTS = {
    "disk full in the trailer": lambda: replace_ffmpeg("echo No space left on device >&2"),
    "disk full after a damaged frame": lambda: replace_ffmpeg(
        "echo Error while decoding stream. No space left on device >&2; exit 1"
    ),
    "ffmpeg killed": lambda: replace_ffmpeg("kill -KILL $$"),
    "ffmpeg without libx264": lambda: replace_ffmpeg("echo Unknown encoder >&2; exit 1"),
    "timeout": lambda: patch.object(
        subprocess, "run", side_effect=subprocess.TimeoutExpired("", 1)
    ),
    "ffmpeg not installed": lambda: patch.object(subprocess, "run", side_effect=FileNotFoundError),
    "no temporary directory": lambda: patch.object(
        video_conversion, "TemporaryDirectory", side_effect=OSError(errno.ENOSPC, "")
    ),
    "store not mounted": lambda: patch.object(
        DiskMediaStorage, "open_local_path", side_effect=FileNotFoundError
    ),
    "store full": lambda: patch.object(
        DiskMediaStorage, "save_file", side_effect=AdapterUnavailableError
    ),
}


@pytest.fixture
def video_id(sign_in):
    return upload_video(sign_in(HelperFactory())).json["id"]


@pytest.mark.parametrize("fault", HOST_FAULTS)
def test_host_fault_keeps_the_video_converting(app, video_id, run_pending_jobs, fault):
    with HOST_FAULTS[fault]():
        run_pending_jobs()

    assert fetch_one(MediaFile, id=video_id).status == "converting"
    assert list_stored_files(app) == [f"sources/{video_id}"]


def test_video_is_converted_once_the_disk_has_space(video_id, run_job, run_pending_jobs, tmp_path):
    (tmp_path / "720p.mp4").symlink_to("/dev/full")
    with patch.object(video_conversion, "TemporaryDirectory", lambda: nullcontext(tmp_path)):
        run_pending_jobs()
    assert fetch_one(MediaFile, id=video_id).status == "converting"

    run_job("enqueue_pending_conversions")
    run_pending_jobs()

    assert fetch_one(MediaFile, id=video_id).status == "ready"


def test_fifth_failed_attempt_waits_for_its_lease(adapters, video_id, run_job, run_pending_jobs):
    update_record(fetch_one(MediaFile, id=video_id), conversion_attempt_count=4)
    with HOST_FAULTS["ffmpeg killed"]():
        run_pending_jobs()

    run_job("enqueue_pending_conversions")

    assert adapters.job_queue.pending_jobs == []


def test_video_is_converted_after_many_lost_attempts(video_id, run_pending_jobs):
    update_record(fetch_one(MediaFile, id=video_id), conversion_attempt_count=50)

    run_pending_jobs()

    assert fetch_one(MediaFile, id=video_id).status == "ready"
