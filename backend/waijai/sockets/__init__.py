"""Socket event handlers. Importing the package registers them with `socketio`."""

from waijai.sockets import calls, connection, messages  # noqa: F401
