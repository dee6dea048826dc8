"""A salary below 1,000 THB is refused in offers and job posts. Stored ones stay readable."""

from uuid import uuid4

import pytest

from tests.factories.hires import build_offer_body, create_signed_in_pair
from tests.factories.job_posts import JOB_POST_BODY
from tests.factories.pairs import create_offer


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


def test_offer_below_the_floor_returns_422(pair):
    body = build_offer_body(salaryThb=999)

    response = pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=body)

    assert list(response.json["error"]["details"]) == ["salaryThb"]


def test_job_post_below_the_floor_returns_422(pair):
    body = JOB_POST_BODY | {"id": str(uuid4()), "salaryMin": 999}

    response = pair.family_client.post("/job-posts", json=body)

    assert list(response.json["error"]["details"]) == ["salaryMin"]


def test_stored_offer_below_the_floor_is_listed(pair):
    create_offer(pair.chat, salary_thb=15)

    (offer,) = pair.helper_client.get(f"/chats/{pair.chat.id}/offers").json["items"]

    assert offer["salaryThb"] == 15
