from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.hires import (
    build_task_body,
    build_tick_body,
    create_signed_in_pair,
    revoke_entitlement,
)
from tests.factories.pairs import create_block, create_hire, create_report
from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.models.chat import Chat
from waijai.models.notification import Notification
from waijai.models.task import Task


@pytest.fixture(autouse=True)
def fixed_date(time_machine):
    time_machine.move_to("2027-01-11T09:00:00+07:00")


@pytest.fixture
def hire(pair):
    return create_hire(pair.chat)


@pytest.fixture
def post_task(pair, hire):
    return lambda **values: pair.family_client.post(
        f"/hires/{hire.id}/tasks", json=build_task_body(**values)
    )


@pytest.fixture
def task(post_task):
    return post_task(templateKey="cookDinner").json


def put_task(client, task, **changes):
    return client.put(f"/tasks/{task['id']}", json=task | changes)


def send_every_write(client, task):
    """Create, edit, tick and delete; return the distinct errors."""
    responses = [
        client.post(f"/hires/{task['hireId']}/tasks", json=build_task_body()),
        put_task(client, task, title="Cook rice"),
        client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body()),
        client.delete(f"/tasks/{task['id']}"),
    ]
    return {get_error(response) for response in responses}


def test_template_task_is_pushed_to_the_helper(pair, hire, post_task, adapters):
    task = post_task(templateKey="cookDinner").json

    ((recipient_id, payload),) = adapters.push_gateway.sent_pushes
    assert recipient_id == pair.helper.id
    assert payload["notification"]["kind"] == "task_added"
    assert payload["notification"]["data"] == {
        "hireId": str(hire.id),
        "taskId": task["id"],
        "title": "Cook dinner",
        "templateKey": "cookDinner",
    }


def test_new_task_is_published_to_the_helper(pair, post_task, connect_socket):
    socket = connect_socket(pair.helper)

    task = post_task().json

    assert [event["task"] for event in socket.get_events("task.updated")] == [task]


def test_retried_creation_stores_and_notifies_once(post_task, task):
    response = post_task(id=task["id"], templateKey="cookDinner")

    assert response.status_code == 201
    assert len(fetch_all(Task)) == 1
    assert len(fetch_all(Notification)) == 1


def test_id_of_a_task_in_another_hire_returns_409(task, sign_in):
    other_pair = create_signed_in_pair(sign_in)
    path = f"/hires/{create_hire(other_pair.chat).id}/tasks"

    response = other_pair.family_client.post(path, json=build_task_body(id=task["id"]))

    assert get_error(response) == (409, "id_in_use")


def test_one_time_task_is_due_today_by_default(post_task):
    assert post_task(recurrence="once").json["dueDate"] == "2027-01-11"


def test_daily_task_drops_weekday_and_due_date(post_task):
    task = post_task(weekday=3, dueDate="2027-02-01").json

    assert task["weekday"] is None
    assert task["dueDate"] is None


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"title": " \u200b"}, "title"),
        ({"dueTime": "24:00"}, "dueTime"),
        ({"dueTime": "๑๖:๐๐"}, "dueTime"),
        ({"recurrence": "weekly"}, "weekday"),
        ({"recurrence": "weekly", "weekday": 0}, "weekday"),
        ({"recurrence": "weekly", "weekday": 8}, "weekday"),
    ],
)
def test_invalid_task_returns_422_for_its_field(post_task, values, expected_field):
    response = post_task(**values)

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == [expected_field]


def test_edit_by_the_helper_notifies_the_family(pair, task):
    response = put_task(pair.helper_client, task, dueTime="17:30")

    assert response.json["dueTime"] == "17:30"
    assert response.json["version"] == 2
    assert fetch_one(Notification, user_id=pair.family.id).kind == "task_edited"


