"""Store the effects of reports and suspensions, and apply them to earlier reports"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

REPORTED_CHAT_IDS = """
    SELECT chats.id FROM chats JOIN reports ON reports.is_hiding_target
    AND (reports.reporter_id, reports.target_user_id)
    IN ((chats.family_id, chats.helper_id), (chats.helper_id, chats.family_id))
"""


def upgrade() -> None:
    op.add_column("reports", sa.Column("target_name", sa.Text()))
    op.add_column(
        "messages", sa.Column("is_automatic", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "users",
        sa.Column("is_status_mail_due", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        "ix_users_status_mail_due", "users", ["id"], postgresql_where="is_status_mail_due"
    )
    op.execute("""
        UPDATE reports SET target_name = coalesce(
            (SELECT display_name FROM family_profiles WHERE user_id = target_user_id),
            (SELECT display_name FROM helper_profiles WHERE user_id = target_user_id)
        ) WHERE is_hiding_target
    """)
    op.execute(f"""
        UPDATE offers SET status = 'withdrawn'
        WHERE status = 'sent' AND chat_id IN ({REPORTED_CHAT_IDS})
    """)
    op.execute(f"""
        UPDATE interviews SET status = 'cancelled'
        WHERE status IN ('proposed', 'scheduled') AND expires_at > now()
        AND chat_id IN ({REPORTED_CHAT_IDS})
    """)


def downgrade() -> None:
    op.drop_column("users", "is_status_mail_due")
    op.drop_column("messages", "is_automatic")
    op.drop_column("reports", "target_name")
