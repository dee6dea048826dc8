"""A program that writes the photo at its argument's path to standard output, sanitized.

Pillow identifies the file. libvips decodes it, since it shrinks while it reads, whereas Pillow
needs 900 MB for a WebP of MAX_PHOTO_PIXELS.
"""

import sys

import pyvips
from PIL import Image

from waijai.services.media.photo_files import MAX_PHOTO_PIXELS, TOO_LARGE_STATUS, UNREADABLE_STATUS

MAX_STORED_EDGE_PIXELS = 2400
# The limit of an encoding that cannot be decoded in strips. It bounds the decoder's memory.
MAX_WHOLE_FRAME_PIXELS = 16_000_000
JPEG_QUALITY = 88
# A photo with no channel value below this is indistinguishable from a white page.
MIN_BLANK_LEVEL = 200


def _get_max_pixels(path: str, header: Image.Image) -> int:
    if header.format == "WEBP":
        # The first chunk, at offset 12, is "VP8 " only in a lossy file with one opaque frame.
        with open(path, "rb") as file:
            is_whole_frame = file.read(16)[12:] != b"VP8 "
    else:
        is_whole_frame = bool(header.info.get("progressive") or header.info.get("interlace"))
    return MAX_WHOLE_FRAME_PIXELS if is_whole_frame else MAX_PHOTO_PIXELS


def _require_supported_header(path: str) -> None:
    try:
        with Image.open(path, formats=("JPEG", "PNG", "WEBP")) as header:
            if header.width * header.height > _get_max_pixels(path, header):
                sys.exit(TOO_LARGE_STATUS)
    except Image.DecompressionBombError:
        sys.exit(TOO_LARGE_STATUS)
    except (OSError, ValueError, SyntaxError):
        sys.exit(UNREADABLE_STATUS)


def _decode_photo(path: str) -> pyvips.Image:
    """Return the photo upright, in 8-bit sRGB and within MAX_STORED_EDGE_PIXELS."""
    try:
        photo = pyvips.Image.thumbnail(path, MAX_STORED_EDGE_PIXELS, size="down", fail_on="error")
        if photo.get_typeof("icc-profile-data"):
            photo = photo.icc_transform("srgb", embedded=True)
        return photo.colourspace("srgb").copy_memory()
    except pyvips.Error as error:
        if "memory" in error.detail:
            raise
        sys.exit(UNREADABLE_STATUS)


def _flatten_transparency(photo: pyvips.Image) -> pyvips.Image:
    """Put the photo on white, or on black if its content would vanish on white."""
    if not photo.hasalpha():
        return photo
    on_white = photo.flatten(background=255)
    return on_white if on_white.min() < MIN_BLANK_LEVEL else photo.flatten(background=0)


def _write_sanitized_photo(path: str) -> None:
    _require_supported_header(path)
    # Each thread and each cached operation holds buffers of the photo's full width.
    pyvips.concurrency_set(1)
    pyvips.cache_set_max(0)
    photo = _flatten_transparency(_decode_photo(path))
    sys.stdout.buffer.write(photo.jpegsave_buffer(Q=JPEG_QUALITY, keep="none"))


if __name__ == "__main__":
    _write_sanitized_photo(sys.argv[1])
