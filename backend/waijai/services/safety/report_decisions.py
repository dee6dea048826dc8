"""An admin's decision on the open reports about one user."""

from sqlalchemy import select

from waijai.clock import get_current_time
from waijai.enums import ReportDecision, ReportReason
from waijai.errors import ConflictError
from waijai.extensions import db
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.reports import ReportDecisionInput
from waijai.services.access.user_locks import lock_user
from waijai.services.accounts.audit import record_audit_entry
from waijai.services.notifications.notifications import create_notification
from waijai.services.safety.suspensions import lift_suspension, suspend_user
from waijai.transactions import transaction


@transaction()
def close_reports(admin: User, target: User, decision_input: ReportDecisionInput) -> None:
    """Apply the decision to the open reports on `target` up to `last_report_id`."""
    decision = decision_input.decision
    lock_user(target)
    last_report = db.session.get(Report, decision_input.last_report_id)
    if last_report is None or last_report.target_user_id != target.id:
        raise ConflictError("reports_changed", f"last_report_id is not about user_id={target.id}")
    if last_report.decision == decision:
        return
    if last_report.status != "open":
        raise ConflictError("reports_changed", f"report_id={last_report.id} is already closed")

    open_reports = db.session.scalars(
        select(Report).filter_by(target_user_id=target.id, status="open")
    ).all()
    seen_reports = [item for item in open_reports if item.created_at <= last_report.created_at]
    for report in seen_reports:
        report.status = "dismissed" if decision == "dismiss" else "actioned"
        report.decision = decision
        report.closed_at = get_current_time()

    _apply_decision(admin, target, decision, decision_input.warning_reason or last_report.reason)
    if target.suspension_source == "automatic" and len(seen_reports) == len(open_reports):
        lift_suspension(target, admin=None)


def _apply_decision(
    admin: User, target: User, decision: ReportDecision, reason: ReportReason
) -> None:
    if decision == "suspend":
        suspend_user(target, admin)
    elif decision == "warn":
        record_audit_entry(admin, "user_warned", target.id, reason)
        if target.status != "deleted":
            create_notification(target.id, "warning", data={"reason": reason})
    else:
        record_audit_entry(admin, "reports_dismissed", target.id)
