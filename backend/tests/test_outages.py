"""Responses while PostgreSQL or Redis fails. system_tests/ stops the real servers."""

import errno
from unittest.mock import Mock

import pytest
from redis import RedisError
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.database import session
from tests.support.media import upload_document
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.api.error_handlers import build_error_reply
from waijai.errors import NotFoundError
from waijai.extensions import db, limiter
from waijai.sockets import connection

TERMINATION_TIMEOUT_MS = 30_000


def test_database_outage_returns_503(client, monkeypatch):
    error = OperationalError("SELECT 1", None, ConnectionError())
    monkeypatch.setattr(db.session, "execute", Mock(side_effect=error))

    assert get_error(client.get("/health/ready")) == (503, "service_unavailable")


def test_rate_limited_request_succeeds_during_a_redis_outage(sign_in, monkeypatch):
    monkeypatch.setattr(limiter.limiter, "hit", Mock(side_effect=RedisError))

    assert sign_in(FamilyFactory()).post("/me/export").status_code == 202


def test_pool_timeout_returns_503(client, monkeypatch):
    monkeypatch.setattr(db.session, "execute", Mock(side_effect=PoolTimeoutError))

    assert get_error(client.get("/health/ready")) == (503, "service_unavailable")


def test_request_succeeds_after_postgres_closed_the_idle_connections(app, client):
    with app.app_context():
        process_id = db.session.scalar(select(func.pg_backend_pid()))
        idle_connection_count = db.engine.pool.checkedin() + 1
    session.execute(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))

    statuses = {client.get("/health/ready").status_code for _ in range(idle_connection_count)}

    assert statuses == {204}


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        (AdapterUnavailableError(), 503),
        (OSError(errno.ENOSPC, "No space left on device"), 503),
        (OSError(errno.EINVAL, "Invalid argument"), 500),
    ],
)
def test_status_of_a_failed_media_save(sign_in, adapters, monkeypatch, error, expected_status):
    monkeypatch.setattr(adapters.media_storage, "save_file", Mock(side_effect=error))

    assert upload_document(sign_in(HelperFactory())).status_code == expected_status


def terminate_connection():
    """Make PostgreSQL close the connection of the app's open transaction."""
    process_id = db.session.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))


def test_socket_connects_if_postgres_stops_after_the_last_statement(connect_socket, monkeypatch):
    monkeypatch.setattr(connection, "log_request", lambda *_arguments: terminate_connection())

    assert connect_socket(FamilyFactory()).is_connected()


def test_refusal_is_sent_if_postgres_stops_before_the_rollback(app):
    with app.app_context():
        terminate_connection()

        _body, status = build_error_reply(NotFoundError("chat_id does not exist"))

    assert status == 404
