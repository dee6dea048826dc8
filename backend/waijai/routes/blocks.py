from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.blocks import RestrictedUserPage
from waijai.services.safety.blocks import (
    block_user,
    fetch_restricted_user_page,
    get_other_user,
    unblock_user,
)

blueprint = APIBlueprint("blocks", __name__)


@blueprint.put("/blocks/<uuid:user_id>")
@require_role(*MEMBER_ROLES)
@load_resource(get_other_user)
@blueprint.output({}, status_code=204)
def create_block(user: User, target: User) -> str:
    block_user(user, target)
    return ""


@blueprint.delete("/blocks/<uuid:user_id>")
@require_role(*MEMBER_ROLES)
@load_resource(get_other_user)
@blueprint.output({}, status_code=204)
def delete_block(user: User, target: User) -> str:
    unblock_user(user, target)
    return ""


@blueprint.get("/restricted-users")
@require_role(*MEMBER_ROLES)
@blueprint.input(PageQuery, location="query")
@blueprint.output(RestrictedUserPage)
def list_restricted_users(user: User, query_data: PageQuery) -> RestrictedUserPage:
    """The users whom the caller blocked or hid by a report."""
    return fetch_restricted_user_page(user, query_data)
