"""Delete cached model replies that are not in their language's script.

A deleted entry is requested again when it is next read, so the test errs towards deleting.
"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

HAN = r"\u3400-\u9fff"
DEVANAGARI = r"\u0900-\u097f"
LATIN = r"A-Za-z\u00c0-\u024f\u1e00-\u1eff"
# Character ranges by language. A language that is not listed is written in Latin.
SCRIPT_RANGES = {
    "th": r"\u0e00-\u0e7f",
    "ja": HAN + r"\u3040-\u30ff",
    "zh": HAN,
    "my": r"\u1000-\u109f",
    "lo": r"\u0e80-\u0eff",
    "km": r"\u1780-\u17ff",
    "ko": r"\uac00-\ud7af",
    "hi": DEVANAGARI,
    "ne": DEVANAGARI,
    "bn": r"\u0980-\u09ff",
    "ta": r"\u0b80-\u0bff",
    "ar": r"\u0600-\u06ff",
    "he": r"\u0590-\u05ff",
    "ru": r"\u0400-\u04ff",
}
ALL_RANGES = LATIN + "".join(SCRIPT_RANGES.values())

TARGET_RANGE_SQL = "CASE key {} ELSE '{}' END".format(
    " ".join(f"WHEN '{language}' THEN '{ranges}'" for language, ranges in SCRIPT_RANGES.items()),
    LATIN,
)
# True for a row of jsonb_each_text in which most letters are in another script.
IS_FOREIGN_SQL = (
    f"2 * regexp_count(value, '[' || {TARGET_RANGE_SQL} || ']')"
    f" < regexp_count(value, '[{ALL_RANGES}]')"
)


def upgrade() -> None:
    for (_, table), columns in sa.inspect(op.get_bind()).get_multi_columns().items():
        for name in (column["name"] for column in columns):
            if name.endswith("translations"):
                keys = f"SELECT key FROM jsonb_each_text({name}) WHERE {IS_FOREIGN_SQL}"
                op.execute(
                    f"UPDATE {table} SET {name} = {name} - ARRAY({keys}) WHERE EXISTS ({keys})"
                )
    # A reason does not record its language, so any that contains Latin letters may be an echo.
    op.execute("DELETE FROM recommendation_reasons WHERE text ~ '[A-Za-z]'")


def downgrade() -> None:
    """The deleted entries were a cache, so there is nothing to restore."""
