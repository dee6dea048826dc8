from datetime import UTC, datetime

import pytest

from tests.factories.support import send_support_message
from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all, fetch_one
from waijai.models.audit_entry import AuditEntry
from waijai.models.support import SupportMessage


@pytest.fixture
def waiting_helpers(sign_in):
    """Three helpers who wrote in this order."""
    helpers = [HelperFactory() for _ in range(3)]
    for helper in helpers:
        send_support_message(sign_in(helper), helper)
    return helpers


def list_ids(admin_client, status="unanswered"):
    return [
        item["id"] for item in admin_client.get(f"/admin/support?status={status}").json["items"]
    ]


def get_ids(*users):
    return [str(user.id) for user in users]


def close_conversation(admin_client, user, sequence_number=1):
    body = {"sequenceNumber": sequence_number}
    return admin_client.post(f"/admin/support/{user.id}/close", json=body)


def test_second_message_keeps_the_position_of_the_first(waiting_helpers, admin_client, sign_in):
    send_support_message(sign_in(waiting_helpers[0]), waiting_helpers[0])

    assert list_ids(admin_client) == get_ids(*waiting_helpers)


def test_next_page_continues_after_the_cursor(waiting_helpers, admin_client):
    cursor = admin_client.get("/admin/support?limit=2").json["nextCursor"]

    page = admin_client.get("/admin/support", query_string={"cursor": cursor}).json

    assert [item["id"] for item in page["items"]] == get_ids(waiting_helpers[2])
    assert page["unansweredCount"] == 3


def test_answered_conversations_start_with_the_latest(waiting_helpers, admin_client):
    first, second, third = waiting_helpers

    send_support_message(admin_client, first)
    send_support_message(admin_client, second)

    assert list_ids(admin_client, "answered") == get_ids(second, first)
    assert list_ids(admin_client) == get_ids(third)


def test_reading_does_not_answer(helper, helper_client, admin_client):
    send_support_message(helper_client, helper)

    admin_client.put(f"/support/{helper.id}/read-position", json={"sequenceNumber": 1})

    assert list_ids(admin_client) == get_ids(helper)


def test_conversation_that_an_admin_starts_is_answered(helper, admin_client):
    send_support_message(admin_client, helper)

    assert list_ids(admin_client, "answered") == get_ids(helper)


def test_closed_conversation_leaves_the_unanswered_list(waiting_helpers, admin_client):
    close_conversation(admin_client, waiting_helpers[0])

    assert list_ids(admin_client) == get_ids(*waiting_helpers[1:])
    assert list_ids(admin_client, "closed") == get_ids(waiting_helpers[0])


def test_new_message_reopens_a_conversation_as_the_newest(waiting_helpers, admin_client, sign_in):
    first, second, third = waiting_helpers
    close_conversation(admin_client, first)

    send_support_message(sign_in(first), first)

    assert list_ids(admin_client) == get_ids(second, third, first)


def test_close_is_refused_after_an_unseen_message(helper, helper_client, admin_client):
    send_support_message(helper_client, helper)
    send_support_message(helper_client, helper)

    assert get_error(close_conversation(admin_client, helper)) == (409, "support_message_unseen")


def test_repeated_close_has_one_audit_entry(helper, helper_client, admin_client):
    send_support_message(helper_client, helper)

    close_conversation(admin_client, helper)
    close_conversation(admin_client, helper)

    assert [entry.action for entry in fetch_all(AuditEntry)] == ["support_closed"]


def test_wait_lasts_from_the_first_message_to_the_first_answer(
    helper, helper_client, admin_client, time_machine
):
    clients = (helper_client, helper_client, admin_client, admin_client)
    for hour, client in enumerate(clients, start=1):
        time_machine.move_to(datetime(2027, 1, 11, hour, tzinfo=UTC), tick=False)
        send_support_message(client, helper)

    message = fetch_one(SupportMessage, starts_wait=True)
    assert message.sent_at == datetime(2027, 1, 11, 1, tzinfo=UTC)
    assert message.wait_ended_at == datetime(2027, 1, 11, 3, tzinfo=UTC)


def test_statement_count_is_the_same_for_one_row_and_three(
    waiting_helpers, admin_client, record_statements
):
    with record_statements() as single_row_statements:
        admin_client.get("/admin/support?limit=1")
    with record_statements() as statements:
        admin_client.get("/admin/support")

    assert len(statements) == len(single_row_statements)
