"""Which actions push a notification to the other member of a pair, and under which toggle."""

import pytest

from tests.factories.hires import (
    build_offer_body,
    build_task_body,
    build_tick_body,
    create_signed_in_pair,
)
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_hire, create_offer
from tests.support.database import update_record

TOGGLES = ("notify_messages", "notify_tasks", "notify_matches")


def send_message(pair):
    pair.family_client.post("/messages", json=build_message_body(pair.chat))


def add_task(pair, client=None):
    path = f"/hires/{create_hire(pair.chat).id}/tasks"
    return (client or pair.family_client).post(path, json=build_task_body()).json


def edit_task(pair):
    task = add_task(pair, pair.helper_client)
    pair.family_client.put(f"/tasks/{task['id']}", json=task | {"notes": "Mild"})


def tick_task(pair):
    task = add_task(pair, pair.helper_client)
    pair.family_client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body())


def delete_task(pair):
    task = add_task(pair, pair.helper_client)
    pair.family_client.delete(f"/tasks/{task['id']}")


def like_helper(pair):
    pair.family_client.put(f"/swipes/{pair.helper.id}", json={"decision": "like"})


def send_offer(pair):
    pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=build_offer_body())


def decline_offer(pair):
    offer = create_offer(pair.chat, from_id=pair.helper.id)
    pair.family_client.post(f"/offers/{offer.id}/decline")


def accept_offer(pair):
    offer = create_offer(pair.chat, from_id=pair.helper.id)
    pair.family_client.post(f"/offers/{offer.id}/accept")


def end_hire(pair):
    pair.family_client.post(f"/hires/{create_hire(pair.chat).id}/end")


# `TRIGGERS` holds the family's action, the kind of the helper's push, and the toggle of that kind.
TRIGGERS = [
    (send_message, "message", "notify_messages"),
    (add_task, "task_added", "notify_tasks"),
    (edit_task, "task_edited", "notify_tasks"),
    (tick_task, "task_done", "notify_tasks"),
    (delete_task, "task_deleted", "notify_tasks"),
    (like_helper, "liked", "notify_matches"),
    (send_offer, "offer_received", "notify_matches"),
    (decline_offer, "offer_declined", "notify_matches"),
    (accept_offer, "hire_started", "notify_matches"),
    (end_hire, "hire_ended", "notify_matches"),
]


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


def list_pushed_kinds(adapters, user):
    return [
        payload["notification"]["kind"]
        for user_id, payload in adapters.push_gateway.sent_pushes
        if user_id == user.id
    ]


@pytest.mark.parametrize(("run_action", "expected_kind", "toggle"), TRIGGERS)
def test_action_is_pushed_if_only_its_toggle_is_on(
    adapters, pair, run_action, expected_kind, toggle
):
    update_record(pair.helper, **{name: name == toggle for name in TOGGLES})

    run_action(pair)

    assert list_pushed_kinds(adapters, pair.helper) == [expected_kind]
