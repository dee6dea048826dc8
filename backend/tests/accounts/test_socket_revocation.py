import pytest
from sqlalchemy import delete

from tests.factories.users import HelperFactory
from tests.support.clients import SocketClient
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_one, session, update_record
from waijai.extensions import db
from waijai.models.auth_session import AuthSession
from waijai.models.user import User
from waijai.services.accounts.sessions import authenticate_token
from waijai.services.safety.suspensions import suspend_user
from waijai.sockets import connection
from waijai.sockets.revocation import disconnect_revoked_sockets


@pytest.fixture
def helper():
    return HelperFactory()


@pytest.fixture
def token(create_token, helper):
    return create_token(helper)


@pytest.fixture(params=["sign-out", "suspension", "deletion"])
def revoke_access(request, app, client, helper, token):
    def revoke_token():
        if request.param == "suspension":
            with app.app_context():
                suspend_user(db.session.get_one(User, helper.id), None)
                db.session.commit()
        else:
            path = "/auth/session" if request.param == "sign-out" else "/me"
            client.delete(path, headers={"Authorization": f"Bearer {token}"})

    return revoke_token


def test_revocation_ends_every_socket_of_the_session(app, token, revoke_access):
    sockets = [SocketClient(app, token) for _ in range(3)]

    revoke_access()

    assert [socket.is_connected() for socket in sockets] == [False, False, False]


def test_socket_that_connects_during_the_revocation_is_refused(
    app, token, revoke_access, monkeypatch
):
    def authenticate_then_revoke(*arguments):
        monkeypatch.setattr(connection, "authenticate_token", authenticate_token)
        auth_session = authenticate_token(*arguments)
        run_in_parallel(revoke_access)
        return auth_session

    monkeypatch.setattr(connection, "authenticate_token", authenticate_then_revoke)

    assert not SocketClient(app, token).is_connected()


def test_sign_out_keeps_the_socket_of_another_session(sign_in, connect_socket, helper):
    socket = connect_socket(helper)

    sign_in(helper).delete("/auth/session")

    assert socket.is_connected()


@pytest.mark.parametrize(
    ("revoke_silently", "is_connected"),
    [
        pytest.param(lambda: session.execute(delete(AuthSession)), False, id="sign-out"),
        pytest.param(
            lambda: update_record(fetch_one(User), status="suspended"), False, id="suspension"
        ),
        pytest.param(lambda: None, True, id="none"),
    ],
)
def test_periodic_check_ends_a_socket_whose_revocation_was_not_published(
    app, connect_socket, helper, revoke_silently, is_connected
):
    socket = connect_socket(helper)
    revoke_silently()

    with app.app_context():
        disconnect_revoked_sockets()

    assert socket.is_connected() == is_connected
