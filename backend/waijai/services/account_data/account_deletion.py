"""Account deletion. The `User` row stays, blank, because sent messages and reports name it."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select, update

from waijai.clock import get_current_time
from waijai.enums import Role
from waijai.errors import ConflictError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.account_mail import AccountMail
from waijai.models.admin_note import AdminNote
from waijai.models.auth_session import AuthSession
from waijai.models.block import Block
from waijai.models.chat import Chat
from waijai.models.email_change import AccountRecovery
from waijai.models.family_profile import FamilyProfile
from waijai.models.guide_entry import GuideEntry
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.hire import Hire
from waijai.models.job_post import JobPost
from waijai.models.match_alert import MatchAlert
from waijai.models.media_file import MediaFile
from waijai.models.notification import Notification
from waijai.models.past_job import PastJob
from waijai.models.profile_view import ProfileView
from waijai.models.reference import Reference
from waijai.models.report import Report
from waijai.models.shortlist_note import ShortlistNote
from waijai.models.subscription import Subscription
from waijai.models.swipe import Swipe
from waijai.models.task import Task
from waijai.models.user import User
from waijai.schemas.blocks import VisibilityUpdatedEvent
from waijai.services.access.user_locks import lock_user
from waijai.services.account_data.account_export import expire_exports
from waijai.services.accounts.email_codes import consume_code, verify_code
from waijai.services.accounts.mailboxes import compute_mailbox_hash
from waijai.services.accounts.sessions import disconnect_user
from waijai.services.accounts.sign_up import find_user_by_email
from waijai.services.calls.calls import end_user_calls
from waijai.services.chat.attachment_messages import detach_attachments
from waijai.services.day_logs.log_entries import erase_user_log_entries
from waijai.services.hires.hires import end_user_hires
from waijai.services.hires.interviews import cancel_user_interviews
from waijai.services.hires.offers import withdraw_user_offers
from waijai.services.hires.reference_texts import erase_author_details
from waijai.services.media.helper_media import erase_helper_media
from waijai.services.profiles.listing_events import publish_listing_change
from waijai.services.support.support_erasure import erase_support_records
from waijai.transactions import transaction

# A row is deleted if it names the user in one of these columns.
ERASED_REFERENCES = (
    AccountMail.user_id,
    AccountRecovery.user_id,
    AdminNote.user_id,
    AuthSession.user_id,
    Block.blocker_id,
    Block.blocked_id,
    GuideEntry.family_id,
    HelperSubmission.helper_id,
    JobPost.family_id,
    MatchAlert.user_id,
    Notification.user_id,
    PastJob.helper_id,
    ProfileView.family_id,
    ProfileView.helper_id,
    Reference.subject_id,
    ShortlistNote.family_id,
    ShortlistNote.helper_id,
    Subscription.family_id,
    Swipe.family_id,
    Swipe.helper_id,
)
# `BLANK_PROFILE_VALUES` holds the values of a deleted user's profile columns that cannot be null.
BLANK_PROFILE_VALUES: dict[Role, dict[str, object]] = {
    "family": {"household_note": "", "household_note_translations": {}},
    "helper": {
        "skills": [],
        "languages": [],
        "weekdays": [],
        "language_levels": {},
        "child_ages": [],
        "pets": [],
        "travel_districts": [],
        "bio": "",
        "bio_translations": {},
        "bg_consent": False,
        "is_paused": False,
        "verify_status": "draft",
        "version": 0,
        "submission_number": 0,
        "review_note_translations": {},
    },
}
# The window is far longer than any request lasts.
REPEAT_ERASURE_WINDOW = timedelta(hours=6)


@transaction()
def delete_account(user: User) -> None:
    _delete_user(user)


def delete_account_by_code(email: str, code: str) -> UUID | None:
    """Return the id of the deleted user, or None if `email` has no account."""
    code_id = verify_code(email, "deletion", code)
    with transaction():
        consume_code(email, "deletion", code_id)
        if (user := find_user_by_email(email)) is not None:
            _delete_user(user)
    return user.id if user else None


def repeat_recent_erasures() -> None:
    """Erase what requests that were authenticated before a deletion wrote after it."""
    window_start = get_current_time() - REPEAT_ERASURE_WINDOW
    for user in db.session.scalars(select(User).where(User.deleted_at > window_start)).all():
        with transaction():
            _reset_profile(user)
            _erase_records(user)


def _delete_user(user: User) -> None:
    if user.role == "admin":
        _require_another_admin(user)
    lock_user(user)
    if user.email is None:
        # A concurrent request deleted the account.
        return
    _lock_job_posts(user)
    chats = _lock_chats(user)
    # This precedes the reset, after which the profile is no longer approved.
    publish_listing_change(user.id)
    # Both precede the hires' end, so that its notifications carry no name and are kept.
    _reset_profile(user)
    db.session.execute(delete(Notification).filter_by(actor_id=user.id))

    end_user_calls(user.id)
    withdraw_user_offers(user.id)
    cancel_user_interviews(user.id)
    end_user_hires(user.id)
    disconnect_user(user.id)
    _erase_records(user)

    user.status = "deleted"
    user.deleted_at = get_current_time()
    user.email_hash = compute_mailbox_hash(user.email)
    user.email = user.google_subject = user.terms_accepted_at = None
    user.is_status_mail_due = False
    user.ui_lang = user.chat_lang = "en"
    for chat in chats:
        publish_event(chat.get_other_user_id(user.id), VisibilityUpdatedEvent(user_id=user.id))


def _require_another_admin(admin: User) -> None:
    """Lock every admin's row, so that two admins cannot both count on the other one."""
    admin_ids = db.session.scalars(
        select(User.id)
        .filter_by(role="admin", status="active")
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if admin_ids == [admin.id]:
        raise ConflictError("last_admin", f"user_id={admin.id} is the only admin")


def _lock_job_posts(user: User) -> None:
    """A helper who opens a chat from a post locks the post first, so the deletion does too."""
    statement = select(JobPost.id).filter_by(family_id=user.id).order_by(JobPost.id)
    db.session.execute(statement.with_for_update())


def _lock_chats(user: User) -> Sequence[Chat]:
    """Wait for the writes of each pair. Later ones find the user unavailable."""
    return db.session.scalars(
        select(Chat)
        .where(or_(Chat.family_id == user.id, Chat.helper_id == user.id))
        .order_by(Chat.id)
        .with_for_update(key_share=True)
    ).all()


def _reset_profile(user: User) -> None:
    """Blank the profile. `free_views_used` stays, since it carries over to a new account."""
    if user.role == "admin":
        return
    model = FamilyProfile if user.role == "family" else HelperProfile
    null_values = {column.name: None for column in model.__table__.columns if column.nullable}
    statement = update(model).filter_by(user_id=user.id)
    db.session.execute(statement.values(**null_values, **BLANK_PROFILE_VALUES[user.role]))


def _erase_records(user: User) -> None:
    detach_attachments(MediaFile.owner_id == user.id)
    erase_user_log_entries(user.id)
    erase_support_records(user.id)
    erase_helper_media(user.id)
    expire_exports(user.id)
    erase_author_details(user)
    db.session.execute(
        update(Report).filter_by(target_user_id=user.id).values(target_name=None, profile_text=None)
    )
    for column in ERASED_REFERENCES:
        db.session.execute(delete(column.class_).where(column == user.id))
    # Every task of a family's hires describes its household, whoever added it.
    db.session.execute(
        delete(Task).where(
            Task.hire_id == Hire.id,
            or_(
                Hire.family_id == user.id,
                (Hire.helper_id == user.id) & (Task.created_by == user.id),
            ),
        )
    )
