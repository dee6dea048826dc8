"""Support conversations and messages, in the response shapes of a chat."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.orm import aliased

from waijai.extensions import db
from waijai.models.support import SupportConversation, SupportMessage
from waijai.models.user import User
from waijai.schemas.messages import PhotoMessage, TextMessage
from waijai.schemas.support import SUPPORT_TEAM_ID, SupportSummary
from waijai.schemas.user_summaries import UserSummary
from waijai.services.accounts.user_summaries import load_user_summary


def get_side_id(conversation_id: UUID, *, is_team: bool) -> UUID:
    return SUPPORT_TEAM_ID if is_team else conversation_id


def build_message_response(message: SupportMessage) -> TextMessage | PhotoMessage:
    fields = {
        "id": message.id,
        "chat_id": message.user_id,
        "sequence_number": message.sequence_number,
        "sender_id": get_side_id(message.user_id, is_team=message.is_from_team),
        "client_id": message.client_id,
        "text": message.text,
        "translations": message.translations,
        "sent_at": message.sent_at,
        "offer": None,
        "call": None,
        "interview": None,
    }
    if message.attachment is None and message.attachment_deleted_at is None:
        return TextMessage.model_validate({**fields, "kind": "text"})
    return PhotoMessage.model_validate(
        {**fields, "kind": "photo", "attachment": message.attachment}
    )


@cache
def build_summary_statement(*, is_team: bool) -> Select[*tuple[Any, ...]]:
    """Select the rows that `build_summary` takes, as the team or the user sees them."""
    unread_message = aliased(SupportMessage)
    read_number = (
        SupportConversation.read_sequence_team
        if is_team
        else SupportConversation.read_sequence_user
    )
    unread_count = select(func.count()).where(
        unread_message.user_id == SupportConversation.user_id,
        unread_message.sequence_number > read_number,
        unread_message.is_from_team != is_team,
    )
    return (
        select(
            SupportConversation,
            SupportMessage,
            unread_count.scalar_subquery().label("unread_count"),
            (User.status == "suspended").label("is_user_suspended"),
        )
        .join(User, User.id == SupportConversation.user_id)
        .join(
            SupportMessage,
            (SupportMessage.user_id == SupportConversation.user_id)
            & (SupportMessage.sequence_number == SupportConversation.last_sequence_number),
        )
    )


def build_summary(row: Row[*tuple[Any, ...]], other_user: UserSummary) -> SupportSummary:
    conversation: SupportConversation = row.SupportConversation
    read_numbers = (conversation.read_sequence_user, conversation.read_sequence_team)
    own_number, other_number = read_numbers if other_user.role == "admin" else read_numbers[::-1]
    return SupportSummary(
        id=conversation.user_id,
        other_user=other_user,
        last_message=build_message_response(row.SupportMessage),
        last_message_at=row.SupportMessage.sent_at,
        unread_count=row.unread_count,
        read_sequence_number=own_number,
        other_read_sequence_number=other_number,
        open_offer_from_id=None,
        active_hire_id=None,
        status=conversation.status,
        status_changed_at=conversation.status_changed_at,
        is_user_suspended=row.is_user_suspended,
    )


def load_summary(viewer: User, user: User) -> SupportSummary:
    """A user without messages has an empty conversation, dated from the sign-up."""
    is_team = viewer.role == "admin"
    other_user = load_user_summary(user.id, is_admin_view=True) if is_team else _build_team(user)
    statement = build_summary_statement(is_team=is_team).where(User.id == user.id)
    if row := db.session.execute(statement).one_or_none():
        return build_summary(row, other_user)
    return SupportSummary(
        id=user.id,
        other_user=other_user,
        last_message=None,
        last_message_at=user.created_at,
        unread_count=0,
        read_sequence_number=0,
        other_read_sequence_number=0,
        open_offer_from_id=None,
        active_hire_id=None,
        status=None,
        status_changed_at=None,
        is_user_suspended=user.status == "suspended",
    )


def _build_team(user: User) -> UserSummary:
    """`chat_lang` is the user's own, since an admin's language could identify that admin."""
    return UserSummary(
        id=SUPPORT_TEAM_ID,
        role="admin",
        display_name=None,
        poster_url=None,
        chat_lang=user.chat_lang,
        is_verified=True,
        is_deleted=False,
    )
