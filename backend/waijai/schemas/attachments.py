from uuid import UUID

from waijai.schemas.base import Schema


class PhotoAttachment(Schema):
    """Its files are "full" and "thumbnail" under `/me/attachments/{id}`."""

    id: UUID
    width: int
    height: int
    # `placeholder` is the data URI of a copy too small to show any detail.
    placeholder: str
