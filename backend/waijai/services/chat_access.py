"""Who may read and write a chat. Offers, calls and interviews use the same checks."""

from uuid import UUID

from sqlalchemy import bindparam, select

from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.services.entitlements import require_entitlement
from waijai.services.visibility import get_visibility, require_reachable

CHAT_STATEMENT = select(Chat).where(Chat.id == bindparam("chat_id"))
LOCKED_CHAT_STATEMENT = CHAT_STATEMENT.with_for_update(key_share=True).execution_options(
    populate_existing=True
)


def get_member_chat(user: User, chat_id: UUID) -> Chat:
    """Return the chat if `user` is one of its two members and has not reported the other."""
    chat = _find_chat(user, chat_id, is_locked=False)
    _require_not_hidden(user, chat)
    return chat


def lock_readable_chat(user: User, chat_id: UUID) -> Chat:
    """Lock the chat's row until commit, and check that `user` may read its messages."""
    chat = _find_chat(user, chat_id, is_locked=True)
    _require_not_hidden(user, chat)
    require_entitlement(user)
    return chat


def lock_writable_chat(user: User, chat_id: UUID) -> Chat:
    """Lock the chat's row until commit, and check that `user` may write to it.

    The lock orders all writes of the pair, so none can pass a block that is committing.
    """
    chat = _find_chat(user, chat_id, is_locked=True)
    require_reachable(user.id, chat.get_other_user_id(user.id))
    require_entitlement(user)
    return chat


def lock_pair_chat(first_user_id: UUID, second_user_id: UUID) -> Chat | None:
    """Lock the chat of the two users, in either order, without an access check."""
    user_ids = [first_user_id, second_user_id]
    return db.session.scalar(
        select(Chat)
        .where(Chat.family_id.in_(user_ids), Chat.helper_id.in_(user_ids))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def _find_chat(user: User, chat_id: UUID, *, is_locked: bool) -> Chat:
    statement = LOCKED_CHAT_STATEMENT if is_locked else CHAT_STATEMENT
    chat = db.session.scalar(statement, {"chat_id": chat_id})
    if chat is None or user.id not in (chat.family_id, chat.helper_id):
        raise NotFoundError(f"chat_id={chat_id} does not exist")
    return chat


def _require_not_hidden(user: User, chat: Chat) -> None:
    if get_visibility(user.id, chat.get_other_user_id(user.id)) == "hidden":
        raise NotFoundError(f"chat_id={chat.id} is hidden by a report")
