"""The offers of a chat or a hire, newest first."""

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import aliased

from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.offer import Offer
from waijai.schemas.base import PageQuery
from waijai.schemas.offers import OfferPage
from waijai.services.common.pagination import Pager

AcceptedOffer, OpeningOffer = aliased(Offer), aliased(Offer)
OPENING_VERSION = (
    select(func.max(OpeningOffer.version))
    .where(
        OpeningOffer.chat_id == bindparam("chat_id"),
        OpeningOffer.version <= AcceptedOffer.version,
        OpeningOffer.countered_offer_id.is_(None),
    )
    .correlate(AcceptedOffer)
)
IS_IN_ACCEPTED_CHAIN = exists().where(
    HireTerms.hire_id == bindparam("hire_id"),
    HireTerms.offer_id == AcceptedOffer.id,
    Offer.version.between(OPENING_VERSION.scalar_subquery(), AcceptedOffer.version),
)
CHAT_OFFERS = select(Offer).where(Offer.chat_id == bindparam("chat_id"))
CHAT_OFFER_PAGER = Pager(CHAT_OFFERS, [Offer.version])
NEGOTIATION_PAGER = Pager(CHAT_OFFERS.where(IS_IN_ACCEPTED_CHAIN), [Offer.version])


def list_offers(chat: Chat, query: PageQuery) -> OfferPage:
    rows, next_cursor = CHAT_OFFER_PAGER.fetch_page(query, {"chat_id": chat.id})
    return OfferPage(items=[row.Offer for row in rows], next_cursor=next_cursor)


def list_negotiation(hire: Hire, query: PageQuery) -> OfferPage:
    """Return the offer of each version of the terms, and the chain of offers that it countered."""
    parameters = {"chat_id": hire.chat_id, "hire_id": hire.id}
    rows, next_cursor = NEGOTIATION_PAGER.fetch_page(query, parameters)
    return OfferPage(items=[row.Offer for row in rows], next_cursor=next_cursor)
