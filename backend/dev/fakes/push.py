from typing import Any
from uuid import UUID

from waijai.adapters.socket_push import SocketPushGateway


class FakePushGateway(SocketPushGateway):
    """Records each push in memory, then sends it as production does."""

    def __init__(self) -> None:
        self.sent_pushes: list[tuple[UUID, dict[str, Any]]] = []

    def send(self, user_id: UUID, payload: dict[str, Any]) -> None:
        self.sent_pushes.append((user_id, payload))
        super().send(user_id, payload)
