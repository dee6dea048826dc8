import json
import re
from datetime import time, timedelta
from uuid import uuid4

import pytest

from tests.access.account_setups import create_change_code
from tests.factories.attachments import create_photo_message, create_photo_upload
from tests.factories.day_logs import create_log_entry
from tests.factories.hire_entries import create_expense_request
from tests.factories.household import create_reference, create_worked_hire
from tests.factories.interviews import create_interview
from tests.factories.job_posts import create_job_post
from tests.factories.pairs import (
    create_chat,
    create_hire,
    create_offer,
    create_scheduled_hire,
    save_record,
)
from tests.factories.pay import (
    create_ending_hire,
    create_paid_hire,
    create_payable_hire,
    get_current_month,
)
from tests.factories.support import create_support_message
from tests.factories.users import FamilyFactory, HelperFactory, SubscriptionFactory
from tests.paywall.operations import (
    ALWAYS_FREE,
    LIVE_CALL_EVENTS,
    NEEDS_FREE_VIEWS_OR_SUBSCRIPTION,
    NEEDS_SUBSCRIPTION,
)
from tests.support.database import fetch_one, update_record
from tests.support.exports import create_ready_export
from tests.support.media import build_photo
from tests.support.voice import build_voice
from waijai.api.socket_events import CLIENT_EVENTS
from waijai.clock import get_bangkok_date, get_current_time
from waijai.models.chat import Chat
from waijai.models.hire_entry import HireEntry
from waijai.models.log_entry import LogEntry
from waijai.models.message import Message
from waijai.models.profile_view import ProfileView
from waijai.models.swipe import Swipe
from waijai.models.task import Task

PLACEHOLDER = re.compile(r"\{(\w+)\}")
PAYWALLED_OPERATIONS = NEEDS_SUBSCRIPTION + NEEDS_FREE_VIEWS_OR_SUBSCRIPTION
YESTERDAY = get_current_time() - timedelta(days=1)
LAST_WEEK = get_current_time() - timedelta(days=7)

# `STATES` holds the free views used and the subscription's values, by state.
STATES = {
    "active": (5, {"status": "active"}),
    "cancelled_before_period_end": (5, {"status": "cancelled"}),
    "past_due_within_grace": (5, {"status": "past_due", "past_due_since": YESTERDAY}),
    "free_tier": (4, None),
    "paywalled": (5, None),
    "past_due_after_grace": (5, {"status": "past_due", "past_due_since": LAST_WEEK}),
}
SUBSCRIBER_STATES = ["active", "cancelled_before_period_end", "past_due_within_grace"]
PAYWALLED_STATES = ["paywalled", "past_due_after_grace"]


def parametrize_operations(operations):
    ids = [request_line for request_line, _ in operations]
    return pytest.mark.parametrize(("request_line", "body"), operations, ids=ids)


def create_family(state):
    free_views_used, subscription_values = STATES[state]
    family = FamilyFactory(profile__free_views_used=free_views_used)
    if subscription_values:
        SubscriptionFactory(user=family, **subscription_values)
    return family


def create_liked_helper(family):
    helper = HelperFactory()
    save_record(ProfileView(family_id=family.id, helper_id=helper.id))
    save_record(Swipe(family_id=family.id, helper_id=helper.id, decision="like"))
    return helper


def create_message(chat):
    update_record(chat, last_sequence_number=1)
    return save_record(
        Message(chat_id=chat.id, sequence_number=1, sender_id=chat.helper_id, text="สวัสดีค่ะ")
    )


def create_received_interview(chat):
    return create_interview(chat, proposer_id=chat.helper_id)


def create_received_offer(chat):
    return create_offer(chat, from_id=chat.helper_id)


def create_received_reference(chat):
    return create_reference(create_worked_hire(chat), chat.helper_id)


def create_task(hire):
    values = {"title": "Mop", "category": "cleaning", "recurrence": "daily", "due_time": time(9)}
    return save_record(Task(hire_id=hire.id, created_by=hire.family_id, **values))


