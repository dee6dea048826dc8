"""Emma's scheduled interview with Bua, and Ton's proposal, which she has yet to answer."""

from datetime import datetime, time, timedelta
from uuid import UUID

from dev.seed.chats import get_sample_chat
from waijai.clock import BANGKOK_TIME_ZONE, get_bangkok_date
from waijai.enums import InterviewMode, MessageKind
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.interview import Interview
from waijai.models.message import Message
from waijai.services.hires.interviews import INTERVIEW_DURATION

REPLY_DELAY = timedelta(minutes=8)


def seed_interviews() -> None:
    bua_chat = get_sample_chat("bua")
    times = [_build_time(day_offset=2, hour=10), _build_time(day_offset=3, hour=14)]
    interview = _add_proposal(bua_chat, bua_chat.family_id, "in_person", times)
    interview.status = "scheduled"
    interview.scheduled_at = times[0]
    interview.expires_at = times[0] + INTERVIEW_DURATION
    _add_message(bua_chat, bua_chat.helper_id, "interview_answer", interview)

    ton_chat = get_sample_chat("ton")
    times = [_build_time(day_offset, hour=18) for day_offset in (1, 2, 4)]
    _add_proposal(ton_chat, ton_chat.helper_id, "video", times)


def _build_time(day_offset: int, hour: int) -> datetime:
    day = get_bangkok_date() + timedelta(day_offset)
    return datetime.combine(day, time(hour), BANGKOK_TIME_ZONE)


def _add_proposal(
    chat: Chat, proposer_id: UUID, mode: InterviewMode, times: list[datetime]
) -> Interview:
    interview = Interview(
        chat_id=chat.id,
        proposer_id=proposer_id,
        mode=mode,
        proposed_times=times,
        expires_at=times[-1],
    )
    _add_message(chat, proposer_id, "interview", interview)
    return interview


def _add_message(chat: Chat, sender_id: UUID, kind: MessageKind, interview: Interview) -> None:
    chat.last_message_at += REPLY_DELAY
    chat.last_sequence_number += 1
    chat.read_sequence_family = chat.read_sequence_helper = chat.last_sequence_number
    db.session.add(
        Message(
            chat_id=chat.id,
            sequence_number=chat.last_sequence_number,
            sender_id=sender_id,
            kind=kind,
            interview=interview,
            sent_at=chat.last_message_at,
        )
    )
