import pytest

from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from waijai.extensions import socketio

AXIOS_ACCEPT = "application/json, text/plain, */*"
PHONE_USER_AGENTS = ["okhttp/4.12.0", "Waijai/1 CFNetwork/3826.500.131 Darwin/24.5.0"]


@pytest.fixture
def require_version(app):
    def require(version):
        app.extensions["settings"].min_app_version = version

    return require


@pytest.fixture
def helper_client(sign_in):
    return sign_in(HelperFactory())


@pytest.mark.parametrize(
    ("version", "expected_status"),
    [("1.9.9", 426), ("1.10.0", 200), ("2.0.0", 200), ("", 426), ("2", 426), ("9" * 5000, 426)],
)
def test_version_is_compared_numerically(require_version, helper_client, version, expected_status):
    require_version("1.10.0")

    response = helper_client.get("/me", headers={"X-App-Version": version})

    assert response.status_code == expected_status


def test_outdated_app_is_refused_before_authentication(client):
    response = client.get("/me", headers={"X-App-Version": "1.0.9"})

    assert get_error(response) == (426, "update_required")
    assert response.json["error"]["details"] == {"minVersion": "1.1.0"}


@pytest.mark.parametrize("user_agent", PHONE_USER_AGENTS)
def test_release_without_a_version_is_refused(helper_client, user_agent):
    response = helper_client.get("/me", headers={"User-Agent": user_agent, "Accept": AXIOS_ACCEPT})

    assert response.status_code == 426


@pytest.mark.parametrize(
    "headers",
    [
        pytest.param({"User-Agent": "curl/8.5.0", "Accept": "application/json"}, id="script"),
        pytest.param({"User-Agent": "okhttp/4.12.0", "Accept": "*/*"}, id="file_transfer"),
    ],
)
def test_other_client_needs_no_version(helper_client, headers):
    assert helper_client.get("/me", headers=headers).status_code == 200


@pytest.mark.parametrize(
    ("auth", "user_agent", "expected_is_connected"),
    [
        ({"appVersion": "1.1.0"}, "okhttp/4.12.0", True),
        ({"appVersion": "1.0.9"}, "", False),
        ({"appVersion": [2]}, "", False),
        ({}, "okhttp/4.12.0", False),
    ],
)
def test_socket_checks_the_version(app, create_token, auth, user_agent, expected_is_connected):
    token = create_token(HelperFactory())

    socket = socketio.test_client(
        app, auth=auth | {"token": token}, headers={"User-Agent": user_agent}
    )

    assert socket.is_connected() is expected_is_connected