@pytest.mark.parametrize(
    ("changes", "expected_key"), [({"notes": "Mild"}, "cookDinner"), ({"title": "Cook rice"}, None)]
)
def test_template_key_lasts_until_the_title_is_edited(pair, task, changes, expected_key):
    assert put_task(pair.helper_client, task, **changes).json["templateKey"] == expected_key


@pytest.mark.parametrize("field", ["title", "notes"])
def test_edit_clears_the_cached_translations(pair, task, field):
    update_record(fetch_one(Task), **{f"{field}_translations": {"th": "ข้าว"}})

    put_task(pair.family_client, task, **{field: "Noodles"})

    assert getattr(fetch_one(Task), f"{field}_translations") == {}


def test_parallel_edits_of_one_version_give_one_409(pair, task):
    responses = run_with_row_contention(
        select(Chat),
        lambda: put_task(pair.family_client, task, notes="Mild"),
        lambda: put_task(pair.helper_client, task, notes="Spicy"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_retried_edit_succeeds_without_a_new_version(pair, task):
    put_task(pair.family_client, task, notes="Mild")

    assert put_task(pair.family_client, task, notes="Mild").json["version"] == 2


def test_tick_does_not_make_an_edit_stale(pair, task):
    pair.helper_client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body())

    assert put_task(pair.family_client, task, notes="Mild").status_code == 200


def test_task_done_today_stays_done_when_made_one_time(pair, task):
    pair.helper_client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body())

    response = put_task(pair.family_client, task, recurrence="once")

    assert response.json["completedOn"] == "2027-01-11"


def test_deletion_is_published_without_a_task(pair, task, connect_socket):
    pair.helper_client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body())
    socket = connect_socket(pair.family)

    pair.helper_client.delete(f"/tasks/{task['id']}")

    expected_event = {"hireId": task["hireId"], "taskId": task["id"], "task": None}
    assert socket.get_events("task.updated") == [expected_event]
    assert fetch_all(Task) == []


def test_concurrent_deletions_give_one_404(pair, task):
    path = f"/tasks/{task['id']}"

    responses = run_with_row_contention(
        select(Chat),
        lambda: pair.family_client.delete(path),
        lambda: pair.helper_client.delete(path),
    )

    assert sorted(response.status_code for response in responses) == [204, 404]


def test_ended_hire_makes_tasks_read_only(pair, hire, task):
    update_record(hire, status="ended")

    assert send_every_write(pair.helper_client, task) == {(409, "hire_ended")}
    assert pair.helper_client.get(f"/hires/{hire.id}/tasks").json["items"] == [task]


def test_block_freezes_tasks_for_both_sides(pair, task):
    create_block(pair.helper, pair.family)

    assert send_every_write(pair.helper_client, task) == {(403, "blocked")}
    assert send_every_write(pair.family_client, task) == {(403, "blocked")}


def test_reporter_is_not_told_of_new_tasks(pair, post_task, connect_socket):
    create_report(pair.helper, pair.family)
    socket = connect_socket(pair.helper)

    post_task()

    assert socket.get_events("task.updated") == []
    assert fetch_all(Notification) == []


def test_paywalled_family_has_no_access_to_tasks(pair, hire, task):
    revoke_entitlement(pair.family)

    assert send_every_write(pair.family_client, task) == {(402, "subscription_required")}
    assert pair.family_client.get(f"/hires/{hire.id}/tasks").status_code == 402


def test_helper_keeps_her_tasks_when_the_family_lapses(pair, task):
    revoke_entitlement(pair.family)

    response = pair.helper_client.post(f"/tasks/{task['id']}/ticks", json=build_tick_body())

    assert response.status_code == 200


def test_tasks_of_another_pair_return_404(task, sign_in):
    assert send_every_write(sign_in(HelperFactory()), task) == {(404, "not_found")}


def test_unknown_ids_return_404(pair, task):
    unknown_task = task | {"id": str(uuid4()), "hireId": str(uuid4())}

    assert send_every_write(pair.helper_client, unknown_task) == {(404, "not_found")}
