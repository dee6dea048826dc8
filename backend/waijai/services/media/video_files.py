"""Validates and converts video files with ffmpeg. Nothing here uses the database."""

import subprocess
from pathlib import Path

from waijai.enums import VideoRendition
from waijai.errors import InvalidInputError, ServiceUnavailableError
from waijai.services.media.video_colors import needs_color_table, write_color_table
from waijai.services.media.video_probe import (
    INPUT_OPTIONS,
    VideoStream,
    build_video_error,
    is_host_fault,
    probe_video_stream,
)

MIN_VIDEO_SECONDS = 15
MAX_VIDEO_SECONDS = 60
MAX_SOURCE_PIXELS = 4096 * 4096
CONVERSION_TIMEOUT_SECONDS = 240

# `DATA_SAVER_SIZE_RATIO` leaves room for the container and for rate-control error below a third of
# the 720p file.
DATA_SAVER_SIZE_RATIO = 0.25
MAX_DATA_SAVER_AUDIO_BITRATE = 24_000

RENDITION_FILE_NAMES: dict[VideoRendition, str] = {
    "720p": "720p.mp4",
    "360p": "360p.mp4",
    "poster": "poster.jpg",
}
COLOR_TABLE_FILE_NAME = "colors.cube"
RETAGGED_FILE_NAME = "retagged"

MP4_OPTIONS = (
    "-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart",
    "-c:v", "libx264", "-preset", "veryfast", "-pix_fmt", "yuv420p", "-c:a", "aac", "-ac", "1",
    "-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709",
    "-color_range", "tv",
)  # fmt: skip

# `SCALER_MATRIX_NAMES` holds the scale filter's name for each matrix that it can convert from.
SCALER_MATRIX_NAMES = {
    "bt709": "bt709",
    "bt470bg": "bt470",
    "smpte170m": "smpte170m",
    "bt2020nc": "bt2020",
}
# `RETAGGING_FILTERS` holds the bitstream filter that tags each codec's stream with the BT.709
# matrix.
RETAGGING_FILTERS = {
    "h264": "h264_metadata=matrix_coefficients=1",
    "hevc": "hevc_metadata=matrix_coefficients=1",
    "av1": "av1_metadata=matrix_coefficients=1",
    "vp9": "vp9_metadata=color_space=bt709",
}
FILE_FAULT_MESSAGES = (
    "Invalid data found when processing input",
    "Error while decoding stream",
    "Decode error rate",
    "Cannot determine format of input stream",
    "not found for input stream",
    "no decoder found",
)


class UndecodableVideoError(Exception):
    """The file's content is at fault, so another attempt would fail too."""


def validate_video(path: Path) -> int:
    """Return the duration in whole seconds, or raise an error whose code names the defect."""
    stream = probe_video_stream(path)
    if not 0 < stream.width * stream.height <= MAX_SOURCE_PIXELS:
        message = f"a frame is empty or exceeds {MAX_SOURCE_PIXELS=}"
        raise build_video_error("video_unreadable", message)
    duration_seconds = int(stream.duration_seconds + 0.5)
    if duration_seconds < MIN_VIDEO_SECONDS:
        message = f"{duration_seconds=} is below {MIN_VIDEO_SECONDS=}"
        raise build_video_error("video_too_short", message)
    if duration_seconds > MAX_VIDEO_SECONDS:
        message = f"{duration_seconds=} exceeds {MAX_VIDEO_SECONDS=}"
        raise build_video_error("video_too_long", message)
    return duration_seconds


def create_renditions(source_path: Path, output_directory: Path, duration_seconds: int) -> None:
    """Write the files in RENDITION_FILE_NAMES: upright, BT.709, fast-start and without metadata.

    Raises UndecodableVideoError for a fault of the file. Any other exception is the host's.
    """
    try:
        stream = probe_video_stream(source_path)
    except InvalidInputError as error:
        raise UndecodableVideoError(error.code) from error

    video_path = source_path
    if stream.color_matrix == "reserved":
        video_path = _retag_color_matrix(source_path, stream, output_directory)
    if needs_color_table(stream):
        write_color_table(stream, output_directory / COLOR_TABLE_FILE_NAME)
    audio_options = () if stream.audio_index is None else ("-map", f"1:{stream.audio_index}")
    run_ffmpeg(
        output_directory,
        *build_input(video_path), *build_input(source_path), "-map", "0:V:0", *audio_options,
        *MP4_OPTIONS, "-vf", _build_normalizing_filter(stream), "-fpsmax", "30",
        "-t", str(stream.duration_seconds), "-crf", "26", "-maxrate", "1200k", "-bufsize", "2400k",
        "-ar", "48000", "-b:a", "80k", RENDITION_FILE_NAMES["720p"],
    )  # fmt: skip
    derive_renditions(output_directory, duration_seconds)


