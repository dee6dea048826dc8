"""A real SMTP server on loopback."""

import email
import email.policy
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.settings import DevSettings
from waijai.adapters.smtp_mailer import SmtpMailer


class Inbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"
        self.closes_before_reply = False
        self.quit_reply = "221 Bye"

    async def handle_DATA(self, server, _session, envelope):  # noqa: N802
        if self.reply.startswith("250"):
            self.messages.append(
                email.message_from_bytes(envelope.content, policy=email.policy.SMTP)
            )
        if self.closes_before_reply:
            server.transport.abort()
        return self.reply

    async def handle_QUIT(self, _server, _session, _envelope):  # noqa: N802
        return self.quit_reply


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(inbox, **options):
    """Run a server that delivers to `inbox`, and yield its port."""
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), **options)
    controller.start()
    yield controller.port
    controller.stop()


def create_mailer(port, security="none", **values):
    return SmtpMailer(
        DevSettings(smtp_host="127.0.0.1", smtp_port=port, smtp_security=security, **values)
    )
