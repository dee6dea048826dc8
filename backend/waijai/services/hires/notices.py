"""Notice of a hire's last working day. Like ending the hire, it needs no entitlement or contact."""

from datetime import date, timedelta

from sqlalchemy import select

from waijai.clock import get_bangkok_date, get_current_time
from waijai.employment.dates import DateRange
from waijai.enums import NotificationKind
from waijai.errors import ConflictError, ForbiddenError, InvalidInputError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.schemas.hires import HireResponse
from waijai.services.access.chat_access import lock_chat
from waijai.services.access.pairs import load_pair
from waijai.services.hires.earnings_changes import record_earnings_change
from waijai.services.hires.hires import LockedHire, end_hire, serialize_pair_hire
from waijai.services.notifications.notifications import notify_other_member
from waijai.transactions import transaction

MAX_NOTICE_PERIOD = timedelta(days=365)


@transaction()
def give_notice(locked: LockedHire, last_working_day: date) -> HireResponse:
    pair, hire = locked.pair, locked.hire
    if (hire.notice_given_by, hire.last_working_day) == (pair.actor.id, last_working_day):
        return serialize_pair_hire(pair, hire)
    today = get_bangkok_date()
    if not today <= last_working_day <= today + MAX_NOTICE_PERIOD:
        raise InvalidInputError(
            "invalid_input",
            f"last_working_day={last_working_day} is not within a year from {today}",
            {"lastWorkingDay": ["out of range"]},
        )
    _require_active(hire)
    if hire.last_working_day is not None:
        raise ConflictError("notice_exists", f"hire_id={hire.id} is already under notice")
    hire.last_working_day = last_working_day
    hire.notice_given_by, hire.notice_given_at = pair.actor.id, get_current_time()
    return _announce_change(locked, "notice_given", last_working_day)


@transaction()
def withdraw_notice(locked: LockedHire) -> HireResponse:
    pair, hire = locked.pair, locked.hire
    if (last_working_day := hire.last_working_day) is None:
        return serialize_pair_hire(pair, hire)
    if hire.notice_given_by != pair.actor.id:
        raise ForbiddenError("not_notice_giver", f"user_id={pair.actor.id} did not give the notice")
    _require_active(hire)
    if get_bangkok_date() >= last_working_day:
        raise ConflictError("notice_final", f"last_working_day={last_working_day} has been reached")
    hire.last_working_day = hire.notice_given_by = hire.notice_given_at = None
    return _announce_change(locked, "notice_withdrawn", last_working_day)


def end_hires_past_notice() -> None:
    statement = select(Hire).where(
        Hire.status == "active", Hire.last_working_day < get_bangkok_date()
    )
    for hire in db.session.scalars(statement).all():
        with transaction():
            chat = lock_chat(hire.chat_id)
            db.session.refresh(hire)
            if hire.notice_given_by is not None:
                end_hire(load_pair(chat, hire.notice_given_by), hire)


def _require_active(hire: Hire) -> None:
    if hire.status == "ended":
        raise ConflictError("hire_ended", f"hire_id={hire.id} has ended")


def _announce_change(
    locked: LockedHire, kind: NotificationKind, last_working_day: date
) -> HireResponse:
    pair, hire = locked.pair, locked.hire
    record_earnings_change(hire, DateRange(last_working_day, last_working_day))
    data = {"hireId": str(hire.id), "date": last_working_day.isoformat()}
    notify_other_member(pair, kind, data)
    return serialize_pair_hire(pair, hire)
