"""Record when a call's media connected."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("call_sessions", sa.Column("connected_at", sa.DateTime(timezone=True)))
    # A call that failed at the 30 s media timeout after its answer is taken as never connected.
    op.execute(
        """
        UPDATE call_sessions SET connected_at = answered_at
        WHERE end_reason IS DISTINCT FROM 'failed'
            OR ended_at - answered_at > interval '35 seconds'
        """
    )


def downgrade() -> None:
    op.drop_column("call_sessions", "connected_at")
