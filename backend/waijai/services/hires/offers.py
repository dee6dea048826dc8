"""Offers and counter-offers. Each version is a row, so an offer id names one version."""

from dataclasses import dataclass
from datetime import time
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from waijai.employment.rates import compute_default_extra_hour_rate
from waijai.enums import NotificationKind, OfferStatus
from waijai.errors import ConflictError, ForbiddenError, InvalidInputError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.offer import Offer
from waijai.models.user import User
from waijai.schemas.offers import OfferInput, OfferResponse, OfferUpdatedEvent
from waijai.services.access.chat_access import (
    PairLock,
    lock_user_pairs,
    require_writable,
)
from waijai.services.access.pairs import Pair, publish_pair_event
from waijai.services.chat.timeline import append_message
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.common.statements import AnyRow
from waijai.services.hires.hire_terms import require_changeable_date
from waijai.services.notifications.notifications import NewNotification, build_member_notification
from waijai.transactions import transaction

# The limit applies to each member of each chat. Counter-offers count too.
OFFER_RATE_LIMIT = "20/day"
NOTIFICATION_KINDS: dict[OfferStatus, NotificationKind] = {
    "declined": "offer_declined",
    "withdrawn": "offer_withdrawn",
}

OFFER_LOCK = PairLock(
    select(Offer).where(Offer.id == bindparam("offer_id"), Chat.id == Offer.chat_id)
)
LATEST_OFFER = (
    select(Offer)
    .filter_by(chat_id=bindparam("chat_id"))
    .order_by(Offer.version.desc())
    .limit(1)
    .execution_options(populate_existing=True)
)
# What a new offer depends on. The records themselves are loaded only for a retry or new terms.
NEGOTIATION_STATEMENT = select(
    exists().where(Offer.id == bindparam("offer_id")).label("is_retry"),
    LATEST_OFFER.with_only_columns(Offer.version).scalar_subquery().label("latest_version"),
    LATEST_OFFER.with_only_columns(Offer.status).scalar_subquery().label("latest_status"),
    select(Hire.id)
    .filter_by(chat_id=bindparam("chat_id"), status="active")
    .scalar_subquery()
    .label("active_hire_id"),
)


@dataclass(frozen=True)
class LockedOffer:
    """An offer that was read after its chat's row was locked."""

    pair: Pair
    offer: Offer


def lock_received_offer(user: User, offer_id: UUID) -> LockedOffer:
    locked = _lock_offer(user, offer_id)
    if locked.offer.from_id == user.id:
        raise ForbiddenError("forbidden", f"only the recipient may answer offer_id={offer_id}")
    return locked


def lock_sent_offer(user: User, offer_id: UUID) -> LockedOffer:
    locked = _lock_offer(user, offer_id)
    if locked.offer.from_id != user.id:
        raise ForbiddenError("forbidden", f"only the sender may change offer_id={offer_id}")
    return locked


@transaction()
def send_offer(pair: Pair, offer_input: OfferInput) -> OfferResponse:
    """Open a negotiation: of a hire by the family, or of its new terms by either member."""
    chat, negotiation = pair.chat, _read_negotiation(pair, offer_input)
    if negotiation.is_retry:
        return _serialize_retried_offer(pair, offer_input)

    if pair.actor.role == "helper" and negotiation.active_hire_id is None:
        raise ForbiddenError("forbidden", f"the family sends the first offer of chat_id={chat.id}")
    if negotiation.latest_status == "sent":
        raise _build_conflict("offer_already_open", chat)
    return _store_offer(pair, _build_offer(negotiation, offer_input))


@transaction()
def send_counter_offer(locked: LockedOffer, offer_input: OfferInput) -> OfferResponse:
    """Replace the open offer with a new version, from its recipient or from its sender."""
    pair, countered_offer = locked.pair, locked.offer
    negotiation = _read_negotiation(pair, offer_input)
    if negotiation.is_retry:
        return _serialize_retried_offer(pair, offer_input)

    require_open_offer(locked)
    counter_offer = _build_offer(negotiation, offer_input)
    countered_offer.status = (
        "withdrawn" if countered_offer.from_id == pair.actor.id else "countered"
    )
    # The index of one open offer per chat needs this update before the insert.
    db.session.flush()
    _publish_offer(pair, countered_offer)
    counter_offer.countered_offer = countered_offer
    return _store_offer(pair, counter_offer)


@transaction()
def close_offer(locked: LockedOffer, status: Literal["declined", "withdrawn"]) -> OfferResponse:
    pair, offer = locked.pair, locked.offer
    if offer.status != status:
        require_open_offer(locked)
        notification = _build_notification(pair, NOTIFICATION_KINDS[status])
        record_offer_answer(pair, offer, status, notification)
    return OfferResponse.model_validate(offer)


