"""The options of the database engine, the end of a session, and the pool's metrics."""

from contextlib import suppress

from sqlalchemy import Engine, event
from sqlalchemy.exc import OperationalError

from waijai.extensions import db
from waijai.metrics import POOL_CAPACITY, POOL_CONNECTIONS_IN_USE

POOL_SIZE = 10
POOL_MAX_OVERFLOW = 10

ENGINE_OPTIONS = {
    "pool_size": POOL_SIZE,
    "max_overflow": POOL_MAX_OVERFLOW,
    # The timeout is below the app's 10 s acknowledgement timeout, after which it would also
    # reconnect.
    "pool_timeout": 5,
    # The ping replaces the connections that a PostgreSQL restart closed while they were idle.
    "pool_pre_ping": True,
    "hide_parameters": True,
    "connect_args": {
        # JIT compilation adds 30 ms to a list query whose cost PostgreSQL overestimates.
        "options": "-c timezone=UTC -c jit=off",
        "connect_timeout": 5,
        # These detect an unreachable host in about 10 s. A slow statement is unaffected.
        "keepalives_idle": 5,
        "keepalives_interval": 2,
        "tcp_user_timeout": 10_000,
    },
}


def close_session(_error: BaseException | None) -> None:
    """Flask-SQLAlchemy's own teardown raises on a lost connection, which discards the reply."""
    with suppress(OperationalError):
        db.session.close()


def register_pool_metrics(engine: Engine) -> None:
    POOL_CAPACITY.set(POOL_SIZE + POOL_MAX_OVERFLOW)
    # "checkin" also follows a failed checkout, so the gauge counts only recorded checkouts.
    checked_out_records: set[object] = set()

    @event.listens_for(engine, "checkout")
    def record_checkout(_connection: object, record: object, _proxy: object) -> None:
        checked_out_records.add(record)
        POOL_CONNECTIONS_IN_USE.set(len(checked_out_records))

    @event.listens_for(engine, "checkin")
    def record_checkin(_connection: object, record: object) -> None:
        checked_out_records.discard(record)
        POOL_CONNECTIONS_IN_USE.set(len(checked_out_records))
