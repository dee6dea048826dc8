"""A paywalled family learns that something came, and gets its text by no route."""

import json

import pytest

from tests.access.requests import SERVER_EVENT_NAMES
from tests.factories.hires import (
    build_offer_body,
    build_task_body,
    create_signed_in_pair,
    revoke_entitlement,
)
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_hire, create_offer
from tests.support.database import fetch_one, update_record
from waijai.models.subscription import Subscription

TEXT = "Call me on 0800000000"


@pytest.fixture
def pair(sign_in):
    pair = create_signed_in_pair(sign_in)
    revoke_entitlement(pair.family)
    return pair


def send_message(pair):
    return pair.helper_client.post("/messages", json=build_message_body(pair.chat, TEXT))


def send_counter_offer(pair):
    path = f"/offers/{create_offer(pair.chat).id}/counter"
    return pair.helper_client.post(path, json=build_offer_body(notes=TEXT))


def add_task(pair):
    path = f"/hires/{create_hire(pair.chat).id}/tasks"
    return pair.helper_client.post(path, json=build_task_body(title=TEXT))


WRITES = [send_message, send_counter_offer, add_task]


@pytest.mark.parametrize("write_text", WRITES)
def test_no_event_or_push_has_the_text(pair, connect_socket, write_text):
    socket = connect_socket(pair.family)

    assert TEXT in write_text(pair).text

    assert TEXT not in json.dumps([socket.get_events(name) for name in SERVER_EVENT_NAMES])


@pytest.mark.parametrize("path", ["/chats", "/chats/{chat_id}", "/notifications"])
@pytest.mark.parametrize("write_text", WRITES)
def test_no_free_read_has_the_text(pair, write_text, path):
    write_text(pair)

    response = pair.family_client.get(path.format(chat_id=pair.chat.id))

    assert response.status_code == 200
    assert TEXT not in response.text


def test_socket_learns_that_the_chat_changed(pair, connect_socket):
    socket = connect_socket(pair.family)

    send_message(pair)

    assert socket.get_events("chat.updated") == [{"chatId": str(pair.chat.id)}]


def test_chat_list_says_that_a_message_came(pair):
    send_message(pair)

    (chat,) = pair.family_client.get("/chats").json["items"]

    assert chat["unreadCount"] == 1
    assert chat["isLastMessageWithheld"] is True


def test_inbox_has_the_text_after_subscribing(pair):
    send_message(pair)
    update_record(fetch_one(Subscription, family_id=pair.family.id), status="active")

    (notification,) = pair.family_client.get("/notifications").json["items"]

    assert notification["data"]["text"] == TEXT
