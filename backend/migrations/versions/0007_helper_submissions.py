"""Keep every submission and decision, and give each media file a purpose."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"

# A profile of release 1.0.0 holds its latest submission only. The audit log names the admin.
COPY_SUBMISSIONS = """
INSERT INTO helper_submissions (
    helper_id, number, details, video_id, document_id, submitted_at, status, decided_at,
    admin_id, rejection_reason, note, background_checked_on, work_permit_expires_on
)
SELECT
    user_id, submission_number,
    jsonb_build_object(
        'display_name', display_name, 'birth_year', birth_year, 'role_type', role_type,
        'skills', skills, 'languages', languages, 'experience_years', experience_years,
        'salary_thb', salary_thb, 'live_in', live_in, 'district', district
    ),
    video_id, substring(id_doc_path FROM '[0-9a-f-]{36}')::uuid, submitted_at, verify_status,
    reviewed_at,
    (
        SELECT admin_id FROM audit_entries
        WHERE target_user_id = user_id AND action = 'profile_' || verify_status
            AND created_at >= submitted_at
        ORDER BY created_at DESC LIMIT 1
    ),
    rejection_reason, review_note, background_checked_on, work_permit_expires_on
FROM helper_profiles
WHERE verify_status <> 'draft' AND video_id IS NOT NULL
"""
COPY_FAILED_CHECKS = """
INSERT INTO failed_background_checks (user_id, failed_at)
SELECT helper_id, decided_at FROM helper_submissions
WHERE rejection_reason = 'background_check_failed'
"""


def upgrade() -> None:
    op.create_table(
        "helper_submissions",
        sa.Column("helper_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("number", sa.Integer(), primary_key=True),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("work_permit_id", sa.Uuid()),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True)),
        sa.Column("admin_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("rejection_reason", sa.String(32)),
        sa.Column("note", sa.Text()),
        sa.Column("background_checked_on", sa.Date()),
        sa.Column("work_permit_expires_on", sa.Date()),
    )
    op.create_index(
        "ix_helper_submissions_submitted_at_helper_id",
        "helper_submissions",
        ["submitted_at", "helper_id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "failed_background_checks",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(COPY_SUBMISSIONS)
    op.execute(COPY_FAILED_CHECKS)

    op.drop_column("helper_profiles", "submitted_at")
    op.add_column(
        "helper_profiles", sa.Column("version", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column("helper_profiles", sa.Column("permit_reminder_expires_on", sa.Date()))

    op.alter_column("media_files", "kind", new_column_name="purpose")
    op.execute("UPDATE media_files SET purpose = 'profile_' || purpose")
