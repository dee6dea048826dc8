"""Filing a report, and its immediate effects."""

from sqlalchemy import bindparam, exists, func, select, update
from sqlalchemy.orm import aliased

from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.blocks import VisibilityUpdatedEvent
from waijai.schemas.reports import ReportInput
from waijai.services.access.chat_access import lock_pair_chat
from waijai.services.access.pairs import load_pair
from waijai.services.access.user_locks import lock_user
from waijai.services.accounts.mailboxes import fetch_mailbox_hashes
from waijai.services.accounts.user_summaries import load_user_summary
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.common.retries import require_identical_retry
from waijai.services.hires.hires import publish_hire_updates
from waijai.services.safety.blocks import close_open_requests
from waijai.services.safety.report_evidence import (
    copy_job_post_text,
    copy_last_messages,
    copy_profile_text,
)
from waijai.services.safety.suspensions import suspend_user
from waijai.transactions import transaction

REPORT_RATE_LIMIT = "20/day"
URGENT_REPORTER_COUNT = 3

DismissedReport = aliased(Report)
# `QUALIFYING_REPORTER_COUNT` counts the distinct reporters of the statement's reports, except those
# who had a report on the same user dismissed. Reports on references and from aliases do not count.
QUALIFYING_REPORTER_COUNT = func.count(Report.reporter_id.distinct()).filter(
    Report.reference_part.is_(None),
    ~Report.is_from_alias,
    ~exists().where(
        DismissedReport.reporter_id == Report.reporter_id,
        DismissedReport.target_user_id == Report.target_user_id,
        DismissedReport.status == "dismissed",
    ),
)
REPORTER_COUNT_STATEMENT = select(QUALIFYING_REPORTER_COUNT).where(
    Report.target_user_id == bindparam("target_id"), Report.status == "open"
)


@transaction()
def file_report(reporter: User, target: User, report_input: ReportInput) -> None:
    lock_user(target)
    if _is_retry(reporter, target, report_input):
        return
    consume_rate_limit(REPORT_RATE_LIMIT, "reports", str(reporter.id))
    chat = lock_pair_chat(reporter.id, target.id)

    evidence = copy_last_messages(chat, target) if chat else []
    previous_reporter_count = _count_qualifying_reporters(target)
    db.session.add(
        Report(
            id=report_input.id,
            reporter_id=reporter.id,
            target_user_id=target.id,
            chat_id=chat.id if chat else None,
            reason=report_input.reason,
            details=report_input.details,
            evidence=[message.model_dump(mode="json") for message in evidence],
            attachment_ids=[message.attachment_id for message in evidence if message.attachment_id],
            job_post_text=copy_job_post_text(report_input.job_post_id, target),
            profile_text=copy_profile_text(target),
            target_name=load_user_summary(target.id, viewer_id=reporter.id).display_name,
            is_from_alias=_has_alias_reported(reporter, target),
        )
    )
    reporter_count = _count_qualifying_reporters(target)

    if chat is not None:
        close_open_requests(load_pair(chat, reporter.id))
        publish_hire_updates(reporter.id, target.id)
    publish_event(reporter.id, VisibilityUpdatedEvent(user_id=target.id))
    # Only a new reporter suspends, so that a repeated report cannot undo an admin's reinstatement.
    is_urgent = reporter_count > previous_reporter_count and reporter_count >= URGENT_REPORTER_COUNT
    if is_urgent and target.role == "helper" and target.suspension_source is None:
        suspend_user(target, admin=None)


@transaction()
def unhide_target(reporter: User, target: User) -> None:
    """Show `target` to `reporter` again. The reports stay in the queue."""
    db.session.execute(
        update(Report)
        .filter_by(reporter_id=reporter.id, target_user_id=target.id)
        .values(is_hiding_target=False)
    )
    publish_hire_updates(reporter.id, target.id)
    publish_event(reporter.id, VisibilityUpdatedEvent(user_id=target.id))


def _is_retry(reporter: User, target: User, report_input: ReportInput) -> bool:
    report = db.session.get(Report, report_input.id)
    if report is None:
        return False
    scope = {"reporter_id": reporter.id, "target_user_id": target.id}
    values = {"reason": report_input.reason, "details": report_input.details}
    require_identical_retry(report.id, report, scope, values)
    return True


def _has_alias_reported(reporter: User, target: User) -> bool:
    other_reporters = db.session.scalars(
        select(User)
        .join(Report, Report.reporter_id == User.id)
        .where(Report.target_user_id == target.id, User.id != reporter.id)
        .where(Report.reference_part.is_(None), ~Report.is_from_alias)
    ).all()
    if not other_reporters:
        return False
    return bool(fetch_mailbox_hashes([reporter]) & fetch_mailbox_hashes(other_reporters))


def _count_qualifying_reporters(target: User) -> int:
    return db.session.execute(REPORTER_COUNT_STATEMENT, {"target_id": target.id}).scalar_one()
