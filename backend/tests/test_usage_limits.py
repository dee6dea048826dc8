"""Limits on posts, tasks, offers, interviews and new chats, and merged task notifications."""

from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.factories.hires import build_offer_body, build_task_body, create_signed_in_pair
from tests.factories.interviews import build_interview_body
from tests.factories.job_posts import JOB_POST_BODY, create_job_post
from tests.factories.pairs import create_hire
from tests.factories.reports import post_report
from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all
from waijai.models.job_post import JobPost
from waijai.services.chat import chats
from waijai.services.hires import tasks
from waijai.services.safety import reports


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


@pytest.fixture
def add_task(pair):
    path = f"/hires/{create_hire(pair.chat).id}/tasks"
    return lambda **values: pair.family_client.post(path, json=build_task_body(**values))


def post_job(client, job_post_id=None):
    return client.post("/job-posts", json=JOB_POST_BODY | {"id": job_post_id or uuid4()})


def create_open_posts(family, post_count):
    return [create_job_post(family) for _ in range(post_count)]


def list_notification_kinds(client):
    return [item["kind"] for item in client.get("/notifications").json["items"]]


def test_11th_open_post_returns_409(pair):
    create_open_posts(pair.family, 10)

    assert get_error(post_job(pair.family_client)) == (409, "open_post_limit")


def test_retry_of_the_10th_open_post_succeeds(pair):
    job_posts = create_open_posts(pair.family, 10)

    assert post_job(pair.family_client, job_posts[-1].id).status_code == 201


def test_reopening_an_11th_post_returns_409(pair):
    create_open_posts(pair.family, 10)
    closed_post = create_job_post(pair.family, status="closed")

    response = pair.family_client.put(
        f"/job-posts/{closed_post.id}/status", json={"status": "open"}
    )

    assert get_error(response) == (409, "open_post_limit")


def test_concurrent_posts_stop_at_10(pair, sign_in):
    create_open_posts(pair.family, 9)

    run_in_parallel(*(partial(post_job, sign_in(pair.family)) for _ in range(4)))

    assert len(fetch_all(JobPost)) == 10


def test_21st_post_in_a_day_returns_429(pair):
    for _ in range(20):
        pair.family_client.delete(f"/job-posts/{post_job(pair.family_client).json['id']}")

    assert get_error(post_job(pair.family_client)) == (429, "daily_post_limit")


def test_21st_offer_in_a_day_returns_429(pair):
    send_offer = partial(pair.family_client.post, f"/chats/{pair.chat.id}/offers")
    for _ in range(20):
        offer = send_offer(json=build_offer_body()).json
        pair.family_client.post(f"/offers/{offer['id']}/withdraw")

    assert get_error(send_offer(json=build_offer_body())) == (429, "daily_offer_limit")


def test_11th_interview_in_a_day_returns_429(pair):
    propose = partial(pair.family_client.post, f"/chats/{pair.chat.id}/interviews")
    for _ in range(10):
        interview = propose(json=build_interview_body()).json
        pair.family_client.post(f"/interviews/{interview['id']}/cancel")

    assert get_error(propose(json=build_interview_body())) == (429, "daily_interview_limit")


def test_new_chat_past_the_daily_limit_returns_429(pair, monkeypatch):
    monkeypatch.setattr(chats, "NEW_CHAT_RATE_LIMIT", "1/day")
    pair.family_client.post("/chats", json={"helperId": HelperFactory().id})

    response = pair.family_client.post("/chats", json={"helperId": HelperFactory().id})

    assert get_error(response) == (429, "daily_chat_limit")


def test_existing_chat_opens_past_the_daily_limit(pair, monkeypatch):
    monkeypatch.setattr(chats, "NEW_CHAT_RATE_LIMIT", "1/day")
    pair.family_client.post("/chats", json={"helperId": HelperFactory().id})

    assert pair.family_client.post("/chats", json={"helperId": pair.helper.id}).status_code == 200


def test_report_past_the_daily_limit_names_the_window(pair, monkeypatch):
    monkeypatch.setattr(reports, "REPORT_RATE_LIMIT", "1/day")
    post_report(pair.family_client, HelperFactory())

    assert get_error(post_report(pair.family_client, pair.helper)) == (429, "daily_limit")


def test_task_past_the_limit_returns_409(add_task, monkeypatch):
    monkeypatch.setattr(tasks, "MAX_OPEN_TASK_COUNT", 1)
    add_task()

    assert get_error(add_task()) == (409, "open_task_limit")


def test_burst_of_task_changes_sends_one_push(add_task, adapters):
    for _ in range(5):
        add_task()

    assert len(adapters.push_gateway.sent_pushes) == 1


def test_burst_of_task_changes_is_one_notification(pair, add_task):
    for _ in range(5):
        add_task()

    assert list_notification_kinds(pair.helper_client) == ["tasks_changed"]


def test_task_change_after_5_minutes_has_its_own_notification(pair, add_task, time_machine):
    add_task()
    time_machine.move_to(timedelta(minutes=5))

    add_task()

    assert list_notification_kinds(pair.helper_client) == ["task_added", "task_added"]


def test_task_change_after_reading_has_its_own_notification(pair, add_task):
    add_task()
    pair.helper_client.post("/notifications/read-all")

    add_task()

    assert list_notification_kinds(pair.helper_client) == ["task_added", "task_added"]
