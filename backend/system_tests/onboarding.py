"""Submits and approves a helper's profile over the public API."""

import subprocess
from uuid import uuid4

from system_tests.processes import wait_until
from waijai.clock import get_bangkok_date


def render_media(source_filter, output_path, *output_options):
    """Return the file that ffmpeg renders from `source_filter`."""
    command = ["ffmpeg", "-y", "-f", "lavfi", "-i", source_filter, *output_options, output_path]
    subprocess.run(command, check=True, capture_output=True)
    return output_path.read_bytes()


def upload_video(helper_client, directory):
    video_id = uuid4()
    video = render_media("color=pink:360x640:r=5:d=16", directory / "introduction.mp4")
    helper_client.fetch_json("PUT", f"/me/videos/{video_id}", data=video)
    return video_id


def upload_document(helper_client, directory):
    document_id = uuid4()
    photo = render_media("color=white:1200x800", directory / "document.jpg", "-frames:v", "1")
    helper_client.fetch_json("PUT", f"/me/documents/{document_id}", data=photo)
    return document_id


def fetch_video_status(helper_client, video_id):
    return helper_client.fetch_json("GET", f"/me/videos/{video_id}")["status"]


def wait_until_converted(helper_client, video_id):
    wait_until(
        lambda: fetch_video_status(helper_client, video_id) == "ready",
        timeout_seconds=240,
        interval_seconds=0.5,
    )


def wait_until_retry_converts(cluster, helper_client, video_id):
    """Run the job that retries conversions more often than beat's once a minute."""

    def retry_and_check():
        cluster.enqueue_job("enqueue_pending_conversions")
        return fetch_video_status(helper_client, video_id) == "ready"

    wait_until(retry_and_check, timeout_seconds=240, interval_seconds=0.5)


def submit_profile(helper_client, directory):
    video_id = upload_video(helper_client, directory)
    document_id = upload_document(helper_client, directory)
    wait_until_converted(helper_client, video_id)
    profile = {
        "displayName": "น้ำฝน",
        "birthYear": 1992,
        "roleType": "nanny",
        "skills": ["infant_care"],
        "languages": ["th"],
        "experienceYears": 6,
        "salaryThb": 15_000,
        "liveIn": "no",
        "district": "1050",
        "videoId": str(video_id),
        "documentId": str(document_id),
        "bgConsent": True,
        "isReviewConfirmed": False,
    }
    helper_client.fetch_json("PUT", "/me/helper-profile", json=profile)
    return document_id


def approve_profile(admin_client, helper_id):
    checklist = {
        "submissionNumber": 1,
        "isNameMatched": True,
        "isIdentityMatched": True,
        "isAdult": True,
        "isVideoFreeOfContacts": True,
        "isBackgroundClear": True,
        "backgroundCheckedOn": get_bangkok_date().isoformat(),
        "workPermitExpiresOn": None,
    }
    admin_client.fetch_json("POST", f"/admin/reviews/{helper_id}/approval", json=checklist)
