from datetime import timedelta

from dev.accounts import get_sample_user_id
from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.profile_view import ProfileView
from waijai.models.swipe import Swipe

# The items are ordered newest first.
LIKED_HELPERS = {
    "emma": ["thida", "champa", "bua", "yasmin"],
    "claire": ["mali"],
    "wei": ["dao", "nok"],
}
# A non-subscriber has as many views here as its free_views_used.
VIEWED_HELPERS = {
    "emma": ["mali", "thida", "champa", "bua"],
    "claire": ["mali", "fah"],
    "wei": ["dao", "nok", "mali", "som", "noy"],
}


def seed_discovery() -> None:
    now = get_current_time()
    db.session.add_all(
        Swipe(
            family_id=get_sample_user_id(family),
            helper_id=get_sample_user_id(helper),
            decision="like",
            at=now - timedelta(hours=index),
        )
        for family, helpers in LIKED_HELPERS.items()
        for index, helper in enumerate(helpers)
    )
    db.session.add_all(
        ProfileView(family_id=get_sample_user_id(family), helper_id=get_sample_user_id(helper))
        for family, helpers in VIEWED_HELPERS.items()
        for helper in helpers
    )
    db.session.flush()
