from waijai.api.authorization import MEMBER_ROLES, get_current_session
from waijai.api.socket_events import socket_event
from waijai.models.user import User
from waijai.schemas.calls import (
    CallEndInput,
    CallHeartbeatInput,
    CallInviteInput,
    CallReference,
    CallResponse,
    CallSetup,
    CallSignalInput,
    CallSyncInput,
)
from waijai.services.calls import call_signalling


@socket_event("call.invite", *MEMBER_ROLES)
def handle_call_invite(_user: User, payload: CallInviteInput) -> CallSetup:
    return call_signalling.start_call(get_current_session(), payload.call_id, payload.chat_id)


@socket_event("call.accept", *MEMBER_ROLES)
def handle_call_accept(_user: User, payload: CallReference) -> CallSetup:
    return call_signalling.accept_call(get_current_session(), payload.call_id)


@socket_event("call.end", *MEMBER_ROLES)
def handle_call_end(_user: User, payload: CallEndInput) -> CallResponse:
    return call_signalling.hang_up_call(get_current_session(), payload)


@socket_event("call.heartbeat", *MEMBER_ROLES)
def handle_call_heartbeat(_user: User, payload: CallHeartbeatInput) -> CallResponse:
    return call_signalling.record_heartbeat(get_current_session(), payload)


@socket_event("call.sync", *MEMBER_ROLES)
def handle_call_sync(_user: User, payload: CallSyncInput) -> None:
    call_signalling.sync_device_calls(get_current_session(), payload.call_id)


@socket_event("call.signal", *MEMBER_ROLES)
def handle_call_signal(_user: User, payload: CallSignalInput) -> None:
    call_signalling.relay_signal(get_current_session(), payload)
