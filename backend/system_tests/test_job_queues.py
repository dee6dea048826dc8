"""The cluster's own worker has no --queues option, so it runs the jobs of every queue."""

from contextlib import ExitStack, contextmanager
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

from system_tests.clients import connect_pair, create_client, fetch_metric
from system_tests.onboarding import upload_video, wait_until_converted
from system_tests.outside_services import TRANSLATED_TEXT
from system_tests.processes import wait_until
from tests.factories.household import create_guide_entry
from tests.factories.pairs import create_chat, create_hire
from tests.factories.users import HelperFactory, SubscriberFactory
from tests.support.database import fetch_one, update_record
from waijai.models.call_session import CallSession


def create_untranslated_guide(cluster):
    helper = HelperFactory(chat_lang="th")
    hire = create_hire(create_chat(SubscriberFactory(), helper))
    create_guide_entry(hire)
    client = create_client(cluster, helper)
    return SimpleNamespace(
        read_text=lambda: str(client.fetch_json("GET", f"/hires/{hire.id}/guide"))
    )


def fetch_translation_metric(cluster, name):
    return fetch_metric(cluster.server_urls[0], name, queue="translation")


@contextmanager
def occupy_translation_worker(cluster):
    """Keep the worker that takes translation jobs waiting for the translator."""
    with cluster.translator.hang():
        create_untranslated_guide(cluster).read_text()
        wait_until(lambda: cluster.translator.held_request_count)
        yield
    wait_until(lambda: fetch_translation_metric(cluster, "waijai_queue_depth") == 0)


@pytest.fixture
def separate_workers(cluster):
    """Replace the cluster's worker with one worker for each queue."""
    cluster.worker.stop()
    with ExitStack() as exit_stack:
        exit_stack.callback(cluster.worker.start)
        for queue in ("celery", "media", "translation"):
            worker = cluster.create_worker("--queues", queue, "--hostname", f"{queue}@%h")
            exit_stack.callback(worker.stop)
            worker.start()
        yield


def test_worker_without_a_queues_option_translates_a_guide(cluster):
    guide = create_untranslated_guide(cluster)

    wait_until(lambda: TRANSLATED_TEXT in guide.read_text(), interval_seconds=0.5)


def test_repeated_guide_reads_leave_one_pending_job(cluster):
    guide = create_untranslated_guide(cluster)

    with occupy_translation_worker(cluster):
        for _ in range(20):
            guide.read_text()

        assert fetch_translation_metric(cluster, "waijai_queue_depth") == 1


def test_pending_job_has_an_age(cluster):
    guide = create_untranslated_guide(cluster)

    with occupy_translation_worker(cluster):
        guide.read_text()

        assert fetch_translation_metric(cluster, "waijai_queue_age_seconds") > 0


def test_job_is_enqueued_again_once_it_has_started(cluster):
    guide = create_untranslated_guide(cluster)

    with cluster.translator.hang():
        guide.read_text()
        wait_until(lambda: cluster.translator.held_request_count)
        guide.read_text()

        assert fetch_translation_metric(cluster, "waijai_queue_depth") == 1


def test_translator_failure_in_a_job_is_counted(cluster):
    def count_failures():
        name = "waijai_job_adapter_failures_total"
        return fetch_metric(cluster.server_urls[0], name, adapter="translator")

    initial_count = count_failures()
    cluster.translator.server.expect_oneshot_request("/v1/chat/completions").respond_with_data(
        status=500
    )

    create_untranslated_guide(cluster).read_text()

    wait_until(lambda: count_failures() == initial_count + 1)


def test_unanswered_call_is_missed_while_no_job_runs(cluster):
    call_id = uuid4()

    with cluster.worker.hang(), connect_pair(cluster, *cluster.server_urls) as (caller, _):
        caller.emit_event("call.invite", {"callId": str(call_id), "chatId": caller.chat_id})
        call = fetch_one(CallSession, id=call_id)
        update_record(call, started_at=call.started_at - timedelta(seconds=30))

        wait_until(lambda: fetch_one(CallSession, id=call_id).status == "missed")


@pytest.mark.usefixtures("separate_workers")
def test_video_is_converted_while_the_translation_worker_is_busy(cluster):
    client = create_client(cluster, HelperFactory())
    waiting_guides = [create_untranslated_guide(cluster) for _ in range(10)]

    with occupy_translation_worker(cluster):
        for guide in waiting_guides:
            guide.read_text()
        wait_until_converted(client, upload_video(client, cluster.directory))

        assert fetch_translation_metric(cluster, "waijai_queue_depth") > 0
