"""What each purpose of a `MediaFile` allows: its limits, its readers and its deletion."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from waijai.enums import VideoRendition
from waijai.models.media_file import MediaPurpose
from waijai.services.media.video_files import RENDITION_FILE_NAMES

MEBIBYTE = 1024 * 1024

# "family" reads the file of a listed profile, "review" is the owner and the admins, and "admin"
# reads through a request that the audit log records. "pair" is the members of the file's chat.
MediaReader = Literal["family", "review", "admin", "pair"]
AttachmentVariant = Literal["full", "thumbnail"]


@dataclass(frozen=True)
class FileFormat:
    extension: str
    mimetype: str


JPEG = FileFormat("jpg", "image/jpeg")
ATTACHMENT_FORMATS: dict[MediaPurpose, dict[AttachmentVariant, FileFormat]] = {
    "attachment_photo": {"full": JPEG, "thumbnail": JPEG},
    "attachment_voice": {"full": FileFormat("m4a", "audio/mp4")},
}


@dataclass(frozen=True)
class MediaPolicy:
    max_bytes: int
    # The purposes with the same `used_by` share one count.
    upload_rate_limit: str
    readers: frozenset[MediaReader]
    # `unused_lifetime` is how long an upload is kept until a record uses it.
    unused_lifetime: timedelta
    # `used_by` is the record whose change erases the files that it no longer uses.
    used_by: Literal["profile", "chat"]
    list_keys: Callable[[UUID], list[str]]


def build_rendition_key(video_id: UUID, rendition: VideoRendition) -> str:
    return f"videos/{video_id}-{RENDITION_FILE_NAMES[rendition]}"


def build_source_key(video_id: UUID) -> str:
    return f"sources/{video_id}"


def build_document_key(document_id: UUID) -> str:
    return f"documents/{document_id}.jpg"


def build_attachment_key(file_id: UUID, purpose: MediaPurpose, variant: AttachmentVariant) -> str:
    return f"attachments/{file_id}-{variant}.{ATTACHMENT_FORMATS[purpose][variant].extension}"


def _build_attachment_policy(purpose: MediaPurpose, max_bytes: int) -> MediaPolicy:
    return MediaPolicy(
        max_bytes=max_bytes,
        upload_rate_limit="200/day",
        readers=frozenset({"pair"}),
        unused_lifetime=timedelta(days=7),
        used_by="chat",
        list_keys=lambda file_id: [
            build_attachment_key(file_id, purpose, variant)
            for variant in ATTACHMENT_FORMATS[purpose]
        ],
    )


def _list_video_keys(video_id: UUID) -> list[str]:
    rendition_keys = [build_rendition_key(video_id, name) for name in RENDITION_FILE_NAMES]
    return [build_source_key(video_id), *rendition_keys]


MEDIA_POLICIES: dict[MediaPurpose, MediaPolicy] = {
    "profile_video": MediaPolicy(
        max_bytes=50 * MEBIBYTE,
        upload_rate_limit="60/day",
        readers=frozenset({"family", "review"}),
        unused_lifetime=timedelta(days=30),
        used_by="profile",
        list_keys=_list_video_keys,
    ),
    # A profile document is an ID or a work permit.
    "profile_document": MediaPolicy(
        max_bytes=15 * MEBIBYTE,
        upload_rate_limit="60/day",
        readers=frozenset({"admin"}),
        unused_lifetime=timedelta(days=30),
        used_by="profile",
        list_keys=lambda document_id: [build_document_key(document_id)],
    ),
    "attachment_photo": _build_attachment_policy("attachment_photo", 15 * MEBIBYTE),
    "attachment_voice": _build_attachment_policy("attachment_voice", 2 * MEBIBYTE),
}
PROFILE_PURPOSES = [name for name, policy in MEDIA_POLICIES.items() if policy.used_by == "profile"]


def list_readable_purposes(reader: MediaReader) -> list[MediaPurpose]:
    return [purpose for purpose, policy in MEDIA_POLICIES.items() if reader in policy.readers]
