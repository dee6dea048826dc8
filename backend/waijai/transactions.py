"""The only module that ends a transaction. Ruff bans `commit` and `rollback` elsewhere."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress

from sqlalchemy.exc import OperationalError

from waijai.extensions import db

HAS_OWNER_KEY = "has_transaction_owner"


@contextmanager
def transaction() -> Iterator[None]:
    """Commit when the block ends, or roll back if it raises. Also a decorator: `@transaction()`.

    Only a top-level action uses it. The transaction includes the reads and locks of the request
    before the block, such as those of `load_resource`.
    """
    session = db.session()
    if session.info.get(HAS_OWNER_KEY):
        raise RuntimeError("transaction() is nested: only a top-level action owns a transaction")
    session.info[HAS_OWNER_KEY] = True
    try:
        yield
        session.commit()
    except BaseException:
        discard_transaction()
        raise
    finally:
        del session.info[HAS_OWNER_KEY]


def release_connection() -> None:
    """End an action's reads, so that no connection is held during a slow call or transfer."""
    with transaction():
        pass


def discard_transaction() -> None:
    """Roll back after an error, which also drops the events and jobs that were queued."""
    # PostgreSQL has already rolled back the transaction of a lost connection.
    with suppress(OperationalError):
        db.session.rollback()
