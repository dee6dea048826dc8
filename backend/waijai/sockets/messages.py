from waijai.api.authorization import MEMBER_ROLES
from waijai.api.socket_events import socket_event
from waijai.models.user import User
from waijai.schemas.messages import MessageInput, ReadInput, TextMessage
from waijai.services.chat.messages import mark_chat_read, send_message


@socket_event("message.send", *MEMBER_ROLES)
def handle_message_send(user: User, payload: MessageInput) -> TextMessage:
    return send_message(user, payload)


@socket_event("read", *MEMBER_ROLES)
def handle_read(user: User, payload: ReadInput) -> None:
    mark_chat_read(user, payload)
