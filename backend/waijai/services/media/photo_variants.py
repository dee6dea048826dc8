"""Derives the files of a photo attachment from a JPEG that `sanitize_photo` wrote."""

from base64 import b64encode
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

import gevent
from PIL import Image, ImageFilter

FULL_EDGE_PIXELS = 1280
THUMBNAIL_EDGE_PIXELS = 640
PLACEHOLDER_EDGE_PIXELS = 12
PLACEHOLDER_QUALITY = 85
MAX_FULL_BYTES = 290_000
MAX_THUMBNAIL_BYTES = 50_000
JPEG_QUALITIES = (78, 65, 50, 35, 20)


@dataclass(frozen=True)
class PhotoVariants:
    full: bytes
    thumbnail: bytes
    placeholder: str
    width: int
    height: int


def render_photo_variants(sanitized_path: Path) -> PhotoVariants:
    """Run in a thread, since Pillow would block every other request of the process."""
    variants: PhotoVariants = gevent.get_hub().threadpool.apply(_render_variants, (sanitized_path,))
    return variants


def _render_variants(sanitized_path: Path) -> PhotoVariants:
    with Image.open(sanitized_path, formats=("JPEG",)) as source:
        full = _shrink_image(source, FULL_EDGE_PIXELS)
    thumbnail = _shrink_image(full, THUMBNAIL_EDGE_PIXELS)
    blurred = _shrink_image(thumbnail, PLACEHOLDER_EDGE_PIXELS).filter(ImageFilter.GaussianBlur(1))
    placeholder = _encode_image(blurred, "WEBP", PLACEHOLDER_QUALITY)
    return PhotoVariants(
        full=_encode_jpeg_within(full, MAX_FULL_BYTES),
        thumbnail=_encode_jpeg_within(thumbnail, MAX_THUMBNAIL_BYTES),
        placeholder=f"data:image/webp;base64,{b64encode(placeholder).decode()}",
        width=full.width,
        height=full.height,
    )


def _shrink_image(image: Image.Image, edge_pixels: int) -> Image.Image:
    copy = image.convert("RGB")
    copy.thumbnail((edge_pixels, edge_pixels), Image.Resampling.LANCZOS)
    return copy


def _encode_jpeg_within(image: Image.Image, max_bytes: int) -> bytes:
    """Use the highest of JPEG_QUALITIES that fits `max_bytes`, or else the lowest."""
    for quality in JPEG_QUALITIES:
        content = _encode_image(image, "JPEG", quality)
        if len(content) <= max_bytes:
            break
    return content


def _encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality)
    return output.getvalue()
