from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_role
from waijai.models.user import User
from waijai.schemas.helper_cards import HelperDetail, ProfileViewResponse
from waijai.services.discovery.helper_cards import HelperRow, get_approved_helper, load_own_preview
from waijai.services.discovery.profile_views import record_profile_view

blueprint = APIBlueprint("profile_views", __name__)


@blueprint.put("/profile-views/<uuid:helper_id>")
@require_role("family")
@load_resource(get_approved_helper)
@blueprint.output(ProfileViewResponse)
def open_helper_profile(user: User, helper: HelperRow) -> ProfileViewResponse:
    """Open a profile. The first open uses one of a non-subscriber's free views."""
    return record_profile_view(user, helper)


@blueprint.get("/me/profile-preview")
@require_role("helper")
@blueprint.output(HelperDetail)
def get_profile_preview(user: User) -> HelperDetail:
    """The helper's submitted profile as families see it."""
    return load_own_preview(user)
