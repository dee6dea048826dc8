from contextlib import suppress
from types import SimpleNamespace

import pytest
import redis

from waijai import redis_guard


@pytest.fixture
def clock(monkeypatch):
    clock = SimpleNamespace(seconds=0, monotonic=lambda: clock.seconds)
    monkeypatch.setattr(redis_guard, "time", clock)
    return clock


@pytest.fixture
def breaker(clock):
    return redis_guard.RedisCircuitBreaker()


def attempt_call(breaker, error=None):
    """Return whether `breaker` lets a call run. The call raises `error`."""
    has_run = False
    with suppress(redis.RedisError), breaker.guard_call():
        has_run = True
        if error:
            raise error
    return has_run


@pytest.mark.parametrize(("elapsed_seconds", "expected_has_run"), [(1.9, False), (2, True)])
def test_calls_are_skipped_for_two_seconds_after_a_timeout(
    breaker, clock, elapsed_seconds, expected_has_run
):
    attempt_call(breaker, redis.TimeoutError)
    clock.seconds = elapsed_seconds

    assert attempt_call(breaker) == expected_has_run


def test_refused_connection_skips_no_call(breaker):
    attempt_call(breaker, redis.ConnectionError)

    assert attempt_call(breaker)


def test_other_calls_are_skipped_during_a_trial(breaker, clock):
    attempt_call(breaker, redis.TimeoutError)
    clock.seconds = 2

    with breaker.guard_call():
        assert not attempt_call(breaker)


def test_successful_trial_closes_the_circuit(breaker, clock):
    attempt_call(breaker, redis.TimeoutError)
    clock.seconds = 2
    attempt_call(breaker)

    assert attempt_call(breaker)
