from uuid import uuid4

import pytest

from tests.factories.job_posts import JOB_POST_BODY, create_job_post
from tests.factories.pairs import create_chat
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.models.chat import Chat
from waijai.models.job_post import JobPost


def build_new_post_body(**values):
    return JOB_POST_BODY | {"id": str(uuid4())} | values


def test_created_post_is_open_and_listed(sign_in):
    client = sign_in(FamilyFactory())

    response = client.post("/job-posts", json=build_new_post_body())

    assert response.status_code == 201
    assert response.json.items() >= (JOB_POST_BODY | {"status": "open"}).items()
    assert client.get("/job-posts").json["items"] == [response.json | {"answerCount": 0}]


def test_parallel_retries_create_one_post(sign_in):
    family, body = FamilyFactory(), build_new_post_body()
    first_client, second_client = sign_in(family), sign_in(family)

    responses = run_in_parallel(
        lambda: first_client.post("/job-posts", json=body),
        lambda: second_client.post("/job-posts", json=body),
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert len(fetch_all(JobPost)) == 1


def test_retry_with_changed_values_keeps_the_first_post(sign_in):
    client, body = sign_in(FamilyFactory()), build_new_post_body()
    client.post("/job-posts", json=body)

    client.post("/job-posts", json=body | {"title": "Cook"})

    assert fetch_one(JobPost).title == "Nanny for two children"


def test_create_with_id_of_another_familys_post_returns_404(sign_in):
    body = build_new_post_body(id=str(create_job_post(FamilyFactory()).id), title="Cook")

    response = sign_in(FamilyFactory()).post("/job-posts", json=body)

    assert response.status_code == 404
    assert fetch_one(JobPost).title == "Nanny for two children"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " \u200b "),
        ("tasks", []),
        ("schedule", "x" * 301),
        ("salaryMin", 99_999_999_999),
        ("salaryMax", 14_999),
        ("district", "1051"),
        ("liveIn", "sometimes"),
        ("startDate", "9999-01-01"),
    ],
)
def test_invalid_field_returns_422_by_name(sign_in, field_name, value):
    body = build_new_post_body(**{field_name: value})

    response = sign_in(FamilyFactory()).post("/job-posts", json=body)

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == [field_name]


def test_duplicate_tasks_are_stored_once(sign_in):
    body = build_new_post_body(tasks=["cooking", "laundry", "cooking"])

    response = sign_in(FamilyFactory()).post("/job-posts", json=body)

    assert response.json["tasks"] == ["cooking", "laundry"]


def test_list_pages_own_posts_newest_first(sign_in):
    family = FamilyFactory()
    for title in ("First", "Second", "Third"):
        create_job_post(family, title=title)
    create_job_post(FamilyFactory())
    client = sign_in(family)

    first_page = client.get("/job-posts?limit=2").json
    last_page = client.get("/job-posts", query_string={"cursor": first_page["nextCursor"]}).json

    titles = [post["title"] for post in first_page["items"] + last_page["items"]]
    assert titles == ["Third", "Second", "First"]


@pytest.mark.parametrize(
    ("field_name", "expected_titles", "expected_schedules"),
    [("title", {}, {"th": "ข"}), ("schedule", {"th": "ก"}, {})],
)
def test_edit_clears_translations_of_the_changed_text(
    sign_in, field_name, expected_titles, expected_schedules
):
    family = FamilyFactory()
    post = create_job_post(
        family, title_translations={"th": "ก"}, schedule_translations={"th": "ข"}
    )

    sign_in(family).put(f"/job-posts/{post.id}", json=JOB_POST_BODY | {field_name: "Changed"})

    stored_post = fetch_one(JobPost)
    assert stored_post.title_translations == expected_titles
    assert stored_post.schedule_translations == expected_schedules


@pytest.mark.parametrize(("old_status", "new_status"), [("open", "closed"), ("closed", "open")])
def test_status_changes(sign_in, old_status, new_status):
    family = FamilyFactory()
    post = create_job_post(family, status=old_status)

    sign_in(family).put(f"/job-posts/{post.id}/status", json={"status": new_status})

    assert fetch_one(JobPost).status == new_status


def test_deleting_a_post_keeps_its_chat(sign_in):
    family = FamilyFactory()
    post = create_job_post(family)
    update_record(create_chat(family, HelperFactory()), job_post_id=post.id)

    sign_in(family).delete(f"/job-posts/{post.id}")

    assert fetch_all(JobPost) == []
    assert fetch_one(Chat).job_post_id is None


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("PUT", "/status"), ("DELETE", "")])
def test_another_familys_post_returns_404_before_the_paywall(sign_in, method, suffix):
    post = create_job_post(FamilyFactory())
    client = sign_in(FamilyFactory(profile__free_views_used=5))

    response = client.open(f"/job-posts/{post.id}{suffix}", method=method, json={})

    assert response.status_code == 404
