"""Who must agree to an entry and to its cancellation."""

from functools import partial

import pytest

from tests.calendars.support import MONDAY, OTHER_ROLES
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one
from waijai.models.hire_entry import HireEntry
from waijai.models.message import Message
from waijai.models.notification import Notification


@pytest.mark.parametrize(
    ("kind", "role", "expected_status"),
    [
        ("annual_leave", "helper", "pending"),
        ("annual_leave", "family", "pending"),
        ("personal_leave", "helper", "pending"),
        ("personal_leave", "family", "pending"),
        ("unpaid_leave", "helper", "pending"),
        ("unpaid_leave", "family", "pending"),
        ("sick_leave", "helper", "accepted"),
        ("sick_leave", "family", "pending"),
        ("family_away", "family", "accepted"),
        ("bonus", "family", "accepted"),
        ("extra_hours", "helper", "pending"),
        ("extra_hours", "family", "accepted"),
        ("expense", "helper", "pending"),
        ("expense", "family", "accepted"),
        ("advance", "helper", "pending"),
        ("advance", "family", "pending"),
    ],
)
def test_status_of_a_new_entry(hire, kind, role, expected_status):
    assert hire.post_entry(role, kind).json["status"] == expected_status


@pytest.mark.parametrize("kind", ["family_away", "bonus"])
def test_helper_cannot_record_the_familys_kinds(hire, kind):
    assert hire.post_entry("helper", kind).status_code == 403


@pytest.mark.parametrize(
    ("role", "action", "expected_status"),
    [
        ("family", "accept", "accepted"),
        ("family", "decline", "declined"),
        ("helper", "withdraw", "withdrawn"),
    ],
)
def test_answer_to_a_request(hire, role, action, expected_status):
    entry = hire.post_entry("helper", "personal_leave").json

    assert hire.post_action(role, entry, action).json["status"] == expected_status


@pytest.mark.parametrize(
    ("role", "action"), [("helper", "accept"), ("helper", "accept_as_paid"), ("family", "withdraw")]
)
def test_member_cannot_take_the_other_members_action(hire, role, action):
    entry = hire.post_entry("helper", "annual_leave").json

    assert get_error(hire.post_action(role, entry, action)) == (409, "entry_changed")


def test_withdrawn_request_cannot_be_accepted(hire):
    entry = hire.post_entry("helper", "advance").json
    hire.post_action("helper", entry, "withdraw")

    assert get_error(hire.post_action("family", entry, "accept")) == (409, "entry_changed")


