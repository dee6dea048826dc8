"""The request, the background job, the download and the erasure of an export."""

from datetime import timedelta
from unittest.mock import Mock

import pytest

from tests.factories.users import FamilyFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.exports import build_requested_exports, export_archive
from tests.support.media import list_stored_files
from waijai.clock import get_current_time
from waijai.models.account_export import AccountExport


@pytest.fixture
def family_client(sign_in):
    return sign_in(FamilyFactory())


def get_status(client):
    export = client.get("/me/export").json["export"]
    return export and export["status"]


def test_user_starts_without_an_export(family_client):
    assert get_status(family_client) is None


def test_request_returns_before_the_archive_exists(family_client):
    response = family_client.post("/me/export")

    assert response.status_code == 202
    assert response.json["export"]["status"] == "pending"
    assert family_client.get("/me/export/archive").status_code == 404


def test_built_archive_has_the_stated_size(family_client, run_pending_jobs):
    family_client.post("/me/export")

    run_pending_jobs()

    export = family_client.get("/me/export").json["export"]
    assert export["status"] == "ready"
    assert export["sizeBytes"] == len(family_client.get("/me/export/archive").data)


def test_archive_is_not_cached(family_client):
    export_archive(family_client)

    assert family_client.get("/me/export/archive").headers["Cache-Control"] == "no-store"


def test_another_user_gets_no_archive(family_client, sign_in):
    export_archive(family_client)

    assert sign_in(FamilyFactory()).get("/me/export/archive").status_code == 404


def test_repeated_request_starts_one_export(family_client):
    family_client.post("/me/export")
    family_client.post("/me/export")

    assert len(fetch_all(AccountExport)) == 1


def test_new_export_erases_the_previous_archive(app, family_client, run_pending_jobs):
    export_archive(family_client)

    family_client.post("/me/export")
    run_pending_jobs()

    assert len(list_stored_files(app)) == 1


def test_eleventh_export_in_an_hour_returns_429(family_client):
    for _ in range(10):
        export_archive(family_client)

    assert family_client.post("/me/export").status_code == 429


def test_archive_is_unavailable_after_three_days(family_client, time_machine):
    export_archive(family_client)

    time_machine.move_to(get_current_time() + timedelta(days=3))

    assert get_status(family_client) is None
    assert family_client.get("/me/export/archive").status_code == 404


def test_periodic_job_erases_an_expired_archive(app, family_client, time_machine, run_job):
    export_archive(family_client)
    time_machine.move_to(get_current_time() + timedelta(days=3))

    run_job("erase_expired_exports")

    assert list_stored_files(app) == []
    assert fetch_all(AccountExport) == []


def test_account_deletion_erases_the_archive(app, family_client, run_pending_jobs):
    export_archive(family_client)

    family_client.delete("/me")
    run_pending_jobs()

    assert list_stored_files(app) == []
    assert fetch_all(AccountExport) == []


def test_archive_saved_after_the_account_deletion_is_erased(
    app, adapters, family_client, run_job, monkeypatch
):
    save_file = adapters.media_storage.save_file

    def delete_then_save(key, path):
        run_in_parallel(lambda: family_client.delete("/me"))
        run_in_parallel(lambda: run_job("erase_expired_exports"))
        save_file(key, path)

    monkeypatch.setattr(adapters.media_storage, "save_file", delete_then_save)
    family_client.post("/me/export")

    build_requested_exports(app)

    assert list_stored_files(app) == []


def test_storage_failure_is_reported_as_a_failed_export(app, adapters, family_client, monkeypatch):
    monkeypatch.setattr(adapters.media_storage, "save_file", Mock(side_effect=OSError("disk full")))
    family_client.post("/me/export")

    with pytest.raises(OSError, match="disk full"):
        build_requested_exports(app)

    assert get_status(family_client) == "failed"


@pytest.mark.parametrize(
    ("request_age_minutes", "start_age_minutes", "expected_status"),
    [
        pytest.param(1, None, "ready", id="lost job"),
        pytest.param(14, 14, "pending", id="running job"),
        pytest.param(16, 16, "ready", id="crashed worker"),
        pytest.param(61, 16, "failed", id="repeated crashes"),
    ],
)
def test_periodic_job_resumes_a_pending_export(
    adapters, family_client, run_job, request_age_minutes, start_age_minutes, expected_status
):
    family_client.post("/me/export")
    adapters.job_queue.pending_jobs.clear()
    now = get_current_time()
    update_record(
        fetch_one(AccountExport),
        requested_at=now - timedelta(minutes=request_age_minutes),
        started_at=start_age_minutes and now - timedelta(minutes=start_age_minutes),
    )

    run_job("resume_pending_exports")
    build_requested_exports(family_client.application)

    assert get_status(family_client) == expected_status
