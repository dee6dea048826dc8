"""Account recovery: an admin names a new address, and a sign-in by code to it moves the account."""

from datetime import timedelta

from sqlalchemy import delete, or_, select

from waijai.clock import get_current_time
from waijai.errors import ConflictError
from waijai.extensions import db
from waijai.models.email_change import AccountRecovery
from waijai.models.user import User
from waijai.services.accounts.account_mails import queue_account_mail
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.accounts.carry_over import require_unsuspended_mailbox
from waijai.services.accounts.email_changes import (
    lock_account_email,
    replace_email,
    require_unused_email,
)
from waijai.services.accounts.email_codes import lock_email
from waijai.services.accounts.sessions import revoke_user_sessions
from waijai.transactions import transaction

RECOVERY_LIFETIME_HOURS = 48


def find_pending_recovery(**columns: object) -> AccountRecovery | None:
    statement = select(AccountRecovery).filter_by(**columns)
    return db.session.scalar(statement.where(AccountRecovery.expires_at > get_current_time()))


@transaction()
def start_recovery(admin: User, member: User, email: str) -> None:
    """Replace the member's pending recovery, unless it already names `email`."""
    if email == member.email:
        raise ConflictError("email_unchanged", f"email is the address of user_id={member.id}")
    lock_email(email)
    require_unused_email(member, email)
    require_unsuspended_mailbox(email)
    old_email = lock_account_email(member)
    if find_pending_recovery(user_id=member.id, email=email) is not None:
        return

    # A row with `email` and another user has expired.
    is_replaced = or_(AccountRecovery.user_id == member.id, AccountRecovery.email == email)
    db.session.execute(delete(AccountRecovery).where(is_replaced))
    expires_at = get_current_time() + timedelta(hours=RECOVERY_LIFETIME_HOURS)
    db.session.add(
        AccountRecovery(user_id=member.id, admin_id=admin.id, email=email, expires_at=expires_at)
    )
    record_audit_entry(admin, "recovery_started", member.id)
    queue_account_mail(member, old_email, "recovery_started")
    queue_account_mail(member, email, "recovery_invitation", hours=RECOVERY_LIFETIME_HOURS)


@transaction()
def cancel_recovery(admin: User, member: User) -> None:
    statement = delete(AccountRecovery).filter_by(user_id=member.id)
    if db.session.scalar(statement.returning(AccountRecovery.user_id)) is not None:
        record_audit_entry(admin, "recovery_cancelled", member.id)


def complete_recovery(email: str) -> User | None:
    """Move the account whose recovery names `email`, and return it. The caller holds `lock_email`.

    The old mailbox is not recorded as the user's, since someone else may hold it.
    """
    recovery = find_pending_recovery(email=email)
    if recovery is None:
        return None
    user = db.session.get_one(User, recovery.user_id)
    old_email = lock_account_email(user)
    statement = delete(AccountRecovery).filter_by(user_id=user.id, email=email)
    admin_id = db.session.scalar(statement.returning(AccountRecovery.admin_id))
    if admin_id is None:
        # An admin cancelled or replaced the recovery while this transaction waited for the locks.
        return None
    revoke_user_sessions(user.id)
    replace_email(user, old_email, email)
    record_audit_entry(db.session.get_one(User, admin_id), "recovery_completed", user.id)
    return user


@transaction()
def delete_expired_recoveries() -> None:
    is_expired = AccountRecovery.expires_at <= get_current_time()
    db.session.execute(delete(AccountRecovery).where(is_expired))
