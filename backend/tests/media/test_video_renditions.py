"""The files that ffmpeg makes of a phone's recording, which is converted once for all tests."""

import pytest

from tests.support.media import build_phone_video, build_video, probe_video
from waijai.services.media.video_files import UndecodableVideoError, create_renditions


def convert_video(content, directory, duration_seconds):
    (directory / "source").write_bytes(content)
    create_renditions(directory / "source", directory, duration_seconds)


@pytest.fixture(scope="module")
def renditions(tmp_path_factory):
    directory = tmp_path_factory.mktemp("renditions")
    convert_video(build_phone_video(), directory, 60)
    return {path.stem: path.read_bytes() for path in directory.iterdir()}


@pytest.mark.parametrize(("name", "expected_size"), [("720p", (720, 1280)), ("360p", (360, 640))])
def test_rotation_is_applied_to_the_frames(renditions, name, expected_size):
    stream = probe_video(renditions[name])["streams"][0]

    assert (stream["width"], stream["height"]) == expected_size
    assert "side_data_list" not in stream


def test_gps_tag_is_removed(renditions):
    assert "location" in probe_video(renditions["source"])["format"]["tags"]
    assert "location" not in probe_video(renditions["720p"])["format"]["tags"]


def test_index_precedes_the_media_data(renditions):
    assert renditions["720p"].index(b"moov") < renditions["720p"].index(b"mdat")


def test_data_saver_video_is_at_most_a_third_of_720p(renditions):
    assert len(renditions["360p"]) <= len(renditions["720p"]) / 3


def test_video_without_a_frame_for_the_poster_is_not_converted(tmp_path):
    with pytest.raises(UndecodableVideoError, match="no frame"):
        convert_video(build_video(0.2, frame_rate=5), tmp_path, 1)
