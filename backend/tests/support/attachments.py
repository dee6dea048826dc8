"""Uploads, sends and fetches attachments through the API."""

from uuid import uuid4

from tests.support.media import build_photo, list_stored_files


def upload_photo(client, chat, content=None, attachment_id=None):
    body = build_photo() if content is None else content
    return client.put(f"/chats/{chat.id}/photos/{attachment_id or uuid4()}", data=body)


def post_attachment_message(client, chat, attachment_id, **values):
    body = {"chatId": chat.id, "clientId": uuid4(), "attachmentId": attachment_id} | values
    return client.post("/attachment-messages", json=body)


def send_photo(client, chat, content=None, **values):
    """Return the message."""
    attachment_id = upload_photo(client, chat, content).json["id"]
    return post_attachment_message(client, chat, attachment_id, **values).json["message"]


def fetch_attachment(client, attachment, variant="full"):
    return client.get(f"/me/attachments/{attachment['id']}/{variant}", buffered=True)


def list_stored_attachments(app):
    return [key for key in list_stored_files(app) if key.startswith("attachments/")]
