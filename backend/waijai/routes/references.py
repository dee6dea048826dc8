from uuid import UUID

from apiflask import APIBlueprint

from waijai.api.authorization import ALL_ROLES, MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.reference import Reference
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.references import (
    HireReferencesResponse,
    ReferenceInput,
    ReferencePage,
    ReferenceReplyInput,
    ReferenceReportInput,
    ReferenceResponse,
)
from waijai.services.hires import reference_lists, references
from waijai.services.hires.hires import LockedHire, get_member_hire
from waijai.services.hires.reported_references import serialize_reference
from waijai.services.safety import reference_moderation

blueprint = APIBlueprint("references", __name__)


@blueprint.get("/users/<uuid:user_id>/references")
@require_role(*ALL_ROLES)
@load_resource(reference_lists.get_readable_subject_id)
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReferencePage)
def list_references(user: User, subject_id: UUID, query_data: PageQuery) -> ReferencePage:
    return reference_lists.fetch_reference_page(user, subject_id, query_data)


@blueprint.get("/hires/<uuid:hire_id>/references")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_hire)
@blueprint.output(HireReferencesResponse)
def get_hire_references(user: User, hire: Hire) -> HireReferencesResponse:
    return references.build_hire_references(user, hire)


@blueprint.post("/hires/<uuid:hire_id>/references")
@require_role(*MEMBER_ROLES)
@load_resource(references.lock_ratable_hire)
@blueprint.input(ReferenceInput)
@blueprint.output(HireReferencesResponse, status_code=201)
def create_reference(
    _user: User, locked: LockedHire, json_data: ReferenceInput
) -> HireReferencesResponse:
    return references.add_reference(locked, json_data)


@blueprint.put("/references/<uuid:reference_id>/reply")
@require_role(*MEMBER_ROLES)
@load_resource(references.lock_received_reference)
@blueprint.input(ReferenceReplyInput)
@blueprint.output(ReferenceResponse)
def reply_to_reference(
    user: User, reference: Reference, json_data: ReferenceReplyInput
) -> ReferenceResponse:
    return serialize_reference(user.id, references.add_reply(reference, json_data))


@blueprint.post("/references/<uuid:reference_id>/reports")
@require_role(*MEMBER_ROLES)
@load_resource(reference_lists.get_readable_reference)
@blueprint.input(ReferenceReportInput)
@blueprint.output({}, status_code=204)
def report_reference(user: User, reference: Reference, json_data: ReferenceReportInput) -> str:
    reference_moderation.file_reference_report(user, reference, json_data)
    return ""


@blueprint.delete("/admin/references/<uuid:reference_id>")
@require_role("admin")
@load_resource(reference_moderation.lock_reference)
@blueprint.output({}, status_code=204)
def remove_reference(admin: User, reference: Reference) -> str:
    reference_moderation.erase_reference_part(admin, reference, "text")
    return ""


@blueprint.delete("/admin/references/<uuid:reference_id>/reply")
@require_role("admin")
@load_resource(reference_moderation.lock_reference)
@blueprint.output({}, status_code=204)
def remove_reference_reply(admin: User, reference: Reference) -> str:
    reference_moderation.erase_reference_part(admin, reference, "reply")
    return ""
