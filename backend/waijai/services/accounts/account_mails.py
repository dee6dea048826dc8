"""Mails about a change of address. Each is stored with its change, and retried until it is sent."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.clock import get_current_time
from waijai.context import get_adapters, get_settings
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.account_mail import AccountMail
from waijai.models.user import User
from waijai.services.accounts.account_mail_texts import ACCOUNT_MAIL_TEXTS, AccountMailKind
from waijai.transactions import transaction

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=5)
# A lost mailbox may refuse mail for good.
MAX_MAIL_AGE = timedelta(days=2)
# A slow mail server must not occupy the worker: the next run continues.
MAX_RUN_DURATION = timedelta(seconds=5)


def queue_account_mail(user: User, recipient: str, kind: AccountMailKind, **values: int) -> None:
    subject, template = ACCOUNT_MAIL_TEXTS[kind][user.ui_lang]
    body = template.format(operator_email=get_settings().operator_email, **values)
    db.session.add(AccountMail(user_id=user.id, recipient=recipient, subject=subject, body=body))
    enqueue_job("send_account_mails")


def send_due_account_mails() -> None:
    start_time = get_current_time()
    with transaction():
        oldest_time = start_time - MAX_MAIL_AGE
        db.session.execute(delete(AccountMail).where(AccountMail.created_at < oldest_time))
    while get_current_time() - start_time < MAX_RUN_DURATION and (mail := _claim_due_mail()):
        try:
            get_adapters().mailer.send_mail(mail.recipient, mail.subject, mail.body)
        except AdapterUnavailableError as error:
            logger.warning("account mail for user_id=%s failed: %s", mail.user_id, error)
            continue
        with transaction():
            db.session.execute(delete(AccountMail).filter_by(id=mail.id))


@transaction()
def _claim_due_mail() -> AccountMail | None:
    """Postpone the oldest due mail, so that a concurrent run skips it."""
    now = get_current_time()
    mail = db.session.scalar(
        select(AccountMail)
        .where(AccountMail.next_attempt_at <= now)
        .order_by(AccountMail.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is not None:
        mail.next_attempt_at = now + RETRY_INTERVAL
    return mail
