from datetime import datetime
from uuid import UUID

from waijai.enums import AuditAction, ReportReason
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.user_summaries import UserSummary


class AuditQuery(PageQuery):
    target_user_id: UUID | None = None


class AuditEntryResponse(Schema):
    id: UUID
    action: AuditAction
    reason: ReportReason | None
    is_automatic: bool
    admin_email: str | None
    target: UserSummary
    created_at: datetime


class AuditEntryPage(Page):
    items: list[AuditEntryResponse]
