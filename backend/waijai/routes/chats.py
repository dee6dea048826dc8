from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.schemas.chats import ChatDetail, ChatInput, ChatListQuery, ChatPage
from waijai.services.access.chat_access import get_member_chat
from waijai.services.chat import chat_list, chats

blueprint = APIBlueprint("chats", __name__)


@blueprint.post("/chats")
@require_role(*MEMBER_ROLES)
@blueprint.input(ChatInput)
@blueprint.output(ChatDetail)
def open_chat(user: User, json_data: ChatInput) -> ChatDetail:
    return chats.open_chat(user, json_data)


@blueprint.get("/chats")
@require_role(*MEMBER_ROLES)
@blueprint.input(ChatListQuery, location="query")
@blueprint.output(ChatPage)
def list_chats(user: User, query_data: ChatListQuery) -> ChatPage:
    return chat_list.list_chats(user, query_data)


@blueprint.get("/chats/<uuid:chat_id>")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_chat)
@blueprint.output(ChatDetail)
def get_chat(user: User, chat: Chat) -> ChatDetail:
    return chat_list.build_chat_detail(user, chat)
