"""The containers, tracks and colour tags that cameras and editors write."""

import subprocess

import pytest
from PIL import Image

from tests.support.media import H264_OPTIONS, build_video, probe_video, run_ffmpeg
from waijai.errors import InvalidInputError
from waijai.services.media.video_files import (
    UndecodableVideoError,
    create_renditions,
    validate_video,
)

BT709_TAGS = {
    "pix_fmt": "yuv420p",
    "color_range": "tv",
    "color_space": "bt709",
    "color_primaries": "bt709",
    "color_transfer": "bt709",
}
HEVC_OPTIONS = ("-c:v", "libx265", "-preset", "ultrafast", "-x265-params", "log-level=none")
RESERVED_MATRIX_OPTIONS = (*H264_OPTIONS, "-bsf:v", "h264_metadata=matrix_coefficients=3")
BT2020_OPTIONS = ("-pix_fmt", "yuv420p10", "-colorspace", "bt2020nc", "-color_primaries", "bt2020")


@pytest.fixture
def source_path(tmp_path):
    return tmp_path / "source.mov"


@pytest.fixture
def convert_source(source_path, tmp_path):
    """Convert `source_path`, and return ffprobe's report on the 720p file."""

    def convert_source():
        create_renditions(source_path, tmp_path, 2)
        return probe_video((tmp_path / "720p.mp4").read_bytes())

    return convert_source


def write_spatial_audio_video(path, *other_audio_options):
    """The first audio track has the sample entry `apac`, which ffmpeg cannot decode."""
    run_ffmpeg(
        "-f", "lavfi", "-i", "testsrc2=64x36:r=1:d=2", "-f", "lavfi", "-i", "sine=d=2",
        "-map", "0", "-map", "1", *other_audio_options, *H264_OPTIONS, "-c:a:0", "alac", path,
    )  # fmt: skip
    path.write_bytes(path.read_bytes().replace(b"alac", b"apac"))


def write_trimmed_video(path, start_seconds, duration_seconds, header_seconds=None):
    """65 s of frames, of which an edit list plays a part, as a phone's lossless trim writes."""
    content = bytearray(build_video(65, "64x36", ".mov", frame_rate=5))

    def write_field(box_type, offset, value):
        index = content.rindex(box_type) + offset
        content[index : index + 4] = value.to_bytes(4)

    write_field(b"elst", 12, duration_seconds * 1000)
    write_field(b"mvhd", 20, (header_seconds or duration_seconds) * 1000)
    timescale_index = content.rindex(b"mdhd") + 16
    timescale = int.from_bytes(content[timescale_index : timescale_index + 4])
    write_field(b"elst", 16, start_seconds * timescale)
    path.write_bytes(content)


def write_solid_video(path, yuv, *options):
    """Fill the frames with the 10-bit, limited-range code values in `yuv`."""
    raw_path = path.with_suffix(".yuv")
    y, u, v = (value.to_bytes(2, "little") for value in yuv)
    raw_path.write_bytes((y * 4096 + u * 1024 + v * 1024) * 2)
    run_ffmpeg(
        "-f", "rawvideo", "-pixel_format", "yuv420p10le", "-video_size", "64x64", "-framerate", 1,
        *options, "-i", raw_path, *H264_OPTIONS, "-qp", 0, *options, path,
    )  # fmt: skip


def read_first_pixel(video_path):
    command = ["ffmpeg", "-v", "error", "-i", video_path, "-pix_fmt", "rgb24", "-f", "rawvideo"]
    return tuple(subprocess.check_output([*command, "-"])[:3])


def test_sound_comes_from_the_first_decodable_track(source_path, convert_source):
    write_spatial_audio_video(source_path, "-map", "1", "-c:a:1", "aac")

    assert [stream["codec_name"] for stream in convert_source()["streams"]] == ["h264", "aac"]


def test_video_without_a_decodable_audio_track_is_silent(source_path, convert_source):
    write_spatial_audio_video(source_path)

    assert [stream["codec_name"] for stream in convert_source()["streams"]] == ["h264"]


@pytest.mark.parametrize("start_seconds", [0, 2, 5])
def test_duration_follows_the_edit_list(source_path, start_seconds):
    write_trimmed_video(source_path, start_seconds, 60)

    assert validate_video(source_path) == 60


def test_edit_list_overrides_the_header(source_path):
    write_trimmed_video(source_path, 0, 60, header_seconds=65)

    assert validate_video(source_path) == 60


def test_duration_starts_at_the_first_frame(source_path):
    options = (*H264_OPTIONS, "-output_ts_offset", "100")
    source_path.write_bytes(build_video(20, suffix=".mkv", options=options))

    assert validate_video(source_path) == 20


def test_duration_includes_sound_after_the_last_frame(source_path):
    options = ("-f", "lavfi", "-i", "sine=d=20", *H264_OPTIONS)
    source_path.write_bytes(build_video(10, options=options))

    assert validate_video(source_path) == 20


def test_sound_without_video_is_refused(source_path):
    run_ffmpeg("-f", "lavfi", "-i", "sine=d=15", source_path)

    with pytest.raises(InvalidInputError, match="no MP4, MOV or WebM video stream"):
        validate_video(source_path)


