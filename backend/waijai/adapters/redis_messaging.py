"""Background jobs and socket events between processes, over Redis."""

from urllib.parse import urlsplit

from celery import Celery
from socketio import RedisManager

from waijai.settings import REDIS_TIMEOUT_SECONDS


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.broker_transport_options = {
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        }

    def enqueue(self, job_name: str, arguments: tuple[str, ...]) -> None:
        self._celery.send_task(job_name, arguments, retry=False, ignore_result=True)


def create_socket_manager(redis_url: str) -> RedisManager:
    # Redis channels ignore the database index, so the channel name includes it.
    return RedisManager(
        redis_url,
        channel=f"waijai{urlsplit(redis_url).path}",
        redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
    )
