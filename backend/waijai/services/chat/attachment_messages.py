"""Sending and deleting the messages that carry an attachment."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from waijai.clock import get_current_time
from waijai.enums import MessageKind
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.media_file import MediaFile, MediaPurpose
from waijai.models.message import Message
from waijai.models.support import SupportMessage
from waijai.models.user import User
from waijai.schemas.chats import ChatUpdatedEvent
from waijai.schemas.messages import AttachmentMessageInput, DeletedAttachments, SentMessage
from waijai.services.access.chat_access import lock_member_pair, require_writable
from waijai.services.access.pairs import publish_pair_event
from waijai.services.chat.messages import build_sent_message, lock_sender_pair, store_sent_message
from waijai.services.media.attachments import claim_attachment
from waijai.services.media.helper_media import schedule_erasure
from waijai.transactions import transaction

MESSAGE_KINDS: dict[MediaPurpose, MessageKind] = {
    "attachment_photo": "photo",
    "attachment_voice": "voice",
}
# A notification outlives a deletion, so it has a symbol instead of the caption.
NOTIFICATION_TEXTS: dict[MessageKind, str] = {"photo": "📷", "voice": "🎤"}
# The limit exceeds the number of messages that a phone stores of one chat.
MAX_LISTED_DELETION_COUNT = 500


@transaction()
def send_attachment_message(user: User, message_input: AttachmentMessageInput) -> SentMessage:
    """Store the message once. A resend returns the stored one, even if the chat has since ended."""
    pair, stored_message = lock_sender_pair(user, message_input, message_input.attachment_id)
    if stored_message:
        return SentMessage(message=stored_message)
    require_writable(pair)
    attachment = claim_attachment(pair, message_input.attachment_id, MESSAGE_KINDS.keys())
    kind = MESSAGE_KINDS[attachment.purpose]
    message = build_sent_message(message_input, kind=kind, attachment=attachment)
    store_sent_message(pair, message, {"text": NOTIFICATION_TEXTS[kind], "messageKind": kind})
    return SentMessage(message=message)


@transaction()
def delete_message_attachment(user: User, message_id: UUID) -> None:
    """Delete the attachment and its caption for both. No block or paywall prevents it."""
    message = db.session.get(Message, message_id)
    if message is None or message.sender_id != user.id:
        raise NotFoundError(f"message_id={message_id} is not a message of user_id={user.id}")
    if message.kind not in MESSAGE_KINDS.values():
        raise NotFoundError(f"message_id={message_id} of kind={message.kind} has no attachment")
    pair = lock_member_pair(user, message.chat_id)
    if (attachment_id := message.attachment_id) is not None:
        detach_attachments(MediaFile.id == attachment_id)
        schedule_erasure(MediaFile.id == attachment_id)
        publish_pair_event(pair, ChatUpdatedEvent(chat_id=pair.chat.id))


def detach_attachments(
    file_condition: ColumnElement[bool], model: type[Message | SupportMessage] = Message
) -> None:
    """Blank the messages whose `MediaFile` meets the condition. The caller erases the files."""
    db.session.execute(
        update(model)
        .where(model.attachment_id.in_(select(MediaFile.id).where(file_condition)))
        .values(
            attachment_id=None,
            attachment_deleted_at=get_current_time(),
            text="",
            zawgyi_text=None,
            translations={},
        )
    )


def list_deleted_attachments(chat: Chat) -> DeletedAttachments:
    statement = (
        select(Message.id)
        .where(Message.chat_id == chat.id, Message.attachment_deleted_at.is_not(None))
        .order_by(Message.attachment_deleted_at.desc(), Message.sequence_number.desc())
        .limit(MAX_LISTED_DELETION_COUNT)
    )
    return DeletedAttachments(message_ids=db.session.scalars(statement).all())
