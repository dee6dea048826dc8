"""How calls end. Every transition holds the lock on the call's chat row."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, exists, func, or_, select

from waijai.clock import get_current_time
from waijai.enums import CallEndReason, CallStatus
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.call_participant import CallParticipant
from waijai.models.call_session import CallSession
from waijai.models.chat import Chat
from waijai.models.message import Message
from waijai.schemas.calls import CallEndEvent, CallResponse
from waijai.services.access.chat_access import lock_chat
from waijai.services.access.pairs import load_pair
from waijai.services.chat.timeline import append_message
from waijai.services.common.statements import NOW
from waijai.services.notifications.notifications import notify_other_member
from waijai.transactions import transaction

RING_TIMEOUT = timedelta(seconds=30)
HEARTBEAT_TIMEOUT = timedelta(seconds=30)

IS_EXPIRED = or_(
    and_(CallSession.status == "ringing", CallSession.started_at + RING_TIMEOUT <= NOW),
    and_(
        CallSession.status == "active",
        CallParticipant.last_heartbeat_at + HEARTBEAT_TIMEOUT <= NOW,
    ),
)
RELOAD_STATEMENT = (
    select(CallSession, exists().where(CallParticipant.call_id == CallSession.id, IS_EXPIRED))
    .where(CallSession.id == bindparam("call_id"))
    .execution_options(populate_existing=True)
)


def find_live_calls(*conditions: ColumnElement[bool]) -> list[CallSession]:
    """Return the calls that have a `CallParticipant` row matching `conditions`."""
    statement = select(CallSession).join(CallParticipant).where(*conditions).distinct()
    return list(db.session.scalars(statement))


def lock_call(call: CallSession) -> Chat:
    """Lock the call's chat, reload the call, and end it if a timeout has passed."""
    chat = lock_chat(call.chat_id)
    _, is_expired = db.session.execute(RELOAD_STATEMENT, {"call_id": call.id}).one()
    if is_expired:
        if call.status == "ringing":
            finish_call(chat, call, "missed")
        else:
            finish_call(chat, call, "ended", "failed")
    return chat


def finish_call(
    chat: Chat, call: CallSession, status: CallStatus, end_reason: CallEndReason | None = None
) -> None:
    """Release the participants and add the call's row to the locked chat."""
    call.status = status
    call.end_reason = end_reason
    call.ended_at = _get_end_time(call)
    participant_ids = db.session.scalars(
        delete(CallParticipant).filter_by(call_id=call.id).returning(CallParticipant.user_id)
    ).all()
    for user_id in participant_ids:
        publish_event(user_id, CallEndEvent(call=CallResponse.model_validate(call)))

    pair = load_pair(chat, call.caller_id)
    append_message(pair, Message(kind="call", call=call))
    if status == "missed":
        notify_other_member(pair, "missed_call", {"chatId": str(chat.id)})


def end_expired_calls(*conditions: ColumnElement[bool]) -> None:
    """End the expired calls among `conditions`, holding one chat's lock at a time."""
    for call in find_live_calls(IS_EXPIRED, *conditions):
        with transaction():
            lock_call(call)


def end_chat_calls(chat: Chat) -> None:
    """End the chat's live call, for a block or a report."""
    _terminate_calls(CallSession.chat_id == chat.id)


def end_user_calls(user_id: UUID) -> None:
    """End the user's live call, for a suspension or a deletion."""
    _terminate_calls(CallParticipant.user_id == user_id)


def _terminate_calls(condition: ColumnElement[bool]) -> None:
    for call in find_live_calls(condition):
        chat = lock_call(call)
        if call.is_live:
            finish_call(chat, call, "ended", "cancelled" if call.status == "ringing" else None)


def _get_end_time(call: CallSession) -> datetime:
    """Return when the call ended. A dropped one ends at the silent side's last heartbeat."""
    if call.end_reason != "failed" or call.connected_at is None:
        return get_current_time()
    last_heartbeat_at: datetime = db.session.execute(
        select(func.min(CallParticipant.last_heartbeat_at)).filter_by(call_id=call.id)
    ).scalar_one()
    return max(last_heartbeat_at, call.connected_at)
