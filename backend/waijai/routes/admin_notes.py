from uuid import UUID

from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_role
from waijai.models.user import User
from waijai.schemas.admin_users import AdminNoteInput, AdminNotePage
from waijai.schemas.base import PageQuery
from waijai.services.safety.admin_notes import add_note, delete_note, fetch_note_page
from waijai.services.safety.admin_users import get_member, lock_existing_member

blueprint = APIBlueprint("admin_notes", __name__)


@blueprint.get("/admin/users/<uuid:user_id>/notes")
@require_role("admin")
@load_resource(get_member)
@blueprint.input(PageQuery, location="query")
@blueprint.output(AdminNotePage)
def list_admin_notes(_admin: User, member: User, query_data: PageQuery) -> AdminNotePage:
    return fetch_note_page(member, query_data)


@blueprint.post("/admin/users/<uuid:user_id>/notes")
@require_role("admin")
@load_resource(lock_existing_member)
@blueprint.input(AdminNoteInput)
@blueprint.output({}, status_code=204)
def create_admin_note(admin: User, member: User, json_data: AdminNoteInput) -> str:
    add_note(admin, member, json_data)
    return ""


@blueprint.delete("/admin/notes/<uuid:note_id>")
@require_role("admin")
@blueprint.output({}, status_code=204)
def delete_admin_note(admin: User, note_id: UUID) -> str:
    delete_note(admin, note_id)
    return ""
