"""Add a family's private notes, and match alerts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_table(
        "shortlist_notes",
        sa.Column("family_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("helper_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True, index=True),
        sa.Column("text", sa.Text(), nullable=False),
    )
    op.create_table(
        "match_alerts",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("filters", postgresql.JSONB()),
        sa.Column("known_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("match_alerts")
    op.drop_table("shortlist_notes")
