from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.agreements import AgreementPage, AgreementQuery, AgreementResponse
from waijai.schemas.base import PageQuery
from waijai.services.hires import agreements
from waijai.services.hires.hires import get_party_hire

blueprint = APIBlueprint("agreements", __name__)


@blueprint.get("/agreements")
@require_role(*MEMBER_ROLES)
@blueprint.input(PageQuery, location="query")
@blueprint.output(AgreementPage)
def list_agreements(user: User, query_data: PageQuery) -> AgreementPage:
    return agreements.list_agreements(user, query_data)


@blueprint.get("/hires/<uuid:hire_id>/agreement")
@require_role(*MEMBER_ROLES)
@load_resource(get_party_hire)
@blueprint.input(AgreementQuery, location="query")
@blueprint.output(AgreementResponse)
def get_agreement(_user: User, hire: Hire, query_data: AgreementQuery) -> AgreementResponse:
    return agreements.request_agreement(hire, query_data.terms_id)
