"""A family and a helper with a chat and a socket each, for call tests."""

from dataclasses import dataclass, field
from uuid import uuid4

from tests.factories.pairs import create_chat
from tests.factories.users import HelperFactory, SubscriberFactory
from tests.support.clients import SocketClient
from waijai.models.chat import Chat
from waijai.models.user import User


@dataclass
class CallPair:
    family: User
    helper: User
    chat: Chat
    family_socket: SocketClient
    helper_socket: SocketClient
    call_id: str = field(default_factory=lambda: str(uuid4()))

    def send_invite(self, socket=None, call_id=None):
        payload = {"callId": call_id or self.call_id, "chatId": str(self.chat.id)}
        return (socket or self.family_socket).emit("call.invite", payload)

    def accept_call(self, socket=None):
        return (socket or self.helper_socket).emit("call.accept", {"callId": self.call_id})

    def connect_call(self):
        self.send_invite()
        self.accept_call()

    def end_call(self, socket, has_failed=False, has_connected=False):
        payload = {"callId": self.call_id, "hasFailed": has_failed, "hasConnected": has_connected}
        return socket.emit("call.end", payload)

    def send_heartbeat(self, socket, has_connected=False):
        return socket.emit(
            "call.heartbeat", {"callId": self.call_id, "hasConnected": has_connected}
        )

    def send_signal(self, socket, signal):
        return socket.emit("call.signal", {"callId": self.call_id, "signal": signal})


def create_call_pair(connect_socket, family=None, helper=None):
    family = family or SubscriberFactory()
    helper = helper or HelperFactory()
    chat = create_chat(family, helper)
    return CallPair(family, helper, chat, connect_socket(family), connect_socket(helper))


def get_outcome(call):
    return call["status"], call["endReason"]


def get_error(acknowledgement):
    return acknowledgement["status"], acknowledgement["body"]["error"]["code"]


def get_ended_outcomes(socket):
    return [get_outcome(event["call"]) for event in socket.get_events("call.end")]
