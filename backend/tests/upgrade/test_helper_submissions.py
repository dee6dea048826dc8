"""Each profile of release 1.0.0 becomes a submission."""

from dev.accounts import get_sample_user_id
from tests.support.database import fetch_all
from tests.support.media import resubmit_profile
from waijai.models.media_file import MediaFile


def test_rejection_becomes_an_earlier_decision(sign_in_as):
    resubmit_profile(sign_in_as("nilar"))

    review = sign_in_as("admin").get(f"/admin/reviews/{get_sample_user_id('nilar')}").json

    assert [decision["rejectionReason"] for decision in review["decisions"]] == ["id_unreadable"]


def test_pending_profiles_keep_their_queue_order(sign_in_as):
    items = sign_in_as("admin").get("/admin/reviews").json["items"]

    assert [item["displayName"] for item in items] == ["Kham", "Pim"]


def test_approved_profile_saves_a_salary_without_review(sign_in_as):
    profile = resubmit_profile(sign_in_as("mali"), salaryThb=17_000).json

    assert profile["submission"]["status"] == "approved"


def test_files_have_a_purpose():
    assert {row.purpose for row in fetch_all(MediaFile)} == {"profile_video", "profile_document"}
