"""Requests, builds and reads a user's export."""

import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from tests.factories.pairs import save_record
from waijai.clock import get_current_time
from waijai.jobs import BACKGROUND_JOBS
from waijai.models.account_export import AccountExport
from waijai.services.account_data.account_export import build_pending_export


def build_requested_exports(app):
    """Run the pending export jobs, and no others."""
    queue = app.extensions["adapters"].job_queue
    for job_name, arguments in list(queue.pending_jobs):
        if job_name == "build_account_export":
            queue.pending_jobs.remove((job_name, arguments))
            with app.app_context():
                BACKGROUND_JOBS[job_name].function(*arguments)


def export_archive(client):
    client.post("/me/export")
    build_requested_exports(client.application)
    return ZipFile(BytesIO(client.get("/me/export/archive").data))


def export_records(client):
    """Return the content of each JSON file by its name without the extension."""
    archive = export_archive(client)
    return {
        name.removesuffix(".json"): json.loads(archive.read(name))
        for name in archive.namelist()
        if name.endswith(".json")
    }


def export_text(client):
    return json.dumps(export_records(client), ensure_ascii=False)


def create_ready_export(app, user):
    expires_at = get_current_time() + timedelta(days=1)
    export = save_record(AccountExport(user_id=user.id, expires_at=expires_at))
    with app.app_context():
        build_pending_export(export.id)
