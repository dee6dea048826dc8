"""Setups of the day log's operations. The family makes each valid request."""

from tests.access.scenario import PRIVATE_TEXT
from tests.factories.attachments import create_photo_upload
from tests.factories.day_logs import create_photo_entry
from tests.factories.pairs import create_hire


def add_log_entry(scenario):
    chat, family_id = scenario.chat, scenario.family.id
    hire = create_hire(chat)
    entry = create_photo_entry(chat, hire, family_id, note=PRIVATE_TEXT)
    upload = create_photo_upload(chat, family_id)
    scenario.values |= {"hire_id": hire.id, "entry_id": entry.id, "upload_id": upload.id}
