"""The two references of a hire: writing, the blind period and the reply."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from waijai.clock import get_current_time
from waijai.errors import ConflictError, NotFoundError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.hire import MIN_WORK_DURATION, Hire
from waijai.models.reference import Reference
from waijai.models.user import User
from waijai.schemas.references import (
    HireReferencesResponse,
    ReferenceInput,
    ReferenceReplyInput,
    ReferenceStatus,
    ReferenceUpdatedEvent,
)
from waijai.services.access.pairs import publish_pair_event
from waijai.services.access.published_references import IS_PUBLISHED
from waijai.services.access.visibility import get_visibility, require_visible
from waijai.services.accounts.user_summaries import load_user_summary
from waijai.services.common.retries import require_identical_retry
from waijai.services.common.text_masking import mask_contact_details, require_expected_text
from waijai.services.hires.hires import LockedHire, lock_member_hire
from waijai.services.hires.reference_texts import mask_reply
from waijai.services.hires.reported_references import serialize_reference
from waijai.services.notifications.notifications import create_notification, notify_other_member
from waijai.transactions import transaction

BLIND_PERIOD = timedelta(days=14)


def build_hire_references(user: User, hire: Hire) -> HireReferencesResponse:
    rows = db.session.execute(select(Reference, IS_PUBLISHED).filter_by(hire_id=hire.id)).all()
    received = next((row.Reference for row in rows if row.Reference.subject_id == user.id), None)
    response = HireReferencesResponse(
        status=_get_writing_status(user, hire, received),
        opens_at=hire.get_work_start() + MIN_WORK_DURATION,
        written=None,
        received=None,
        received_hidden_until=None,
    )
    for reference, is_published in rows:
        if reference.author_id == user.id and reference.is_removed:
            response.status = "removed"
        elif reference.author_id == user.id:
            response.status = "published" if is_published else "hidden"
            response.written = serialize_reference(user.id, reference)
        elif is_published:
            response.received = serialize_reference(user.id, reference)
        elif _is_in_blind_period(reference):
            response.received_hidden_until = reference.published_at
    return response


def lock_ratable_hire(user: User, hire_id: UUID) -> LockedHire:
    """Once one side has written, a block or a report no longer stops the other from writing."""
    locked = lock_member_hire(user, hire_id)
    if not db.session.scalar(select(exists().where(Reference.hire_id == hire_id))):
        require_visible(locked.pair.visibility, locked.pair.other_user.id)
    return locked


@transaction()
def add_reference(locked: LockedHire, reference_input: ReferenceInput) -> HireReferencesResponse:
    """Store the author's only reference. The second one of a hire publishes both."""
    pair, hire = locked.pair, locked.hire
    author, subject_id = pair.actor, pair.other_user.id
    scope = {"hire_id": hire.id, "author_id": author.id}
    values = {"rating": reference_input.rating, "original_text": reference_input.text}
    if stored_reference := db.session.get(Reference, reference_input.id):
        if reference_input.is_correction and stored_reference.author_id == author.id:
            _correct_reference(stored_reference, reference_input)
        require_identical_retry(reference_input.id, stored_reference, scope, values)
        return build_hire_references(author, hire)
    if _find_reference(hire, author.id):
        raise ConflictError("reference_exists", f"hire_id={hire.id} is already rated")
    work_duration = hire.compute_work_duration()
    if work_duration < MIN_WORK_DURATION:
        message = f"work_duration={work_duration} is below MIN_WORK_DURATION={MIN_WORK_DURATION}"
        raise ConflictError("reference_too_early", message)

    now = get_current_time()
    other_reference = _find_reference(hire, subject_id)
    if other_reference and not _is_answerable(other_reference):
        raise ConflictError("reference_closed", f"the blind period of hire_id={hire.id} is over")
    text = mask_contact_details(reference_input.text)
    require_expected_text(text, reference_input.expected_text)
    if other_reference:
        other_reference.published_at = now
    db.session.add(
        Reference(
            id=reference_input.id,
            subject_id=subject_id,
            worked_day_count=work_duration.days,
            text=text,
            published_at=now if other_reference else now + BLIND_PERIOD,
            **scope,
            **values,
        )
    )
    publish_pair_event(pair, ReferenceUpdatedEvent(hire_id=hire.id))
    notify_other_member(pair, "reference_received", {"hireId": str(hire.id)})
    return build_hire_references(author, hire)


def lock_received_reference(user: User, reference_id: UUID) -> Reference:
    """The subject may reply despite a block, since the reference stays published."""
    reference = db.session.scalar(
        select(Reference)
        .filter_by(id=reference_id, subject_id=user.id)
        .where(IS_PUBLISHED)
        .with_for_update(key_share=True, of=Reference)
    )
    if reference is None:
        raise NotFoundError(f"reference_id={reference_id} is not a published one of the caller")
    return reference


@transaction()
def add_reply(reference: Reference, reply_input: ReferenceReplyInput) -> Reference:
    """Store the subject's only reply. A retry with the same `text` succeeds."""
    if reference.replied_at is not None:
        if reference.original_reply != reply_input.text:
            raise ConflictError("reply_exists", f"reference_id={reference.id} has a reply")
        return reference

    author = load_user_summary(reference.author_id)
    author_name = author.display_name or ""
    reply = mask_reply(reply_input.text, author_name)
    require_expected_text(reply, reply_input.expected_text)
    reference.original_reply, reference.reply = reply_input.text, reply
    reference.author_name = author_name
    reference.replied_at = get_current_time()
    if not author.is_deleted:
        data = {"hireId": str(reference.hire_id)}
        create_notification(author.id, "reference_reply", actor_id=reference.subject_id, data=data)
    publish_reference_update(reference)
    return reference


def publish_reference_update(reference: Reference) -> None:
    """Sent despite a block or a report, since both users still read the reference."""
    for user_id in (reference.author_id, reference.subject_id):
        publish_event(user_id, ReferenceUpdatedEvent(hire_id=reference.hire_id))


def _correct_reference(reference: Reference, reference_input: ReferenceInput) -> None:
    if not _is_in_blind_period(reference) or reference.is_removed:
        raise ConflictError("reference_exists", f"reference_id={reference.id} is no longer hidden")
    text = mask_contact_details(reference_input.text)
    require_expected_text(text, reference_input.expected_text)
    reference.rating = reference_input.rating
    reference.original_text, reference.text = reference_input.text, text


def _is_in_blind_period(reference: Reference) -> bool:
    """After the blind period its subject can read it, and may no longer rate its author."""
    return reference.published_at > get_current_time()


def _is_answerable(received: Reference) -> bool:
    """Return whether the subject of `received` may still rate its author."""
    author = db.session.get_one(User, received.author_id)
    return _is_in_blind_period(received) and author.status != "deleted"


def _get_writing_status(user: User, hire: Hire, received: Reference | None) -> ReferenceStatus:
    if received is not None:
        return "open" if _is_answerable(received) else "unavailable"
    if get_visibility(user.id, hire.get_other_user_id(user.id)) != "visible":
        return "unavailable"
    if hire.compute_work_duration() >= MIN_WORK_DURATION:
        return "open"
    return "too_early" if hire.status == "active" else "unavailable"


def _find_reference(hire: Hire, author_id: UUID) -> Reference | None:
    return db.session.scalar(select(Reference).filter_by(hire_id=hire.id, author_id=author_id))
