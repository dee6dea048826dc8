from uuid import UUID

from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_entitled_user, require_role
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.feed import FeedFilters
from waijai.schemas.swipes import PassSummary, ShortlistNoteInput, ShortlistPage, SwipeInput
from waijai.services.discovery import shortlist, swipes
from waijai.services.discovery.helper_cards import HelperRow, get_approved_helper

blueprint = APIBlueprint("swipes", __name__)


@blueprint.put("/swipes/<uuid:helper_id>")
@require_role("family")
@load_resource(swipes.read_swipe_access)
@blueprint.input(SwipeInput)
@blueprint.output({}, status_code=204)
def set_swipe(user: User, access: swipes.SwipeAccess, json_data: SwipeInput) -> str:
    """Like or pass. A pass also removes the helper from the shortlist, and is always free."""
    swipes.record_swipe(user, access, json_data.decision)
    return ""


@blueprint.delete("/swipes/<uuid:helper_id>")
@require_role("family")
@blueprint.output({}, status_code=204)
def undo_swipe(user: User, helper_id: UUID) -> str:
    """Return the helper to the feed."""
    swipes.delete_swipe(user, helper_id)
    return ""


@blueprint.get("/passes")
@require_role("family")
@blueprint.input(FeedFilters, location="query")
@blueprint.output(PassSummary)
def get_pass_summary(user: User, query_data: FeedFilters) -> PassSummary:
    """Count the passed helpers whom the feed could show again with these filters."""
    return PassSummary(pass_count=swipes.count_passes(user, query_data))


@blueprint.delete("/passes")
@require_role("family")
@blueprint.input(FeedFilters, location="query")
@blueprint.output({}, status_code=204)
def clear_passes(user: User, query_data: FeedFilters) -> str:
    """Return to the feed the passed helpers who fit these filters."""
    swipes.delete_passes(user, query_data)
    return ""


@blueprint.get("/shortlist")
@require_role("family")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ShortlistPage)
def get_shortlist(user: User, query_data: PageQuery) -> ShortlistPage:
    """The family's likes, newest first."""
    return shortlist.load_shortlist_page(user, query_data)


@blueprint.put("/shortlist/<uuid:helper_id>/note")
@require_role("family")
@load_resource(get_approved_helper)
@require_entitled_user
@blueprint.input(ShortlistNoteInput)
@blueprint.output({}, status_code=204)
def set_shortlist_note(user: User, helper: HelperRow, json_data: ShortlistNoteInput) -> str:
    """Replace the family's private note about the helper."""
    shortlist.save_note(user, helper.user_id, json_data.text)
    return ""
