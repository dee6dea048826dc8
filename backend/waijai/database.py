"""The options and connections of the database engine, the end of a session, and pool metrics."""

from contextlib import suppress
from typing import Any, TypeVar, cast

import psycopg
from gevent.monkey import is_module_patched
from gevent.socket import wait_read, wait_readwrite, wait_write
from psycopg.abc import PQGen
from psycopg.generators import execute
from psycopg.pq import TransactionStatus
from psycopg.waiting import Ready, Wait
from sqlalchemy import Engine, event
from sqlalchemy.engine import ExecutionContext
from sqlalchemy.exc import DisconnectionError, OperationalError

from waijai.extensions import db
from waijai.metrics import POOL_CAPACITY, POOL_CONNECTIONS_IN_USE

T = TypeVar("T")

WAIT_FUNCTIONS = {Wait.R: wait_read, Wait.W: wait_write, Wait.RW: wait_readwrite}

POOL_SIZE = 10
POOL_MAX_OVERFLOW = 10

ENGINE_OPTIONS = {
    "pool_size": POOL_SIZE,
    "max_overflow": POOL_MAX_OVERFLOW,
    # The timeout is below the app's 10 s acknowledgement timeout, after which it would also
    # reconnect.
    "pool_timeout": 5,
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


class StatementKeepingConnection(psycopg.Connection[Any]):
    """Keeps its prepared statements at a rollback, which ends every read and every refusal.

    psycopg discards them in case the transaction changed the schema, so PostgreSQL would plan
    nearly every statement again. Only migrations change the schema.
    """

    def rollback(self) -> None:
        with self.lock:
            if self.pgconn.transaction_status == TransactionStatus.INTRANS:
                self.pgconn.send_query(b"ROLLBACK")
                self.wait(execute(self.pgconn))
        # This does nothing unless the transaction had failed or the connection is lost.
        super().rollback()


class GeventConnection(StatementKeepingConnection):
    """Waits in gevent's event loop, without the poll object and timer of psycopg's own wait."""

    def wait(self, gen: PQGen[T], interval: float = 0.1, timeout: float | None = None) -> T:
        if timeout is not None:
            return super().wait(gen, interval, timeout)
        try:
            state = next(gen)
            while True:
                WAIT_FUNCTIONS[state](self.pgconn.socket)
                state = gen.send(Ready(state))
        except StopIteration as stop:
            return cast(T, stop.value)


def register_connection_events(engine: Engine) -> None:
    connection_class = (
        GeventConnection if is_module_patched("select") else StatementKeepingConnection
    )

    @event.listens_for(engine, "do_connect")
    def connect(
        _dialect: object, _record: object, arguments: list[Any], options: dict[str, Any]
    ) -> StatementKeepingConnection:
        return connection_class.connect(*arguments, **options)

    @event.listens_for(engine, "do_execute")
    def execute_with_custom_plan(
        cursor: psycopg.Cursor[Any], statement: Any, parameters: Any, context: ExecutionContext
    ) -> bool:
        """Do not prepare a statement that has the execution option `needs_custom_plan`.

        A prepared statement gets a generic plan, which assumes one selectivity for every value
        and is therefore slow for either a common or a rare search filter.
        """
        if not context.execution_options.get("needs_custom_plan"):
            return False
        cursor.execute(statement, parameters, prepare=False)
        return True

    @event.listens_for(engine, "checkout")
    def require_open_connection(
        connection: StatementKeepingConnection, _record: object, _proxy: object
    ) -> None:
        """Make the pool replace a connection that was closed while idle, without a round trip."""
        try:
            # Neither read blocks. The first may return PostgreSQL's shutdown notice, and only the
            # second the end of the stream.
            connection.pgconn.consume_input()
            connection.pgconn.consume_input()
        except psycopg.OperationalError as error:
            raise DisconnectionError from error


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
