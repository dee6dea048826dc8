"""A helper's way from sign-in to approval, over the public API."""

import subprocess
from uuid import uuid4

from system_tests.processes import wait_until
from waijai.clock import get_bangkok_date


def upload_video(helper_client, directory):
    video_id, video_path = uuid4(), directory / "introduction.mp4"
    subprocess.run(
        ["ffmpeg", "-y", "-f", "lavfi", "-i", "color=pink:360x640:r=5:d=16", video_path],
        check=True,
        capture_output=True,
    )
    helper_client.fetch_json("PUT", f"/me/videos/{video_id}", data=video_path.read_bytes())
    return video_id


def wait_until_converted(helper_client, video_id):
    wait_until(
        lambda: helper_client.fetch_json("GET", f"/me/videos/{video_id}")["status"] == "ready",
        timeout_seconds=240,
    )


def submit_profile(helper_client, directory):
    video_id, document_id, photo_path = (
        upload_video(helper_client, directory),
        uuid4(),
        directory / "document.jpg",
    )
    subprocess.run(
        ["ffmpeg", "-y", "-f", "lavfi", "-i", "color=white:1200x800", "-frames:v", "1", photo_path],
        check=True,
        capture_output=True,
    )
    helper_client.fetch_json("PUT", f"/me/documents/{document_id}", data=photo_path.read_bytes())
    wait_until_converted(helper_client, video_id)
    profile = {
        "displayName": "น้ำฝน",
        "birthYear": 1992,
        "roleType": "nanny",
        "skills": ["infant_care"],
        "languages": ["th"],
        "experienceYears": 60,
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
        "isIdentityMatched": True,
        "isAdult": True,
        "isVideoFreeOfContacts": True,
        "isBackgroundClear": True,
        "backgroundCheckedOn": get_bangkok_date().isoformat(),
        "workPermitExpiresOn": None,
    }
    admin_client.fetch_json("POST", f"/admin/reviews/{helper_id}/approval", json=checklist)
