from datetime import timedelta

import jwt
import time_machine

from tests.factories.users import FamilyFactory
from tests.support.clients import SocketClient
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.clock import get_current_time
from waijai.extensions import socketio
from waijai.models.auth_session import AuthSession


def test_request_without_token_returns_401(client):
    response = client.get("/me")

    assert response.status_code == 401
    assert response.json["error"]["code"] == "invalid_token"


def test_token_identifies_its_user(sign_in):
    family = FamilyFactory()

    assert sign_in(family).get("/me").json["id"] == str(family.id)


def test_token_signed_with_another_key_returns_401(client, create_token):
    create_token(FamilyFactory())
    token = jwt.encode(
        {"sid": str(fetch_one(AuthSession).id)}, jwt.Key.load("k" * 32, "HS256"), "HS256"
    )

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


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

    assert response.status_code == 403
    assert response.json["error"]["code"] == "account_suspended"


def test_socket_with_invalid_token_is_refused(app):
    assert not SocketClient(app, "invalid").is_connected()


def test_socket_accepts_the_token_in_the_auth_payload(app, create_token):
    socket = socketio.test_client(app, auth={"token": create_token(FamilyFactory())})

    assert socket.is_connected()
    socket.disconnect()


def test_sign_out_revokes_only_that_session(sign_in):
    family = FamilyFactory()
    phone, tablet = sign_in(family), sign_in(family)

    assert phone.delete("/auth/session").status_code == 204

    assert phone.get("/me").status_code == 401
    assert tablet.get("/me").status_code == 200


def test_periodic_job_deletes_only_expired_sessions(create_token, run_job):
    inactive_family, active_family = FamilyFactory(), FamilyFactory()
    with time_machine.travel(get_current_time() - timedelta(days=91)):
        create_token(inactive_family)
    create_token(active_family)

    run_job("delete_expired_credentials")

    assert [row.user_id for row in fetch_all(AuthSession)] == [active_family.id]
