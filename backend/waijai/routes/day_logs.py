from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.day_logs import (
    LogEntryInput,
    LogEntryResponse,
    LogPhotoInput,
    LogQuery,
    LogResponse,
)
from waijai.services.day_logs import log_access, log_entries, log_photos
from waijai.services.day_logs.log_access import LockedLogEntry

blueprint = APIBlueprint("day_logs", __name__)


@blueprint.get("/hires/<uuid:hire_id>/log")
@require_role(*MEMBER_ROLES)
@load_resource(log_access.get_readable_log_hire)
@blueprint.input(LogQuery, location="query")
@blueprint.output(LogResponse)
def get_log_week(_user: User, hire: Hire, query_data: LogQuery) -> LogResponse:
    """The response includes a nap that began before the week and may last into it."""
    return log_entries.list_week_entries(hire, query_data.start_date)


@blueprint.put("/hires/<uuid:hire_id>/log/<uuid:entry_id>")
@require_role(*MEMBER_ROLES)
@load_resource(log_access.lock_writable_log_entry)
@blueprint.input(LogEntryInput)
@blueprint.output(LogEntryResponse)
def save_log_entry(
    _user: User, locked: LockedLogEntry, json_data: LogEntryInput
) -> LogEntryResponse:
    """The client chooses the id of a new entry. Only its author edits an entry."""
    return log_entries.save_log_entry(locked, json_data)


@blueprint.delete("/hires/<uuid:hire_id>/log/<uuid:entry_id>")
@require_role(*MEMBER_ROLES)
@load_resource(log_access.lock_deletable_log_entry)
@blueprint.output({}, status_code=204)
def delete_log_entry(_user: User, locked: LockedLogEntry) -> None:
    log_entries.delete_log_entry(locked)


@blueprint.put("/hires/<uuid:hire_id>/log/<uuid:entry_id>/photo")
@require_role(*MEMBER_ROLES)
@load_resource(log_access.lock_writable_log_entry)
@blueprint.input(LogPhotoInput)
@blueprint.output(LogEntryResponse)
def attach_log_photo(
    _user: User, locked: LockedLogEntry, json_data: LogPhotoInput
) -> LogEntryResponse:
    """The attachment is an unused upload to the pair's chat. It replaces the entry's photo."""
    return log_photos.attach_log_photo(locked, json_data.attachment_id)


@blueprint.delete("/hires/<uuid:hire_id>/log/<uuid:entry_id>/photo")
@require_role(*MEMBER_ROLES)
@load_resource(log_access.lock_deletable_log_photo)
@blueprint.output({}, status_code=204)
def delete_log_photo(_user: User, locked: LockedLogEntry) -> None:
    """The entry's author and the family may delete its photo.

    The response has no body, since a paywalled family may delete but may not read the entry.
    """
    log_photos.delete_log_photo(locked)
