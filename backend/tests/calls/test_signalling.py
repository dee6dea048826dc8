import pytest

from tests.calls.support import get_error
from tests.factories.pairs import create_block
from tests.factories.users import SubscriberFactory
from tests.support.concurrency import run_in_parallel

OFFER = {"type": "offer", "sdp": "v=0"}


def test_accept_tells_the_caller_and_the_other_devices(pair, connect_socket):
    second_device = connect_socket(pair.helper)

    pair.connect_call()

    for socket in (pair.family_socket, second_device):
        (event,) = socket.get_events("call.accept")
        assert event["call"]["status"] == "active"


def test_repeated_accept_is_announced_once(pair):
    pair.connect_call()

    assert pair.accept_call()["status"] == 200
    assert len(pair.family_socket.get_events("call.accept")) == 1


def test_caller_cannot_accept(pair):
    pair.send_invite()

    assert get_error(pair.accept_call(pair.family_socket)) == (409, "not_callee")


def test_one_of_two_simultaneous_accepts_wins(pair, connect_socket):
    second_device = connect_socket(pair.helper)
    pair.send_invite()

    replies = run_in_parallel(pair.accept_call, lambda: pair.accept_call(second_device))

    assert sorted(reply["status"] for reply in replies) == [200, 409]


@pytest.mark.parametrize(
    "signal",
    [
        OFFER,
        {"type": "candidate", "candidate": "candidate:1", "sdpMid": "0", "sdpMLineIndex": 0},
        {"type": "media_state", "isCameraOn": False, "isMuted": True},
        {"type": "restart_request"},
    ],
)
def test_signal_reaches_the_peer_unchanged(pair, signal):
    pair.connect_call()

    pair.send_signal(pair.helper_socket, signal)

    events = pair.family_socket.get_events("call.signal")
    assert events == [{"callId": pair.call_id, "signal": signal}]


def test_only_the_accepting_device_receives_signals(pair, connect_socket):
    second_device = connect_socket(pair.helper)
    pair.connect_call()

    pair.send_signal(pair.family_socket, OFFER)

    assert len(pair.helper_socket.get_events("call.signal")) == 1
    assert second_device.get_events("call.signal") == []


def test_signal_from_a_third_user_returns_404(pair, connect_socket):
    pair.connect_call()

    reply = pair.send_signal(connect_socket(SubscriberFactory()), OFFER)

    assert get_error(reply) == (404, "not_found")
    assert pair.helper_socket.get_events("call.signal") == []


@pytest.mark.parametrize("method_name", ["accept_call", "end_call", "send_heartbeat"])
def test_call_control_from_a_third_user_returns_404(pair, connect_socket, method_name):
    pair.send_invite()

    reply = getattr(pair, method_name)(connect_socket(SubscriberFactory()))

    assert get_error(reply) == (404, "not_found")


def test_signal_from_another_device_of_a_participant_returns_404(pair, connect_socket):
    pair.connect_call()

    assert get_error(pair.send_signal(connect_socket(pair.helper), OFFER)) == (404, "not_found")


def test_signal_before_accept_returns_404(pair):
    pair.send_invite()

    assert get_error(pair.send_signal(pair.family_socket, OFFER)) == (404, "not_found")


def test_signal_after_a_block_returns_403(pair):
    pair.connect_call()
    create_block(pair.helper, pair.family)

    assert get_error(pair.send_signal(pair.family_socket, OFFER)) == (403, "blocked")


def test_unknown_signal_type_returns_422(pair):
    pair.connect_call()

    assert get_error(pair.send_signal(pair.family_socket, {"type": "x"})) == (422, "invalid_input")


def test_app_that_connects_while_ringing_receives_the_invite(pair, connect_socket):
    pair.send_invite()
    late_device = connect_socket(pair.helper)

    late_device.emit("call.sync", {"callId": None})

    (event,) = late_device.get_events("call.invite")
    assert event["call"]["id"] == pair.call_id


def test_app_that_connects_after_the_ring_timeout_does_not_ring(clock, pair, connect_socket):
    pair.send_invite()
    clock.shift(30)
    late_device = connect_socket(pair.helper)

    late_device.emit("call.sync", {"callId": None})

    assert late_device.get_events("call.invite") == []
