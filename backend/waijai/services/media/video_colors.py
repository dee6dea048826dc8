"""Maps HDR and wide-gamut video to BT.709 with a 3D lookup table for ffmpeg's lut3d filter.

ffmpeg's tonemap filter needs zscale, which several distributions do not build.
"""

from collections.abc import Callable
from itertools import product
from math import exp
from pathlib import Path

from waijai.services.media.video_probe import VideoStream

Color = tuple[float, ...]

TABLE_SIZE = 33
DISPLAY_GAMMA = 2.4
# ITU-R BT.2408 puts diffuse white at this luminance in both HLG and PQ.
REFERENCE_WHITE_NITS = 203
# Linear light above this fraction of reference white is compressed instead of clipped.
HIGHLIGHT_THRESHOLD = 0.5

# Each filter converts linear RGB from the primaries that the key names to those of BT.709.
GAMUT_MATRICES = {
    "bt2020": ((1.6605, -0.5876, -0.0728), (-0.1246, 1.1329, -0.0083), (-0.0182, -0.1006, 1.1187)),
    "smpte432": ((1.2249, -0.2249, 0.0), (-0.0421, 1.0421, 0.0), (-0.0196, -0.0786, 1.0983)),
}


def _decode_hlg(signal: Color) -> Color:
    """Apply the HLG EOTF of ITU-R BT.2100 for a display of 1,000 nits."""
    scene = [
        value**2 / 3 if value <= 0.5 else (exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12
        for value in signal
    ]
    luminance = 0.2627 * scene[0] + 0.6780 * scene[1] + 0.0593 * scene[2]
    return tuple(1000 * luminance**0.2 * value for value in scene)


def _decode_pq(signal: Color) -> Color:
    """Apply the PQ EOTF of ITU-R BT.2100."""
    roots = [value ** (1 / 78.84375) for value in signal]
    return tuple(
        10_000 * (max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root)) ** (1 / 0.1593017578125)
        for root in roots
    )


# Each function converts a signal to nits.
HDR_DECODERS: dict[str, Callable[[Color], Color]] = {
    "arib-std-b67": _decode_hlg,
    "smpte2084": _decode_pq,
}


def needs_color_table(stream: VideoStream) -> bool:
    return stream.color_transfer in HDR_DECODERS or stream.color_primaries in GAMUT_MATRICES


def write_color_table(stream: VideoStream, path: Path) -> None:
    """Write the table in the .cube format, in which red varies fastest."""
    levels = [index / (TABLE_SIZE - 1) for index in range(TABLE_SIZE)]
    lines = [f"LUT_3D_SIZE {TABLE_SIZE}"]
    for blue, green, red in product(levels, repeat=3):
        color = _convert_to_bt709((red, green, blue), stream)
        lines.append(" ".join(f"{value:.4f}" for value in color))
    path.write_text("\n".join(lines) + "\n")


def _convert_to_bt709(signal: Color, stream: VideoStream) -> Color:
    if decode_hdr := HDR_DECODERS.get(stream.color_transfer):
        light = tuple(nits / REFERENCE_WHITE_NITS for nits in decode_hdr(signal))
        light = _compress_highlights(_convert_gamut(light, stream.color_primaries))
    else:
        light = tuple(value**DISPLAY_GAMMA for value in signal)
        light = _convert_gamut(light, stream.color_primaries)
    return tuple(min(value, 1) ** (1 / DISPLAY_GAMMA) for value in light)


def _convert_gamut(light: Color, primaries: str) -> Color:
    if primaries not in GAMUT_MATRICES:
        return light
    return tuple(
        max(0, sum(weight * value for weight, value in zip(row, light, strict=True)))
        for row in GAMUT_MATRICES[primaries]
    )


def _compress_highlights(light: Color) -> Color:
    """Apply a Reinhard curve to the brightest channel, and the same gain to the others."""
    peak = max(light)
    if peak <= HIGHLIGHT_THRESHOLD:
        return light
    excess, headroom = peak - HIGHLIGHT_THRESHOLD, 1 - HIGHLIGHT_THRESHOLD
    compressed_peak = HIGHLIGHT_THRESHOLD + headroom * excess / (excess + headroom)
    return tuple(value * compressed_peak / peak for value in light)
