"""The one place that adds rows to a chat."""

from uuid import uuid4

from sqlalchemy import bindparam, insert, inspect, select, true, update
from sqlalchemy.orm.attributes import set_committed_value

from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.job_post import JobPost
from waijai.models.message import Message
from waijai.schemas.job_posts import JobHeadline
from waijai.schemas.messages import MessageNewEvent
from waijai.services.access.pairs import Pair, publish_pair_event
from waijai.services.common.statements import bind_columns, execute_without_orm, read_parameters
from waijai.services.notifications.notifications import (
    STORE_NOTIFICATION_STATEMENT,
    NewNotification,
    send_notification,
)

CHAT_PREFIX, MESSAGE_PREFIX = "c_", "m_"
CHAT_COLUMN_NAMES = ("last_sequence_number", "last_message_at", "unread_family", "unread_helper")
MESSAGE_COLUMN_NAMES = Message.__table__.columns.keys()
# The records that a row shows, such as its offer. Each has the column "<name>_id".
RECORD_NAMES = inspect(Message).relationships.keys()

# A row, its chat and its notification are written by one statement, instead of the session's flush.
CHAT_UPDATE = (
    update(Chat)
    .where(Chat.id == bindparam("chat_id"))
    .values(bind_columns(CHAT_PREFIX, CHAT_COLUMN_NAMES))
)
MESSAGE_INSERT = insert(Message).values(bind_columns(MESSAGE_PREFIX, MESSAGE_COLUMN_NAMES))
APPEND_STATEMENT = select(true()).add_cte(CHAT_UPDATE.cte(), MESSAGE_INSERT.cte())
APPEND_AND_NOTIFY_STATEMENT = STORE_NOTIFICATION_STATEMENT.add_cte(
    CHAT_UPDATE.cte(), MESSAGE_INSERT.cte()
)


def append_message(
    pair: Pair, message: Message, notification: NewNotification | None = None
) -> None:
    """Number, store and publish the actor's `message`. The caller holds the lock.

    `message` never joins the session, so a later change to it is not stored.
    """
    # An empty chat is hidden from the family, so its post waits for the helper's first row.
    if pair.chat.last_sequence_number == 0 and pair.actor.role == "helper":
        append_job_post(pair)
    _insert_message(pair, message, notification)


def append_job_post(pair: Pair) -> None:
    """Add the row of `Chat.job_post_id`, if it is set. The caller holds the lock."""
    if pair.chat.job_post_id is not None:
        job_post = db.session.get_one(JobPost, pair.chat.job_post_id)
        message = Message(
            kind="job_post",
            job_post_id=job_post.id,
            job_post_headline=JobHeadline.model_validate(job_post).model_dump(),
            text=job_post.title,
        )
        _insert_message(pair, message)


def _insert_message(
    pair: Pair, message: Message, notification: NewNotification | None = None
) -> None:
    # The flush gives a new record its id and its defaults.
    db.session.flush()
    _advance_chat(pair, message)
    _complete_message(pair, message)
    publish_pair_event(pair, MessageNewEvent(message=message))

    parameters = {
        "chat_id": pair.chat.id,
        **read_parameters(CHAT_PREFIX, CHAT_COLUMN_NAMES, pair.chat),
        **read_parameters(MESSAGE_PREFIX, MESSAGE_COLUMN_NAMES, message),
    }
    if notification is None:
        execute_without_orm(APPEND_STATEMENT, parameters)
    else:
        send_notification(notification, APPEND_AND_NOTIFY_STATEMENT, **parameters)


def _advance_chat(pair: Pair, message: Message) -> None:
    """Set the values that CHAT_UPDATE stores, so that no flush writes them again."""
    chat = pair.chat
    set_committed_value(chat, "last_sequence_number", chat.last_sequence_number + 1)
    set_committed_value(chat, "last_message_at", get_current_time())
    if message.counts_as_unread:
        column_name = "unread_helper" if pair.actor.id == chat.family_id else "unread_family"
        set_committed_value(chat, column_name, chat.get_unread_count(pair.other_user.id) + 1)


def _complete_message(pair: Pair, message: Message) -> None:
    """Fill the columns that a flush would: the position, the defaults and the foreign keys."""
    message.id = uuid4()
    message.chat_id = pair.chat.id
    message.sender_id = pair.actor.id
    message.sequence_number = pair.chat.last_sequence_number
    message.sent_at = pair.chat.last_message_at
    message.text = message.text or ""
    message.translations = {}
    message.is_automatic = bool(message.is_automatic)
    for name in RECORD_NAMES:
        if record := getattr(message, name):
            setattr(message, f"{name}_id", record.id)
