"""Store the mail toggle and the queue of notification mails. Earlier notifications get no mail"""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("notify_by_mail", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column("users", sa.Column("next_notification_mail_at", sa.DateTime(timezone=True)))
    op.add_column("notifications", sa.Column("mail_due_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_notifications_mail_due",
        "notifications",
        ["mail_due_at"],
        postgresql_where="NOT is_read AND mail_due_at IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_column("notifications", "mail_due_at")
    op.drop_column("users", "next_notification_mail_at")
    op.drop_column("users", "notify_by_mail")
