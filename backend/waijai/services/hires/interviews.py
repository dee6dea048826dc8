"""Interviews: one member of a chat proposes times and the other picks one. A chat has one open."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, select

from waijai.clock import get_current_time
from waijai.enums import InterviewStatus, NotificationKind
from waijai.errors import ConflictError, ForbiddenError, InvalidInputError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.interview import Interview
from waijai.models.message import Message
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.interviews import (
    InterviewInput,
    InterviewResponse,
    InterviewUpdatedEvent,
    OpenInterview,
    OpenInterviewPage,
)
from waijai.services.access.chat_access import (
    PairLock,
    lock_user_pairs,
    require_writable,
)
from waijai.services.access.entitlements import is_paywalled
from waijai.services.access.pairs import Pair, publish_pair_event
from waijai.services.access.visibility import build_visible_condition
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.chat.timeline import append_message
from waijai.services.common.pagination import fetch_page
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.common.statements import NOW
from waijai.services.notifications.notifications import (
    build_member_notification,
    create_notification,
)
from waijai.transactions import transaction

INTERVIEW_DURATION = timedelta(hours=1)
TRIAL_FIELDS = ("trial_hours", "trial_pay_thb", "location")
MAX_LEAD_TIME = timedelta(days=90)
# For each member of each chat.
PROPOSAL_RATE_LIMIT = "10/day"
OPEN_STATUSES: tuple[InterviewStatus, ...] = ("proposed", "scheduled")
NOTIFICATION_KINDS: dict[InterviewStatus, NotificationKind] = {
    "proposed": "interview_proposed",
    "scheduled": "interview_scheduled",
    "declined": "interview_declined",
    "cancelled": "interview_cancelled",
}

IS_OPEN = Interview.status.in_(OPEN_STATUSES) & (Interview.expires_at > NOW)
OPEN_INTERVIEW_STATEMENT = select(Interview).where(
    Interview.chat_id == bindparam("chat_id"), IS_OPEN
)
INTERVIEW_LOCK = PairLock(
    select(Interview).where(Interview.id == bindparam("interview_id"), Chat.id == Interview.chat_id)
)


@dataclass(frozen=True)
class LockedInterview:
    """An interview that was read after its chat's row was locked."""

    pair: Pair
    interview: Interview


def lock_member_interview(user: User, interview_id: UUID) -> LockedInterview:
    pair, row = INTERVIEW_LOCK.acquire(user, interview_id=interview_id)
    require_writable(pair)
    return LockedInterview(pair, row.Interview)


def lock_received_interview(user: User, interview_id: UUID) -> LockedInterview:
    locked = lock_member_interview(user, interview_id)
    if locked.interview.proposer_id == user.id:
        raise ForbiddenError(
            "forbidden", f"only the recipient may answer interview_id={interview_id}"
        )
    return locked


def list_open_interviews(user: User, query: PageQuery) -> OpenInterviewPage:
    """Return the open interviews with users whom `user` may see, the last to expire first."""
    own_id, other_id = Chat.family_id, Chat.helper_id
    if user.role == "helper":
        own_id, other_id = other_id, own_id
    statement = (
        select(Interview, User.id.label("other_id"))
        .join(Chat, Chat.id == Interview.chat_id)
        .join(User, User.id == other_id)
        .where(own_id == user.id, IS_OPEN, build_visible_condition(user.id))
    )
    rows, next_cursor = fetch_page(statement, [Interview.expires_at, Interview.id], query)
    summaries = load_user_summaries(row.other_id for row in rows)
    items = [
        OpenInterview(
            interview=InterviewResponse.model_validate(row.Interview),
            other_user=summaries[row.other_id],
        )
        for row in rows
    ]
    located_interviews = [item.interview for item in items if item.interview.location]
    if located_interviews and is_paywalled(user):
        for interview in located_interviews:
            interview.location = None
    return OpenInterviewPage(items=items, next_cursor=next_cursor)


@transaction()
def propose_interview(pair: Pair, interview_input: InterviewInput) -> InterviewResponse:
    chat = pair.chat
    proposed_times = sorted(set(interview_input.proposed_times))
    scope = {"chat_id": chat.id, "proposer_id": pair.actor.id}
    values: dict[str, Any] = {"mode": interview_input.mode, "proposed_times": proposed_times}
    if interview_input.mode == "trial_day":
        values |= _read_trial_values(interview_input)
    elif interview_input.mode == "in_person":
        values["location"] = interview_input.location
    if stored_interview := db.session.get(Interview, interview_input.id):
        require_identical_retry(interview_input.id, stored_interview, scope, values)
        return InterviewResponse.model_validate(stored_interview)

    for time in proposed_times:
        _require_upcoming_time(time)
    if open_interview := _find_open_interview(chat):
        raise ConflictError("interview_already_open", f"interview_id={open_interview.id} is open")
    identifiers = ("interviews", str(chat.id), str(pair.actor.id))
    consume_rate_limit(PROPOSAL_RATE_LIMIT, *identifiers, error_code="daily_interview_limit")

    interview = Interview(id=interview_input.id, expires_at=proposed_times[-1], **scope, **values)
    db.session.add(interview)
    _record_status(pair, interview, "proposed")
    return InterviewResponse.model_validate(interview)


