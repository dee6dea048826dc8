"""Add the wait for a background check, the name check, and the overview's figures"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0029"
down_revision = "0028"

TIMESTAMP = sa.DateTime(timezone=True)
REQUIRED_COUNT_NAMES = (
    "family_sign_up_count", "helper_sign_up_count", "approval_count", "first_chat_count",
    "first_interview_count", "first_hire_count", "active_hire_count", "open_report_count",
    "unanswered_support_count",
)  # fmt: skip

# Each decision on reports wrote an audit entry about their target.
BACKFILL_CLOSED_AT = """
    UPDATE reports SET closed_at = coalesce(
        (
            SELECT min(entry.created_at) FROM audit_entries entry
            WHERE entry.target_user_id = reports.target_user_id
                AND entry.created_at >= reports.created_at
                AND entry.admin_id IS NOT NULL
                AND entry.action = CASE reports.decision
                    WHEN 'dismiss' THEN 'reports_dismissed'
                    WHEN 'warn' THEN 'user_warned'
                    ELSE 'user_suspended'
                END
        ),
        created_at
    )
    WHERE status <> 'open'
"""


def upgrade() -> None:
    op.add_column("helper_submissions", sa.Column("background_check_started_at", TIMESTAMP))
    op.add_column(
        "helper_submissions",
        sa.Column("is_name_matched", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column("helper_profiles", sa.Column("is_name_matched", sa.Boolean()))
    op.add_column("reports", sa.Column("closed_at", TIMESTAMP))
    op.execute(BACKFILL_CLOSED_AT)
    op.create_table(
        "subscription_periods",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("family_id", sa.Uuid(), sa.ForeignKey("users.id"), unique=True),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("ended_at", TIMESTAMP),
    )
    op.create_table(
        "overview_weeks",
        sa.Column("start_date", sa.Date(), primary_key=True),
        sa.Column("computed_at", TIMESTAMP, nullable=False),
        *(sa.Column(name, sa.Integer(), nullable=False) for name in REQUIRED_COUNT_NAMES),
        sa.Column("median_wait_minutes", sa.Integer()),
        sa.Column("subscriber_count", sa.Integer()),
        sa.Column("lapse_count", sa.Integer()),
    )
    op.create_table(
        "overview_snapshots",
        sa.Column("computed_at", TIMESTAMP, primary_key=True),
        sa.Column("funnel", postgresql.JSONB(), nullable=False),
        sa.Column("districts", postgresql.JSONB(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("overview_snapshots")
    op.drop_table("overview_weeks")
    op.drop_table("subscription_periods")
    op.drop_column("reports", "closed_at")
    op.drop_column("helper_profiles", "is_name_matched")
    op.drop_column("helper_submissions", "is_name_matched")
    op.drop_column("helper_submissions", "background_check_started_at")
