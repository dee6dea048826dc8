"""What a device may do in a call: invite, accept, relay signals, send heartbeats and hang up."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.errors import ConflictError, ForbiddenError, NotFoundError, PaymentRequiredError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.auth_session import AuthSession
from waijai.models.call_participant import CallParticipant
from waijai.models.call_session import CallSession
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.schemas.calls import (
    CallAcceptEvent,
    CallEndInput,
    CallHeartbeatInput,
    CallInviteEvent,
    CallResponse,
    CallSetup,
    CallSignalEvent,
    CallSignalInput,
)
from waijai.services.access.chat_access import get_member_chat, lock_writable_chat
from waijai.services.access.entitlements import get_entitlement
from waijai.services.access.pairs import Pair
from waijai.services.access.visibility import require_reachable
from waijai.services.accounts.user_summaries import load_user_summary
from waijai.services.calls.calls import end_expired_calls, find_live_calls, finish_call, lock_call
from waijai.services.calls.turn_credentials import build_ice_servers
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.transactions import transaction

INVITE_RATE_LIMIT = "10/minute"
SIGNAL_RATE_LIMIT = "600/minute"

MEMBER_CALL_STATEMENT = (
    select(CallSession)
    .join(Chat)
    .where(
        CallSession.id == bindparam("call_id"), Chat.build_member_condition(bindparam("user_id"))
    )
)
PARTICIPANTS_STATEMENT = select(CallParticipant).filter_by(call_id=bindparam("call_id"))


def start_call(device: AuthSession, call_id: UUID, chat_id: UUID) -> CallSetup:
    """Ring the chat's other member. A busy or disconnected callee yields an ended call."""
    caller = device.user
    callee_id = get_member_chat(caller, chat_id).get_other_user_id(caller.id)
    end_expired_calls(CallParticipant.user_id.in_([caller.id, callee_id]))
    with transaction():
        pair = lock_writable_chat(caller, chat_id)
        call = _find_or_create_call(device, call_id, pair)
    if call is None:
        raise _build_unavailable_error(pair.chat)
    return _build_setup(call, caller.id)


@transaction()
def accept_call(device: AuthSession, call_id: UUID) -> CallSetup:
    """Bind the call to `device`. A call that is over is returned unchanged."""
    callee = device.user
    call, chat = _lock_member_call(callee.id, call_id)
    if call.caller_id == callee.id:
        raise ConflictError("not_callee", f"user_id={callee.id} started call_id={call_id}")
    if call.is_live:
        _require_device(device, call)
    if call.status == "ringing":
        require_reachable(callee.id, call.caller_id)
        _require_subscriber(callee, chat)
        _activate_call(call, device)
    return _build_setup(call, callee.id)


@transaction()
def hang_up_call(device: AuthSession, payload: CallEndInput) -> CallResponse:
    """Cancel, decline or hang up, according to the call's status and the device's side."""
    call, chat = _lock_member_call(device.user_id, payload.call_id)
    if call.is_live:
        _require_device(device, call)
        _record_connection(call, payload)
        if call.status == "active":
            finish_call(chat, call, "ended", "failed" if payload.has_failed else None)
        elif call.caller_id == device.user_id:
            finish_call(chat, call, "missed", "cancelled")
        else:
            finish_call(chat, call, "ended", "failed" if payload.has_failed else "declined")
    return CallResponse.model_validate(call)


@transaction()
def record_heartbeat(device: AuthSession, payload: CallHeartbeatInput) -> CallResponse:
    """Keep the call alive and return its state, which makes up for a lost event."""
    call, _chat = _lock_member_call(device.user_id, payload.call_id)
    if call.is_live:
        _require_device(device, call).last_heartbeat_at = get_current_time()
        _record_connection(call, payload)
    return CallResponse.model_validate(call)


@transaction()
def sync_device_calls(device: AuthSession, current_call_id: UUID | None) -> None:
    """After a connect: end the call that a restarted app lost, and repeat a pending invite."""
    for call in find_live_calls(CallParticipant.user_id == device.user_id):
        chat = lock_call(call)
        if not call.is_live or call.id == current_call_id:
            continue
        bound_session_id = db.session.get_one(CallParticipant, device.user_id).auth_session_id
        if bound_session_id is None:
            publish_event(device.id, _build_invite_event(call))
        elif bound_session_id == device.id:
            finish_call(chat, call, "missed" if call.status == "ringing" else "ended", "failed")


@transaction()
def relay_signal(device: AuthSession, payload: CallSignalInput) -> None:
    """Forward SDP, ICE or media state between the two devices of an accepted call."""
    participants = _load_participants(payload.call_id)
    peers = [item for item in participants if item.auth_session_id != device.id]
    if len(participants) != 2 or len(peers) != 1 or peers[0].auth_session_id is None:
        raise NotFoundError(f"call_id={payload.call_id} is not active on this device")
    require_reachable(device.user_id, peers[0].user_id)
    consume_rate_limit(SIGNAL_RATE_LIMIT, "call_signals", str(device.user_id))
    publish_event(peers[0].auth_session_id, CallSignalEvent.model_validate(payload))