@transaction()
def schedule_interview(locked: LockedInterview, scheduled_at: datetime) -> InterviewResponse:
    interview = locked.interview
    is_retry = interview.status == "scheduled" and interview.scheduled_at == scheduled_at
    if not is_retry:
        _require_open_interview(interview, "proposed")
        if scheduled_at not in interview.proposed_times:
            message = f"scheduled_at={scheduled_at} is not in proposed_times"
            raise InvalidInputError("invalid_input", message, {"scheduledAt": [message]})
        _require_upcoming_time(scheduled_at)
        interview.scheduled_at = scheduled_at
        hours = interview.trial_hours
        duration = timedelta(hours=hours) if hours else INTERVIEW_DURATION
        interview.expires_at = scheduled_at + duration
        _record_status(locked.pair, interview, "scheduled")
    return InterviewResponse.model_validate(interview)


@transaction()
def decline_interview(locked: LockedInterview) -> InterviewResponse:
    if locked.interview.status != "declined":
        _require_open_interview(locked.interview, "proposed")
        _record_status(locked.pair, locked.interview, "declined")
    return InterviewResponse.model_validate(locked.interview)


@transaction()
def cancel_interview(locked: LockedInterview) -> InterviewResponse:
    if locked.interview.status != "cancelled":
        _require_open_interview(locked.interview, *OPEN_STATUSES)
        _record_status(locked.pair, locked.interview, "cancelled")
    return InterviewResponse.model_validate(locked.interview)


def cancel_open_interview(pair: Pair) -> None:
    """Cancel the chat's open interview in nobody's name. The caller holds the lock."""
    interview = _find_open_interview(pair.chat)
    if interview is None:
        return
    _cancel_automatically(pair, interview)
    # Sent despite a block or a report: both phones must cancel their reminders.
    publish_event([pair.actor.id, pair.other_user.id], InterviewUpdatedEvent(chat_id=pair.chat.id))
    if pair.reverse_visibility != "hidden":
        notify_of_cancellation(pair.other_user.id, pair.chat)


def close_interview_after_hire(pair: Pair) -> None:
    """End an interview that has begun, and cancel one that has not. The caller holds the lock."""
    interview = _find_open_interview(pair.chat)
    if interview is None:
        return
    now = get_current_time()
    if interview.scheduled_at is not None and interview.scheduled_at <= now:
        interview.expires_at = now
    else:
        _cancel_automatically(pair, interview)
    publish_pair_event(pair, InterviewUpdatedEvent(chat_id=pair.chat.id))


def cancel_user_interviews(user_id: UUID) -> list[Pair]:
    """Cancel the user's open interviews and return their pairs."""
    pairs = lock_user_pairs(user_id, Interview.chat_id == Chat.id, IS_OPEN)
    for pair in pairs:
        cancel_open_interview(pair)
    return pairs


def notify_of_cancellation(user_id: UUID, chat: Chat) -> None:
    create_notification(user_id, "interview_auto_cancelled", data={"chatId": str(chat.id)})


def _cancel_automatically(pair: Pair, interview: Interview) -> None:
    interview.status = "cancelled"
    append_message(pair, Message(kind="interview_answer", interview=interview, is_automatic=True))


def _read_trial_values(interview_input: InterviewInput) -> dict[str, Any]:
    values = {name: getattr(interview_input, name) for name in TRIAL_FIELDS}
    if errors := {to_camel(name): ["required"] for name, value in values.items() if value is None}:
        raise InvalidInputError("invalid_input", f"mode=trial_day requires {list(errors)}", errors)
    return values


def _find_open_interview(chat: Chat) -> Interview | None:
    return db.session.scalar(OPEN_INTERVIEW_STATEMENT, {"chat_id": chat.id})


def _require_open_interview(interview: Interview, *expected_statuses: InterviewStatus) -> None:
    if interview.status not in expected_statuses or interview.expires_at <= get_current_time():
        raise ConflictError(
            "interview_not_open",
            f"the interview has status={interview.status} expires_at={interview.expires_at}",
        )


def _require_upcoming_time(time: datetime) -> None:
    if not timedelta() < time - get_current_time() <= MAX_LEAD_TIME:
        raise InvalidInputError(
            "interview_time_out_of_range",
            f"time={time} is not within the next {MAX_LEAD_TIME.days} days",
        )


def _record_status(pair: Pair, interview: Interview, status: InterviewStatus) -> None:
    """Set `status`, append its timeline row and notify the other member."""
    interview.status = status
    kind = "interview" if status == "proposed" else "interview_answer"
    data = {"chatId": str(pair.chat.id)}
    notification = build_member_notification(pair, NOTIFICATION_KINDS[status], data)
    append_message(pair, Message(kind=kind, interview=interview), notification)
    publish_pair_event(pair, InterviewUpdatedEvent(chat_id=pair.chat.id))
