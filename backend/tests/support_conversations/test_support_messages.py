"""A user's conversation with the team."""

from uuid import uuid4

import pytest

from tests.factories.support import post_support_message, send_support_message
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.exports import export_records, export_text
from waijai.models.audit_entry import AuditEntry
from waijai.models.support import SupportMessage
from waijai.services.support import support_messages

TEAM_ID = "00000000-0000-0000-0000-000000000000"


def translate_message(client, message):
    return client.post("/translations", json={"source": "support_message", "id": message["id"]})


def mark_read(client, user, sequence_number):
    client.put(f"/support/{user.id}/read-position", json={"sequenceNumber": sequence_number})


def test_conversation_exists_before_the_first_message(helper, helper_client):
    conversation = helper_client.get(f"/support/{helper.id}").json

    assert conversation["lastMessage"] is None
    assert conversation["otherUser"]["id"] == TEAM_ID


def test_every_admin_receives_a_message_live(helper, helper_client, connect_socket):
    sockets = [connect_socket(AdminFactory()), connect_socket(AdminFactory())]

    message = send_support_message(helper_client, helper)

    assert [socket.get_events("message.new") for socket in sockets] == [[{"message": message}]] * 2


def test_other_user_receives_no_event(helper, helper_client, connect_socket):
    socket = connect_socket(FamilyFactory())

    send_support_message(helper_client, helper)

    assert socket.get_events("message.new") == []


def test_user_never_learns_which_admin_answered(
    admin, admin_client, helper, helper_client, connect_socket
):
    socket = connect_socket(helper)

    send_support_message(admin_client, helper)

    paths = [f"/support/{helper.id}", f"/support/{helper.id}/messages", "/notifications"]
    responses = [helper_client.get(path).json for path in paths]
    (event,) = socket.get_events("message.new")
    assert event["message"]["senderId"] == TEAM_ID
    assert str(admin.id) not in str([event, responses, export_text(helper_client)])


def test_each_side_gets_a_translation_into_its_language(helper, helper_client, admin_client):
    question = send_support_message(helper_client, helper, "ຊ່ວຍແດ່")
    answer = send_support_message(admin_client, helper, "Of course")

    assert translate_message(admin_client, question).json["text"] == "[en] ຊ່ວຍແດ່"
    assert translate_message(helper_client, answer).json["text"] == "[lo] Of course"


def test_paywalled_family_gets_a_translation(sign_in, admin_client):
    family = FamilyFactory(chat_lang="fr", profile__free_views_used=5)
    answer = send_support_message(admin_client, family, "Hello")

    assert translate_message(sign_in(family), answer).json["text"] == "[fr] Hello"


def test_other_user_cannot_translate_a_message(sign_in, helper, helper_client):
    message = send_support_message(helper_client, helper)

    assert translate_message(sign_in(HelperFactory()), message).status_code == 404


def test_answers_share_one_notification(helper, helper_client, admin_client):
    send_support_message(admin_client, helper)
    send_support_message(admin_client, helper)

    notifications = helper_client.get("/notifications").json["items"]

    assert [(item["kind"], item["actor"]) for item in notifications] == [("support_message", None)]


@pytest.mark.parametrize(("is_enabled", "expected_count"), [(True, 1), (False, 0)])
def test_messages_toggle_decides_the_push(
    helper, admin_client, adapters, is_enabled, expected_count
):
    update_record(helper, notify_messages=is_enabled, notify_matches=not is_enabled)

    send_support_message(admin_client, helper)

    assert len(adapters.push_gateway.sent_pushes) == expected_count


def test_answer_is_in_the_audit_log(admin, admin_client, helper):
    send_support_message(admin_client, helper)

    entry = fetch_one(AuditEntry, action="support_message_sent")
    assert (entry.admin_id, entry.target_user_id) == (admin.id, helper.id)


@pytest.mark.parametrize(("read_number", "expected_count"), [(0, 2), (1, 1), (99, 0)])
def test_unread_count_covers_the_other_side_after_the_read_position(
    helper, helper_client, admin_client, read_number, expected_count
):
    for client in (admin_client, helper_client, admin_client):
        send_support_message(client, helper)

    mark_read(helper_client, helper, read_number)

    assert helper_client.get(f"/support/{helper.id}").json["unreadCount"] == expected_count


def test_user_sees_that_the_team_has_read(helper, helper_client, admin_client, connect_socket):
    send_support_message(helper_client, helper)
    socket = connect_socket(helper)

    mark_read(admin_client, helper, 1)

    assert [event["readerId"] for event in socket.get_events("read")] == [TEAM_ID]
    assert helper_client.get(f"/support/{helper.id}").json["otherReadSequenceNumber"] == 1


@pytest.mark.parametrize(
    ("query", "expected_numbers", "expected_has_more"),
    [
        ("limit=2", [3, 4], True),
        ("limit=2&before=3", [1, 2], False),
        ("limit=2&after=1", [2, 3], True),
        ("limit=2&after=2", [3, 4], False),
    ],
)
def test_messages_are_paged_by_sequence_number(
    helper, helper_client, query, expected_numbers, expected_has_more
):
    for _ in range(4):
        send_support_message(helper_client, helper)

    page = helper_client.get(f"/support/{helper.id}/messages?{query}").json

    assert [message["sequenceNumber"] for message in page["items"]] == expected_numbers
    assert page["hasMore"] is expected_has_more


def test_zawgyi_is_shown_as_unicode(helper, helper_client):
    message = send_support_message(helper_client, helper, "ေက်းဇူးတင္ပါတယ္")

    assert message["text"] == "ကျေးဇူးတင်ပါတယ်"


def test_blank_message_is_refused(helper, helper_client):
    assert post_support_message(helper_client, helper, " \u200b").status_code == 422


def test_client_id_of_the_other_side_is_refused(helper, helper_client, admin_client):
    client_id = uuid4()
    send_support_message(admin_client, helper, clientId=client_id)

    response = post_support_message(helper_client, helper, clientId=client_id)

    assert get_error(response) == (409, "id_in_use")


def test_message_over_the_hourly_limit_is_refused(helper, helper_client, monkeypatch):
    monkeypatch.setattr(support_messages, "USER_RATE_LIMIT", "1/hour")
    send_support_message(helper_client, helper)

    assert get_error(post_support_message(helper_client, helper)) == (429, "hourly_limit")


def test_admin_has_no_conversation(admin, admin_client):
    assert post_support_message(admin_client, admin).status_code == 404


def test_admin_cannot_write_to_a_deleted_user(admin_client, helper):
    update_record(helper, status="deleted")

    assert post_support_message(admin_client, helper).status_code == 404


def test_export_holds_both_sides_in_order(helper, helper_client, admin_client):
    send_support_message(helper_client, helper, "Question")
    send_support_message(admin_client, helper, "Answer")

    messages = export_records(helper_client)["supportMessages"]

    assert [(item["isFromTeam"], item["text"]) for item in messages] == [
        (False, "Question"),
        (True, "Answer"),
    ]


def test_account_deletion_erases_the_conversation(helper, helper_client, admin_client):
    send_support_message(helper_client, helper)

    helper_client.delete("/me")

    assert fetch_all(SupportMessage) == []
    assert admin_client.get("/admin/support").json["unansweredCount"] == 0
