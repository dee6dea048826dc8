from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from waijai.api.authorization import require_role
from waijai.models.user import User
from waijai.schemas.helper_profiles import HelperProfileInput, ListingPauseInput, OwnHelperProfile
from waijai.schemas.media import ReviewVideo, UploadedDocument
from waijai.schemas.profile_extras import PastJobInput, ProfileExtrasInput
from waijai.services.media.media_purposes import MEDIA_POLICIES
from waijai.services.media.media_uploads import get_own_video, store_document, store_video
from waijai.services.profiles import extras_updates
from waijai.services.profiles.helper_profiles import (
    get_own_profile,
    set_profile_paused,
    submit_profile,
)

blueprint = APIBlueprint("helper_profiles", __name__)


@blueprint.get("/me/helper-profile")
@require_role("helper")
@blueprint.output(OwnHelperProfile)
def get_own_helper_profile(user: User) -> OwnHelperProfile:
    return get_own_profile(user)


@blueprint.put("/me/helper-profile")
@require_role("helper")
@blueprint.input(HelperProfileInput)
@blueprint.output(OwnHelperProfile)
def submit_helper_profile(user: User, json_data: HelperProfileInput) -> OwnHelperProfile:
    return submit_profile(user, json_data)


@blueprint.put("/me/helper-profile/pause")
@require_role("helper")
@blueprint.input(ListingPauseInput)
@blueprint.output(OwnHelperProfile)
def set_listing_pause(user: User, json_data: ListingPauseInput) -> OwnHelperProfile:
    return set_profile_paused(user, json_data.is_paused)


@blueprint.patch("/me/helper-profile/extras")
@require_role("helper")
@blueprint.input(ProfileExtrasInput)
@blueprint.output(OwnHelperProfile)
def update_profile_extras(user: User, json_data: ProfileExtrasInput) -> OwnHelperProfile:
    return extras_updates.update_extras(user, json_data)


@blueprint.put("/me/past-jobs/<uuid:job_id>")
@require_role("helper")
@blueprint.input(PastJobInput)
@blueprint.output(OwnHelperProfile)
def save_past_job(user: User, job_id: UUID, json_data: PastJobInput) -> OwnHelperProfile:
    """Create or replace one of at most five past jobs. The client chooses the id."""
    return extras_updates.save_past_job(user, job_id, json_data)


@blueprint.delete("/me/past-jobs/<uuid:job_id>")
@require_role("helper")
@blueprint.output(OwnHelperProfile)
def delete_past_job(user: User, job_id: UUID) -> OwnHelperProfile:
    return extras_updates.delete_past_job(user, job_id)


@blueprint.put("/me/videos/<uuid:video_id>")
@require_role("helper")
@blueprint.output(ReviewVideo)
def upload_video(user: User, video_id: UUID) -> ReviewVideo:
    """The body is the MP4, MOV or WebM file, of at most 50 MB. The client chooses the id."""
    request.max_content_length = MEDIA_POLICIES["profile_video"].max_bytes
    return store_video(user, video_id, request.stream)


@blueprint.get("/me/videos/<uuid:video_id>")
@require_role("helper")
@blueprint.output(ReviewVideo)
def get_uploaded_video(user: User, video_id: UUID) -> ReviewVideo:
    return get_own_video(user, video_id)


@blueprint.put("/me/documents/<uuid:document_id>")
@require_role("helper")
@blueprint.output(UploadedDocument)
def upload_document(user: User, document_id: UUID) -> UploadedDocument:
    """The body is an ID or work permit as JPEG, PNG or WebP, of at most 15 MB.

    The client chooses the id.
    """
    request.max_content_length = MEDIA_POLICIES["profile_document"].max_bytes
    return store_document(user, document_id, request.stream)
