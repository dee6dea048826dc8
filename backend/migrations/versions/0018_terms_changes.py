"""Add changes of terms, trial days and skipped occurrences"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0018"
down_revision = "0017"

SKIP_REASON = sa.Enum(
    "no_time", "no_supplies", "not_needed", "unwell", "other", native_enum=False, length=32
)


def upgrade() -> None:
    op.add_column(
        "offers", sa.Column("is_terms_change", sa.Boolean(), nullable=False, server_default="false")
    )
    op.add_column("interviews", sa.Column("trial_hours", sa.Integer()))
    op.add_column("interviews", sa.Column("trial_pay_thb", sa.Integer()))
    op.add_column("interviews", sa.Column("location", sa.Text()))
    op.add_column(
        "interviews",
        sa.Column("location_translations", postgresql.JSONB(), nullable=False, server_default="{}"),
    )
    op.add_column("tasks", sa.Column("rescheduled_at", sa.DateTime(timezone=True)))
    op.add_column("task_completions", sa.Column("skip_reason", SKIP_REASON))


def downgrade() -> None:
    op.drop_column("task_completions", "skip_reason")
    op.drop_column("tasks", "rescheduled_at")
    for column in ("location_translations", "location", "trial_pay_thb", "trial_hours"):
        op.drop_column("interviews", column)
    op.drop_column("offers", "is_terms_change")