def withdraw_open_offer(pair: Pair) -> None:
    """Withdraw the open offer, whoever sent it. The caller holds the chat's lock."""
    offer = db.session.scalar(LATEST_OFFER, {"chat_id": pair.chat.id})
    if offer is not None and offer.status == "sent":
        record_offer_answer(pair, offer, "withdrawn", is_automatic=True)


def withdraw_user_offers(user_id: UUID) -> None:
    """Withdraw the open offer in each of the user's chats."""
    for pair in lock_user_pairs(user_id, Offer.chat_id == Chat.id, Offer.status == "sent"):
        withdraw_open_offer(pair)


def require_open_offer(locked: LockedOffer) -> None:
    if locked.offer.status != "sent":
        raise _build_conflict("offer_not_open", locked.pair.chat)


def record_offer_answer(
    pair: Pair,
    offer: Offer,
    status: OfferStatus,
    notification: NewNotification | None = None,
    *,
    is_automatic: bool = False,
) -> None:
    offer.status = status
    message = Message(kind="offer_answer", offer=offer, is_automatic=is_automatic)
    append_message(pair, message, notification)
    _publish_offer(pair, offer)


def _lock_offer(user: User, offer_id: UUID) -> LockedOffer:
    pair, row = OFFER_LOCK.acquire(user, offer_id=offer_id)
    require_writable(pair)
    return LockedOffer(pair, row.Offer)


def _read_negotiation(pair: Pair, offer_input: OfferInput) -> AnyRow:
    parameters = {"chat_id": pair.chat.id, "offer_id": offer_input.id}
    return db.session.execute(NEGOTIATION_STATEMENT, parameters).one()


def _serialize_retried_offer(pair: Pair, offer_input: OfferInput) -> OfferResponse:
    offer = db.session.get_one(Offer, offer_input.id)
    scope = {"chat_id": pair.chat.id, "from_id": pair.actor.id}
    require_identical_retry(offer.id, offer, scope, _build_column_values(offer_input))
    return OfferResponse.model_validate(offer)


def _build_column_values(offer_input: OfferInput) -> dict[str, Any]:
    values = dict(offer_input)
    if offer_input.weekdays is None:
        return values | {"start_time": None, "extra_hour_rate_thb": None}
    weekdays = sorted(set(offer_input.weekdays))
    if len(weekdays) != offer_input.days_per_week:
        message = f"weekdays={weekdays} are not days_per_week={offer_input.days_per_week} days"
        raise InvalidInputError("invalid_input", message, {"weekdays": [message]})
    if offer_input.start_time is None:
        message = "weekdays require start_time"
        raise InvalidInputError("invalid_input", message, {"startTime": ["required"]})
    default_rate_thb = compute_default_extra_hour_rate(
        offer_input.salary_thb, offer_input.days_per_week, offer_input.hours_per_day
    )
    return values | {
        "weekdays": weekdays,
        "start_time": time.fromisoformat(offer_input.start_time),
        "extra_hour_rate_thb": offer_input.extra_hour_rate_thb or default_rate_thb,
    }


def _build_offer(negotiation: AnyRow, offer_input: OfferInput) -> Offer:
    is_terms_change = negotiation.active_hire_id is not None
    if is_terms_change:
        hire = db.session.get_one(Hire, negotiation.active_hire_id)
        if offer_input.weekdays is None:
            message = f"new terms of hire_id={hire.id} require weekdays"
            raise InvalidInputError("invalid_input", message, {"weekdays": ["required"]})
        require_changeable_date(hire, offer_input.start_date)
    values = _build_column_values(offer_input)
    version = (negotiation.latest_version or 0) + 1
    return Offer(**values, version=version, is_terms_change=is_terms_change)


def _store_offer(pair: Pair, offer: Offer) -> OfferResponse:
    identifiers = ("offers", str(pair.chat.id), str(pair.actor.id))
    consume_rate_limit(OFFER_RATE_LIMIT, *identifiers, error_code="daily_offer_limit")
    offer.chat_id = pair.chat.id
    offer.from_id = pair.actor.id
    db.session.add(offer)
    append_message(
        pair, Message(kind="offer", offer=offer), _build_notification(pair, "offer_received")
    )
    return _publish_offer(pair, offer)


def _build_notification(pair: Pair, kind: NotificationKind) -> NewNotification | None:
    return build_member_notification(pair, kind, {"chatId": str(pair.chat.id)})


def _publish_offer(pair: Pair, offer: Offer) -> OfferResponse:
    response = OfferResponse.model_validate(offer)
    publish_pair_event(pair, OfferUpdatedEvent(offer=response))
    return response


def _build_conflict(code: str, chat: Chat) -> ConflictError:
    current_offer = db.session.scalars(LATEST_OFFER, {"chat_id": chat.id}).one()
    return ConflictError(
        code,
        f"the current offer has version={current_offer.version} status={current_offer.status}",
        {"currentOffer": OfferResponse.model_validate(current_offer).model_dump(mode="json")},
    )
