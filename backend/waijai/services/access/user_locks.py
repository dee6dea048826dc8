"""The lock on a user's row."""

from waijai.errors import UnauthorizedError
from waijai.extensions import db
from waijai.models.user import User


def lock_existing_user(user: User) -> None:
    """Wait for a concurrent deletion, so that no personal field is written after it."""
    db.session.refresh(user, with_for_update={"key_share": True})
    if user.status == "deleted":
        raise UnauthorizedError("invalid_token", f"user_id={user.id} is deleted")
