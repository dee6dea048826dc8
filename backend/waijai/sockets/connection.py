from typing import Any

from flask import request, session
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room

from waijai.api.authorization import ALL_ROLES, read_bearer_token
from waijai.api.error_handlers import build_error_reply
from waijai.api.request_logging import log_request, start_request
from waijai.extensions import socketio
from waijai.services.sessions import attach_socket, authenticate_token


@socketio.on("connect")
def connect_socket(auth: Any = None) -> None:
    start_request()
    # Browsers cannot set a header on a WebSocket, so the token may be in the auth payload.
    token = read_bearer_token() or (str(auth.get("token")) if isinstance(auth, dict) else "")
    try:
        auth_session = authenticate_token(token, ALL_ROLES)
        attach_socket(auth_session, request.sid)  # type: ignore[attr-defined]
    except Exception as error:
        body, status = build_error_reply(error)
        log_request("SOCKET", "connect", status)
        raise SocketRefusedError("refused", {"status": status, "body": body}) from error
    session["token"] = token
    join_room(str(auth_session.user_id))
    join_room(str(auth_session.id))
    log_request("SOCKET", "connect", 200)
