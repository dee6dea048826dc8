from uuid import uuid4

import pytest

from tests.day_logs.support import build_time, delete_entry, get_log, save_entry
from tests.factories.household import create_guide_entry
from tests.support.clients import get_error
from waijai.services.day_logs import log_entries


def list_values(pair, hire, field_name, **query):
    return [
        entry[field_name] for entry in get_log(pair.family_client, hire, **query).json["entries"]
    ]


def test_family_reads_the_entries_in_time_order(pair, hire):
    save_entry(pair.helper_client, hire, kind="meal")
    save_entry(pair.helper_client, hire, kind="arrival", occurredAt=build_time("08:00"))

    assert list_values(pair, hire, "kind") == ["arrival", "meal"]


def test_save_reaches_the_family_live(pair, hire, connect_socket):
    socket = connect_socket(pair.family)

    save_entry(pair.helper_client, hire)

    assert socket.get_events("log.updated") == [{"hireId": str(hire.id)}]


def test_week_ends_at_bangkok_midnight(pair, hire):
    save_entry(pair.helper_client, hire, kind="meal", occurredAt=build_time("23:59", day=4))
    save_entry(pair.helper_client, hire, kind="nappy", occurredAt=build_time("00:00"))

    assert list_values(pair, hire, "kind", startDate="2027-03-29") == ["meal"]
    assert list_values(pair, hire, "kind", startDate="2027-04-05") == ["nappy"]


@pytest.mark.parametrize("start_date", ["2027-03-29", "2027-04-05"])
@pytest.mark.parametrize("ended_at", [build_time("01:00"), None])
def test_nap_across_midnight_is_in_both_weeks(pair, hire, start_date, ended_at):
    start = build_time("23:00", day=4)
    save_entry(pair.helper_client, hire, kind="nap", occurredAt=start, endedAt=ended_at)

    assert list_values(pair, hire, "kind", startDate=start_date) == ["nap"]


def test_retried_save_stores_one_entry(pair, hire):
    entry_id = save_entry(pair.helper_client, hire).json["id"]

    assert save_entry(pair.helper_client, hire, entry_id).status_code == 200
    assert list_values(pair, hire, "id") == [entry_id]


def test_delayed_save_does_not_undo_an_edit(pair, hire):
    entry_id = save_entry(pair.helper_client, hire).json["id"]
    save_entry(pair.helper_client, hire, entry_id, version=2, detail="ate_all")

    assert get_error(save_entry(pair.helper_client, hire, entry_id)) == (409, "log_entry_changed")
    assert list_values(pair, hire, "detail") == ["ate_all"]


def test_delayed_save_does_not_undo_a_deletion(pair, hire):
    entry_id = save_entry(pair.helper_client, hire).json["id"]
    delete_entry(pair.helper_client, hire, entry_id)

    assert save_entry(pair.helper_client, hire, entry_id).status_code == 404
    assert list_values(pair, hire, "id") == []


def test_retried_deletion_succeeds(pair, hire):
    entry_id = save_entry(pair.helper_client, hire).json["id"]
    delete_entry(pair.helper_client, hire, entry_id)

    assert delete_entry(pair.helper_client, hire, entry_id).status_code == 204


def test_only_the_author_changes_an_entry(pair, hire):
    entry_id = save_entry(pair.helper_client, hire).json["id"]

    assert save_entry(pair.family_client, hire, entry_id, version=2).status_code == 404
    assert delete_entry(pair.family_client, hire, entry_id).status_code == 404


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"occurredAt": build_time("18:30")}, "occurredAt"),
        ({"occurredAt": "2027-03-01T12:00:00+07:00"}, "occurredAt"),
        ({"occurredAt": "0001-01-01T00:00:00+14:00"}, "occurredAt"),
        ({"detail": "wet"}, "detail"),
        ({"kind": "note", "note": " "}, "note"),
        ({"endedAt": build_time("13:00")}, "endedAt"),
        ({"kind": "nap", "endedAt": build_time("11:00")}, "endedAt"),
        (
            {
                "kind": "nap",
                "occurredAt": build_time("12:00", day=4),
                "endedAt": build_time("12:01"),
            },
            "endedAt",
        ),
    ],
)
def test_invalid_entry_returns_422(pair, hire, values, field_name):
    response = save_entry(pair.helper_client, hire, **values)

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == [field_name]


def test_edit_cannot_change_the_kind(pair, hire):
    entry_id = save_entry(pair.helper_client, hire).json["id"]

    response = save_entry(pair.helper_client, hire, entry_id, version=2, kind="medicine")

    assert response.status_code == 422


def test_family_cannot_record_an_arrival(pair, hire):
    assert save_entry(pair.family_client, hire, kind="arrival").status_code == 422


def test_entry_beyond_the_daily_limit_returns_409(pair, hire, monkeypatch):
    monkeypatch.setattr(log_entries, "MAX_DAILY_ENTRY_COUNT", 1)
    save_entry(pair.helper_client, hire)

    assert get_error(save_entry(pair.helper_client, hire)) == (409, "log_full")


def test_entry_for_an_unknown_child_is_stored_without_one(pair, hire):
    assert save_entry(pair.helper_client, hire, childId=uuid4()).json["childId"] is None


def test_entry_outlives_its_child(pair, hire):
    child = create_guide_entry(hire)
    assert save_entry(pair.helper_client, hire, childId=child.id).json["childId"] == str(child.id)

    pair.family_client.delete(f"/hires/{hire.id}/guide/entries/{child.id}")

    assert list_values(pair, hire, "childId") == [None]


def test_note_is_translated_for_the_reader(pair, hire):
    entry_id = save_entry(pair.helper_client, hire, note="ไข้").json["id"]

    pair.family_client.post("/translations", json={"source": "log_note", "id": entry_id})

    assert list_values(pair, hire, "noteTranslations") == [{"en": "[en] ไข้"}]


def test_edited_note_loses_its_translations(pair, hire):
    entry_id = save_entry(pair.helper_client, hire, note="ไข้").json["id"]
    pair.family_client.post("/translations", json={"source": "log_note", "id": entry_id})

    save_entry(pair.helper_client, hire, entry_id, version=2, note="ไอ")

    assert list_values(pair, hire, "noteTranslations") == [{}]
