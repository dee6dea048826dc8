"""The metrics of a server with several gunicorn workers."""

import signal
from contextlib import ExitStack

import pytest

from system_tests.clients import HttpClient, connect_pair, fetch_metric
from system_tests.processes import wait_until

CONNECTIONS_PER_WORKER = 20


@pytest.fixture
def two_worker_server(start_extra_server):
    server, url = start_extra_server(WEB_CONCURRENCY="2")
    wait_for_worker_count(url, 2)
    return server, url


def wait_for_worker_count(url, worker_count):
    expected_capacity = worker_count * CONNECTIONS_PER_WORKER
    wait_until(lambda: fetch_metric(url, "waijai_database_pool_capacity") == expected_capacity)


def test_metrics_are_not_served_through_nginx(cluster):
    assert HttpClient(cluster).get("/metrics").status_code == 404


def test_sockets_of_all_workers_are_added(cluster, two_worker_server):
    _, url = two_worker_server

    with ExitStack() as exit_stack:
        for _ in range(4):
            exit_stack.enter_context(connect_pair(cluster, url, url))

        assert {fetch_metric(url, "waijai_sockets") for _ in range(8)} == {8}
    wait_until(lambda: fetch_metric(url, "waijai_sockets") == 0)


def test_stopped_worker_leaves_the_gauges_and_stays_in_the_counters(cluster, two_worker_server):
    server, url = two_worker_server
    for _ in range(20):
        HttpClient(cluster, url=url).get("/health/ready", headers={"Connection": "close"})

    # gunicorn stops one worker on SIGTTOU.
    server.send_signal(signal.SIGTTOU)
    wait_for_worker_count(url, 1)

    name = "waijai_request_duration_seconds_count"
    assert fetch_metric(url, name, endpoint="health.check_readiness") == 20
