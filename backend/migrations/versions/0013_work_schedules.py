"""Add weekdays, a start time and an extra-hour rate to terms, and a notice to hires"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0013"
down_revision = "0012"

TERMS_TABLES = ("offers", "hire_terms")


def upgrade() -> None:
    for table in TERMS_TABLES:
        op.add_column(table, sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger())))
        op.add_column(table, sa.Column("start_time", sa.Time()))
        op.add_column(table, sa.Column("extra_hour_rate_thb", sa.Integer()))
    op.add_column("hires", sa.Column("last_working_day", sa.Date()))
    op.add_column("hires", sa.Column("notice_given_by", sa.Uuid(), sa.ForeignKey("users.id")))
    op.add_column("hires", sa.Column("notice_given_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    for column in ("notice_given_at", "notice_given_by", "last_working_day"):
        op.drop_column("hires", column)
    for table in TERMS_TABLES:
        for column in ("extra_hour_rate_thb", "start_time", "weekdays"):
            op.drop_column(table, column)
