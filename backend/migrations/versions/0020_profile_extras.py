"""Store a helper's optional facts and past jobs. They are empty in earlier profiles"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0020"
down_revision = "0019"

COLLECTION_COLUMNS = {
    "weekdays": ARRAY(sa.SmallInteger()),
    "language_levels": JSONB(),
    "child_ages": ARRAY(sa.Text()),
    "pets": ARRAY(sa.Text()),
    "travel_districts": ARRAY(sa.Text()),
    "bio_translations": JSONB(),
}


def upgrade() -> None:
    op.add_column("helper_profiles", sa.Column("available_from", sa.Date()))
    op.add_column("helper_profiles", sa.Column("bio", sa.Text(), server_default="", nullable=False))
    for name, column_type in COLLECTION_COLUMNS.items():
        op.add_column(
            "helper_profiles", sa.Column(name, column_type, server_default="{}", nullable=False)
        )
    op.create_index("ix_helper_profiles_available_from", "helper_profiles", ["available_from"])
    op.create_index(
        "ix_helper_profiles_travel_districts",
        "helper_profiles",
        ["travel_districts"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_helper_submissions_approval_time",
        "helper_submissions",
        ["decided_at"],
        postgresql_where="status = 'approved'",
    )
    op.create_table(
        "past_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("helper_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("role_type", sa.Text(), nullable=False),
        sa.Column("start_year", sa.Integer(), nullable=False),
        sa.Column("end_year", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("description_translations", JSONB(), server_default="{}", nullable=False),
    )


def downgrade() -> None:
    op.drop_table("past_jobs")
    op.drop_index("ix_helper_submissions_approval_time")
    for name in ("available_from", "bio", *COLLECTION_COLUMNS):
        op.drop_column("helper_profiles", name)
