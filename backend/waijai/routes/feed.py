from apiflask import APIBlueprint

from waijai.api.authorization import require_role
from waijai.models.user import User
from waijai.schemas.feed import FeedPage, FeedQuery
from waijai.services.discovery.feed import load_feed_page

blueprint = APIBlueprint("feed", __name__)


@blueprint.get("/feed")
@require_role("family")
@blueprint.input(FeedQuery, location="query")
@blueprint.output(FeedPage)
def get_feed(user: User, query_data: FeedQuery) -> FeedPage:
    """The helpers whom the family has not swiped, recommended ones first."""
    return load_feed_page(user, query_data)
