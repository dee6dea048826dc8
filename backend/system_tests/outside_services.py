"""A mail server and a model server on loopback, which a test can make hang."""

import asyncio
import json
import threading
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from pytest_httpserver import HTTPServer
from werkzeug import Response

TRANSLATED_TEXT = "คำแปล"


class ReplyGate:
    def __init__(self):
        self.held_request_count = 0
        self._is_open = threading.Event()
        self._is_open.set()

    @contextmanager
    def hang(self):
        """Accept requests, but reply to none until the block ends."""
        self.held_request_count = 0
        self._is_open.clear()
        try:
            yield
        finally:
            self._is_open.set()

    def wait_until_open(self):
        self.held_request_count += 1
        self._is_open.wait()


class MailServer(ReplyGate):
    def __init__(self, port):
        super().__init__()
        self.messages = []
        self.server = Controller(self, hostname="127.0.0.1", port=port)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        await asyncio.to_thread(self.wait_until_open)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


class ModelServer(ReplyGate):
    """Replies to every chat completion with TRANSLATED_TEXT."""

    def __init__(self, port):
        super().__init__()
        self.server = HTTPServer("127.0.0.1", port, threaded=True)
        self.server.expect_request("/v1/chat/completions").respond_with_handler(self._build_reply)

    def _build_reply(self, _request):
        self.wait_until_open()
        choice = {"message": {"content": TRANSLATED_TEXT}, "finish_reason": "stop"}
        return Response(json.dumps({"choices": [choice]}), content_type="application/json")
