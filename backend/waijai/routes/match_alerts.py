from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, require_role
from waijai.models.user import User
from waijai.schemas.feed import FeedFilters
from waijai.schemas.job_posts import JobBoardFilters
from waijai.schemas.match_alerts import MatchAlertResponse
from waijai.services.discovery import match_alerts

blueprint = APIBlueprint("match_alerts", __name__)


@blueprint.get("/match-alert")
@require_role(*MEMBER_ROLES)
@blueprint.output(MatchAlertResponse)
def get_match_alert(user: User) -> MatchAlertResponse:
    return match_alerts.load_match_alert(user)


@blueprint.put("/match-alert/helpers")
@require_role("family")
@blueprint.input(FeedFilters)
@blueprint.output(MatchAlertResponse)
def set_helper_alert(user: User, json_data: FeedFilters) -> MatchAlertResponse:
    """Notify the family, at most once a day, of new helpers who fit these filters."""
    return match_alerts.enable_match_alert(user, json_data)


@blueprint.put("/match-alert/jobs")
@require_role("helper")
@blueprint.input(JobBoardFilters)
@blueprint.output(MatchAlertResponse)
def set_job_alert(user: User, json_data: JobBoardFilters) -> MatchAlertResponse:
    """Notify the helper, at most once a day, of new posts that fit these filters."""
    return match_alerts.enable_match_alert(user, json_data)


@blueprint.delete("/match-alert")
@require_role(*MEMBER_ROLES)
@blueprint.output(MatchAlertResponse)
def delete_match_alert(user: User) -> MatchAlertResponse:
    return match_alerts.disable_match_alert(user)
