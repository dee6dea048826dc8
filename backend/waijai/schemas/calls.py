from datetime import datetime
from typing import ClassVar, Literal
from uuid import UUID

from pydantic import Field

from waijai.enums import CallEndReason, CallStatus
from waijai.schemas.base import Schema, ServerEvent
from waijai.schemas.user_summaries import UserSummary


class CallResponse(Schema):
    id: UUID
    chat_id: UUID
    caller_id: UUID
    status: CallStatus
    end_reason: CallEndReason | None
    started_at: datetime
    answered_at: datetime | None
    connected_at: datetime | None
    ended_at: datetime | None


class CallReference(Schema):
    call_id: UUID


class CallInviteInput(CallReference):
    """The app generates `call_id`, so a repeated invite creates one call."""

    chat_id: UUID


class CallHeartbeatInput(CallReference):
    """`has_connected` is true once media has flowed between the two devices."""

    has_connected: bool = False


class CallEndInput(CallHeartbeatInput):
    has_failed: bool


class CallSyncInput(Schema):
    """`call_id` is the call that the app is in, if any."""

    call_id: UUID | None


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class CallSetup(Schema):
    call: CallResponse
    ice_servers: list[IceServer]


class DescriptionSignal(Schema):
    type: Literal["offer", "answer"]
    sdp: str = Field(max_length=50_000)


class CandidateSignal(Schema):
    type: Literal["candidate"]
    candidate: str = Field(max_length=1000)
    sdp_mid: str | None = Field(max_length=100)
    sdp_m_line_index: int | None = Field(ge=0, le=100)


class MediaStateSignal(Schema):
    type: Literal["media_state"]
    is_camera_on: bool
    is_muted: bool


class RestartRequestSignal(Schema):
    """The callee asks the caller, who makes every offer, for an ICE restart."""

    type: Literal["restart_request"]


class CallSignalInput(CallReference):
    signal: DescriptionSignal | CandidateSignal | MediaStateSignal | RestartRequestSignal


class CallSignalEvent(CallSignalInput, ServerEvent):
    event_name: ClassVar[str] = "call.signal"


class CallInviteEvent(ServerEvent):
    event_name: ClassVar[str] = "call.invite"

    call: CallResponse
    caller: UserSummary


class CallAcceptEvent(ServerEvent):
    event_name: ClassVar[str] = "call.accept"

    call: CallResponse


class CallEndEvent(ServerEvent):
    event_name: ClassVar[str] = "call.end"

    call: CallResponse
