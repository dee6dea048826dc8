"""Member accounts as admins see and manage them."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select

from waijai.clock import BANGKOK_TIME_ZONE, get_bangkok_date
from waijai.enums import ReportReason
from waijai.errors import InvalidInputError, NotFoundError
from waijai.extensions import db
from waijai.models.audit_entry import AuditEntry
from waijai.models.helper_profile import HelperProfile
from waijai.models.subscription import Subscription
from waijai.models.user import User
from waijai.schemas.admin_users import (
    AdminUserResponse,
    FamilyAccess,
    PendingRecovery,
    UserSearchPage,
    UserSearchQuery,
    UserSearchResult,
    WarningInput,
)
from waijai.services.access.entitlements import get_entitlement
from waijai.services.access.user_locks import lock_user
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.accounts.recoveries import find_pending_recovery
from waijai.services.accounts.subscriptions import end_subscription, grant_subscription
from waijai.services.accounts.user_summaries import load_user_summaries, load_user_summary
from waijai.services.common.pagination import fetch_page
from waijai.services.common.retries import require_identical_retry
from waijai.services.notifications.notifications import create_notification
from waijai.services.safety.suspensions import lift_suspension, suspend_user
from waijai.services.safety.user_records import count_records
from waijai.services.safety.user_search import build_search_condition
from waijai.transactions import transaction

MAX_GRANT_DURATION = timedelta(days=366)


def get_member(_admin: User, user_id: UUID) -> User:
    member = db.session.get(User, user_id)
    if member is None or member.role == "admin":
        raise NotFoundError(f"user_id={user_id} is not a family or a helper")
    return member


def get_existing_member(admin: User, user_id: UUID) -> User:
    member = get_member(admin, user_id)
    if member.status == "deleted":
        raise NotFoundError(f"user_id={user_id} is deleted")
    return member


def lock_existing_member(admin: User, user_id: UUID) -> User:
    """Wait for a concurrent deletion, so that nothing about the member is written after it."""
    lock_user(get_member(admin, user_id))
    return get_existing_member(admin, user_id)


def get_existing_family(admin: User, user_id: UUID) -> User:
    member = get_existing_member(admin, user_id)
    if member.role != "family":
        raise NotFoundError(f"user_id={user_id} is not a family")
    return member


def fetch_user_search_page(query: UserSearchQuery) -> UserSearchPage:
    statement = select(User.email, User.status).where(
        User.role != "admin", User.status != "deleted"
    )
    if query.group == "suspended":
        statement = statement.where(User.status == "suspended")
    elif query.group != "all":
        statement = statement.where(User.role == query.group)
    if query.prefix:
        statement = statement.where(build_search_condition(query.prefix))
        statement = statement.execution_options(needs_custom_plan=True)
    rows, next_cursor = fetch_page(statement, [User.created_at, User.id], query)
    summaries = load_user_summaries((row.id for row in rows), is_admin_view=True)
    items = [
        UserSearchResult(user=summaries[row.id], email=row.email, status=row.status) for row in rows
    ]
    return UserSearchPage(items=items, next_cursor=next_cursor)


def build_admin_user(member: User) -> AdminUserResponse:
    is_existing_family = member.role == "family" and member.status != "deleted"
    profile = db.session.get(HelperProfile, member.id)
    recovery = find_pending_recovery(user_id=member.id)
    return AdminUserResponse(
        user=load_user_summary(member.id, is_admin_view=True),
        email=member.email,
        status=member.status,
        suspension_source=member.suspension_source,
        suspension_reason=member.suspension_reason,
        recovery=PendingRecovery.model_validate(recovery) if recovery else None,
        counts=count_records(member),
        created_at=member.created_at,
        last_active_at=member.last_active_at,
        verify_status=profile.verify_status if profile else None,
        work_permit_expires_on=profile.work_permit_expires_on if profile else None,
        access=_build_family_access(member) if is_existing_family else None,
    )


@transaction()
def warn_member(admin: User, member: User, warning: WarningInput) -> None:
    """The caller holds the member's lock. `warning.id` becomes the id of the audit entry."""
    scope = {"admin_id": admin.id, "action": "user_warned", "target_user_id": member.id}
    if (entry := db.session.get(AuditEntry, warning.id)) is not None:
        require_identical_retry(warning.id, entry, scope, {"reason": warning.reason})
        return
    db.session.add(AuditEntry(id=warning.id, reason=warning.reason, **scope))
    create_notification(member.id, "warning", data={"reason": warning.reason})


@transaction()
def suspend_member(admin: User, member: User, reason: ReportReason) -> None:
    """For a deleted member, the suspension applies to the next account of its mailbox."""
    lock_user(member)
    if (member.suspension_source, member.suspension_reason) != ("admin", reason):
        suspend_user(member, admin, reason)


@transaction()
def reinstate_member(admin: User, member: User) -> None:
    lock_user(member)
    if member.suspension_source is not None:
        lift_suspension(member, admin)


@transaction()
def grant_family_access(admin: User, family: User, ends_on: date) -> None:
    today = get_bangkok_date()
    if not today <= ends_on <= today + MAX_GRANT_DURATION:
        message = f"ends_on={ends_on} is not within {MAX_GRANT_DURATION.days} days from today"
        raise InvalidInputError("invalid_input", message, {"endsOn": [message]})
    grant_subscription(family.id, datetime.combine(ends_on, time(23, 59, 59), BANGKOK_TIME_ZONE))
    record_audit_entry(admin, "subscription_granted", family.id)


@transaction()
def end_family_access(admin: User, family: User) -> None:
    if get_entitlement(family.id) == "subscriber":
        end_subscription(family.id)
        record_audit_entry(admin, "subscription_ended", family.id)


def _build_family_access(family: User) -> FamilyAccess:
    entitlement = get_entitlement(family.id)
    if entitlement != "subscriber":
        return FamilyAccess(entitlement=entitlement, period_end=None, is_grant=False)
    subscription = db.session.get_one(Subscription, family.id, populate_existing=True)
    return FamilyAccess(
        entitlement=entitlement,
        period_end=subscription.period_end,
        is_grant=subscription.external_id is None,
    )
