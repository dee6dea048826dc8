import pytest

from tests.access.operations import OPERATIONS
from tests.access.requests import SOCKET_EVENTS
from tests.access.scenario import create_scenario


@pytest.fixture
def prepare_scenario(app, connect_socket):
    """Return a new scenario in which the operation's valid request succeeds."""

    def prepare(name):
        operation = OPERATIONS[name]
        role = operation.roles[0] if operation.roles else None
        setups = [operation.setup] if operation.setup else []
        return create_scenario(app, connect_socket, role, *setups)

    return prepare


@pytest.fixture
def create_client(client, sign_in):
    """Return the client that sends the operation as `user`, by default its rightful caller."""

    def create(name, scenario, user=None):
        roles = OPERATIONS[name].roles
        if not roles:
            return client
        user = user or scenario.get_user(roles[0])
        return scenario.get_socket(user) if name in SOCKET_EVENTS else sign_in(user)

    return create
