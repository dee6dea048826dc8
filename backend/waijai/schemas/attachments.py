from uuid import UUID

from waijai.schemas.base import Schema


class PhotoAttachment(Schema):
    """Its files are "full" and "thumbnail" under `/me/attachments/{id}`."""

    id: UUID
    width: int
    height: int
    # `placeholder` is the data URI of a copy too small to show any detail.
    placeholder: str


class VoiceAttachment(Schema):
    """Its file is "full" under `/me/attachments/{id}`: mono AAC in MP4."""

    id: UUID
    duration_ms: int
    # `waveform` holds the loudness, from 0 to 100, of each of 32 equal parts.
    waveform: list[int]
