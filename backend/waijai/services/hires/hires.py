"""Hires: their lists, their locks and their end."""

from dataclasses import dataclass
from datetime import datetime, time
from typing import Literal
from uuid import UUID

from sqlalchemy import Boolean, bindparam, case, or_, select, type_coerce
from sqlalchemy.orm import lazyload

from waijai.clock import BANGKOK_TIME_ZONE, get_bangkok_date, get_current_time
from waijai.employment.dates import suggest_last_working_day
from waijai.errors import NotFoundError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.blocks import Visibility
from waijai.schemas.hires import HirePage, HireResponse, HireUpdatedEvent, NoticeResponse
from waijai.schemas.offers import OfferResponse
from waijai.schemas.user_summaries import UserSummary
from waijai.services.access.chat_access import (
    PairLock,
    lock_chat,
    require_shared_writable,
)
from waijai.services.access.pairs import Pair, load_pair
from waijai.services.access.visibility import (
    build_hidden_condition,
    build_visibility,
    combine_visibilities,
    get_visibility,
)
from waijai.services.accounts.user_summaries import load_user_summaries, load_user_summary
from waijai.services.chat.timeline import append_message
from waijai.services.common.pagination import Pager
from waijai.services.hires.hire_terms import AcceptedOffers, load_accepted_offers
from waijai.services.hires.offers import (
    withdraw_open_offer,
)
from waijai.services.hires.pay_ledger import refresh_paid_months
from waijai.services.notifications.notifications import notify_other_member
from waijai.transactions import transaction

IS_ACTIVE = type_coerce(Hire.status == "active", Boolean)
HIRE_LOCK = PairLock(
    select(Hire)
    .where(Hire.id == bindparam("hire_id"), Chat.id == Hire.chat_id)
    .options(lazyload(Hire.offer))
)

USER_ID = bindparam("user_id", type_=User.id.type)
OTHER_USER_ID = case((Hire.family_id == USER_ID, Hire.helper_id), else_=Hire.family_id)
VISIBILITY = build_visibility(USER_ID, User)
HIRE_PAGER = Pager(
    select(
        Hire,
        User.id.label("other_id"),
        VISIBILITY.label("visibility"),
        build_hidden_condition(User.id, USER_ID).label("is_reported"),
    )
    .join(User, User.id == OTHER_USER_ID)
    .where(Hire.build_member_condition(USER_ID), or_(IS_ACTIVE, VISIBILITY != "hidden")),
    [IS_ACTIVE, Hire.started_at, Hire.id],
)


@dataclass(frozen=True)
class LockedHire:
    """A hire that was read after the row of its pair's chat was locked."""

    pair: Pair
    hire: Hire


def get_party_hire(user: User, hire_id: UUID) -> Hire:
    """Return the user's hire, whatever the pair's visibility."""
    hire = db.session.get(Hire, hire_id)
    if hire is None or not hire.has_member(user.id):
        raise NotFoundError(f"hire_id={hire_id} does not exist")
    return hire


def get_member_hire(user: User, hire_id: UUID) -> Hire:
    """Return the user's hire. A report hides an ended hire; an active one stays, to be ended."""
    hire = get_party_hire(user, hire_id)
    other_id = hire.get_other_user_id(user.id)
    if hire.status == "ended" and get_visibility(user.id, other_id) == "hidden":
        raise NotFoundError(f"hire_id={hire_id} is hidden by a report")
    return hire


def lock_member_hire(user: User, hire_id: UUID) -> LockedHire:
    pair, row = HIRE_LOCK.acquire(user, hire_id=hire_id)
    return LockedHire(pair, row.Hire)


def lock_writable_hire(user: User, hire_id: UUID) -> LockedHire:
    locked = lock_member_hire(user, hire_id)
    require_shared_writable(locked.pair)
    return locked


