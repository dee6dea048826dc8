"""Keep a copy of a reported helper's bio and past jobs"""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("reports", sa.Column("profile_text", sa.Text()))


def downgrade() -> None:
    op.drop_column("reports", "profile_text")
