from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_entitled_user, require_role
from waijai.models.user import User
from waijai.schemas.feed import FeedFilters
from waijai.schemas.recommendations import RecommendationList, RecommendationReasonResponse
from waijai.services.discovery.helper_cards import HelperRow, get_approved_helper
from waijai.services.discovery.recommendation_reasons import get_recommendation_reason
from waijai.services.discovery.recommendations import list_recommendations

blueprint = APIBlueprint("recommendations", __name__)


@blueprint.get("/recommendations")
@require_role("family")
@require_entitled_user
@blueprint.input(FeedFilters, location="query")
@blueprint.output(RecommendationList)
def get_recommendations(user: User, query_data: FeedFilters) -> RecommendationList:
    """The ten best matches among the helpers whom the feed may show with these filters."""
    return list_recommendations(user, query_data)


@blueprint.get("/recommendations/<uuid:helper_id>/reason")
@require_role("family")
@load_resource(get_approved_helper)
@require_entitled_user
@blueprint.output(RecommendationReasonResponse)
def explain_recommendation(user: User, helper: HelperRow) -> RecommendationReasonResponse:
    """One machine-written line on why the helper suits the family."""
    return RecommendationReasonResponse(reason=get_recommendation_reason(user, helper))
