"""Sending, listing and reading support messages. Each write runs under the conversation's lock."""

from sqlalchemy import delete, func, select

from waijai.extensions import db
from waijai.models.notification import Notification
from waijai.models.support import SupportConversation, SupportMessage
from waijai.models.user import User
from waijai.schemas.messages import (
    MessageNewEvent,
    MessagePage,
    MessageQuery,
    ReadEvent,
    SentMessage,
)
from waijai.schemas.support import SupportMessageInput
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.chat.message_lists import compute_page_range
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.common.zawgyi import convert_zawgyi
from waijai.services.media.attachments import claim_upload
from waijai.services.notifications.notifications import create_notification
from waijai.services.support.support_access import publish_support_event
from waijai.services.support.support_inbox import set_status
from waijai.services.support.support_summaries import build_message_response, get_side_id
from waijai.transactions import transaction

USER_RATE_LIMIT = "60/hour"
ADMIN_RATE_LIMIT = "120/minute"


@transaction()
def send_support_message(
    sender: User, user: User, message_input: SupportMessageInput
) -> SentMessage:
    """Store the message once. A resend returns the stored one."""
    message = find_sent_message(sender, user, message_input) or append_support_message(
        sender, user, message_input
    )
    return SentMessage(message=build_message_response(message))


def find_sent_message(
    sender: User, user: User, message_input: SupportMessageInput
) -> SupportMessage | None:
    client_id = message_input.client_id
    statement = select(SupportMessage).filter_by(user_id=user.id, client_id=client_id)
    message = db.session.scalar(statement)
    if message is not None:
        values = {
            "text": convert_zawgyi(message_input.text),
            "attachment_id": message_input.attachment_id,
        }
        require_identical_retry(
            client_id,
            message,
            {"is_from_team": sender.role == "admin"},
            # A photo's deletion blanked the values that a retry is compared with.
            {} if message.attachment_deleted_at else values,
        )
    return message


def append_support_message(
    sender: User, user: User, message_input: SupportMessageInput
) -> SupportMessage:
    is_team = sender.role == "admin"
    consume_rate_limit(ADMIN_RATE_LIMIT if is_team else USER_RATE_LIMIT, "support", str(sender.id))
    attachment_id = message_input.attachment_id
    attachment = attachment_id and claim_upload(sender, None, attachment_id, ["attachment_photo"])
    conversation = db.session.get(SupportConversation, user.id) or _create_conversation(user)
    conversation.last_sequence_number += 1
    text = convert_zawgyi(message_input.text)
    message = SupportMessage(
        user_id=user.id,
        sequence_number=conversation.last_sequence_number,
        client_id=message_input.client_id,
        is_from_team=is_team,
        text=text,
        zawgyi_text=None if text == message_input.text else message_input.text,
        attachment=attachment,
        starts_wait=not is_team and conversation.status != "unanswered",
    )
    set_status(conversation, "answered" if is_team else "unanswered")
    db.session.add(message)
    db.session.flush()

    publish_support_event(user.id, MessageNewEvent(message=build_message_response(message)))
    if is_team:
        record_audit_entry(sender, "support_message_sent", user.id)
        _notify_user(user)
    return message


def list_support_messages(user: User, query: MessageQuery) -> MessagePage:
    conversation = db.session.get(SupportConversation, user.id)
    last_sequence_number = conversation.last_sequence_number if conversation else 0
    after, through, has_more = compute_page_range(last_sequence_number, query)
    messages = db.session.scalars(
        select(SupportMessage)
        .filter_by(user_id=user.id)
        .where(SupportMessage.sequence_number > after, SupportMessage.sequence_number <= through)
        .order_by(SupportMessage.sequence_number)
    )
    return MessagePage(items=list(map(build_message_response, messages)), has_more=has_more)


@transaction()
def mark_support_read(reader: User, user: User, sequence_number: int) -> None:
    """Advance the read position of the reader's side. The admins share one position."""
    conversation = db.session.get(SupportConversation, user.id)
    if conversation is None:
        return
    is_team = reader.role == "admin"
    column_name = "read_sequence_team" if is_team else "read_sequence_user"
    read_number = min(sequence_number, conversation.last_sequence_number)
    if read_number <= getattr(conversation, column_name):
        return
    setattr(conversation, column_name, read_number)
    unread_count = db.session.execute(
        select(func.count()).where(
            SupportMessage.user_id == user.id,
            SupportMessage.sequence_number > read_number,
            SupportMessage.is_from_team != is_team,
        )
    ).scalar_one()
    read_event = ReadEvent(
        chat_id=user.id,
        reader_id=get_side_id(user.id, is_team=is_team),
        sequence_number=read_number,
        unread_count=unread_count,
    )
    publish_support_event(user.id, read_event)


def _create_conversation(user: User) -> SupportConversation:
    conversation = SupportConversation(user_id=user.id, status="closed")
    db.session.add(conversation)
    db.session.flush()
    return conversation


def _notify_user(user: User) -> None:
    """Replace the previous notification. It has no actor, and no text, which is untranslated."""
    if user.status == "active":
        db.session.execute(delete(Notification).filter_by(user_id=user.id, kind="support_message"))
        create_notification(user.id, "support_message", data={"chatId": str(user.id)})
