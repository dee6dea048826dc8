from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waijai.enums import Entitlement, HireStatus, ReportReason, UserStatus, VerifyStatus
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.fields import CleanText, Note
from waijai.schemas.user_summaries import UserSummary


class UserSearchQuery(PageQuery):
    # `prefix` is the start of an email address or of words of a display name, in any case and
    # width.
    prefix: Annotated[CleanText, Field(max_length=254)] = ""
    group: Literal["all", "family", "helper", "suspended"] = "all"


class UserSearchResult(Schema):
    user: UserSummary
    email: str | None
    status: UserStatus


class UserSearchPage(Page):
    items: list[UserSearchResult]


class FamilyAccess(Schema):
    entitlement: Entitlement
    # `period_end` is null unless the family is a subscriber.
    period_end: datetime | None
    is_grant: bool


class PendingRecovery(Schema):
    email: str
    expires_at: datetime


class RecordCounts(Schema):
    notes: int
    hires: int
    job_posts: int
    review_decisions: int


class AdminUserResponse(UserSearchResult):
    suspension_source: Literal["automatic", "admin"] | None
    suspension_reason: ReportReason | None
    recovery: PendingRecovery | None
    counts: RecordCounts
    created_at: datetime
    last_active_at: datetime
    verify_status: VerifyStatus | None
    work_permit_expires_on: date | None
    access: FamilyAccess | None


class SubscriptionGrantInput(Schema):
    # `ends_on` is the last Bangkok date with access.
    ends_on: date


class SuspensionInput(Schema):
    reason: ReportReason


class WarningInput(Schema):
    id: UUID
    reason: ReportReason


class AdminNoteInput(Schema):
    id: UUID
    text: Note = Field(min_length=1)


class AdminNoteResponse(Schema):
    id: UUID
    text: str
    # `admin_email` is null if the admin's account is deleted.
    admin_email: str | None
    created_at: datetime


class AdminNotePage(Page):
    items: list[AdminNoteResponse]


class AdminHire(Schema):
    """A hire without its terms, which the pair agreed in its chat."""

    id: UUID
    other_user: UserSummary
    status: HireStatus
    started_at: datetime
    ended_at: datetime | None


class AdminHirePage(Page):
    items: list[AdminHire]
