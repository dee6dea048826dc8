"""Add the duration and waveform of a voice message, and the catalogue key of a phrase."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("media_files", sa.Column("duration_ms", sa.Integer()))
    op.add_column("media_files", sa.Column("waveform", postgresql.ARRAY(sa.SmallInteger())))
    op.add_column("messages", sa.Column("phrase_key", sa.Text()))


def downgrade() -> None:
    op.drop_column("messages", "phrase_key")
    op.execute("UPDATE messages SET kind = 'text', attachment_id = NULL WHERE kind = 'voice'")
    op.execute("DELETE FROM media_files WHERE purpose = 'attachment_voice'")
    op.drop_column("media_files", "waveform")
    op.drop_column("media_files", "duration_ms")
