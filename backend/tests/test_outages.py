"""Responses while PostgreSQL or Redis fails. system_tests/ stops the real servers."""

from unittest.mock import Mock

from redis import RedisError
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tests.factories.users import FamilyFactory
from tests.support.clients import get_error
from tests.support.database import session
from waijai.extensions import db, limiter

TERMINATION_TIMEOUT_MS = 30_000


def test_database_outage_returns_503(client, monkeypatch):
    error = OperationalError("SELECT 1", None, ConnectionError())
    monkeypatch.setattr(db.session, "execute", Mock(side_effect=error))

    assert get_error(client.get("/health/ready")) == (503, "service_unavailable")


def test_rate_limited_request_succeeds_during_a_redis_outage(sign_in, monkeypatch):
    monkeypatch.setattr(limiter.limiter, "hit", Mock(side_effect=RedisError))

    assert sign_in(FamilyFactory()).get("/me/export").status_code == 200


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
