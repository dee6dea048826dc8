from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.factories.messages import create_text_message
from tests.factories.pairs import save_record
from tests.support.media import build_photo
from waijai.clock import get_current_time
from waijai.models.media_file import MediaFile
from waijai.services.media.media_purposes import MEDIA_POLICIES


def create_photo_upload(chat, owner_id, **values):
    """Create the row of a photo that no record uses yet."""
    defaults = {
        "purpose": "attachment_photo",
        "status": "ready",
        "width": 40,
        "height": 20,
        "placeholder": "data:image/webp;base64,",
        "erase_after": get_current_time() + timedelta(days=7),
    }
    return save_record(MediaFile(owner_id=owner_id, chat_id=chat.id, **defaults | values))


def create_photo_message(app, chat, sender_id):
    """Append a photo whose files exist in the media store."""
    photo = create_photo_upload(chat, sender_id, erase_after=None)
    with TemporaryDirectory() as directory:
        path = Path(directory, "photo.jpg")
        path.write_bytes(build_photo())
        for key in MEDIA_POLICIES["attachment_photo"].list_keys(photo.id):
            app.extensions["adapters"].media_storage.save_file(key, path)
    return create_text_message(chat, sender_id, "", kind="photo", attachment_id=photo.id)
