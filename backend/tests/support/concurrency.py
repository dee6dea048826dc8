from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier
from time import perf_counter

from sqlalchemy import text

from tests.support.database import session

LOCK_WAIT_TIMEOUT_SECONDS = 15
BLOCKED_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_in_parallel(*functions):
    """Start `functions` together, each on its own thread and connection; return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_with_row_contention(row_statement, *functions):
    """Hold the row's lock until every function waits for it, so that their transactions overlap."""
    return run_during_transaction(row_statement.with_for_update(key_share=True), *functions)


def run_during_transaction(statement, *functions):
    """Execute `statement`, and commit it once every function waits for its locks."""
    engine = session.get_bind()
    with ThreadPoolExecutor(len(functions)) as executor:
        with engine.connect().execution_options(isolation_level="READ COMMITTED") as connection:
            connection.execute(statement)
            futures = [executor.submit(function) for function in functions]
            _wait_until_blocked(engine, len(functions))
            connection.commit()
        return [future.result() for future in futures]


@contextmanager
def hold_locks_until_blocked(statement, function):
    """Execute `statement`, and yield its connection while `function` waits for its locks."""
    engine = session.get_bind()
    with ThreadPoolExecutor(1) as executor:
        with engine.connect().execution_options(isolation_level="READ COMMITTED") as connection:
            connection.execute(statement)
            future = executor.submit(function)
            _wait_until_blocked(engine, 1)
            yield connection
        future.result()


def _wait_until_blocked(engine, expected_count):
    deadline = perf_counter() + LOCK_WAIT_TIMEOUT_SECONDS
    # Within one transaction pg_stat_activity does not change.
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while (blocked_count := connection.scalar(BLOCKED_COUNT_STATEMENT)) < expected_count:
            assert perf_counter() < deadline, f"{blocked_count=} stayed below {expected_count=}"
