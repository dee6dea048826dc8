from functools import partial

from sqlalchemy import select

from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_chat
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.concurrency import hold_locks_until_blocked
from waijai.models.chat import Chat
from waijai.models.job_post import JobPost


def test_deletion_holds_no_chat_while_it_waits_for_a_job_post(sign_in):
    """A helper who opens a chat from a post holds the post and then needs the chat."""
    family = FamilyFactory()
    create_job_post(family)
    chat = create_chat(family, HelperFactory())
    post_lock = select(JobPost).with_for_update(read=True, key_share=True)
    chat_lock = select(Chat.id).with_for_update(key_share=True, skip_locked=True)

    with hold_locks_until_blocked(post_lock, partial(sign_in(family).delete, "/me")) as connection:
        unlocked_chat_id = connection.scalar(chat_lock)

    assert unlocked_chat_id == chat.id
