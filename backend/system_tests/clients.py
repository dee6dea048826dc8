"""Clients of the cluster that behave as the app does."""

import contextlib
import re
from uuid import uuid4

import jwt
import requests

from system_tests.processes import wait_until
from system_tests.socket_client import SOCKET_ERRORS, SocketClient
from tests.factories.pairs import create_chat, save_record
from tests.factories.users import HelperFactory, SubscriberFactory
from tests.support.metrics import parse_metric
from waijai.models.auth_session import AuthSession

TIMEOUT_SECONDS = 30
RETRY_INTERVAL_SECONDS = 0.5


class HttpClient(requests.Session):
    def __init__(self, cluster, token=None, url=None):
        super().__init__()
        self.url = url or cluster.url
        self.token = token
        self.trust_env = False
        self.verify = cluster.certificate_path
        if token:
            self.headers["Authorization"] = f"Bearer {token}"

    def request(self, method, url, **options):
        return super().request(method, self.url + url, **{"timeout": TIMEOUT_SECONDS} | options)

    def fetch_json(self, method, path, **options):
        response = self.request(method, path, **options)
        assert response.ok, response.text
        return response.json()


def create_client(cluster, user, url=None):
    """Return a client with a new session, without the sign-in mail."""
    auth_session = save_record(AuthSession(user_id=user.id))
    key = jwt.Key.load(cluster.environment["SECRET_KEY"], "HS256")
    return HttpClient(cluster, jwt.encode({"sid": str(auth_session.id)}, key, "HS256"), url)


def fetch_metric(server_url, name, **labels):
    exposition_text = requests.get(f"{server_url}/metrics", timeout=TIMEOUT_SECONDS).text
    return parse_metric(exposition_text, name, **labels)


def read_sign_in_code(cluster, email):
    mail = [message for message in cluster.smtp.messages if message["To"] == email][-1]
    return re.search(r"\d{6}", mail.get_body().get_content())[0]


def sign_in_by_mail(cluster, email, role=None):
    client = HttpClient(cluster)
    client.post("/auth/email/request", json={"email": email}).raise_for_status()
    sign_up = role and {"role": role, "uiLang": "en", "chatLang": "en", "hasAcceptedTerms": True}
    body = {"email": email, "code": read_sign_in_code(cluster, email), "signUp": sign_up}
    return HttpClient(cluster, client.fetch_json("POST", "/auth/email/verify", json=body)["token"])


class ChatClient:
    """Retries each write with one client id, and catches up by sequence number."""

    def __init__(self, http_client, chat):
        self.http = http_client
        self.chat_id = str(chat.id)
        self.messages_by_number = {}
        self.acknowledged_messages = []
        self._socket = None

    def connect(self):
        self._socket = SocketClient(self.http, self._handle_event, TIMEOUT_SECONDS)

    def disconnect(self):
        if self._socket is not None:
            self._socket.close()
            self._socket = None

    def build_message(self, text):
        return {"chatId": self.chat_id, "clientId": str(uuid4()), "text": text}

    def emit_event(self, event_name, payload):
        if self._socket is None:
            self.connect()
        return self._socket.emit(event_name, payload)

    def emit_message(self, payload):
        return self.emit_event("message.send", payload)

    def send_message(self, text):
        payload = self.build_message(text)

        def attempt_send():
            try:
                acknowledgement = self.emit_message(payload)
            except SOCKET_ERRORS:
                self.disconnect()
                return None
            assert acknowledgement["status"] in (200, 429, 503), acknowledgement
            return acknowledgement["status"] == 200 and acknowledgement["body"]

        message = wait_until(attempt_send, interval_seconds=RETRY_INTERVAL_SECONDS)
        self.acknowledged_messages.append(message)

    def receive_message(self, sequence_number):
        """Return the message once it has arrived over the socket."""
        while sequence_number not in self.messages_by_number:
            self._socket.receive_event()
        return self.messages_by_number[sequence_number]

    def post_until_acknowledged(self, path, body):
        def attempt_post():
            with contextlib.suppress(requests.RequestException):
                response = self.http.post(path, json=body)
                assert response.status_code in (200, 502, 503, 504), response.text
                return response.ok
            return False

        wait_until(attempt_post, interval_seconds=RETRY_INTERVAL_SECONDS)

    def catch_up(self):
        has_more = True
        while has_more:
            highest_contiguous_number = 0
            while highest_contiguous_number + 1 in self.messages_by_number:
                highest_contiguous_number += 1
            page = self.http.fetch_json(
                "GET",
                f"/chats/{self.chat_id}/messages",
                params={"after": highest_contiguous_number},
            )
            for message in page["items"]:
                self._store_message(message)
            has_more = page["hasMore"]

    def _handle_event(self, event_name, payload):
        if event_name == "message.new":
            self._store_message(payload["message"])

    def _store_message(self, message):
        self.messages_by_number[message["sequenceNumber"]] = message


@contextlib.contextmanager
def connect_pair(cluster, family_url, helper_url):
    """Provide the connected chat clients of a new family and a new helper."""
    family, helper = SubscriberFactory(), HelperFactory()
    chat = create_chat(family, helper)
    clients = (
        ChatClient(create_client(cluster, family, family_url), chat),
        ChatClient(create_client(cluster, helper, helper_url), chat),
    )
    try:
        for client in clients:
            client.connect()
        yield clients
    finally:
        for client in clients:
            client.disconnect()


def assert_chat_works(sender, recipient):
    """A message is acknowledged at the first attempt, and arrives over the socket."""
    acknowledgement = sender.emit_message(sender.build_message("hello"))
    assert acknowledgement["status"] == 200
    assert recipient.receive_message(acknowledgement["body"]["sequenceNumber"])["text"] == "hello"
