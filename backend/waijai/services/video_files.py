"""Probes and converts video files with ffmpeg. Nothing here uses the database."""

import json
import subprocess
from pathlib import Path
from typing import Any

from waijai.enums import VideoRendition
from waijai.errors import InvalidInputError

MIN_VIDEO_SECONDS = 15
MAX_VIDEO_SECONDS = 60
MAX_SOURCE_PIXELS = 4096 * 4096
PROBE_TIMEOUT_SECONDS = 30
CONVERSION_TIMEOUT_SECONDS = 240

# Leaves room for the container and for rate-control error below a third of the 720p file.
DATA_SAVER_SIZE_RATIO = 0.25
MAX_DATA_SAVER_AUDIO_BITRATE = 24_000

RENDITION_FILE_NAMES: dict[VideoRendition, str] = {
    "720p": "720p.mp4",
    "360p": "360p.mp4",
    "poster": "poster.jpg",
}

# Other demuxers, such as HLS and concat, open the files and URLs that their input names.
INPUT_OPTIONS = ("-protocol_whitelist", "file", "-format_whitelist", "mov,matroska")
MP4_OPTIONS = (
    "-map", "0:V:0", "-map", "0:a:0?", "-map_metadata", "-1", "-map_chapters", "-1",
    "-c:v", "libx264", "-preset", "veryfast", "-pix_fmt", "yuv420p", "-c:a", "aac", "-ac", "1",
    "-movflags", "+faststart",
)  # fmt: skip
TRUNCATION_MESSAGES = ("moov atom not found", "partial file", "ended prematurely")


class ConversionError(Exception):
    """ffmpeg failed or exceeded CONVERSION_TIMEOUT_SECONDS."""


def validate_video(path: Path) -> int:
    """Return the duration in whole seconds, or raise an error whose code names the defect."""
    probe = _probe_video(path)
    stream = probe["streams"][0]
    if stream.get("width", 0) * stream.get("height", 0) > MAX_SOURCE_PIXELS:
        raise _build_error("video_unreadable", f"a frame exceeds {MAX_SOURCE_PIXELS=}")

    # A recorder that streams its output writes no duration into the header.
    packet_times = [float(packet.get("pts_time", 0)) for packet in probe["packets"]]
    duration_seconds = int(max(float(probe["format"].get("duration", 0)), *packet_times) + 0.5)
    if duration_seconds < MIN_VIDEO_SECONDS:
        raise _build_error("video_too_short", f"{duration_seconds=} is below {MIN_VIDEO_SECONDS=}")
    if duration_seconds > MAX_VIDEO_SECONDS:
        raise _build_error("video_too_long", f"{duration_seconds=} exceeds {MAX_VIDEO_SECONDS=}")
    return duration_seconds


def create_renditions(source_path: Path, output_directory: Path, duration_seconds: int) -> None:
    """Write the files in RENDITION_FILE_NAMES: upright, fast-start and without metadata."""
    _run_ffmpeg(
        source_path,
        *MP4_OPTIONS, "-vf", _build_scale_filter(720, 1280), "-fpsmax", "30",
        "-crf", "26", "-maxrate", "1200k", "-bufsize", "2400k", "-b:a", "80k",
        str(output_directory / RENDITION_FILE_NAMES["720p"]),
    )  # fmt: skip
    derive_renditions(output_directory, duration_seconds)


def derive_renditions(directory: Path, duration_seconds: int) -> None:
    """Write the data-saver video and the poster from the 720p file in `directory`."""
    full_path = directory / RENDITION_FILE_NAMES["720p"]
    total_bitrate = full_path.stat().st_size * 8 * DATA_SAVER_SIZE_RATIO / duration_seconds
    audio_bitrate = min(int(total_bitrate / 3), MAX_DATA_SAVER_AUDIO_BITRATE)
    video_bitrate = int(total_bitrate - audio_bitrate)
    _run_ffmpeg(
        full_path,
        *MP4_OPTIONS, "-vf", _build_scale_filter(360, 640), "-fpsmax", "24",
        "-crf", "28", "-maxrate", str(video_bitrate), "-bufsize", str(video_bitrate * 3),
        "-ar", "16000", "-b:a", str(audio_bitrate),
        str(directory / RENDITION_FILE_NAMES["360p"]),
    )  # fmt: skip
    # Half a second in, the camera's exposure has settled.
    poster_path = directory / RENDITION_FILE_NAMES["poster"]
    _run_ffmpeg(full_path, "-ss", "0.5", "-frames:v", "1", "-q:v", "5", str(poster_path))
    if not poster_path.exists():
        raise ConversionError("the video has no frame after 0.5 s")


def _probe_video(path: Path) -> dict[str, Any]:
    command = [
        "ffprobe", "-v", "error", *INPUT_OPTIONS, "-select_streams", "V:0", "-of", "json",
        "-show_entries", "format=duration:stream=width,height:packet=pts_time", str(path),
    ]  # fmt: skip
    try:
        result = subprocess.run(
            command, capture_output=True, errors="replace", timeout=PROBE_TIMEOUT_SECONDS
        )
    except subprocess.TimeoutExpired as error:
        raise _build_error("video_unreadable", f"exceeded {PROBE_TIMEOUT_SECONDS=}") from error
    if any(message in result.stderr for message in TRUNCATION_MESSAGES):
        raise _build_error("video_truncated", "the file ends before its last packet")
    probe: dict[str, Any] = json.loads(result.stdout) if result.returncode == 0 else {}
    if not probe.get("packets"):
        raise _build_error("video_unreadable", "the file has no MP4, MOV or WebM video stream")
    return probe


def _build_scale_filter(short_edge: int, long_edge: int) -> str:
    """Fit either orientation within the edges, with even dimensions and no upscaling."""
    factor = f"min(1,min({short_edge}/min(iw,ih),{long_edge}/max(iw,ih)))"
    return f"scale=w='2*round(iw*{factor}/2)':h='2*round(ih*{factor}/2)'"


def _run_ffmpeg(input_path: Path, *output_arguments: str) -> None:
    command = ["ffmpeg", "-nostdin", "-y", "-v", "error", *INPUT_OPTIONS, "-i", str(input_path)]
    try:
        subprocess.run(
            [*command, *output_arguments],
            capture_output=True,
            check=True,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        raise ConversionError(f"ffmpeg failed with stderr={error.stderr!r:.500}") from error


def _build_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"video": [code]})
