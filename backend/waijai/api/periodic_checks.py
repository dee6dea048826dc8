"""Periodic work inside a server process, which needs neither Redis nor a worker."""

import logging
from collections.abc import Callable

from flask import Flask

from waijai.extensions import socketio

logger = logging.getLogger(__name__)


def start_periodic_check(app: Flask, check: Callable[[], None], interval_seconds: float) -> None:
    def repeat_check() -> None:
        while True:
            socketio.sleep(interval_seconds)
            try:
                with app.app_context():
                    check()
            except Exception:
                logger.exception("check=%s failed", check.__name__)

    socketio.start_background_task(repeat_check)
