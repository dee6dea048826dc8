from uuid import uuid4

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.users import HelperFactory
from tests.support.database import update_record


@pytest.fixture
def post(pair):
    return create_job_post(pair.family)


def open_post_chat(pair, post):
    pair.helper_client.post("/chats", json={"jobPostId": str(post.id)})


def answer_post(pair, post):
    open_post_chat(pair, post)
    message = {"chatId": str(pair.chat.id), "clientId": str(uuid4()), "text": "Hello"}
    pair.helper_client.post("/messages", json=message)


def list_helper_ids(pair, post):
    answers = pair.family_client.get(f"/job-posts/{post.id}/answers").json["items"]
    return [answer["helper"]["id"] for answer in answers]


def list_answer_counts(pair):
    return [post["answerCount"] for post in pair.family_client.get("/job-posts").json["items"]]


def test_post_lists_the_helper_who_answered(pair, post):
    answer_post(pair, post)

    assert list_helper_ids(pair, post) == [str(pair.helper.id)]


def test_opening_a_chat_without_writing_is_no_answer(pair, post):
    open_post_chat(pair, post)

    assert list_helper_ids(pair, post) == []


def test_helper_who_answered_two_posts_is_counted_for_each(pair, post):
    answer_post(pair, post)
    answer_post(pair, create_job_post(pair.family))
    create_job_post(pair.family)

    assert list_answer_counts(pair) == [0, 1, 1]


def test_chat_of_release_1_0_0_is_an_answer(pair, post):
    update_record(pair.chat, job_post_id=post.id, last_sequence_number=2)

    assert list_helper_ids(pair, post) == [str(pair.helper.id)]


def test_blocked_helper_is_not_listed(pair, post):
    answer_post(pair, post)

    pair.family_client.put(f"/blocks/{pair.helper.id}")

    assert list_helper_ids(pair, post) == []


def test_reported_helper_is_not_counted(pair, post):
    answer_post(pair, post)

    report = {"id": str(uuid4()), "reason": "fraud"}
    pair.family_client.post(f"/users/{pair.helper.id}/reports", json=report)

    assert list_answer_counts(pair) == [0]


def test_deleted_helper_is_not_listed(pair, post):
    answer_post(pair, post)

    pair.helper_client.delete("/me")

    assert list_helper_ids(pair, post) == []


def test_board_marks_the_post_that_the_helper_answered(pair, post):
    answer_post(pair, post)

    assert pair.helper_client.get(f"/job-board/{post.id}").json["isAnswered"] is True


def test_board_does_not_reveal_the_answer_of_another_helper(pair, post, sign_in):
    answer_post(pair, post)

    assert sign_in(HelperFactory()).get(f"/job-board/{post.id}").json["isAnswered"] is False
