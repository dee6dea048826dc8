"""Writing a reference, its blind period and its reply."""

from datetime import timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from tests.factories.hires import revoke_entitlement
from tests.factories.household import build_reference_body, create_reference, create_worked_hire
from tests.factories.pairs import create_block, create_report
from tests.support.clients import get_error
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.exports import export_records, export_text
from waijai.clock import get_bangkok_date, get_current_time
from waijai.models.chat import Chat
from waijai.models.notification import Notification
from waijai.models.reference import Reference


@pytest.fixture
def hire(pair):
    return create_worked_hire(pair.chat)


def post_reference(client, hire, **values):
    return client.post(f"/hires/{hire.id}/references", json=build_reference_body(**values))


def get_state(client, hire):
    return client.get(f"/hires/{hire.id}/references").json


def put_reply(client, reference, text="Thank you"):
    return client.put(f"/references/{reference.id}/reply", json={"text": text})


@pytest.mark.parametrize(
    ("day_count", "expected_status", "expected_code"), [(13, "too_early", 409), (14, "open", 201)]
)
def test_writing_opens_after_14_days(pair, day_count, expected_status, expected_code):
    hire = create_worked_hire(pair.chat, day_count)

    assert get_state(pair.family_client, hire)["status"] == expected_status
    assert post_reference(pair.family_client, hire).status_code == expected_code


def test_days_before_the_start_date_do_not_count(pair, hire):
    update_record(hire.offer, start_date=get_bangkok_date())

    assert get_error(post_reference(pair.helper_client, hire)) == (409, "reference_too_early")


@pytest.mark.parametrize(("day_count", "expected_status"), [(13, "unavailable"), (14, "open")])
def test_ended_hire_counts_the_days_until_its_end(pair, hire, day_count, expected_status):
    update_record(hire, status="ended", ended_at=hire.started_at + timedelta(days=day_count))

    assert get_state(pair.helper_client, hire)["status"] == expected_status


def test_first_reference_is_hidden_from_its_subject(pair, hire):
    post_reference(pair.family_client, hire, text="Secret")

    paths = [
        f"/hires/{hire.id}/references",
        f"/users/{pair.helper.id}/references",
        "/notifications",
    ]
    assert [path for path in paths if "Secret" in pair.helper_client.get(path).text] == []
    assert "Secret" not in export_text(pair.helper_client)
    assert get_state(pair.helper_client, hire)["receivedHiddenUntil"] is not None


def test_hidden_reference_cannot_be_translated(pair, hire):
    post_reference(pair.family_client, hire)
    body = {"source": "reference_text", "id": fetch_one(Reference).id}

    assert pair.helper_client.post("/translations", json=body).status_code == 404


def test_hidden_reference_cannot_be_replied_to(pair, hire):
    post_reference(pair.family_client, hire)

    assert put_reply(pair.helper_client, fetch_one(Reference)).status_code == 404


def test_second_reference_publishes_both(pair, hire):
    post_reference(pair.family_client, hire, rating=4)

    state = post_reference(pair.helper_client, hire, rating=2).json

    assert state["status"] == "published"
    assert state["received"]["rating"] == 4
    assert get_state(pair.family_client, hire)["received"]["rating"] == 2


def test_concurrent_references_publish_both(pair, hire):
    clients = [pair.family_client, pair.helper_client]

    run_with_row_contention(
        select(Chat), *(partial(post_reference, client, hire) for client in clients)
    )

    assert [get_state(client, hire)["status"] for client in clients] == ["published"] * 2


@pytest.mark.parametrize(("day_count", "expected_status"), [(13, "hidden"), (14, "published")])
def test_single_reference_is_published_after_14_days(pair, hire, day_count, expected_status):
    post_reference(pair.family_client, hire)

    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        assert get_state(pair.family_client, hire)["status"] == expected_status


def test_second_reference_by_the_same_side_returns_409(pair, hire):
    post_reference(pair.family_client, hire)

    assert get_error(post_reference(pair.family_client, hire)) == (409, "reference_exists")


def test_retry_succeeds_and_notifies_once(pair, hire):
    post_reference(pair.family_client, hire)

    response = post_reference(pair.family_client, hire, id=fetch_one(Reference).id)

    assert response.status_code == 201
    assert [item.kind for item in fetch_all(Notification)] == ["reference_received"]


def test_hidden_reference_can_be_corrected(pair, hire):
    post_reference(pair.family_client, hire, rating=1)

    post_reference(pair.family_client, hire, id=fetch_one(Reference).id, isCorrection=True)

    assert get_state(pair.family_client, hire)["written"]["rating"] == 5


def test_published_reference_cannot_be_corrected(pair, hire):
    reference = create_reference(hire, pair.family.id, rating=1)

    response = post_reference(pair.family_client, hire, id=reference.id, isCorrection=True)

    assert get_error(response) == (409, "reference_exists")


def test_subject_cannot_correct_the_received_reference(pair, hire):
    post_reference(pair.family_client, hire, rating=1)

    post_reference(pair.helper_client, hire, id=fetch_one(Reference).id, isCorrection=True)

    assert fetch_one(Reference).rating == 1


@pytest.mark.parametrize("values", [{"rating": 0}, {"rating": 6}, {"text": "a" * 501}])
def test_invalid_reference_returns_422(pair, hire, values):
    assert post_reference(pair.family_client, hire, **values).status_code == 422


def test_subject_replies_once(pair, hire):
    reference = create_reference(hire, pair.family.id)

    texts = ["Thank you", "Thank you", "One more thing"]
    status_codes = [put_reply(pair.helper_client, reference, text).status_code for text in texts]

    assert status_codes == [200, 200, 409]


