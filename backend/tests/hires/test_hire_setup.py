"""What a new hire offers: closing the job post, and a copy of the previous hire."""

from datetime import timedelta

import pytest

from tests.factories.hires import build_offer_body, build_task_body
from tests.factories.household import create_guide_entry
from tests.factories.interviews import create_interview
from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_hire
from tests.support.database import fetch_one
from waijai.clock import get_current_time
from waijai.models.interview import Interview


def start_hire(pair):
    """Return the path of the new hire."""
    offer = pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=build_offer_body()).json
    hire = pair.helper_client.post(f"/offers/{offer['id']}/accept").json
    return f"/hires/{hire['id']}"


@pytest.fixture
def rehire_path(pair):
    """The previous hire had a daily task, a one-time task and a child in its guide."""
    hire = create_hire(pair.chat)
    create_guide_entry(hire)
    for values in ({}, {"title": "Buy milk", "recurrence": "once"}):
        pair.family_client.post(f"/hires/{hire.id}/tasks", json=build_task_body(**values))
    pair.family_client.post(f"/hires/{hire.id}/end")
    return start_hire(pair)


def list_task_titles(pair, hire_path):
    return [task["title"] for task in pair.helper_client.get(f"{hire_path}/tasks").json["items"]]


def test_hire_names_the_open_job_post(pair):
    create_job_post(pair.family)

    setup = pair.family_client.get(f"{start_hire(pair)}/setup").json

    assert setup["openJobPost"]["title"] == "Nanny for two children"


def test_post_created_after_the_hire_is_not_named(pair):
    hire_path = start_hire(pair)
    create_job_post(pair.family)

    assert pair.family_client.get(f"{hire_path}/setup").json["openJobPost"] is None


def test_rehire_counts_what_it_can_copy(pair, rehire_path):
    setup = pair.family_client.get(f"{rehire_path}/setup").json

    assert (setup["copyableTaskCount"], setup["copyableGuideEntryCount"]) == (1, 1)


def test_copy_takes_the_recurring_tasks(pair, rehire_path):
    pair.family_client.post(f"{rehire_path}/copy-previous")

    assert list_task_titles(pair, rehire_path) == ["Cook dinner"]


def test_copy_takes_the_guide(pair, rehire_path):
    pair.family_client.post(f"{rehire_path}/copy-previous")

    (entry,) = pair.helper_client.get(f"{rehire_path}/guide").json["entries"]
    assert (entry["name"], entry["allergies"]) == ("Leo", "Peanuts")


def test_retried_copy_adds_nothing(pair, rehire_path):
    pair.family_client.post(f"{rehire_path}/copy-previous")

    pair.family_client.post(f"{rehire_path}/copy-previous")

    assert list_task_titles(pair, rehire_path) == ["Cook dinner"]


def test_hire_cancels_an_interview_that_has_not_begun(pair):
    create_interview(pair.chat)

    start_hire(pair)

    assert fetch_one(Interview).status == "cancelled"


def test_hire_ends_an_interview_that_has_begun_without_cancelling_it(pair):
    scheduled_at = get_current_time() - timedelta(minutes=10)
    create_interview(pair.chat, status="scheduled", scheduled_at=scheduled_at)

    start_hire(pair)

    assert pair.helper_client.get("/interviews").json["items"] == []
    assert fetch_one(Interview).status == "scheduled"
