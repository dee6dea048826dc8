from apiflask import APIBlueprint

from waijai.api.authorization import require_role
from waijai.models.user import User
from waijai.schemas.audit import AuditEntryPage, AuditQuery
from waijai.services.accounts.audit import fetch_audit_page

blueprint = APIBlueprint("audit", __name__)


@blueprint.get("/admin/audit-entries")
@require_role("admin")
@blueprint.input(AuditQuery, location="query")
@blueprint.output(AuditEntryPage)
def list_audit_entries(_admin: User, query_data: AuditQuery) -> AuditEntryPage:
    return fetch_audit_page(query_data)
