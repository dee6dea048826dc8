"""Registers background jobs and builds the Celery app that runs them."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from celery import Celery, Task
from flask import Flask

logger = logging.getLogger(__name__)

JobFunction = TypeVar("JobFunction", bound=Callable[..., None])


@dataclass(frozen=True)
class BackgroundJob:
    function: Callable[..., None]
    interval: timedelta | None


BACKGROUND_JOBS: dict[str, BackgroundJob] = {}


def background_job(interval: timedelta | None = None) -> Callable[[JobFunction], JobFunction]:
    """Register an idempotent job under its function's name. `interval` makes it periodic."""

    def decorate(function: JobFunction) -> JobFunction:
        BACKGROUND_JOBS[function.__name__] = BackgroundJob(function, interval)
        return function

    return decorate


def create_celery(app: Flask) -> "Celery[Any]":
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: Any, **keyword_arguments: Any) -> None:
            with app.app_context():
                try:
                    self.run(*arguments, **keyword_arguments)
                except Exception:
                    # Celery would log the exception's message, which may quote personal data.
                    logger.exception("job=%s failed", self.name)

    celery = Celery("waijai", broker=app.extensions["settings"].redis_url, task_cls=AppContextTask)
    celery.conf.update(task_ignore_result=True, task_acks_late=True, worker_prefetch_multiplier=1)
    for name, job in BACKGROUND_JOBS.items():
        celery_task = celery.task(name=name)(job.function)
        if job.interval is not None:
            seconds = job.interval.total_seconds()
            celery.add_periodic_task(seconds, celery_task.s(), name=name, expires=seconds)
    return celery
