"""Reports on a reference or its reply, and their removal by an admin."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from waijai.enums import ReferencePart
from waijai.errors import ForbiddenError, NotFoundError
from waijai.extensions import db
from waijai.models.reference import Reference
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.references import ReferenceReportInput
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.hires.references import publish_reference_update
from waijai.services.safety.reports import REPORT_RATE_LIMIT
from waijai.transactions import transaction


@transaction()
def file_reference_report(
    reporter: User, reference: Reference, report_input: ReferenceReportInput
) -> None:
    """Queue a report on the writer of the text. It hides nobody and suspends nobody."""
    text = reference.get_text(report_input.part)
    writer_id = reference.get_writer_id(report_input.part)
    if not text:
        raise NotFoundError(f"reference_id={reference.id} has no reply")
    if writer_id == reporter.id:
        raise ForbiddenError("own_text", f"the caller wrote part={report_input.part}")
    scope = {"reporter_id": reporter.id, "reference_id": reference.id}
    values = {
        "reference_part": report_input.part,
        "reason": report_input.reason,
        "details": report_input.details,
    }
    consume_rate_limit(REPORT_RATE_LIMIT, "reports", str(reporter.id))
    statement = insert(Report).values(
        id=report_input.id,
        target_user_id=writer_id,
        reference_text=text,
        is_hiding_target=False,
        **scope,
        **values,
    )
    db.session.execute(statement.on_conflict_do_nothing())
    stored_report = db.session.get_one(Report, report_input.id)
    require_identical_retry(report_input.id, stored_report, scope, values)


def lock_reference(_admin: User, reference_id: UUID) -> Reference:
    reference = db.session.get(Reference, reference_id, with_for_update={"key_share": True})
    if reference is None:
        raise NotFoundError(f"reference_id={reference_id} does not exist")
    return reference


@transaction()
def erase_reference_part(admin: User, reference: Reference, part: ReferencePart) -> None:
    """Erase the reply, or the whole reference. A repeated removal changes nothing."""
    if not reference.get_text(part):
        return
    reference.original_reply, reference.reply, reference.reply_translations = "", "", {}
    if part == "text":
        reference.original_text, reference.text, reference.text_translations = "", "", {}
        reference.is_removed = True
    record_audit_entry(admin, "reference_removed", reference.get_writer_id(part))
    publish_reference_update(reference)
