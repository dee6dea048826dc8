"""Renders each portrait's videos, poster and specimen ID: `python -m dev.sample_media.render`."""

import math
import subprocess
from concurrent.futures import ProcessPoolExecutor
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import resvg_py
from PIL import Image

from waijai.services.media.video_files import RENDITION_FILE_NAMES, derive_renditions

SAMPLE_MEDIA_DIRECTORY = Path(__file__).parent
FRAMES_PER_SECOND = 15
LOOP_FRAME_COUNT = 48
VIDEO_SECONDS = 16
SWAY_DEGREES = 0.7
EYE_SCALE_BY_FRAME = {30: 0.5, 31: 0.1, 32: 0.5}
SPEAKING_FRAMES = range(9, 45)


def animate_portrait(svg: str, frame_index: int) -> str:
    """Return the portrait swaying, blinking and speaking at `frame_index` of the loop."""
    sway_angle = SWAY_DEGREES * math.sin(2 * math.pi * frame_index / LOOP_FRAME_COUNT)
    mouth_scale = 1 + 0.3 * math.sin(frame_index * 1.05) if frame_index in SPEAKING_FRAMES else 1
    transforms = {
        "person": f"rotate({sway_angle:.3f} 360 1280)",
        "eyes": f"scale(1 {EYE_SCALE_BY_FRAME.get(frame_index, 1)})",
        "mouth": f"translate(0 80) scale(1 {mouth_scale:.3f}) translate(0 -80)",
    }
    for group_id, transform in transforms.items():
        svg = svg.replace(f'<g id="{group_id}">', f'<g transform="{transform}">')
    return svg


def render_video(svg: str, output_path: Path) -> None:
    with TemporaryDirectory() as frame_directory:
        for frame_index in range(LOOP_FRAME_COUNT):
            frame_svg = animate_portrait(svg, frame_index)
            png = resvg_py.svg_to_bytes(svg_string=frame_svg, skip_system_fonts=True)
            Path(frame_directory, f"{frame_index}.png").write_bytes(bytes(png))
        command = [
            "ffmpeg", "-y", "-v", "error", "-loop", "1", "-framerate", str(FRAMES_PER_SECOND),
            "-i", f"{frame_directory}/%d.png", "-t", str(VIDEO_SECONDS), "-c:v", "libx264",
            "-preset", "fast", "-crf", "29", "-pix_fmt", "yuv420p", "-movflags", "+faststart",
            str(output_path),
        ]  # fmt: skip
        subprocess.run(command, check=True)


def render_document(svg: str, output_path: Path) -> None:
    template = (SAMPLE_MEDIA_DIRECTORY / "specimen-id.svg").read_text()
    png = resvg_py.svg_to_bytes(svg_string=template.replace("{portrait}", svg))
    Image.open(BytesIO(bytes(png))).convert("RGB").save(output_path, quality=80)


def render_portrait(portrait_path: Path) -> None:
    output_directory = SAMPLE_MEDIA_DIRECTORY / "rendered" / portrait_path.stem
    output_directory.mkdir(parents=True, exist_ok=True)
    svg = portrait_path.read_text()
    render_document(svg, output_directory / "document.jpg")
    render_video(svg, output_directory / RENDITION_FILE_NAMES["720p"])
    derive_renditions(output_directory, VIDEO_SECONDS)


if __name__ == "__main__":
    with ProcessPoolExecutor() as executor:
        list(executor.map(render_portrait, sorted(SAMPLE_MEDIA_DIRECTORY.glob("portraits/*.svg"))))
