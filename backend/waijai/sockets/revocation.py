"""Ends this process's sockets of revoked sessions, if the order to end them was lost.

That order is published once, so a server misses it while Redis is unreachable.
"""

import logging
from functools import cache
from uuid import UUID

from flask import Flask

from waijai.extensions import socketio
from waijai.services.sessions import filter_active_session_ids

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 10

_session_ids_by_socket_id: dict[str, UUID] = {}


def watch_socket(app: Flask, socket_id: str, session_id: UUID) -> None:
    _session_ids_by_socket_id[socket_id] = session_id
    _start_periodic_check(app)


def disconnect_revoked_sockets() -> None:
    session_ids = dict(_session_ids_by_socket_id)
    if not session_ids:
        return
    active_session_ids = filter_active_session_ids(session_ids.values())
    for socket_id, session_id in session_ids.items():
        if session_id not in active_session_ids:
            socketio.server.disconnect(socket_id, ignore_queue=True)
        if not socketio.server.manager.is_connected(socket_id, "/"):
            del _session_ids_by_socket_id[socket_id]


@cache
def _start_periodic_check(app: Flask) -> None:
    socketio.start_background_task(_check_periodically, app)


def _check_periodically(app: Flask) -> None:
    while True:
        socketio.sleep(CHECK_INTERVAL_SECONDS)
        try:
            with app.app_context():
                disconnect_revoked_sockets()
        except Exception:
            logger.exception("the check for revoked sockets failed")
