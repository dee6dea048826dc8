"""A socket manager that ends the sockets of a closed room, and lets an event skip rooms."""

from contextlib import AbstractContextManager, nullcontext
from typing import Any

from socketio import Manager


class RoomDisconnectingManager(Manager):  # type: ignore[misc]
    """As a later base class of a `PubSubManager`, it runs on every server."""

    def emit(
        self, event: str, data: Any, namespace: str, skip_sid: Any = None, **options: Any
    ) -> None:
        """A list in `skip_sid` names rooms, since only their own server knows their sockets."""
        if isinstance(skip_sid, list) and skip_sid:
            skip_sid = [socket_id for socket_id, _ in self.get_participants(namespace, skip_sid)]
        super().emit(event, data, namespace, skip_sid=skip_sid, **options)

    def has_socket(self, socket_id: str) -> bool:
        """Unlike `is_connected`, this includes a socket whose connect handler is still running."""
        return bool(self.is_connected(socket_id, "/") or self.is_pre_connected(socket_id, "/"))

    def batch_publishes(self) -> AbstractContextManager[None]:
        """Return a block whose events reach the other servers together, when it ends."""
        return nullcontext()

    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _transport_id in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)
        super().close_room(room, namespace)
