from uuid import uuid4

from dev.helper_accounts import create_sample_helper
from waijai.extensions import db


def create_helper_with_media(app, display_name="Mali", **options):
    """Create a helper whose video and ID photo exist in the media store."""
    with app.app_context():
        helper = create_sample_helper(uuid4().hex, display_name, **options)
        db.session.commit()
    return helper
