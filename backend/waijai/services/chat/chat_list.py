"""A user's chats, each with its last message, unread count, open offer and active hire."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import Select, Uuid, and_, bindparam, func, or_, select
from sqlalchemy.orm import Bundle

from waijai.enums import Role
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.offer import Offer
from waijai.models.user import User
from waijai.schemas.chats import ChatAvailability, ChatDetail, ChatListQuery, ChatPage
from waijai.services.access.entitlements import build_paywalled_condition
from waijai.services.access.visibility import (
    build_hidden_condition,
    build_visibility,
)
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.chat.message_lists import TEXT_MESSAGE_COLUMNS, load_messages
from waijai.services.common.pagination import Pager
from waijai.services.common.statements import AnyRow, AnySelect

USER_ID = bindparam("user_id", type_=Uuid())
# `MEMBER_COLUMNS` holds the user id, unread count and read position of each side.
MEMBER_COLUMNS = {
    "family": (Chat.family_id, Chat.unread_family, Chat.read_sequence_family),
    "helper": (Chat.helper_id, Chat.unread_helper, Chat.read_sequence_helper),
}
OPEN_OFFER_FROM_ID = select(Offer.from_id).where(Offer.chat_id == Chat.id, Offer.status == "sent")
ACTIVE_HIRE_ID = select(Hire.id).where(
    Hire.family_id == Chat.family_id, Hire.helper_id == Chat.helper_id, Hire.status == "active"
)
IS_LAST_MESSAGE = and_(
    Message.chat_id == Chat.id, Message.sequence_number == Chat.last_sequence_number
)


@dataclass(frozen=True)
class ChatStatements:
    pager: Pager
    pair_pager: Pager
    # `totals` selects the unread count of all listed chats, and whether the user is paywalled.
    totals: Select[int, bool]
    detail: AnySelect


def list_chats(user: User, query: ChatListQuery) -> ChatPage:
    statements = _build_statements(user.role)
    parameters = {"user_id": user.id, "other_user_id": query.other_user_id}
    pager = statements.pair_pager if query.other_user_id else statements.pager
    rows, next_cursor = pager.fetch_page(query, parameters)
    unread_count, is_paywalled = db.session.execute(statements.totals, parameters).one()
    return ChatPage(
        items=_load_summary_fields(user, rows, is_withheld=is_paywalled),
        next_cursor=next_cursor,
        total_unread_count=unread_count or 0,
    )


def build_chat_detail(user: User, chat: Chat) -> ChatDetail:
    parameters = {"user_id": user.id, "chat_id": chat.id}
    row = db.session.execute(_build_statements(user.role).detail, parameters).one()
    is_withheld = user.role == "family" and row.is_family_paywalled
    (fields,) = _load_summary_fields(user, [row], is_withheld=is_withheld)
    return ChatDetail(**fields, job_post_id=chat.job_post_id, availability=_get_availability(row))


@cache
def _build_statements(role: Role) -> ChatStatements:
    own_id, unread_count, read_sequence_number = MEMBER_COLUMNS[role]
    other_id, _, other_read_sequence_number = MEMBER_COLUMNS[
        "helper" if role == "family" else "family"
    ]
    summaries: AnySelect = select(
        Chat.id,
        Chat.last_message_at,
        other_id.label("other_id"),
        unread_count.label("unread_count"),
        read_sequence_number.label("read_sequence_number"),
        other_read_sequence_number.label("other_read_sequence_number"),
        OPEN_OFFER_FROM_ID.label("open_offer_from_id"),
        ACTIVE_HIRE_ID.label("active_hire_id"),
        Bundle("last_message", *TEXT_MESSAGE_COLUMNS),
    ).outerjoin_from(Chat, Message, IS_LAST_MESSAGE)
    is_listed = and_(
        own_id == USER_ID,
        or_(Chat.last_sequence_number > 0, Chat.created_by.is_distinct_from(other_id)),
        ~build_hidden_condition(own_id, other_id),
    )
    visibility = select(build_visibility(USER_ID, User)).where(User.id == other_id)
    listed_chats, sort_columns = summaries.where(is_listed), [Chat.last_message_at, Chat.id]
    return ChatStatements(
        pager=Pager(listed_chats, sort_columns),
        pair_pager=Pager(listed_chats.where(other_id == bindparam("other_user_id")), sort_columns),
        totals=select(func.sum(unread_count), build_paywalled_condition(USER_ID)).where(
            is_listed, unread_count > 0
        ),
        detail=summaries.add_columns(
            visibility.label("visibility"),
            build_paywalled_condition(Chat.family_id).label("is_family_paywalled"),
        ).where(Chat.id == bindparam("chat_id")),
    )


def _load_summary_fields(
    user: User, rows: Sequence[AnyRow], *, is_withheld: bool
) -> list[dict[str, Any]]:
    """Return the fields of a `ChatSummary` for each row."""
    other_users = load_user_summaries((row.other_id for row in rows), viewer_id=user.id)
    message_rows = [row.last_message for row in rows if row.last_message.id and not is_withheld]
    last_messages = {message.chat_id: message for message in load_messages(message_rows)}
    return [
        row._asdict()
        | {
            "other_user": other_users[row.other_id],
            "last_message": last_messages.get(row.id),
            "is_last_message_withheld": is_withheld and row.last_message.id is not None,
        }
        for row in rows
    ]


def _get_availability(row: AnyRow) -> ChatAvailability:
    if row.visibility != "visible":
        return "blocked" if row.visibility == "blocked" else "unavailable"
    return "paywalled" if row.is_family_paywalled else "open"
