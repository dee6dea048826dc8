"""Keeps this process's sockets in the `PresenceRegistry`."""

from functools import cache
from uuid import UUID

from flask import Flask

from waijai.api.periodic_checks import start_periodic_check
from waijai.context import get_adapters
from waijai.extensions import socketio

RENEWAL_INTERVAL_SECONDS = 20

_user_ids_by_socket_id: dict[str, UUID] = {}


def add_presence(app: Flask, socket_id: str, user_id: UUID) -> None:
    _user_ids_by_socket_id[socket_id] = user_id
    get_adapters().presence.add_sockets({socket_id: user_id})
    _start_renewal_once(app)


def delete_presence(socket_id: str) -> None:
    if user_id := _user_ids_by_socket_id.pop(socket_id, None):
        get_adapters().presence.delete_socket(socket_id, user_id)


def renew_presence() -> None:
    # A socket that closes during its connect handler gets no later disconnect event.
    for socket_id in list(_user_ids_by_socket_id):
        if not socketio.server.manager.has_socket(socket_id):
            delete_presence(socket_id)
    get_adapters().presence.add_sockets(dict(_user_ids_by_socket_id))


@cache
def _start_renewal_once(app: Flask) -> None:
    start_periodic_check(app, renew_presence, RENEWAL_INTERVAL_SECONDS)
