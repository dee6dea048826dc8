"""The one place that adds rows to a chat."""

from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.job_post import JobPost
from waijai.models.message import Message
from waijai.schemas.job_posts import JobHeadline
from waijai.schemas.messages import MessageNewEvent
from waijai.services.access.pairs import Pair, publish_pair_event


def append_message(pair: Pair, message: Message) -> None:
    """Number, store and publish the actor's `message`. The caller holds the lock."""
    # An empty chat is hidden from the family, so its post waits for the helper's first row.
    if pair.chat.last_sequence_number == 0 and pair.actor.role == "helper":
        append_job_post(pair)
    _insert_message(pair, message)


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


def _insert_message(pair: Pair, message: Message) -> None:
    chat = pair.chat
    chat.last_sequence_number += 1
    chat.last_message_at = get_current_time()
    if message.counts_as_unread:
        if pair.actor.id == chat.family_id:
            chat.unread_helper += 1
        else:
            chat.unread_family += 1

    message.chat_id = chat.id
    message.sender_id = pair.actor.id
    message.sequence_number = chat.last_sequence_number
    message.sent_at = chat.last_message_at
    db.session.add(message)
    db.session.flush()

    publish_pair_event(pair, MessageNewEvent(message=message))
