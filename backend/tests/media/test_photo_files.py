"""An ID photo stays legible in every pixel format, and a fault of the host refuses no photo."""

import subprocess
from io import BytesIO

import pytest
import pyvips
from PIL import Image, ImageCms

from tests.support.media import build_photo
from waijai.errors import InvalidInputError, ServiceUnavailableError
from waijai.services.media import photo_files
from waijai.services.media.photo_files import sanitize_photo


@pytest.fixture
def sanitize_content(tmp_path):
    def sanitize_bytes(content):
        (tmp_path / "source").write_bytes(content)
        sanitize_photo(tmp_path / "source", tmp_path / "output")
        return Image.open(tmp_path / "output")

    return sanitize_bytes


def draw_text(mode, text_color, background_color):
    """The left half stands for the text, and the right half for its background."""
    image = Image.new(mode, (32, 16), background_color)
    image.paste(Image.new(mode, (16, 16), text_color))
    return image


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_16_bit(image):
    source = pyvips.Image.new_from_buffer(encode_image(image), "")
    return source.colourspace("rgb16" if source.bands > 2 else "grey16").pngsave_buffer(bitdepth=16)


def draw_palette_text():
    image = draw_text("P", 0, 1)
    image.putpalette([0, 0, 0, 0, 0, 0])
    return image


def read_levels(photo):
    gray_photo = photo.convert("L")
    return gray_photo.getpixel((4, 8)), gray_photo.getpixel((28, 8))


TRANSPARENT_RGBA = draw_text("RGBA", (0, 0, 0, 255), (0, 0, 0, 0))
TRANSPARENT_GRAY = draw_text("LA", (0, 255), (0, 0))
OPAQUE_RGB = draw_text("RGB", "black", "white")
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
DARK_TEXT_PHOTOS = {
    "RGBA": encode_image(TRANSPARENT_RGBA),
    "RGBA with a profile": encode_image(TRANSPARENT_RGBA, icc_profile=SRGB_PROFILE),
    "16-bit RGBA": encode_16_bit(TRANSPARENT_RGBA),
    "gray and alpha": encode_image(TRANSPARENT_GRAY),
    "16-bit gray and alpha": encode_16_bit(TRANSPARENT_GRAY),
    "transparent palette entry": encode_image(draw_palette_text(), transparency=1),
    "transparent colour": encode_image(
        draw_text("RGB", "black", (1, 1, 1)), transparency=(1, 1, 1)
    ),
    "1-bit": encode_image(draw_text("1", 0, 1)),
    "16-bit gray": encode_image(draw_text("I;16", 2000, 62_000)),
    "transparent WebP": encode_image(TRANSPARENT_RGBA, "WEBP"),
    "gray JPEG": encode_image(OPAQUE_RGB.convert("L"), "JPEG"),
    "CMYK JPEG": encode_image(draw_text("CMYK", (0, 0, 0, 255), (0, 0, 0, 0)), "JPEG"),
    "progressive JPEG": encode_image(OPAQUE_RGB, "JPEG", progressive=True),
    "JPEG with a damaged profile": encode_image(OPAQUE_RGB, "JPEG", icc_profile=b"damaged"),
    "gray JPEG with an RGB profile": encode_image(
        OPAQUE_RGB.convert("L"), "JPEG", icc_profile=SRGB_PROFILE
    ),
    "JPEG with a second picture": encode_image(
        OPAQUE_RGB, "MPO", save_all=True, append_images=[OPAQUE_RGB]
    ),
    "JPEG with bytes between segments": encode_image(OPAQUE_RGB, "JPEG").replace(
        b"\xff\xda", b"\x00\x00\xff\xda"
    ),
}


@pytest.mark.parametrize("pixel_format", DARK_TEXT_PHOTOS)
def test_dark_text_is_stored_on_a_light_background(sanitize_content, pixel_format):
    text_level, background_level = read_levels(sanitize_content(DARK_TEXT_PHOTOS[pixel_format]))

    assert text_level < 50
    assert background_level > 230


def test_white_text_on_transparency_is_stored_on_black(sanitize_content):
    photo = sanitize_content(encode_image(draw_text("RGBA", "white", (255, 255, 255, 0))))

    assert read_levels(photo) == (255, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_pixel_data_is_refused(sanitize_content, image_format):
    content = encode_image(Image.effect_noise((200, 200), 50), image_format)

    with pytest.raises(InvalidInputError, match="not a JPEG"):
        sanitize_content(content[: len(content) // 2])


@pytest.mark.parametrize(
    ("script", "expected_message"),
    [("kill -KILL $$", "returncode=-9"), ("exec sleep 9", "exceeded")],
)
def test_decoder_failure_is_retryable(sanitize_content, monkeypatch, script, expected_message):
    monkeypatch.setattr(photo_files, "DECODER_COMMAND", ("sh", "-c", script))
    monkeypatch.setattr(photo_files, "DECODING_TIMEOUT_SECONDS", 1)

    with pytest.raises(ServiceUnavailableError, match=expected_message):
        sanitize_content(build_photo())


def test_second_photo_does_not_decode_beside_the_first(sanitize_content, monkeypatch):
    monkeypatch.setattr(photo_files, "QUEUE_TIMEOUT_SECONDS", 0)

    run_process = subprocess.run

    def submit_second_photo(*arguments, **options):
        with pytest.raises(ServiceUnavailableError, match="busy"):
            sanitize_content(build_photo())
        return run_process(*arguments, **options)

    monkeypatch.setattr(subprocess, "run", submit_second_photo)

    assert sanitize_content(build_photo()).format == "JPEG"
