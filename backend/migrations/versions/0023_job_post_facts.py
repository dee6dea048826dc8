"""Add a job post's role, household, schedule and description"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0023"
down_revision = "0022"

ROLE_TYPE = sa.Enum("nanny", "maid", "both", native_enum=False, length=32)
ARRAY_COLUMNS = {"child_ages": sa.Integer, "pets": sa.Text, "weekdays": sa.Integer}


def upgrade() -> None:
    op.add_column("job_posts", sa.Column("role_type", ROLE_TYPE))
    for name, item_type in ARRAY_COLUMNS.items():
        column = sa.Column(name, postgresql.ARRAY(item_type), nullable=False, server_default="{}")
        op.add_column("job_posts", column)
    op.add_column("job_posts", sa.Column("start_time", sa.Text()))
    op.add_column("job_posts", sa.Column("end_time", sa.Text()))
    op.add_column(
        "job_posts", sa.Column("description", sa.Text(), nullable=False, server_default="")
    )
    op.add_column(
        "job_posts",
        sa.Column(
            "description_translations", postgresql.JSONB(), nullable=False, server_default="{}"
        ),
    )
    op.add_column("messages", sa.Column("job_post_headline", postgresql.JSONB()))
    op.create_index(
        op.f("ix_messages_job_post_id"),
        "messages",
        ["job_post_id"],
        postgresql_where="job_post_id IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_messages_job_post_id"), "messages")
    op.drop_column("messages", "job_post_headline")
    for name in ("role_type", "start_time", "end_time", "description", "description_translations"):
        op.drop_column("job_posts", name)
    for name in ARRAY_COLUMNS:
        op.drop_column("job_posts", name)
