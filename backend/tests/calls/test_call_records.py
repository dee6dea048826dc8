"""A call's record says only what happened."""

import pytest

from tests.calls.support import create_call_pair
from tests.factories.users import FamilyFactory
from tests.support.database import fetch_all
from waijai.models.call_participant import CallParticipant
from waijai.models.call_session import CallSession


def test_answered_call_without_media_has_no_connection_time(pair):
    pair.connect_call()
    pair.send_heartbeat(pair.family_socket)

    reply = pair.end_call(pair.family_socket, has_failed=True)

    assert reply["body"]["connectedAt"] is None


def test_first_report_of_media_sets_the_connection_time(pair, time_machine):
    time_machine.move_to("2027-01-11T03:00:00Z", tick=False)
    pair.connect_call()
    time_machine.shift(4)
    pair.send_heartbeat(pair.family_socket, has_connected=True)
    time_machine.shift(5)

    reply = pair.send_heartbeat(pair.helper_socket, has_connected=True)

    assert reply["body"]["connectedAt"] == "2027-01-11T03:00:04Z"


def test_hang_up_makes_up_for_a_lost_report_of_media(pair):
    pair.connect_call()

    reply = pair.end_call(pair.family_socket, has_connected=True)

    assert reply["body"]["connectedAt"] is not None


def test_ringing_call_cannot_be_reported_as_connected(pair):
    pair.send_invite()

    reply = pair.send_heartbeat(pair.family_socket, has_connected=True)

    assert reply["body"]["connectedAt"] is None


class TestHelperCallsFamilyWithoutSubscription:
    @pytest.fixture
    def pair(self, connect_socket):
        pair = create_call_pair(connect_socket, family=FamilyFactory())
        pair.send_invite(pair.helper_socket)
        return pair

    def test_family_gets_a_missed_call_row(self, pair):
        (event,) = pair.family_socket.get_events("message.new")

        assert event["message"]["call"]["status"] == "missed"

    def test_family_is_notified(self, pair):
        (event,) = pair.family_socket.get_events("push")

        assert event["notification"]["kind"] == "missed_call"

    def test_family_does_not_ring(self, pair):
        assert pair.family_socket.get_events("call.invite") == []

    @pytest.mark.usefixtures("pair")
    def test_nobody_is_left_in_a_call(self):
        assert fetch_all(CallParticipant) == []

    def test_retry_adds_no_second_call(self, pair):
        pair.send_invite(pair.helper_socket)

        assert len(fetch_all(CallSession)) == 1
