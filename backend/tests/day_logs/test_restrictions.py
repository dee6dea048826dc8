"""The day log after a hire's end, a report, a block, a lapse or a deletion, and in an export."""

import pytest

from tests.day_logs.support import delete_entry, get_log, save_entry, save_photo_entry
from tests.factories.hires import revoke_entitlement
from tests.factories.pairs import create_block, create_report
from tests.support.attachments import fetch_attachment, list_stored_attachments
from tests.support.clients import get_error
from tests.support.database import fetch_all
from tests.support.exports import export_archive, export_records
from waijai.models.log_entry import LogEntry

CLOSURES = {
    "end": lambda pair, hire: pair.family_client.post(f"/hires/{hire.id}/end"),
    "report": lambda pair, _hire: create_report(pair.family, pair.helper),
    "block": lambda pair, _hire: create_block(pair.family, pair.helper),
}


@pytest.fixture(params=CLOSURES)
def close_log(request, pair, hire):
    return lambda: CLOSURES[request.param](pair, hire)


def list_exported_notes(client):
    return [entry["note"] for entry in export_records(client)["logEntries"]]


def count_exported_photos(client):
    return sum(
        "attachments/" in name and "full" in name for name in export_archive(client).namelist()
    )


def test_closed_log_refuses_every_request_of_the_helper(pair, hire, close_log):
    client = pair.helper_client
    entry_id = save_entry(client, hire, note="Fever").json["id"]
    close_log()

    responses = [
        get_log(client, hire),
        save_entry(client, hire),
        delete_entry(client, hire, entry_id),
        client.post("/translations", json={"source": "log_note", "id": entry_id}),
    ]

    assert set(map(get_error, responses)) == {(403, "log_closed")}


def test_family_keeps_reading_a_closed_log(pair, hire, close_log):
    save_entry(pair.helper_client, hire)
    close_log()

    assert len(get_log(pair.family_client, hire).json["entries"]) == 1


@pytest.mark.parametrize("author", ["helper_client", "family_client"])
def test_helper_gets_no_photo_of_a_closed_log(pair, hire, close_log, author):
    entry = save_photo_entry(getattr(pair, author), pair.chat, hire)
    close_log()

    assert fetch_attachment(pair.helper_client, entry["photo"]).status_code == 404
    assert count_exported_photos(pair.helper_client) == 0


def test_helper_exports_only_her_own_entries_of_a_closed_log(pair, hire, close_log):
    save_entry(pair.helper_client, hire, note="Own")
    save_entry(pair.family_client, hire, note="Received")
    close_log()

    assert list_exported_notes(pair.helper_client) == ["Own"]


def test_family_deletes_a_photo_of_a_closed_log(pair, hire, close_log):
    entry = save_photo_entry(pair.helper_client, pair.chat, hire)
    close_log()

    pair.family_client.delete(f"/hires/{hire.id}/log/{entry['id']}/photo")

    assert get_log(pair.family_client, hire).json["entries"][0]["isPhotoDeleted"] is True


def test_family_cannot_add_to_an_ended_hire(pair, hire):
    CLOSURES["end"](pair, hire)

    assert get_error(save_entry(pair.family_client, hire)) == (409, "hire_ended")


def test_lapse_closes_the_log_to_the_family_only(pair, hire):
    revoke_entitlement(pair.family)

    assert save_entry(pair.helper_client, hire).status_code == 200
    assert get_log(pair.family_client, hire).status_code == 402


def test_paywalled_family_learns_of_medicine_without_its_note(pair, hire):
    revoke_entitlement(pair.family)

    save_entry(pair.helper_client, hire, kind="medicine", note="Paracetamol")

    inbox = pair.family_client.get("/notifications")
    assert inbox.json["items"][0]["kind"] == "log_medicine"
    assert "Paracetamol" not in inbox.text
    assert list_exported_notes(pair.family_client) == [None]


def test_photo_deletion_returns_no_note_to_a_paywalled_family(pair, hire):
    entry_id = save_entry(pair.helper_client, hire, kind="medicine", note="Paracetamol").json["id"]
    revoke_entitlement(pair.family)

    response = pair.family_client.delete(f"/hires/{hire.id}/log/{entry_id}/photo")

    assert (response.status_code, response.text) == (204, "")


def test_export_has_the_entries_and_photos(pair, hire):
    save_photo_entry(pair.helper_client, pair.chat, hire)
    delete_entry(pair.helper_client, hire, save_entry(pair.helper_client, hire).json["id"])

    assert [row["kind"] for row in export_records(pair.family_client)["logEntries"]] == ["photo"]
    assert count_exported_photos(pair.family_client) == 1


def test_deleting_the_family_erases_every_entry_and_photo(app, pair, hire, run_pending_jobs):
    save_photo_entry(pair.helper_client, pair.chat, hire)

    pair.family_client.delete("/me")
    run_pending_jobs()

    assert fetch_all(LogEntry) == []
    assert list_stored_attachments(app) == []


def test_deleting_the_helper_erases_only_her_entries(app, pair, hire, run_pending_jobs):
    save_photo_entry(pair.helper_client, pair.chat, hire)
    save_entry(pair.family_client, hire, note="Own")

    pair.helper_client.delete("/me")
    run_pending_jobs()

    assert [entry.note for entry in fetch_all(LogEntry)] == ["Own"]
    assert list_stored_attachments(app) == []
