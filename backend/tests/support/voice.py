"""Builds recordings, and sends them through the API."""

import subprocess
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from tests.support.attachments import post_attachment_message


@cache
def build_voice(seconds=2.0, extension="m4a", audio_filter="anull"):
    """Return a tone as a phone records it (m4a), or as a browser does (webm, with no duration)."""
    with TemporaryDirectory() as directory:
        path = Path(directory, f"voice.{extension}")
        format_options = ["-live", "1"] if extension == "webm" else []
        command = [
            "ffmpeg", "-v", "error", "-f", "lavfi", "-i", f"sine=duration={seconds}:r=8000",
            "-af", audio_filter, "-metadata", "title=private-title", *format_options, str(path),
        ]  # fmt: skip
        subprocess.run(command, check=True)
        return path.read_bytes()


def upload_voice(client, chat, content=None, attachment_id=None):
    body = build_voice() if content is None else content
    return client.put(f"/chats/{chat.id}/voice-recordings/{attachment_id or uuid4()}", data=body)


def send_voice(client, chat, content=None):
    """Return the message."""
    attachment_id = upload_voice(client, chat, content).json["id"]
    return post_attachment_message(client, chat, attachment_id).json["message"]
