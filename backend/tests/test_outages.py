"""Responses while PostgreSQL or Redis fails. system_tests/ stops the real servers."""

from unittest.mock import Mock

from redis import RedisError
from sqlalchemy.exc import OperationalError

from tests.factories.users import FamilyFactory
from tests.support.clients import get_error
from waijai.extensions import db, limiter


def test_database_outage_returns_503(client, monkeypatch):
    error = OperationalError("SELECT 1", None, ConnectionError())
    monkeypatch.setattr(db.session, "execute", Mock(side_effect=error))

    assert get_error(client.get("/health/ready")) == (503, "service_unavailable")


def test_rate_limited_request_succeeds_during_a_redis_outage(sign_in, monkeypatch):
    monkeypatch.setattr(limiter.limiter, "hit", Mock(side_effect=RedisError))

    assert sign_in(FamilyFactory()).get("/me/export").status_code == 200
