"""Socket events between processes, over Redis."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from contextvars import ContextVar
from functools import cached_property
from typing import Any
from urllib.parse import urlsplit

from redis import Redis, RedisError
from socketio import PubSubManager

from waijai.adapters.room_disconnection import RoomDisconnectingManager
from waijai.redis_guard import REDIS_TIMEOUT_OPTIONS, REDIS_TIMEOUT_SECONDS, redis_breaker

logger = logging.getLogger(__name__)

RESUBSCRIBE_INTERVAL_SECONDS = 1

Message = dict[str, Any]

# Each greenlet has its own value.
_open_batch: ContextVar[list[Message] | None] = ContextVar("open_batch", default=None)


class RedisSocketManager(PubSubManager, RoomDisconnectingManager):  # type: ignore[misc]
    """Unlike `socketio.RedisManager`, publishes with a read timeout and listens without one."""

    def __init__(self, redis_url: str) -> None:
        # Redis channels ignore the database index, so the channel name includes it.
        super().__init__(channel=f"waijai{urlsplit(redis_url).path}")
        self._redis_url = redis_url

    @cached_property
    def _publisher(self) -> Redis:
        return Redis.from_url(self._redis_url, **REDIS_TIMEOUT_OPTIONS)

    @contextmanager
    def batch_publishes(self) -> Iterator[None]:
        batch: list[Message] = []
        token = _open_batch.set(batch)
        try:
            yield
        finally:
            _open_batch.reset(token)
            if batch:
                self._publish_batch(batch)

    def _publish(self, data: Message) -> None:
        if (batch := _open_batch.get()) is None:
            self._publish_batch([data])
        else:
            batch.append(data)

    def _publish_batch(self, batch: list[Message]) -> None:
        # This process's own sockets already have the events, and other apps catch up.
        with suppress(RedisError), redis_breaker.guard_call():
            self._publisher.publish(self.channel, self.json.dumps(batch))

    def _listen(self) -> Iterator[Message]:
        while True:
            try:
                yield from self._receive_messages()
            except Exception as error:
                logger.error("the Redis subscription failed with %s", type(error).__name__)
                time.sleep(RESUBSCRIBE_INTERVAL_SECONDS)

    def _receive_messages(self) -> Iterator[Message]:
        client = Redis.from_url(
            self._redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=None,
            socket_keepalive=True,
        )
        with client, client.pubsub(ignore_subscribe_messages=True) as subscription:
            subscription.subscribe(self.channel)
            for message in subscription.listen():
                content = self.json.loads(message["data"])
                # During an upgrade, a server of release 1.0.0 publishes single messages.
                yield from content if isinstance(content, list) else [content]
