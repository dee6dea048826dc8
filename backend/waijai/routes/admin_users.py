from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_role
from waijai.models.user import User
from waijai.schemas.admin_users import (
    AdminHirePage,
    AdminUserResponse,
    SubscriptionGrantInput,
    SuspensionInput,
    UserSearchPage,
    UserSearchQuery,
    WarningInput,
)
from waijai.schemas.auth import EmailInput
from waijai.schemas.base import PageQuery
from waijai.schemas.job_posts import JobPostPage
from waijai.services.accounts.recoveries import cancel_recovery, start_recovery
from waijai.services.discovery.job_posts import fetch_own_job_posts
from waijai.services.safety.admin_users import (
    build_admin_user,
    end_family_access,
    fetch_user_search_page,
    get_existing_family,
    get_existing_member,
    get_member,
    grant_family_access,
    lock_existing_member,
    reinstate_member,
    suspend_member,
    warn_member,
)
from waijai.services.safety.user_records import fetch_member_hires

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


@blueprint.get("/admin/users/<uuid:user_id>/hires")
@require_role("admin")
@load_resource(get_member)
@blueprint.input(PageQuery, location="query")
@blueprint.output(AdminHirePage)
def list_user_hires(_admin: User, member: User, query_data: PageQuery) -> AdminHirePage:
    return fetch_member_hires(member, query_data)


@blueprint.get("/admin/users/<uuid:user_id>/job-posts")
@require_role("admin")
@load_resource(get_member)
@blueprint.input(PageQuery, location="query")
@blueprint.output(JobPostPage)
def list_user_job_posts(_admin: User, member: User, query_data: PageQuery) -> JobPostPage:
    return fetch_own_job_posts(member, query_data)


@blueprint.post("/admin/users/<uuid:user_id>/warnings")
@require_role("admin")
@load_resource(lock_existing_member)
@blueprint.input(WarningInput)
@blueprint.output({}, status_code=204)
def create_warning(admin: User, member: User, json_data: WarningInput) -> str:
    warn_member(admin, member, json_data)
    return ""


@blueprint.put("/admin/users/<uuid:user_id>/suspension")
@require_role("admin")
@load_resource(get_member)
@blueprint.input(SuspensionInput)
@blueprint.output({}, status_code=204)
def set_suspension(admin: User, member: User, json_data: SuspensionInput) -> str:
    suspend_member(admin, member, json_data.reason)
    return ""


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


@blueprint.put("/admin/users/<uuid:user_id>/recovery")
@require_role("admin")
@load_resource(get_existing_member)
@blueprint.input(EmailInput)
@blueprint.output({}, status_code=204)
def start_account_recovery(admin: User, member: User, json_data: EmailInput) -> str:
    """Let the next sign-in by code to `email` move the account there, and end its sessions."""
    start_recovery(admin, member, json_data.email)
    return ""


@blueprint.delete("/admin/users/<uuid:user_id>/recovery")
@require_role("admin")
@load_resource(get_member)
@blueprint.output({}, status_code=204)
def cancel_account_recovery(admin: User, member: User) -> str:
    cancel_recovery(admin, member)
    return ""
