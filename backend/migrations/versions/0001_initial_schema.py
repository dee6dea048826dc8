"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("ip_address_hash", sa.Text(), nullable=False),
        sa.Column(
            "purpose", sa.Enum("sign_in", "deletion", native_enum=False, length=32), nullable=False
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email_hash"), "email_codes", ["email_hash"], unique=False)
    op.create_table(
        "recommendation_reasons",
        sa.Column("input_hash", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("input_hash", name=op.f("pk_recommendation_reasons")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("family", "helper", "admin", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", "deleted", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.Column("email_hash", sa.Text(), nullable=True),
        sa.Column(
            "suspension_source",
            sa.Enum("automatic", "admin", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "ui_lang",
            sa.Enum("en", "th", "ja", "zh", "fr", "my", "lo", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "chat_lang",
            sa.Enum(
                "en",
                "th",
                "ja",
                "zh",
                "fr",
                "my",
                "lo",
                "km",
                "vi",
                "fil",
                "id",
                "ms",
                "ko",
                "hi",
                "ne",
                "bn",
                "ta",
                "ar",
                "he",
                "ru",
                "de",
                "es",
                "it",
                "pt",
                "nl",
                "sv",
                "tr",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("notify_messages", sa.Boolean(), nullable=False),
        sa.Column("notify_tasks", sa.Boolean(), nullable=False),
        sa.Column("notify_matches", sa.Boolean(), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_users_google_subject")),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_users_deleted_at"),
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where="deleted_at IS NOT NULL",
    )
    op.create_index(op.f("ix_users_email_hash"), "users", ["email_hash"], unique=False)
    op.create_index(
        "ix_users_email_prefix",
        "users",
        ["email"],
        unique=False,
        postgresql_ops={"email": "text_pattern_ops"},
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["created_at", "id"],
        unique=False,
        postgresql_where="status = 'suspended'",
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "document_viewed",
                "profile_approved",
                "profile_rejected",
                "reports_dismissed",
                "user_warned",
                "user_suspended",
                "user_reinstated",
                "subscription_granted",
                "subscription_ended",
                "reference_removed",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_audit_entries_admin_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_audit_entries_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_target_user_id_created_at_id"),
        "audit_entries",
        ["target_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "family_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("household_note", sa.Text(), nullable=False),
        sa.Column(
            "household_note_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("free_views_used", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "free_views_used BETWEEN 0 AND 5", name=op.f("ck_family_profiles_free_views_used")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_family_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_family_profiles")),
    )
    op.create_index(
        "ix_family_profiles_name_prefix",
        "family_profiles",
        [sa.literal_column("lower(display_name)").label("name")],
        unique=False,
        postgresql_ops={"name": "text_pattern_ops"},
    )
    op.create_table(
        "helper_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column(
            "role_type",
            sa.Enum("nanny", "maid", "both", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("experience_years", sa.Integer(), nullable=True),
        sa.Column("salary_thb", sa.Integer(), nullable=True),
        sa.Column(
            "live_in", sa.Enum("yes", "no", "either", native_enum=False, length=32), nullable=True
        ),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("video_seconds", sa.Integer(), nullable=True),
        sa.Column("id_doc_path", sa.Text(), nullable=True),
        sa.Column("bg_consent", sa.Boolean(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column(
            "verify_status",
            sa.Enum("draft", "pending", "approved", "rejected", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("submission_number", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "name_mismatch",
                "birth_year_mismatch",
                "video_unclear",
                "video_contact_details",
                "face_mismatch",
                "id_unreadable",
                "id_not_accepted",
                "work_permit_missing",
                "background_check_failed",
                "other",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column(
            "review_note_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("background_checked_on", sa.Date(), nullable=True),
        sa.Column("work_permit_expires_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_helper_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_helper_profiles")),
        sa.UniqueConstraint("video_id", name=op.f("uq_helper_profiles_video_id")),
    )
    op.create_index(
        "ix_helper_profiles_district_ranking",
        "helper_profiles",
        ["district", sa.literal_column("experience_years DESC"), "user_id", "salary_thb"],
        unique=False,
    )
    op.create_index(
        "ix_helper_profiles_feed_order", "helper_profiles", ["reviewed_at", "user_id"], unique=False
    )
    op.create_index(
        "ix_helper_profiles_languages",
        "helper_profiles",
        ["languages"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_helper_profiles_name_prefix",
        "helper_profiles",
        [sa.literal_column("lower(display_name)").label("name")],
        unique=False,
        postgresql_ops={"name": "text_pattern_ops"},
    )
    op.create_index(
        "ix_helper_profiles_ranking",
        "helper_profiles",
        [sa.literal_column("experience_years DESC"), "user_id", "salary_thb"],
        unique=False,
    )
    op.create_index(
        "ix_helper_profiles_salary_thb", "helper_profiles", ["salary_thb"], unique=False
    )
    op.create_index(
        "ix_helper_profiles_skills",
        "helper_profiles",
        ["skills"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_helper_profiles_submitted_at_user_id"),
        "helper_profiles",
        ["submitted_at", "user_id"],
        unique=False,
        postgresql_where=sa.text("verify_status = 'pending'"),
    )
    op.create_table(
        "job_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "title_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("tasks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("schedule", sa.Text(), nullable=False),
        sa.Column(
            "schedule_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("salary_min", sa.Integer(), nullable=False),
        sa.Column("salary_max", sa.Integer(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column(
            "live_in", sa.Enum("yes", "no", "either", native_enum=False, length=32), nullable=False
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column(
            "status", sa.Enum("open", "closed", native_enum=False, length=32), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["family_id"], ["users.id"], name=op.f("fk_job_posts_family_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_posts")),
    )
    op.create_index(
        op.f("ix_job_posts_created_at_id"),
        "job_posts",
        ["created_at", "id"],
        unique=False,
        postgresql_where="status = 'open'",
    )
    op.create_index(
        op.f("ix_job_posts_family_id_created_at_id"),
        "job_posts",
        ["family_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("video", "document", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("uploading", "converting", "ready", "failed", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("conversion_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conversion_attempt_count", sa.Integer(), nullable=False),
        sa.Column("erase_after", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_files_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(
        op.f("ix_media_files_conversion_started_at"),
        "media_files",
        ["conversion_started_at"],
        unique=False,
        postgresql_where=sa.text("status = 'converting'"),
    )
    op.create_index(
        op.f("ix_media_files_erase_after"),
        "media_files",
        ["erase_after"],
        unique=False,
        postgresql_where=sa.text("erase_after IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_files_owner_id"), "media_files", ["owner_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "message",
                "missed_call",
                "liked",
                "profile_approved",
                "profile_rejected",
                "offer_received",
                "offer_declined",
                "offer_withdrawn",
                "hire_started",
                "hire_ended",
                "task_added",
                "task_edited",
                "task_deleted",
                "task_done",
                "task_reopened",
                "interview_proposed",
                "interview_scheduled",
                "interview_declined",
                "interview_cancelled",
                "guide_updated",
                "reference_received",
                "warning",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_actor_id"),
        "notifications",
        ["user_id", "actor_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'message'"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "profile_views",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("helper_id", sa.Uuid(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["users.id"], name=op.f("fk_profile_views_family_id")
        ),
        sa.ForeignKeyConstraint(
            ["helper_id"], ["users.id"], name=op.f("fk_profile_views_helper_id")
        ),
        sa.PrimaryKeyConstraint("family_id", "helper_id", name=op.f("pk_profile_views")),
    )
    op.create_index(
        op.f("ix_profile_views_helper_id"), "profile_views", ["helper_id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("none", "active", "past_due", "cancelled", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("past_due_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("receipt", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"], ["users.id"], name=op.f("fk_subscriptions_family_id")
        ),
        sa.PrimaryKeyConstraint("family_id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("external_id", name=op.f("uq_subscriptions_external_id")),
    )
    op.create_table(
        "swipes",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("helper_id", sa.Uuid(), nullable=False),
        sa.Column(
            "decision", sa.Enum("like", "pass", native_enum=False, length=32), nullable=False
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["family_id"], ["users.id"], name=op.f("fk_swipes_family_id")),
        sa.ForeignKeyConstraint(["helper_id"], ["users.id"], name=op.f("fk_swipes_helper_id")),
        sa.PrimaryKeyConstraint("family_id", "helper_id", name=op.f("pk_swipes")),
    )
    op.create_index(
        op.f("ix_swipes_family_id_decision_at_helper_id"),
        "swipes",
        ["family_id", "decision", "at", "helper_id"],
        unique=False,
    )
    op.create_index(op.f("ix_swipes_helper_id"), "swipes", ["helper_id"], unique=False)
    op.create_table(
        "chats",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("helper_id", sa.Uuid(), nullable=False),
        sa.Column("job_post_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("unread_family", sa.Integer(), nullable=False),
        sa.Column("unread_helper", sa.Integer(), nullable=False),
        sa.Column("read_sequence_family", sa.Integer(), server_default="0", nullable=False),
        sa.Column("read_sequence_helper", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_chats_created_by")),
        sa.ForeignKeyConstraint(["family_id"], ["users.id"], name=op.f("fk_chats_family_id")),
        sa.ForeignKeyConstraint(["helper_id"], ["users.id"], name=op.f("fk_chats_helper_id")),
        sa.ForeignKeyConstraint(
            ["job_post_id"],
            ["job_posts.id"],
            name=op.f("fk_chats_job_post_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chats")),
        sa.UniqueConstraint("family_id", "helper_id", name=op.f("uq_chats_family_id_helper_id")),
    )
    op.create_index(
        op.f("ix_chats_family_id_last_message_at"),
        "chats",
        ["family_id", "last_message_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chats_helper_id_last_message_at"),
        "chats",
        ["helper_id", "last_message_at"],
        unique=False,
    )
    op.create_index(op.f("ix_chats_job_post_id"), "chats", ["job_post_id"], unique=False)
    op.create_table(
        "call_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("ringing", "active", "ended", "missed", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum("declined", "busy", "cancelled", "failed", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["caller_id"], ["users.id"], name=op.f("fk_call_sessions_caller_id")
        ),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_call_sessions_chat_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_sessions")),
    )
    op.create_index(op.f("ix_call_sessions_chat_id"), "call_sessions", ["chat_id"], unique=False)
    op.create_table(
        "interviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode", sa.Enum("video", "in_person", native_enum=False, length=32), nullable=False
        ),
        sa.Column("proposed_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum("proposed", "scheduled", "declined", "cancelled", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_interviews_chat_id")),
        sa.ForeignKeyConstraint(
            ["proposer_id"], ["users.id"], name=op.f("fk_interviews_proposer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interviews")),
    )
    op.create_index(op.f("ix_interviews_chat_id"), "interviews", ["chat_id"], unique=False)
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("countered_offer_id", sa.Uuid(), nullable=True),
        sa.Column("salary_thb", sa.Integer(), nullable=False),
        sa.Column("days_per_week", sa.Integer(), nullable=False),
        sa.Column("hours_per_day", sa.Integer(), nullable=False),
        sa.Column("live_in", sa.Boolean(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "notes_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "countered",
                "accepted",
                "declined",
                "withdrawn",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_offers_chat_id")),
        sa.ForeignKeyConstraint(
            ["countered_offer_id"], ["offers.id"], name=op.f("fk_offers_countered_offer_id")
        ),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_offers_from_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint("chat_id", "version", name=op.f("uq_offers_chat_id_version")),
    )
    op.create_index(
        "uq_offers_sent_per_chat",
        "offers",
        ["chat_id"],
        unique=True,
        postgresql_where="status = 'sent'",
    )
    op.create_table(
        "call_participants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=True),
        sa.Column("last_heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["call_sessions.id"], name=op.f("fk_call_participants_call_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_call_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_call_participants")),
    )
    op.create_index(
        op.f("ix_call_participants_call_id"), "call_participants", ["call_id"], unique=False
    )
    op.create_table(
        "hires",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("helper_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status", sa.Enum("active", "ended", native_enum=False, length=32), nullable=False
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["family_id"], ["users.id"], name=op.f("fk_hires_family_id")),
        sa.ForeignKeyConstraint(["helper_id"], ["users.id"], name=op.f("fk_hires_helper_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_hires_offer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hires")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_hires_offer_id")),
    )
    op.create_index(op.f("ix_hires_family_id"), "hires", ["family_id"], unique=False)
    op.create_index(op.f("ix_hires_helper_id"), "hires", ["helper_id"], unique=False)
    op.create_index(
        "uq_hires_active_per_pair",
        "hires",
        ["family_id", "helper_id"],
        unique=True,
        postgresql_where="status = 'active'",
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "offer",
                "offer_answer",
                "hire_ended",
                "call",
                "interview",
                "interview_answer",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("zawgyi_text", sa.Text(), nullable=True),
        sa.Column(
            "translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column("interview_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["call_sessions.id"], name=op.f("fk_messages_call_id")
        ),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_messages_chat_id")),
        sa.ForeignKeyConstraint(
            ["interview_id"], ["interviews.id"], name=op.f("fk_messages_interview_id")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_messages_offer_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "chat_id", "sequence_number", name=op.f("uq_messages_chat_id_sequence_number")
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_table(
        "guide_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hire_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("child", "note", "contact", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "text_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("age_years", sa.Integer(), nullable=True),
        sa.Column("allergies", sa.Text(), nullable=False),
        sa.Column(
            "allergies_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "topic",
            sa.Enum(
                "rules",
                "food",
                "cleaning",
                "appliances",
                "pets",
                "other",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("phone_number", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["users.id"], name=op.f("fk_guide_entries_family_id")
        ),
        sa.ForeignKeyConstraint(["hire_id"], ["hires.id"], name=op.f("fk_guide_entries_hire_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guide_entries")),
    )
    op.create_index(
        op.f("ix_guide_entries_family_id"), "guide_entries", ["family_id"], unique=False
    )
    op.create_index(op.f("ix_guide_entries_hire_id"), "guide_entries", ["hire_id"], unique=False)
    op.create_table(
        "hire_references",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hire_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("worked_day_count", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "text_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("reply", sa.Text(), nullable=False),
        sa.Column(
            "reply_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_hire_references_rating_range")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_hire_references_author_id")
        ),
        sa.ForeignKeyConstraint(["hire_id"], ["hires.id"], name=op.f("fk_hire_references_hire_id")),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_hire_references_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hire_references")),
        sa.UniqueConstraint(
            "hire_id", "author_id", name=op.f("uq_hire_references_hire_id_author_id")
        ),
    )
    op.create_index(
        op.f("ix_hire_references_author_id"), "hire_references", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_hire_references_subject_id_published_at_id"),
        "hire_references",
        ["subject_id", "published_at", "id"],
        unique=False,
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hire_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "title_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("template_key", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "cleaning",
                "childcare",
                "cooking",
                "laundry",
                "shopping",
                "other",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "recurrence",
            sa.Enum("once", "daily", "weekly", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("weekday", sa.Integer(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("due_time", sa.Time(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "notes_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("completed_on", sa.Date(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_tasks_created_by")),
        sa.ForeignKeyConstraint(["hire_id"], ["hires.id"], name=op.f("fk_tasks_hire_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_hire_id_completed_on"), "tasks", ["hire_id", "completed_on"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "fraud",
                "unsafe_behaviour",
                "fake_profile",
                "other",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column(
            "details_translations",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("evidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("job_post_text", sa.Text(), nullable=True),
        sa.Column("reference_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reference_part", sa.Enum("text", "reply", native_enum=False, length=32), nullable=True
        ),
        sa.Column("reference_text", sa.Text(), nullable=True),
        sa.Column("is_hiding_target", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "dismissed", "actioned", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "decision",
            sa.Enum("dismiss", "warn", "suspend", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_reports_chat_id")),
        sa.ForeignKeyConstraint(
            ["reference_id"],
            ["hire_references.id"],
            name=op.f("fk_reports_reference_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_reports_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["target_user_id", "created_at"],
        unique=False,
        postgresql_where="status = 'open'",
    )
    op.create_index(op.f("ix_reports_reference_id"), "reports", ["reference_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reporter_id_target_user_id"),
        "reports",
        ["reporter_id", "target_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_target_user_id_created_at_id"),
        "reports",
        ["target_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "task_completions",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hire_id", sa.Uuid(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.Column("changed_by", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(
            ["changed_by"], ["users.id"], name=op.f("fk_task_completions_changed_by")
        ),
        sa.ForeignKeyConstraint(
            ["hire_id"], ["hires.id"], name=op.f("fk_task_completions_hire_id")
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_completions_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("task_id", "date", name=op.f("pk_task_completions")),
    )
    op.create_index(
        op.f("ix_task_completions_hire_id_date_changed_at_task_id"),
        "task_completions",
        ["hire_id", "date", "changed_at", "task_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_task_completions_hire_id_date_changed_at_task_id"), table_name="task_completions"
    )
    op.drop_table("task_completions")
    op.drop_index(op.f("ix_reports_target_user_id_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id_target_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reference_id"), table_name="reports")
    op.drop_index("ix_reports_open", table_name="reports", postgresql_where="status = 'open'")
    op.drop_table("reports")
    op.drop_index(op.f("ix_tasks_hire_id_completed_on"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(
        op.f("ix_hire_references_subject_id_published_at_id"), table_name="hire_references"
    )
    op.drop_index(op.f("ix_hire_references_author_id"), table_name="hire_references")
    op.drop_table("hire_references")
    op.drop_index(op.f("ix_guide_entries_hire_id"), table_name="guide_entries")
    op.drop_index(op.f("ix_guide_entries_family_id"), table_name="guide_entries")
    op.drop_table("guide_entries")
    op.drop_table("messages")
    op.drop_index(
        "uq_hires_active_per_pair", table_name="hires", postgresql_where="status = 'active'"
    )
    op.drop_index(op.f("ix_hires_helper_id"), table_name="hires")
    op.drop_index(op.f("ix_hires_family_id"), table_name="hires")
    op.drop_table("hires")
    op.drop_index(op.f("ix_call_participants_call_id"), table_name="call_participants")
    op.drop_table("call_participants")
    op.drop_index(
        "uq_offers_sent_per_chat", table_name="offers", postgresql_where="status = 'sent'"
    )
    op.drop_table("offers")
    op.drop_index(op.f("ix_interviews_chat_id"), table_name="interviews")
    op.drop_table("interviews")
    op.drop_index(op.f("ix_call_sessions_chat_id"), table_name="call_sessions")
    op.drop_table("call_sessions")
    op.drop_index(op.f("ix_chats_job_post_id"), table_name="chats")
    op.drop_index(op.f("ix_chats_helper_id_last_message_at"), table_name="chats")
    op.drop_index(op.f("ix_chats_family_id_last_message_at"), table_name="chats")
    op.drop_table("chats")
    op.drop_index(op.f("ix_swipes_helper_id"), table_name="swipes")
    op.drop_index(op.f("ix_swipes_family_id_decision_at_helper_id"), table_name="swipes")
    op.drop_table("swipes")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_profile_views_helper_id"), table_name="profile_views")
    op.drop_table("profile_views")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id_actor_id"),
        table_name="notifications",
        postgresql_where=sa.text("kind = 'message'"),
    )
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_media_files_owner_id"), table_name="media_files")
    op.drop_index(
        op.f("ix_media_files_erase_after"),
        table_name="media_files",
        postgresql_where=sa.text("erase_after IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_media_files_conversion_started_at"),
        table_name="media_files",
        postgresql_where=sa.text("status = 'converting'"),
    )
    op.drop_table("media_files")
    op.drop_index(op.f("ix_job_posts_family_id_created_at_id"), table_name="job_posts")
    op.drop_index(
        op.f("ix_job_posts_created_at_id"),
        table_name="job_posts",
        postgresql_where="status = 'open'",
    )
    op.drop_table("job_posts")
    op.drop_index(
        op.f("ix_helper_profiles_submitted_at_user_id"),
        table_name="helper_profiles",
        postgresql_where=sa.text("verify_status = 'pending'"),
    )
    op.drop_index(
        "ix_helper_profiles_skills",
        table_name="helper_profiles",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index("ix_helper_profiles_salary_thb", table_name="helper_profiles")
    op.drop_index("ix_helper_profiles_ranking", table_name="helper_profiles")
    op.drop_index(
        "ix_helper_profiles_name_prefix",
        table_name="helper_profiles",
        postgresql_ops={"name": "text_pattern_ops"},
    )
    op.drop_index(
        "ix_helper_profiles_languages",
        table_name="helper_profiles",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index("ix_helper_profiles_feed_order", table_name="helper_profiles")
    op.drop_index("ix_helper_profiles_district_ranking", table_name="helper_profiles")
    op.drop_table("helper_profiles")
    op.drop_index(
        "ix_family_profiles_name_prefix",
        table_name="family_profiles",
        postgresql_ops={"name": "text_pattern_ops"},
    )
    op.drop_table("family_profiles")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_target_user_id_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index("ix_users_suspended", table_name="users", postgresql_where="status = 'suspended'")
    op.drop_index(
        "ix_users_email_prefix", table_name="users", postgresql_ops={"email": "text_pattern_ops"}
    )
    op.drop_index(op.f("ix_users_email_hash"), table_name="users")
    op.drop_index(
        op.f("ix_users_deleted_at"), table_name="users", postgresql_where="deleted_at IS NOT NULL"
    )
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("recommendation_reasons")
    op.drop_index(op.f("ix_email_codes_email_hash"), table_name="email_codes")
    op.drop_table("email_codes")