def test_author_cannot_reply(pair, hire):
    assert put_reply(pair.family_client, create_reference(hire, pair.family.id)).status_code == 404


def test_block_closes_writing_if_neither_side_has_written(pair, hire):
    create_block(pair.family, pair.helper)

    assert get_state(pair.helper_client, hire)["status"] == "unavailable"
    assert get_error(post_reference(pair.helper_client, hire)) == (403, "blocked")


def test_author_who_then_blocks_can_still_be_rated(pair, hire):
    post_reference(pair.family_client, hire)
    create_block(pair.family, pair.helper)

    assert get_state(pair.helper_client, hire)["status"] == "open"
    assert post_reference(pair.helper_client, hire).json["status"] == "published"


def test_subject_who_reported_the_author_can_still_write(pair, hire):
    post_reference(pair.family_client, hire)
    create_report(pair.helper, pair.family)

    assert post_reference(pair.helper_client, hire).status_code == 201


def test_reference_written_after_a_block_does_not_notify_the_blocker(pair, hire):
    post_reference(pair.family_client, hire)
    create_block(pair.family, pair.helper)

    post_reference(pair.helper_client, hire)

    assert fetch_all(Notification, user_id=pair.family.id) == []


def test_retry_after_a_block_succeeds(pair, hire):
    post_reference(pair.family_client, hire)
    create_block(pair.helper, pair.family)

    assert post_reference(pair.family_client, hire, id=fetch_one(Reference).id).status_code == 201


def test_paywalled_family_writes_a_reference(pair, hire):
    post_reference(pair.helper_client, hire)
    revoke_entitlement(pair.family)

    assert post_reference(pair.family_client, hire).status_code == 201


@pytest.mark.parametrize(
    ("day_count", "expected_status", "expected_code"), [(13, "open", 201), (14, "unavailable", 409)]
)
def test_writing_closes_once_the_received_reference_is_readable(
    pair, hire, day_count, expected_status, expected_code
):
    post_reference(pair.family_client, hire)

    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        assert get_state(pair.helper_client, hire)["status"] == expected_status
        assert post_reference(pair.helper_client, hire).status_code == expected_code


def test_removal_of_the_received_reference_does_not_reopen_writing(pair, hire):
    create_reference(hire, pair.family.id, is_removed=True)

    assert get_error(post_reference(pair.helper_client, hire)) == (409, "reference_closed")


def test_removed_reference_is_shown_to_neither_side(pair, hire):
    create_reference(hire, pair.family.id, is_removed=True)

    author_state = get_state(pair.family_client, hire)
    assert author_state["status"] == "removed"
    assert author_state["written"] is None
    assert get_state(pair.helper_client, hire)["received"] is None


def test_id_of_the_other_sides_reference_returns_409(pair, hire):
    post_reference(pair.family_client, hire)

    response = post_reference(pair.helper_client, hire, id=fetch_one(Reference).id)

    assert get_error(response) == (409, "id_in_use")


def test_reply_is_published_to_the_author(pair, hire, connect_socket):
    socket = connect_socket(pair.family)

    put_reply(pair.helper_client, create_reference(hire, pair.family.id))

    assert socket.get_events("reference.updated") == [{"hireId": str(hire.id)}]


def test_both_sides_export_a_published_reference(pair, hire):
    create_reference(hire, pair.family.id)

    for client in (pair.family_client, pair.helper_client):
        assert len(export_records(client)["hireReferences"]) == 1


def test_reply_notifies_the_author(pair, hire):
    put_reply(pair.helper_client, create_reference(hire, pair.family.id))

    assert fetch_one(Notification, user_id=pair.family.id).kind == "reference_reply"


def test_reply_does_not_notify_an_author_who_reported_the_subject(pair, hire):
    reference = create_reference(hire, pair.family.id)
    create_report(pair.family, pair.helper)

    put_reply(pair.helper_client, reference)

    assert fetch_all(Notification) == []


def test_reply_does_not_notify_a_deleted_author(pair, hire):
    reference = create_reference(hire, pair.family.id)
    pair.family_client.delete("/me")

    put_reply(pair.helper_client, reference)

    assert fetch_all(Notification, kind="reference_reply") == []


def test_helpers_deletion_erases_both_references(pair, hire):
    create_reference(hire, pair.family.id)
    create_reference(hire, pair.helper.id)

    pair.helper_client.delete("/me")

    assert fetch_all(Reference) == []


def test_familys_deletion_erases_only_the_reference_about_it(pair, hire):
    create_reference(hire, pair.family.id)
    create_reference(hire, pair.helper.id)

    pair.family_client.delete("/me")

    assert fetch_one(Reference).subject_id == pair.helper.id


@pytest.mark.parametrize(("suspension_source", "expected_count"), [(None, 1), ("admin", 0)])
def test_deleted_familys_reference_is_listed_unless_it_was_suspended(
    pair, hire, suspension_source, expected_count
):
    create_reference(hire, pair.family.id)
    pair.family_client.delete("/me")
    update_record(pair.family, suspension_source=suspension_source)

    page = pair.helper_client.get(f"/users/{pair.helper.id}/references").json

    assert page["totalCount"] == expected_count


def test_deleted_family_cannot_be_rated(pair, hire):
    post_reference(pair.family_client, hire)
    pair.family_client.delete("/me")

    assert get_error(post_reference(pair.helper_client, hire)) == (409, "reference_closed")
