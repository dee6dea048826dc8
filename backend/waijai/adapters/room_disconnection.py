"""A socket manager that ends the sockets of a closed room."""

from socketio import Manager


class RoomDisconnectingManager(Manager):  # type: ignore[misc]
    """As a later base class of a `PubSubManager`, it runs `close_room` on every server."""

    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _transport_id in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)
        super().close_room(room, namespace)
