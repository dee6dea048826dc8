"""Builds and inspects real video and photo files."""

import json
import subprocess
from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from PIL import ExifTags, Image

GPS_LOCATION = "+13.7317+100.5842/"
H264_OPTIONS = ("-c:v", "libx264", "-preset", "ultrafast")


def run_ffmpeg(*arguments):
    subprocess.run(["ffmpeg", "-y", "-v", "error", *map(str, arguments)], check=True)


@cache
def build_video(seconds=15, size="128x72", suffix=".mp4", options=H264_OPTIONS, frame_rate=1):
    with TemporaryDirectory() as directory:
        path = Path(directory, f"video{suffix}")
        source = f"testsrc2=size={size}:rate={frame_rate}:duration={seconds}"
        run_ffmpeg("-f", "lavfi", "-i", source, *options, path)
        return path.read_bytes()


@cache
def build_phone_video():
    """60.04 s at 1280x720, with sound, a rotation of 90 degrees and a GPS tag."""
    with TemporaryDirectory() as directory:
        encoded_path, tagged_path = Path(directory, "encoded.mp4"), Path(directory, "tagged.mp4")
        run_ffmpeg(
            "-f", "lavfi", "-i", "testsrc2=size=1280x720:rate=1:duration=60",
            "-f", "lavfi", "-i", "sine=duration=60.04", *H264_OPTIONS, encoded_path,
        )  # fmt: skip
        run_ffmpeg(
            "-i", encoded_path, "-c", "copy", "-metadata", f"location={GPS_LOCATION}", tagged_path
        )
        return rotate_mp4(tagged_path.read_bytes())


def rotate_mp4(content):
    """Replace the first track's identity matrix with a rotation of 90 degrees."""
    matrix_offset = content.index(b"tkhd", content.rindex(b"moov")) + 44
    matrix = (0, 1 << 16, 0, -(1 << 16), 0, 0, 0, 0, 1 << 30)
    matrix_bytes = b"".join(value.to_bytes(4, signed=True) for value in matrix)
    return content[:matrix_offset] + matrix_bytes + content[matrix_offset + len(matrix_bytes) :]


def pad_mp4(content, byte_count):
    free_box_size = byte_count - len(content)
    return (content + free_box_size.to_bytes(4) + b"free").ljust(byte_count, b"\0")


def probe_video(content):
    with TemporaryDirectory() as directory:
        path = Path(directory, "video")
        path.write_bytes(content)
        command = ["ffprobe", "-v", "error", "-show_format", "-show_streams", "-of", "json", path]
        return json.loads(subprocess.check_output(command))


def build_photo(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def build_phone_photo():
    """40x20 pixels with EXIF orientation 6, GPS coordinates and a comment."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (13.0, 43.0, 54.0)}
    return build_photo(exif=exif, comment=b"taken at home")


def upload_video(client, content=None, video_id=None):
    body = build_video() if content is None else content
    return client.put(f"/me/videos/{video_id or uuid4()}", data=body)


def upload_document(client, content=None, document_id=None):
    body = build_photo() if content is None else content
    return client.put(f"/me/documents/{document_id or uuid4()}", data=body)


def list_stored_files(app):
    directory = app.extensions["settings"].media_directory
    return sorted(str(path.relative_to(directory)) for path in directory.glob("*/*"))


def resubmit_profile(client, **changes):
    """Submit the helper's current profile with `changes`."""
    profile = client.get("/me/helper-profile").json
    body = {
        **profile["submission"],
        "version": profile["version"],
        "bgConsent": True,
        "isReviewConfirmed": False,
        **changes,
    }
    return client.put("/me/helper-profile", json=body)
