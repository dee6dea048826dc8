import pytest

from tests.day_logs.support import NOW
from tests.factories.hires import create_signed_in_pair
from tests.factories.household import create_worked_hire


@pytest.fixture
def pair(sign_in, time_machine):
    time_machine.move_to(NOW)
    return create_signed_in_pair(sign_in)


@pytest.fixture
def hire(pair):
    return create_worked_hire(pair.chat)
