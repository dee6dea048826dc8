"""Drop auth_sessions.socket_id: a session's sockets are found by their room."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.drop_column("auth_sessions", "socket_id")


def downgrade() -> None:
    op.add_column("auth_sessions", sa.Column("socket_id", sa.Text(), nullable=True))
