"""An encoding that is decoded whole has a lower pixel limit."""

import pytest
import pyvips

from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.media import upload_document


def upload_photo(sign_in, save_format, height):
    content = pyvips.Image.black(4000, height).write_to_buffer(save_format, keep="none")
    return upload_document(sign_in(HelperFactory()), content)


@pytest.mark.parametrize(
    "save_format", [".jpg[interlace]", ".png[interlace]", ".webp[lossless,effort=0]"]
)
def test_whole_frame_encoding_above_16_megapixels_is_too_large(sign_in, save_format):
    assert get_error(upload_photo(sign_in, save_format, 4001)) == (422, "photo_too_large")


def test_whole_frame_encoding_of_16_megapixels_is_accepted(sign_in):
    assert upload_photo(sign_in, ".jpg[interlace]", 4000).status_code == 200


@pytest.mark.parametrize("save_format", [".jpg", ".png", ".webp[effort=0]"])
def test_other_encoding_above_16_megapixels_is_accepted(sign_in, save_format):
    assert upload_photo(sign_in, save_format, 4001).status_code == 200
