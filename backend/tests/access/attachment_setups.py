"""Setups of the attachment operations."""

from uuid import uuid4

from tests.factories.attachments import create_photo_message, create_photo_upload


def get_caller_id(scenario):
    return scenario.chat.get_other_user_id(scenario.values["user_id"])


def add_new_attachment_id(scenario):
    scenario.values["attachment_id"] = uuid4()


def add_photo_upload(scenario):
    upload = create_photo_upload(scenario.chat, get_caller_id(scenario))
    scenario.values["attachment_id"] = upload.id


def add_received_photo(scenario):
    message = create_photo_message(scenario.app, scenario.chat, scenario.values["user_id"])
    scenario.values["attachment_id"] = message.attachment_id


def add_sent_photo(scenario):
    message = create_photo_message(scenario.app, scenario.chat, get_caller_id(scenario))
    scenario.values["message_id"] = message.id
