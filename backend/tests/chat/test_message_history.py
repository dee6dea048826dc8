import pytest

from tests.factories.messages import build_message_body, create_text_message
from tests.factories.pairs import create_block, create_chat, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_one
from waijai.models.notification import Notification


@pytest.fixture
def send_messages(sign_in, chat):
    def send_from_each(*senders):
        for sender in senders:
            sign_in(sender).post("/messages", json=build_message_body(chat))

    return send_from_each


def mark_read(socket, chat, sequence_number):
    return socket.emit("read", {"chatId": str(chat.id), "sequenceNumber": sequence_number})


@pytest.mark.parametrize(
    ("query", "expected_sequence_numbers", "expected_has_more"),
    [
        ("", [1, 2, 3, 4, 5], False),
        ("limit=2", [4, 5], True),
        ("limit=2&before=4", [2, 3], True),
        ("limit=2&before=3", [1, 2], False),
        ("limit=2&before=0", [], False),
        ("limit=2&before=99", [4, 5], True),
        ("limit=2&after=1", [2, 3], True),
        ("limit=2&after=3", [4, 5], False),
        ("after=2147483647", [], False),
    ],
)
def test_page_covers_requested_range(
    sign_in, family, chat, query, expected_sequence_numbers, expected_has_more
):
    for _ in range(5):
        create_text_message(chat, family.id)

    page = sign_in(family).get(f"/chats/{chat.id}/messages?{query}").json

    assert [item["sequenceNumber"] for item in page["items"]] == expected_sequence_numbers
    assert page["hasMore"] is expected_has_more


def test_statement_count_does_not_grow_with_messages(sign_in, record_statements, helper, chat):
    for _ in range(10):
        create_text_message(chat, helper.id)
    client = sign_in(helper)

    with record_statements() as statements:
        client.get(f"/chats/{chat.id}/messages")

    assert len(statements) == 4


def test_history_stays_readable_after_block(sign_in, family, helper, chat):
    create_block(family, helper)

    assert sign_in(helper).get(f"/chats/{chat.id}/messages").status_code == 200


def test_history_is_hidden_from_reporter(sign_in, family, helper, chat):
    create_report(family, helper)

    assert sign_in(family).get(f"/chats/{chat.id}/messages").status_code == 404


def test_paywalled_family_cannot_read_history(sign_in, helper):
    family = FamilyFactory(profile__free_views_used=5)
    chat = create_chat(family, helper)

    assert sign_in(family).get(f"/chats/{chat.id}/messages").status_code == 402


def test_read_is_published_to_sender(connect_socket, send_messages, family, helper, chat):
    send_messages(family, family)
    family_socket = connect_socket(family)

    mark_read(connect_socket(helper), chat, 2)

    assert family_socket.get_events("read") == [
        {"chatId": str(chat.id), "readerId": str(helper.id), "sequenceNumber": 2, "unreadCount": 0}
    ]


def test_later_incoming_messages_stay_unread(
    sign_in, connect_socket, send_messages, family, helper, chat
):
    send_messages(helper, family, helper)

    mark_read(connect_socket(family), chat, 1)

    assert sign_in(family).get(f"/chats/{chat.id}").json["unreadCount"] == 1


@pytest.mark.parametrize("sequence_numbers", [[2, 1], [99]], ids=["stale", "beyond_last"])
def test_read_position_neither_goes_back_nor_passes_last_message(
    sign_in, connect_socket, send_messages, family, helper, chat, sequence_numbers
):
    send_messages(family, family)

    for sequence_number in sequence_numbers:
        mark_read(connect_socket(helper), chat, sequence_number)

    assert sign_in(family).get(f"/chats/{chat.id}").json["otherReadSequenceNumber"] == 2


def test_non_member_cannot_mark_read(connect_socket, chat):
    assert mark_read(connect_socket(HelperFactory()), chat, 1)["status"] == 404


def test_reporter_cannot_mark_read(connect_socket, family, helper, chat):
    create_report(helper, family)

    assert mark_read(connect_socket(helper), chat, 1)["status"] == 404


def test_read_marks_message_notification_read(connect_socket, send_messages, family, helper, chat):
    send_messages(family)

    mark_read(connect_socket(helper), chat, 1)

    assert fetch_one(Notification, user_id=helper.id).is_read
