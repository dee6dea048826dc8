"""Add the feed's filter columns to the ranking indexes, so that a scan reads no table row."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"

TABLE_NAME = "helper_profiles"
RANKING_ORDER = [sa.text("experience_years DESC"), "user_id"]
KEYS_BY_INDEX_NAME = {
    "ix_helper_profiles_ranking": RANKING_ORDER,
    "ix_helper_profiles_district_ranking": ["district", *RANKING_ORDER],
}
FILTER_COLUMNS = [
    "verify_status", "is_paused", "salary_thb", "role_type", "live_in", "available_from",
    "district", "languages", "skills", "travel_districts",
]  # fmt: skip


def upgrade() -> None:
    op.drop_index("ix_helper_profiles_available_from", TABLE_NAME)
    for index_name, keys in KEYS_BY_INDEX_NAME.items():
        included_columns = [name for name in FILTER_COLUMNS if name not in keys]
        op.drop_index(index_name, TABLE_NAME)
        op.create_index(index_name, TABLE_NAME, keys, postgresql_include=included_columns)


def downgrade() -> None:
    op.create_index("ix_helper_profiles_available_from", TABLE_NAME, ["available_from"])
    for index_name, keys in KEYS_BY_INDEX_NAME.items():
        op.drop_index(index_name, TABLE_NAME)
        op.create_index(index_name, TABLE_NAME, [*keys, "salary_thb"])
