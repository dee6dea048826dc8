"""Who reaches a support conversation: its user, and every admin. Its id is the user's id."""

from uuid import UUID

from waijai.errors import NotFoundError
from waijai.events import ADMINS_ROOM, publish_event
from waijai.extensions import db
from waijai.models.support import SupportMessage
from waijai.models.user import User
from waijai.schemas.base import ServerEvent
from waijai.services.access.user_locks import lock_user


def get_conversation_user(viewer: User, conversation_id: UUID) -> User:
    is_permitted = viewer.role == "admin" or viewer.id == conversation_id
    user = db.session.get(User, conversation_id) if is_permitted else None
    if user is None or user.role == "admin" or user.status == "deleted":
        raise NotFoundError(f"conversation_id={conversation_id} does not exist")
    return user


def lock_conversation_user(viewer: User, conversation_id: UUID) -> User:
    """Order the conversation's writes, and wait for a concurrent deletion of the account."""
    user = get_conversation_user(viewer, conversation_id)
    lock_user(user)
    return get_conversation_user(viewer, conversation_id)


def get_readable_message(viewer: User, message_id: UUID) -> SupportMessage:
    message = db.session.get(SupportMessage, message_id)
    if message is None or (viewer.role != "admin" and message.user_id != viewer.id):
        raise NotFoundError(f"message_id={message_id} does not exist")
    return message


def publish_support_event(conversation_id: UUID, server_event: ServerEvent) -> None:
    """Send to the conversation's user and to every admin."""
    publish_event([conversation_id, ADMINS_ROOM], server_event)
