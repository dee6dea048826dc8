import pytest

from tests.calls.support import create_call_pair, get_ended_outcomes, get_error, get_outcome
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one
from waijai.extensions import db
from waijai.models.call_participant import CallParticipant
from waijai.models.call_session import CallSession
from waijai.models.chat import Chat
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.services.calls.calls import end_chat_calls, end_user_calls

pytestmark = pytest.mark.usefixtures("clock")


def test_hang_up_ends_the_call_for_the_peer(pair):
    pair.connect_call()

    pair.end_call(pair.helper_socket)

    assert get_ended_outcomes(pair.family_socket) == [("ended", None)]


def test_callee_declines(pair):
    pair.send_invite()

    pair.end_call(pair.helper_socket)

    assert get_ended_outcomes(pair.family_socket) == [("ended", "declined")]


def test_caller_cancels(pair):
    pair.send_invite()

    pair.end_call(pair.family_socket)

    assert get_ended_outcomes(pair.helper_socket) == [("missed", "cancelled")]


def test_media_failure_is_recorded(pair):
    pair.connect_call()

    reply = pair.end_call(pair.family_socket, has_failed=True)

    assert get_outcome(reply["body"]) == ("ended", "failed")


def test_other_device_cannot_decline_an_accepted_call(pair, connect_socket):
    pair.connect_call()

    assert get_error(pair.end_call(connect_socket(pair.helper))) == (409, "call_on_other_device")


def test_simultaneous_hang_ups_leave_one_chat_row(pair):
    pair.connect_call()

    run_in_parallel(
        lambda: pair.end_call(pair.family_socket), lambda: pair.end_call(pair.helper_socket)
    )

    assert [(row.kind, row.sender_id) for row in fetch_all(Message)] == [("call", pair.family.id)]


def test_call_still_rings_after_29_seconds(pair, clock, run_job):
    pair.send_invite()
    clock.shift(29)

    run_job("expire_calls")

    assert fetch_one(CallSession).status == "ringing"


def test_call_is_missed_after_30_seconds(pair, clock, run_job):
    pair.send_invite()
    clock.shift(30)

    run_job("expire_calls")

    assert get_ended_outcomes(pair.family_socket) == [("missed", None)]
    assert get_ended_outcomes(pair.helper_socket) == [("missed", None)]


def test_heartbeat_applies_the_ring_timeout_without_the_job(pair, clock):
    pair.send_invite()
    clock.shift(30)

    assert get_outcome(pair.send_heartbeat(pair.family_socket)["body"]) == ("missed", None)


def test_missed_call_notifies_the_callee_and_leaves_a_chat_row(pair, clock, run_job):
    pair.send_invite()
    clock.shift(30)

    run_job("expire_calls")

    (push,) = pair.helper_socket.get_events("push")
    (event,) = pair.helper_socket.get_events("message.new")
    assert push["notification"]["kind"] == "missed_call"
    assert event["message"]["call"]["status"] == "missed"


def test_answered_call_creates_no_notification(pair):
    pair.connect_call()

    pair.end_call(pair.family_socket)

    assert fetch_all(Notification) == []


def test_answered_call_is_not_unread(pair):
    pair.connect_call()

    pair.end_call(pair.family_socket)

    assert fetch_one(Chat).unread_helper == 0


def test_missed_call_is_unread(pair):
    pair.send_invite()

    pair.end_call(pair.family_socket)

    assert fetch_one(Chat).unread_helper == 1


def test_accept_after_the_ring_timeout_finds_the_call_missed(pair, clock):
    pair.send_invite()
    clock.shift(30)

    assert pair.accept_call()["body"]["call"]["status"] == "missed"


def test_accept_just_before_the_ring_timeout_keeps_the_call_active(pair, clock, run_job):
    pair.send_invite()
    clock.shift(29)
    pair.accept_call()
    clock.shift(2)

    run_job("expire_calls")

    assert fetch_one(CallSession).status == "active"


def test_accept_racing_the_timeout_has_one_outcome(pair, clock, run_job):
    pair.send_invite()
    clock.shift(29)

    def expire_call():
        clock.shift(1)
        run_job("expire_calls")

    reply, _ = run_in_parallel(pair.accept_call, expire_call)

    outcome = (
        reply["body"]["call"]["status"],
        fetch_one(CallSession).status,
        len(fetch_all(Message)),
    )
    assert outcome in [("active", "active", 0), ("missed", "missed", 1)]


def test_heartbeats_keep_the_call_active(pair, clock, run_job):
    pair.connect_call()
    clock.shift(20)
    pair.send_heartbeat(pair.family_socket)
    pair.send_heartbeat(pair.helper_socket)
    clock.shift(20)

    run_job("expire_calls")

    assert fetch_one(CallSession).status == "active"


def test_call_fails_when_one_app_stops_its_heartbeat(pair, clock):
    pair.connect_call()
    clock.shift(20)
    pair.send_heartbeat(pair.family_socket)
    clock.shift(10)

    assert get_outcome(pair.send_heartbeat(pair.family_socket)["body"]) == ("ended", "failed")


def test_call_without_heartbeats_releases_both_users(pair, clock, connect_socket):
    pair.connect_call()
    pair.family_socket.disconnect()
    pair.helper_socket.disconnect()
    clock.shift(30)

    call_to_helper = create_call_pair(connect_socket, helper=pair.helper).send_invite()
    call_from_family = create_call_pair(connect_socket, family=pair.family).send_invite()

    assert call_to_helper["body"]["call"]["status"] == "ringing"
    assert call_from_family["body"]["call"]["status"] == "ringing"


def test_restarted_app_ends_the_call_that_it_lost(pair):
    pair.connect_call()

    pair.helper_socket.emit("call.sync", {"callId": None})

    assert get_ended_outcomes(pair.family_socket) == [("ended", "failed")]


def test_reconnected_app_keeps_its_call(pair):
    pair.connect_call()

    pair.helper_socket.emit("call.sync", {"callId": pair.call_id})

    assert fetch_one(CallSession).status == "active"


def test_connect_of_another_device_keeps_the_call(pair, connect_socket):
    pair.connect_call()

    connect_socket(pair.helper).emit("call.sync", {"callId": None})

    assert fetch_one(CallSession).status == "active"


def test_end_user_calls_releases_both_users(app, pair):
    pair.connect_call()

    with app.app_context():
        end_user_calls(pair.helper.id)
        db.session.commit()

    assert get_ended_outcomes(pair.family_socket) == [("ended", None)]
    assert fetch_all(CallParticipant) == []


def test_end_user_calls_keeps_the_outcome_of_an_expired_call(app, pair, clock):
    pair.send_invite()
    clock.shift(30)

    with app.app_context():
        end_user_calls(pair.helper.id)
        db.session.commit()

    assert get_ended_outcomes(pair.family_socket) == [("missed", None)]


def test_end_chat_calls_stops_the_ringing(app, pair):
    pair.send_invite()

    with app.app_context():
        end_chat_calls(pair.chat)
        db.session.commit()

    assert get_ended_outcomes(pair.helper_socket) == [("ended", "cancelled")]
