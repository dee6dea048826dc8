"""Database access for tests, outside the app's own sessions."""

from sqlalchemy.orm import scoped_session, sessionmaker

# Bound in conftest.py. Call `session.expire_all()` before reading what a request changed.
session = scoped_session(sessionmaker(expire_on_commit=False))


def fetch_all(model, **filters):
    return session.query(model).filter_by(**filters).populate_existing().all()


def fetch_one(model, **filters):
    return session.query(model).filter_by(**filters).populate_existing().one()


def update_record(record, **values):
    for name, value in values.items():
        setattr(record, name, value)
    session.commit()
