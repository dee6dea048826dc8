"""The append-only terms of a hire."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.offer import Offer
from waijai.models.user import User
from waijai.services.accounts.user_summaries import load_user_summaries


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
    statement = select(HireTerms).filter_by(hire_id=hire_id)
    return db.session.scalars(statement.order_by(HireTerms.accepted_at.desc()).limit(1)).one()
