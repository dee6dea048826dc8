from typing import Any

from flask import current_app, request, session
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room

from waijai.api.authorization import ALL_ROLES, read_bearer_token
from waijai.api.error_handlers import build_error_reply
from waijai.api.request_logging import log_request, start_request
from waijai.events import FAMILIES_ROOM
from waijai.extensions import db, socketio
from waijai.services.accounts.sessions import authenticate_token
from waijai.sockets.revocation import unwatch_socket, watch_socket


@socketio.on("connect")
def connect_socket(auth: Any = None) -> None:
    start_request()
    # Browsers cannot set a header on a WebSocket, so the token may be in the auth payload.
    token = read_bearer_token() or (str(auth.get("token")) if isinstance(auth, dict) else "")
    try:
        auth_session = authenticate_token(token, ALL_ROLES)
        join_room(str(auth_session.user_id))
        join_room(str(auth_session.id))
        if auth_session.user.role == "family":
            join_room(FAMILIES_ROOM)
        # A revocation that closed these rooms before the socket joined them has committed by now.
        db.session.expire_all()
        authenticate_token(token, ALL_ROLES)
    except Exception as error:
        body, status = build_error_reply(error)
        log_request("SOCKET", "connect", status)
        raise SocketRefusedError("refused", {"status": status, "body": body}) from error
    session["token"] = token
    watch_socket(current_app._get_current_object(), request.sid, auth_session.id)  # type: ignore[attr-defined]
    log_request("SOCKET", "connect", 200)


@socketio.on("disconnect")
def handle_disconnect(_reason: str) -> None:
    unwatch_socket(request.sid)  # type: ignore[attr-defined]
