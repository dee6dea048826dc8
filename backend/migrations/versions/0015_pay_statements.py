"""Add pay_statements, and the payday of which a hire's family was last reminded."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "pay_statements",
        sa.Column("hire_id", sa.Uuid(), sa.ForeignKey("hires.id"), primary_key=True),
        sa.Column("month", sa.Date(), primary_key=True),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("total_thb", sa.Integer(), nullable=False),
        sa.Column("owed_by_helper_thb", sa.Integer()),
        sa.Column("first_paid_thb", sa.Integer(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_thb", sa.Integer(), nullable=False),
        sa.Column("received_thb", sa.Integer()),
        sa.Column("answered_at", sa.DateTime(timezone=True)),
        sa.Column("earned_thb", sa.Integer(), nullable=False),
        sa.Column("uncarried_difference_thb", sa.Integer(), nullable=False),
        sa.Column("uncarried_change_thb", sa.Integer(), nullable=False),
        sa.Column("uncarried_overpayment_thb", sa.Integer(), nullable=False),
    )
    op.create_index(
        "ix_pay_statements_uncarried",
        "pay_statements",
        ["hire_id"],
        postgresql_where=(
            "uncarried_difference_thb <> 0 OR uncarried_change_thb <> 0 "
            "OR uncarried_overpayment_thb <> 0"
        ),
    )
    op.add_column("hires", sa.Column("last_reminded_payday", sa.Date()))
    op.create_index(
        "ix_hires_under_notice",
        "hires",
        ["last_working_day"],
        postgresql_where="status = 'active' AND last_working_day IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index("ix_hires_under_notice")
    op.drop_column("hires", "last_reminded_payday")
    op.drop_table("pay_statements")
