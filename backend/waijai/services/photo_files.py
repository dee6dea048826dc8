"""Validates and sanitizes ID photos."""

from pathlib import Path

from PIL import Image, ImageOps

from waijai.errors import InvalidInputError

MAX_PHOTO_PIXELS = 60_000_000
MAX_STORED_EDGE_PIXELS = 2400
JPEG_QUALITY = 88


def sanitize_photo(source_path: Path, output_path: Path) -> None:
    """Write the photo as an upright JPEG without metadata."""
    try:
        with Image.open(source_path, formats=("JPEG", "PNG", "WEBP")) as source:
            if source.width * source.height > MAX_PHOTO_PIXELS:
                raise Image.DecompressionBombError
            source.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
            photo = ImageOps.exif_transpose(source).convert("RGB")
    except Image.DecompressionBombError as error:
        raise _build_error("photo_too_large", f"the photo exceeds {MAX_PHOTO_PIXELS=}") from error
    except (OSError, ValueError, SyntaxError) as error:
        raise _build_error("photo_unreadable", "the file is not a JPEG, PNG or WebP") from error
    photo.info.clear()
    photo.save(output_path, "JPEG", quality=JPEG_QUALITY)


def _build_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"document": [code]})
