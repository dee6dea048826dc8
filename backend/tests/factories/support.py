from uuid import uuid4

from tests.factories.pairs import save_record
from tests.support.media import build_photo
from waijai.models.support import SupportConversation, SupportMessage


def create_support_message(user, **values):
    """Create an unanswered conversation with one message of `user`."""
    save_record(SupportConversation(user_id=user.id, status="unanswered", last_sequence_number=1))
    defaults = {"client_id": uuid4(), "is_from_team": False, "text": "Help", "starts_wait": True}
    return save_record(SupportMessage(user_id=user.id, sequence_number=1, **defaults | values))


def post_support_message(client, user, text="I need help", **values):
    body = {"clientId": uuid4(), "text": text} | values
    return client.post(f"/support/{user.id}/messages", json=body)


def send_support_message(client, user, text="I need help", **values):
    """Return the message."""
    return post_support_message(client, user, text, **values).json["message"]


def upload_support_photo(client, user):
    """Return the attachment's id."""
    return client.put(f"/support/{user.id}/photos/{uuid4()}", data=build_photo()).json["id"]


def send_support_photo(client, user, text="", **values):
    attachment_id = upload_support_photo(client, user)
    return send_support_message(client, user, text, attachmentId=attachment_id, **values)
