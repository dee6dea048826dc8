from contextlib import contextmanager

from system_tests.clients import ChatClient, create_client
from system_tests.onboarding import upload_video, wait_until_converted
from tests.factories.pairs import create_chat
from tests.factories.users import HelperFactory, SubscriberFactory


@contextmanager
def stop_redis(cluster):
    cluster.redis.kill()
    try:
        yield
    finally:
        cluster.redis.start()


def test_message_succeeds_at_the_first_attempt_with_redis_down(cluster):
    family = SubscriberFactory()
    client = ChatClient(create_client(cluster, family), create_chat(family, HelperFactory()))

    with stop_redis(cluster):
        acknowledgement = client.emit_message(client.build_message("hello"))

    client.disconnect()
    assert acknowledgement["status"] == 200


def test_video_uploaded_with_redis_down_is_converted_after_it_returns(cluster):
    client = create_client(cluster, HelperFactory())
    with stop_redis(cluster):
        video_id = upload_video(client, cluster.directory)

    wait_until_converted(client, video_id)

    assert client.fetch_json("GET", f"/me/videos/{video_id}")["status"] == "ready"
