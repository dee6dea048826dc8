from tests.calls.support import get_outcome
from tests.factories.pairs import create_report
from tests.factories.users import HelperFactory
from tests.support.presence import MemoryPresenceRegistry
from waijai.sockets import connection
from waijai.sockets.presence import renew_presence


def test_call_to_a_disconnected_callee_ends_at_once(pair):
    pair.helper_socket.disconnect()

    acknowledgement = pair.send_invite()

    assert get_outcome(acknowledgement["body"]["call"]) == ("missed", "unreachable")


def test_disconnected_callee_gets_a_missed_call(pair, sign_in):
    pair.helper_socket.disconnect()

    pair.send_invite()

    items = sign_in(pair.helper).get("/notifications").json["items"]
    assert [item["kind"] for item in items] == ["missed_call"]


def test_callee_with_a_second_connected_device_rings(pair, connect_socket):
    connect_socket(pair.helper)
    pair.helper_socket.disconnect()

    acknowledgement = pair.send_invite()

    assert acknowledgement["body"]["call"]["status"] == "ringing"


def test_reported_caller_gets_the_same_outcome(pair):
    create_report(pair.helper, pair.family)
    pair.helper_socket.disconnect()

    acknowledgement = pair.send_invite()

    assert get_outcome(acknowledgement["body"]["call"]) == ("missed", "unreachable")


def test_renewal_restores_a_registry_that_lost_its_data(app, pair, replace_adapters):
    replace_adapters(presence=MemoryPresenceRegistry())

    with app.app_context():
        renew_presence()

    assert pair.send_invite()["body"]["call"]["status"] == "ringing"


def test_renewal_during_the_connect_handler_keeps_the_socket(adapters, connect_socket, monkeypatch):
    helper = HelperFactory()
    # The handler logs its request last, so this runs the renewal before the handler returns.
    monkeypatch.setattr(connection, "log_request", lambda *_arguments: renew_presence())

    connect_socket(helper)

    assert adapters.presence.is_connected(helper.id)