def test_video_trimmed_below_the_minimum_is_too_short(source_path):
    write_trimmed_video(source_path, 20, 10)

    with pytest.raises(InvalidInputError, match="duration_seconds=10"):
        validate_video(source_path)


def test_trimmed_frames_are_not_served(source_path, convert_source):
    write_trimmed_video(source_path, 2, 20)

    assert convert_source()["streams"][0]["nb_frames"] == "100"


@pytest.mark.parametrize(
    "options",
    [
        pytest.param(H264_OPTIONS, id="untagged"),
        pytest.param((*HEVC_OPTIONS, *BT2020_OPTIONS, "-color_trc", "arib-std-b67"), id="HLG"),
        pytest.param((*H264_OPTIONS, *BT2020_OPTIONS, "-color_trc", "smpte2084"), id="PQ"),
        pytest.param((*H264_OPTIONS, "-color_primaries", "smpte432"), id="Display P3"),
        pytest.param(RESERVED_MATRIX_OPTIONS, id="reserved matrix"),
        pytest.param(
            (*HEVC_OPTIONS, "-bsf:v", "hevc_metadata=matrix_coefficients=3"), id="reserved in HEVC"
        ),
        pytest.param(
            (*H264_OPTIONS, "-bsf:v", "h264_metadata=matrix_coefficients=8:colour_primaries=3"),
            id="YCgCo with reserved primaries",
        ),
        pytest.param((*H264_OPTIONS, "-pix_fmt", "yuvj422p"), id="full range"),
        pytest.param((*H264_OPTIONS, "-pix_fmt", "gray"), id="monochrome"),
        pytest.param(("-c:v", "libx264rgb"), id="RGB"),
    ],
)
def test_output_is_8_bit_bt709(source_path, convert_source, options):
    source_path.write_bytes(build_video(2, options=options))

    stream = convert_source()["streams"][0]

    assert {name: stream.get(name) for name in BT709_TAGS} == BT709_TAGS


@pytest.mark.parametrize(
    ("transfer", "yuv", "expected_rgb"),
    [
        # The grey levels are those of ITU-R BT.2408.
        pytest.param("arib-std-b67", (721, 512, 512), (226, 226, 226), id="HLG white"),
        pytest.param("arib-std-b67", (397, 512, 512), (109, 109, 109), id="HLG 18% grey"),
        pytest.param("arib-std-b67", (940, 512, 512), (250, 250, 250), id="HLG peak"),
        pytest.param("arib-std-b67", (179, 449, 736), (158, 0, 0), id="HLG red"),
        pytest.param("smpte2084", (572, 512, 512), (226, 226, 226), id="PQ white"),
        pytest.param("smpte2084", (64, 512, 512), (0, 0, 0), id="PQ black"),
    ],
)
def test_hdr_is_tone_mapped(source_path, convert_source, tmp_path, transfer, yuv, expected_rgb):
    tag_options = ("-colorspace", "bt2020nc", "-color_primaries", "bt2020", "-color_trc", transfer)
    write_solid_video(source_path, yuv, *tag_options)

    convert_source()

    assert read_first_pixel(tmp_path / "720p.mp4") == pytest.approx(expected_rgb, abs=6)


@pytest.mark.parametrize(
    ("matrix", "yuv"), [("smpte170m", (450, 289, 231)), ("bt709", (534, 253, 207))]
)
def test_colour_survives_in_every_rendition(source_path, convert_source, tmp_path, matrix, yuv):
    write_solid_video(source_path, yuv, "-colorspace", matrix)

    convert_source()

    expected_rgb = pytest.approx((0, 191, 0), abs=6)
    assert read_first_pixel(tmp_path / "720p.mp4") == expected_rgb
    assert read_first_pixel(tmp_path / "360p.mp4") == expected_rgb
    assert Image.open(tmp_path / "poster.jpg").getpixel((0, 0)) == expected_rgb


@pytest.mark.parametrize(
    ("video_filter", "expected_size"),
    [
        pytest.param("scale=96:72,setsar=4/3", (128, 72), id="anamorphic"),
        pytest.param("scale=127:71,setsar=1,format=yuv444p", (128, 72), id="odd dimensions"),
        pytest.param("scale=4000:2,setsar=1", (1280, 2), id="extreme aspect ratio"),
    ],
)
def test_output_has_square_pixels(source_path, convert_source, video_filter, expected_size):
    source_path.write_bytes(build_video(2, options=(*H264_OPTIONS, "-vf", video_filter)))

    stream = convert_source()["streams"][0]

    assert (stream["width"], stream["height"]) == expected_size
    assert stream["sample_aspect_ratio"] == "1:1"


def test_unknown_video_codec_is_a_fault_of_the_file(source_path, convert_source):
    source_path.write_bytes(build_video().replace(b"avc1", b"zzzz").replace(b"avcC", b"zzzC"))

    with pytest.raises(UndecodableVideoError):
        convert_source()


def test_corrupt_frames_are_a_fault_of_the_file(source_path, convert_source):
    content = build_video()
    start_index, end_index = content.index(b"mdat") + 4, content.rindex(b"moov") - 4
    source_path.write_bytes(
        content[:start_index] + bytes(end_index - start_index) + content[end_index:]
    )

    with pytest.raises(UndecodableVideoError):
        convert_source()
