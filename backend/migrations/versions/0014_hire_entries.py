"""Add hire_entries and holiday_choices: the calendar of a hire."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "hire_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("hire_id", sa.Uuid(), sa.ForeignKey("hires.id"), nullable=False),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("is_half_day", sa.Boolean(), nullable=False),
        sa.Column("is_excess_paid", sa.Boolean(), nullable=False),
        sa.Column("minute_count", sa.Integer()),
        sa.Column("amount_thb", sa.Integer()),
        sa.Column("expense_category", sa.String(32)),
        sa.Column("instalment_count", sa.Integer()),
        sa.Column("repaid_thb", sa.Integer(), nullable=False),
        sa.Column("cancellation_requester_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True)),
    )
    op.create_index("ix_hire_entries_hire_id_last_date", "hire_entries", ["hire_id", "last_date"])
    op.create_index(
        "ix_hire_entries_awaiting_answer",
        "hire_entries",
        ["hire_id"],
        postgresql_where="status = 'pending' OR cancellation_requester_id IS NOT NULL",
    )
    op.create_index(
        "ix_hire_entries_unsettled",
        "hire_entries",
        ["hire_id"],
        postgresql_where=(
            "kind = 'advance' "
            "AND repaid_thb <> CASE WHEN status = 'accepted' THEN amount_thb ELSE 0 END"
        ),
    )
    op.create_table(
        "holiday_choices",
        sa.Column("hire_id", sa.Uuid(), sa.ForeignKey("hires.id"), primary_key=True),
        sa.Column("year", sa.Integer(), primary_key=True),
        sa.Column("dates", postgresql.ARRAY(sa.Date()), nullable=False),
    )
    op.add_column(
        "messages", sa.Column("hire_entry_id", sa.Uuid(), sa.ForeignKey("hire_entries.id"))
    )
    op.add_column("messages", sa.Column("hire_entry_event", sa.String(32)))


def downgrade() -> None:
    op.execute("DELETE FROM messages WHERE hire_entry_id IS NOT NULL")
    op.drop_column("messages", "hire_entry_event")
    op.drop_column("messages", "hire_entry_id")
    op.drop_table("holiday_choices")
    op.drop_table("hire_entries")
