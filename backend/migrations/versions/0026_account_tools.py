"""Add changes of address, device names, admins' notes, and reasons for warnings and suspensions"""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.add_column("auth_sessions", sa.Column("device_name", sa.Text()))
    op.add_column("users", sa.Column("suspension_reason", sa.String(32)))
    op.add_column("audit_entries", sa.Column("reason", sa.String(32)))
    op.create_table(
        "admin_notes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("admin_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_admin_notes_user_id_created_at_id", "user_id", "created_at", "id"),
    )
    op.create_table(
        "account_mails",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "account_recoveries",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("admin_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "former_mailboxes",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("mailbox_hash", sa.Text(), primary_key=True, index=True),
    )


def downgrade() -> None:
    op.drop_table("former_mailboxes")
    op.drop_table("account_recoveries")
    op.drop_table("account_mails")
    op.drop_table("admin_notes")
    op.drop_column("audit_entries", "reason")
    op.drop_column("users", "suspension_reason")
    op.drop_column("auth_sessions", "device_name")
