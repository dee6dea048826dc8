from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.user import User
from waijai.schemas.hires import HireResponse, NoticeInput
from waijai.services.hires import notices
from waijai.services.hires.hires import LockedHire, lock_member_hire

blueprint = APIBlueprint("notices", __name__)


@blueprint.put("/hires/<uuid:hire_id>/notice")
@require_role(*MEMBER_ROLES)
@load_resource(lock_member_hire)
@blueprint.input(NoticeInput)
@blueprint.output(HireResponse)
def give_notice(_user: User, locked: LockedHire, json_data: NoticeInput) -> HireResponse:
    return notices.give_notice(locked, json_data.last_working_day)


@blueprint.delete("/hires/<uuid:hire_id>/notice")
@require_role(*MEMBER_ROLES)
@load_resource(lock_member_hire)
@blueprint.output(HireResponse)
def withdraw_notice(_user: User, locked: LockedHire) -> HireResponse:
    return notices.withdraw_notice(locked)
