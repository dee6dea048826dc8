"""SQL statement counts. The other lists assert theirs in their own test modules."""

import pytest

from tests.calls.support import create_call_pair
from tests.factories.day_logs import create_log_entry
from tests.factories.hires import (
    build_offer_body,
    build_task_body,
    build_tick_body,
    create_signed_in_pair,
)
from tests.factories.household import create_guide_entry, create_reference
from tests.factories.job_posts import create_job_post
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_chat, create_hire, create_offer, create_report
from tests.factories.pay import create_paid_hire
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.database import update_record

ROW_COUNT = 3


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


@pytest.fixture
def count_list_statements(record_statements):
    def count_statements(client, path):
        with record_statements() as statements:
            response = client.get(path)
        assert len(response.json["items"]) == ROW_COUNT
        return len(statements)

    return count_statements


@pytest.fixture
def negotiated_hire(pair):
    """A hire whose offer is the last of ROW_COUNT, each of which counters the previous one."""
    hire = create_hire(pair.chat)
    update_record(hire.offer, version=ROW_COUNT)
    previous_id = None
    for version in range(1, ROW_COUNT):
        previous_id = create_offer(
            pair.chat, version=version, status="countered", countered_offer_id=previous_id
        ).id
    update_record(hire.offer, countered_offer_id=previous_id)
    return hire


@pytest.mark.parametrize("role", ["family", "helper"])
def test_message_send_statement_count(pair, connect_socket, record_statements, role):
    socket, body = connect_socket(getattr(pair, role)), build_message_body(pair.chat)

    with record_statements() as statements:
        acknowledgement = socket.emit("message.send", body)

    assert acknowledgement["status"] == 200
    assert len(statements) == 4


def test_message_send_statements_fit_the_drivers_cache(pair, connect_socket, record_statements):
    """psycopg parses a longer statement again at each execution."""
    socket, body = connect_socket(pair.family), build_message_body(pair.chat)

    with record_statements() as statements:
        socket.emit("message.send", body)

    assert max(map(len, statements)) <= 4096


@pytest.fixture
def count_post_statements(pair, record_statements):
    def count_statements(path, body):
        with record_statements() as statements:
            response = pair.family_client.post(path, json=body)
        assert response.status_code in (200, 201)
        return len(statements)

    return count_statements


def test_offer_send_statement_count(pair, count_post_statements):
    assert count_post_statements(f"/chats/{pair.chat.id}/offers", build_offer_body()) == 6


def test_offer_acceptance_statement_count(pair, count_post_statements):
    offer = create_offer(pair.chat, from_id=pair.helper.id)

    assert count_post_statements(f"/offers/{offer.id}/accept", None) == 13


def test_task_creation_statement_count(pair, count_post_statements):
    hire = create_hire(pair.chat)

    assert count_post_statements(f"/hires/{hire.id}/tasks", build_task_body()) == 8


def test_tick_statement_count(pair, count_post_statements):
    hire = create_hire(pair.chat)
    task = pair.family_client.post(f"/hires/{hire.id}/tasks", json=build_task_body()).json

    assert count_post_statements(f"/tasks/{task['id']}/ticks", build_tick_body()) == 9


def test_like_statement_count(pair, record_statements):
    with record_statements() as statements:
        response = pair.family_client.put(f"/swipes/{pair.helper.id}", json={"decision": "like"})

    assert response.status_code == 204
    assert len(statements) == 4


def test_job_post_list_statement_count(pair, count_list_statements):
    for _ in range(ROW_COUNT):
        create_job_post(pair.family)

    assert count_list_statements(pair.family_client, "/job-posts") == 2


@pytest.mark.usefixtures("negotiated_hire")
def test_chat_offer_list_statement_count(pair, count_list_statements):
    assert count_list_statements(pair.family_client, f"/chats/{pair.chat.id}/offers") == 5


def test_hire_offer_list_statement_count(pair, negotiated_hire, count_list_statements):
    assert count_list_statements(pair.family_client, f"/hires/{negotiated_hire.id}/offers") == 3


def test_recommendation_list_statement_count(sign_in, count_list_statements):
    HelperFactory.create_batch(ROW_COUNT)

    assert count_list_statements(sign_in(FamilyFactory()), "/recommendations") == 7


def test_reference_list_statement_count(pair, count_list_statements):
    for family in FamilyFactory.create_batch(ROW_COUNT):
        create_reference(create_hire(create_chat(family, pair.helper)), family.id)

    assert count_list_statements(pair.helper_client, f"/users/{pair.helper.id}/references") == 4


def test_user_report_list_statement_count(sign_in, count_list_statements):
    family = FamilyFactory()
    for helper in HelperFactory.create_batch(ROW_COUNT):
        create_report(helper, family)

    assert count_list_statements(sign_in(AdminFactory()), f"/admin/users/{family.id}/reports") == 4


def test_guide_statement_count(pair, record_statements):
    hire = create_hire(pair.chat)
    for _ in range(ROW_COUNT):
        create_guide_entry(hire)

    with record_statements() as statements:
        response = pair.helper_client.get(f"/hires/{hire.id}/guide")

    assert response.status_code == 200
    assert len(statements) == 5


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/chats/{chat_id}", 5),
        ("/hires/{hire_id}/calendar", 7),
        ("/hires/{hire_id}/log", 4),
        ("/hires/{hire_id}/statements", 10),
    ],
)
def test_pair_read_statement_count(pair, record_statements, path, expected_count):
    hire = create_paid_hire(pair.chat)
    for _ in range(ROW_COUNT):
        create_log_entry(hire, pair.helper.id)

    with record_statements() as statements:
        response = pair.family_client.get(path.format(chat_id=pair.chat.id, hire_id=hire.id))

    assert response.status_code == 200
    assert len(statements) == expected_count


def test_first_profile_view_statement_count(pair, record_statements):
    helper = HelperFactory()

    with record_statements() as statements:
        response = pair.family_client.put(f"/profile-views/{helper.id}")

    assert response.status_code == 200
    assert len(statements) == 6


def test_call_heartbeat_statement_count(connect_socket, record_statements):
    pair = create_call_pair(connect_socket)
    pair.connect_call()

    with record_statements() as statements:
        acknowledgement = pair.send_heartbeat(pair.family_socket)

    assert acknowledgement["status"] == 200
    assert len(statements) == 6