def list_hires(user: User, query: PageQuery) -> HirePage:
    """Return active hires before ended ones, each group newest first."""
    rows, next_cursor = HIRE_PAGER.fetch_page(query, {"user_id": user.id})
    summaries = load_user_summaries((row.other_id for row in rows), viewer_id=user.id)
    offers = load_accepted_offers([row.Hire for row in rows])
    items = [
        _serialize_hire(
            row.Hire,
            offers[row.Hire.id],
            summaries[row.other_id],
            combine_visibilities(row.visibility, is_reported=row.is_reported),
        )
        for row in rows
    ]
    return HirePage(items=items, next_cursor=next_cursor)


@transaction()
def end_member_hire(user: User, hire: Hire) -> HireResponse:
    """End the hire, whatever the entitlement and despite a block or a report."""
    pair = load_pair(lock_chat(hire.chat_id), user.id)
    end_hire(pair, hire)
    return serialize_pair_hire(pair, hire)


def end_user_hires(user_id: UUID) -> None:
    """End each active hire of the user."""
    statement = select(Hire).where(Hire.build_member_condition(user_id), IS_ACTIVE)
    for hire in db.session.scalars(statement.order_by(Hire.id)).all():
        end_hire(load_pair(lock_chat(hire.chat_id), user_id), hire)


def publish_hire_updates(*member_ids: UUID) -> None:
    """Make both apps refetch each active hire of all `member_ids`, which froze or unfroze."""
    conditions = map(Hire.build_member_condition, member_ids)
    for hire in db.session.scalars(select(Hire).where(IS_ACTIVE, *conditions)):
        publish_hire(hire)


def end_hire(pair: Pair, hire: Hire) -> None:
    # `hire` was read before the chat's lock, so the other member may have ended it since.
    db.session.refresh(hire, ["status", "ended_at", "last_working_day"])
    if hire.status == "ended":
        return
    hire.status = "ended"
    hire.ended_at = get_current_time()
    today = get_bangkok_date(hire.ended_at)
    if hire.last_working_day is not None:
        hire.last_working_day = min(hire.last_working_day, today)
        day_end = datetime.combine(hire.last_working_day, time.max, BANGKOK_TIME_ZONE)
        hire.ended_at = min(hire.ended_at, day_end)
    refresh_paid_months(hire, today)
    withdraw_open_offer(pair)
    append_message(pair, Message(kind="hire_ended", offer=hire.offer))
    notify_of_hire_change(pair, hire, "hire_ended")


def notify_of_hire_change(
    pair: Pair, hire: Hire, kind: Literal["hire_started", "terms_accepted", "hire_ended"]
) -> None:
    publish_hire(hire)
    notify_other_member(pair, kind, {"hireId": str(hire.id), "chatId": str(pair.chat.id)})


def publish_hire(hire: Hire) -> None:
    # Sent despite a block or a report: the helper's phone must cancel its reminders.
    event = HireUpdatedEvent(hire_id=hire.id, status=hire.status)
    publish_event([hire.family_id, hire.helper_id], event)


def serialize_pair_hire(pair: Pair, hire: Hire) -> HireResponse:
    summary = load_user_summary(pair.other_user.id, viewer_id=pair.actor.id)
    return _serialize_hire(
        hire, load_accepted_offers([hire])[hire.id], summary, pair.shared_visibility
    )


def _serialize_hire(
    hire: Hire, offers: AcceptedOffers, other_user: UserSummary, visibility: Visibility
) -> HireResponse:
    return HireResponse(
        id=hire.id,
        status=hire.status,
        offer=OfferResponse.model_validate(hire.offer),
        terms=offers.current,
        upcoming_terms=offers.upcoming,
        other_user=other_user,
        visibility=visibility,
        started_at=hire.started_at,
        ended_at=hire.ended_at,
        notice=_serialize_notice(hire),
        suggested_last_working_day=suggest_last_working_day(get_bangkok_date()),
    )


def _serialize_notice(hire: Hire) -> NoticeResponse | None:
    if hire.notice_given_by is None:
        return None
    return NoticeResponse(
        last_working_day=hire.last_working_day,
        given_by=hire.notice_given_by,
        given_at=hire.notice_given_at,
    )
