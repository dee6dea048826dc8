"""The presence registry against the Redis of REDIS_URL. Its keys expire by themselves."""

from uuid import uuid4

import pytest

from dev.settings import DevSettings
from tests.support.smtp_server import find_free_port
from waijai.adapters.redis_presence import RedisPresenceRegistry


@pytest.fixture
def registry():
    return RedisPresenceRegistry(DevSettings().redis_url)


@pytest.fixture
def user_id():
    return uuid4()


def test_user_with_a_socket_is_connected(registry, user_id):
    registry.add_sockets({"first": user_id})

    assert registry.is_connected(user_id) is True


@pytest.mark.parametrize(
    ("deleted_socket_ids", "expected"), [(["first"], True), (["first", "second"], False)]
)
def test_user_is_connected_until_the_last_socket_closes(
    registry, user_id, deleted_socket_ids, expected
):
    registry.add_sockets({"first": user_id, "second": user_id})

    for socket_id in deleted_socket_ids:
        registry.delete_socket(socket_id, user_id)

    assert registry.is_connected(user_id) is expected


def test_socket_that_is_not_renewed_expires(registry, user_id, time_machine):
    time_machine.move_to("2027-01-11T05:00:00+00:00", tick=False)
    registry.add_sockets({"first": user_id})

    time_machine.shift(61)

    assert registry.is_connected(user_id) is False


def test_every_user_counts_as_connected_without_redis(user_id):
    registry = RedisPresenceRegistry(f"redis://127.0.0.1:{find_free_port()}")

    assert registry.is_connected(user_id) is True
