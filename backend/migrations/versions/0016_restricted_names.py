"""Apply the rules for names and contact details to earlier rows, and mark reports from aliases"""

import sqlalchemy as sa
from alembic import op

from waijai.services.accounts.display_names import is_reserved_name
from waijai.services.common.text_masking import mask_contact_details

revision = "0016"
down_revision = "0015"

# In release 1.0.0 a helper's new name replaced the approved one before its review.
UNAPPROVED_HELPER_IDS = "SELECT user_id FROM helper_profiles WHERE verify_status <> 'approved'"


def upgrade() -> None:
    op.add_column(
        "reports", sa.Column("is_from_alias", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("blocks", sa.Column("blocked_name", sa.Text()))
    clear_unreviewed_helper_names()
    clean_names("family_profiles", "display_name")
    clean_names("hire_terms", "family_name")
    clean_names("reports", "target_name")
    mask_references("text")
    mask_references("reply")
    op.execute("""
        UPDATE blocks SET blocked_name = coalesce(
            (SELECT display_name FROM family_profiles WHERE user_id = blocked_id),
            (
                SELECT display_name FROM helper_profiles
                WHERE user_id = blocked_id AND verify_status = 'approved'
            )
        )
    """)


def clear_unreviewed_helper_names() -> None:
    """The helper's next approval writes her name into the terms again."""
    op.execute(f"""
        UPDATE hire_terms SET helper_name = NULL
        WHERE hire_id IN (SELECT id FROM hires WHERE helper_id IN ({UNAPPROVED_HELPER_IDS}))
    """)
    op.execute(
        f"UPDATE reports SET target_name = NULL WHERE target_user_id IN ({UNAPPROVED_HELPER_IDS})"
    )


def clean_names(table_name: str, column_name: str) -> None:
    """Mask contact details and clear a reserved name. The app asks a family without one for it."""
    column = sa.column(column_name, sa.Text())
    table = sa.table(table_name, column)
    for name in select_values(column):
        clean_name = None if is_reserved_name(name) else mask_contact_details(name)
        if clean_name != name:
            op.execute(table.update().where(column == name).values({column: clean_name}))


def mask_references(column_name: str) -> None:
    """Mask what release 1.0.0 left readable. The `original_` columns keep the earlier text."""
    column = sa.column(column_name, sa.Text())
    translations = sa.column(f"{column_name}_translations", sa.JSON())
    table = sa.table("hire_references", column, translations)
    for text in select_values(column):
        if (masked_text := mask_contact_details(text)) != text:
            values = {column: masked_text, translations: sa.literal_column("'{}'")}
            op.execute(table.update().where(column == text).values(values))


def select_values(column: sa.ColumnClause[str]) -> list[str]:
    return list(op.get_bind().scalars(sa.select(column).where(column.is_not(None)).distinct()))


def downgrade() -> None:
    op.drop_column("blocks", "blocked_name")
    op.drop_column("reports", "is_from_alias")
