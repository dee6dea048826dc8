"""`PresenceRegistry` in Redis: a sorted set of socket ids for each user, scored by expiry time."""

from collections.abc import Mapping
from contextlib import suppress
from functools import cached_property
from uuid import UUID

from redis import Redis, RedisError

from waijai.clock import get_current_time
from waijai.redis_guard import REDIS_TIMEOUT_OPTIONS, redis_breaker

# `PRESENCE_TTL_SECONDS` bounds how long the sockets of a server that died count as connected.
PRESENCE_TTL_SECONDS = 60


class RedisPresenceRegistry:
    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url

    @cached_property
    def _client(self) -> Redis:
        return Redis.from_url(self._redis_url, **REDIS_TIMEOUT_OPTIONS)

    def add_sockets(self, user_ids_by_socket_id: Mapping[str, UUID]) -> None:
        expiry_time = get_current_time().timestamp() + PRESENCE_TTL_SECONDS
        # The next renewal makes up for a failure.
        with suppress(RedisError), redis_breaker.guard_call():
            pipeline = self._client.pipeline(transaction=False)
            for socket_id, user_id in user_ids_by_socket_id.items():
                pipeline.zadd(_build_key(user_id), {socket_id: expiry_time})
                pipeline.expire(_build_key(user_id), PRESENCE_TTL_SECONDS)
            pipeline.execute()

    def delete_socket(self, socket_id: str, user_id: UUID) -> None:
        with suppress(RedisError), redis_breaker.guard_call():
            self._client.zrem(_build_key(user_id), socket_id)

    def is_connected(self, user_id: UUID) -> bool:
        now = get_current_time().timestamp()
        try:
            with redis_breaker.guard_call():
                return bool(self._client.zcount(_build_key(user_id), now, "+inf"))
        except RedisError:
            return True


def _build_key(user_id: UUID) -> str:
    return f"presence:{user_id}"
