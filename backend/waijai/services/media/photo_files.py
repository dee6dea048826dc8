"""Validates and sanitizes photos in a child process, so that decoding never blocks a server."""

import subprocess
import sys
from pathlib import Path
from threading import Lock

from waijai.errors import InvalidInputError, ServiceUnavailableError

MAX_PHOTO_PIXELS = 60_000_000
# The two timeouts together stay below the 60 s after which Android abandons an upload's response.
QUEUE_TIMEOUT_SECONDS = 35
DECODING_TIMEOUT_SECONDS = 20

DECODER_COMMAND = (sys.executable, "-m", "waijai.services.media.photo_decoder")
PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[3]
# These are the decoder's exit statuses for a fault of the file. Any other is a fault of the host.
TOO_LARGE_STATUS = 10
UNREADABLE_STATUS = 11

# One decoder at a time bounds the memory of a server process.
_decoder_lock = Lock()


def sanitize_photo(source_path: Path, output_path: Path) -> None:
    """Write the photo as an upright, opaque sRGB JPEG without metadata."""
    result = _run_decoder(source_path)
    if result.returncode == TOO_LARGE_STATUS:
        raise _build_error("photo_too_large", f"the photo exceeds {MAX_PHOTO_PIXELS=}")
    if result.returncode == UNREADABLE_STATUS:
        raise _build_error("photo_unreadable", "the file is not a JPEG, PNG or WebP")
    if result.returncode != 0:
        raise _build_unavailable_error(f"failed with returncode={result.returncode}")
    output_path.write_bytes(result.stdout)


def _run_decoder(source_path: Path) -> subprocess.CompletedProcess[bytes]:
    if not _decoder_lock.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise _build_unavailable_error(f"was busy for {QUEUE_TIMEOUT_SECONDS=}")
    try:
        return subprocess.run(
            [*DECODER_COMMAND, source_path.absolute()],
            cwd=PACKAGE_PARENT_DIRECTORY,
            capture_output=True,
            timeout=DECODING_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise _build_unavailable_error(f"exceeded {DECODING_TIMEOUT_SECONDS=}") from error
    finally:
        _decoder_lock.release()


def _build_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"document": [code]})


def _build_unavailable_error(description: str) -> ServiceUnavailableError:
    return ServiceUnavailableError("service_unavailable", f"the photo decoder {description}")
