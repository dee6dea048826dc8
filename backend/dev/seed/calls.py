from datetime import timedelta

from sqlalchemy import select

from dev.accounts import get_sample_user_id
from dev.seed.chats import get_sample_chat
from waijai.clock import get_current_time
from waijai.enums import NotificationKind
from waijai.extensions import db
from waijai.models.call_session import CallSession
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.notification import Notification

RING_DURATION = timedelta(seconds=8)


def seed_calls() -> None:
    _add_call("bua", "emma", timedelta(minutes=12))
    missed_call_chat = _add_call("ton", "ton", None)

    hire_id = db.session.scalar(select(Hire.id).filter_by(helper_id=get_sample_user_id("champa")))
    _add_notification("emma", "hire_started", "champa", timedelta(days=6), hireId=str(hire_id))
    _add_notification(
        "emma",
        "missed_call",
        "ton",
        get_current_time() - missed_call_chat.last_message_at,
        chatId=str(missed_call_chat.id),
    )
    mali_chat_id = str(get_sample_chat("mali").id)
    _add_notification("emma", "offer_received", "mali", timedelta(minutes=25), chatId=mali_chat_id)
    _add_message_notification("thida")

    _add_notification("mali", "profile_approved", None, timedelta(days=12))
    _add_notification("mali", "liked", "emma", timedelta(days=2))
    _add_notification("mali", "offer_received", "emma", timedelta(hours=1), chatId=mali_chat_id)
    _add_notification("nilar", "profile_rejected", None, timedelta(hours=20))


def _add_call(helper_username: str, caller_username: str, duration: timedelta | None) -> Chat:
    """End Emma's chat with the helper with a call, which is missed if `duration` is None."""
    chat = get_sample_chat(helper_username)
    started_at = chat.last_message_at + timedelta(minutes=2)
    call = CallSession(
        chat_id=chat.id,
        caller_id=get_sample_user_id(caller_username),
        status="ended" if duration else "missed",
        started_at=started_at,
        answered_at=started_at + RING_DURATION if duration else None,
        connected_at=started_at + RING_DURATION if duration else None,
    )
    chat.last_message_at = call.ended_at = started_at + RING_DURATION + (duration or timedelta())
    chat.last_sequence_number += 1
    chat.read_sequence_family = chat.read_sequence_helper = chat.last_sequence_number
    db.session.add(
        Message(
            chat_id=chat.id,
            sequence_number=chat.last_sequence_number,
            sender_id=call.caller_id,
            kind="call",
            call=call,
            sent_at=chat.last_message_at,
        )
    )
    return chat


def _add_message_notification(helper_username: str) -> None:
    chat = get_sample_chat(helper_username)
    message = db.session.scalars(
        select(Message).filter_by(chat_id=chat.id, sequence_number=chat.last_sequence_number)
    ).one()
    age = get_current_time() - message.sent_at
    _add_notification(
        "emma", "message", helper_username, age, chatId=str(chat.id), text=message.text
    )


def _add_notification(
    username: str, kind: NotificationKind, actor_username: str | None, age: timedelta, **data: str
) -> None:
    db.session.add(
        Notification(
            user_id=get_sample_user_id(username),
            actor_id=get_sample_user_id(actor_username) if actor_username else None,
            kind=kind,
            data=data,
            is_read=age > timedelta(days=1),
            created_at=get_current_time() - age,
        )
    )
