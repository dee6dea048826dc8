"""The background jobs, their schedule, and the Celery app that runs them."""

import logging
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

from celery import Celery, Task
from flask import Flask
from redis import RedisError

from waijai.context import get_adapters
from waijai.services.account_data.account_deletion import repeat_recent_erasures
from waijai.services.account_data.account_export import (
    build_pending_export,
    erase_expired_exports,
    resume_pending_exports,
)
from waijai.services.accounts.account_mails import send_due_account_mails
from waijai.services.accounts.email_codes import delete_expired_codes
from waijai.services.accounts.recoveries import delete_expired_recoveries
from waijai.services.accounts.sessions import delete_expired_sessions
from waijai.services.accounts.subscriptions import end_expired_grants, reverify_due_purchases
from waijai.services.calls.calls import end_expired_calls
from waijai.services.discovery.match_alerts import send_match_notifications
from waijai.services.hires.notices import end_hires_past_notice
from waijai.services.hires.payday_reminders import send_payday_reminders
from waijai.services.media.helper_media import erase_due_files
from waijai.services.notifications.notification_inbox import delete_notifications_past_retention
from waijai.services.notifications.notification_mails import send_due_notification_mails
from waijai.services.overview.overview import refresh_overview
from waijai.services.profiles.video_conversion import (
    convert_uploaded_video,
    enqueue_unclaimed_conversions,
)
from waijai.services.profiles.work_permits import send_permit_reminders
from waijai.services.safety.appeal_mails import send_due_appeal_mails
from waijai.services.safety.status_mails import send_due_status_mails
from waijai.services.translation.agreement_translations import translate_missing_notes
from waijai.services.translation.guide_translations import translate_missing_texts

logger = logging.getLogger(__name__)

# Short jobs stay on "celery", Celery's default queue.
QueueName = Literal["celery", "media", "translation"]


@dataclass(frozen=True)
class BackgroundJob:
    """`function` is idempotent and takes string arguments. `interval` makes the job periodic."""

    function: Callable[..., None]
    interval: timedelta | None = None
    queue: QueueName = "celery"


def convert_video(video_id: str) -> None:
    convert_uploaded_video(UUID(video_id))


def translate_guide(hire_id: str) -> None:
    translate_missing_texts(UUID(hire_id))


def translate_agreement(hire_id: str) -> None:
    translate_missing_notes(UUID(hire_id))


def build_account_export(export_id: str) -> None:
    build_pending_export(UUID(export_id))


def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()
    delete_expired_recoveries()


def refresh_subscriptions() -> None:
    end_expired_grants()
    reverify_due_purchases()


# `BACKGROUND_JOBS` is keyed by the name that `enqueue_job` takes.
BACKGROUND_JOBS = {
    "convert_video": BackgroundJob(convert_video, queue="media"),
    "build_account_export": BackgroundJob(build_account_export, queue="media"),
    "translate_guide": BackgroundJob(translate_guide, queue="translation"),
    "translate_agreement": BackgroundJob(translate_agreement, queue="translation"),
    "expire_calls": BackgroundJob(end_expired_calls, timedelta(seconds=5)),
    "enqueue_pending_conversions": BackgroundJob(
        enqueue_unclaimed_conversions, timedelta(minutes=1)
    ),
    "send_account_mails": BackgroundJob(send_due_account_mails, timedelta(minutes=1)),
    "send_status_mails": BackgroundJob(send_due_status_mails, timedelta(minutes=1)),
    "send_appeal_mails": BackgroundJob(send_due_appeal_mails, timedelta(minutes=1), "translation"),
    "send_notification_mails": BackgroundJob(send_due_notification_mails, timedelta(minutes=1)),
    "erase_deleted_accounts": BackgroundJob(repeat_recent_erasures, timedelta(minutes=10)),
    "resume_pending_exports": BackgroundJob(resume_pending_exports, timedelta(minutes=1)),
    "erase_expired_exports": BackgroundJob(erase_expired_exports, timedelta(minutes=10)),
    "erase_expired_media": BackgroundJob(erase_due_files, timedelta(minutes=10)),
    "delete_expired_credentials": BackgroundJob(delete_expired_credentials, timedelta(minutes=15)),
    "refresh_subscriptions": BackgroundJob(refresh_subscriptions, timedelta(hours=1)),
    "refresh_overview": BackgroundJob(refresh_overview, timedelta(minutes=10)),
    "send_permit_reminders": BackgroundJob(send_permit_reminders, timedelta(hours=1)),
    "send_match_notifications": BackgroundJob(send_match_notifications, timedelta(hours=1)),
    "end_hires_past_notice": BackgroundJob(end_hires_past_notice, timedelta(minutes=5)),
    "send_payday_reminders": BackgroundJob(send_payday_reminders, timedelta(minutes=15)),
    "delete_old_notifications": BackgroundJob(
        delete_notifications_past_retention, timedelta(days=1)
    ),
}
QUEUES_BY_JOB_NAME = {name: job.queue for name, job in BACKGROUND_JOBS.items()}


def create_celery(app: Flask) -> "Celery[Any]":
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: Any, **keyword_arguments: Any) -> None:
            with app.app_context():
                # A change made from now on needs another run. The marker also expires by itself.
                with suppress(RedisError):
                    get_adapters().job_queue.mark_started(self.name, arguments)
                try:
                    self.run(*arguments, **keyword_arguments)
                except Exception:
                    # Celery would log the exception's message, which may quote personal data.
                    logger.exception("job=%s failed", self.name)

    celery = Celery("waijai", broker=app.extensions["settings"].redis_url, task_cls=AppContextTask)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        # A worker that is started without --queues consumes all of these in turn.
        task_queues={queue: {"routing_key": queue} for queue in QUEUES_BY_JOB_NAME.values()},
        task_routes={name: {"queue": queue} for name, queue in QUEUES_BY_JOB_NAME.items()},
    )
    for name, job in BACKGROUND_JOBS.items():
        celery_task = celery.task(name=name)(job.function)
        if job.interval is not None:
            seconds = job.interval.total_seconds()
            celery.add_periodic_task(seconds, celery_task.s(), name=name, expires=seconds)
    return celery
