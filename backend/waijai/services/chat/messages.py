"""Sending and reading a chat's messages."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.exc import IntegrityError

from waijai.errors import ConflictError, NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.message import Message
from waijai.models.user import User
from waijai.schemas.messages import (
    AttachmentMessageInput,
    MessageInput,
    ReadEvent,
    ReadInput,
    TextMessage,
)
from waijai.services.access.chat_access import (
    PairLock,
    lock_member_pair,
    require_actor_entitlement,
    require_writable,
)
from waijai.services.access.pairs import Pair, publish_pair_event
from waijai.services.chat.timeline import append_message
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.common.zawgyi import convert_zawgyi
from waijai.services.notifications.notification_inbox import mark_chat_notifications_read
from waijai.services.notifications.notifications import build_member_notification
from waijai.transactions import transaction

MESSAGE_RATE_LIMIT = "120/minute"
NOTIFICATION_PREVIEW_LENGTH = 140

SentInput = MessageInput | AttachmentMessageInput

SENDER_LOCK = PairLock(
    select(
        exists()
        .where(Message.sender_id == bindparam("actor_id"))
        .where(Message.client_id == bindparam("client_id"))
        .label("is_resend")
    ).where(Chat.id == bindparam("chat_id"))
)


@transaction()
def send_message(user: User, message_input: MessageInput) -> TextMessage:
    """Store the message once. A resend returns the stored one, even if the chat has since ended."""
    pair, stored_message = lock_sender_pair(user, message_input)
    if stored_message:
        return TextMessage.model_validate(stored_message)
    require_writable(pair)
    message = build_sent_message(message_input, kind="text", phrase_key=message_input.phrase_key)
    data = {"text": message.text[:NOTIFICATION_PREVIEW_LENGTH]}
    if message.phrase_key:
        data["phraseKey"] = message.phrase_key
    store_sent_message(pair, message, data)
    return TextMessage.model_validate(message)


def lock_sender_pair(
    user: User, message_input: SentInput, attachment_id: UUID | None = None
) -> tuple[Pair, Message | None]:
    """Lock the chat. Also return the stored message, if `message_input` is its resend."""
    pair, row = SENDER_LOCK.acquire(
        user, chat_id=message_input.chat_id, client_id=message_input.client_id
    )
    return pair, _load_resent_message(user, message_input, attachment_id) if row.is_resend else None


def build_sent_message(message_input: SentInput, **values: object) -> Message:
    """Build a message with the client id and text of `message_input`."""
    text = convert_zawgyi(message_input.text)
    zawgyi_text = None if text == message_input.text else message_input.text
    return Message(client_id=message_input.client_id, text=text, zawgyi_text=zawgyi_text, **values)


def store_sent_message(pair: Pair, message: Message, notification_data: dict[str, str]) -> None:
    """Append the actor's `message`, and notify the other member."""
    consume_rate_limit(MESSAGE_RATE_LIMIT, "messages", str(pair.actor.id))
    data = {"chatId": str(pair.chat.id), **notification_data}
    try:
        append_message(pair, message, build_member_notification(pair, "message", data))
    except IntegrityError as error:
        # The lock orders one chat's messages, so a request for another chat took the client id.
        raise _build_reuse_conflict(message.client_id) from error


@transaction()
def mark_chat_read(user: User, read_input: ReadInput) -> None:
    """Advance the user's read position. A position behind the stored one changes nothing."""
    pair = lock_member_pair(user, read_input.chat_id)
    if pair.visibility == "hidden":
        raise NotFoundError(f"chat_id={read_input.chat_id} is hidden by a report")
    require_actor_entitlement(pair)

    chat = pair.chat
    sequence_number = min(read_input.sequence_number, chat.last_sequence_number)
    if sequence_number > chat.get_read_sequence_number(user.id):
        unread_count = _count_unread_messages(chat, user.id, sequence_number)
        chat.set_read_state(user.id, sequence_number, unread_count)
        read_event = ReadEvent(
            chat_id=chat.id,
            reader_id=user.id,
            sequence_number=sequence_number,
            unread_count=unread_count,
        )
        publish_pair_event(pair, read_event)
        if unread_count == 0:
            mark_chat_notifications_read(user.id, pair.other_user.id)


def _load_resent_message(
    user: User, message_input: SentInput, attachment_id: UUID | None
) -> Message:
    statement = select(Message).filter_by(sender_id=user.id, client_id=message_input.client_id)
    message = db.session.scalars(statement).one()
    if message.chat_id != message_input.chat_id:
        raise _build_reuse_conflict(message_input.client_id)
    if attachment_id and message.attachment_deleted_at:
        # The deletion blanked the values that a retry is compared with.
        return message
    values = {"text": convert_zawgyi(message_input.text), "attachment_id": attachment_id}
    require_identical_retry(message_input.client_id, message, {"sender_id": user.id}, values)
    return message


def _build_reuse_conflict(client_id: UUID | None) -> ConflictError:
    return ConflictError(
        "client_id_reused", f"client_id={client_id} names a message in another chat"
    )


def _count_unread_messages(chat: Chat, user_id: UUID, after: int) -> int:
    if after == chat.last_sequence_number:
        return 0
    messages = db.session.scalars(
        select(Message).where(Message.chat_id == chat.id, Message.sequence_number > after)
    )
    return sum(message.sender_id != user_id and message.counts_as_unread for message in messages)
