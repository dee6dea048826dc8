"""Give each hire its chat and its append-only terms"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"

UI_LANGUAGE = sa.Enum("en", "th", "ja", "zh", "fr", "my", "lo", native_enum=False, length=32)


def upgrade() -> None:
    op.add_column("hires", sa.Column("chat_id", sa.Uuid(), sa.ForeignKey("chats.id")))
    op.execute("UPDATE hires SET chat_id = offers.chat_id FROM offers WHERE offers.id = offer_id")
    op.alter_column("hires", "chat_id", nullable=False)
    op.create_index("ix_hires_chat_id", "hires", ["chat_id"])

    op.create_table(
        "hire_terms",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("hire_id", sa.Uuid(), sa.ForeignKey("hires.id"), nullable=False),
        sa.Column("offer_id", sa.Uuid(), sa.ForeignKey("offers.id"), nullable=False, unique=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("salary_thb", sa.Integer(), nullable=False),
        sa.Column("days_per_week", sa.Integer(), nullable=False),
        sa.Column("hours_per_day", sa.Integer(), nullable=False),
        sa.Column("live_in", sa.Boolean(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("notes_translations", postgresql.JSONB(), nullable=False, server_default="{}"),
        sa.Column("family_name", sa.Text()),
        sa.Column("helper_name", sa.Text()),
        sa.Column("family_lang", UI_LANGUAGE, nullable=False),
        sa.Column("helper_lang", UI_LANGUAGE, nullable=False),
    )
    op.create_index("ix_hire_terms_hire_id_accepted_at", "hire_terms", ["hire_id", "accepted_at"])
    # Release 1.0.0 kept no earlier names or languages, so the current ones are stored.
    op.execute(
        """
        INSERT INTO hire_terms (
            id, hire_id, offer_id, accepted_at, effective_date, salary_thb, days_per_week,
            hours_per_day, live_in, notes, notes_translations, family_name, helper_name,
            family_lang, helper_lang
        )
        SELECT
            gen_random_uuid(), hires.id, offers.id, hires.started_at, offers.start_date,
            offers.salary_thb, offers.days_per_week, offers.hours_per_day, offers.live_in,
            offers.notes, offers.notes_translations, family_profiles.display_name,
            helper_profiles.display_name, family.ui_lang, helper.ui_lang
        FROM hires
        JOIN offers ON offers.id = hires.offer_id
        JOIN users AS family ON family.id = hires.family_id
        JOIN users AS helper ON helper.id = hires.helper_id
        LEFT JOIN family_profiles ON family_profiles.user_id = hires.family_id
        LEFT JOIN helper_profiles ON helper_profiles.user_id = hires.helper_id
        """
    )


def downgrade() -> None:
    op.drop_table("hire_terms")
    op.drop_column("hires", "chat_id")
