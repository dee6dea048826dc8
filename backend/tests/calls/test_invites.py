from uuid import UUID, uuid4

import pytest
from pydantic import SecretStr

from tests.calls.support import create_call_pair, get_error, get_outcome
from tests.factories.pairs import create_block, create_report
from tests.factories.users import FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.models.call_session import CallSession
from waijai.models.subscription import Subscription


@pytest.fixture
def turn_settings(app):
    settings = app.extensions["settings"]
    settings.turn_urls = ["turn:turn.example.com:3478"]
    settings.turn_secret = SecretStr("turn-secret")


def test_invite_rings_every_device_of_the_callee(pair, connect_socket):
    second_device = connect_socket(pair.helper)

    pair.send_invite()

    for socket in (pair.helper_socket, second_device):
        (event,) = socket.get_events("call.invite")
        assert event["call"]["status"] == "ringing"
        assert event["caller"]["displayName"] == "Emma"


def test_helper_can_call_a_subscriber(pair):
    pair.send_invite(pair.helper_socket)

    assert len(pair.family_socket.get_events("call.invite")) == 1


def test_repeated_invite_rings_once(pair):
    pair.send_invite()

    assert pair.send_invite()["status"] == 200
    assert len(pair.helper_socket.get_events("call.invite")) == 1


def test_invite_with_the_id_of_another_call_returns_409(pair, connect_socket):
    pair.send_invite()

    reply = create_call_pair(connect_socket).send_invite(call_id=pair.call_id)

    assert get_error(reply) == (409, "call_id_taken")


def test_non_subscriber_gets_402(connect_socket):
    pair = create_call_pair(connect_socket, family=FamilyFactory())

    assert get_error(pair.send_invite()) == (402, "subscription_required")


def test_helper_calling_a_non_subscriber_is_told_unavailable(connect_socket):
    pair = create_call_pair(connect_socket, family=FamilyFactory())

    assert get_error(pair.send_invite(pair.helper_socket)) == (403, "user_unavailable")


def test_subscription_that_ends_while_ringing_prevents_accept(pair):
    pair.send_invite()
    update_record(fetch_one(Subscription), status="none")

    assert get_error(pair.accept_call()) == (403, "user_unavailable")


def test_block_prevents_calls(pair):
    create_block(pair.helper, pair.family)

    assert get_error(pair.send_invite()) == (403, "blocked")


def test_invite_to_the_chat_of_other_users_returns_404(pair, connect_socket):
    assert get_error(pair.send_invite(connect_socket(SubscriberFactory()))) == (404, "not_found")


def test_reported_caller_gets_status_ringing_but_does_not_reach_the_reporter(pair):
    create_report(pair.helper, pair.family)

    reply = pair.send_invite()

    assert reply["body"]["call"]["status"] == "ringing"
    assert pair.helper_socket.get_events("call.invite") == []


def test_reported_caller_does_not_make_the_reporter_busy(pair, connect_socket):
    create_report(pair.helper, pair.family)
    pair.send_invite()

    reply = create_call_pair(connect_socket, helper=pair.helper).send_invite()

    assert reply["body"]["call"]["status"] == "ringing"


def test_reporter_cannot_accept_the_hidden_call(pair):
    create_report(pair.helper, pair.family)
    pair.send_invite()

    assert get_error(pair.accept_call()) == (404, "not_found")


def test_callee_in_another_call_is_busy(pair, connect_socket):
    pair.connect_call()

    reply = create_call_pair(connect_socket, helper=pair.helper).send_invite()

    assert get_outcome(reply["body"]["call"]) == ("missed", "busy")
    assert pair.helper_socket.get_events("call.end") == []


def test_caller_in_another_call_gets_409(pair, connect_socket):
    pair.connect_call()

    reply = create_call_pair(connect_socket, family=pair.family).send_invite()

    assert get_error(reply) == (409, "already_in_call")


def test_second_of_two_crossing_invites_is_refused(pair):
    pair.send_invite()

    reply = pair.send_invite(pair.helper_socket, str(uuid4()))

    assert get_error(reply) == (409, "already_in_call")
    assert pair.accept_call()["body"]["call"]["status"] == "active"


def test_simultaneous_crossing_invites_create_one_call(pair):
    replies = run_in_parallel(
        pair.send_invite, lambda: pair.send_invite(pair.helper_socket, str(uuid4()))
    )

    assert sorted(reply["status"] for reply in replies) == [200, 409]
    assert len(fetch_all(CallSession)) == 1


def test_simultaneous_invites_to_one_helper_ring_once(connect_socket):
    helper = HelperFactory()
    pairs = [create_call_pair(connect_socket, helper=helper) for _ in range(3)]

    replies = run_in_parallel(*(pair.send_invite for pair in pairs))

    statuses = sorted(reply["body"]["call"]["status"] for reply in replies)
    assert statuses == ["missed", "missed", "ringing"]


@pytest.mark.usefixtures("clock")
def test_eleventh_invite_in_a_minute_returns_429(pair):
    for _ in range(10):
        pair.send_invite()
        pair.end_call(pair.family_socket)
        pair.call_id = str(uuid4())

    assert get_error(pair.send_invite()) == (429, "too_many_requests")


def test_call_has_no_ice_server_without_turn_settings(pair):
    assert pair.send_invite()["body"]["iceServers"] == []


@pytest.mark.usefixtures("clock", "turn_settings")
def test_turn_credential_is_an_hmac_that_expires_in_two_hours(connect_socket):
    family = SubscriberFactory(id=UUID(int=1))

    reply = create_call_pair(connect_socket, family=family).send_invite()

    assert reply["body"]["iceServers"] == [
        {
            "urls": ["turn:turn.example.com:3478"],
            "username": "1799578800:00000000-0000-0000-0000-000000000001",
            "credential": "ZjI13UiATzmR5x82noD/NA0hm2c=",
        }
    ]


@pytest.mark.usefixtures("turn_settings")
def test_ended_call_yields_no_turn_credential(pair):
    pair.send_invite()
    pair.end_call(pair.family_socket)

    assert pair.accept_call()["body"]["iceServers"] == []
