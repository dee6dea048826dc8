from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.agreements import AgreementResponse
from waijai.services.agreements import read_agreement
from waijai.services.hires import get_member_hire

blueprint = APIBlueprint("agreements", __name__)


@blueprint.get("/hires/<uuid:hire_id>/agreement")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_hire)
@blueprint.output(AgreementResponse)
def get_agreement(_user: User, hire: Hire) -> AgreementResponse:
    return read_agreement(hire)
