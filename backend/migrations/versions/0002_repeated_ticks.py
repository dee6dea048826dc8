"""Record the latest tap that repeats an occurrence's state"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("task_completions", sa.Column("repeated_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("task_completions", "repeated_at")