def create_placeholder_value(app, name, family):
    """Create the record that `name` stands for in operations.py, and return its id."""

    def create_helper_chat():
        return create_chat(family, create_liked_helper(family))

    def create_claimed_hire():
        return create_expense_request(create_scheduled_hire(create_helper_chat())).hire_id

    def create_received_photo():
        chat = create_helper_chat()
        return create_photo_message(app, chat, chat.helper_id).attachment_id

    def create_logged_hire():
        return create_log_entry(create_hire(create_helper_chat()), family.id).hire_id

    value_builders = {
        # A row names its chat before its upload.
        "photo_upload": lambda: create_photo_upload(fetch_one(Chat), family.id).id,
        "received_photo": create_received_photo,
        "sent_photo_message": lambda: create_photo_message(app, create_helper_chat(), family.id).id,
        "new_id": uuid4,
        "family": lambda: family.id,
        "support_message": lambda: create_support_message(family).id,
        "change_code": lambda: create_change_code(app),
        "today": get_bangkok_date,
        "unviewed_helper": lambda: HelperFactory().id,
        "helper": lambda: create_liked_helper(family).id,
        "chat": lambda: create_helper_chat().id,
        "message": lambda: create_message(create_helper_chat()).id,
        "received_interview": lambda: create_received_interview(create_helper_chat()).id,
        "sent_offer": lambda: create_offer(create_helper_chat()).id,
        "received_offer": lambda: create_received_offer(create_helper_chat()).id,
        "hire": lambda: create_hire(create_helper_chat()).id,
        "scheduled_hire": lambda: create_scheduled_hire(create_helper_chat()).id,
        "claimed_hire": create_claimed_hire,
        # It follows `claimed_hire` in its path.
        "claim": lambda: fetch_one(HireEntry).id,
        "logged_hire": create_logged_hire,
        # It follows `logged_hire` in its path.
        "log_entry": lambda: fetch_one(LogEntry).id,
        "task": lambda: create_task(create_hire(create_helper_chat())).id,
        "month": get_current_month,
        "payable_hire": lambda: create_payable_hire(create_helper_chat()).id,
        "paid_hire": lambda: create_paid_hire(create_helper_chat()).id,
        "ending_hire": lambda: create_ending_hire(create_helper_chat()).id,
        "worked_hire": lambda: create_worked_hire(create_helper_chat()).id,
        "received_reference": lambda: create_received_reference(create_helper_chat()).id,
        "job_post": lambda: create_job_post(family).id,
    }
    return str(value_builders[name]())


@pytest.fixture
def get_status(app, sign_in, connect_socket):
    """Send a row of operations.py as a new family in `state`, and return the status code."""

    def send_operation(state, request_line, body):
        family = create_family(state)
        request_line, body = json.loads(
            PLACEHOLDER.sub(
                lambda match: create_placeholder_value(app, match[1], family),
                json.dumps([request_line, body]),
            )
        )
        method, target = request_line.split()
        if target == "/me/export/archive":
            create_ready_export(app, family)
        if method == "EMIT":
            return connect_socket(family).emit(target, body)["status"]
        if "/voice-recordings/" in target:
            return sign_in(family).put(target, data=build_voice()).status_code
        if "/photos/" in target:
            return sign_in(family).put(target, data=build_photo()).status_code
        return sign_in(family).open(target, method=method, json=body).status_code

    return send_operation


@pytest.mark.parametrize("state", SUBSCRIBER_STATES)
@parametrize_operations(PAYWALLED_OPERATIONS)
def test_subscriber_is_allowed(get_status, state, request_line, body):
    assert get_status(state, request_line, body) in (200, 201, 204)


@parametrize_operations(NEEDS_FREE_VIEWS_OR_SUBSCRIPTION)
def test_free_tier_family_is_allowed(get_status, request_line, body):
    assert get_status("free_tier", request_line, body) in (200, 201, 204)


@parametrize_operations(NEEDS_SUBSCRIPTION)
def test_free_tier_family_gets_402(get_status, request_line, body):
    assert get_status("free_tier", request_line, body) == 402


@pytest.mark.parametrize("state", PAYWALLED_STATES)
@parametrize_operations(PAYWALLED_OPERATIONS)
def test_paywalled_family_gets_402(get_status, state, request_line, body):
    assert get_status(state, request_line, body) == 402


@parametrize_operations(ALWAYS_FREE)
def test_paywalled_family_keeps_the_always_free_operations(get_status, request_line, body):
    assert get_status("paywalled", request_line, body) in (200, 201, 202, 204)


def test_tables_list_every_operation_open_to_a_family(app):
    paths = app.extensions["openapi_document"]["paths"]
    family_request_lines = [f"EMIT {event_name}" for event_name in CLIENT_EVENTS] + [
        f"{method.upper()} {path}"
        for path, path_item in paths.items()
        for method, operation in path_item.items()
        if any("family" in scheme["bearer"] for scheme in operation.get("security", []))
    ]
    listed_request_lines = [f"EMIT {event_name}" for event_name in LIVE_CALL_EVENTS] + [
        request_line for request_line, _ in PAYWALLED_OPERATIONS + ALWAYS_FREE
    ]

    assert {PLACEHOLDER.sub("{}", line) for line in listed_request_lines} == {
        PLACEHOLDER.sub("{}", line) for line in family_request_lines
    }
