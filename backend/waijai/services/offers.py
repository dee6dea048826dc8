"""Offers and counter-offers. Each version is a row, so an offer id names one version."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from waijai.enums import NotificationKind, OfferStatus
from waijai.errors import ConflictError, ForbiddenError, NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.offer import Offer
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.offers import OfferInput, OfferPage, OfferResponse, OfferUpdatedEvent
from waijai.services.chat_access import lock_pair_chat, lock_writable_chat
from waijai.services.notifications import create_notification
from waijai.services.pagination import fetch_page
from waijai.services.timeline import append_message
from waijai.services.visibility import publish_pair_event

REFUSAL_NOTIFICATIONS: dict[OfferStatus, NotificationKind] = {
    "declined": "offer_declined",
    "withdrawn": "offer_withdrawn",
}


@dataclass(frozen=True)
class LockedOffer:
    """An offer that was read after its chat's row was locked."""

    chat: Chat
    offer: Offer


def lock_received_offer(user: User, offer_id: UUID) -> LockedOffer:
    locked = _lock_offer(user, offer_id)
    if locked.offer.from_id == user.id:
        raise ForbiddenError("forbidden", f"only the recipient may answer offer_id={offer_id}")
    return locked


def lock_sent_offer(user: User, offer_id: UUID) -> LockedOffer:
    locked = _lock_offer(user, offer_id)
    if locked.offer.from_id != user.id:
        raise ForbiddenError("forbidden", f"only the sender may withdraw offer_id={offer_id}")
    return locked


def fetch_offer_page(query: PageQuery, *conditions: ColumnElement[bool]) -> OfferPage:
    """Return offers of one chat, newest first."""
    rows, next_cursor = fetch_page(select(Offer).where(*conditions), [Offer.version], query)
    items = [OfferResponse.model_validate(row.Offer) for row in rows]
    return OfferPage(items=items, next_cursor=next_cursor)


def list_offers(chat: Chat, query: PageQuery) -> OfferPage:
    return fetch_offer_page(query, Offer.chat_id == chat.id)


def send_offer(user: User, chat: Chat, offer_input: OfferInput) -> OfferResponse:
    if stored_offer := _find_retried_offer(user, chat, offer_input.id):
        return OfferResponse.model_validate(stored_offer)

    active_hire_id = db.session.scalar(
        select(Hire.id).filter_by(
            family_id=chat.family_id, helper_id=chat.helper_id, status="active"
        )
    )
    if active_hire_id is not None:
        raise ConflictError("hire_already_active", f"hire_id={active_hire_id} is active")
    latest_offer = _find_latest_offer(chat)
    if latest_offer is not None and latest_offer.status == "sent":
        raise _build_conflict("offer_already_open", latest_offer)

    version = latest_offer.version + 1 if latest_offer else 1
    return _store_offer(user, chat, Offer(**dict(offer_input), version=version))


def send_counter_offer(user: User, locked: LockedOffer, offer_input: OfferInput) -> OfferResponse:
    chat, countered_offer = locked.chat, locked.offer
    if stored_offer := _find_retried_offer(user, chat, offer_input.id):
        return OfferResponse.model_validate(stored_offer)

    require_open_offer(locked)
    countered_offer.status = "countered"
    # The index of one open offer per chat needs this update before the insert.
    db.session.flush()
    _publish_offer(chat, user.id, countered_offer)
    counter_offer = Offer(
        **dict(offer_input), version=countered_offer.version + 1, countered_offer=countered_offer
    )
    return _store_offer(user, chat, counter_offer)


def refuse_offer(
    user: User, locked: LockedOffer, status: Literal["declined", "withdrawn"]
) -> OfferResponse:
    chat, offer = locked.chat, locked.offer
    if offer.status != status:
        require_open_offer(locked)
        close_offer(chat, offer, user.id, status)
        _notify_other_member(chat, user.id, REFUSAL_NOTIFICATIONS[status])
    db.session.commit()
    return OfferResponse.model_validate(offer)


def withdraw_open_offer(chat: Chat, actor_id: UUID) -> None:
    """Withdraw the open offer, whoever sent it. The caller holds the chat's lock and commits."""
    offer = _find_latest_offer(chat)
    if offer is not None and offer.status == "sent":
        close_offer(chat, offer, actor_id, "withdrawn")


def withdraw_user_offers(user_id: UUID) -> None:
    """Withdraw the open offer in each of the user's chats. The caller commits."""
    chats = db.session.scalars(
        select(Chat)
        .join(Offer, Offer.chat_id == Chat.id)
        .where(or_(Chat.family_id == user_id, Chat.helper_id == user_id), Offer.status == "sent")
        .order_by(Chat.id)
    ).all()
    for chat in chats:
        lock_pair_chat(chat.family_id, chat.helper_id)
        withdraw_open_offer(chat, user_id)


def require_open_offer(locked: LockedOffer) -> None:
    if locked.offer.status != "sent":
        raise _build_conflict("offer_not_open", _find_latest_offer(locked.chat) or locked.offer)


def close_offer(chat: Chat, offer: Offer, actor_id: UUID, status: OfferStatus) -> None:
    offer.status = status
    append_message(chat, Message(sender_id=actor_id, kind="offer_answer", offer=offer))
    _publish_offer(chat, actor_id, offer)


def _lock_offer(user: User, offer_id: UUID) -> LockedOffer:
    chat_id = db.session.scalar(select(Offer.chat_id).filter_by(id=offer_id))
    if chat_id is None:
        raise NotFoundError(f"offer_id={offer_id} does not exist")
    chat = lock_writable_chat(user, chat_id)
    return LockedOffer(chat, db.session.get_one(Offer, offer_id))


def _find_retried_offer(user: User, chat: Chat, offer_id: UUID) -> Offer | None:
    offer = db.session.get(Offer, offer_id)
    if offer is not None and (offer.chat_id, offer.from_id) != (chat.id, user.id):
        raise ConflictError("id_in_use", f"id={offer_id} belongs to another offer")
    return offer


def _find_latest_offer(chat: Chat) -> Offer | None:
    return db.session.scalar(
        select(Offer)
        .filter_by(chat_id=chat.id)
        .order_by(Offer.version.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )


def _store_offer(sender: User, chat: Chat, offer: Offer) -> OfferResponse:
    offer.chat_id = chat.id
    offer.from_id = sender.id
    db.session.add(offer)
    append_message(chat, Message(sender_id=sender.id, kind="offer", offer=offer))
    _publish_offer(chat, sender.id, offer)
    _notify_other_member(chat, sender.id, "offer_received")
    db.session.commit()
    return OfferResponse.model_validate(offer)


def _publish_offer(chat: Chat, actor_id: UUID, offer: Offer) -> None:
    event = OfferUpdatedEvent(offer=OfferResponse.model_validate(offer))
    publish_pair_event(actor_id, chat.get_other_user_id(actor_id), event)


def _notify_other_member(chat: Chat, actor_id: UUID, kind: NotificationKind) -> None:
    create_notification(
        chat.get_other_user_id(actor_id), kind, actor_id=actor_id, data={"chatId": str(chat.id)}
    )


def _build_conflict(code: str, current_offer: Offer) -> ConflictError:
    return ConflictError(
        code,
        f"the current offer has version={current_offer.version} status={current_offer.status}",
        {"currentOffer": OfferResponse.model_validate(current_offer).model_dump(mode="json")},
    )
