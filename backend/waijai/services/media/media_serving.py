"""Serves stored videos, posters and ID photos."""

import hmac
from uuid import UUID

from flask import Response
from sqlalchemy import select

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.enums import VideoRendition
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.media_file import MediaFile
from waijai.models.user import User
from waijai.schemas.media import MediaQuery
from waijai.services.media.helper_media import build_retained_condition
from waijai.services.media.media_purposes import build_rendition_key, list_readable_purposes
from waijai.services.media.media_urls import SECONDS_PER_DAY, compute_media_signature
from waijai.transactions import release_connection


def build_file_response(key: str, mimetype: str, cache_control: str) -> Response:
    try:
        response = get_adapters().media_storage.build_response(key, mimetype)
    except FileNotFoundError as error:
        raise NotFoundError("the media file does not exist") from error
    response.headers["Cache-Control"] = cache_control
    return response


def build_rendition_response(
    video_id: UUID, rendition: VideoRendition, query: MediaQuery
) -> Response:
    if not _is_signature_valid(video_id, query):
        raise NotFoundError("the signature is invalid or expired")
    if not _is_video_available(video_id, query):
        raise NotFoundError(f"video_id={video_id} is unavailable to audience={query.audience}")
    release_connection()
    mimetype = "image/jpeg" if rendition == "poster" else "video/mp4"
    key = build_rendition_key(video_id, rendition)
    return build_file_response(key, mimetype, f"private, max-age={SECONDS_PER_DAY}")


def _is_signature_valid(video_id: UUID, query: MediaQuery) -> bool:
    expected_signature = compute_media_signature(video_id, query.audience, query.expires)
    return (
        hmac.compare_digest(query.signature, expected_signature)
        and query.expires > get_current_time().timestamp()
    )


def _is_video_available(video_id: UUID, query: MediaQuery) -> bool:
    if query.audience == "family":
        published_video = select(HelperProfile.video_id).where(
            HelperProfile.video_id == video_id,
            HelperProfile.verify_status == "approved",
            User.id == HelperProfile.user_id,
            User.status == "active",
        )
        return db.session.scalar(published_video) is not None
    statement = select(MediaFile.id).where(
        MediaFile.id == video_id,
        MediaFile.purpose.in_(list_readable_purposes(query.audience)),
        build_retained_condition(),
    )
    return db.session.scalar(statement) is not None
