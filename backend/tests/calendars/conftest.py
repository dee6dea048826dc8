import pytest

from tests.calendars.support import CalendarDriver


@pytest.fixture
def hire(app, sign_in, time_machine):
    return CalendarDriver(app, sign_in, time_machine)
