"""10,000 writes from 80 clients, while each part of the cluster fails or hangs in turn."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from types import SimpleNamespace

import pytest

from system_tests.clients import ChatClient, create_client, fetch_metric
from system_tests.processes import wait_until
from tests.factories.hires import build_task_body, build_tick_body
from tests.factories.pairs import create_chat, create_hire
from tests.factories.users import HelperFactory, SubscriberFactory
from tests.support.database import fetch_all, session
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.models.task import TaskCompletion

PAIR_COUNT = 40
# Each user stays under the limit of 120 messages a minute.
MESSAGES_PER_USER = 100
# `TICKS_PER_USER` is an odd number, so that alternating ticks end with the task done.
TICKS_PER_USER = 25
# Clients reconnect as phones do. Otherwise a restarted server would receive no sockets.
TICKS_PER_CONNECTION = 3
WRITE_COUNT = PAIR_COUNT * 2 * (MESSAGES_PER_USER + TICKS_PER_USER)
LOAD_TIMEOUT_SECONDS = 600


def create_participants(cluster):
    users = SubscriberFactory(), HelperFactory()
    chat = create_chat(*users)
    hire = create_hire(chat)
    participants = []
    for user in users:
        client = ChatClient(create_client(cluster, user), chat)
        task = client.http.fetch_json("POST", f"/hires/{hire.id}/tasks", json=build_task_body())
        participants.append(
            SimpleNamespace(user=user, chat=chat, client=client, task_id=task["id"])
        )
    return participants


def wait_for_write_count(write_count, completed_writes, futures):
    def is_reached():
        for future in futures:
            if future.done():
                # This raises a client's failure without waiting for the timeout.
                future.result()
        return len(completed_writes) >= write_count

    wait_until(is_reached, LOAD_TIMEOUT_SECONDS)


def send_writes(participant, completed_writes):
    messages_per_tick = MESSAGES_PER_USER // TICKS_PER_USER
    for tick_index in range(TICKS_PER_USER):
        if tick_index % TICKS_PER_CONNECTION == 0:
            participant.client.disconnect()
        for offset in range(messages_per_tick):
            participant.client.send_message(str(tick_index * messages_per_tick + offset))
            completed_writes.append("message")
        tick = build_tick_body(isDone=tick_index % 2 == 0)
        participant.client.post_until_acknowledged(f"/tasks/{participant.task_id}/ticks", tick)
        completed_writes.append("tick")


def hang_postgres_until_a_pool_timeout(cluster):
    def count_pool_timeouts():
        name = "waijai_database_pool_timeouts_total"
        return sum(fetch_metric(url, name) for url in cluster.server_urls)

    initial_count = count_pool_timeouts()
    with cluster.hang_postgres():
        wait_until(lambda: count_pool_timeouts() > initial_count, interval_seconds=0.5)


@pytest.fixture(scope="module")
def participants(cluster):
    """The users, after all of their writes were acknowledged."""
    participants = [member for _ in range(PAIR_COUNT) for member in create_participants(cluster)]
    session.remove()
    completed_writes = []
    redis_hang = ExitStack()
    faults_by_progress = {
        0.1: [cluster.servers[0].kill],
        0.2: [cluster.servers[0].start, cluster.worker.kill],
        0.3: [cluster.redis.kill],
        0.4: [cluster.redis.start, cluster.worker.start],
        0.45: [lambda: redis_hang.enter_context(cluster.redis.hang())],
        0.55: [redis_hang.close],
        0.6: [cluster.stop_postgres, cluster.postgres.start],
        0.68: [lambda: hang_postgres_until_a_pool_timeout(cluster)],
        0.75: [cluster.servers[1].kill],
        0.85: [cluster.servers[1].start],
    }
    with ThreadPoolExecutor(len(participants)) as executor, redis_hang:
        futures = [
            executor.submit(send_writes, participant, completed_writes)
            for participant in participants
        ]
        for progress, actions in faults_by_progress.items():
            wait_for_write_count(progress * WRITE_COUNT, completed_writes, futures)
            for action in actions:
                action()
        wait_for_write_count(WRITE_COUNT, completed_writes, futures)
    for participant in participants:
        participant.client.disconnect()
    return participants


def fetch_sent_messages(participant):
    messages = fetch_all(Message, chat_id=participant.chat.id, sender_id=participant.user.id)
    return sorted(messages, key=lambda message: message.sequence_number)


def test_every_message_is_stored_once_and_in_order(participants):
    for participant in participants:
        texts = [message.text for message in fetch_sent_messages(participant)]
        assert texts == [str(index) for index in range(MESSAGES_PER_USER)]


def test_every_acknowledgement_names_the_stored_message(participants):
    for participant in participants:
        stored_ids = [str(message.id) for message in fetch_sent_messages(participant)]
        assert [message["id"] for message in participant.client.acknowledged_messages] == stored_ids


def test_every_client_catches_up(participants):
    for participant in participants:
        participant.client.catch_up()
        assert sorted(participant.client.messages_by_number) == list(
            range(1, 2 * MESSAGES_PER_USER + 1)
        )


def test_every_task_ends_in_the_state_of_its_last_tick(participants):
    for participant in participants:
        completions = fetch_all(TaskCompletion, task_id=participant.task_id)
        assert max(completions, key=lambda completion: completion.date).is_done


def test_every_tick_is_applied_once(participants):
    for participant in participants:
        completions = fetch_all(TaskCompletion, task_id=participant.task_id)
        assert sum(len(completion.client_ids) for completion in completions) == TICKS_PER_USER


def test_every_users_ticks_are_merged_into_a_notification(participants):
    for participant in participants:
        assert fetch_all(Notification, actor_id=participant.user.id, kind="tasks_changed")
