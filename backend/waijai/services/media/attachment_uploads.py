"""Uploads of attachments. Only its owner can read an upload until a record uses it."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import IO
from uuid import UUID

from waijai.errors import InvalidInputError, NotFoundError
from waijai.extensions import db
from waijai.models.media_file import MediaFile, MediaPurpose
from waijai.models.user import User
from waijai.schemas.attachments import PhotoAttachment, VoiceAttachment
from waijai.services.access.chat_access import get_member_chat, require_writable
from waijai.services.access.pairs import load_pair
from waijai.services.media.media_purposes import AttachmentVariant, build_attachment_key
from waijai.services.media.media_uploads import lock_saved_upload, receive_upload, save_upload
from waijai.services.media.photo_files import sanitize_photo
from waijai.services.media.photo_variants import render_photo_variants
from waijai.services.media.voice_files import convert_voice
from waijai.transactions import transaction


@dataclass(frozen=True)
class UploadTarget:
    owner: User
    # `chat_id` is None for a support conversation.
    chat_id: UUID | None
    attachment_id: UUID


def load_upload_target(user: User, chat_id: UUID, attachment_id: UUID) -> UploadTarget:
    """Check the chat without its lock, which the write that uses the upload takes."""
    require_writable(load_pair(get_member_chat(user, chat_id), user.id))
    return build_upload_target(user, chat_id, attachment_id)


def build_upload_target(user: User, chat_id: UUID | None, attachment_id: UUID) -> UploadTarget:
    stored_file = db.session.get(MediaFile, attachment_id)
    if stored_file and (stored_file.owner_id, stored_file.chat_id) != (user.id, chat_id):
        raise NotFoundError(f"attachment_id={attachment_id} is not an upload to chat_id={chat_id}")
    return UploadTarget(user, chat_id, attachment_id)


def store_photo(target: UploadTarget, body: IO[bytes]) -> PhotoAttachment:
    purpose: MediaPurpose = "attachment_photo"
    with receive_upload(target.owner, purpose, body) as source_path:
        if source_path.stat().st_size == 0:
            raise InvalidInputError("photo_empty", "the body has 0 bytes", {})
        full_path, thumbnail_path = source_path.with_name("full"), source_path.with_name("small")
        sanitize_photo(source_path, full_path)
        photo = render_photo_variants(full_path)
        full_path.write_bytes(photo.full)
        thumbnail_path.write_bytes(photo.thumbnail)
        attachment = save_attachment(
            target,
            purpose,
            {"full": full_path, "thumbnail": thumbnail_path},
            {"width": photo.width, "height": photo.height, "placeholder": photo.placeholder},
        )
    return PhotoAttachment.model_validate(attachment)


def store_voice(target: UploadTarget, body: IO[bytes]) -> VoiceAttachment:
    """Convert within the request, since a minute of audio is far quicker than a video."""
    purpose: MediaPurpose = "attachment_voice"
    with receive_upload(target.owner, purpose, body) as source_path:
        voice = convert_voice(source_path)
        column_values = {"duration_ms": voice.duration_ms, "waveform": voice.waveform}
        attachment = save_attachment(target, purpose, {"full": voice.path}, column_values)
    return VoiceAttachment.model_validate(attachment)


def save_attachment(
    target: UploadTarget,
    purpose: MediaPurpose,
    paths_by_variant: Mapping[AttachmentVariant, Path],
    column_values: Mapping[str, object],
) -> MediaFile:
    """Store the converted files, unless an earlier attempt with the same id finished."""
    file_id = target.attachment_id
    paths_by_key = {
        build_attachment_key(file_id, purpose, variant): path
        for variant, path in paths_by_variant.items()
    }
    save_upload(target.owner, file_id, purpose, paths_by_key, chat_id=target.chat_id)
    with transaction():
        attachment = lock_saved_upload(target.owner, file_id, purpose)
        if attachment.status == "uploading":
            attachment.status = "ready"
            for name, value in column_values.items():
                setattr(attachment, name, value)
    return attachment
