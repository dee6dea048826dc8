"""Add the attachments of messages, and those that a report keeps."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column("media_files", sa.Column("chat_id", sa.Uuid(), sa.ForeignKey("chats.id")))
    op.add_column("media_files", sa.Column("width", sa.Integer()))
    op.add_column("media_files", sa.Column("height", sa.Integer()))
    op.add_column("media_files", sa.Column("placeholder", sa.Text()))
    op.create_index(
        "ix_media_files_chat_id", "media_files", ["chat_id"], postgresql_where="chat_id IS NOT NULL"
    )
    op.add_column(
        "messages", sa.Column("attachment_id", sa.Uuid(), sa.ForeignKey("media_files.id"))
    )
    op.add_column("messages", sa.Column("attachment_deleted_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_messages_attachment_id",
        "messages",
        ["attachment_id"],
        postgresql_where="attachment_id IS NOT NULL",
    )
    op.create_index(
        "ix_messages_chat_id_attachment_deleted_at",
        "messages",
        ["chat_id", "attachment_deleted_at"],
        postgresql_where="attachment_deleted_at IS NOT NULL",
    )
    op.add_column(
        "reports",
        sa.Column(
            "attachment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False, server_default="{}"
        ),
    )


def downgrade() -> None:
    op.drop_column("reports", "attachment_ids")
    op.execute("UPDATE messages SET kind = 'text' WHERE kind = 'photo'")
    op.drop_column("messages", "attachment_deleted_at")
    op.drop_column("messages", "attachment_id")
    op.execute("DELETE FROM media_files WHERE chat_id IS NOT NULL")
    for column_name in ("placeholder", "height", "width", "chat_id"):
        op.drop_column("media_files", column_name)
