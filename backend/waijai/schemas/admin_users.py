from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from waijai.enums import Entitlement, UserStatus, VerifyStatus
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.fields import CleanText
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


class AdminUserResponse(UserSearchResult):
    suspension_source: Literal["automatic", "admin"] | None
    created_at: datetime
    last_active_at: datetime
    verify_status: VerifyStatus | None
    work_permit_expires_on: date | None
    access: FamilyAccess | None


class SubscriptionGrantInput(Schema):
    # `ends_on` is the last Bangkok date with access.
    ends_on: date
