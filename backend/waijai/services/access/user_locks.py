"""The lock on a user's row."""

from waijai.errors import UnauthorizedError
from waijai.extensions import db
from waijai.models.user import User


def lock_user(user: User) -> None:
    """Reload `user` and lock its row, which orders the reports and decisions about that user.

    Take this lock before any chat's: a suspension locks those with a live call or an interview.
    """
    db.session.refresh(user, with_for_update={"key_share": True})


def lock_existing_user(user: User) -> None:
    """Wait for a concurrent deletion, so that no personal field is written after it."""
    lock_user(user)
    if user.status == "deleted":
        raise UnauthorizedError("invalid_token", f"user_id={user.id} is deleted")