def test_of_a_racing_acceptance_and_withdrawal_one_applies(hire):
    entry = hire.post_entry("helper", "advance").json
    path = f"{hire.path}/entries/{entry['id']}/actions"

    responses = run_in_parallel(
        partial(hire.sign_in(hire.family).post, path, json={"action": "accept", "version": 1}),
        partial(hire.sign_in(hire.helper).post, path, json={"action": "withdraw", "version": 1}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_repeated_answer_adds_no_row(hire):
    entry = hire.post_entry("helper", "advance").json
    hire.post_action("family", entry, "accept")

    response = hire.post_action("family", entry, "accept")

    assert response.status_code == 200
    assert len(fetch_all(Message, hire_entry_event="accepted")) == 1


def test_replayed_acceptance_does_not_accept_a_later_cancellation(hire):
    entry = hire.post_entry("helper", "unpaid_leave").json
    accepted_entry = hire.post_action("family", entry, "accept").json
    hire.post_action("helper", accepted_entry, "request_cancellation")

    hire.post_action("family", entry, "accept")

    assert fetch_one(HireEntry).status == "accepted"


@pytest.mark.parametrize(
    ("kind", "role", "expected_actions"),
    [
        ("family_away", "helper", []),
        ("family_away", "family", ["request_cancellation"]),
        ("bonus", "family", ["request_cancellation"]),
        ("extra_hours", "helper", ["cancel"]),
        ("expense", "family", ["request_cancellation"]),
        ("advance", "helper", ["request_cancellation"]),
        ("advance", "family", ["cancel"]),
    ],
)
def test_actions_on_an_accepted_entry(hire, kind, role, expected_actions):
    hire.create_accepted_entry(kind)

    assert hire.get_calendar(role=role)["entries"][0]["actions"] == expected_actions


@pytest.mark.parametrize(
    ("kind", "today", "role", "expected_action"),
    [
        ("personal_leave", "2027-02-28", "helper", "cancel"),
        ("personal_leave", "2027-02-28", "family", "request_cancellation"),
        ("personal_leave", MONDAY, "helper", "request_cancellation"),
        ("personal_leave", MONDAY, "family", "request_cancellation"),
        ("personal_leave", "2027-03-02", "helper", "request_cancellation"),
        ("personal_leave", "2027-03-02", "family", "cancel"),
        ("unpaid_leave", "2027-02-28", "helper", "request_cancellation"),
        ("unpaid_leave", "2027-03-02", "family", "cancel"),
    ],
)
def test_cancelling_leave_needs_only_the_member_who_loses(hire, kind, today, role, expected_action):
    hire.create_accepted_entry(kind, MONDAY)

    hire.set_date(today)

    assert hire.get_calendar(role=role)["entries"][0]["actions"] == [expected_action]


def test_unanswered_claim_stays_on_record_after_the_familys_deletion(hire):
    hire.post_entry("helper", "extra_hours", "2027-02-15")

    hire.sign_in(hire.family).delete("/me")

    assert [entry["kind"] for entry in hire.get_calendar()["requests"]] == ["extra_hours"]


def test_family_cannot_cancel_a_bonus_alone(hire):
    entry = hire.create_accepted_entry("bonus")

    assert hire.post_action("family", entry, "cancel").status_code == 409


def test_leave_applies_while_its_cancellation_awaits_an_answer(hire):
    entry = hire.create_accepted_entry("personal_leave")

    hire.post_action("family", entry, "request_cancellation")

    assert hire.get_day(MONDAY)["type"] == "leave"


@pytest.mark.parametrize(
    ("role", "action", "expected_balance"),
    [("helper", "accept", 3), ("helper", "decline", 2), ("family", "withdraw", 2)],
)
def test_answer_to_a_cancellation(hire, role, action, expected_balance):
    entry = hire.create_accepted_entry("personal_leave")
    entry = hire.post_action("family", entry, "request_cancellation").json

    hire.post_action(role, entry, action)

    assert hire.get_balance("personal_leave") == expected_balance
    assert hire.get_calendar()["requests"] == []


def test_each_event_is_a_row_of_the_chat(hire):
    entry = hire.create_accepted_entry("advance")
    hire.post_action("family", entry, "cancel")

    rows = hire.sign_in(hire.helper).get(f"/chats/{hire.record.chat_id}/messages").json["items"]

    assert [row["hireEntryEvent"] for row in rows] == ["requested", "accepted", "cancelled"]


@pytest.mark.parametrize("role", ["family", "helper"])
def test_request_notifies_the_other_member(hire, role):
    hire.post_entry(role, "unpaid_leave", "2027-04-12", "2027-04-16")

    notification = fetch_one(Notification, user_id=getattr(hire, OTHER_ROLES[role]).id)

    assert notification.data == {
        "hireId": str(hire.record.id),
        "event": "requested",
        "entryKind": "unpaid_leave",
        "firstDate": "2027-04-12",
        "lastDate": "2027-04-16",
    }


def test_request_makes_the_other_members_app_refetch_the_hire(hire, connect_socket):
    socket = connect_socket(hire.family)

    hire.post_entry("helper", "advance")

    assert len(socket.get_events("hire.updated")) == 1


def test_reading_the_chat_marks_the_requests_notification_read(hire, connect_socket):
    hire.post_entry("helper", "advance")
    body = {"chatId": str(hire.record.chat_id), "sequenceNumber": 1}

    connect_socket(hire.family).emit("read", body)

    assert fetch_one(Notification, user_id=hire.family.id).is_read


def test_twenty_first_open_request_is_refused(hire):
    for _ in range(20):
        hire.post_entry("helper", "expense")

    assert get_error(hire.post_entry("helper", "expense")) == (409, "too_many_open_requests")
