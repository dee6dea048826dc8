"""Store the original text of references and replies"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

COLUMN_NAMES = ("original_text", "original_reply", "author_name")


def upgrade() -> None:
    for name in COLUMN_NAMES:
        op.add_column(
            "hire_references", sa.Column(name, sa.Text(), nullable=False, server_default="")
        )
    # Release 1.0.0 stored only the masked text.
    op.execute("UPDATE hire_references SET original_text = text, original_reply = reply")


def downgrade() -> None:
    for name in COLUMN_NAMES:
        op.drop_column("hire_references", name)
