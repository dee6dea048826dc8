"""A helper's other phones, the admin's notes on a family, and a pending recovery."""

from datetime import timedelta

from dev.accounts import get_sample_user_id
from waijai.clock import get_current_time
from waijai.enums import AuditAction
from waijai.extensions import db
from waijai.models.admin_note import AdminNote
from waijai.models.audit_entry import AuditEntry
from waijai.models.auth_session import AuthSession
from waijai.models.email_change import AccountRecovery

# Each session is (device_name, idle_hours). A session of release 1.0.0 has no name.
MALI_SESSIONS = [("Samsung SM-A045F", 3), ("OPPO CPH2477", 200), (None, 1100)]
# Each note is (age_hours, text).
VICTOR_NOTES = [
    (286, "Warned about late messages."),
    (150, "Promised to write by day only."),
    (4, "Asked him about the passport."),
    (2, "No answer yet. Call on Friday."),
]


def seed_account_tools() -> None:
    now, admin_id = get_current_time(), get_sample_user_id("admin")
    for device_name, idle_hours in MALI_SESSIONS:
        db.session.add(
            AuthSession(
                user_id=get_sample_user_id("mali"),
                device_name=device_name,
                last_used_at=now - timedelta(hours=idle_hours),
            )
        )
    for age_hours, text in VICTOR_NOTES:
        db.session.add(
            AdminNote(
                user_id=get_sample_user_id("victor"),
                admin_id=admin_id,
                text=text,
                created_at=now - timedelta(hours=age_hours),
            )
        )
        add_audit_entry("note_added", "victor", age_hours)
    db.session.add(
        AccountRecovery(
            user_id=get_sample_user_id("nilar"),
            admin_id=admin_id,
            email="nilar.new@example.com",
            expires_at=now + timedelta(hours=45),
        )
    )
    add_audit_entry("recovery_started", "nilar", age_hours=3)


def add_audit_entry(action: AuditAction, target_username: str, age_hours: int) -> None:
    db.session.add(
        AuditEntry(
            admin_id=get_sample_user_id("admin"),
            action=action,
            target_user_id=get_sample_user_id(target_username),
            created_at=get_current_time() - timedelta(hours=age_hours),
        )
    )
