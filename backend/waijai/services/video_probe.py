"""Reads what a video file holds, with ffprobe."""

import json
import subprocess
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from waijai.errors import InvalidInputError, ServiceUnavailableError

PROBE_TIMEOUT_SECONDS = 30
# Other demuxers, such as HLS and concat, open the files and URLs that their input names.
INPUT_OPTIONS = ("-protocol_whitelist", "file", "-format_whitelist", "mov,matroska")
TRUNCATION_MESSAGES = ("moov atom not found", "partial file", "ended prematurely")
# ffmpeg exits with the same status for a fault of the file and a fault of the host.
HOST_FAULT_MESSAGES = (
    "No space left on device",
    "Disk quota exceeded",
    "Cannot allocate memory",
    "Resource temporarily unavailable",
    "Too many open files",
    "Permission denied",
    "No such file or directory",
    "Read-only file system",
    "Stale file handle",
)
FFPROBE_REFUSAL_STATUS = 1


@dataclass(frozen=True)
class VideoStream:
    """The first video stream. The colour fields hold ffprobe's names, or "unknown"."""

    codec: str
    width: int
    height: int
    color_matrix: str
    color_primaries: str
    color_transfer: str
    duration_seconds: float
    is_matroska: bool


def probe_video_stream(path: Path) -> VideoStream:
    probe = _run_ffprobe(
        path,
        "V:0",
        "format=format_name,duration:packet=pts_time,flags"
        ":stream=codec_name,width,height,color_space,color_primaries,color_transfer",
    )
    # The flag D marks a packet that an edit list excludes from playback.
    packet_times = [
        float(packet.get("pts_time", 0))
        for packet in probe.get("packets", [])
        if "D" not in packet["flags"]
    ]
    if not packet_times:
        raise build_video_error("video_unreadable", "the file has no MP4, MOV or WebM video stream")
    stream, container = probe["streams"][0], probe["format"]
    return VideoStream(
        codec=stream.get("codec_name", "unknown"),
        width=stream.get("width", 0),
        height=stream.get("height", 0),
        color_matrix=stream.get("color_space", "unknown"),
        color_primaries=stream.get("color_primaries", "unknown"),
        color_transfer=stream.get("color_transfer", "unknown"),
        # A recorder that streams its output writes no duration into the header.
        duration_seconds=max(float(container.get("duration", 0)), *packet_times),
        is_matroska="matroska" in container["format_name"],
    )


def find_decodable_audio_index(path: Path) -> int | None:
    """Return the index of the first audio stream that this build of ffmpeg has a decoder for."""
    streams = _run_ffprobe(path, "a", "stream=index,sample_fmt").get("streams", [])
    # Only a decoder reports a sample format.
    return next((stream["index"] for stream in streams if "sample_fmt" in stream), None)


def is_host_fault(error_output: str) -> bool:
    return any(message in error_output for message in HOST_FAULT_MESSAGES)


def build_video_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"video": [code]})


def _run_ffprobe(path: Path, stream_specifier: str, entries: str) -> dict[str, Any]:
    """Return ffprobe's output, which is empty for a file that is not MP4, MOV or WebM."""
    command = [
        "ffprobe", "-v", "error", *INPUT_OPTIONS, "-select_streams", stream_specifier,
        "-of", "json=compact=1", "-show_entries", entries, str(path),
    ]  # fmt: skip
    try:
        result = subprocess.run(
            command, capture_output=True, errors="replace", timeout=PROBE_TIMEOUT_SECONDS
        )
    except subprocess.TimeoutExpired as error:
        message = f"ffprobe exceeded {PROBE_TIMEOUT_SECONDS=}"
        raise ServiceUnavailableError("service_unavailable", message) from error
    if result.returncode not in (0, FFPROBE_REFUSAL_STATUS) or is_host_fault(result.stderr):
        message = f"ffprobe failed with returncode={result.returncode}"
        raise ServiceUnavailableError("service_unavailable", message)
    if any(message in result.stderr for message in TRUNCATION_MESSAGES):
        raise build_video_error("video_truncated", "the file ends before its last packet")
    probe: dict[str, Any] = json.loads(result.stdout) if result.returncode == 0 else {}
    return probe
