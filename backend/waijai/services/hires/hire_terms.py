"""The append-only terms of a hire."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from waijai.clock import get_bangkok_date
from waijai.errors import InvalidInputError
from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.offer import Offer
from waijai.models.user import User
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.hires.pay_ledger import find_first_unpaid_date

LATEST_TERMS_STATEMENT = (
    select(HireTerms)
    .where(HireTerms.hire_id == bindparam("hire_id"))
    .order_by(HireTerms.accepted_at.desc())
    .limit(1)
)
ACCEPTED_OFFERS_STATEMENT = (
    select(HireTerms.hire_id, Offer)
    .join(Offer, Offer.id == HireTerms.offer_id)
    .where(HireTerms.hire_id == any_(bindparam("hire_ids")))
    .order_by(Offer.version)
)


@dataclass(frozen=True)
class AcceptedOffers:
    # It applies today, applied at the hire's end, or is the first to apply.
    current: Offer
    # The last one accepted, if it takes effect later.
    upcoming: Offer | None


def find_active_hire(chat_id: UUID) -> Hire | None:
    return db.session.scalar(select(Hire).filter_by(chat_id=chat_id, status="active"))


def require_changeable_date(hire: Hire, effective_date: date) -> None:
    """New terms start inside the hire and after its last paid month."""
    if not hire.offer.start_date <= effective_date <= (hire.last_working_day or date.max):
        message = f"start_date={effective_date} is outside hire_id={hire.id}"
        raise InvalidInputError("terms_outside_hire", message, {"startDate": [message]})
    first_unpaid_date = find_first_unpaid_date(hire.id)
    if first_unpaid_date is not None and effective_date < first_unpaid_date:
        message = f"start_date={effective_date} precedes first_unpaid_date={first_unpaid_date}"
        raise InvalidInputError("terms_in_paid_month", message, {"startDate": [message]})


def append_terms(hire: Hire, offer: Offer, accepted_at: datetime) -> None:
    """Copy the accepted `offer` and both parties' current names."""
    summaries = load_user_summaries([hire.family_id, hire.helper_id])
    db.session.add(
        HireTerms(
            hire_id=hire.id,
            offer_id=offer.id,
            accepted_at=accepted_at,
            effective_date=offer.start_date,
            salary_thb=offer.salary_thb,
            days_per_week=offer.days_per_week,
            hours_per_day=offer.hours_per_day,
            weekdays=offer.weekdays,
            start_time=offer.start_time,
            extra_hour_rate_thb=offer.extra_hour_rate_thb,
            live_in=offer.live_in,
            notes=offer.notes,
            notes_translations=dict(offer.notes_translations),
            family_name=summaries[hire.family_id].display_name,
            helper_name=summaries[hire.helper_id].display_name,
            family_lang=db.session.get_one(User, hire.family_id).ui_lang,
            helper_lang=db.session.get_one(User, hire.helper_id).ui_lang,
        )
    )


def get_latest_terms(hire_id: UUID) -> HireTerms:
    return db.session.scalars(LATEST_TERMS_STATEMENT, {"hire_id": hire_id}).one()


def load_accepted_offers(hires: Sequence[Hire]) -> dict[UUID, AcceptedOffers]:
    parameters = {"hire_ids": [hire.id for hire in hires]}
    offers_by_hire: dict[UUID, list[Offer]] = defaultdict(list)
    for hire_id, offer in db.session.execute(ACCEPTED_OFFERS_STATEMENT, parameters):
        offers_by_hire[hire_id].append(offer)
    return {hire.id: _select_offers(hire, offers_by_hire[hire.id]) for hire in hires}


def _select_offers(hire: Hire, offers: Sequence[Offer]) -> AcceptedOffers:
    day = max(get_bangkok_date(hire.ended_at), hire.offer.start_date)
    current = next(offer for offer in reversed(offers) if offer.start_date <= day)
    is_change_ahead = hire.status == "active" and current is not offers[-1]
    return AcceptedOffers(current, offers[-1] if is_change_ahead else None)
