"""Validates and converts voice recordings with ffmpeg. Nothing here uses the database."""

import math
from array import array
from dataclasses import dataclass
from pathlib import Path

from waijai.errors import InvalidInputError
from waijai.services.media.video_files import UndecodableVideoError, build_input, run_ffmpeg
from waijai.services.media.video_probe import run_ffprobe

MIN_VOICE_MS = 500
MAX_VOICE_MS = 60_000
# A slow phone stops its recorder late. A recording within this excess is trimmed, not refused.
MAX_EXCESS_MS = 2000
WAVEFORM_BAR_COUNT = 32
MAX_WAVEFORM_LEVEL = 100
ANALYSIS_SAMPLES_PER_MS = 8

VOICE_FILE_NAME = "voice.m4a"
SAMPLES_FILE_NAME = "samples.pcm"


@dataclass(frozen=True)
class ConvertedVoice:
    path: Path
    duration_ms: int
    waveform: list[int]


def convert_voice(source_path: Path) -> ConvertedVoice:
    """Write mono AAC in MP4 beside `source_path`, or raise an error whose code names the defect."""
    if source_path.stat().st_size == 0:
        raise _build_voice_error("voice_empty", "the body has 0 bytes")
    if not _is_audio_file(source_path):
        raise _build_voice_error("voice_unreadable", "the file is not one MP4 or WebM audio stream")

    samples = _transcode_voice(source_path)
    duration_ms = len(samples) // ANALYSIS_SAMPLES_PER_MS
    if duration_ms < MIN_VOICE_MS:
        raise _build_voice_error("voice_too_short", f"{duration_ms=} is below {MIN_VOICE_MS=}")
    if duration_ms > MAX_VOICE_MS + MAX_EXCESS_MS:
        raise _build_voice_error("voice_too_long", f"the duration exceeds {MAX_VOICE_MS=}")
    return ConvertedVoice(
        path=source_path.with_name(VOICE_FILE_NAME),
        duration_ms=min(duration_ms, MAX_VOICE_MS),
        waveform=_compute_waveform(samples),
    )


def _is_audio_file(path: Path) -> bool:
    try:
        streams = run_ffprobe(path).get("streams", [])
    except InvalidInputError:
        # The file is truncated.
        return False
    # Only a stream that ffmpeg has a decoder for reports a sample format.
    return len(streams) == 1 and "sample_fmt" in streams[0]


def _transcode_voice(source_path: Path) -> "array[int]":
    """Write VOICE_FILE_NAME and return the samples, since a recorder's header may be wrong."""
    # The timestamps are rebuilt from the sample count, so that a gap in them adds no duration.
    common_options = ("-map", "0:a:0", "-af", "asetpts=N/SR/TB", "-ac", "1")
    try:
        run_ffmpeg(
            source_path.parent,
            *build_input(source_path),
            *common_options, "-t", f"{MAX_VOICE_MS}ms", "-c:a", "aac", "-ar", "44100",
            "-b:a", "48k", "-map_metadata", "-1", "-map_chapters", "-1",
            "-movflags", "+faststart", VOICE_FILE_NAME,
            *common_options, "-t", f"{MAX_VOICE_MS + 2 * MAX_EXCESS_MS}ms",
            "-ar", f"{ANALYSIS_SAMPLES_PER_MS}k", "-f", "s16le", SAMPLES_FILE_NAME,
        )  # fmt: skip
    except UndecodableVideoError as error:
        raise _build_voice_error("voice_unreadable", "ffmpeg cannot decode the audio") from error
    return array("h", source_path.with_name(SAMPLES_FILE_NAME).read_bytes())


def _compute_waveform(samples: "array[int]") -> list[int]:
    """Return the loudness of each of WAVEFORM_BAR_COUNT equal parts, relative to the loudest."""
    bar_length = len(samples) // WAVEFORM_BAR_COUNT
    levels = [
        math.hypot(*samples[index * bar_length : (index + 1) * bar_length])
        for index in range(WAVEFORM_BAR_COUNT)
    ]
    peak_level = max(levels) or 1
    return [round(MAX_WAVEFORM_LEVEL * level / peak_level) for level in levels]


def _build_voice_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"voice": [code]})
