import errno
import os
from pathlib import Path
from time import time
from unittest.mock import patch

import pytest

from waijai.adapters.disk_storage import DiskMediaStorage
from waijai.adapters.interfaces import AdapterUnavailableError

KEY = "documents/1.jpg"


@pytest.fixture
def root_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def storage(root_directory):
    return DiskMediaStorage(root_directory)


@pytest.fixture
def source_path(tmp_path):
    (tmp_path / "source").write_bytes(b"content")
    return tmp_path / "source"


def list_files(directory):
    return [str(path.relative_to(directory)) for path in directory.glob("*/*")]


def test_save_to_a_full_disk_leaves_no_file(storage, root_directory, source_path):
    with (
        patch.object(os, "fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")),
        pytest.raises(AdapterUnavailableError, match="errno=28"),
    ):
        storage.save_file(KEY, source_path)

    assert list_files(root_directory) == []


def test_deletion_erases_the_partial_file_of_a_killed_save(storage, root_directory, source_path):
    with patch.object(Path, "replace"):
        storage.save_file(KEY, source_path)
    assert len(list_files(root_directory)) == 1

    storage.delete_file(KEY)

    assert list_files(root_directory) == []


@pytest.mark.parametrize(
    ("name", "age_seconds", "expected_file_count"),
    [("a.partial", 3700, 0), ("a.partial", 60, 1), ("a.jpg", 3700, 1)],
)
def test_start_deletes_only_abandoned_partial_files(
    root_directory, name, age_seconds, expected_file_count
):
    path = root_directory / "documents" / name
    path.parent.mkdir(parents=True)
    path.touch()
    os.utime(path, (time() - age_seconds,) * 2)

    DiskMediaStorage(root_directory)

    assert len(list_files(root_directory)) == expected_file_count