def _insert_call(call_id: UUID, pair: Pair) -> CallSession:
    consume_rate_limit(INVITE_RATE_LIMIT, "call_invites", str(pair.actor.id))
    call = CallSession(id=call_id, chat_id=pair.chat.id, caller_id=pair.actor.id)
    db.session.add(call)
    db.session.flush()
    return call


def _find_or_create_call(device: AuthSession, call_id: UUID, pair: Pair) -> CallSession | None:
    """Return None after storing a missed call, if the callee is a family without a subscription."""
    caller, chat = pair.actor, pair.chat
    call = db.session.get(CallSession, call_id)
    if call is None and caller.role == "helper" and get_entitlement(chat.family_id) != "subscriber":
        finish_call(chat, _insert_call(call_id, pair), "missed", "failed")
        return None
    _require_subscriber(caller, chat)

    if call is None:
        return _create_call(device, call_id, pair)
    if (call.caller_id, call.chat_id) != (caller.id, chat.id):
        raise ConflictError("call_id_taken", f"call_id={call_id} names another call")
    return call


def _record_connection(call: CallSession, payload: CallHeartbeatInput) -> None:
    if payload.has_connected and call.status == "active" and call.connected_at is None:
        call.connected_at = get_current_time()


def _create_call(device: AuthSession, call_id: UUID, pair: Pair) -> CallSession:
    chat, caller_id, callee_id = pair.chat, pair.actor.id, pair.other_user.id
    call = _insert_call(call_id, pair)

    session_ids: dict[UUID, UUID | None] = {caller_id: device.id}
    # A reported caller is not told: the call times out without reaching or occupying the callee.
    if pair.is_actor_visible:
        session_ids[callee_id] = None
    busy_user_ids = _add_participants(call, session_ids)

    if caller_id in busy_user_ids:
        raise ConflictError("already_in_call", f"user_id={caller_id} has a live call")
    if busy_user_ids:
        finish_call(chat, call, "missed", "busy")
    elif not get_adapters().presence.is_connected(callee_id):
        finish_call(chat, call, "missed", "unreachable")
    elif pair.is_actor_visible:
        publish_event(callee_id, _build_invite_event(call))
    return call


def _add_participants(call: CallSession, session_ids: dict[UUID, UUID | None]) -> set[UUID]:
    """Insert a participant for each user id, and return the ids that already have a live call."""
    # The rows are sorted, so that concurrent invites wait for each other's rows in one order.
    rows = [
        {"user_id": user_id, "call_id": call.id, "auth_session_id": session_ids[user_id]}
        for user_id in sorted(session_ids)
    ]
    statement = insert(CallParticipant).values(rows).on_conflict_do_nothing()
    return set(session_ids) - set(db.session.scalars(statement.returning(CallParticipant.user_id)))


def _activate_call(call: CallSession, callee_device: AuthSession) -> None:
    call.status = "active"
    call.answered_at = get_current_time()
    for participant in _load_participants(call.id):
        participant.last_heartbeat_at = call.answered_at
        if participant.user_id == callee_device.user_id:
            participant.auth_session_id = callee_device.id
        publish_event(participant.user_id, CallAcceptEvent(call=CallResponse.model_validate(call)))


def _load_participants(call_id: UUID) -> list[CallParticipant]:
    return list(db.session.scalars(PARTICIPANTS_STATEMENT, {"call_id": call_id}))


def _lock_member_call(user_id: UUID, call_id: UUID) -> tuple[CallSession, Chat]:
    call = db.session.scalar(MEMBER_CALL_STATEMENT, {"call_id": call_id, "user_id": user_id})
    if call is None:
        raise NotFoundError(f"call_id={call_id} does not exist")
    return call, lock_call(call)


def _require_device(device: AuthSession, call: CallSession) -> CallParticipant:
    """Return the user's participant row, unless another of the user's devices holds the call."""
    participant = db.session.get(CallParticipant, device.user_id)
    if participant is None or participant.call_id != call.id:
        raise NotFoundError(f"call_id={call.id} does not exist")
    if participant.auth_session_id not in (None, device.id):
        raise ConflictError("call_on_other_device", f"call_id={call.id} is on another device")
    return participant


def _require_subscriber(user: User, chat: Chat) -> None:
    if get_entitlement(chat.family_id) == "subscriber":
        return
    if user.role == "family":
        raise PaymentRequiredError(f"family_id={user.id} needs a subscription for calls")
    raise _build_unavailable_error(chat)


def _build_unavailable_error(chat: Chat) -> ForbiddenError:
    return ForbiddenError("user_unavailable", f"family_id={chat.family_id} cannot take calls")


def _build_invite_event(call: CallSession) -> CallInviteEvent:
    caller = load_user_summary(call.caller_id)
    return CallInviteEvent(call=CallResponse.model_validate(call), caller=caller)


def _build_setup(call: CallSession, user_id: UUID) -> CallSetup:
    ice_servers = build_ice_servers(user_id) if call.is_live else []
    return CallSetup(call=CallResponse.model_validate(call), ice_servers=ice_servers)
