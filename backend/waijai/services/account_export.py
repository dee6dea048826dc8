"""A copy of a user's own data. It reveals nobody else's messages, reports, blocks or views."""

from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, bindparam, or_, select

from waijai.clock import get_current_time
from waijai.extensions import Base, db
from waijai.models.auth_session import AuthSession
from waijai.models.block import Block
from waijai.models.call_session import CallSession
from waijai.models.chat import Chat
from waijai.models.guide_entry import GuideEntry
from waijai.models.helper_submission import FailedBackgroundCheck, HelperSubmission
from waijai.models.hire import Hire
from waijai.models.interview import Interview
from waijai.models.job_post import JobPost
from waijai.models.media_file import MediaFile
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.models.offer import Offer
from waijai.models.profile_view import ProfileView
from waijai.models.reference import Reference
from waijai.models.report import Report
from waijai.models.subscription import Subscription
from waijai.models.swipe import Swipe
from waijai.models.task import Task, TaskCompletion
from waijai.models.user import User
from waijai.schemas.account_export import AccountExport
from waijai.services.helper_profiles import get_own_profile
from waijai.services.me import build_me
from waijai.services.rate_limits import consume_rate_limit
from waijai.services.reference_lists import IS_PUBLISHED

EXPORT_RATE_LIMIT = "10/hour"


@dataclass(frozen=True)
class ExportedTable:
    model: type[Base]
    condition: ColumnElement[bool]
    # Space-separated. An allowlist, so that a new column is private until it is named here.
    column_names: str


USER_ID = bindparam("user_id", type_=User.id.type)
IS_CHAT_MEMBER = or_(Chat.family_id == USER_ID, Chat.helper_id == USER_ID)
CHAT_IDS = select(Chat.id).where(IS_CHAT_MEMBER)
IS_HIRE_MEMBER = or_(Hire.family_id == USER_ID, Hire.helper_id == USER_ID)
HIRE_IDS = select(Hire.id).where(IS_HIRE_MEMBER)

EXPORTED_TABLES = (
    ExportedTable(AuthSession, AuthSession.user_id == USER_ID, "last_used_at"),
    ExportedTable(MediaFile, MediaFile.owner_id == USER_ID, "id purpose status erase_after"),
    ExportedTable(
        HelperSubmission,
        HelperSubmission.helper_id == USER_ID,
        "number details submitted_at status decided_at rejection_reason note background_checked_on "
        "work_permit_expires_on",
    ),
    ExportedTable(FailedBackgroundCheck, FailedBackgroundCheck.user_id == USER_ID, "failed_at"),
    ExportedTable(Subscription, Subscription.family_id == USER_ID, "status period_end"),
    ExportedTable(Swipe, Swipe.family_id == USER_ID, "helper_id decision at"),
    ExportedTable(ProfileView, ProfileView.family_id == USER_ID, "helper_id viewed_at"),
    ExportedTable(
        JobPost,
        JobPost.family_id == USER_ID,
        "id title tasks schedule salary_min salary_max district live_in start_date status "
        "created_at",
    ),
    ExportedTable(Chat, IS_CHAT_MEMBER, "id family_id helper_id"),
    ExportedTable(Message, Message.sender_id == USER_ID, "chat_id kind text sent_at"),
    ExportedTable(
        Offer,
        Offer.chat_id.in_(CHAT_IDS),
        "id chat_id version from_id salary_thb days_per_week hours_per_day live_in start_date "
        "notes status created_at",
    ),
    ExportedTable(
        Hire, IS_HIRE_MEMBER, "id family_id helper_id offer_id status started_at ended_at"
    ),
    ExportedTable(
        Task,
        Task.hire_id.in_(HIRE_IDS),
        "id hire_id title category recurrence weekday due_date due_time notes created_by",
    ),
    ExportedTable(
        TaskCompletion,
        TaskCompletion.hire_id.in_(HIRE_IDS),
        "task_id date is_done changed_by changed_at",
    ),
    ExportedTable(
        CallSession,
        CallSession.chat_id.in_(CHAT_IDS),
        "chat_id caller_id status started_at ended_at",
    ),
    ExportedTable(
        Interview,
        Interview.chat_id.in_(CHAT_IDS),
        "chat_id proposer_id mode proposed_times scheduled_at status",
    ),
    ExportedTable(
        GuideEntry,
        GuideEntry.family_id == USER_ID,
        "hire_id kind name age_years allergies topic text phone_number",
    ),
    ExportedTable(
        Reference,
        or_(Reference.author_id == USER_ID, (Reference.subject_id == USER_ID) & IS_PUBLISHED),
        "hire_id author_id subject_id rating text reply created_at is_removed",
    ),
    ExportedTable(Notification, Notification.user_id == USER_ID, "kind is_read created_at"),
    ExportedTable(
        Report, Report.reporter_id == USER_ID, "target_user_id reason details created_at"
    ),
    ExportedTable(Block, Block.blocker_id == USER_ID, "blocked_id created_at"),
)


def build_account_export(user: User) -> AccountExport:
    consume_rate_limit(EXPORT_RATE_LIMIT, "exports", str(user.id))
    return AccountExport(
        exported_at=get_current_time(),
        account=build_me(user),
        helper_profile=get_own_profile(user) if user.role == "helper" else None,
        records={
            to_camel(table.model.__tablename__): _fetch_rows(table, user)
            for table in EXPORTED_TABLES
        },
    )


def _fetch_rows(table: ExportedTable, user: User) -> list[dict[str, Any]]:
    columns = (
        getattr(table.model, name).label(to_camel(name)) for name in table.column_names.split()
    )
    rows = db.session.execute(select(*columns).where(table.condition), {"user_id": user.id})
    return [dict(row) for row in rows.mappings()]
