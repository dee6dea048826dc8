"""Bounds the time that a process waits for a Redis that accepts connections but does not reply."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

import redis

from waijai.metrics import ADAPTER_FAILURES

REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
OPEN_CIRCUIT_SECONDS = 2


class RedisCircuitBreaker:
    """After a timeout, fails every call at once, except one trial each OPEN_CIRCUIT_SECONDS."""

    def __init__(self) -> None:
        self._next_trial_time: float | None = None

    @contextmanager
    def guard_call(self) -> Iterator[None]:
        """Raise `redis.ConnectionError` instead of running the block while the circuit is open."""
        with ADAPTER_FAILURES.labels("redis").count_exceptions():
            if self._next_trial_time is not None:
                if time.monotonic() < self._next_trial_time:
                    raise redis.ConnectionError("the circuit is open after a timeout")
                self._postpone_trial()
            try:
                yield
            except redis.TimeoutError:
                self._postpone_trial()
                raise
            self._next_trial_time = None

    def _postpone_trial(self) -> None:
        self._next_trial_time = time.monotonic() + OPEN_CIRCUIT_SECONDS


redis_breaker = RedisCircuitBreaker()
