"""Accepting an offer starts a hire, or adds new terms to the pair's active one."""

from sqlalchemy import select

from waijai.clock import get_current_time
from waijai.employment.dates import DateRange
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.offer import Offer
from waijai.schemas.hires import HireResponse
from waijai.services.access.pairs import Pair
from waijai.services.hires.earnings_changes import record_earnings_change
from waijai.services.hires.hire_terms import append_terms, find_active_hire, require_changeable_date
from waijai.services.hires.hires import notify_of_hire_change, serialize_pair_hire
from waijai.services.hires.interviews import close_interview_after_hire
from waijai.services.hires.offers import LockedOffer, record_offer_answer, require_open_offer
from waijai.transactions import transaction


@transaction()
def accept_offer(locked: LockedOffer) -> HireResponse:
    """A repeated acceptance returns the hire of the first one."""
    pair, offer = locked.pair, locked.offer
    if offer.status == "accepted":
        statement = select(Hire).join(HireTerms).where(HireTerms.offer_id == offer.id)
        return serialize_pair_hire(pair, db.session.scalars(statement).one())

    require_open_offer(locked)
    # The end of a hire withdraws its open proposal, so none can start a new hire here.
    if hire := find_active_hire(pair.chat.id):
        _change_terms(pair, hire, offer)
    else:
        hire = _start_hire(pair, offer)
    record_offer_answer(pair, offer, "accepted")
    if offer.notes:
        enqueue_job("translate_agreement", str(hire.id))
    return serialize_pair_hire(pair, hire)


def _start_hire(pair: Pair, offer: Offer) -> Hire:
    chat = pair.chat
    hire = Hire(chat_id=chat.id, family_id=chat.family_id, helper_id=chat.helper_id, offer=offer)
    db.session.add(hire)
    db.session.flush()
    append_terms(hire, offer, hire.started_at)
    close_interview_after_hire(pair)
    notify_of_hire_change(pair, hire, "hire_started")
    return hire


def _change_terms(pair: Pair, hire: Hire, offer: Offer) -> None:
    # A payment or a notice may have followed the proposal.
    require_changeable_date(hire, offer.start_date)
    append_terms(hire, offer, get_current_time())
    record_earnings_change(hire, DateRange(offer.start_date, offer.start_date))
    notify_of_hire_change(pair, hire, "terms_accepted")
