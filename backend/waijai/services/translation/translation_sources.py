"""Every text that can be translated, and who may read it. A new source is one table row."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from waijai.errors import NotFoundError
from waijai.extensions import Base, db
from waijai.models.family_profile import FamilyProfile
from waijai.models.guide_entry import GuideEntry
from waijai.models.helper_profile import HelperProfile
from waijai.models.interview import Interview
from waijai.models.job_post import JobPost
from waijai.models.log_entry import LogEntry
from waijai.models.message import Message
from waijai.models.offer import Offer
from waijai.models.past_job import PastJob
from waijai.models.reference import Reference
from waijai.models.report import Report
from waijai.models.support import SupportMessage
from waijai.models.task import Task
from waijai.models.user import User
from waijai.schemas.translations import TranslationSource
from waijai.services.access.chat_access import get_member_chat
from waijai.services.access.visibility import require_reachable
from waijai.services.chat.chats import find_pair_chat
from waijai.services.day_logs.log_access import get_readable_log_entry
from waijai.services.discovery.job_posts import get_visible_job_post
from waijai.services.discovery.profile_views import get_viewed_profile
from waijai.services.hires.guides import get_fully_readable_entry, get_readable_entry
from waijai.services.hires.hires import get_member_hire
from waijai.services.hires.reference_lists import get_readable_part
from waijai.services.support.support_access import get_readable_message

Record = TypeVar("Record", bound=Base)


@dataclass(frozen=True)
class TranslatableColumn:
    text: InstrumentedAttribute[Any]
    translations: InstrumentedAttribute[dict[str, str]]
    # `load_record` returns the record with the given id, or raises NotFoundError if the user may
    # not read it.
    load_record: Callable[[User, UUID], Base]
    is_always_free: bool = False


def _load_message(user: User, message_id: UUID) -> Message:
    message = _get_record(Message, message_id)
    get_member_chat(user, message.chat_id)
    return message


def _load_offer(user: User, offer_id: UUID) -> Offer:
    offer = _get_record(Offer, offer_id)
    get_member_chat(user, offer.chat_id)
    return offer


def _load_interview(user: User, interview_id: UUID) -> Interview:
    interview = _get_record(Interview, interview_id)
    get_member_chat(user, interview.chat_id)
    return interview


def _load_task(user: User, task_id: UUID) -> Task:
    task = _get_record(Task, task_id)
    get_member_hire(user, task.hire_id)
    return task


def _load_family_profile(user: User, family_id: UUID) -> FamilyProfile:
    """A helper reads the profile of a family that she chats with or whose post she can see."""
    profile = _get_record(FamilyProfile, family_id)
    if user.id == family_id:
        return profile
    if user.role != "helper":
        raise NotFoundError(f"family_id={family_id} is another user")
    if find_pair_chat(family_id, user.id) is not None:
        require_reachable(user.id, family_id)
        return profile
    open_post_id = db.session.scalar(
        select(JobPost.id).filter_by(family_id=family_id, status="open").limit(1)
    )
    if open_post_id is None:
        raise NotFoundError(f"family_id={family_id} has no open job post")
    get_visible_job_post(user, open_post_id)
    return profile


def _load_own_helper_profile(user: User, helper_id: UUID) -> HelperProfile:
    if user.id != helper_id:
        raise NotFoundError(f"helper_id={helper_id} is another user")
    return _get_record(HelperProfile, helper_id)


def _load_past_job(user: User, job_id: UUID) -> PastJob:
    job = _get_record(PastJob, job_id)
    get_viewed_profile(user, job.helper_id)
    return job


def _load_report(user: User, report_id: UUID) -> Report:
    if user.role != "admin":
        raise NotFoundError(f"report_id={report_id} is readable only by admins")
    return _get_record(Report, report_id)


def _get_record(model: type[Record], record_id: UUID) -> Record:
    record = db.session.get(model, record_id)
    if record is None:
        raise NotFoundError(f"{model.__tablename__} has no id={record_id}")
    return record


TRANSLATABLE_COLUMNS: dict[TranslationSource, TranslatableColumn] = {
    "message": TranslatableColumn(Message.text, Message.translations, _load_message),
    "support_message": TranslatableColumn(
        SupportMessage.text, SupportMessage.translations, get_readable_message, is_always_free=True
    ),
    "offer_notes": TranslatableColumn(Offer.notes, Offer.notes_translations, _load_offer),
    "trial_location": TranslatableColumn(
        Interview.location, Interview.location_translations, _load_interview
    ),
    "task_title": TranslatableColumn(Task.title, Task.title_translations, _load_task),
    "task_notes": TranslatableColumn(Task.notes, Task.notes_translations, _load_task),
    "job_post_title": TranslatableColumn(
        JobPost.title, JobPost.title_translations, get_visible_job_post
    ),
    "job_post_schedule": TranslatableColumn(
        JobPost.schedule, JobPost.schedule_translations, get_visible_job_post
    ),
    "job_post_description": TranslatableColumn(
        JobPost.description, JobPost.description_translations, get_visible_job_post
    ),
    "household_note": TranslatableColumn(
        FamilyProfile.household_note,
        FamilyProfile.household_note_translations,
        _load_family_profile,
    ),
    "review_note": TranslatableColumn(
        HelperProfile.review_note, HelperProfile.review_note_translations, _load_own_helper_profile
    ),
    "helper_bio": TranslatableColumn(
        HelperProfile.bio, HelperProfile.bio_translations, get_viewed_profile
    ),
    "past_job_description": TranslatableColumn(
        PastJob.description, PastJob.description_translations, _load_past_job
    ),
    "guide_allergies": TranslatableColumn(
        GuideEntry.allergies, GuideEntry.allergies_translations, get_readable_entry
    ),
    "guide_text": TranslatableColumn(
        GuideEntry.text, GuideEntry.text_translations, get_fully_readable_entry
    ),
    "log_note": TranslatableColumn(
        LogEntry.note, LogEntry.note_translations, get_readable_log_entry
    ),
    "reference_text": TranslatableColumn(
        Reference.text, Reference.text_translations, partial(get_readable_part, "text")
    ),
    "reference_reply": TranslatableColumn(
        Reference.reply, Reference.reply_translations, partial(get_readable_part, "reply")
    ),
    "report_details": TranslatableColumn(Report.details, Report.details_translations, _load_report),
}
