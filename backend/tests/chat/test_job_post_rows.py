"""The timeline names the post that the helper answers."""

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_report


@pytest.fixture
def first_post(family):
    return create_job_post(family, title="Weekend maid")


@pytest.fixture
def second_post(family):
    return create_job_post(family, title="Nanny for twins")


def open_post(client, job_post):
    return client.post("/chats", json={"jobPostId": str(job_post.id)})


def send_text(client, chat, text):
    client.post("/messages", json=build_message_body(chat, text=text))


def list_texts(client, chat):
    return [item["text"] for item in client.get(f"/chats/{chat.id}/messages").json["items"]]


def test_opening_a_post_without_writing_adds_no_row(sign_in, helper, chat, first_post):
    open_post(sign_in(helper), first_post)

    assert list_texts(sign_in(helper), chat) == []


def test_each_post_precedes_its_answer(sign_in, family, helper, chat, first_post, second_post):
    client = sign_in(helper)
    open_post(client, first_post)
    send_text(client, chat, "I can clean")

    open_post(client, second_post)
    send_text(client, chat, "I also mind children")

    assert list_texts(sign_in(family), chat) == [
        "Weekend maid",
        "I can clean",
        "Nanny for twins",
        "I also mind children",
    ]


def test_chat_names_the_post_answered_last(sign_in, helper, first_post, second_post):
    client = sign_in(helper)
    open_post(client, first_post)

    assert open_post(client, second_post).json["jobPostId"] == str(second_post.id)


class TestAnsweredPost:
    @pytest.fixture(autouse=True)
    def answer_first_post(self, sign_in, helper, chat, first_post):
        open_post(sign_in(helper), first_post)
        send_text(sign_in(helper), chat, "I can clean")

    def test_opening_it_again_adds_no_row(self, sign_in, helper, chat, first_post):
        open_post(sign_in(helper), first_post)

        assert list_texts(sign_in(helper), chat) == ["Weekend maid", "I can clean"]

    def test_row_is_not_unread(self, sign_in, family, chat):
        assert sign_in(family).get(f"/chats/{chat.id}").json["unreadCount"] == 1

    def test_row_outlives_the_post(self, sign_in, family, chat, first_post):
        sign_in(family).delete(f"/job-posts/{first_post.id}")

        assert list_texts(sign_in(family), chat) == ["Weekend maid", "I can clean"]

    def test_reporter_gets_no_later_row(self, sign_in, connect_socket, family, helper, second_post):
        create_report(family, helper)
        family_socket = connect_socket(family)

        open_post(sign_in(helper), second_post)

        assert family_socket.get_events("message.new") == []
