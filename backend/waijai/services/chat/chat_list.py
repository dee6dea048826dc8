"""A user's chats, each with its last message, unread count, open offer and active hire."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import Row, Select, and_, bindparam, func, or_, select

from waijai.enums import Role
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.offer import Offer
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.chats import ChatAvailability, ChatDetail, ChatPage, ChatSummary
from waijai.services.access.entitlements import get_entitlement, is_paywalled
from waijai.services.access.visibility import build_hidden_condition, get_visibility
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.common.pagination import fetch_page

SUMMARY_STATEMENT = select(
    Chat,
    Message,
    select(Offer.from_id)
    .where(Offer.chat_id == Chat.id, Offer.status == "sent")
    .scalar_subquery()
    .label("open_offer_from_id"),
    select(Hire.id)
    .where(
        Hire.family_id == Chat.family_id, Hire.helper_id == Chat.helper_id, Hire.status == "active"
    )
    .scalar_subquery()
    .label("active_hire_id"),
).outerjoin(
    Message,
    and_(Message.chat_id == Chat.id, Message.sequence_number == Chat.last_sequence_number),
)
DETAIL_STATEMENT = SUMMARY_STATEMENT.where(Chat.id == bindparam("chat_id"))


@dataclass(frozen=True)
class ListStatements:
    summaries: Select[*tuple[Any, ...]]
    total_unread_count: Select[int]


def list_chats(user: User, query: PageQuery) -> ChatPage:
    statements = _build_list_statements(user.role)
    parameters = {"user_id": user.id}
    rows, next_cursor = fetch_page(
        statements.summaries, [Chat.last_message_at, Chat.id], query, parameters=parameters
    )
    return ChatPage(
        items=_build_summaries(user, rows),
        next_cursor=next_cursor,
        total_unread_count=db.session.scalar(statements.total_unread_count, parameters) or 0,
    )


def build_chat_detail(user: User, chat: Chat) -> ChatDetail:
    rows = db.session.execute(DETAIL_STATEMENT, {"chat_id": chat.id}).all()
    (summary,) = _build_summaries(user, rows)
    return ChatDetail(
        **dict(summary), job_post_id=chat.job_post_id, availability=_get_availability(user, chat)
    )


@cache
def _build_list_statements(role: Role) -> ListStatements:
    if role == "family":
        own_id, other_id, unread_count = Chat.family_id, Chat.helper_id, Chat.unread_family
    else:
        own_id, other_id, unread_count = Chat.helper_id, Chat.family_id, Chat.unread_helper
    is_listed = and_(
        own_id == bindparam("user_id"),
        or_(Chat.last_sequence_number > 0, Chat.created_by.is_distinct_from(other_id)),
        ~build_hidden_condition(own_id, other_id),
    )
    return ListStatements(
        summaries=SUMMARY_STATEMENT.where(is_listed),
        total_unread_count=select(func.sum(unread_count)).where(is_listed, unread_count > 0),
    )


def _build_summaries(user: User, rows: Sequence[Row[*tuple[Any, ...]]]) -> list[ChatSummary]:
    other_users = load_user_summaries(
        (row.Chat.get_other_user_id(user.id) for row in rows), viewer_id=user.id
    )
    is_withheld = is_paywalled(user)
    summaries = []
    for chat, last_message, open_offer_from_id, active_hire_id, *_sort_key in rows:
        other_id = chat.get_other_user_id(user.id)
        summaries.append(
            ChatSummary(
                id=chat.id,
                other_user=other_users[other_id],
                last_message=None if is_withheld else last_message,
                is_last_message_withheld=is_withheld and last_message is not None,
                last_message_at=chat.last_message_at,
                unread_count=chat.get_unread_count(user.id),
                read_sequence_number=chat.get_read_sequence_number(user.id),
                other_read_sequence_number=chat.get_read_sequence_number(other_id),
                open_offer_from_id=open_offer_from_id,
                active_hire_id=active_hire_id,
            )
        )
    return summaries


def _get_availability(user: User, chat: Chat) -> ChatAvailability:
    visibility = get_visibility(user.id, chat.get_other_user_id(user.id))
    if visibility != "visible":
        return "blocked" if visibility == "blocked" else "unavailable"
    return "paywalled" if get_entitlement(chat.family_id) == "paywalled" else "open"
