"""Each field that a pair sends is stored, and each transition records its time."""

from datetime import UTC, datetime

import pytest

from tests.calls.support import create_call_pair
from tests.factories.hires import build_offer_body, build_task_body, create_signed_in_pair
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_hire
from tests.factories.reports import post_report
from tests.support.database import fetch_one
from waijai.models.call_session import CallSession
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.report import Report

START_TIME = datetime(2027, 1, 11, 2, 0, tzinfo=UTC)
END_TIME = datetime(2027, 1, 11, 2, 0, 20, tzinfo=UTC)


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


def test_hire_has_every_term_of_its_offer(pair):
    terms = {
        "salaryThb": 16_500,
        "daysPerWeek": 6,
        "hoursPerDay": 7,
        "liveIn": True,
        "startDate": "2027-03-01",
        "notes": "Lunch is provided",
    }
    body = build_offer_body(**terms)
    pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=body)

    hire = pair.helper_client.post(f"/offers/{body['id']}/accept").json

    assert {name: hire["offer"][name] for name in terms} == terms


def test_weekly_task_keeps_every_field(pair):
    path = f"/hires/{create_hire(pair.chat).id}/tasks"
    fields = {
        "title": "Wash the curtains",
        "category": "laundry",
        "recurrence": "weekly",
        "weekday": 4,
        "dueTime": "14:30",
        "notes": "Cold water",
    }

    pair.helper_client.post(path, json=build_task_body(**fields))

    (task,) = pair.family_client.get(path).json["items"]
    assert {name: task[name] for name in fields} == fields


def test_task_names_its_creator(pair):
    path = f"/hires/{create_hire(pair.chat).id}/tasks"

    task = pair.helper_client.post(path, json=build_task_body()).json

    assert task["createdBy"] == str(pair.helper.id)


def test_message_is_stored_untranslated(pair):
    pair.family_client.post("/messages", json=build_message_body(pair.chat, "Good morning"))

    message = fetch_one(Message)
    assert message.text == "Good morning"
    assert message.translations == {}


def test_report_names_the_chat_of_the_pair(pair):
    post_report(pair.family_client, pair.helper)

    assert fetch_one(Report).chat_id == pair.chat.id


def test_ended_hire_has_its_start_and_end_times(time_machine, sign_in):
    time_machine.move_to(START_TIME, tick=False)
    pair = create_signed_in_pair(sign_in)
    hire_id = create_hire(pair.chat).id
    time_machine.move_to(END_TIME, tick=False)

    pair.helper_client.post(f"/hires/{hire_id}/end")

    hire = fetch_one(Hire)
    assert hire.started_at == START_TIME
    assert hire.ended_at == END_TIME


def test_ended_call_has_its_start_and_end_times(time_machine, connect_socket):
    time_machine.move_to(START_TIME, tick=False)
    pair = create_call_pair(connect_socket)
    pair.connect_call()
    time_machine.move_to(END_TIME, tick=False)

    pair.end_call(pair.family_socket)

    call = fetch_one(CallSession)
    assert call.started_at == START_TIME
    assert call.ended_at == END_TIME
