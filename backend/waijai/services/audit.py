from uuid import UUID

from waijai.extensions import db
from waijai.models.audit_entry import AuditAction, AuditEntry
from waijai.models.user import User


def record_audit_entry(admin: User, action: AuditAction, target_user_id: UUID) -> None:
    """Add an entry to the audit log. The caller commits."""
    db.session.add(AuditEntry(admin_id=admin.id, action=action, target_user_id=target_user_id))
