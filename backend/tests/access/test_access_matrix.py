"""Every HTTP operation and socket event, as each kind of caller. The table is in operations.py."""

from collections import defaultdict
from uuid import uuid4

import pytest
from sqlalchemy import delete

from tests.access.operations import EVERY_ROLE, OPERATIONS, SUCCESS
from tests.access.requests import (
    SOCKET_EVENTS,
    build_request,
    list_http_operations,
    list_socket_events,
    send_request,
)
from tests.access.scenario import PRIVATE_TEXT, USER_FACTORIES
from tests.factories.reports import post_report
from tests.factories.users import SubscriberFactory
from tests.support.database import session, update_record
from waijai.models.auth_session import AuthSession

PROTECTED_NAMES = [name for name, operation in OPERATIONS.items() if operation.roles]
MEMBER_NAMES = [name for name in PROTECTED_NAMES if OPERATIONS[name].roles[0] != "admin"]
WRONG_ROLE_CASES = [
    (name, role)
    for name in PROTECTED_NAMES
    for role in EVERY_ROLE
    if role not in OPERATIONS[name].roles
]


@pytest.fixture
def send_as(name, scenario, create_client):
    def send_as_user(user=None):
        return send_request(create_client(user), build_request(name, scenario.values))

    return send_as_user


@pytest.fixture
def connect_user(name, sign_in, connect_socket):
    return connect_socket if name in SOCKET_EVENTS else sign_in


def send_with_unknown_ids(client, name):
    """Authentication precedes every lookup, so its refusals must not depend on any record."""
    return send_request(client, build_request(name, defaultdict(uuid4)))


def get_outcome(reply):
    return SUCCESS if 200 <= reply.status < 300 else reply.status


def test_every_operation_and_socket_event_has_an_entry(app):
    document = app.extensions["openapi_document"]

    assert set(OPERATIONS) == {*list_http_operations(document), *list_socket_events(document)}


@pytest.mark.parametrize("name", OPERATIONS)
def test_authorized_caller_succeeds(send_as):
    reply = send_as()

    assert get_outcome(reply) == SUCCESS, reply.text


@pytest.mark.parametrize("name", PROTECTED_NAMES)
def test_anonymous_caller_gets_401(name, client, connect_socket):
    if name in SOCKET_EVENTS:
        # A socket cannot connect without a token, so this one loses its session afterwards.
        client = connect_socket(SubscriberFactory())
        session.execute(delete(AuthSession))

    reply = send_with_unknown_ids(client, name)

    assert reply.status == 401
    assert reply.error_code == "invalid_token"


@pytest.mark.parametrize(("name", "role"), WRONG_ROLE_CASES)
def test_wrong_role_gets_403(name, connect_user, role):
    reply = send_with_unknown_ids(connect_user(USER_FACTORIES[role]()), name)

    assert reply.status == 403
    assert reply.error_code == "wrong_role"


@pytest.mark.parametrize("name", PROTECTED_NAMES)
def test_suspended_caller_gets_403(name, connect_user):
    user = USER_FACTORIES[OPERATIONS[name].roles[0]]()
    client = connect_user(user)
    update_record(user, status="suspended")

    reply = send_with_unknown_ids(client, name)

    assert reply.status == 403
    assert reply.error_code == "account_suspended"


@pytest.mark.parametrize("name", MEMBER_NAMES)
def test_unrelated_user_reaches_nothing_of_the_pair(name, scenario, send_as):
    operation = OPERATIONS[name]

    reply = send_as(USER_FACTORIES[operation.roles[0]]())

    assert get_outcome(reply) == operation.access.unrelated, reply.text
    assert PRIVATE_TEXT not in reply.text
    assert reply.error_code or str(scenario.chat.id) not in reply.text


@pytest.mark.parametrize("name", MEMBER_NAMES)
def test_blocked_user_gets_the_listed_status(name, scenario, send_as, sign_in):
    operation = OPERATIONS[name]
    role = operation.roles[0]
    sign_in(scenario.get_other_user(role)).put(f"/blocks/{scenario.get_user(role).id}")

    reply = send_as()

    assert get_outcome(reply) == operation.access.blocked, reply.text


@pytest.mark.parametrize("name", MEMBER_NAMES)
def test_reporter_gets_the_listed_status(name, scenario, send_as, sign_in):
    operation = OPERATIONS[name]
    role = operation.roles[0]
    post_report(sign_in(scenario.get_user(role)), scenario.get_other_user(role))

    reply = send_as()

    assert get_outcome(reply) == operation.access.reporter, reply.text


@pytest.mark.parametrize("name", MEMBER_NAMES)
def test_reported_user_gets_the_listed_status(name, scenario, send_as, sign_in):
    operation = OPERATIONS[name]
    role = operation.roles[0]
    post_report(sign_in(scenario.get_other_user(role)), scenario.get_user(role))

    reply = send_as()

    assert get_outcome(reply) == operation.access.reported, reply.text
