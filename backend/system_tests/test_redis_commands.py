"""What a write costs in Redis, counted by Redis itself."""

from contextlib import contextmanager

from redis import Redis

from system_tests.clients import assert_chat_works, connect_pair

# The cluster's other processes use database 0, so their commands are not counted.
DATABASE_INDEX = 1
END_MARKER = "end-of-recording"


@contextmanager
def record_commands(redis_url):
    """Yield a list that gets the name of each command that a client sent during the block."""
    names = []
    with Redis.from_url(redis_url) as client, client.monitor() as monitor:
        yield names
        client.echo(END_MARKER)
        for entry in monitor.listen():
            if END_MARKER in entry["command"]:
                break
            if entry["db"] == DATABASE_INDEX and entry["client_type"] != "lua":
                names.append(entry["command"].split()[0])


def test_message_send_takes_one_rate_limit_and_one_publish(cluster, start_extra_server):
    cluster_redis_url = cluster.environment["REDIS_URL"]
    redis_url = f"{cluster_redis_url.removesuffix('/0')}/{DATABASE_INDEX}"
    _server, url = start_extra_server(REDIS_URL=redis_url, WEB_CONCURRENCY="1")

    with connect_pair(cluster, url, url) as (family, helper):
        # The first message opens the connections and loads the rate limit's script.
        assert_chat_works(family, helper)
        with record_commands(cluster_redis_url) as names:
            assert_chat_works(family, helper)

    assert names == ["EVALSHA", "PUBLISH"]
