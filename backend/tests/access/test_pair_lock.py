"""A write that waited for its chat's lock sees what the lock's holder committed."""

from functools import partial

import pytest
from sqlalchemy import delete, insert, select

from tests.factories.hires import build_task_body, build_tick_body, create_signed_in_pair
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_hire
from tests.support.clients import get_error
from tests.support.concurrency import hold_locks_until_blocked
from waijai.models.block import Block
from waijai.models.chat import Chat
from waijai.models.task import Task


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


def send_during_write(chat, statement, send_request):
    """Return the response of a request that waits for the lock while `statement` commits."""
    responses = []
    lock = select(Chat).filter_by(id=chat.id).with_for_update(key_share=True)
    with hold_locks_until_blocked(lock, lambda: responses.append(send_request())) as connection:
        connection.execute(statement)
        connection.commit()
    return responses[0]


def test_waiting_message_does_not_pass_a_block(pair):
    block = insert(Block).values(blocker_id=pair.helper.id, blocked_id=pair.family.id)
    send = partial(pair.family_client.post, "/messages", json=build_message_body(pair.chat))

    response = send_during_write(pair.chat, block, send)

    assert get_error(response) == (403, "blocked")


def test_waiting_tick_of_a_deleted_task_returns_404(pair):
    path = f"/hires/{create_hire(pair.chat).id}/tasks"
    task = pair.family_client.post(path, json=build_task_body()).json
    tick = partial(pair.helper_client.post, f"/tasks/{task['id']}/ticks", json=build_tick_body())

    response = send_during_write(pair.chat, delete(Task), tick)

    assert response.status_code == 404
