"""Deleting a support photo, and erasing the conversation of a deleted account."""

from uuid import UUID

from sqlalchemy import delete, select

from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.media_file import MediaFile
from waijai.models.support import SupportConversation, SupportMessage
from waijai.models.user import User
from waijai.schemas.chats import ChatUpdatedEvent
from waijai.schemas.messages import DeletedAttachments
from waijai.services.chat.attachment_messages import MAX_LISTED_DELETION_COUNT, detach_attachments
from waijai.services.media.helper_media import schedule_erasure
from waijai.services.support.support_access import (
    get_readable_message,
    lock_conversation_user,
    publish_support_event,
)
from waijai.transactions import transaction


@transaction()
def delete_support_photo(viewer: User, conversation_id: UUID, message_id: UUID) -> None:
    """Delete a photo of the viewer's side, with its caption, for both sides."""
    user = lock_conversation_user(viewer, conversation_id)
    message = get_readable_message(viewer, message_id)
    if (message.user_id, message.is_from_team) != (user.id, viewer.role == "admin"):
        raise NotFoundError(f"message_id={message_id} is not a message of the caller's side")
    if (attachment_id := message.attachment_id) is not None:
        detach_attachments(MediaFile.id == attachment_id, SupportMessage)
        schedule_erasure(MediaFile.id == attachment_id)
        publish_support_event(user.id, ChatUpdatedEvent(chat_id=user.id))


def list_deleted_support_photos(user: User) -> DeletedAttachments:
    statement = (
        select(SupportMessage.id)
        .where(SupportMessage.user_id == user.id, SupportMessage.attachment_deleted_at.is_not(None))
        .order_by(SupportMessage.attachment_deleted_at.desc())
        .limit(MAX_LISTED_DELETION_COUNT)
    )
    return DeletedAttachments(message_ids=db.session.scalars(statement).all())


def erase_support_records(user_id: UUID) -> None:
    """Erase the user's conversation with the photos of both sides, or detach an admin's photos."""
    photo_ids = select(SupportMessage.attachment_id).filter_by(user_id=user_id)
    schedule_erasure(MediaFile.id.in_(photo_ids))
    db.session.execute(delete(SupportMessage).filter_by(user_id=user_id))
    deletion = delete(SupportConversation).filter_by(user_id=user_id)
    if db.session.scalar(deletion.returning(SupportConversation.user_id)):
        publish_support_event(user_id, ChatUpdatedEvent(chat_id=user_id))
    detach_attachments(MediaFile.owner_id == user_id, SupportMessage)
