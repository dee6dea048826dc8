"""Which rows and columns a user's export holds: what the app shows that user, and no more."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    exists,
    or_,
    select,
)

from waijai.extensions import Base
from waijai.models.audit_entry import AuditEntry
from waijai.models.auth_session import AuthSession
from waijai.models.block import Block
from waijai.models.call_session import CallSession
from waijai.models.chat import Chat
from waijai.models.family_profile import FamilyProfile
from waijai.models.guide_entry import GuideEntry
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import FailedBackgroundCheck, HelperSubmission
from waijai.models.hire import Hire
from waijai.models.hire_entry import HireEntry
from waijai.models.hire_terms import HireTerms
from waijai.models.holiday_choice import HolidayChoice
from waijai.models.interview import Interview
from waijai.models.job_post import JobPost
from waijai.models.log_entry import LogEntry
from waijai.models.match_alert import MatchAlert
from waijai.models.media_file import MediaFile
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.models.offer import Offer
from waijai.models.overview import SubscriptionPeriod
from waijai.models.past_job import PastJob
from waijai.models.pay_statement import PayStatement
from waijai.models.profile_view import ProfileView
from waijai.models.reference import Reference
from waijai.models.report import Report
from waijai.models.shortlist_note import ShortlistNote
from waijai.models.subscription import Subscription
from waijai.models.support import SupportConversation, SupportMessage
from waijai.models.swipe import Swipe
from waijai.models.task import Task, TaskCompletion
from waijai.models.user import User
from waijai.services.access.log_visibility import build_closed_log_condition
from waijai.services.access.published_references import IS_PUBLISHED


@dataclass(frozen=True)
class ExportedTable:
    model: type[Base]
    condition: ColumnElement[bool]
    # The names are space-separated. They are an allowlist, so that a new column is private until it
    # is named here.
    column_names: str
    # The sort columns are space-separated. The primary key follows them.
    sort_column_names: str = ""
    # A column is exported as null in the rows that meet its condition.
    withheld_columns: Mapping[str, ColumnElement[bool]] = field(default_factory=dict)

    def build_statement(self) -> Select[Any]:
        """Build the statement, whose parameters are `user_id` and `is_paywalled`."""
        table = self.model.__table__
        columns = (
            case((self.withheld_columns[name], None), else_=table.c[name]).label(name)
            if name in self.withheld_columns
            else table.c[name]
            for name in self.column_names.split()
        )
        sort_columns = (table.c[name] for name in self.sort_column_names.split())
        return select(*columns).where(self.condition).order_by(*sort_columns, *table.primary_key)

    def list_user_column_names(self) -> list[str]:
        columns = self.model.__table__.c
        return [
            name
            for name in self.column_names.split()
            if columns[name].references(User.__table__.c.id)
        ]


USER_ID = bindparam("user_id", type_=User.id.type)
# A chat without messages exists only for the user who opened it.
IS_LISTED_CHAT = or_(Chat.family_id == USER_ID, Chat.helper_id == USER_ID) & or_(
    Chat.last_sequence_number > 0, Chat.created_by == USER_ID
)
CHAT_IDS = select(Chat.id).where(or_(Chat.family_id == USER_ID, Chat.helper_id == USER_ID))
IS_HIRE_MEMBER = or_(Hire.family_id == USER_ID, Hire.helper_id == USER_ID)
HIRE_IDS = select(Hire.id).where(IS_HIRE_MEMBER)
# The other actions would tell the user about reports.
DISCLOSED_AUDIT_ACTIONS = (
    "document_viewed", "profile_approved", "profile_rejected", "user_warned", "user_suspended",
    "user_reinstated", "subscription_granted", "subscription_ended", "recovery_started",
    "recovery_cancelled", "recovery_completed", "background_check_started",
)  # fmt: skip


def _build_after_report_condition(
    author_id: SQLColumnExpression[UUID | None], time: SQLColumnExpression[datetime | None]
) -> ColumnElement[bool]:
    """Build the SQL condition that the user had reported the author at `time`, and hides them."""
    return exists().where(
        Report.reporter_id == USER_ID,
        Report.target_user_id == author_id,
        Report.is_hiding_target,
        Report.created_at <= time,
    )


def _build_paywall_condition(author_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return bindparam("is_paywalled", type_=Boolean) & (author_id != USER_ID)


EXPORTED_TABLES = (
    ExportedTable(
        User,
        User.id == USER_ID,
        "id role email google_subject ui_lang chat_lang push_enabled notify_messages notify_tasks "
        "notify_matches notify_by_mail last_active_at created_at",
    ),
    ExportedTable(
        AuthSession, AuthSession.user_id == USER_ID, "device_name last_used_at", "last_used_at"
    ),
    ExportedTable(
        FamilyProfile,
        FamilyProfile.user_id == USER_ID,
        "display_name district household_note free_views_used",
    ),
    ExportedTable(
        HelperProfile,
        HelperProfile.user_id == USER_ID,
        "display_name birth_year role_type skills languages experience_years salary_thb live_in "
        "district video_id is_paused verify_status reviewed_at background_checked_on "
        "work_permit_expires_on available_from weekdays language_levels child_ages pets "
        "travel_districts bio",
    ),
    ExportedTable(
        PastJob,
        PastJob.helper_id == USER_ID,
        "role_type start_year end_year description",
        "start_year",
    ),
    ExportedTable(
        HelperSubmission,
        HelperSubmission.helper_id == USER_ID,
        "number details video_id document_id work_permit_id submitted_at status decided_at "
        "rejection_reason note background_checked_on work_permit_expires_on is_name_matched "
        "background_check_started_at",
    ),
    ExportedTable(FailedBackgroundCheck, FailedBackgroundCheck.user_id == USER_ID, "failed_at"),
    ExportedTable(
        MediaFile,
        MediaFile.owner_id == USER_ID,
        "id purpose chat_id status duration_seconds duration_ms erase_after",
    ),
    ExportedTable(Subscription, Subscription.family_id == USER_ID, "status period_end external_id"),
    ExportedTable(SubscriptionPeriod, SubscriptionPeriod.family_id == USER_ID, "started_at"),
    ExportedTable(ShortlistNote, ShortlistNote.family_id == USER_ID, "helper_id text", "helper_id"),
    ExportedTable(MatchAlert, MatchAlert.user_id == USER_ID, "filters notified_at"),
    ExportedTable(Swipe, Swipe.family_id == USER_ID, "helper_id decision at", "at"),
    ExportedTable(
        ProfileView, ProfileView.family_id == USER_ID, "helper_id viewed_at", "viewed_at"
    ),
    ExportedTable(
        JobPost,
        JobPost.family_id == USER_ID,
        "id title tasks schedule salary_min salary_max district live_in start_date status "
        "role_type child_ages pets weekdays start_time end_time description created_at",
        "created_at",
    ),
    ExportedTable(Chat, IS_LISTED_CHAT, "id family_id helper_id job_post_id"),
    ExportedTable(
        Message,
        Message.chat_id.in_(CHAT_IDS)
        & ~_build_after_report_condition(Message.sender_id, Message.sent_at),
        "chat_id sequence_number sent_at sender_id kind is_automatic text zawgyi_text offer_id "
        "phrase_key attachment_id attachment_deleted_at call_id interview_id hire_entry_id "
        "hire_entry_event",
        "chat_id sequence_number",
        dict.fromkeys(
            ["text", "zawgyi_text", "phrase_key"], _build_paywall_condition(Message.sender_id)
        ),
    ),
    ExportedTable(
        Offer,
        Offer.chat_id.in_(CHAT_IDS)
        & ~_build_after_report_condition(Offer.from_id, Offer.created_at),
        "id chat_id version from_id salary_thb days_per_week hours_per_day live_in start_date "
        "weekdays start_time extra_hour_rate_thb is_terms_change notes status created_at",
        "chat_id version",
        # An accepted offer is a hire's agreement, which is always free.
        {"notes": _build_paywall_condition(Offer.from_id) & (Offer.status != "accepted")},
    ),
    ExportedTable(
        CallSession,
        CallSession.chat_id.in_(CHAT_IDS)
        & ~_build_after_report_condition(CallSession.caller_id, CallSession.started_at),
        "id chat_id caller_id status started_at answered_at ended_at",
        "started_at",
    ),
    ExportedTable(
        Interview,
        Interview.chat_id.in_(CHAT_IDS)
        & ~_build_after_report_condition(Interview.proposer_id, Interview.created_at),
        "id chat_id proposer_id mode proposed_times scheduled_at trial_hours trial_pay_thb "
        "location status created_at",
        "created_at",
        {"location": _build_paywall_condition(Interview.proposer_id)},
    ),
    ExportedTable(
        Hire,
        IS_HIRE_MEMBER,
        "id chat_id family_id helper_id offer_id status started_at ended_at last_working_day "
        "notice_given_by notice_given_at",
        "started_at",
    ),
    ExportedTable(
        HireTerms,
        HireTerms.hire_id.in_(HIRE_IDS),
        "hire_id offer_id accepted_at effective_date salary_thb days_per_week hours_per_day "
        "weekdays start_time extra_hour_rate_thb live_in notes family_name helper_name",
        "accepted_at",
    ),
    ExportedTable(
        HireEntry,
        HireEntry.hire_id.in_(HIRE_IDS),
        "id hire_id author_id kind status first_date last_date is_half_day is_excess_paid "
        "minute_count amount_thb expense_category instalment_count repaid_thb "
        "cancellation_requester_id created_at accepted_at",
        "created_at",
    ),
    ExportedTable(HolidayChoice, HolidayChoice.hire_id.in_(HIRE_IDS), "hire_id year dates"),
    ExportedTable(
        PayStatement,
        PayStatement.hire_id.in_(HIRE_IDS),
        "hire_id month lines total_thb owed_by_helper_thb paid_on first_paid_thb paid_thb "
        "received_thb answered_at created_at",
    ),
    ExportedTable(
        Task,
        Task.hire_id.in_(HIRE_IDS)
        & ~_build_after_report_condition(Task.created_by, Task.created_at),
        "id hire_id title category recurrence weekday due_date due_time notes created_by "
        "created_at",
        "created_at",
        dict.fromkeys(["title", "notes"], _build_paywall_condition(Task.created_by)),
    ),
    ExportedTable(
        TaskCompletion,
        TaskCompletion.hire_id.in_(HIRE_IDS),
        "task_id date is_done skip_reason changed_by changed_at",
        "date changed_at",
    ),
    ExportedTable(
        GuideEntry,
        GuideEntry.family_id == USER_ID,
        "id hire_id kind name birth_month age_years allergies topic text phone_number created_at",
        "created_at",
    ),
    ExportedTable(
        LogEntry,
        ~LogEntry.is_deleted
        & or_(
            LogEntry.author_id == USER_ID,
            LogEntry.hire_id.in_(HIRE_IDS.where(~build_closed_log_condition(USER_ID))),
        ),
        "id hire_id author_id kind occurred_at ended_at child_id detail note photo_id",
        "occurred_at",
        {"note": _build_paywall_condition(LogEntry.author_id)},
    ),
    ExportedTable(
        Reference,
        or_(Reference.author_id == USER_ID, (Reference.subject_id == USER_ID) & IS_PUBLISHED),
        "hire_id author_id subject_id rating text original_text reply original_reply created_at "
        "is_removed",
        "created_at",
        {
            "original_text": Reference.author_id != USER_ID,
            "original_reply": Reference.subject_id != USER_ID,
            "text": _build_after_report_condition(Reference.author_id, Reference.published_at),
            "reply": _build_after_report_condition(Reference.subject_id, Reference.replied_at),
        },
    ),
    ExportedTable(
        Notification, Notification.user_id == USER_ID, "kind is_read created_at", "created_at"
    ),
    ExportedTable(
        Report,
        Report.reporter_id == USER_ID,
        "target_user_id reason details created_at",
        "created_at",
    ),
    ExportedTable(
        SupportConversation, SupportConversation.user_id == USER_ID, "status status_changed_at"
    ),
    ExportedTable(
        SupportMessage,
        SupportMessage.user_id == USER_ID,
        "sequence_number sent_at is_from_team text zawgyi_text attachment_id attachment_deleted_at",
        "sequence_number",
    ),
    ExportedTable(Block, Block.blocker_id == USER_ID, "blocked_id created_at", "created_at"),
    ExportedTable(
        AuditEntry,
        (AuditEntry.target_user_id == USER_ID) & AuditEntry.action.in_(DISCLOSED_AUDIT_ACTIONS),
        "action reason created_at",
        "created_at",
    ),
)
