"""Who may read a hire's day log, and change or delete an entry."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import lazyload

from waijai.errors import ForbiddenError, NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.log_entry import LogEntry
from waijai.models.user import User
from waijai.services.access.chat_access import PairLock, require_shared_writable
from waijai.services.access.entitlements import require_entitlement
from waijai.services.access.log_visibility import build_closed_log_condition
from waijai.services.hires.hires import LockedHire, get_member_hire

ENTRY_LOCK = PairLock(
    select(Hire, LogEntry, build_closed_log_condition(bindparam("actor_id")).label("is_log_closed"))
    .outerjoin_from(Hire, LogEntry, LogEntry.id == bindparam("entry_id"))
    .where(Hire.id == bindparam("hire_id"), Chat.id == Hire.chat_id)
    .options(lazyload(Hire.offer), lazyload(LogEntry.photo))
)
CLOSED_LOG_STATEMENT = select(Hire.id).where(
    Hire.id == bindparam("hire_id"), build_closed_log_condition(bindparam("viewer_id"))
)


@dataclass(frozen=True)
class LockedLogEntry(LockedHire):
    entry_id: UUID
    # `stored_entry` is None if no request has created the entry yet.
    stored_entry: LogEntry | None

    def get_entry(self) -> LogEntry:
        if self.stored_entry is None or self.stored_entry.is_deleted:
            raise NotFoundError(f"entry_id={self.entry_id} does not exist")
        return self.stored_entry


def get_readable_log_hire(user: User, hire_id: UUID) -> Hire:
    hire = get_member_hire(user, hire_id)
    _require_open_log(user, hire)
    require_entitlement(user)
    return hire


def get_readable_log_entry(user: User, entry_id: UUID) -> LogEntry:
    entry = db.session.get(LogEntry, entry_id)
    if entry is None:
        raise NotFoundError(f"entry_id={entry_id} does not exist")
    get_readable_log_hire(user, entry.hire_id)
    return entry


def lock_writable_log_entry(user: User, hire_id: UUID, entry_id: UUID) -> LockedLogEntry:
    locked = _lock_entry(user, hire_id, entry_id)
    _require_author(user, locked)
    require_shared_writable(locked.pair)
    return locked


def lock_deletable_log_entry(user: User, hire_id: UUID, entry_id: UUID) -> LockedLogEntry:
    locked = _lock_entry(user, hire_id, entry_id)
    _require_author(user, locked)
    _require_deletable(locked)
    return locked


def lock_deletable_log_photo(user: User, hire_id: UUID, entry_id: UUID) -> LockedLogEntry:
    locked = _lock_entry(user, hire_id, entry_id)
    if user.role != "family":
        _require_author(user, locked)
    _require_deletable(locked)
    return locked


def _lock_entry(user: User, hire_id: UUID, entry_id: UUID) -> LockedLogEntry:
    pair, row = ENTRY_LOCK.acquire(user, hire_id=hire_id, entry_id=entry_id)
    entry = row.LogEntry
    if entry is not None and entry.hire_id != hire_id:
        raise NotFoundError(f"entry_id={entry_id} is not in the log of hire_id={hire_id}")
    if row.is_log_closed:
        raise _build_closed_error(hire_id)
    return LockedLogEntry(pair, row.Hire, entry_id, entry)


def _require_author(user: User, locked: LockedLogEntry) -> None:
    if locked.stored_entry is not None and locked.stored_entry.author_id != user.id:
        raise NotFoundError(f"entry_id={locked.entry_id} is not an entry of user_id={user.id}")


def _require_deletable(locked: LockedLogEntry) -> None:
    """Only the other member's report prevents a deletion, and only while the hire lasts."""
    if locked.hire.status == "active" and locked.pair.reverse_visibility == "hidden":
        require_shared_writable(locked.pair)


def _require_open_log(user: User, hire: Hire) -> None:
    parameters = {"hire_id": hire.id, "viewer_id": user.id}
    if user.role == "helper" and db.session.scalar(CLOSED_LOG_STATEMENT, parameters):
        raise _build_closed_error(hire.id)


def _build_closed_error(hire_id: UUID) -> ForbiddenError:
    return ForbiddenError("log_closed", f"the day log of hire_id={hire_id} is closed")
