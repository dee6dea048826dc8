"""The log of admin actions and document views."""

from uuid import UUID

from sqlalchemy import select

from waijai.enums import AuditAction, ReportReason
from waijai.extensions import db
from waijai.models.audit_entry import AuditEntry
from waijai.models.user import User
from waijai.schemas.audit import AuditEntryPage, AuditEntryResponse, AuditQuery
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.common.pagination import fetch_page


def record_audit_entry(
    admin: User | None,
    action: AuditAction,
    target_user_id: UUID,
    reason: ReportReason | None = None,
) -> None:
    """Add an entry to the audit log, with `admin=None` if automatic."""
    admin_id = admin.id if admin else None
    db.session.add(
        AuditEntry(admin_id=admin_id, action=action, target_user_id=target_user_id, reason=reason)
    )


def fetch_audit_page(query: AuditQuery) -> AuditEntryPage:
    statement = select(AuditEntry, User.email).outerjoin(User, User.id == AuditEntry.admin_id)
    if query.target_user_id is not None:
        statement = statement.where(AuditEntry.target_user_id == query.target_user_id)
    rows, next_cursor = fetch_page(statement, [AuditEntry.created_at, AuditEntry.id], query)
    targets = load_user_summaries(
        (row.AuditEntry.target_user_id for row in rows), is_admin_view=True
    )
    items = [
        AuditEntryResponse(
            id=entry.id,
            action=entry.action,
            reason=entry.reason,
            is_automatic=entry.admin_id is None,
            admin_email=admin_email,
            target=targets[entry.target_user_id],
            created_at=entry.created_at,
        )
        for entry, admin_email, *_ in rows
    ]
    return AuditEntryPage(items=items, next_cursor=next_cursor)