def derive_renditions(directory: Path, duration_seconds: int) -> None:
    """Write the data-saver video and the poster from the 720p file in `directory`."""
    full_path = directory / RENDITION_FILE_NAMES["720p"]
    # At 0.5 s, the camera's exposure has settled. JPEG has the BT.601 matrix.
    run_ffmpeg(
        directory,
        *build_input(full_path), "-ss", "0.5", "-frames:v", "1", "-q:v", "5",
        "-vf", "scale=out_color_matrix=bt470:out_range=pc,format=yuvj420p",
        RENDITION_FILE_NAMES["poster"],
    )  # fmt: skip
    if not (directory / RENDITION_FILE_NAMES["poster"]).exists():
        raise UndecodableVideoError("the video has no frame after 0.5 s")

    total_bitrate = full_path.stat().st_size * 8 * DATA_SAVER_SIZE_RATIO / duration_seconds
    audio_bitrate = min(int(total_bitrate / 3), MAX_DATA_SAVER_AUDIO_BITRATE)
    video_bitrate = int(total_bitrate - audio_bitrate)
    run_ffmpeg(
        directory,
        *build_input(full_path), *MP4_OPTIONS, "-fpsmax", "24",
        "-vf", f"scale={_build_size_options(360, 640)},setsar=1",
        "-crf", "28", "-maxrate", str(video_bitrate), "-bufsize", str(video_bitrate * 3),
        "-ar", "16000", "-b:a", str(audio_bitrate), RENDITION_FILE_NAMES["360p"],
    )  # fmt: skip


def _retag_color_matrix(source_path: Path, stream: VideoStream, directory: Path) -> Path:
    """Copy the video stream with a valid matrix tag. ffmpeg 7.1 cannot filter a reserved one."""
    run_ffmpeg(
        directory,
        *build_input(source_path), "-map", "0:V:0", "-c", "copy", "-colorspace", "bt709",
        "-bsf:v", RETAGGING_FILTERS.get(stream.codec, "null"),
        "-f", "matroska" if stream.is_matroska else "mp4", RETAGGED_FILE_NAME,
    )  # fmt: skip
    return directory / RETAGGED_FILE_NAME


def _build_normalizing_filter(stream: VideoStream) -> str:
    """Convert any source to square pixels within 720p, in 8-bit limited-range BT.709."""
    matrix = _select_color_matrix(stream)
    resize = f"scale={_build_size_options(720, 1280)}:in_color_matrix={SCALER_MATRIX_NAMES[matrix]}"
    bt709_options = "out_color_matrix=bt709:out_range=tv"
    if needs_color_table(stream):
        conversion = f"{resize},format=gbrp10,lut3d={COLOR_TABLE_FILE_NAME},scale={bt709_options}"
    else:
        conversion = f"{resize}:{bt709_options}"
    return (
        f"setparams=colorspace={matrix}:color_primaries=bt709:color_trc=bt709,{conversion},"
        "format=yuv420p,setsar=1,setparams=colorspace=bt709:range=tv,sidedata=delete"
    )


def _select_color_matrix(stream: VideoStream) -> str:
    """Return the stream's matrix if it is supported, or else the one that players assume."""
    if stream.color_matrix in SCALER_MATRIX_NAMES:
        return stream.color_matrix
    if stream.color_primaries == "bt2020":
        return "bt2020nc"
    return "bt709" if min(stream.width, stream.height) >= 720 else "smpte170m"


def _build_size_options(short_edge: int, long_edge: int) -> str:
    """Fit the displayed size within the edges, in either orientation, with even dimensions."""
    factor = f"min(1,min({short_edge}/min(iw*sar,ih),{long_edge}/max(iw*sar,ih)))"
    return f"w='2*max(1,round(iw*sar*{factor}/2))':h='2*max(1,round(ih*{factor}/2))'"


def build_input(path: Path) -> tuple[str, ...]:
    return (*INPUT_OPTIONS, "-i", str(path.absolute()))


def run_ffmpeg(output_directory: Path, *arguments: str) -> None:
    """Run in `output_directory`, so that no path in a filter needs escaping."""
    result = subprocess.run(
        ["ffmpeg", "-nostdin", "-y", "-v", "error", *arguments],
        cwd=output_directory,
        capture_output=True,
        errors="replace",
        timeout=CONVERSION_TIMEOUT_SECONDS,
    )
    description = f"ffmpeg returncode={result.returncode} stderr={result.stderr[-500:]!r}"
    # ffmpeg 5.1 exits with 0 if the disk fills while it writes the trailer. A negative status is
    # a signal, such as the out-of-memory killer's.
    if is_host_fault(result.stderr) or result.returncode < 0:
        raise ServiceUnavailableError("service_unavailable", description)
    if result.returncode == 0:
        return
    if any(message in result.stderr for message in FILE_FAULT_MESSAGES):
        raise UndecodableVideoError(description)
    raise ServiceUnavailableError("service_unavailable", description)
