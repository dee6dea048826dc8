"""Side effects that run after the current transaction commits, and never after a rollback."""

import logging
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from waijai.context import get_adapters
from waijai.extensions import db, socketio
from waijai.schemas.base import ServerEvent

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"
IS_COMMITTED_KEY = "is_committed"
FAMILIES_ROOM = "families"
ADMINS_ROOM = "admins"

# A room is a user id (all of the user's devices), a session id, or one of these two.
RoomId = UUID | str


def run_after_commit(callback: Callable[[], object]) -> None:
    """Register `callback`, which must not use the database session."""
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def publish_event(
    room_ids: RoomId | list[RoomId],
    server_event: ServerEvent,
    *,
    skipped_user_ids: Iterable[UUID] = (),
) -> None:
    """Send to one room, or to a list of rooms with a single Redis command."""
    # Socket.IO would broadcast an event that has no room.
    if not room_ids:
        return
    payload = server_event.model_dump(mode="json")
    rooms = list(map(str, room_ids)) if isinstance(room_ids, list) else str(room_ids)
    skipped_rooms = [str(user_id) for user_id in skipped_user_ids]
    run_after_commit(
        lambda: socketio.emit(server_event.event_name, payload, to=rooms, skip_sid=skipped_rooms)
    )


def enqueue_job(job_name: str, *arguments: str) -> None:
    run_after_commit(lambda: get_adapters().job_queue.enqueue(job_name, arguments))


@event.listens_for(Session, "after_commit")
def _mark_committed(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info[IS_COMMITTED_KEY] = True


@event.listens_for(Session, "after_transaction_end")
def _run_callbacks(session: Session, transaction: SessionTransaction) -> None:
    """Unlike in "after_commit", the connection is back in the pool while a callback waits."""
    if transaction.parent is not None:
        return
    callbacks = session.info.pop(CALLBACKS_KEY, [])
    if not session.info.pop(IS_COMMITTED_KEY, False) or not callbacks:
        return
    with _log_failure(), socketio.server.manager.batch_publishes():
        for callback in callbacks:
            with _log_failure():
                callback()


@contextmanager
def _log_failure() -> Iterator[None]:
    try:
        yield
    except Exception:
        # The write is durable. Clients catch up, and periodic jobs enqueue pending work.
        logger.exception("after-commit side effect failed")
