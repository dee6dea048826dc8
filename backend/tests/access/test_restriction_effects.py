"""What a block, a report, a suspension and a deletion change for the pair."""

import json
from functools import partial

import pytest

from tests.access.requests import SERVER_EVENT_NAMES, build_request, send_request
from tests.access.scenario import add_active_call, add_hire, add_recommendation, create_scenario
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_report
from tests.factories.reports import post_decision, post_report
from tests.factories.users import AdminFactory, FamilyFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one
from waijai.models.block import Block
from waijai.models.call_session import CallSession
from waijai.models.message import Message

PUBLISHING_OPERATION_NAMES = [
    "message.send", "send_message", "read", "call.signal", "call.heartbeat", "call.invite",
    "create_task", "update_task", "tick_task", "delete_task", "create_offer", "set_swipe",
]  # fmt: skip


@pytest.fixture
def scenario(app, connect_socket):
    return create_scenario(app, connect_socket, "family", add_hire, add_active_call)


@pytest.fixture
def restrict_family(scenario, sign_in):
    """Apply a restriction, through the API, that separates the family from the helper."""
    family, helper = scenario.family, scenario.helper
    restrictions = {
        "block": lambda: sign_in(helper).put(f"/blocks/{family.id}"),
        "report": lambda: post_report(sign_in(helper), family),
        "suspension": lambda: post_decision(
            sign_in(AdminFactory()),
            create_report(helper, family, is_hiding_target=False),
            "suspend",
        ),
        "deletion": lambda: sign_in(family).delete("/me"),
    }

    def apply_restriction(restriction):
        assert restrictions[restriction]().status_code == 204

    return apply_restriction


def get_all_events(socket):
    return {name: socket.get_events(name) for name in SERVER_EVENT_NAMES}


def send_publishing_operations(scenario, http_client, socket):
    for name in PUBLISHING_OPERATION_NAMES:
        request = build_request(name, scenario.values)
        if request.method is not None:
            send_request(http_client, request)
        elif socket.is_connected():
            send_request(socket, request)


def test_open_socket_receives_the_pairs_content_without_a_restriction(scenario, sign_in):
    family, socket = scenario.family, scenario.get_socket(scenario.helper)

    send_publishing_operations(scenario, sign_in(family), scenario.get_socket(family))

    received_names = {name for name, events in get_all_events(socket).items() if events}
    assert received_names >= {"message.new", "read", "call.signal", "task.updated", "push"}


@pytest.mark.parametrize("restriction", ["block", "report", "suspension", "deletion"])
def test_open_socket_receives_nothing_from_the_pair_after_a_restriction(
    scenario, sign_in, restrict_family, restriction
):
    family_client, socket = sign_in(scenario.family), scenario.get_socket(scenario.helper)
    restrict_family(restriction)
    earlier_events = get_all_events(socket)

    send_publishing_operations(scenario, family_client, scenario.get_socket(scenario.family))

    assert get_all_events(socket) == earlier_events


def test_blocked_users_open_socket_receives_nothing_from_the_blocker(scenario, sign_in):
    family_client, socket = sign_in(scenario.family), scenario.get_socket(scenario.helper)
    family_client.put(f"/blocks/{scenario.helper.id}")
    earlier_events = get_all_events(socket)

    send_publishing_operations(scenario, family_client, scenario.get_socket(scenario.family))

    assert get_all_events(socket) == earlier_events


@pytest.mark.parametrize("restriction", ["suspension", "deletion"])
def test_removed_users_socket_is_closed(scenario, restrict_family, restriction):
    restrict_family(restriction)

    assert not scenario.get_socket(scenario.family).is_connected()


@pytest.mark.parametrize("restriction", ["block", "report", "suspension", "deletion"])
def test_restriction_ends_the_live_call(scenario, restrict_family, restriction):
    restrict_family(restriction)

    assert fetch_one(CallSession).status == "ended"
    assert len(scenario.get_socket(scenario.helper).get_events("call.end")) == 1


def test_message_racing_a_block_is_stored_only_if_acknowledged(scenario, sign_in):
    body = build_message_body(scenario.chat, "Racing")

    send_response, _ = run_in_parallel(
        partial(sign_in(scenario.family).post, "/messages", json=body),
        partial(sign_in(scenario.helper).put, f"/blocks/{scenario.family.id}"),
    )

    assert len(fetch_all(Block)) == 1
    assert (send_response.status_code, len(fetch_all(Message, text="Racing"))) in [
        (200, 1),
        (403, 0),
    ]


def test_reports_racing_during_a_call_all_succeed(scenario, sign_in):
    reporters = [scenario.family, *FamilyFactory.create_batch(3)]

    responses = run_in_parallel(
        *(partial(post_report, sign_in(family), scenario.helper) for family in reporters)
    )

    assert [response.status_code for response in responses] == [204] * 4


def test_unblocking_replays_nothing(scenario, sign_in, restrict_family):
    socket = scenario.get_socket(scenario.helper)
    restrict_family("block")
    sign_in(scenario.family).post("/messages", json=build_message_body(scenario.chat, "Refused"))

    sign_in(scenario.helper).delete(f"/blocks/{scenario.family.id}")

    assert "Refused" not in json.dumps(get_all_events(socket))


def test_reported_user_is_not_told(scenario, sign_in, restrict_family):
    restrict_family("report")

    response = sign_in(scenario.family).post("/messages", json=build_message_body(scenario.chat))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("role", "path", "setups"),
    [
        ("family", "/feed", [add_recommendation]),
        ("family", "/recommendations", [add_recommendation]),
        ("family", "/shortlist", []),
        ("family", "/chats", []),
        ("family", "/notifications", []),
        ("helper", "/chats", []),
        ("helper", "/job-board", []),
    ],
)
def test_reported_user_is_unlisted_until_unhidden(app, connect_socket, sign_in, role, path, setups):
    scenario = create_scenario(app, connect_socket, role, *setups)
    client, target = sign_in(scenario.get_user(role)), scenario.get_other_user(role)

    post_report(client, target)
    hidden_listing = client.get(path).text
    client.delete(f"/hidden-users/{target.id}")
    restored_listing = client.get(path).text

    assert str(target.id) not in hidden_listing
    assert str(target.id) in restored_listing
