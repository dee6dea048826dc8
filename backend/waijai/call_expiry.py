"""Ends expired calls from each server process, so that a busy job queue cannot delay them."""

import logging

from flask import Flask

from waijai.extensions import socketio
from waijai.services.calls import end_expired_calls

logger = logging.getLogger(__name__)

CALL_EXPIRY_INTERVAL_SECONDS = 1


def start_call_expiry(app: Flask) -> None:
    socketio.start_background_task(_expire_calls_forever, app)


def _expire_calls_forever(app: Flask) -> None:
    while True:
        socketio.sleep(CALL_EXPIRY_INTERVAL_SECONDS)
        try:
            with app.app_context():
                end_expired_calls()
        except Exception as error:
            logger.error("call expiry failed with %s", type(error).__name__)
