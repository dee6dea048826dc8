import gevent
import pytest
from sqlalchemy import func, select, text, update
from sqlalchemy.exc import DataError, NotSupportedError

from tests.factories.users import FamilyFactory
from waijai.database import GeventConnection
from waijai.extensions import db
from waijai.models.user import User

# psycopg prepares a statement at its sixth execution.
PREPARATION_COUNT = 6


@pytest.fixture
def connection(app):
    with app.app_context(), db.engine.connect() as connection:
        yield connection


def test_rollback_keeps_prepared_statements(connection):
    for _ in range(PREPARATION_COUNT):
        connection.execute(text("SELECT 42"))
        connection.rollback()

    statements = connection.scalars(text("SELECT statement FROM pg_prepared_statements"))

    assert "SELECT 42" in statements.all()


def test_statement_that_needs_a_custom_plan_is_not_prepared(connection):
    for _ in range(PREPARATION_COUNT):
        connection.execute(text("SELECT 43").execution_options(needs_custom_plan=True))

    statements = connection.scalars(text("SELECT statement FROM pg_prepared_statements"))

    assert "SELECT 43" not in statements.all()


def test_rollback_discards_a_write(connection):
    FamilyFactory(ui_lang="en")
    connection.execute(update(User).values(ui_lang="th"))

    connection.rollback()

    assert connection.scalar(select(User.ui_lang)) == "en"


def test_rollback_ends_a_failed_transaction(connection):
    with pytest.raises(DataError):
        connection.execute(select(func.sqrt(-1)))

    connection.rollback()

    assert connection.scalar(select(1)) == 1


def test_prepared_statement_fails_only_once_after_its_column_changes_type(connection):
    statement = text("SELECT amount FROM migrated_table")
    connection.execute(text("CREATE TEMPORARY TABLE migrated_table AS SELECT 1 AS amount"))
    for _ in range(PREPARATION_COUNT):
        connection.execute(statement)
    # psycopg would notice a bare ALTER, which it cannot for another connection's migration.
    connection.execute(
        text("DO $$ BEGIN ALTER TABLE migrated_table ALTER amount TYPE int8; END $$")
    )
    connection.commit()
    with pytest.raises(NotSupportedError):
        connection.execute(statement)

    connection.rollback()

    assert connection.scalar(statement) == 1


@pytest.fixture
def gevent_connection(app):
    with GeventConnection.connect(app.extensions["settings"].database_url) as connection:
        yield connection


def test_gevent_connection_lets_other_greenlets_run_while_it_waits(gevent_connection):
    other_greenlet = gevent.spawn(lambda: None)

    gevent_connection.execute("SELECT pg_sleep(0.01)")

    assert other_greenlet.ready()


def test_gevent_connection_sends_a_value_larger_than_the_socket_buffer(gevent_connection):
    cursor = gevent_connection.execute("SELECT length(%s)", ["x" * 10_000_000])

    assert cursor.fetchone() == (10_000_000,)
