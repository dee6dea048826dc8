from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from waijai.api.authorization import load_resource, require_role
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.schemas.profile_reviews import (
    ApprovalInput,
    ChecklistInput,
    ProfileReview,
    RejectionInput,
    ReviewDecisionResult,
    ReviewQueuePage,
    ReviewQueueQuery,
)
from waijai.services.profiles.profile_reviews import (
    list_queued_profiles,
    load_profile_review,
    serve_document,
)
from waijai.services.profiles.review_decisions import (
    approve_submission,
    defer_submission,
    lock_submitted_profile,
    reject_submission,
)

blueprint = APIBlueprint("profile_reviews", __name__)


@blueprint.get("/admin/reviews")
@require_role("admin")
@blueprint.input(ReviewQueueQuery, location="query")
@blueprint.output(ReviewQueuePage)
def list_review_queue(_admin: User, query_data: ReviewQueueQuery) -> ReviewQueuePage:
    return list_queued_profiles(query_data)


@blueprint.get("/admin/reviews/<uuid:helper_id>")
@require_role("admin")
@blueprint.output(ProfileReview)
def get_profile_review(_admin: User, helper_id: UUID) -> ProfileReview:
    return load_profile_review(helper_id)


@blueprint.post("/admin/reviews/<uuid:helper_id>/approval")
@require_role("admin")
@load_resource(lock_submitted_profile)
@blueprint.input(ApprovalInput)
@blueprint.output(ReviewDecisionResult)
def approve_profile(
    admin: User, profile: HelperProfile, json_data: ApprovalInput
) -> ReviewDecisionResult:
    return approve_submission(admin, profile, json_data)


@blueprint.post("/admin/reviews/<uuid:helper_id>/background-check")
@require_role("admin")
@load_resource(lock_submitted_profile)
@blueprint.input(ChecklistInput)
@blueprint.output(ReviewDecisionResult)
def start_background_check(
    admin: User, profile: HelperProfile, json_data: ChecklistInput
) -> ReviewDecisionResult:
    """Records the other checks, and moves the submission to the stage "background_check"."""
    return defer_submission(admin, profile, json_data)


@blueprint.post("/admin/reviews/<uuid:helper_id>/rejection")
@require_role("admin")
@load_resource(lock_submitted_profile)
@blueprint.input(RejectionInput)
@blueprint.output(ReviewDecisionResult)
def reject_profile(
    admin: User, profile: HelperProfile, json_data: RejectionInput
) -> ReviewDecisionResult:
    return reject_submission(admin, profile, json_data)


@blueprint.get("/admin/documents/<uuid:document_id>")
@require_role("admin")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_id_document(admin: User, document_id: UUID) -> Response:
    """Each request is recorded in the audit log."""
    return serve_document(admin, document_id)
