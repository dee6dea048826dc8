"""The access read of a family's write to a helper, before the two need to have a chat."""

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.orm import aliased

from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.services.access.entitlements import build_paywalled_condition
from waijai.services.access.visibility import build_visibility

# The names differ from every column's, as SQLAlchemy requires in an INSERT.
FAMILY_ID, HELPER_ID = bindparam("family", type_=Uuid()), bindparam("helper", type_=Uuid())

Family = aliased(User, name="family")
# `User` is the helper. `is_approved` is null for a user who has no helper's profile.
HELPER_ACCESS_STATEMENT = (
    select(
        User,
        (HelperProfile.verify_status == "approved").label("is_approved"),
        build_visibility(Family.id, User).label("visibility"),
        build_visibility(User.id, Family).label("reverse_visibility"),
        build_paywalled_condition(Family.id).label("is_family_paywalled"),
    )
    .join_from(User, Family, Family.id == FAMILY_ID)
    .outerjoin_from(User, HelperProfile, HelperProfile.user_id == User.id)
    .where(User.id == HELPER_ID)
)
