from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.hire_setup import HireSetup
from waijai.schemas.hires import HirePage, HireResponse
from waijai.schemas.offers import OfferPage
from waijai.services.hires import hire_setup, hires, offer_lists

blueprint = APIBlueprint("hires", __name__)


@blueprint.get("/hires")
@require_role(*MEMBER_ROLES)
@blueprint.input(PageQuery, location="query")
@blueprint.output(HirePage)
def list_hires(user: User, query_data: PageQuery) -> HirePage:
    return hires.list_hires(user, query_data)


@blueprint.get("/hires/<uuid:hire_id>/offers")
@require_role(*MEMBER_ROLES)
@load_resource(hires.get_member_hire)
@blueprint.input(PageQuery, location="query")
@blueprint.output(OfferPage)
def list_hire_offers(_user: User, hire: Hire, query_data: PageQuery) -> OfferPage:
    return offer_lists.list_negotiation(hire, query_data)


@blueprint.get("/hires/<uuid:hire_id>/setup")
@require_role("family")
@load_resource(hires.get_member_hire)
@blueprint.output(HireSetup)
def get_hire_setup(_user: User, hire: Hire) -> HireSetup:
    return hire_setup.build_hire_setup(hire)


@blueprint.post("/hires/<uuid:hire_id>/copy-previous")
@require_role("family")
@load_resource(hires.lock_writable_hire)
@blueprint.output({}, status_code=204)
def copy_previous_hire(_user: User, locked: hires.LockedHire) -> str:
    hire_setup.copy_previous_hire(locked)
    return ""


@blueprint.post("/hires/<uuid:hire_id>/end")
@require_role(*MEMBER_ROLES)
@load_resource(hires.get_member_hire)
@blueprint.output(HireResponse)
def end_hire(user: User, hire: Hire) -> HireResponse:
    return hires.end_member_hire(user, hire)
