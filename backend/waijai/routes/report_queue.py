from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_role
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.reports import (
    EvidenceTranslationInput,
    QueueStats,
    ReportDecisionInput,
    ReportPage,
    ReportQueuePage,
)
from waijai.schemas.translations import TranslationResponse
from waijai.services.safety.admin_users import get_member
from waijai.services.safety.report_decisions import close_reports
from waijai.services.safety.report_evidence import get_report, translate_evidence
from waijai.services.safety.report_queue import (
    compute_queue_stats,
    fetch_report_page,
    fetch_report_queue_page,
)

blueprint = APIBlueprint("report_queue", __name__)


@blueprint.get("/admin/queue-stats")
@require_role("admin")
@blueprint.output(QueueStats)
def get_queue_stats(_admin: User) -> QueueStats:
    return compute_queue_stats()


@blueprint.get("/admin/report-queue")
@require_role("admin")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReportQueuePage)
def list_report_queue(_admin: User, query_data: PageQuery) -> ReportQueuePage:
    return fetch_report_queue_page(query_data)


@blueprint.get("/admin/users/<uuid:user_id>/reports")
@require_role("admin")
@load_resource(get_member)
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReportPage)
def list_user_reports(_admin: User, target: User, query_data: PageQuery) -> ReportPage:
    return fetch_report_page(target, query_data)


@blueprint.post("/admin/reports/<uuid:report_id>/translations")
@require_role("admin")
@load_resource(get_report)
@blueprint.input(EvidenceTranslationInput)
@blueprint.output(TranslationResponse)
def create_evidence_translation(
    admin: User, report: Report, json_data: EvidenceTranslationInput
) -> TranslationResponse:
    return translate_evidence(admin, report, json_data.text)


@blueprint.post("/admin/users/<uuid:user_id>/report-decisions")
@require_role("admin")
@load_resource(get_member)
@blueprint.input(ReportDecisionInput)
@blueprint.output({}, status_code=204)
def decide_reports(admin: User, target: User, json_data: ReportDecisionInput) -> str:
    close_reports(admin, target, json_data)
    return ""
