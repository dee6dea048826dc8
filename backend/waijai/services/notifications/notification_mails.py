"""One mail for all of a user's notifications that are still unread at their `mail_due_at`.

A mail is claimed in a committed transaction before it is sent, and released only if the mail server
certainly did not take it. A crash in between loses the mail rather than repeating it.
"""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update

from waijai.adapters.interfaces import AdapterUnavailableError, DeliveryUnknownError
from waijai.clock import BANGKOK_TIME_ZONE, get_current_time
from waijai.context import get_adapters, get_settings
from waijai.enums import UiLanguage
from waijai.extensions import db
from waijai.models.notification import Notification
from waijai.models.user import User
from waijai.services.access.visibility import build_visible_condition
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.notifications.mail_subscriptions import build_unsubscribe_url
from waijai.services.notifications.mail_texts import MAIL_TEXTS, describe_kind
from waijai.services.notifications.notifications import is_push_enabled
from waijai.transactions import transaction

logger = logging.getLogger(__name__)

MAIL_INTERVAL = timedelta(hours=1)
RETRY_INTERVAL = timedelta(minutes=5)
# Ends the retries for an address that the mail server keeps refusing.
MAX_NOTIFICATION_AGE = timedelta(days=1)
BANGKOK_MAIL_HOURS = range(7, 22)
# A slow mail server must not occupy the worker: the next run continues.
MAX_RUN_DURATION = timedelta(seconds=30)


@dataclass(frozen=True)
class ClaimedMail:
    recipient: str
    language: UiLanguage
    lines: list[str]
    notification_ids: list[UUID]


def send_due_notification_mails() -> None:
    deadline = get_current_time() + MAX_RUN_DURATION
    for user_id in _find_due_user_ids():
        now = get_current_time()
        if now > deadline or now.astimezone(BANGKOK_TIME_ZONE).hour not in BANGKOK_MAIL_HOURS:
            return
        if mail := _claim_mail(user_id):
            _send_mail(user_id, mail)


@transaction()
def _find_due_user_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(Notification.user_id)
        .join(User, User.id == Notification.user_id)
        .where(_build_due_condition(), _build_interval_condition())
        .group_by(Notification.user_id)
        .order_by(func.min(Notification.mail_due_at))
    ).all()


@transaction()
def _claim_mail(user_id: UUID) -> ClaimedMail | None:
    """Take the user's due notifications out of the queue, including those that get no mail."""
    user = db.session.scalar(
        select(User)
        .where(User.id == user_id, _build_interval_condition())
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        return None
    # A locked row is being read or replaced right now.
    due_notifications = db.session.scalars(
        select(Notification)
        .where(Notification.user_id == user_id, _build_due_condition())
        .order_by(Notification.created_at)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for notification in due_notifications:
        notification.mail_due_at = None

    if user.email is None or user.status != "active" or not user.notify_by_mail:
        return None
    notifications = _filter_mailed_notifications(user, due_notifications)
    if not notifications:
        return None
    user.next_notification_mail_at = get_current_time() + MAIL_INTERVAL
    lines = _build_lines(notifications, user.ui_lang)
    return ClaimedMail(user.email, user.ui_lang, lines, [item.id for item in notifications])


def _filter_mailed_notifications(
    user: User, notifications: Sequence[Notification]
) -> list[Notification]:
    actor_ids = {item.actor_id for item in notifications if item.actor_id}
    visible_actor_ids = set(
        db.session.scalars(
            select(User.id).where(User.id.in_(actor_ids), build_visible_condition(user.id))
        )
    )
    oldest_time = get_current_time() - MAX_NOTIFICATION_AGE
    return [
        item
        for item in notifications
        if (item.actor_id is None or item.actor_id in visible_actor_ids)
        and is_push_enabled(user, item.kind)
        # A reinstatement has a mail of its own.
        and item.kind != "reinstated"
        and item.created_at > oldest_time
    ]


def _build_lines(notifications: list[Notification], language: UiLanguage) -> list[str]:
    """Build one line for each actor and category. `data` is never read, since it holds texts."""
    actors = load_user_summaries({item.actor_id for item in notifications if item.actor_id})
    names = {
        actor_id: actor.display_name or MAIL_TEXTS[language]["unnamed_user"]
        for actor_id, actor in actors.items()
    }
    lines = (
        f"• {names[item.actor_id] if item.actor_id else 'Waijai'}: "
        + describe_kind(item.kind, language)
        for item in notifications
    )
    return list(dict.fromkeys(lines))


def _send_mail(user_id: UUID, mail: ClaimedMail) -> None:
    texts = MAIL_TEXTS[mail.language]
    unsubscribe_url = build_unsubscribe_url(user_id, mail.recipient, mail.language)
    paragraphs = [
        "\n".join(mail.lines),
        f"{texts['open']}\n{get_settings().public_url}/mail/open?lang={mail.language}",
        f"{texts['unsubscribe']}\n{unsubscribe_url}",
    ]
    try:
        get_adapters().mailer.send_mail(
            mail.recipient, texts["subject"], "\n\n".join(paragraphs), unsubscribe_url
        )
    except AdapterUnavailableError as error:
        logger.warning("notification mail for user_id=%s failed: %s", user_id, error)
        if not isinstance(error, DeliveryUnknownError):
            _release_mail(user_id, mail.notification_ids)


@transaction()
def _release_mail(user_id: UUID, notification_ids: list[UUID]) -> None:
    now = get_current_time()
    db.session.execute(
        update(User).filter_by(id=user_id).values(next_notification_mail_at=now + RETRY_INTERVAL)
    )
    db.session.execute(
        update(Notification).where(Notification.id.in_(notification_ids)).values(mail_due_at=now)
    )


def _build_due_condition() -> ColumnElement[bool]:
    return and_(~Notification.is_read, Notification.mail_due_at <= get_current_time())


def _build_interval_condition() -> ColumnElement[bool]:
    next_time = User.next_notification_mail_at
    return or_(next_time.is_(None), next_time <= get_current_time())
