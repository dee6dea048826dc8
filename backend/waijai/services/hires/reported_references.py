"""Withholds from a reporter the references and replies that the target published afterwards."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from waijai.enums import ReferencePart
from waijai.extensions import db
from waijai.models.reference import Reference
from waijai.models.report import Report
from waijai.schemas.references import ReferenceResponse


def serialize_references(
    viewer_id: UUID, references: Sequence[Reference]
) -> list[ReferenceResponse]:
    """Other readers get the full text, or a report would erase a low rating."""
    is_involved = any(viewer_id in (item.author_id, item.subject_id) for item in references)
    report_times = _fetch_report_times(viewer_id) if is_involved else {}
    return [_serialize_reference(reference, report_times) for reference in references]


def serialize_reference(viewer_id: UUID, reference: Reference) -> ReferenceResponse:
    return serialize_references(viewer_id, [reference])[0]


def _fetch_report_times(reporter_id: UUID) -> dict[UUID, datetime]:
    """Return, by the id of each hidden user, the time of the first report that hides them."""
    statement = (
        select(Report.target_user_id, func.min(Report.created_at).label("reported_at"))
        .where(Report.reporter_id == reporter_id, Report.is_hiding_target)
        .group_by(Report.target_user_id)
    )
    return {row.target_user_id: row.reported_at for row in db.session.execute(statement)}


def _serialize_reference(
    reference: Reference, report_times: dict[UUID, datetime]
) -> ReferenceResponse:
    response = ReferenceResponse.model_validate(reference)
    publication_times: dict[ReferencePart, datetime | None] = {
        "text": reference.published_at,
        "reply": reference.replied_at,
    }
    for part, published_at in publication_times.items():
        reported_at = report_times.get(reference.get_writer_id(part))
        if reported_at and published_at and reported_at <= published_at:
            response = response.model_copy(update={part: "", "withheld_part": part})
    return response
