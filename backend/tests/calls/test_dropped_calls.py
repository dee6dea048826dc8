"""The recorded end of a call that times out after it connected."""

import pytest


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to("2027-01-11T03:00:00Z", tick=False)


def test_call_ends_at_the_silent_sides_last_heartbeat(pair, time_machine):
    pair.connect_call()
    pair.send_heartbeat(pair.family_socket, has_connected=True)
    time_machine.shift(10)
    pair.send_heartbeat(pair.helper_socket)
    time_machine.shift(15)
    pair.send_heartbeat(pair.family_socket)
    time_machine.shift(15)

    reply = pair.send_heartbeat(pair.family_socket)

    assert reply["body"]["endedAt"] == "2027-01-11T03:00:10Z"


def test_call_does_not_end_before_it_connected(pair, time_machine):
    pair.connect_call()
    time_machine.shift(4)
    pair.send_heartbeat(pair.family_socket, has_connected=True)
    time_machine.shift(30)

    reply = pair.send_heartbeat(pair.family_socket)

    assert reply["body"]["endedAt"] == "2027-01-11T03:00:04Z"
