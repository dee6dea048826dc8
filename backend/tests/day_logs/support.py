"""The tests' clock stands at 17:00 on Monday 5 April 2027 in Bangkok."""

from uuid import uuid4

from tests.support.attachments import upload_photo

NOW = "2027-04-05T17:00:00+07:00"


def build_time(clock_time, day=5):
    return f"2027-04-{day:02}T{clock_time}:00+07:00"


def save_entry(client, hire, entry_id=None, **values):
    body = {"version": 1, "kind": "meal", "occurredAt": build_time("12:00")} | values
    return client.put(f"/hires/{hire.id}/log/{entry_id or uuid4()}", json=body)


def delete_entry(client, hire, entry_id):
    return client.delete(f"/hires/{hire.id}/log/{entry_id}")


def get_log(client, hire, **query):
    return client.get(f"/hires/{hire.id}/log", query_string=query)


def attach_photo(client, hire, entry_id, attachment_id):
    path = f"/hires/{hire.id}/log/{entry_id}/photo"
    return client.put(path, json={"attachmentId": attachment_id})


def save_photo_entry(client, chat, hire):
    """Return the entry."""
    entry_id = save_entry(client, hire, kind="photo").json["id"]
    return attach_photo(client, hire, entry_id, upload_photo(client, chat).json["id"]).json
