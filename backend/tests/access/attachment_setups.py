"""Setups of the attachment operations. The family makes each request."""

from uuid import uuid4

from tests.factories.attachments import create_photo_message, create_photo_upload


def add_new_attachment_id(scenario):
    scenario.values["attachment_id"] = uuid4()


def add_photo_upload(scenario):
    scenario.values["attachment_id"] = create_photo_upload(scenario.chat, scenario.family.id).id


def add_received_photo(scenario):
    message = create_photo_message(scenario.app, scenario.chat, scenario.helper.id)
    scenario.values["attachment_id"] = message.attachment_id


def add_sent_photo(scenario):
    message = create_photo_message(scenario.app, scenario.chat, scenario.family.id)
    scenario.values["message_id"] = message.id
