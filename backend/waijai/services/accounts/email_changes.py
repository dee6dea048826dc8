"""Moves an account to another email address."""

from sqlalchemy import delete, exists, select

from waijai.clock import get_current_time
from waijai.errors import ConflictError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.auth_session import AuthSession
from waijai.models.email_change import AccountRecovery
from waijai.models.user import User
from waijai.schemas.me import MeUpdatedEvent
from waijai.services.access.user_locks import lock_user
from waijai.services.accounts.account_mails import queue_account_mail
from waijai.services.accounts.carry_over import require_unsuspended_mailbox
from waijai.services.accounts.email_codes import consume_code, lock_email, send_code, verify_code
from waijai.services.accounts.mailboxes import record_former_mailbox
from waijai.services.accounts.sessions import update_session
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.transactions import release_connection, transaction

# The response tells whether an address has an account, so refused requests count too.
CODE_REQUEST_RATE_LIMIT = "10/day"


def send_change_code(user: User, email: str, ip_address: str) -> None:
    if email == user.email:
        raise ConflictError("email_unchanged", f"email is the address of user_id={user.id}")
    consume_rate_limit(CODE_REQUEST_RATE_LIMIT, "email_change_codes", str(user.id))
    require_unused_email(user, email)
    release_connection()
    send_code(email, "email_change", user.ui_lang, ip_address)


def change_own_email(auth_session: AuthSession, email: str, code: str) -> None:
    """A retry succeeds without effect. The user's other sessions stay."""
    user = auth_session.user
    if email == user.email:
        return
    code_id = verify_code(email, "email_change", code)
    with transaction():
        consume_code(email, "email_change", code_id)
        require_unused_email(user, email)
        old_email = lock_account_email(user)
        # This raises if a recovery ended the session while the code was compared.
        update_session(auth_session, last_used_at=get_current_time())
        require_unsuspended_mailbox(email)
        db.session.execute(delete(AccountRecovery).filter_by(email=email))
        record_former_mailbox(user.id, old_email)
        replace_email(user, old_email, email)


def require_unused_email(user: User, email: str) -> None:
    """Raise if `email` has an account, or a pending recovery of an account other than `user`."""
    has_account = exists().where(User.email == email)
    has_recovery = exists().where(
        AccountRecovery.email == email,
        AccountRecovery.user_id != user.id,
        AccountRecovery.expires_at > get_current_time(),
    )
    if db.session.scalar(select(has_account | has_recovery)):
        raise ConflictError("email_taken", "email belongs to another account")


def lock_account_email(user: User) -> str:
    """Lock the user's address and row, which waits for a sign-in or a deletion by that address."""
    email = user.email
    if email is not None:
        lock_email(email)
    lock_user(user)
    if email is None or email != user.email:
        raise ConflictError("account_changed", f"user_id={user.id} changed its email concurrently")
    return email


def replace_email(user: User, old_email: str, new_email: str) -> None:
    """The caller holds the locks of both addresses and of `user`."""
    user.email = new_email
    # A Google identity was linked through the old address, and would outlast it.
    user.google_subject = None
    queue_account_mail(user, old_email, "email_changed")
    publish_event(user.id, MeUpdatedEvent())
