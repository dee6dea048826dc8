from typing import Literal
from uuid import UUID

from pydantic import Field

from waijai.schemas.base import Schema

# A "family" URL works only while the owner is approved; a "review" URL is for the owner and admins.
MediaAudience = Literal["family", "review"]


class MediaQuery(Schema):
    audience: MediaAudience
    expires: int = Field(ge=0, le=2**40)
    signature: str = Field(pattern=r"^[0-9a-f]{64}$")


class ReviewVideo(Schema):
    """A video as its owner and admins see it. The URLs work once `status` is "ready"."""

    id: UUID
    status: Literal["converting", "ready", "failed"]
    duration_seconds: int
    video_url: str
    poster_url: str


class UploadedDocument(Schema):
    id: UUID
