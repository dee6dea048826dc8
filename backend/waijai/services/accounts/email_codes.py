"""One-time codes that prove control of an email address.

The per-address limits count database rows, so they hold during a Redis outage.
"""

import logging
import math
import secrets
from collections.abc import Callable
from datetime import timedelta
from threading import Lock
from typing import TypeVar
from uuid import UUID

import bcrypt
from gevent import get_hub
from sqlalchemy import ColumnElement, and_, delete, func, select, update

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.enums import UiLanguage
from waijai.errors import ApiError, RateLimitError, ServiceUnavailableError, UnauthorizedError
from waijai.extensions import db
from waijai.models.email_code import CodePurpose, EmailCode
from waijai.services.accounts.code_mails import build_code_mail
from waijai.services.common.keyed_hashes import compute_keyed_hash
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.transactions import transaction

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=30)
SEND_LIMIT_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_EMAIL = 20
MAX_SENDS_PER_EMAIL_AND_IP_ADDRESS = 5
# The limit is high, since mobile carriers share addresses.
SEND_LIMIT_PER_IP_ADDRESS = "600/hour"
# One attempt is compared with every live code of the address, so the cost is below the default.
BCRYPT_ROUNDS = 10

Result = TypeVar("Result")

_bcrypt_lock = Lock()


class SendLimitError(ApiError):
    """No code was sent. `details` states when the next request can succeed."""

    status = 429

    def __init__(self, code: str, message: str, retry_delay: timedelta) -> None:
        details = {"retryAfterSeconds": math.ceil(retry_delay.total_seconds())}
        super().__init__(code, message, details)


def send_code(email: str, purpose: CodePurpose, language: UiLanguage, ip_address: str) -> None:
    """Mail a new code, whether or not `email` has an account. Earlier codes stay valid."""
    ip_address_hash = compute_keyed_hash("ip_address", ip_address)
    try:
        consume_rate_limit(SEND_LIMIT_PER_IP_ADDRESS, "code_requests", ip_address_hash)
    except RateLimitError as error:
        raise SendLimitError("too_many_codes", error.message, SEND_LIMIT_WINDOW) from error
    code = f"{secrets.randbelow(1_000_000):06}"
    email_code = EmailCode(
        email_hash=compute_keyed_hash("email", email),
        ip_address_hash=ip_address_hash,
        purpose=purpose,
        code_hash=_hash_code(code),
    )
    with transaction():
        lock_email(email)
        _check_send_limits(email_code)
        db.session.add(email_code)

    subject, body = build_code_mail(purpose, language, code, CODE_LIFETIME_MINUTES)
    try:
        get_adapters().mailer.send_mail(email, subject, body)
    except AdapterUnavailableError as error:
        logger.warning("code mail failed: %s", error)
        with transaction():
            db.session.delete(email_code)
        raise ServiceUnavailableError("mail_unavailable", "the code mail was not sent") from error


def verify_code(email: str, purpose: CodePurpose, code: str) -> UUID:
    """Count an attempt, and return the id of the live code that equals `code`."""
    is_live = _build_live_condition(email, purpose)
    # The attempt is committed before the comparison, so parallel guesses cannot exceed the limit.
    with transaction():
        candidates = db.session.execute(
            update(EmailCode)
            .where(is_live, EmailCode.attempt_count < MAX_ATTEMPTS)
            .values(attempt_count=EmailCode.attempt_count + 1)
            .returning(EmailCode.id, EmailCode.code_hash, EmailCode.created_at)
        ).all()
    # Each comparison runs bcrypt, and the newest code is the likeliest.
    newest_first = sorted(candidates, key=lambda row: row.created_at, reverse=True)
    matching_ids = (row.id for row in newest_first if _is_matching_code(code, row.code_hash))
    code_id: UUID | None = next(matching_ids, None)
    if code_id is None:
        raise _build_code_error(is_live)

    # A correct code is not a failed attempt.
    with transaction():
        db.session.execute(
            update(EmailCode)
            .filter_by(id=code_id)
            .values(attempt_count=EmailCode.attempt_count - 1)
        )
    return code_id


