"""What a report changes in an active hire."""

from uuid import uuid4

import pytest

from tests.factories.hires import build_task_body
from tests.factories.household import CHILD_BODY, NOTE_BODY, create_guide_entry
from tests.factories.pairs import create_block, create_hire
from tests.factories.reports import post_report
from tests.support.clients import get_error
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.models.family_profile import FamilyProfile
from waijai.models.notification import Notification


@pytest.fixture
def hire(pair):
    return create_hire(pair.chat)


@pytest.fixture
def child(hire):
    return create_guide_entry(hire, text="School pickup at 15:00")


def post_task(client, hire):
    return client.post(f"/hires/{hire.id}/tasks", json=build_task_body())


def put_child(pair, child, **values):
    path = f"/hires/{child.hire_id}/guide/children/{child.id}"
    return pair.family_client.put(path, json=CHILD_BODY | values)


def get_helper_entries(pair, hire):
    return pair.helper_client.get(f"/hires/{hire.id}/guide").json["entries"]


def rename_family(pair, display_name):
    update_record(fetch_one(FamilyProfile, user_id=pair.family.id), display_name=display_name)


def test_reported_family_cannot_add_a_task(pair, hire):
    post_report(pair.helper_client, pair.family)

    assert get_error(post_task(pair.family_client, hire)) == (403, "user_unavailable")


def test_reported_helper_cannot_delete_a_task(pair, hire):
    task_id = post_task(pair.family_client, hire).json["id"]
    post_report(pair.family_client, pair.helper)

    assert get_error(pair.helper_client.delete(f"/tasks/{task_id}")) == (403, "user_unavailable")


def test_unhiding_unfreezes_the_tasks(pair, hire):
    post_report(pair.helper_client, pair.family)

    pair.helper_client.delete(f"/hidden-users/{pair.family.id}")

    assert post_task(pair.family_client, hire).status_code == 201


def test_target_is_told_to_refetch_the_hire(pair, hire, connect_socket):
    socket = connect_socket(pair.helper)

    post_report(pair.family_client, pair.helper)

    assert socket.get_events("hire.updated") == [{"hireId": str(hire.id), "status": "active"}]


def test_reported_family_cannot_add_a_guide_note(pair, hire):
    post_report(pair.helper_client, pair.family)

    response = pair.family_client.put(f"/hires/{hire.id}/guide/notes/{uuid4()}", json=NOTE_BODY)

    assert get_error(response) == (403, "user_unavailable")


def test_reported_family_cannot_edit_the_guide_by_reporting_back(pair, child):
    post_report(pair.helper_client, pair.family)
    post_report(pair.family_client, pair.helper)

    assert get_error(put_child(pair, child, allergies="A threat")) == (403, "user_unavailable")


def test_reported_family_deletes_an_entry_after_ending_the_hire(pair, hire, child):
    post_report(pair.helper_client, pair.family)
    pair.family_client.post(f"/hires/{hire.id}/end")

    response = pair.family_client.delete(f"/hires/{hire.id}/guide/entries/{child.id}")

    assert response.json["entries"] == []


@pytest.mark.usefixtures("child")
def test_reported_helper_keeps_only_allergies_and_contacts(pair, hire):
    create_guide_entry(hire, name="Mia", allergies="")
    create_guide_entry(hire, kind="note", name="", allergies="", topic="rules", text="Code 1234")
    create_guide_entry(hire, kind="contact", name="Emma", allergies="", age_years=None, text="Mum")

    post_report(pair.family_client, pair.helper)

    assert [
        (entry["name"], entry["ageYears"], entry["allergies"], entry["text"])
        for entry in get_helper_entries(pair, hire)
    ] == [("Leo", None, "Peanuts", ""), ("Emma", None, "", "Mum")]


@pytest.mark.parametrize(
    ("source", "expected_status"), [("guide_allergies", 200), ("guide_text", 404)]
)
def test_reported_helper_translates_only_what_she_keeps(pair, child, source, expected_status):
    post_report(pair.family_client, pair.helper)

    response = pair.helper_client.post("/translations", json={"source": source, "id": child.id})

    assert response.status_code == expected_status


def test_reporting_family_corrects_an_allergy(pair, hire, child):
    post_report(pair.family_client, pair.helper)

    put_child(pair, child, allergies="Peanuts and eggs")

    assert get_helper_entries(pair, hire)[0]["allergies"] == "Peanuts and eggs"


def test_reported_helper_is_not_notified_of_a_change_that_she_cannot_read(pair, child):
    post_report(pair.family_client, pair.helper)

    put_child(pair, child, text="School pickup at 16:00")

    assert fetch_all(Notification) == []


def test_report_does_not_lift_the_reporters_block_on_the_guide(pair, child):
    create_block(pair.family, pair.helper)
    post_report(pair.family_client, pair.helper)

    assert get_error(put_child(pair, child)) == (403, "blocked")


@pytest.mark.usefixtures("hire")
@pytest.mark.parametrize(("path", "key"), [("/hires", "otherUser"), ("/restricted-users", "user")])
def test_reporter_keeps_the_name_that_the_target_had(pair, path, key):
    rename_family(pair, "Victor")
    post_report(pair.helper_client, pair.family)

    rename_family(pair, "I know where you live")

    assert pair.helper_client.get(path).json["items"][0][key]["displayName"] == "Victor"


def test_deletion_erases_the_name_that_a_report_kept(pair):
    post_report(pair.helper_client, pair.family)

    pair.family_client.delete("/me")

    (item,) = pair.helper_client.get("/restricted-users").json["items"]
    assert item["user"]["displayName"] is None
