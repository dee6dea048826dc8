from uuid import uuid4

import pytest

from tests.factories.job_posts import STRUCTURED_POST_BODY, create_job_post
from tests.support.database import fetch_one
from tests.support.exports import export_records
from waijai.models.job_post import JobPost


def post_job(pair, **values):
    body = STRUCTURED_POST_BODY | {"id": str(uuid4())} | values
    return pair.family_client.post("/job-posts", json=body)


def get_board_post(pair):
    return pair.helper_client.get("/job-board").json["items"][0]


def test_board_shows_the_facts_of_a_post(pair):
    post_job(pair)

    assert get_board_post(pair).items() >= STRUCTURED_POST_BODY.items()


def test_twins_keep_both_ages(pair):
    assert post_job(pair, childAges=[4, 1, 1]).json["childAges"] == [1, 1, 4]


@pytest.mark.parametrize(
    "values",
    [
        {"roleType": None},
        {"weekdays": []},
        {"weekdays": [8]},
        {"startTime": None},
        {"endTime": "08:30"},
        {"endTime": "24:00"},
        {"childAges": [18]},
        {"childAges": [1] * 7},
        {"pets": ["tiger"]},
        {"description": "x" * 1001},
    ],
    ids=lambda values: str(values)[:30],
)
def test_invalid_fact_returns_422(pair, values):
    assert post_job(pair, **values).status_code == 422


@pytest.mark.parametrize("contact", ["081 234 5678", "emma@example.com"])
def test_contact_detail_in_the_description_does_not_reach_a_helper(pair, contact):
    post_job(pair, description=f"Contact {contact} today")

    assert contact not in pair.helper_client.get("/job-board").text


def test_translated_description_has_no_contact_detail(pair):
    job_post_id = post_job(pair, description="Call 081 234 5678 today").json["id"]
    body = {"source": "job_post_description", "id": job_post_id}

    text = pair.helper_client.post("/translations", json=body).json["text"]

    assert "5678" not in text


def test_retry_of_a_post_with_a_masked_description_succeeds(pair):
    values = {"id": str(uuid4()), "description": "Call 081 234 5678"}
    post_job(pair, **values)

    assert post_job(pair, **values).status_code == 201


def test_edited_description_loses_its_translations(pair):
    post = create_job_post(pair.family, description="Old", description_translations={"th": "Old"})

    pair.family_client.put(f"/job-posts/{post.id}", json=STRUCTURED_POST_BODY)

    assert fetch_one(JobPost).description_translations == {}


@pytest.mark.parametrize(
    ("start_time", "end_time", "expected_hours"),
    [("08:30", "17:30", 8), ("09:00", "13:00", 4), ("20:00", "06:00", 9), ("09:00", "09:30", 1)],
)
def test_offer_defaults_take_the_hours_of_the_post(pair, start_time, end_time, expected_hours):
    post_job(pair, startTime=start_time, endTime=end_time)

    defaults = pair.family_client.get(f"/chats/{pair.chat.id}/offer-defaults").json

    assert defaults["hoursPerDay"] == expected_hours


def test_offer_defaults_take_the_weekdays_and_start_time_of_the_post(pair):
    post_job(pair, weekdays=[5, 1, 3])

    defaults = pair.family_client.get(f"/chats/{pair.chat.id}/offer-defaults").json

    assert defaults.items() >= {"weekdays": [1, 3, 5], "startTime": "08:30"}.items()


def test_chat_row_keeps_the_headline_of_a_deleted_post(pair):
    job_post_id = post_job(pair).json["id"]
    pair.helper_client.post("/chats", json={"jobPostId": job_post_id})
    message = {"chatId": str(pair.chat.id), "clientId": str(uuid4()), "text": "Hello"}
    pair.helper_client.post("/messages", json=message)
    pair.family_client.delete(f"/job-posts/{job_post_id}")

    rows = pair.helper_client.get(f"/chats/{pair.chat.id}/messages").json["items"]

    headlines = [row["jobPostHeadline"] for row in rows if row["kind"] == "job_post"]
    assert [headline["childAges"] for headline in headlines] == [[3, 6]]


def test_recommendations_name_the_facts_of_the_reference_post(pair):
    post_job(pair)

    assert pair.family_client.get("/recommendations").json["referencePost"]["roleType"] == "nanny"


def test_export_contains_the_description(pair):
    post_job(pair)

    records = export_records(pair.family_client)

    assert records["jobPosts"][0]["description"] == "School pick-up at three."
