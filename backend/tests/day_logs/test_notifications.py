import pytest

from tests.day_logs.support import build_time, delete_entry, save_entry, save_photo_entry
from tests.support.database import update_record


def list_notifications(pair):
    return pair.family_client.get("/notifications").json["items"]


def record(pair, hire, kind, clock_time, day=5, **values):
    time = build_time(clock_time, day)
    return save_entry(pair.helper_client, hire, kind=kind, occurredAt=time, **values).json["id"]


def test_medicine_notifies_at_once(pair, hire):
    record(pair, hire, "medicine", "14:05")

    (notification,) = list_notifications(pair)

    assert notification["kind"] == "log_medicine"
    assert notification["data"]["occurredAt"] == "2027-04-05T14:05:00+07:00"


@pytest.mark.parametrize("kind", ["arrival", "meal", "nap", "nappy", "play", "photo", "note"])
def test_other_entry_does_not_notify(pair, hire, kind):
    record(pair, hire, kind, "12:00", note="Fine")

    assert list_notifications(pair) == []


def test_retry_and_edit_of_medicine_push_once(pair, hire, adapters):
    entry_id = record(pair, hire, "medicine", "14:05")
    record(pair, hire, "medicine", "14:05", entry_id=entry_id)
    record(pair, hire, "medicine", "13:00", entry_id=entry_id, version=2)

    assert len(adapters.push_gateway.sent_pushes) == 1


def test_edit_corrects_the_notification(pair, hire):
    entry_id = record(pair, hire, "medicine", "14:05")

    record(pair, hire, "medicine", "13:00", entry_id=entry_id, version=2)

    assert list_notifications(pair)[0]["data"]["occurredAt"] == "2027-04-05T13:00:00+07:00"


def test_deletion_deletes_the_notification(pair, hire):
    delete_entry(pair.helper_client, hire, record(pair, hire, "medicine", "14:05"))

    assert list_notifications(pair) == []


def test_task_toggle_silences_the_push(pair, hire, adapters):
    update_record(pair.family, notify_tasks=False)

    record(pair, hire, "medicine", "14:05")

    assert adapters.push_gateway.sent_pushes == []


def test_departure_sends_one_summary_of_the_day(pair, hire):
    record(pair, hire, "meal", "18:00", day=4)
    record(pair, hire, "meal", "08:00")
    record(pair, hire, "arrival", "09:00")
    record(pair, hire, "meal", "12:00")
    record(pair, hire, "nap", "13:00", endedAt=build_time("14:35"))
    record(pair, hire, "photo", "15:00")

    record(pair, hire, "departure", "17:00")

    (notification,) = list_notifications(pair)
    assert notification["kind"] == "log_summary"
    assert notification["data"]["totals"] == "meal=2,nap=95,photo=1"


def test_summary_counts_no_deleted_photo(pair, hire):
    entry = save_photo_entry(pair.helper_client, pair.chat, hire)
    pair.family_client.delete(f"/hires/{hire.id}/log/{entry['id']}/photo")
    record(pair, hire, "meal", "12:00")

    record(pair, hire, "departure", "17:00")

    assert list_notifications(pair)[0]["data"]["totals"] == "meal=1"


def test_summary_of_a_night_shift_begins_at_the_arrival(pair, hire):
    record(pair, hire, "meal", "12:00", day=4)
    record(pair, hire, "arrival", "20:00", day=4)
    record(pair, hire, "nap", "23:00", day=4, endedAt=build_time("01:00"))

    record(pair, hire, "departure", "07:00")

    assert list_notifications(pair)[0]["data"]["totals"] == "nap=120"
