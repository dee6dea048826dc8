from apiflask import APIBlueprint

from waijai.api.authorization import (
    MEMBER_ROLES,
    load_resource,
    require_entitled_user,
    require_role,
)
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.schemas.messages import MessageInput, MessagePage, MessageQuery, TextMessage
from waijai.services.access.chat_access import get_member_chat
from waijai.services.chat import message_lists, messages

blueprint = APIBlueprint("messages", __name__)


@blueprint.get("/chats/<uuid:chat_id>/messages")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_chat)
@require_entitled_user
@blueprint.input(MessageQuery, location="query")
@blueprint.output(MessagePage)
def list_messages(_user: User, chat: Chat, query_data: MessageQuery) -> MessagePage:
    return message_lists.list_messages(chat, query_data)


@blueprint.post("/messages")
@require_role(*MEMBER_ROLES)
@blueprint.input(MessageInput)
@blueprint.output(TextMessage)
def send_message(user: User, json_data: MessageInput) -> TextMessage:
    """The HTTP equivalent of the `message.send` event, for an app whose socket is down."""
    return messages.send_message(user, json_data)