def consume_code(email: str, purpose: CodePurpose, code_id: UUID) -> None:
    """Lock `email` and mark its codes as used. After a rollback they are still valid."""
    is_live = _build_live_condition(email, purpose)
    lock_email(email)
    mark_used = update(EmailCode).where(is_live).values(is_used=True).returning(EmailCode.id)
    if code_id not in db.session.scalars(mark_used).all():
        raise UnauthorizedError("invalid_code", "code was used by a concurrent request")


def lock_email(email: str) -> None:
    """Serialize the transactions that send codes to `email` or create its account."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


@transaction()
def delete_expired_codes() -> None:
    window_start = get_current_time() - SEND_LIMIT_WINDOW
    db.session.execute(delete(EmailCode).where(EmailCode.created_at <= window_start))


def _check_send_limits(new_code: EmailCode) -> None:
    now = get_current_time()
    recent_codes = db.session.scalars(
        select(EmailCode)
        .where(
            EmailCode.email_hash == new_code.email_hash,
            EmailCode.created_at > now - SEND_LIMIT_WINDOW,
        )
        .order_by(EmailCode.created_at.desc())
    ).all()
    for code in recent_codes:
        is_usable = not code.is_used and code.attempt_count < MAX_ATTEMPTS
        retry_delay = code.created_at + RESEND_INTERVAL - now
        if code.purpose == new_code.purpose and is_usable and retry_delay > timedelta():
            message = f"a usable code was sent within RESEND_INTERVAL={RESEND_INTERVAL}"
            raise SendLimitError("resend_too_soon", message, retry_delay)

    same_origin_codes = [
        code for code in recent_codes if code.ip_address_hash == new_code.ip_address_hash
    ]
    # The limit on the subset comes first, since it never clears before the other.
    for codes, limit in (
        (same_origin_codes, MAX_SENDS_PER_EMAIL_AND_IP_ADDRESS),
        (recent_codes, MAX_SENDS_PER_EMAIL),
    ):
        if len(codes) >= limit:
            retry_delay = codes[limit - 1].created_at + SEND_LIMIT_WINDOW - now
            raise SendLimitError("too_many_codes", f"email reached limit={limit}", retry_delay)


def _build_code_error(is_live: ColumnElement[bool]) -> UnauthorizedError:
    lowest_attempt_count = db.session.scalar(
        select(func.min(EmailCode.attempt_count)).where(is_live)
    )
    if lowest_attempt_count == MAX_ATTEMPTS:
        message = f"every live code reached MAX_ATTEMPTS={MAX_ATTEMPTS}"
        return UnauthorizedError("code_attempts_exhausted", message)
    return UnauthorizedError("invalid_code", "code is wrong, expired or used")


def _build_live_condition(email: str, purpose: CodePurpose) -> ColumnElement[bool]:
    return and_(
        EmailCode.email_hash == compute_keyed_hash("email", email),
        EmailCode.purpose == purpose,
        EmailCode.created_at > get_current_time() - timedelta(minutes=CODE_LIFETIME_MINUTES),
        ~EmailCode.is_used,
    )


def _hash_code(code: str) -> str:
    return _run_bcrypt(bcrypt.hashpw, code.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()


def _is_matching_code(code: str, code_hash: str) -> bool:
    return _run_bcrypt(bcrypt.checkpw, code.encode(), code_hash.encode())


def _run_bcrypt(function: Callable[[bytes, bytes], Result], *arguments: bytes) -> Result:
    """Run in gevent's thread pool, since on the event loop it would stall every other request.

    One call runs at a time. More would compete with the event loop for the CPU, and fill the
    pool, which also resolves host names.
    """
    with _bcrypt_lock:
        result: Result = get_hub().threadpool.apply(function, arguments)
    return result
