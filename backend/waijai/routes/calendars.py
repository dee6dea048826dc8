from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.calendars import (
    CalendarQuery,
    CalendarResponse,
    HolidayInput,
    HolidayList,
    HolidayQuery,
)
from waijai.schemas.hire_entries import (
    EntryActionInput,
    EntryPreview,
    HireEntryInput,
    HireEntryResponse,
    HireEntryValues,
)
from waijai.services.calendars import entries, holidays, months
from waijai.services.calendars.entries import LockedEntry
from waijai.services.hires.hires import LockedHire, get_party_hire, lock_writable_hire

blueprint = APIBlueprint("calendars", __name__)


@blueprint.get("/hires/<uuid:hire_id>/calendar")
@require_role(*MEMBER_ROLES)
@load_resource(get_party_hire)
@blueprint.input(CalendarQuery, location="query")
@blueprint.output(CalendarResponse)
def get_calendar(user: User, hire: Hire, query_data: CalendarQuery) -> CalendarResponse:
    return months.read_calendar(user, hire, query_data.month)


@blueprint.get("/hires/<uuid:hire_id>/holidays")
@require_role(*MEMBER_ROLES)
@load_resource(get_party_hire)
@blueprint.input(HolidayQuery, location="query")
@blueprint.output(HolidayList)
def list_holidays(_user: User, hire: Hire, query_data: HolidayQuery) -> HolidayList:
    return holidays.list_holidays(hire, query_data.year)


@blueprint.put("/hires/<uuid:hire_id>/holidays")
@require_role("family")
@load_resource(lock_writable_hire)
@blueprint.input(HolidayInput)
@blueprint.output(HolidayList)
def choose_holidays(_user: User, locked: LockedHire, json_data: HolidayInput) -> HolidayList:
    return holidays.choose_holidays(locked, json_data)


@blueprint.post("/hires/<uuid:hire_id>/entry-previews")
@require_role(*MEMBER_ROLES)
@load_resource(get_party_hire)
@blueprint.input(HireEntryValues)
@blueprint.output(EntryPreview)
def preview_hire_entry(user: User, hire: Hire, json_data: HireEntryValues) -> EntryPreview:
    return entries.preview_entry(user, hire, json_data)


@blueprint.post("/hires/<uuid:hire_id>/entries")
@require_role(*MEMBER_ROLES)
@load_resource(lock_writable_hire)
@blueprint.input(HireEntryInput)
@blueprint.output(HireEntryResponse, status_code=201)
def create_hire_entry(
    _user: User, locked: LockedHire, json_data: HireEntryInput
) -> HireEntryResponse:
    return entries.create_entry(locked, json_data)


@blueprint.post("/hires/<uuid:hire_id>/entries/<uuid:entry_id>/actions")
@require_role(*MEMBER_ROLES)
@load_resource(entries.lock_writable_entry)
@blueprint.input(EntryActionInput)
@blueprint.output(HireEntryResponse)
def apply_entry_action(
    _user: User, locked: LockedEntry, json_data: EntryActionInput
) -> HireEntryResponse:
    return entries.apply_entry_action(locked, json_data)
