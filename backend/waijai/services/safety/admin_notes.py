"""The notes that admins keep about a member. The audit log records each change, never the text."""

from uuid import UUID

from sqlalchemy import delete, select

from waijai.extensions import db
from waijai.models.admin_note import AdminNote
from waijai.models.user import User
from waijai.schemas.admin_users import AdminNoteInput, AdminNotePage, AdminNoteResponse
from waijai.schemas.base import PageQuery
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.common.pagination import fetch_page
from waijai.services.common.retries import require_identical_retry
from waijai.transactions import transaction


def fetch_note_page(member: User, query: PageQuery) -> AdminNotePage:
    statement = (
        select(AdminNote.text, User.email.label("admin_email"))
        .join(User, User.id == AdminNote.admin_id)
        .where(AdminNote.user_id == member.id)
    )
    rows, next_cursor = fetch_page(statement, [AdminNote.created_at, AdminNote.id], query)
    items = [AdminNoteResponse.model_validate(row._asdict()) for row in rows]
    return AdminNotePage(items=items, next_cursor=next_cursor)


@transaction()
def add_note(admin: User, member: User, note_input: AdminNoteInput) -> None:
    """The caller holds the member's lock."""
    scope = {"user_id": member.id, "admin_id": admin.id}
    if (note := db.session.get(AdminNote, note_input.id)) is not None:
        require_identical_retry(note.id, note, scope, {"text": note_input.text})
        return
    db.session.add(AdminNote(id=note_input.id, text=note_input.text, **scope))
    record_audit_entry(admin, "note_added", member.id)


@transaction()
def delete_note(admin: User, note_id: UUID) -> None:
    statement = delete(AdminNote).filter_by(id=note_id).returning(AdminNote.user_id)
    if (user_id := db.session.scalar(statement)) is not None:
        record_audit_entry(admin, "note_deleted", user_id)
