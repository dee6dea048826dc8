"""The hires that a helper completed on Waijai, as her profile lists them."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select

from waijai.clock import get_bangkok_date
from waijai.extensions import db
from waijai.models.hire import MIN_WORK_DURATION, Hire
from waijai.models.reference import Reference
from waijai.models.user import User
from waijai.schemas.helper_cards import CompletedHire
from waijai.services.access.published_references import IS_PUBLISHED, IS_SUSPENDED

MAX_COMPLETED_HIRE_COUNT = 10

IS_FAMILY_REFERENCE = and_(Reference.hire_id == Hire.id, Reference.subject_id == Hire.helper_id)
ENDED_HIRES_STATEMENT = (
    select(Hire, Reference.rating)
    .join(User, User.id == Hire.family_id)
    .outerjoin(Reference, IS_FAMILY_REFERENCE & IS_PUBLISHED)
    .where(Hire.helper_id == bindparam("helper_id"), Hire.status == "ended", ~IS_SUSPENDED)
    .order_by(Hire.ended_at.desc())
)


def list_completed_hires(helper_id: UUID) -> list[CompletedHire]:
    """Return the latest first. A hire counts if its family's reference would be published."""
    rows = db.session.execute(ENDED_HIRES_STATEMENT, {"helper_id": helper_id})
    return [
        CompletedHire(
            worked_day_count=hire.compute_work_duration().days,
            end_year=get_bangkok_date(hire.ended_at).year,
            rating=rating,
        )
        for hire, rating in rows
        if hire.compute_work_duration() >= MIN_WORK_DURATION
    ][:MAX_COMPLETED_HIRE_COUNT]
