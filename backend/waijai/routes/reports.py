from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.user import User
from waijai.schemas.reports import ReportInput
from waijai.services.safety.blocks import get_other_user
from waijai.services.safety.reports import file_report, unhide_target

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/users/<uuid:user_id>/reports")
@require_role(*MEMBER_ROLES)
@load_resource(get_other_user)
@blueprint.input(ReportInput)
@blueprint.output({}, status_code=204)
def create_report(user: User, target: User, json_data: ReportInput) -> str:
    """Reports the user and hides them from the caller."""
    file_report(user, target, json_data)
    return ""


@blueprint.delete("/hidden-users/<uuid:user_id>")
@require_role(*MEMBER_ROLES)
@load_resource(get_other_user)
@blueprint.output({}, status_code=204)
def unhide_user(user: User, target: User) -> str:
    """Shows a reported user to the caller again. The report stands."""
    unhide_target(user, target)
    return ""
