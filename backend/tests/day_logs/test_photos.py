import pytest

from tests.day_logs.support import attach_photo, delete_entry, save_entry, save_photo_entry
from tests.factories.users import SubscriberFactory
from tests.support.attachments import fetch_attachment, list_stored_attachments, upload_photo
from tests.support.clients import get_error


@pytest.fixture
def entry(pair, hire):
    return save_photo_entry(pair.helper_client, pair.chat, hire)


def delete_photo(client, hire, entry):
    return client.delete(f"/hires/{hire.id}/log/{entry['id']}/photo")


def test_only_the_pair_fetches_the_photo(pair, entry, sign_in):
    assert fetch_attachment(pair.family_client, entry["photo"]).status_code == 200
    assert fetch_attachment(sign_in(SubscriberFactory()), entry["photo"]).status_code == 404


def test_edit_keeps_the_photo(pair, hire, entry):
    response = save_entry(pair.helper_client, hire, entry["id"], kind="photo", version=2)

    assert response.json["photo"] == entry["photo"]


def test_retried_attachment_returns_the_entry(pair, hire, entry):
    assert attach_photo(pair.helper_client, hire, entry["id"], entry["photo"]["id"]).json == entry


def test_retried_attachment_does_not_undo_a_deletion(pair, hire, entry, run_pending_jobs):
    photo_id = entry["photo"]["id"]
    delete_photo(pair.family_client, hire, entry)
    run_pending_jobs()
    upload_photo(pair.helper_client, pair.chat, attachment_id=photo_id)

    assert attach_photo(pair.helper_client, hire, entry["id"], photo_id).json["photo"] is None


def test_new_photo_erases_the_previous_one(pair, hire, entry):
    photo_id = upload_photo(pair.helper_client, pair.chat).json["id"]

    response = attach_photo(pair.helper_client, hire, entry["id"], photo_id)

    assert response.json["photo"]["id"] == photo_id
    assert fetch_attachment(pair.family_client, entry["photo"]).status_code == 404


def test_photo_of_another_entry_returns_422(pair, hire, entry):
    other_id = save_entry(pair.helper_client, hire).json["id"]

    response = attach_photo(pair.helper_client, hire, other_id, entry["photo"]["id"])

    assert get_error(response) == (422, "attachment_missing")


def test_family_erases_a_photo_of_the_helper(app, pair, hire, entry, run_pending_jobs):
    delete_photo(pair.family_client, hire, entry)
    run_pending_jobs()

    assert list_stored_attachments(app) == []


def test_helper_cannot_delete_a_photo_of_the_family(pair, hire):
    entry = save_photo_entry(pair.family_client, pair.chat, hire)

    assert delete_photo(pair.helper_client, hire, entry).status_code == 404


def test_deleting_the_entry_erases_its_photo(app, pair, hire, entry, run_pending_jobs):
    delete_entry(pair.helper_client, hire, entry["id"])
    run_pending_jobs()

    assert list_stored_attachments(app) == []
