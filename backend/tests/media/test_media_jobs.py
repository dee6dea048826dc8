from datetime import timedelta

import pytest
import time_machine

from tests.factories.media import create_helper_with_media
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.media import list_stored_files, resubmit_profile, upload_document, upload_video
from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.media_file import MediaFile
from waijai.services.media.helper_media import erase_helper_media


@pytest.fixture
def helper(app):
    return create_helper_with_media(app)


@pytest.fixture
def helper_client(sign_in, helper):
    return sign_in(helper)


@pytest.fixture
def video_id(helper_client):
    return upload_video(helper_client).json["id"]


def get_video_status(helper_client, video_id):
    return helper_client.get(f"/me/videos/{video_id}").json["status"]


def corrupt_source(app, video_id):
    (app.extensions["settings"].media_directory / "sources" / video_id).write_bytes(b"corrupt")


def test_conversion_deletes_the_source(app, helper_client, video_id, run_pending_jobs):
    run_pending_jobs()

    assert get_video_status(helper_client, video_id) == "ready"
    assert f"sources/{video_id}" not in list_stored_files(app)


def test_redelivered_conversion_changes_nothing(helper_client, video_id, run_job):
    run_job("convert_video", video_id)
    run_job("convert_video", video_id)

    assert get_video_status(helper_client, video_id) == "ready"


@pytest.mark.parametrize(("claim_age_minutes", "expected_job_count"), [(14, 0), (16, 1)])
def test_claimed_conversion_is_enqueued_after_its_lease(
    adapters, video_id, run_job, claim_age_minutes, expected_job_count
):
    adapters.job_queue.pending_jobs.clear()
    started_at = get_current_time() - timedelta(minutes=claim_age_minutes)
    update_record(fetch_one(MediaFile, id=video_id), conversion_started_at=started_at)

    run_job("enqueue_pending_conversions")

    assert len(adapters.job_queue.pending_jobs) == expected_job_count


def test_lost_conversion_job_is_enqueued_again(adapters, video_id, run_job):
    adapters.job_queue.pending_jobs.clear()

    run_job("enqueue_pending_conversions")

    assert adapters.job_queue.pending_jobs == [("convert_video", (video_id,))]


def test_failed_conversion_rejects_the_submission(app, helper_client, video_id, run_pending_jobs):
    resubmit_profile(helper_client, videoId=video_id, isReviewConfirmed=True)
    corrupt_source(app, video_id)

    run_pending_jobs()

    profile = helper_client.get("/me/helper-profile").json
    assert profile["submission"]["status"] == "rejected"
    assert profile["rejectionReason"] == "video_unclear"


def test_failed_video_cannot_be_submitted(app, helper_client, video_id, run_pending_jobs):
    corrupt_source(app, video_id)
    run_pending_jobs()

    response = resubmit_profile(helper_client, videoId=video_id, isReviewConfirmed=True)

    assert list(response.json["error"]["details"]) == ["videoId"]


def test_failed_conversion_updates_the_open_editor(
    app, helper, video_id, connect_socket, run_pending_jobs
):
    socket = connect_socket(helper)
    corrupt_source(app, video_id)

    run_pending_jobs()

    assert socket.get_events("me.updated") == [{}]


def test_replaced_files_are_erased(app, sign_in, run_pending_jobs):
    helper_client = sign_in(create_helper_with_media(app, verify_status="pending"))
    video_id = upload_video(helper_client).json["id"]
    document_id = upload_document(helper_client).json["id"]

    resubmit_profile(
        helper_client, videoId=video_id, documentId=document_id, isReviewConfirmed=True
    )
    run_pending_jobs()

    assert list_stored_files(app) == [
        f"documents/{document_id}.jpg",
        f"videos/{video_id}-360p.mp4",
        f"videos/{video_id}-720p.mp4",
        f"videos/{video_id}-poster.jpg",
    ]


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_unsubmitted_upload_is_erased_after_30_days(app, helper_client, run_job, age_days, is_kept):
    submitted_files = list_stored_files(app)
    upload_document(helper_client)

    with time_machine.travel(get_current_time() + timedelta(days=age_days)):
        run_job("erase_expired_media")

    assert len(list_stored_files(app)) == len(submitted_files) + is_kept


@pytest.mark.usefixtures("video_id")
def test_erasing_a_helper_leaves_no_file(app, helper, run_pending_jobs):
    with app.app_context():
        erase_helper_media(helper.id)
        db.session.commit()

    run_pending_jobs()

    assert list_stored_files(app) == []
    assert fetch_all(MediaFile) == []
