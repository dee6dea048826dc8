import pytest
import time_machine

from tests.pay.support import HireDriver
from waijai.clock import get_current_time


@pytest.fixture
def create_driver(app, sign_in):
    with time_machine.travel(get_current_time()) as clock:
        yield lambda: HireDriver(app, sign_in, clock)


@pytest.fixture
def hire(create_driver):
    return create_driver()
