"""Index each word of a display name, so that the admins' search finds a surname."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

TABLE_NAMES = ("family_profiles", "helper_profiles")

# The text search parser is not used, since its word boundaries depend on the database's locale.
CREATE_FUNCTION = r"""
CREATE FUNCTION split_name_words(name text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
    SELECT array_to_tsvector(array_remove(words || left(array_to_string(words, ''), 60), ''))
    FROM regexp_split_to_array(
        left(lower(normalize(name, NFKC)), 240), '[\s\u200b\u30fb\u00b7.,()/_-]+'
    ) AS words
)
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    for table_name in TABLE_NAMES:
        op.drop_index(f"ix_{table_name}_name_prefix", table_name)
        op.create_index(
            f"ix_{table_name}_name_words",
            table_name,
            [sa.text("split_name_words(display_name)")],
            postgresql_using="gin",
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_index(f"ix_{table_name}_name_words", table_name)
        op.create_index(
            f"ix_{table_name}_name_prefix",
            table_name,
            [sa.text("lower(display_name) text_pattern_ops")],
        )
    op.execute("DROP FUNCTION split_name_words")
