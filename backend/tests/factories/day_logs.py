from tests.factories.attachments import create_photo_upload
from tests.factories.pairs import save_record
from waijai.clock import get_current_time
from waijai.models.log_entry import LogEntry


def create_log_entry(hire, author_id, **values):
    defaults = {"kind": "meal", "version": 1, "occurred_at": get_current_time()}
    return save_record(LogEntry(hire_id=hire.id, author_id=author_id, **defaults | values))


def create_photo_entry(chat, hire, author_id, **values):
    """The photo has a row but no stored files."""
    photo = create_photo_upload(chat, author_id, erase_after=None)
    return create_log_entry(hire, author_id, photo_id=photo.id, **values)
