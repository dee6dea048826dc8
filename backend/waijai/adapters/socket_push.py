"""`PushGateway` without a push vendor: it reaches only apps with an open socket."""

from typing import Any
from uuid import UUID

from waijai.extensions import socketio


class SocketPushGateway:
    def send(self, user_id: UUID, payload: dict[str, Any]) -> None:
        socketio.emit("push", payload, to=str(user_id))
