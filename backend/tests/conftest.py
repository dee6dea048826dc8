import dataclasses
import os
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from sqlalchemy import create_engine, event, make_url

from dev.app import create_dev_adapters
from dev.databases import create_database_if_missing, disable_synchronous_commit, drop_database
from dev.settings import DevSettings
from tests.support.clients import ApiClient, SocketClient
from tests.support.database import delete_all_rows, session
from tests.support.job_queue import RecordingJobQueue
from tests.support.presence import MemoryPresenceRegistry
from waijai.adapters.room_disconnection import RoomDisconnectingManager
from waijai.app import create_app
from waijai.extensions import db, limiter
from waijai.jobs import BACKGROUND_JOBS
from waijai.models.user import User
from waijai.services.accounts import email_codes
from waijai.services.accounts.sessions import create_session_token

MIN_BCRYPT_ROUNDS = 4


def create_test_adapters(settings):
    adapters = create_dev_adapters(settings)
    return dataclasses.replace(
        adapters,
        presence=MemoryPresenceRegistry(),
        job_queue=RecordingJobQueue(),
        socket_manager=RoomDisconnectingManager(),
    )


@pytest.fixture(scope="session")
def app():
    """The app on a new database, built by the migrations, on the server of DATABASE_URL."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    database_url = server_url.set(database=f"waijai_test_{uuid4().hex}").render_as_string(False)
    settings = DevSettings(database_url=database_url, redis_url="memory://")
    create_database_if_missing(database_url)
    disable_synchronous_commit(database_url)

    app = create_app(settings, create_test_adapters(settings))
    app.test_client_class = ApiClient
    with app.app_context():
        upgrade()
        app.extensions["openapi_document"] = app.spec
        session.configure(bind=create_engine(db.engine.url, isolation_level="AUTOCOMMIT"))
    yield app
    drop_database(database_url)


@pytest.fixture(autouse=True)
def reset_state(app):
    """Empty the tables and the rate limits after each test."""
    yield
    limiter.reset()
    session.remove()
    delete_all_rows()
    session.remove()


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(email_codes, "BCRYPT_ROUNDS", MIN_BCRYPT_ROUNDS)


@pytest.fixture(autouse=True)
def adapters(app, monkeypatch):
    """New fakes and an empty media directory for each test."""
    # Unlike tmp_path, this neither keeps the files nor scans the directories of earlier tests.
    with TemporaryDirectory() as directory:
        settings = app.extensions["settings"].model_copy(
            update={"media_directory": Path(directory)}
        )
        monkeypatch.setitem(app.extensions, "settings", settings)
        monkeypatch.setitem(app.extensions, "adapters", create_test_adapters(settings))
        yield app.extensions["adapters"]


@pytest.fixture
def replace_adapters(app):
    def replace_fields(**replacements):
        app.extensions["adapters"] = dataclasses.replace(app.extensions["adapters"], **replacements)

    return replace_fields


@pytest.fixture
def create_token(app):
    def create_user_token(user):
        with app.app_context():
            token = create_session_token(db.session.get_one(User, user.id))
            db.session.commit()
        return token

    return create_user_token


@pytest.fixture
def client(app):
    """An anonymous HTTP client."""
    return app.test_client()


@pytest.fixture
def sign_in(app, create_token):
    """Return an HTTP client with a new session of `user`."""

    def create_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
        return client

    return create_client


@pytest.fixture
def connect_socket(app, create_token):
    """Return a socket client with a new session of `user`."""
    sockets = []

    def connect_user(user):
        sockets.append(SocketClient(app, create_token(user)))
        return sockets[-1]

    yield connect_user
    for socket in sockets:
        socket.disconnect()


@pytest.fixture
def run_job(app):
    def run_named_job(job_name, *arguments):
        with app.app_context():
            BACKGROUND_JOBS[job_name].function(*arguments)

    return run_named_job


@pytest.fixture
def run_pending_jobs(adapters, run_job):
    def drain_queue():
        while adapters.job_queue.pending_jobs:
            job_name, arguments = adapters.job_queue.pending_jobs.pop(0)
            run_job(job_name, *arguments)

    return drain_queue


@pytest.fixture
def record_statements(app):
    """A context manager that yields the list of SQL statements that the app executes in it."""
    with app.app_context():
        engine = db.engine

    @contextmanager
    def record_block():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(engine, "before_cursor_execute", append_statement)

    return record_block
