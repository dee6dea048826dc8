"""Signed URLs of videos and posters."""

from typing import get_args
from uuid import UUID

from waijai.clock import get_current_time
from waijai.context import get_settings
from waijai.enums import VideoRendition
from waijai.schemas.media import MediaAudience
from waijai.services.common.keyed_hashes import compute_keyed_hash

SECONDS_PER_DAY = 86_400
RENDITIONS: tuple[VideoRendition, ...] = get_args(VideoRendition)


def compute_media_signature(video_id: UUID, audience: MediaAudience, expires: int) -> str:
    return compute_keyed_hash("media", f"{video_id}:{audience}:{expires}")


def build_media_url(
    video_id: UUID, rendition: VideoRendition, audience: MediaAudience = "family"
) -> str:
    return build_media_urls(video_id, audience)[rendition]


def build_media_urls(video_id: UUID, audience: MediaAudience) -> dict[VideoRendition, str]:
    """Build URLs that stay the same for a UTC day, so that caches work, and last one more."""
    expires = (int(get_current_time().timestamp()) // SECONDS_PER_DAY + 2) * SECONDS_PER_DAY
    signature = compute_media_signature(video_id, audience, expires)
    base_url = f"{get_settings().public_url}/media/{video_id}"
    query = f"audience={audience}&expires={expires}&signature={signature}"
    return {rendition: f"{base_url}/{rendition}?{query}" for rendition in RENDITIONS}
