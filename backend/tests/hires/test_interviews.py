from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.interviews import (
    ACCEPTANCE_BODY,
    INTERVIEW_TIME,
    build_interview_body,
    create_interview,
)
from tests.factories.pairs import create_chat, create_report
from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_all, fetch_one
from tests.support.exports import export_text
from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.interview import Interview
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.models.user import User
from waijai.services.safety.suspensions import suspend_user

DAY = timedelta(days=1)
PAST_TIME = get_current_time().replace(microsecond=0) - DAY
SCHEDULED = {"status": "scheduled", "scheduled_at": INTERVIEW_TIME}


def post_proposal(client, chat, **values):
    return client.post(f"/chats/{chat.id}/interviews", json=build_interview_body(**values))


def post_action(client, interview, action, body=ACCEPTANCE_BODY):
    return client.post(f"/interviews/{interview.id}/{action}", json=body)


def list_interviews(client):
    return client.get("/interviews").json["items"]


def test_helper_proposal_appears_in_the_family_timeline(pair):
    interview = post_proposal(pair.helper_client, pair.chat, mode="in_person").json

    (message,) = pair.family_client.get(f"/chats/{pair.chat.id}/messages").json["items"]
    assert message["kind"] == "interview"
    assert message["interview"]["id"] == interview["id"]


def test_proposal_notifies_the_recipient(pair):
    post_proposal(pair.family_client, pair.chat)

    assert fetch_one(Notification, user_id=pair.helper.id).kind == "interview_proposed"


def test_proposed_times_are_sorted_and_deduplicated(pair):
    times = [time.isoformat() for time in (INTERVIEW_TIME + DAY, INTERVIEW_TIME, INTERVIEW_TIME)]

    post_proposal(pair.family_client, pair.chat, proposedTimes=times)

    assert fetch_one(Interview).proposed_times == [INTERVIEW_TIME, INTERVIEW_TIME + DAY]


@pytest.mark.parametrize(
    "times",
    [[], [INTERVIEW_TIME.isoformat()] * 4, ["2027-02-01T10:00"], ["0001-01-01T00:00:00+07:00"]],
)
def test_malformed_times_are_refused(pair, times):
    response = post_proposal(pair.family_client, pair.chat, proposedTimes=times)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("time", [PAST_TIME, INTERVIEW_TIME + 90 * DAY], ids=["past", "distant"])
def test_time_outside_the_next_90_days_is_refused(pair, time):
    response = post_proposal(pair.family_client, pair.chat, proposedTimes=[time.isoformat()])

    assert get_error(response) == (422, "interview_time_out_of_range")


def test_retried_proposal_is_stored_once(pair):
    interview_id = str(uuid4())
    post_proposal(pair.family_client, pair.chat, id=interview_id)

    response = post_proposal(pair.family_client, pair.chat, id=interview_id)

    assert response.status_code == 201
    assert len(fetch_all(Message)) == 1


def test_id_of_another_interview_is_refused(pair):
    interview = create_interview(pair.chat)

    response = post_proposal(pair.helper_client, pair.chat, id=str(interview.id))

    assert get_error(response) == (409, "id_in_use")


