"""Let a timeline row name a job post"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("messages", sa.Column("job_post_id", sa.Uuid()))


def downgrade() -> None:
    op.drop_column("messages", "job_post_id")
