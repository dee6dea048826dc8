"""Fixtures for tests that are parametrized by `name`, a key of OPERATIONS."""

import pytest

from tests.access.operations import OPERATIONS
from tests.access.requests import SOCKET_EVENTS
from tests.access.scenario import create_scenario


@pytest.fixture
def scenario(name, app, connect_socket):
    """A scenario in which the operation's valid request succeeds."""
    operation = OPERATIONS[name]
    role = operation.roles[0] if operation.roles else None
    setups = [operation.setup] if operation.setup else []
    return create_scenario(app, connect_socket, role, *setups)


@pytest.fixture
def create_client(name, scenario, client, sign_in):
    """Return the client that sends the operation as `user`, by default its authorized caller."""

    def create_user_client(user=None):
        roles = OPERATIONS[name].roles
        if not roles:
            return client
        user = user or scenario.get_user(roles[0])
        return scenario.get_socket(user) if name in SOCKET_EVENTS else sign_in(user)

    return create_user_client