def test_concurrent_proposals_open_one_interview(pair):
    responses = run_with_row_contention(
        select(Chat),
        lambda: post_proposal(pair.family_client, pair.chat),
        lambda: post_proposal(pair.helper_client, pair.chat),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_expired_interview_permits_a_new_proposal(pair):
    create_interview(pair.chat, expires_at=PAST_TIME)

    assert post_proposal(pair.family_client, pair.chat).status_code == 201


def test_accepted_interview_stays_open_for_an_hour(pair):
    interview = post_action(pair.helper_client, create_interview(pair.chat), "accept").json

    assert datetime.fromisoformat(interview["scheduledAt"]) == INTERVIEW_TIME
    assert datetime.fromisoformat(interview["expiresAt"]) == INTERVIEW_TIME + timedelta(hours=1)


@pytest.mark.parametrize(
    ("action", "status"),
    [("accept", "scheduled"), ("decline", "declined"), ("cancel", "cancelled")],
)
def test_retried_answer_adds_one_row_and_one_notification(pair, action, status):
    interview = create_interview(pair.chat)
    post_action(pair.helper_client, interview, action)

    response = post_action(pair.helper_client, interview, action)

    assert response.json["status"] == status
    assert fetch_one(Message).kind == "interview_answer"
    assert fetch_one(Notification, user_id=pair.family.id).kind == f"interview_{status}"


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_proposer_cannot_answer(pair, action):
    assert post_action(pair.family_client, create_interview(pair.chat), action).status_code == 403


@pytest.mark.parametrize("action", ["accept", "decline", "cancel"])
def test_unrelated_user_cannot_change_an_interview(pair, sign_in, action):
    response = post_action(sign_in(HelperFactory()), create_interview(pair.chat), action)

    assert response.status_code == 404


@pytest.mark.parametrize("action", ["accept", "decline", "cancel"])
def test_expired_interview_cannot_change(pair, action):
    interview = create_interview(pair.chat, expires_at=PAST_TIME)

    response = post_action(pair.helper_client, interview, action)

    assert get_error(response) == (409, "interview_not_open")


def test_cancelled_interview_cannot_be_accepted(pair):
    interview = create_interview(pair.chat, status="cancelled")

    response = post_action(pair.helper_client, interview, "accept")

    assert get_error(response) == (409, "interview_not_open")


def test_time_that_was_not_proposed_cannot_be_accepted(pair):
    body = {"scheduledAt": (INTERVIEW_TIME + DAY).isoformat()}

    response = post_action(pair.helper_client, create_interview(pair.chat), "accept", body)

    assert get_error(response) == (422, "invalid_input")


def test_proposed_time_in_the_past_cannot_be_accepted(pair):
    interview = create_interview(pair.chat, proposed_times=[PAST_TIME, INTERVIEW_TIME])
    body = {"scheduledAt": PAST_TIME.isoformat()}

    response = post_action(pair.helper_client, interview, "accept", body)

    assert get_error(response) == (422, "interview_time_out_of_range")


@pytest.mark.parametrize("client_name", ["family_client", "helper_client"])
def test_either_member_cancels_a_scheduled_interview(pair, client_name):
    interview = create_interview(pair.chat, **SCHEDULED)

    response = post_action(getattr(pair, client_name), interview, "cancel")

    assert response.json["status"] == "cancelled"


def test_list_has_only_the_open_interviews_of_the_user(pair):
    interview = create_interview(pair.chat, **SCHEDULED)
    create_interview(pair.chat, status="declined")
    create_interview(pair.chat, expires_at=PAST_TIME)
    create_interview(create_chat(pair.family, HelperFactory()))

    (item,) = list_interviews(pair.helper_client)

    assert item["interview"]["id"] == str(interview.id)
    assert item["otherUser"]["id"] == str(pair.family.id)


def test_list_omits_an_interview_with_a_reported_user(pair):
    create_interview(pair.chat)
    create_report(pair.helper, pair.family)

    assert list_interviews(pair.helper_client) == []


def test_list_takes_three_statements(pair, record_statements):
    for helper in HelperFactory.create_batch(3):
        create_interview(create_chat(pair.family, helper))

    with record_statements() as statements:
        items = list_interviews(pair.family_client)

    assert len(items) == 3
    assert len(statements) == 3


def test_block_cancels_the_open_interview(pair):
    create_interview(pair.chat, **SCHEDULED)

    pair.helper_client.put(f"/blocks/{pair.family.id}")

    assert fetch_one(Interview).status == "cancelled"


def test_block_publishes_the_cancellation_to_the_blocked_user(pair, connect_socket):
    create_interview(pair.chat, **SCHEDULED)
    socket = connect_socket(pair.family)

    pair.helper_client.put(f"/blocks/{pair.family.id}")

    assert socket.get_events("interview.updated") == [{"chatId": str(pair.chat.id)}]


def test_suspension_cancels_open_interviews(app, pair):
    create_interview(pair.chat, **SCHEDULED)

    with app.app_context():
        suspend_user(db.session.get_one(User, pair.family.id), admin=None)
        db.session.commit()

    assert fetch_one(Interview).status == "cancelled"


def test_deletion_cancels_open_interviews(pair):
    create_interview(pair.chat)

    pair.family_client.delete("/me")

    assert fetch_one(Interview).status == "cancelled"


def test_export_lists_the_interviews(pair):
    create_interview(pair.chat, mode="in_person")

    assert "in_person" in export_text(pair.helper_client)


@pytest.mark.parametrize(("mode", "expected"), [("in_person", "EmQuartier"), ("video", None)])
def test_only_an_interview_in_person_keeps_its_location(pair, mode, expected):
    response = post_proposal(pair.family_client, pair.chat, mode=mode, location="EmQuartier")

    assert response.json["location"] == expected
