import pytest
from sqlalchemy import func, select, text, update
from sqlalchemy.exc import DataError

from tests.factories.users import FamilyFactory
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
