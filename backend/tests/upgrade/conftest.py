"""Each test here starts with the rows of release 1.0.0, upgraded by every later migration."""

from pathlib import Path

import pytest
from flask_migrate import upgrade

from dev.accounts import get_sample_user_id
from tests.support.database import (
    delete_all_rows,
    fetch_one,
    restore_snapshot,
    session,
    take_snapshot,
)
from waijai.extensions import db
from waijai.models.user import User

RELEASE_REVISION = "0001"
RELEASE_ROWS_PATH = Path(__file__).parent / "release-1.0.0.sql"
RELEASE_ROWS_TIME = "2027-01-10T21:18:00Z"


def execute_script(script):
    session.connection().connection.driver_connection.execute(script)


def upgrade_release_rows(app, extra_script=""):
    """Rebuild the test database from the release's rows, changed by `extra_script`."""
    execute_script("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    with app.app_context():
        upgrade(revision=RELEASE_REVISION)
        execute_script(RELEASE_ROWS_PATH.read_text() + extra_script)
        upgrade()
        db.engine.dispose()


@pytest.fixture(scope="session")
def upgraded_snapshot(app):
    upgrade_release_rows(app)
    snapshot = take_snapshot()
    delete_all_rows()
    return snapshot


@pytest.fixture(autouse=True)
def restore_upgraded_rows(upgraded_snapshot, time_machine):
    time_machine.move_to(RELEASE_ROWS_TIME)
    restore_snapshot(upgraded_snapshot)


@pytest.fixture
def sign_in_as(sign_in):
    """Return an HTTP client of the sample user `<username>@example.com`."""
    return lambda username: sign_in(fetch_one(User, id=get_sample_user_id(username)))
