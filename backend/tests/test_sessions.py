from datetime import timedelta

import time_machine

from tests.factories.users import FamilyFactory
from tests.support.clients import SocketClient
from tests.support.database import update_record
from waijai.clock import get_current_time


def test_request_without_token_returns_401(client):
    response = client.get("/me")

    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_token")


def test_token_identifies_its_user(sign_in):
    family = FamilyFactory()

    assert sign_in(family).get("/me").json["id"] == str(family.id)


def test_session_expires_90_days_after_last_use(sign_in):
    client = sign_in(FamilyFactory())

    with time_machine.travel(get_current_time() + timedelta(days=90, seconds=1)):
        assert client.get("/me").status_code == 401


def test_use_extends_the_session(sign_in):
    client = sign_in(FamilyFactory())
    with time_machine.travel(get_current_time() + timedelta(days=80)):
        client.get("/me")

    with time_machine.travel(get_current_time() + timedelta(days=160)):
        assert client.get("/me").status_code == 200


def test_suspended_user_gets_403(sign_in):
    family = FamilyFactory()
    client = sign_in(family)
    update_record(family, status="suspended")

    response = client.get("/me")

    assert (response.status_code, response.json["error"]["code"]) == (403, "account_suspended")


def test_socket_with_invalid_token_is_refused(app):
    assert not SocketClient(app, "invalid").is_connected()
