"""Setups of the support operations. The conversation is the family's."""

from uuid import uuid4

from tests.access.scenario import PRIVATE_TEXT
from tests.factories.attachments import create_photo_upload
from tests.factories.support import create_support_message
from tests.factories.users import HelperFactory
from tests.support.sign_in import get_latest_code


def add_support_conversation(scenario):
    family = scenario.family
    photo = create_photo_upload(scenario.chat, family.id, erase_after=None)
    message = create_support_message(family, text=PRIVATE_TEXT, attachment_id=photo.id)
    scenario.values |= {
        "conversation_id": family.id,
        "message_id": message.id,
        "attachment_id": uuid4(),
    }


def add_appeal_code(scenario):
    client = scenario.app.test_client()
    email = HelperFactory(status="suspended", suspension_source="admin").email
    client.post("/auth/appeal/request", json={"email": email})
    scenario.values |= {"email": email, "code": get_latest_code(client, email)}
