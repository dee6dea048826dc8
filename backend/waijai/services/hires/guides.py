"""A hire's household guide. The family edits it; the helper reads it while the hire lasts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select

from waijai.clock import get_current_time
from waijai.enums import GuideEntryKind, Language
from waijai.errors import ConflictError, ForbiddenError, NotFoundError
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.guide_entry import GuideEntry
from waijai.models.hire import Hire
from waijai.models.notification import Notification
from waijai.models.user import User
from waijai.schemas.guides import (
    GuideChildInput,
    GuideEntryInput,
    GuideEntryResponse,
    GuideResponse,
    GuideUpdatedEvent,
)
from waijai.services.access.chat_access import lock_chat
from waijai.services.access.entitlements import require_entitlement
from waijai.services.access.pairs import Pair, load_pair, publish_pair_event
from waijai.services.access.visibility import (
    build_blocked_condition,
    build_hidden_condition,
    require_visible,
)
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.hires.child_ages import get_age_years, resolve_age_columns
from waijai.services.hires.hires import LockedHire, get_member_hire, lock_member_hire
from waijai.services.notifications.notifications import notify_other_member
from waijai.transactions import transaction

MAX_ENTRY_COUNT = 50
EDIT_RATE_LIMIT = "60/minute"
# Edits within this interval share one notification, until the helper reads it.
NOTIFICATION_INTERVAL = timedelta(minutes=15)


@dataclass(frozen=True)
class LockedEntry(LockedHire):
    """A hire that the caller may change, and the client-made id of an entry that may not exist."""

    entry_id: UUID


def get_guide_hire(user: User, hire_id: UUID) -> Hire:
    """Return the hire if `user` may read its guide. Its end or a block closes it to the helper."""
    hire = get_member_hire(user, hire_id)
    if user.id == hire.helper_id and (
        hire.status == "ended"
        or db.session.scalar(select(build_blocked_condition(user.id, hire.family_id)))
    ):
        raise ForbiddenError("guide_closed", f"the guide of hire_id={hire_id} is closed")
    return hire


def get_readable_entry(user: User, entry_id: UUID) -> GuideEntry:
    entry = db.session.get(GuideEntry, entry_id)
    if entry is None:
        raise NotFoundError(f"entry_id={entry_id} does not exist")
    get_guide_hire(user, entry.hire_id)
    return entry


def get_fully_readable_entry(user: User, entry_id: UUID) -> GuideEntry:
    """`get_readable_entry`, for an entry whose `text` the user may read too."""
    entry = get_readable_entry(user, entry_id)
    if entry.kind != "contact" and _is_partial_for(user, db.session.get_one(Hire, entry.hire_id)):
        raise NotFoundError(f"the text of entry_id={entry_id} is withheld")
    return entry


def lock_writable_entry(family: User, hire_id: UUID, entry_id: UUID) -> LockedEntry:
    """The helper keeps reading after the family's lapse or report, so the family may correct."""
    locked = lock_member_hire(family, hire_id)
    _require_correctable(locked.pair)
    if not db.session.scalar(select(exists().where(GuideEntry.id == entry_id))):
        require_entitlement(family)
    return LockedEntry(locked.pair, locked.hire, entry_id)


def lock_deletable_entry(family: User, hire_id: UUID, entry_id: UUID) -> LockedEntry:
    """A family erases its own data at any time, except under a helper who reported it."""
    hire = get_member_hire(family, hire_id)
    pair = load_pair(lock_chat(hire.chat_id), family.id)
    if hire.status == "active" and pair.reverse_visibility == "hidden":
        _require_correctable(pair)
    return LockedEntry(pair, hire, entry_id)


def fetch_entries(hire_id: UUID) -> Sequence[GuideEntry]:
    statement = select(GuideEntry).filter_by(hire_id=hire_id)
    return db.session.scalars(statement.order_by(GuideEntry.created_at, GuideEntry.id)).all()


def build_guide(user: User, hire: Hire) -> GuideResponse:
    entries = fetch_entries(hire.id)
    is_partial = _is_partial_for(user, hire)
    return _serialize_partial_guide(entries) if is_partial else _serialize_guide(entries)


@transaction()
def enqueue_missing_translations(user: User, hire: Hire, guide: GuideResponse) -> None:
    """Enqueue the guide's translation if `user` is the helper and an entry lacks her language."""
    if user.id == hire.helper_id and not all(
        _is_translated(entry, user.chat_lang) for entry in guide.entries
    ):
        enqueue_job("translate_guide", str(hire.id))


