"""Every create, sent twice with one client id."""

from dataclasses import replace

import pytest

from tests.access.operations import OPERATIONS
from tests.access.requests import build_request, send_request
from tests.support.database import take_snapshot

CLIENT_ID_FIELDS = ("id", "clientId", "callId")
# `CHANGES` holds the change that turns each create's valid body into a different one.
CHANGES = {
    "create_job_post": {"salaryMax": 19_000},
    "send_message": {"text": "Goodbye"},
    "message.send": {"text": "Goodbye"},
    "send_attachment_message": {"text": "Goodbye"},
    "send_support_message": {"text": "Goodbye"},
    "submit_appeal": {"text": "Goodbye"},
    "create_interview": {"mode": "in_person"},
    "create_offer": {"salaryThb": 41_000},
    "create_counter_offer": {"notes": "13th-month bonus"},
    "revise_offer": {"salaryThb": 41_000},
    "create_task": {"notes": "5 ml"},
    "create_hire_entry": {"amountThb": 420},
    "create_reference": {"rating": 1},
    "report_reference": {"reason": "fraud"},
    "create_report": {"details": "More details"},
    "create_warning": {"reason": "harassment"},
    "create_admin_note": {"text": "Wrote to her"},
}
OTHER_OPERATIONS = {
    # These set the state of an existing record.
    "tick_task",
    "update_task",
    # It stores nothing.
    "preview_terms",
    # Its body has only ids. tests/calls/test_invites.py covers an id from another chat.
    "call.invite",
}


def has_client_id(operation):
    body = operation.body if isinstance(operation.body, dict) else {}
    return any(body.get(field_name) == "$new_id" for field_name in CLIENT_ID_FIELDS)


def test_every_operation_with_a_client_id_has_an_entry():
    names = {name for name, operation in OPERATIONS.items() if has_client_id(operation)}

    assert names == {*CHANGES, *OTHER_OPERATIONS}


@pytest.mark.parametrize("name", CHANGES)
def test_same_id_with_a_different_body_returns_409(name, scenario, create_client):
    client, request = create_client(), build_request(name, scenario.values)
    send_request(client, request)
    snapshot = take_snapshot()

    reply = send_request(client, replace(request, body=request.body | CHANGES[name]))

    assert reply.status == 409
    assert reply.error_code == "already_created"
    assert take_snapshot() == snapshot


@pytest.mark.parametrize("name", CHANGES)
def test_same_id_with_the_same_body_repeats_the_response(name, scenario, create_client):
    client, request = create_client(), build_request(name, scenario.values)
    first_reply = send_request(client, request)
    snapshot = take_snapshot()

    assert send_request(client, request) == first_reply
    assert take_snapshot() == snapshot
