"""Creates and drops databases on the PostgreSQL server that a URL names."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            # A cluster that was created without a locale defaults to SQL_ASCII.
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def disable_synchronous_commit(database_url: str) -> None:
    """Let commits return before the disk flush, for a database that need not survive a crash."""
    name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(name))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(server_url.render_as_string(hide_password=False), autocommit=True)
