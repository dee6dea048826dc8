"""`MediaStorage` on a local or network-mounted directory."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from flask import Response, send_file


class DiskMediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()

    def save_file(self, key: str, source_path: Path) -> None:
        destination_path = self._root_directory / key
        destination_path.parent.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so a reader never sees a partial file.
        partial_path = destination_path.with_name(f"{uuid4()}.partial")
        shutil.copyfile(source_path, partial_path)
        partial_path.replace(destination_path)

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        yield (self._root_directory / key).resolve(strict=True)

    def build_response(self, key: str, mimetype: str) -> Response:
        return send_file(self._root_directory / key, mimetype=mimetype)

    def delete_file(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)
