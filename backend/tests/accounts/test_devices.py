from datetime import timedelta

import pytest

from tests.factories.pairs import save_record
from tests.factories.users import HelperFactory
from tests.support.database import fetch_all, fetch_one
from tests.support.exports import export_records
from tests.support.sign_in import EMAIL, obtain_code, verify_code
from waijai.clock import get_current_time
from waijai.models.auth_session import AuthSession


@pytest.fixture
def helper():
    return HelperFactory(email=EMAIL)


def create_session(user, device_name, idle_days=0, **values):
    last_used_at = get_current_time() - timedelta(days=idle_days)
    return save_record(
        AuthSession(user_id=user.id, device_name=device_name, last_used_at=last_used_at, **values)
    )


def list_device_names(client):
    return [item["deviceName"] for item in client.get("/me/sessions").json["items"]]


@pytest.mark.parametrize(
    ("sent_name", "stored_name"),
    [(" Samsung SM-A045F ", "Samsung SM-A045F"), ("a" * 61, "a" * 60), (" ", None), (None, None)],
)
def test_sign_in_by_code_stores_the_device_name(client, helper, sent_name, stored_name):
    verify_code(client, obtain_code(client), deviceName=sent_name)

    assert fetch_one(AuthSession, user_id=helper.id).device_name == stored_name


def test_sign_in_with_google_stores_the_device_name(client):
    HelperFactory(email="mali@gmail.com")

    client.post(
        "/auth/google", json={"idToken": "test-google:mali@gmail.com", "deviceName": "iPad"}
    )

    assert fetch_one(AuthSession).device_name == "iPad"


def test_list_starts_with_this_phone_and_continues_by_last_use(sign_in, helper):
    client = sign_in(helper)
    create_session(helper, "Old phone", idle_days=30)
    create_session(helper, "Tablet")

    items = client.get("/me/sessions").json["items"]

    assert [item["deviceName"] for item in items] == [None, "Tablet", "Old phone"]
    assert [item["isCurrent"] for item in items] == [True, False, False]


def test_second_page_continues_after_this_phone(sign_in, helper):
    client = sign_in(helper)
    create_session(helper, "Tablet")
    cursor = client.get("/me/sessions?limit=1").json["nextCursor"]

    items = client.get("/me/sessions", query_string={"cursor": cursor}).json["items"]

    assert [item["deviceName"] for item in items] == ["Tablet"]


def test_list_omits_an_expired_session(sign_in, helper):
    create_session(helper, "Lost phone", idle_days=91)

    assert list_device_names(sign_in(helper)) == [None]


def test_list_omits_the_sessions_of_other_users(sign_in, helper):
    create_session(HelperFactory(), "Another user's phone")

    assert list_device_names(sign_in(helper)) == [None]


def test_signed_out_phone_gets_401(sign_in, helper):
    other_client = sign_in(helper)
    session_id = fetch_one(AuthSession).id

    sign_in(helper).delete(f"/me/sessions/{session_id}")

    assert other_client.get("/me").status_code == 401


def test_signed_out_phone_loses_its_socket(sign_in, connect_socket, helper):
    socket = connect_socket(helper)
    session_id = fetch_one(AuthSession).id

    sign_in(helper).delete(f"/me/sessions/{session_id}")

    assert not socket.is_connected()


def test_signed_out_phone_loses_its_push_token(sign_in, helper):
    session_id = create_session(helper, "Tablet", push_token="token-1").id

    sign_in(helper).delete(f"/me/sessions/{session_id}")

    assert fetch_all(AuthSession, push_token="token-1") == []


def test_repeated_sign_out_succeeds(sign_in, helper):
    client, path = sign_in(helper), f"/me/sessions/{create_session(helper, 'Tablet').id}"
    client.delete(path)

    assert client.delete(path).status_code == 204


def test_export_holds_the_device_names(sign_in, helper):
    create_session(helper, "Tablet", idle_days=1)

    assert export_records(sign_in(helper))["authSessions"][0]["deviceName"] == "Tablet"
