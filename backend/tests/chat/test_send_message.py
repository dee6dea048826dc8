from functools import partial
from threading import Barrier

import pytest
import time_machine
from sqlalchemy import event, select
from sqlalchemy.orm import Session

from tests.factories.messages import build_message_body
from tests.factories.pairs import create_block, create_chat, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import (
    LOCK_WAIT_TIMEOUT_SECONDS,
    run_in_parallel,
    run_with_row_contention,
)
from tests.support.database import fetch_all, fetch_one
from waijai.clock import get_current_time
from waijai.extensions import limiter
from waijai.models.chat import Chat
from waijai.models.message import Message
from waijai.models.notification import Notification


@pytest.fixture
def failing_commit():
    """Make the commit of a transaction that stored a message fail."""

    def raise_error(session):
        if session.scalar(select(Message.id)):
            raise RuntimeError("commit failed")

    event.listen(Session, "before_commit", raise_error)
    yield
    event.remove(Session, "before_commit", raise_error)


def test_message_reaches_recipient(connect_socket, family, helper, chat):
    helper_socket = connect_socket(helper)

    acknowledgement = connect_socket(family).emit("message.send", build_message_body(chat))

    assert helper_socket.get_events("message.new") == [{"message": acknowledgement["body"]}]


def test_message_reaches_senders_other_device(connect_socket, family, chat):
    other_device = connect_socket(family)

    connect_socket(family).emit("message.send", build_message_body(chat))

    assert len(other_device.get_events("message.new")) == 1


def test_message_notifies_recipient(connect_socket, family, helper, chat):
    connect_socket(family).emit("message.send", build_message_body(chat, "Good morning"))

    notification = fetch_one(Notification, user_id=helper.id, kind="message")
    assert notification.data == {"chatId": str(chat.id), "text": "Good morning"}


def test_resend_after_lost_acknowledgement_stores_and_counts_one_message(
    adapters, connect_socket, family, chat
):
    body = build_message_body(chat)
    lost_acknowledgement = connect_socket(family).emit("message.send", body)

    acknowledgement = connect_socket(family).emit("message.send", body)

    assert acknowledgement == lost_acknowledgement
    assert len(fetch_all(Message)) == 1
    assert fetch_one(Chat).unread_helper == 1
    assert len(adapters.push_gateway.sent_pushes) == 1


def test_concurrent_resends_store_one_message(sign_in, family, chat):
    body = build_message_body(chat)
    requests = [partial(sign_in(family).post, "/messages", json=body) for _ in range(4)]

    responses = run_with_row_contention(select(Chat), *requests)

    assert [response.json["sequenceNumber"] for response in responses] == [1, 1, 1, 1]
    assert fetch_one(Chat).unread_helper == 1


def test_concurrent_messages_get_consecutive_sequence_numbers(sign_in, family, helper, chat):
    requests = [
        partial(sign_in(sender).post, "/messages", json=build_message_body(chat))
        for sender in (family, helper, family, helper)
    ]

    responses = run_with_row_contention(select(Chat), *requests)

    assert sorted(response.json["sequenceNumber"] for response in responses) == [1, 2, 3, 4]


def test_resend_after_block_returns_stored_message(connect_socket, family, helper, chat):
    socket, body = connect_socket(family), build_message_body(chat)
    socket.emit("message.send", body)
    create_block(helper, family)

    assert socket.emit("message.send", body)["status"] == 200


def test_client_id_of_another_chat_returns_409(connect_socket, family, chat):
    socket, body = connect_socket(family), build_message_body(chat)
    socket.emit("message.send", body)
    other_chat = create_chat(family, HelperFactory())

    assert socket.emit("message.send", body | {"chatId": str(other_chat.id)})["status"] == 409


def test_one_client_id_in_two_chats_at_once_gives_one_409(sign_in, family, chat, monkeypatch):
    body = build_message_body(chat)
    other_body = body | {"chatId": str(create_chat(family, HelperFactory()).id)}
    # The rate limiter holds both requests between their lookup of the client id and their insert.
    barrier = Barrier(2, timeout=LOCK_WAIT_TIMEOUT_SECONDS)
    monkeypatch.setattr(limiter.limiter, "hit", lambda *_arguments: barrier.wait() >= 0)

    responses = run_in_parallel(
        partial(sign_in(family).post, "/messages", json=body),
        partial(sign_in(family).post, "/messages", json=other_body),
    )

    errors = [get_error(response) for response in responses if response.status_code >= 400]
    assert errors == [(409, "client_id_reused")]


@pytest.mark.usefixtures("failing_commit")
def test_rolled_back_message_emits_nothing(adapters, connect_socket, family, helper, chat):
    helper_socket = connect_socket(helper)

    acknowledgement = connect_socket(family).emit("message.send", build_message_body(chat))

    assert acknowledgement["status"] == 500
    assert fetch_all(Message) == []
    assert helper_socket.get_events("message.new") == []
    assert adapters.push_gateway.sent_pushes == []


def test_blocked_sender_gets_403(connect_socket, family, helper, chat):
    create_block(helper, family)

    acknowledgement = connect_socket(family).emit("message.send", build_message_body(chat))

    assert acknowledgement["status"] == 403
    assert acknowledgement["body"]["error"]["code"] == "blocked"


def test_message_to_a_suspended_user_returns_403(sign_in, family):
    chat = create_chat(family, HelperFactory(status="suspended"))

    response = sign_in(family).post("/messages", json=build_message_body(chat))

    assert get_error(response) == (403, "user_unavailable")


def test_reported_sender_is_not_told_and_reaches_no_one(connect_socket, family, helper, chat):
    create_report(family, helper)
    family_socket = connect_socket(family)

    acknowledgement = connect_socket(helper).emit("message.send", build_message_body(chat))

    assert acknowledgement["status"] == 200
    assert family_socket.get_events("message.new") == []


def test_non_member_gets_404(connect_socket, chat):
    socket = connect_socket(HelperFactory())

    assert socket.emit("message.send", build_message_body(chat))["status"] == 404


@pytest.mark.parametrize(("role", "expected_status"), [("family", 402), ("helper", 200)])
def test_paywall_applies_only_to_family(connect_socket, helper, role, expected_status):
    users = {"family": FamilyFactory(profile__free_views_used=5), "helper": helper}
    body = build_message_body(create_chat(users["family"], helper))

    assert connect_socket(users[role]).emit("message.send", body)["status"] == expected_status


def test_message_121_in_a_minute_returns_429(connect_socket, family, chat):
    socket = connect_socket(family)

    with time_machine.travel(get_current_time(), tick=False):
        replies = [socket.emit("message.send", build_message_body(chat)) for _ in range(121)]

    assert [reply["status"] for reply in replies[-2:]] == [200, 429]
