"""A report's copies of other users' content, and the admins' access to them."""

from datetime import timedelta
from uuid import UUID

from flask import Response
from sqlalchemy import bindparam, exists, select

from waijai.clock import get_current_time
from waijai.errors import NotFoundError
from waijai.extensions import db
from waijai.models.audit_entry import AuditEntry
from waijai.models.chat import Chat
from waijai.models.helper_profile import HelperProfile
from waijai.models.job_post import JobPost
from waijai.models.media_file import MediaFile
from waijai.models.message import Message
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.reports import EvidenceMessage
from waijai.schemas.translations import TranslationResponse
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.media.attachments import build_attachment_response
from waijai.services.media.helper_media import build_reported_condition
from waijai.services.media.media_purposes import AttachmentVariant
from waijai.services.profiles.profile_extras import fetch_past_jobs
from waijai.services.translation.translations import translate_without_cache
from waijai.transactions import transaction

EVIDENCE_MESSAGE_COUNT = 50
# Opening one report fetches several files, and a voice message in several ranges.
VIEW_LOG_INTERVAL = timedelta(minutes=10)

LAST_MESSAGES_STATEMENT = (
    select(Message)
    .filter_by(chat_id=bindparam("chat_id"), is_automatic=False)
    .order_by(Message.sequence_number.desc())
    .limit(EVIDENCE_MESSAGE_COUNT)
)


def copy_last_messages(chat: Chat, target: User) -> list[EvidenceMessage]:
    messages = db.session.scalars(LAST_MESSAGES_STATEMENT, {"chat_id": chat.id}).all()
    return [
        EvidenceMessage(
            kind=message.kind,
            is_from_target=message.sender_id == target.id,
            text=_get_written_text(message),
            sent_at=message.sent_at,
            attachment_id=message.attachment_id,
            voice=message.attachment if message.kind == "voice" else None,
            offer=message.offer,
            interview=message.interview,
        )
        for message in reversed(messages)
    ]


def copy_job_post_text(job_post_id: UUID | None, target: User) -> str | None:
    """A post that is missing or not the target's is left out: it must not stop the report."""
    job_post = db.session.get(JobPost, job_post_id) if job_post_id else None
    if job_post is None or job_post.family_id != target.id:
        return None
    salary_range = f"฿{job_post.salary_min:,}-{job_post.salary_max:,}"
    texts = (job_post.title, job_post.schedule, job_post.description)
    return "\n".join(filter(None, texts)) or salary_range


def copy_profile_text(target: User) -> str | None:
    """Return a helper's bio and job descriptions, which are published without a review."""
    profile = db.session.get(HelperProfile, target.id)
    if profile is None:
        return None
    descriptions = [job.description for job in fetch_past_jobs(target.id)]
    return "\n".join(filter(None, [profile.bio, *descriptions])) or None


def get_report(_admin: User, report_id: UUID) -> Report:
    report = db.session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    return report


def translate_evidence(admin: User, report: Report, text: str) -> TranslationResponse:
    """The result is not stored, so that erasing a copy leaves no translation of it."""
    message_texts = [message["text"] for message in report.evidence]
    if text not in (
        *message_texts,
        report.job_post_text,
        report.profile_text,
        report.reference_text,
    ):
        raise NotFoundError(f"text is not in the evidence of report_id={report.id}")
    return translate_without_cache(admin, text)


def serve_attachment(viewer: User, attachment_id: UUID, variant: AttachmentVariant) -> Response:
    """Serve a file that `viewer` may read, and log an admin's view of evidence."""
    response = build_attachment_response(viewer, attachment_id, variant)
    if viewer.role == "admin":
        _log_evidence_view(viewer, attachment_id)
    return response


@transaction()
def _log_evidence_view(admin: User, attachment_id: UUID) -> None:
    is_logged = exists().where(
        AuditEntry.target_user_id == MediaFile.owner_id,
        AuditEntry.admin_id == admin.id,
        AuditEntry.action == "attachment_viewed",
        AuditEntry.created_at > get_current_time() - VIEW_LOG_INTERVAL,
    )
    owner_id = db.session.scalar(
        select(MediaFile.owner_id).where(
            MediaFile.id == attachment_id, build_reported_condition(), ~is_logged
        )
    )
    if owner_id is not None:
        record_audit_entry(admin, "attachment_viewed", owner_id)


def _get_written_text(message: Message) -> str:
    if message.kind == "offer" and message.offer:
        return message.offer.notes
    if message.kind == "interview" and message.interview:
        return message.interview.location or ""
    return message.text
