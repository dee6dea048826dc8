"""The only way in which the server ends a transaction."""

from collections.abc import Iterator
from contextlib import contextmanager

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
        session.rollback()
        raise
    finally:
        del session.info[HAS_OWNER_KEY]
