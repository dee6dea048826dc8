"""Who may read and write a chat, and the lock on its row.

Every write of a pair takes that lock first, so none can pass a block that is committing.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select

from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.services.access.entitlements import build_paywall_error
from waijai.services.access.pairs import Pair, add_access_columns, load_pair, read_pair
from waijai.services.access.visibility import get_visibility, require_visible
from waijai.services.common.statements import AnyRow, AnySelect


def _build_lock_statement(*conditions: ColumnElement[bool]) -> Select[Chat]:
    return (
        select(Chat)
        .where(*conditions)
        .with_for_update(key_share=True, of=Chat)
        .execution_options(populate_existing=True)
    )


class PairLock:
    """The two statements that begin a write: the lock on the chat, and then one access read.

    They cannot be one, since a statement that waited for a lock still sees the older snapshot.
    `records` selects what the write needs besides the pair, and its conditions match one `Chat`.
    """

    def __init__(self, records: AnySelect) -> None:
        assert records.whereclause is not None
        self.lock_statement = _build_lock_statement(records.whereclause)
        self._read_statement = add_access_columns(records)

    def acquire(self, user: User, **parameters: object) -> tuple[Pair, AnyRow]:
        """Return the pair and the row of `records`. Check only that `user` is a member."""
        chat = _require_member(user, db.session.scalar(self.lock_statement, parameters))
        return read_pair(chat, user, self._read_statement, **parameters)


CHAT_LOCK = PairLock(select().where(Chat.id == bindparam("chat_id")))


def get_member_chat(user: User, chat_id: UUID) -> Chat:
    """Return the chat if `user` is one of its two members and has not reported the other."""
    chat = _require_member(user, db.session.get(Chat, chat_id))
    if get_visibility(user.id, chat.get_other_user_id(user.id)) == "hidden":
        raise NotFoundError(f"chat_id={chat_id} is hidden by a report")
    return chat


def lock_member_pair(user: User, chat_id: UUID) -> Pair:
    """Lock the chat, and check only that `user` is a member."""
    pair, _row = CHAT_LOCK.acquire(user, chat_id=chat_id)
    return pair


def require_writable(pair: Pair) -> None:
    """Check a write to the chat. A reported actor passes, since the reporter cannot open it."""
    require_visible(pair.visibility, pair.other_user.id)
    require_actor_entitlement(pair)


def require_actor_entitlement(pair: Pair) -> None:
    if pair.is_paywalled(pair.actor):
        raise build_paywall_error(pair.actor.id)


def require_shared_writable(pair: Pair) -> None:
    """Check a write to a record that a reporter still reads. A report freezes it for both."""
    require_visible(pair.shared_visibility, pair.other_user.id)
    require_writable(pair)


def lock_writable_chat(user: User, chat_id: UUID) -> Pair:
    pair = lock_member_pair(user, chat_id)
    require_writable(pair)
    return pair


def lock_chat(chat_id: UUID) -> Chat:
    """Lock the chat without an access check."""
    return db.session.scalars(CHAT_LOCK.lock_statement, {"chat_id": chat_id}).one()


def lock_pair_chat(first_user_id: UUID, second_user_id: UUID) -> Chat | None:
    """Lock the chat of the two users, given in either order, without an access check."""
    user_ids = [first_user_id, second_user_id]
    return db.session.scalar(
        _build_lock_statement(Chat.family_id.in_(user_ids), Chat.helper_id.in_(user_ids))
    )


def lock_user_pairs(user_id: UUID, *conditions: ColumnElement[bool]) -> list[Pair]:
    """Lock the user's chats that match `conditions`, without an access check."""
    statement = _build_lock_statement(Chat.build_member_condition(user_id), *conditions)
    chats = db.session.scalars(statement.order_by(Chat.id)).all()
    return [load_pair(chat, user_id) for chat in chats]


def _require_member(user: User, chat: Chat | None) -> Chat:
    if chat is None or not chat.has_member(user.id):
        raise NotFoundError(f"the record does not exist in a chat of user_id={user.id}")
    return chat
