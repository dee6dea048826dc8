"""Each service accepts connections but does not reply. test_faults.py repeats this under load."""

from concurrent.futures import ThreadPoolExecutor, as_completed

import pytest

from system_tests.clients import (
    HttpClient,
    assert_chat_works,
    connect_pair,
    create_client,
    fetch_metric,
)
from system_tests.onboarding import upload_video, wait_until_retry_converts
from system_tests.processes import wait_until
from tests.factories.users import HelperFactory

# `CONCURRENT_REQUEST_COUNT` is more than the 20 database connections of a server process.
CONCURRENT_REQUEST_COUNT = 25


@pytest.fixture
def server_url(cluster):
    return cluster.server_urls[0]


@pytest.fixture
def pair(cluster, server_url):
    with connect_pair(cluster, server_url, server_url) as clients:
        yield clients


def test_chat_works_while_redis_hangs(cluster, pair):
    with cluster.redis.hang():
        assert_chat_works(*pair)


def test_concurrent_messages_succeed_while_redis_hangs(cluster, pair):
    sender, _ = pair

    def post_message(index):
        return sender.http.post("/messages", json=sender.build_message(str(index))).ok

    with cluster.redis.hang(), ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        results = set(executor.map(post_message, range(CONCURRENT_REQUEST_COUNT)))

    assert results == {True}


def test_events_cross_servers_again_after_redis_hung(cluster, server_url):
    with connect_pair(cluster, *cluster.server_urls) as (sender, recipient):
        with cluster.redis.hang():
            sender.send_message("during")
        wait_until(lambda: fetch_metric(server_url, "waijai_redis_up"))

        sender.send_message("after")

        assert recipient.receive_message(sequence_number=2)["text"] == "after"


def test_video_uploaded_while_redis_hangs_is_converted_later(cluster):
    client = create_client(cluster, HelperFactory())
    with cluster.redis.hang():
        video_id = upload_video(client, cluster.directory)

    wait_until_retry_converts(cluster, client, video_id)


def test_request_gets_503_while_postgres_hangs(cluster, pair):
    sender, _ = pair

    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor, cluster.hang_postgres():
        futures = [executor.submit(sender.http.get, "/me") for _ in range(CONCURRENT_REQUEST_COUNT)]
        first_response = next(as_completed(futures)).result()

    assert first_response.status_code == 503


def test_first_request_succeeds_after_postgres_restarts(cluster, pair):
    sender, _ = pair

    cluster.stop_postgres()
    cluster.postgres.start()

    assert sender.http.get("/me").status_code == 200


def test_chat_works_while_a_code_request_times_out_on_smtp(cluster, pair, server_url):
    client, body = HttpClient(cluster, url=server_url), {"email": "hang@example.com"}

    with ThreadPoolExecutor() as executor, cluster.smtp.hang():
        response = executor.submit(client.post, "/auth/email/request", json=body)
        wait_until(lambda: cluster.smtp.held_request_count)

        assert_chat_works(*pair)
        assert response.result().json()["error"]["code"] == "mail_unavailable"


def test_chat_works_while_the_translator_hangs(cluster, pair):
    sender, recipient = pair
    for index in range(CONCURRENT_REQUEST_COUNT):
        sender.send_message(f"Good morning {index}")

    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor, cluster.translator.hang():
        for message in sender.acknowledged_messages:
            body = {"source": "message", "id": message["id"]}
            executor.submit(recipient.http.post, "/translations", json=body)
        wait_until(lambda: cluster.translator.held_request_count >= CONCURRENT_REQUEST_COUNT)

        assert_chat_works(sender, recipient)
