"""`JobQueue` over Celery and Redis."""

import json
import time
from collections.abc import Mapping
from datetime import timedelta
from functools import cached_property
from typing import Any, cast

from celery import Celery
from celery.signals import before_task_publish
from redis import Redis

from waijai.adapters.interfaces import QueueState
from waijai.redis_guard import REDIS_TIMEOUT_OPTIONS, redis_breaker

ENQUEUE_TIME_HEADER = "waijai_enqueue_time"
ADAPTER_FAILURES_KEY = "waijai:job-adapter-failures"
# A marker makes `enqueue` skip a job that is already pending. Its lifetime bounds the delay after
# a failure: the short one until the broker has the job, the long one until a worker starts it.
UNSENT_MARKER_LIFETIME = timedelta(seconds=10)
PENDING_MARKER_LIFETIME = timedelta(minutes=15)


@before_task_publish.connect
def add_enqueue_time(headers: dict[str, Any], **_signal_arguments: object) -> None:
    headers[ENQUEUE_TIME_HEADER] = time.time()


class CeleryJobQueue:
    def __init__(self, redis_url: str, queues_by_job_name: Mapping[str, str]) -> None:
        self._redis_url = redis_url
        self._queues_by_job_name = queues_by_job_name
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.broker_transport_options = {"max_retries": 0, **REDIS_TIMEOUT_OPTIONS}

    @cached_property
    def _redis(self) -> Redis:
        return Redis.from_url(self._redis_url, decode_responses=True, **REDIS_TIMEOUT_OPTIONS)

    def enqueue(self, job_name: str, arguments: tuple[str, ...]) -> None:
        marker_key = _build_marker_key(job_name, arguments)
        queue = self._queues_by_job_name[job_name]
        with redis_breaker.guard_call():
            if self._redis.set(marker_key, "", nx=True, ex=UNSENT_MARKER_LIFETIME):
                self._celery.send_task(
                    job_name, arguments, queue=queue, retry=False, ignore_result=True
                )
                self._redis.expire(marker_key, PENDING_MARKER_LIFETIME)

    def mark_started(self, job_name: str, arguments: tuple[str, ...]) -> None:
        self._redis.delete(_build_marker_key(job_name, arguments))

    def record_adapter_failure(self, adapter_name: str) -> None:
        with redis_breaker.guard_call():
            self._redis.hincrby(ADAPTER_FAILURES_KEY, adapter_name)

    def fetch_adapter_failure_counts(self) -> dict[str, int]:
        with redis_breaker.guard_call():
            counts = cast(dict[str, str], self._redis.hgetall(ADAPTER_FAILURES_KEY))
        return {adapter_name: int(count) for adapter_name, count in counts.items()}

    def fetch_queue_states(self) -> list[QueueState]:
        queues = sorted(set(self._queues_by_job_name.values()))
        with redis_breaker.guard_call():
            return [self._fetch_queue_state(queue) for queue in queues]

    def _fetch_queue_state(self, queue: str) -> QueueState:
        # Celery keeps a queue as a Redis list of that name, with the oldest message last.
        pipeline = self._redis.pipeline()
        pipeline.llen(queue)
        pipeline.lindex(queue, -1)
        job_count, oldest_message = pipeline.execute()
        headers = json.loads(oldest_message)["headers"] if oldest_message else {}
        now = time.time()
        return QueueState(queue, job_count, now - headers.get(ENQUEUE_TIME_HEADER, now))


def _build_marker_key(job_name: str, arguments: tuple[str, ...]) -> str:
    return ":".join(["waijai:pending-job", job_name, *arguments])
