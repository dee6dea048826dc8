"""The working hours of a date, which the pure schedule does not hold."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from waijai.extensions import db
from waijai.models.hire_terms import HireTerms

APPLICABLE_TERMS_STATEMENT = (
    select(HireTerms)
    .where(HireTerms.hire_id == bindparam("hire_id"), HireTerms.effective_date <= bindparam("day"))
    .where(HireTerms.weekdays.is_not(None))
    .order_by(HireTerms.accepted_at.desc())
    .limit(1)
)


def get_applicable_terms(hire_id: UUID, day: date) -> HireTerms:
    """Return the last accepted terms with weekdays that apply on `day`, a date of the calendar."""
    return db.session.scalars(APPLICABLE_TERMS_STATEMENT, {"hire_id": hire_id, "day": day}).one()
