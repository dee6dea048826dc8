"""The metrics of one process. system_tests/ covers several workers, the queues and nginx."""

from contextlib import contextmanager, suppress
from unittest.mock import Mock
from uuid import uuid4

import pytest
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tests.factories.users import FamilyFactory
from tests.support.metrics import parse_metric
from waijai.adapters.failure_counting import add_failure_counting
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.extensions import db

REQUEST_COUNT = "waijai_request_duration_seconds_count"


@pytest.fixture
def fetch_metric(client):
    return lambda name, **labels: parse_metric(client.get("/metrics").text, name, **labels)


@pytest.fixture
def assert_increase(fetch_metric):
    @contextmanager
    def compare_values(expected_increase, name, **labels):
        initial_value = fetch_metric(name, **labels)
        yield
        assert fetch_metric(name, **labels) - initial_value == expected_increase

    return compare_values


def test_request_is_counted_by_endpoint_and_status(client, assert_increase):
    with assert_increase(1, REQUEST_COUNT, endpoint="health.check_liveness", status="204"):
        client.get("/health/live")


def test_unknown_paths_share_one_series(client, assert_increase):
    with assert_increase(2, REQUEST_COUNT, endpoint="unmatched"):
        client.get(f"/{uuid4()}")
        client.get(f"/{uuid4()}")


def test_socket_event_is_counted_by_name(connect_socket, assert_increase):
    with assert_increase(1, REQUEST_COUNT, endpoint="message.send", status="422"):
        connect_socket(FamilyFactory()).emit("message.send", {})


def test_connected_socket_is_counted(connect_socket, assert_increase):
    with assert_increase(1, "waijai_sockets"):
        connect_socket(FamilyFactory())


def test_disconnected_socket_is_not_counted(connect_socket, assert_increase):
    with assert_increase(0, "waijai_sockets"):
        connect_socket(FamilyFactory()).disconnect()


def test_pool_gauge_counts_a_connection_in_use(app, fetch_metric):
    with app.app_context():
        engine = db.engine

    with engine.connect() as connection:
        connection.execute(select(1))

        assert fetch_metric("waijai_database_pool_in_use") == 1


def test_pool_gauge_is_zero_after_a_request(client, fetch_metric):
    client.get("/health/ready")

    assert fetch_metric("waijai_database_pool_in_use") == 0


def test_pool_timeout_is_counted(client, monkeypatch, assert_increase):
    monkeypatch.setattr(db.session, "execute", Mock(side_effect=PoolTimeoutError))

    with assert_increase(1, "waijai_database_pool_timeouts_total"):
        client.get("/health/ready")


@pytest.mark.parametrize(
    ("error", "expected_increase"),
    [(AdapterUnavailableError, 1), (OSError, 1), (FileNotFoundError, 0), (None, 0)],
)
def test_adapter_failure_is_counted(
    adapters, monkeypatch, assert_increase, error, expected_increase
):
    monkeypatch.setattr(adapters.media_storage, "build_response", Mock(side_effect=error))
    media_storage = add_failure_counting(adapters).media_storage

    with (
        assert_increase(
            expected_increase, "waijai_adapter_failures_total", adapter="media_storage"
        ),
        suppress(AdapterUnavailableError, OSError),
    ):
        media_storage.build_response("key", "image/jpeg")


def test_scrape_reports_a_redis_outage(adapters, client, monkeypatch):
    monkeypatch.setattr(adapters.job_queue, "fetch_queue_states", Mock(side_effect=RedisError))

    assert "waijai_redis_up 0.0" in client.get("/metrics").text.splitlines()


def test_proxied_scrape_returns_404(client):
    assert client.get("/metrics", headers={"X-Forwarded-For": "127.0.0.1"}).status_code == 404
