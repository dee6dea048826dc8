"""The SQL condition that a reference is published."""

from sqlalchemy import and_, exists

from waijai.models.reference import Reference
from waijai.models.user import User
from waijai.services.common.statements import NOW

# A deleted user keeps `suspension_source`, so a deletion does not republish a reference.
IS_SUSPENDED = (User.status == "suspended") | User.suspension_source.is_not(None)
# A block between author and subject leaves it published, or a block would erase a low rating.
IS_PUBLISHED = and_(
    Reference.published_at <= NOW,
    ~Reference.is_removed,
    ~exists().where(User.id == Reference.author_id, IS_SUSPENDED).correlate(Reference),
)
