"""Every operation and socket event, sent by a user whom the other one has reported or blocked.

Each test compares all that the other user can read before and after each request. The operations
with one `setup` share a test, since a scenario and its reads cost far more than a request.
"""

from collections import defaultdict
from string import Formatter

import pytest

from tests.access.operations import MEMBERS, OPERATIONS, UNRESTRICTED
from tests.access.requests import (
    HTTP_OPERATIONS,
    SERVER_EVENT_NAMES,
    SOCKET_EVENTS,
    build_request,
    send_request,
)
from tests.access.scenario import create_scenario
from tests.factories.reports import post_report
from tests.support.database import restore_snapshot, take_snapshot
from tests.support.exports import export_records
from waijai.clock import get_current_time
from waijai.extensions import limiter


def list_caller_roles(operation):
    """An operation that concerns only its caller is sent in one role."""
    roles = [role for role in operation.roles if role in MEMBERS]
    return roles[:1] if operation.access == UNRESTRICTED else roles


CALLERS = [
    (name, role)
    for name, operation in OPERATIONS.items()
    for role in list_caller_roles(operation)
    # The scenario's reference is about the helper, so the family has nothing to reply to.
    if (name, role) != ("reply_to_reference", "family")
]
# A request with such a status did not reach its operation.
INCONCLUSIVE_STATUSES = (401, 429, 500)
CHAT_READS = {"get_chat", "list_chats"}
HIRE_END_READS = {"hire.updated", "list_hires", "get_agreement", "list_agreements", "export:hires"}
# These reads show the existence of a reference or reply. safety/test_reported_references.py covers
# its text.
REPLY_READS = {"reference.updated", "get_hire_references", "export:hireReferences"}
PAYMENT_READS = {"hire.updated", "list_pay_statements", "export:payStatements"}
EARNINGS_READS = {"hire.updated", "list_pay_statements", "get_calendar"}
# These events carry only an id.
COMMON_CHANGES = {
    "create_block": {"visibility.updated"},
    "reply_to_reference": REPLY_READS,
    # Wages stay owed and a hire can always end. These writes hold only amounts and dates.
    "record_payment": PAYMENT_READS,
    "correct_paid_amount": PAYMENT_READS,
    "record_received_amount": PAYMENT_READS,
    "add_leave_bonus": EARNINGS_READS | {"export:hireEntries"},
    "give_notice": EARNINGS_READS | {"list_hires", "list_tasks", "export:hires"},
}
DELETION_READS = {"visibility.updated", "list_restricted_users", "export:chats"}
# `EXPECTED_CHANGES` holds the reads and events that a request changes for the other user, by
# restriction and operation. Any other request changes none.
EXPECTED_CHANGES = {
    "report": COMMON_CHANGES | {
        "set_listing_pause": {"helper.updated"},
        "submit_helper_profile": {"helper.updated"},
        "update_profile_extras": {"helper.updated"},
        "delete_past_job": {"helper.updated"},
        "delete_me": DELETION_READS | {"export:reports"},
        "create_reference": {"get_hire_references"},
        "delete_message_attachment": {"export:messages"},
        # A report hides the records of an ended hire, except its agreement.
        "end_hire": HIRE_END_READS | {
            "get_guide", "get_hire_references", "list_completions", "list_hire_offers",
            "list_tasks", "get_log_week", "get_hire_setup",
        },
    },
    # A blocker keeps the chat, with its read position and cached translations.
    "block": COMMON_CHANGES | {
        "delete_me": DELETION_READS | CHAT_READS | {"export:blocks"},
        "read": CHAT_READS,
        "delete_message_attachment": CHAT_READS | {
            "list_messages", "list_deleted_attachments", "export:messages",
        },
        "create_translation": CHAT_READS | {"list_messages"},
        "end_hire": HIRE_END_READS | CHAT_READS | {"list_messages", "export:messages"},
    },
}  # fmt: skip


def list_reads(role, values):
    """Return the GET operations of `role` whose path parameters `values` has."""
    return [
        name
        for name, operation in HTTP_OPERATIONS.items()
        if operation["method"] == "GET"
        # test_access_matrix.py reports an operation that is missing from OPERATIONS.
        and name in OPERATIONS
        and role in OPERATIONS[name].roles
        and all(key in values for _, key, _, _ in Formatter().parse(operation["path"]) if key)
    ]


def group_callers():
    """Return the operations' names by setup and role."""
    names_by_group = defaultdict(list)
    # Socket events come first, since a deletion closes the caller's socket.
    for name, role in sorted(CALLERS, key=lambda caller: caller[0] not in SOCKET_EVENTS):
        names_by_group[OPERATIONS[name].setup, role].append(name)
    return names_by_group


NAMES_BY_GROUP = group_callers()


def read_responses(client, role, values):
    return {
        name: send_request(client, build_request(name, values)) for name in list_reads(role, values)
    }


def read_export(client):
    """The export's own notification is left out. The inbox is compared as a read."""
    records = export_records(client)
    return {f"export:{name}": rows for name, rows in records.items() if name != "notifications"}


def read_events(socket):
    return {name: socket.get_events(name) for name in SERVER_EVENT_NAMES}


def find_changed_keys(earlier, later):
    return {key for key in later if later[key] != earlier[key]}


class Observer:
    """Finds what a request changes for `reader`, and then restores the database."""

    def __init__(self, client, socket, reader, values):
        self._client, self._socket, self._role = client, socket, reader.role
        # `user_id` names the reader, so that the reads include the references about the reader.
        self._values = values | {"user_id": reader.id}
        self._reads = read_export(client) | read_responses(client, self._role, self._values)
        self._snapshot = take_snapshot()

    def observe_request(self, caller_client, request):
        """Return the names of the events and reads that `request` changes."""
        limiter.reset()
        earlier_events = read_events(self._socket)
        reply = send_request(caller_client, request)
        assert reply.status not in INCONCLUSIVE_STATUSES, request.name
        changed_names = find_changed_keys(earlier_events, read_events(self._socket))
        # With the clock stopped, a read can change only if a row does.
        if take_snapshot() != self._snapshot:
            client = self._client
            reads = read_responses(client, self._role, self._values) | read_export(client)
            changed_names |= find_changed_keys(self._reads, reads)
            restore_snapshot(self._snapshot)
        return changed_names


@pytest.fixture
def scenario(setup, role, app, connect_socket):
    return create_scenario(app, connect_socket, role, *([setup] if setup else []))


@pytest.mark.parametrize("restriction", ["report", "block"])
@pytest.mark.parametrize(("setup", "role"), list(NAMES_BY_GROUP))
def test_request_changes_only_the_listed_reads_of_the_other_user(
    setup, role, restriction, scenario, sign_in, time_machine
):
    names = NAMES_BY_GROUP[setup, role]
    caller, reader = scenario.get_user(role), scenario.get_other_user(role)
    caller_client, caller_socket = sign_in(caller), scenario.get_socket(caller)
    client, socket = sign_in(reader), scenario.get_socket(reader)
    if restriction == "report":
        post_report(client, caller)
    else:
        client.put(f"/blocks/{caller.id}")
    # Signed media URLs contain a time.
    time_machine.move_to(get_current_time(), tick=False)
    observer = Observer(client, socket, reader, scenario.values)

    changes = {
        name: observer.observe_request(
            caller_socket if name in SOCKET_EVENTS else caller_client,
            build_request(name, scenario.values),
        )
        for name in names
    }

    other_role_reads = {name for name, row in OPERATIONS.items() if reader.role not in row.roles}
    assert changes == {
        name: EXPECTED_CHANGES[restriction].get(name, set()) - other_role_reads for name in names
    }
