"""A Socket.IO client that uses only the caller's thread.

python-socketio's client reads and writes one TLS connection from two threads. OpenSSL does not
support that, and the client then drops connections that the server kept.
"""

import json
import time
from itertools import count

import websocket

from system_tests.processes import DEFAULT_TIMEOUT_SECONDS

# The first digit is the Engine.IO packet type, and the second the Socket.IO packet type.
PING, PONG, CONNECT, EVENT, ACKNOWLEDGEMENT = "2", "3", "40", "42", "43"
CLOSING_PREFIXES = ("1", "41", "44")

SOCKET_ERRORS = (OSError, websocket.WebSocketException)


class SocketClient:
    """Connects on construction. Each method raises one of SOCKET_ERRORS on a lost connection."""

    def __init__(self, http_client, handle_event, timeout_seconds):
        self._handle_event = handle_event
        self._acknowledgement_ids = count()
        self._connection = websocket.create_connection(
            f"{http_client.url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket",
            timeout=timeout_seconds,
            sslopt={"ca_certs": http_client.verify},
            suppress_origin=True,
            skip_utf8_validation=True,
        )
        self._connection.send(CONNECT + json.dumps({"token": http_client.token}))
        self._receive_until(CONNECT)

    def emit(self, event_name, payload):
        """Send the event and return its acknowledgement."""
        acknowledgement_id = next(self._acknowledgement_ids)
        self._connection.send(f"{EVENT}{acknowledgement_id}{json.dumps([event_name, payload])}")
        return self._receive_until(f"{ACKNOWLEDGEMENT}{acknowledgement_id}")[0]

    def receive_event(self):
        self._receive_until(EVENT)

    def close(self):
        self._connection.shutdown()

    def _receive_until(self, prefix):
        """Handle packets up to the first one that starts with `prefix`, and return its data."""
        # The server's pings keep the read timeout from ending a wait for a lost reply.
        deadline = time.monotonic() + DEFAULT_TIMEOUT_SECONDS
        while True:
            assert time.monotonic() < deadline, f"the server sent no packet with {prefix=}"
            packet = self._connection.recv()
            if not packet or packet.startswith(CLOSING_PREFIXES):
                raise ConnectionError(f"the server closed the socket with {packet=}")
            if packet == PING:
                self._connection.send(PONG)
            if packet.startswith(EVENT):
                self._handle_event(*json.loads(packet.removeprefix(EVENT)))
            if packet.startswith(prefix):
                return json.loads(packet.removeprefix(prefix))
