"""Add each user's conversation with the Waijai team"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.create_table(
        "support_conversations",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("read_sequence_user", sa.Integer(), nullable=False),
        sa.Column("read_sequence_team", sa.Integer(), nullable=False),
        sa.Column("mailed_sequence_number", sa.Integer(), nullable=False),
    )
    op.create_index(None, "support_conversations", ["status", "status_changed_at", "user_id"])
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("support_conversations.user_id"), nullable=False
        ),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_team", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("zawgyi_text", sa.Text()),
        sa.Column("translations", JSONB(), server_default="{}", nullable=False),
        sa.Column("attachment_id", sa.Uuid(), sa.ForeignKey("media_files.id")),
        sa.Column("attachment_deleted_at", sa.DateTime(timezone=True)),
        sa.Column("starts_wait", sa.Boolean(), nullable=False),
        sa.Column("wait_ended_at", sa.DateTime(timezone=True)),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "sequence_number"),
        sa.UniqueConstraint("user_id", "client_id"),
    )
    op.create_index(
        None, "support_messages", ["attachment_id"], postgresql_where="attachment_id IS NOT NULL"
    )
    op.create_index(
        None, "support_messages", ["wait_ended_at", "sent_at"], postgresql_where="starts_wait"
    )


def downgrade() -> None:
    op.drop_table("support_messages")
    op.drop_table("support_conversations")
