"""Hire entries: recorded by one member and, where `employment.consent` says so, agreed."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import func, select

from waijai.clock import get_current_time
from waijai.employment.consent import needs_agreement
from waijai.enums import HireEntryEvent
from waijai.errors import ConflictError, NotFoundError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_entry import AWAITS_ANSWER, HireEntry
from waijai.models.message import Message
from waijai.models.user import User
from waijai.schemas.hire_entries import (
    EntryAction,
    EntryActionInput,
    EntryPreview,
    HireEntryInput,
    HireEntryResponse,
    HireEntryValues,
)
from waijai.schemas.hires import HireUpdatedEvent
from waijai.services.access.pairs import publish_pair_event
from waijai.services.calendars.entry_details import compute_entry_cost, list_entry_actions
from waijai.services.calendars.entry_validation import (
    build_entry_columns,
    load_record_within_hire,
    validate_new_entry,
)
from waijai.services.chat.timeline import append_message
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.hires.earnings_changes import record_earnings_change
from waijai.services.hires.hires import LockedHire, lock_writable_hire
from waijai.services.hires.work_records import get_entry_dates, load_work_record
from waijai.services.notifications.notifications import notify_other_member
from waijai.transactions import transaction

# For each member of each hire.
ENTRY_RATE_LIMIT = "200/day"
MAX_OPEN_REQUEST_COUNT = 20
# The event of each action, on a pending entry and on an accepted one.
PENDING_ENTRY_EVENTS: dict[EntryAction, HireEntryEvent] = {
    "accept": "accepted",
    "accept_as_paid": "accepted",
    "decline": "declined",
    "withdraw": "withdrawn",
}
ACCEPTED_ENTRY_EVENTS: dict[EntryAction, HireEntryEvent] = {
    "accept": "cancelled",
    "decline": "cancellation_declined",
    "withdraw": "cancellation_withdrawn",
    "cancel": "cancelled",
    "request_cancellation": "cancellation_requested",
    "pay_excess": "excess_paid",
}
EARNINGS_EVENTS: set[HireEntryEvent] = {"recorded", "accepted", "cancelled", "excess_paid"}


@dataclass(frozen=True)
class LockedEntry(LockedHire):
    entry: HireEntry


def lock_writable_entry(user: User, hire_id: UUID, entry_id: UUID) -> LockedEntry:
    locked = lock_writable_hire(user, hire_id)
    entry = db.session.get(HireEntry, entry_id)
    if entry is None or entry.hire_id != hire_id:
        raise NotFoundError(f"entry_id={entry_id} does not exist in hire_id={hire_id}")
    return LockedEntry(locked.pair, locked.hire, entry)


def preview_entry(user: User, hire: Hire, values: HireEntryValues) -> EntryPreview:
    """Validate and cost `values` as `create_entry` would, and store nothing."""
    entry = _build_entry(uuid4(), user, hire, values)
    record = validate_new_entry(hire, user.role, entry)
    return EntryPreview(cost=compute_entry_cost(record, entry))


@transaction()
def create_entry(locked: LockedHire, entry_input: HireEntryInput) -> HireEntryResponse:
    author, hire = locked.pair.actor, locked.hire
    if stored_entry := db.session.get(HireEntry, entry_input.id):
        scope = {"hire_id": hire.id, "author_id": author.id}
        values = build_entry_columns(entry_input)
        require_identical_retry(entry_input.id, stored_entry, scope, values)
        return HireEntryResponse.model_validate(stored_entry)

    entry = _build_entry(entry_input.id, author, hire, entry_input)
    validate_new_entry(hire, author.role, entry)
    is_request = needs_agreement(entry.kind, author.role)
    if is_request:
        _require_request_capacity(hire, author)
    db.session.add(entry)
    _record_event(locked, entry, "requested" if is_request else "recorded")
    return HireEntryResponse.model_validate(entry)


@transaction()
def apply_entry_action(locked: LockedEntry, action_input: EntryActionInput) -> HireEntryResponse:
    entry, action = locked.entry, action_input.action
    if _is_repeated_action(locked, action_input):
        return HireEntryResponse.model_validate(entry)

    dates = get_entry_dates(entry)
    record = load_work_record(locked.hire, dates)
    actions = list_entry_actions(
        locked.pair.actor, entry, compute_entry_cost(record, entry) if record else None
    )
    if action_input.version != entry.version or action not in actions:
        message = f"action={action} does not apply to status={entry.status} version={entry.version}"
        raise ConflictError("entry_changed", message)

    event = (PENDING_ENTRY_EVENTS if entry.status == "pending" else ACCEPTED_ENTRY_EVENTS)[action]
    if event == "accepted":
        # A notice can have moved the hire's end since the request.
        load_record_within_hire(locked.hire, dates)
    if action in ("accept_as_paid", "pay_excess"):
        entry.is_excess_paid = True
    entry.version += 1
    _record_event(locked, entry, event)
    return HireEntryResponse.model_validate(entry)


def _build_entry(entry_id: UUID, author: User, hire: Hire, values: HireEntryValues) -> HireEntry:
    return HireEntry(
        id=entry_id,
        hire_id=hire.id,
        author_id=author.id,
        status="pending",
        is_excess_paid=False,
        repaid_thb=0,
        **build_entry_columns(values),
    )


def _require_request_capacity(hire: Hire, author: User) -> None:
    request_count = db.session.scalars(
        select(func.count()).where(
            HireEntry.hire_id == hire.id, HireEntry.author_id == author.id, AWAITS_ANSWER
        )
    ).one()
    if request_count >= MAX_OPEN_REQUEST_COUNT:
        message = f"request_count={request_count} has reached {MAX_OPEN_REQUEST_COUNT=}"
        raise ConflictError("too_many_open_requests", message)


def _is_repeated_action(locked: LockedEntry, action_input: EntryActionInput) -> bool:
    """Whether the entry's only change since `action_input.version` is the actor's same action."""
    if locked.entry.version != action_input.version + 1:
        return False
    last_row = db.session.execute(
        select(Message.sender_id, Message.hire_entry_event)
        .filter_by(chat_id=locked.hire.chat_id, hire_entry_id=locked.entry.id)
        .order_by(Message.sequence_number.desc())
        .limit(1)
    ).one()
    action = action_input.action
    return (
        last_row.sender_id == locked.pair.actor.id
        and last_row.hire_entry_event
        in (PENDING_ENTRY_EVENTS.get(action), ACCEPTED_ENTRY_EVENTS.get(action))
        and (action != "accept_as_paid" or locked.entry.is_excess_paid)
    )


def _record_event(locked: LockedHire, entry: HireEntry, event: HireEntryEvent) -> None:
    """Apply `event` to `entry`, append its timeline row and notify the other member."""
    pair, hire = locked.pair, locked.hire
    consume_rate_limit(ENTRY_RATE_LIMIT, "hire_entries", str(hire.id), str(pair.actor.id))
    entry.cancellation_requester_id = pair.actor.id if event == "cancellation_requested" else None
    if event in ("recorded", "accepted"):
        entry.status, entry.accepted_at = "accepted", get_current_time()
    elif event in ("declined", "withdrawn", "cancelled"):
        entry.status = event

    append_message(pair, Message(kind="hire_entry", hire_entry=entry, hire_entry_event=event))
    if event in EARNINGS_EVENTS:
        record_earnings_change(hire, get_entry_dates(entry))
    else:
        publish_pair_event(pair, HireUpdatedEvent(hire_id=hire.id, status=hire.status))
    data = {
        "hireId": str(hire.id),
        "event": event,
        "entryKind": entry.kind,
        "firstDate": entry.first_date.isoformat(),
        "lastDate": entry.last_date.isoformat(),
    }
    notify_other_member(pair, "hire_entry", data)