@transaction()
def save_entry(locked: LockedEntry, fields: GuideEntryInput) -> GuideResponse:
    """Create the entry or replace its fields, and return the whole guide."""
    hire = locked.hire
    if hire.status == "ended":
        raise ConflictError("hire_ended", f"hire_id={hire.id} has ended; its guide is read-only")
    consume_rate_limit(EDIT_RATE_LIMIT, "guide_edits", str(hire.family_id))

    entry = _get_or_add_entry(locked, fields.kind)
    values = fields.model_dump(by_alias=False)
    if isinstance(fields, GuideChildInput):
        values |= resolve_age_columns(entry, fields)
    changes = {name: value for name, value in values.items() if getattr(entry, name) != value}
    for name, value in changes.items():
        setattr(entry, name, value)
    if "text" in changes:
        entry.text_translations = {}
    if "allergies" in changes:
        entry.allergies_translations = {}

    if changes:
        publish_pair_event(locked.pair, GuideUpdatedEvent(hire_id=hire.id))
        enqueue_job("translate_guide", str(hire.id))
        has_allergy_change = "allergies" in changes
        is_readable = locked.pair.visibility != "hidden" or entry.kind == "contact"
        if has_allergy_change or (is_readable and not _has_recent_notification(hire)):
            notify_other_member(locked.pair, "guide_updated", {"hireId": str(hire.id)})
    return _serialize_guide(fetch_entries(hire.id))


@transaction()
def delete_entry(locked: LockedEntry) -> GuideResponse:
    hire = locked.hire
    db.session.execute(delete(GuideEntry).filter_by(id=locked.entry_id, hire_id=hire.id))
    publish_pair_event(locked.pair, GuideUpdatedEvent(hire_id=hire.id))
    return _serialize_guide(fetch_entries(hire.id))


def _is_partial_for(user: User, hire: Hire) -> bool:
    """A helper whom the family reported keeps only what an emergency needs."""
    return user.id == hire.helper_id and bool(
        db.session.scalar(select(build_hidden_condition(hire.family_id, user.id)))
    )


def _require_correctable(pair: Pair) -> None:
    """Apply every restriction of the pair except the family's own report."""
    visibility = pair.shared_visibility
    if visibility == "hidden":
        visibility = (
            "unavailable" if pair.reverse_visibility == "hidden" else pair.reverse_visibility
        )
    require_visible(visibility, pair.other_user.id)


def _get_or_add_entry(locked: LockedEntry, kind: GuideEntryKind) -> GuideEntry:
    hire = locked.hire
    if entry := db.session.get(GuideEntry, locked.entry_id):
        if (entry.hire_id, entry.kind) != (hire.id, kind):
            raise ConflictError("id_in_use", f"entry_id={entry.id} belongs to another entry")
        return entry

    entry_count = db.session.execute(
        select(func.count()).where(GuideEntry.hire_id == hire.id)
    ).scalar_one()
    if entry_count >= MAX_ENTRY_COUNT:
        raise ConflictError("guide_full", f"the guide has MAX_ENTRY_COUNT={MAX_ENTRY_COUNT}")
    entry = GuideEntry(
        id=locked.entry_id, hire_id=hire.id, family_id=hire.family_id, kind=kind, allergies=""
    )
    db.session.add(entry)
    return entry


def _has_recent_notification(hire: Hire) -> bool:
    condition = exists().where(
        Notification.user_id == hire.helper_id,
        Notification.actor_id == hire.family_id,
        Notification.kind == "guide_updated",
        Notification.created_at > get_current_time() - NOTIFICATION_INTERVAL,
        ~Notification.is_read,
    )
    return db.session.execute(select(condition)).scalar_one()


def _is_translated(entry: GuideEntryResponse, language: Language) -> bool:
    texts = [
        (entry.allergies, entry.allergies_translations),
        (entry.text, entry.text_translations),
    ]
    return all(language in translations for text, translations in texts if text)


def _serialize_guide(entries: Sequence[GuideEntry]) -> GuideResponse:
    return GuideResponse(entries=[_serialize_entry(entry) for entry in entries])


def _serialize_entry(entry: GuideEntry) -> GuideEntryResponse:
    response = GuideEntryResponse.model_validate(entry)
    response.age_years = get_age_years(entry)
    return response


def _serialize_partial_guide(entries: Sequence[GuideEntry]) -> GuideResponse:
    withheld_values: dict[str, object] = {
        "birth_month": None,
        "age_years": None,
        "text": "",
        "text_translations": {},
    }
    emergency_entries = [
        entry if entry.kind == "contact" else entry.model_copy(update=withheld_values)
        for entry in _serialize_guide(entries).entries
        if entry.kind == "contact" or entry.allergies
    ]
    return GuideResponse(entries=emergency_entries, is_partial=True)
