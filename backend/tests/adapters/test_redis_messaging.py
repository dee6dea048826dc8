"""What the socket manager publishes to the Redis of REDIS_URL."""

import json
from uuid import uuid4

import pytest
from redis import Redis

from dev.settings import DevSettings
from waijai.adapters.redis_messaging import RedisSocketManager

TIMEOUT_SECONDS = 10


@pytest.fixture
def manager():
    manager = RedisSocketManager(DevSettings().redis_url)
    manager.channel = uuid4().hex
    return manager


@pytest.fixture
def receive_event_names(manager):
    """Return a function that gives the event names of the channel's next message."""
    with Redis.from_url(DevSettings().redis_url) as client, client.pubsub() as subscription:
        subscription.subscribe(manager.channel)
        assert subscription.get_message(timeout=TIMEOUT_SECONDS)["type"] == "subscribe"

        def receive_names():
            message = subscription.get_message(timeout=TIMEOUT_SECONDS)
            return [item["event"] for item in json.loads(message["data"])]

        yield receive_names


def test_batch_is_one_message_in_the_order_of_its_events(manager, receive_event_names):
    with manager.batch_publishes():
        manager.emit("first", {}, to="room")
        manager.emit("second", {}, to="room")

    assert receive_event_names() == ["first", "second"]


def test_event_outside_a_batch_is_published_at_once(manager, receive_event_names):
    manager.emit("first", {}, to="room")

    assert receive_event_names() == ["first"]
