"""`MediaStorage` on a local or network-mounted directory."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from time import time
from urllib.parse import quote
from uuid import uuid4

from flask import Response, send_file
from gevent import get_hub

from waijai.adapters.interfaces import AdapterUnavailableError

# No save takes this long, so an older partial file belongs to a process that was killed.
MAX_PARTIAL_FILE_AGE_SECONDS = 3600


class DiskMediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()
        self._partial_directory = self._root_directory / "partial"
        self._delete_abandoned_partial_files()

    def save_file(self, key: str, source_path: Path) -> None:
        partial_path = self._partial_directory / f"{quote(key, safe='')}.{uuid4()}.partial"
        # Disk writes block, so they run outside the event loop's thread.
        error = get_hub().threadpool.apply(
            _attempt_atomic_copy, (source_path, partial_path, self._root_directory / key)
        )
        if error is not None:
            raise AdapterUnavailableError(f"saving {key=} failed: errno={error.errno}") from error

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        yield (self._root_directory / key).resolve(strict=True)

    def build_response(self, key: str, mimetype: str) -> Response:
        return send_file(self._root_directory / key, mimetype=mimetype)

    def delete_file(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)
        for partial_path in self._partial_directory.glob(f"{quote(key, safe='')}.*.partial"):
            partial_path.unlink(missing_ok=True)

    def _delete_abandoned_partial_files(self) -> None:
        # Release 1.0.0 wrote them beside their destinations, so every directory is searched.
        for path in self._root_directory.glob("*/*.partial"):
            with suppress(OSError):
                if time() - path.stat().st_mtime > MAX_PARTIAL_FILE_AGE_SECONDS:
                    path.unlink()


def _attempt_atomic_copy(
    source_path: Path, partial_path: Path, destination_path: Path
) -> OSError | None:
    """Return the error instead of raising it, which would make the thread pool print it."""
    try:
        partial_path.parent.mkdir(parents=True, exist_ok=True)
        destination_path.parent.mkdir(parents=True, exist_ok=True)
        with source_path.open("rb") as source_file, partial_path.open("wb") as partial_file:
            shutil.copyfileobj(source_file, partial_file)
            partial_file.flush()
            # A network file system may report a full disk only here.
            os.fsync(partial_file.fileno())
        # The rename is atomic, so a reader never sees a partial file.
        partial_path.replace(destination_path)
    except OSError as error:
        with suppress(OSError):
            partial_path.unlink()
        return error
    return None
