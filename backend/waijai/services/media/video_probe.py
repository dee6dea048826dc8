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
PROBED_ENTRIES = (
    "format=format_name,duration"
    ":stream=index,codec_type,codec_name,sample_fmt,width,height"
    ",color_space,color_primaries,color_transfer"
    ":stream_disposition=attached_pic"
    ":packet=stream_index,pts_time,duration_time,flags"
)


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
    # `audio_index` is the index of the first audio stream that can be decoded.
    audio_index: int | None
    is_matroska: bool


def probe_video_stream(path: Path) -> VideoStream:
    probe = run_ffprobe(path)
    streams = probe.get("streams", [])
    video_streams = [
        stream
        for stream in streams
        if stream.get("codec_type") == "video" and not stream["disposition"]["attached_pic"]
    ]
    # The flag D marks a packet that an edit list excludes from playback.
    packets = [packet for packet in probe.get("packets", []) if "D" not in packet["flags"]]
    if not video_streams or all(
        packet["stream_index"] != video_streams[0]["index"] for packet in packets
    ):
        raise build_video_error("video_unreadable", "the file has no MP4, MOV or WebM video stream")

    stream, container = video_streams[0], probe["format"]
    # Only a stream that ffmpeg has a decoder for reports a sample format.
    audio_index = next((item["index"] for item in streams if "sample_fmt" in item), None)
    played_packets = [
        packet for packet in packets if packet["stream_index"] in (stream["index"], audio_index)
    ]
    return VideoStream(
        codec=stream.get("codec_name", "unknown"),
        width=stream.get("width", 0),
        height=stream.get("height", 0),
        color_matrix=stream.get("color_space", "unknown"),
        color_primaries=stream.get("color_primaries", "unknown"),
        color_transfer=stream.get("color_transfer", "unknown"),
        duration_seconds=_compute_duration(played_packets, container),
        audio_index=audio_index,
        is_matroska="matroska" in container["format_name"],
    )


def _compute_duration(packets: list[dict[str, Any]], container: dict[str, Any]) -> float:
    """Return the header's duration, limited to the time in which the last packet plays.

    A streaming recorder's header has no duration, and an editor's may include trimmed parts.
    """
    start_times = [float(packet.get("pts_time", 0)) for packet in packets]
    end_time = max(
        start_time + float(packet.get("duration_time", 0))
        for start_time, packet in zip(start_times, packets, strict=True)
    )
    min_seconds, max_seconds = max(start_times) - min(start_times), end_time - min(start_times)
    return min(max(float(container.get("duration", max_seconds)), min_seconds), max_seconds)


def is_host_fault(error_output: str) -> bool:
    return any(message in error_output for message in HOST_FAULT_MESSAGES)


def build_video_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"video": [code]})


def run_ffprobe(path: Path) -> dict[str, Any]:
    """Return ffprobe's output, which is empty for a file that is not MP4, MOV or WebM."""
    command = [
        "ffprobe", "-v", "error", *INPUT_OPTIONS, "-of", "json=compact=1",
        "-show_entries", PROBED_ENTRIES, str(path),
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
