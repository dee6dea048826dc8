"""Database access for tests, outside the app's own sessions."""

from sqlalchemy import text
from sqlalchemy.orm import scoped_session, sessionmaker

from waijai import models  # noqa: F401
from waijai.extensions import Base

# Parents precede their children.
TABLES = Base.metadata.sorted_tables
DELETE_ALL_STATEMENT = text(";".join(f'DELETE FROM "{table.name}"' for table in reversed(TABLES)))

# `session` is bound in conftest.py. Call `session.expire_all()` before reading what a request
# changed.
session = scoped_session(sessionmaker(expire_on_commit=False))


def fetch_all(model, **filters):
    return session.query(model).filter_by(**filters).populate_existing().all()


def fetch_one(model, **filters):
    return session.query(model).filter_by(**filters).populate_existing().one()


def update_record(record, **values):
    for name, value in values.items():
        setattr(record, name, value)
    session.commit()


def delete_all_rows():
    session.execute(DELETE_ALL_STATEMENT)


def take_snapshot():
    return {table: session.execute(table.select()).mappings().all() for table in TABLES}


def restore_snapshot(snapshot):
    delete_all_rows()
    for table, rows in snapshot.items():
        if rows:
            session.execute(table.insert(), rows)
