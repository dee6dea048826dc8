from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.guides import GuideChildInput, GuideContactInput, GuideNoteInput, GuideResponse
from waijai.services.hires import guides
from waijai.services.hires.guides import LockedEntry

blueprint = APIBlueprint("guides", __name__)


@blueprint.get("/hires/<uuid:hire_id>/guide")
@require_role(*MEMBER_ROLES)
@load_resource(guides.get_guide_hire)
@blueprint.output(GuideResponse)
def get_guide(user: User, hire: Hire) -> GuideResponse:
    guide = guides.build_guide(user, hire)
    guides.enqueue_missing_translations(user, hire, guide)
    return guide


@blueprint.put("/hires/<uuid:hire_id>/guide/children/<uuid:entry_id>")
@require_role("family")
@load_resource(guides.lock_writable_entry)
@blueprint.input(GuideChildInput)
@blueprint.output(GuideResponse)
def save_guide_child(
    _family: User, locked: LockedEntry, json_data: GuideChildInput
) -> GuideResponse:
    return guides.save_entry(locked, json_data)


@blueprint.put("/hires/<uuid:hire_id>/guide/notes/<uuid:entry_id>")
@require_role("family")
@load_resource(guides.lock_writable_entry)
@blueprint.input(GuideNoteInput)
@blueprint.output(GuideResponse)
def save_guide_note(_family: User, locked: LockedEntry, json_data: GuideNoteInput) -> GuideResponse:
    return guides.save_entry(locked, json_data)


@blueprint.put("/hires/<uuid:hire_id>/guide/contacts/<uuid:entry_id>")
@require_role("family")
@load_resource(guides.lock_writable_entry)
@blueprint.input(GuideContactInput)
@blueprint.output(GuideResponse)
def save_guide_contact(
    _family: User, locked: LockedEntry, json_data: GuideContactInput
) -> GuideResponse:
    return guides.save_entry(locked, json_data)


@blueprint.delete("/hires/<uuid:hire_id>/guide/entries/<uuid:entry_id>")
@require_role("family")
@load_resource(guides.lock_deletable_entry)
@blueprint.output(GuideResponse)
def delete_guide_entry(_family: User, locked: LockedEntry) -> GuideResponse:
    return guides.delete_entry(locked)
