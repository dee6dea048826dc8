"""Ends this process's sockets of revoked sessions, if the order to end them was lost.

That order is published once, so a server misses it while Redis is unreachable.
"""

from functools import cache
from uuid import UUID

from flask import Flask

from waijai.api.periodic_checks import start_periodic_check
from waijai.extensions import socketio
from waijai.metrics import OPEN_SOCKETS
from waijai.services.accounts.sessions import filter_active_session_ids

CHECK_INTERVAL_SECONDS = 10

_session_ids_by_socket_id: dict[str, UUID] = {}


def watch_socket(app: Flask, socket_id: str, session_id: UUID) -> None:
    _session_ids_by_socket_id[socket_id] = session_id
    OPEN_SOCKETS.set(len(_session_ids_by_socket_id))
    _start_check_once(app)


def unwatch_socket(socket_id: str) -> None:
    _session_ids_by_socket_id.pop(socket_id, None)
    OPEN_SOCKETS.set(len(_session_ids_by_socket_id))


def disconnect_revoked_sockets() -> None:
    session_ids = dict(_session_ids_by_socket_id)
    if not session_ids:
        return
    active_session_ids = filter_active_session_ids(session_ids.values())
    for socket_id, session_id in session_ids.items():
        if session_id not in active_session_ids:
            socketio.server.disconnect(socket_id, ignore_queue=True)
        if not socketio.server.manager.has_socket(socket_id):
            unwatch_socket(socket_id)


@cache
def _start_check_once(app: Flask) -> None:
    start_periodic_check(app, disconnect_revoked_sockets, CHECK_INTERVAL_SECONDS)
