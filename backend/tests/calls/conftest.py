import pytest

from tests.calls.support import create_call_pair


@pytest.fixture
def pair(connect_socket):
    return create_call_pair(connect_socket)


@pytest.fixture
def clock(time_machine):
    """A stopped clock that `shift(seconds)` advances."""
    time_machine.move_to("2027-01-10T09:00:00+00:00", tick=False)
    return time_machine
