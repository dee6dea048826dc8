"""Counts the failures of the adapters that call an outside service."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import replace
from typing import Any

from celery import current_task
from redis import RedisError

from waijai.adapters.interfaces import Adapters, JobQueue
from waijai.metrics import ADAPTER_FAILURES

COUNTED_ADAPTER_NAMES = (
    "mailer",
    "google_token_verifier",
    "media_storage",
    "translator",
    "receipt_verifier",
)


class FailureCountingProxy:
    """Forwards every method call to `adapter`, and counts the calls that raise."""

    def __init__(self, adapter_name: str, adapter: object, job_queue: JobQueue) -> None:
        self._adapter_name = adapter_name
        self._adapter = adapter
        self._job_queue = job_queue
        # Each series is exported at zero from the start, since Prometheus ignores a series' first
        # increase.
        self._counter = ADAPTER_FAILURES.labels(adapter_name)

    def __getattr__(self, method_name: str) -> Callable[..., Any]:
        method = getattr(self._adapter, method_name)

        def call_method(*arguments: Any, **options: Any) -> Any:
            try:
                return method(*arguments, **options)
            except FileNotFoundError:
                # An unknown media key is a valid reply.
                raise
            except Exception:
                self._record_failure()
                raise

        return call_method

    def _record_failure(self) -> None:
        if current_task:
            with suppress(RedisError):
                self._job_queue.record_adapter_failure(self._adapter_name)
        else:
            self._counter.inc()


def add_failure_counting(adapters: Adapters) -> Adapters:
    proxies: dict[str, Any] = {
        name: FailureCountingProxy(name, getattr(adapters, name), adapters.job_queue)
        for name in COUNTED_ADAPTER_NAMES
    }
    return replace(adapters, **proxies)
