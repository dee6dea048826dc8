"""The status of conversations, and the admins' lists by status."""

from functools import cache

from sqlalchemy import func, select, update

from waijai.clock import get_current_time
from waijai.enums import SupportStatus
from waijai.errors import ConflictError
from waijai.extensions import db
from waijai.models.support import SupportConversation, SupportMessage
from waijai.models.user import User
from waijai.schemas.chats import ChatUpdatedEvent
from waijai.schemas.support import SupportInboxPage, SupportInboxQuery
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.common.pagination import Pager
from waijai.services.support.support_access import publish_support_event
from waijai.services.support.support_summaries import build_summary, build_summary_statement
from waijai.transactions import transaction


def fetch_inbox_page(query: SupportInboxQuery) -> SupportInboxPage:
    rows, next_cursor = _build_pager(query.status).fetch_page(query)
    users = load_user_summaries((row.user_id for row in rows), is_admin_view=True)
    return SupportInboxPage(
        items=[build_summary(row, users[row.user_id]) for row in rows],
        next_cursor=next_cursor,
        unanswered_count=count_unanswered_conversations(),
    )


def count_unanswered_conversations() -> int:
    statement = select(func.count()).where(SupportConversation.status == "unanswered")
    return db.session.execute(statement).scalar_one()


@transaction()
def close_conversation(admin: User, user: User, seen_sequence_number: int) -> None:
    """Refuse if a message follows `seen_sequence_number`. The caller holds the lock."""
    conversation = db.session.get(SupportConversation, user.id)
    if conversation is None or conversation.status == "closed":
        return
    if conversation.last_sequence_number > seen_sequence_number:
        message = f"sequence_number={seen_sequence_number} is not the newest message"
        raise ConflictError("support_message_unseen", message)
    set_status(conversation, "closed")
    record_audit_entry(admin, "support_closed", user.id)
    publish_support_event(user.id, ChatUpdatedEvent(chat_id=user.id))


def set_status(conversation: SupportConversation, status: SupportStatus) -> None:
    if conversation.status == status:
        return
    now = get_current_time()
    if conversation.status == "unanswered":
        db.session.execute(
            update(SupportMessage)
            .filter_by(user_id=conversation.user_id, starts_wait=True, wait_ended_at=None)
            .values(wait_ended_at=now)
        )
    conversation.status, conversation.status_changed_at = status, now


@cache
def _build_pager(status: SupportStatus) -> Pager:
    """Unanswered conversations start with the longest wait, and the others with the latest."""
    return Pager(
        build_summary_statement(is_team=True).where(SupportConversation.status == status),
        [SupportConversation.status_changed_at, SupportConversation.user_id],
        is_descending=status != "unanswered",
    )
