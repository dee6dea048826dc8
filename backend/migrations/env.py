"""Runs migrations on the current Flask app's database."""

from alembic import context

from waijai.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
