"""Suspension and reinstatement. Callers hold the user's row lock."""

from uuid import UUID

from sqlalchemy import select, union

from waijai.enums import ReportReason
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.blocks import VisibilityUpdatedEvent
from waijai.services.access.visibility import build_blocked_condition, build_hidden_condition
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.accounts.sessions import disconnect_user
from waijai.services.calls.calls import end_user_calls
from waijai.services.hires.hires import publish_hire_updates
from waijai.services.hires.interviews import cancel_user_interviews, notify_of_cancellation
from waijai.services.notifications.notifications import create_notification
from waijai.services.profiles.listing_events import publish_listing_change


def suspend_user(user: User, admin: User | None, reason: ReportReason | None = None) -> None:
    """Suspend `user`, automatically if `admin` is None."""
    # A deleted user keeps suspension_source, which carries over to a new account.
    user.suspension_source = "admin" if admin else "automatic"
    record_audit_entry(admin, "user_suspended", user.id, reason)
    if reason is not None:
        user.suspension_reason = reason
        # A user who is already suspended is told the new reason.
        user.is_status_mail_due = user.status != "deleted"
    if user.status == "active":
        # This precedes the status change, which would suppress the other members' events.
        for pair in cancel_user_interviews(user.id):
            notify_of_cancellation(user.id, pair.chat)
        user.status = "suspended"
        user.is_status_mail_due = True
        publish_hire_updates(user.id)
        publish_listing_change(user.id)
        _publish_status_change(user.id)
        end_user_calls(user.id)
        disconnect_user(user.id)


def lift_suspension(user: User, admin: User | None) -> None:
    """Reinstate `user`, automatically if `admin` is None."""
    user.suspension_source = user.suspension_reason = None
    record_audit_entry(admin, "user_reinstated", user.id)
    if user.status == "suspended":
        user.status = "active"
        user.is_status_mail_due = True
        publish_hire_updates(user.id)
        publish_listing_change(user.id)
        _publish_status_change(user.id)
        create_notification(user.id, "reinstated")


def _publish_status_change(user_id: UUID) -> None:
    """Tell the users who have a chat with `user_id` or have liked that helper."""
    related_ids = union(
        select(Chat.family_id).filter_by(helper_id=user_id),
        select(Chat.helper_id).filter_by(family_id=user_id),
        select(Swipe.family_id).filter_by(helper_id=user_id, decision="like"),
    )
    statement = select(User.id).where(
        User.id.in_(related_ids),
        ~build_blocked_condition(User.id, user_id),
        ~build_hidden_condition(User.id, user_id),
    )
    for recipient_id in db.session.scalars(statement):
        publish_event(recipient_id, VisibilityUpdatedEvent(user_id=user_id))
