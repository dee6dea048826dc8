"""What a new account inherits from deleted accounts of its mailbox, so deletion clears nothing."""

from sqlalchemy import ColumnElement, select, update

from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_submission import FailedBackgroundCheck
from waijai.models.report import Report
from waijai.models.user import User
from waijai.services.accounts.mailboxes import compute_mailbox_hash
from waijai.services.common.keyed_hashes import compute_keyed_hash


def carry_over_deleted_accounts(new_user: User, email: str) -> None:
    """Copy the inherited state to `new_user`, whose profile row must already exist."""
    # Release 1.0.0 stored the hash of the exact address.
    hashes = [compute_mailbox_hash(email), compute_keyed_hash("email", email)]
    for deleted_user in db.session.scalars(select(User).where(User.email_hash.in_(hashes))).all():
        _carry_free_views(deleted_user, new_user)
        _carry_failed_check(deleted_user, new_user)
        _carry_filed_reports(deleted_user, new_user)
        _carry_received_reports(deleted_user, new_user)


def _carry_free_views(deleted_user: User, new_user: User) -> None:
    if deleted_user.role == new_user.role == "family":
        old_profile = db.session.get_one(FamilyProfile, deleted_user.id)
        new_profile = db.session.get_one(FamilyProfile, new_user.id)
        new_profile.free_views_used = max(new_profile.free_views_used, old_profile.free_views_used)


def _carry_failed_check(deleted_user: User, new_user: User) -> None:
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
    """Move the open and closed reports, and the suspension that they caused."""
    statuses = db.session.scalars(
        update(Report)
        .filter_by(target_user_id=deleted_user.id)
        .values(
            target_user_id=new_user.id,
            is_hiding_target=_build_still_hiding_condition(deleted_user, new_user),
        )
        .returning(Report.status)
    ).all()
    source = deleted_user.suspension_source
    if source == "admin" or (source == "automatic" and "open" in statuses):
        new_user.status = "suspended"
        new_user.suspension_source = source
    deleted_user.suspension_source = None


def _build_still_hiding_condition(deleted_user: User, new_user: User) -> ColumnElement[bool]:
    """Two users of one role never see each other, and neither could undo the hiding."""
    return Report.is_hiding_target & (deleted_user.role == new_user.role)
