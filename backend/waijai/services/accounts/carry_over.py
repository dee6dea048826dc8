"""What a new account inherits from deleted accounts of its mailbox, so deletion clears nothing."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, exists, select, union, update

from waijai.errors import ConflictError
from waijai.extensions import db
from waijai.models.email_change import FormerMailbox
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_submission import FailedBackgroundCheck
from waijai.models.report import Report
from waijai.models.user import User
from waijai.services.accounts.mailboxes import compute_mailbox_hash
from waijai.services.common.keyed_hashes import compute_keyed_hash


def carry_over_deleted_accounts(new_user: User, email: str) -> None:
    """Copy the inherited state to `new_user`, whose profile row must already exist."""
    for deleted_user in _fetch_deleted_users(email):
        # This reads the received reports, so it precedes their move.
        _carry_suspension(deleted_user, new_user)
        _carry_free_views(deleted_user, new_user)
        _carry_failed_check(deleted_user, new_user)
        # A former mailbox may have another holder, who must not read the filed reports.
        if deleted_user.email_hash in _compute_email_hashes(email):
            _carry_filed_reports(deleted_user, new_user)
        _carry_received_reports(deleted_user, new_user)


def require_unsuspended_mailbox(email: str) -> None:
    """Raise if a sign-up with `email` would be suspended, so that no account moves there."""
    if any(_is_suspension_inherited(user) for user in _fetch_deleted_users(email)):
        raise ConflictError("email_unavailable", "email belonged to a suspended account")


def _compute_email_hashes(email: str) -> list[str]:
    """Return the values of `User.email_hash` that match `email`."""
    # Release 1.0.0 stored the hash of the exact address.
    return [compute_mailbox_hash(email), compute_keyed_hash("email", email)]


def _fetch_deleted_users(email: str) -> Sequence[User]:
    user_ids = union(
        select(User.id).where(User.email_hash.in_(_compute_email_hashes(email))),
        select(FormerMailbox.user_id).filter_by(mailbox_hash=compute_mailbox_hash(email)),
    )
    statement = select(User).where(User.id.in_(user_ids), User.status == "deleted")
    return db.session.scalars(statement).all()


def _is_suspension_inherited(deleted_user: User) -> bool:
    if deleted_user.suspension_source != "automatic":
        return deleted_user.suspension_source == "admin"
    has_open_report = exists().where(
        Report.target_user_id == deleted_user.id, Report.status == "open"
    )
    return bool(db.session.scalar(select(has_open_report)))


def _carry_suspension(deleted_user: User, new_user: User) -> None:
    if _is_suspension_inherited(deleted_user):
        new_user.status = "suspended"
        new_user.suspension_source = deleted_user.suspension_source
        new_user.suspension_reason = deleted_user.suspension_reason
    deleted_user.suspension_source = deleted_user.suspension_reason = None


def _carry_free_views(deleted_user: User, new_user: User) -> None:
    if deleted_user.role == new_user.role == "family":
        old_profile = db.session.get_one(FamilyProfile, deleted_user.id)
        new_profile = db.session.get_one(FamilyProfile, new_user.id)
        new_profile.free_views_used = max(new_profile.free_views_used, old_profile.free_views_used)


def _carry_failed_check(deleted_user: User, new_user: User) -> None:
    # A mailbox can have several deleted accounts, and a user has at most one row.
    if db.session.scalar(select(exists().where(FailedBackgroundCheck.user_id == new_user.id))):
        return
    statement = update(FailedBackgroundCheck).filter_by(user_id=deleted_user.id)
    db.session.execute(statement.values(user_id=new_user.id))


def _carry_filed_reports(deleted_user: User, new_user: User) -> None:
    """Keep one person one reporter, whose dismissed reports still count against later ones."""
    db.session.execute(
        update(Report)
        .filter_by(reporter_id=deleted_user.id)
        .values(
            reporter_id=new_user.id,
            is_hiding_target=_build_still_hiding_condition(deleted_user, new_user),
        )
    )


def _carry_received_reports(deleted_user: User, new_user: User) -> None:
    db.session.execute(
        update(Report)
        .filter_by(target_user_id=deleted_user.id)
        .values(
            target_user_id=new_user.id,
            is_hiding_target=_build_still_hiding_condition(deleted_user, new_user),
        )
    )


def _build_still_hiding_condition(deleted_user: User, new_user: User) -> ColumnElement[bool]:
    """Two users of one role never see each other, and neither could undo the hiding."""
    return Report.is_hiding_target & (deleted_user.role == new_user.role)
