from typing import Any

from flask import current_app, request, session
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room

from waijai.api.app_versions import require_supported_app
from waijai.api.authorization import ALL_ROLES, read_bearer_token
from waijai.api.error_handlers import build_error_reply
from waijai.api.request_logging import log_request, start_request
from waijai.events import ADMINS_ROOM, FAMILIES_ROOM
from waijai.extensions import db, socketio
from waijai.services.accounts.sessions import authenticate_token
from waijai.sockets.presence import add_presence, delete_presence
from waijai.sockets.revocation import unwatch_socket, watch_socket


@socketio.on("connect")
def connect_socket(auth: Any = None) -> None:
    start_request()
    # Browsers cannot set a header on a WebSocket, so these values are in the auth payload.
    payload = {name: str(value) for name, value in auth.items()} if isinstance(auth, dict) else {}
    token = read_bearer_token() or payload.get("token", "")
    try:
        require_supported_app(payload.get("appVersion"))
        auth_session = authenticate_token(token, ALL_ROLES)
        join_room(str(auth_session.user_id))
        join_room(str(auth_session.id))
        if auth_session.user.role == "family":
            join_room(FAMILIES_ROOM)
        elif auth_session.user.role == "admin":
            join_room(ADMINS_ROOM)
        # A revocation that closed these rooms before the socket joined them has committed by now.
        db.session.expire_all()
        authenticate_token(token, ALL_ROLES)
    except Exception as error:
        body, status = build_error_reply(error)
        log_request("SOCKET", "connect", status)
        raise SocketRefusedError("refused", {"status": status, "body": body}) from error
    session["token"] = token
    app, socket_id = current_app._get_current_object(), request.sid  # type: ignore[attr-defined]
    watch_socket(app, socket_id, auth_session.id)
    add_presence(app, socket_id, auth_session.user_id)
    log_request("SOCKET", "connect", 200)


@socketio.on("disconnect")
def handle_disconnect(_reason: str) -> None:
    socket_id = request.sid  # type: ignore[attr-defined]
    unwatch_socket(socket_id)
    delete_presence(socket_id)
