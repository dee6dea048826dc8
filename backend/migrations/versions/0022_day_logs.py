"""Add the day log, and a guide child's birth month. Earlier children keep their age in years."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column("guide_entries", sa.Column("birth_month", sa.Date()))
    op.create_table(
        "log_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("hire_id", sa.Uuid(), sa.ForeignKey("hires.id"), nullable=False),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True)),
        sa.Column("child_id", sa.Uuid(), sa.ForeignKey("guide_entries.id", ondelete="SET NULL")),
        sa.Column("detail", sa.String(32)),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("note_translations", postgresql.JSONB(), nullable=False, server_default="{}"),
        sa.Column("photo_id", sa.Uuid(), sa.ForeignKey("media_files.id")),
        sa.Column("deleted_photo_id", sa.Uuid()),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_log_entries_hire_id_occurred_at", "log_entries", ["hire_id", "occurred_at"])
    for name in ("child_id", "photo_id"):
        op.create_index(
            f"ix_log_entries_{name}", "log_entries", [name], postgresql_where=f"{name} IS NOT NULL"
        )


def downgrade() -> None:
    op.execute(
        "UPDATE media_files SET erase_after = now() WHERE id IN (SELECT photo_id FROM log_entries)"
    )
    op.execute("DELETE FROM notifications WHERE kind IN ('log_medicine', 'log_summary')")
    op.drop_table("log_entries")
    op.drop_column("guide_entries", "birth_month")
