import pytest

from tests.factories.users import AdminFactory

# This is a Wednesday. The listed weeks start on the Mondays from 26 October to 11 January.
CURRENT_TIME = "2027-01-13T12:00+07:00"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(CURRENT_TIME, tick=False)


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory())


@pytest.fixture
def fetch_new_overview(admin_client, run_job):
    """Run the job, and return the response."""

    def fetch_after_job():
        run_job("refresh_overview")
        return admin_client.get("/admin/overview").json

    return fetch_after_job


@pytest.fixture
def fetch_last_weeks(fetch_new_overview):
    """Run the job, and return one figure of the last three weeks, oldest first."""
    return lambda name: [week[name] for week in fetch_new_overview()["weeks"][-3:]]
