from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_role
from waijai.models.user import User
from waijai.schemas.admin_users import (
    AdminUserResponse,
    SubscriptionGrantInput,
    UserSearchPage,
    UserSearchQuery,
)
from waijai.services.safety.admin_users import (
    build_admin_user,
    end_family_access,
    fetch_user_search_page,
    get_existing_family,
    get_member,
    grant_family_access,
    reinstate_member,
)

blueprint = APIBlueprint("admin_users", __name__)


@blueprint.get("/admin/users")
@require_role("admin")
@blueprint.input(UserSearchQuery, location="query")
@blueprint.output(UserSearchPage)
def search_users(_admin: User, query_data: UserSearchQuery) -> UserSearchPage:
    return fetch_user_search_page(query_data)


@blueprint.get("/admin/users/<uuid:user_id>")
@require_role("admin")
@load_resource(get_member)
@blueprint.output(AdminUserResponse)
def get_user_account(_admin: User, member: User) -> AdminUserResponse:
    return build_admin_user(member)


@blueprint.delete("/admin/users/<uuid:user_id>/suspension")
@require_role("admin")
@load_resource(get_member)
@blueprint.output({}, status_code=204)
def reinstate_user(admin: User, member: User) -> str:
    reinstate_member(admin, member)
    return ""


@blueprint.put("/admin/users/<uuid:user_id>/subscription")
@require_role("admin")
@load_resource(get_existing_family)
@blueprint.input(SubscriptionGrantInput)
@blueprint.output({}, status_code=204)
def grant_user_subscription(admin: User, family: User, json_data: SubscriptionGrantInput) -> str:
    grant_family_access(admin, family, json_data.ends_on)
    return ""


@blueprint.delete("/admin/users/<uuid:user_id>/subscription")
@require_role("admin")
@load_resource(get_existing_family)
@blueprint.output({}, status_code=204)
def end_user_subscription(admin: User, family: User) -> str:
    end_family_access(admin, family)
    return ""
