"""Moves a hire into the past, so that browser tests can pay a month and write references."""

from datetime import timedelta
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import update

from waijai.extensions import db
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.task import Task
from waijai.schemas.base import Schema
from waijai.transactions import transaction

blueprint = APIBlueprint("dev_hire_dates", __name__)


class BackdateInput(Schema):
    day_count: int


@blueprint.post("/hires/<uuid:hire_id>/backdate")
@blueprint.input(BackdateInput)
@blueprint.output({}, status_code=204)
@transaction()
def backdate_hire(hire_id: UUID, json_data: BackdateInput) -> str:
    hire = db.get_or_404(Hire, hire_id)
    hire.started_at -= timedelta(days=json_data.day_count)
    hire.offer.start_date -= timedelta(days=json_data.day_count)
    db.session.execute(
        update(HireTerms)
        .filter_by(hire_id=hire_id, offer_id=hire.offer_id)
        .values(effective_date=hire.offer.start_date)
    )
    db.session.execute(
        update(Task)
        .filter_by(hire_id=hire_id)
        .values(created_at=Task.created_at - timedelta(days=json_data.day_count))
    )
    return ""
