import pytest
import time_machine

from tests.factories.media import create_helper_with_media
from tests.support.database import fetch_one
from tests.support.media import resubmit_profile, upload_document, upload_video
from waijai.models.helper_profile import HelperProfile

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
DETAILS = {
    "displayName": "Mali",
    "birthYear": 1992,
    "roleType": "nanny",
    "skills": ["infant_care"],
    "languages": ["th", "en"],
    "experienceYears": 5,
    "salaryThb": 15_000,
    "liveIn": "either",
    "district": "1039",
}


@pytest.fixture
def sign_in_helper(app, sign_in):
    return lambda status: sign_in(create_helper_with_media(app, verify_status=status))


def test_new_helper_has_no_submission(sign_in_helper):
    profile = sign_in_helper("draft").get("/me/helper-profile").json

    assert profile["verifyStatus"] == "draft"
    assert profile["submission"] is None


def test_submission_makes_profile_pending(sign_in_helper):
    client = sign_in_helper("draft")
    uploads = {
        "videoId": upload_video(client).json["id"],
        "documentId": upload_document(client).json["id"],
    }

    response = client.put(
        "/me/helper-profile",
        json={**DETAILS, **uploads, "bgConsent": True, "isReviewConfirmed": False},
    )

    assert response.json["verifyStatus"] == "pending"
    assert response.json["submission"].items() >= DETAILS.items()


def test_submission_stores_the_video_duration(sign_in_helper):
    client = sign_in_helper("pending")

    resubmit_profile(client, videoId=upload_video(client).json["id"])

    assert fetch_one(HelperProfile).video_seconds == 15


def test_submission_stores_the_background_check_consent(app, sign_in):
    helper = create_helper_with_media(app, verify_status="rejected", bg_consent=False)

    resubmit_profile(sign_in(helper))

    assert fetch_one(HelperProfile).bg_consent is True


@pytest.mark.parametrize("name", ["น้ำฝน", "မေသူ", "ນ້ອຍ", "เมย์", "𠮷田", "D'Arc"])
def test_name_is_stored_unchanged(sign_in_helper, name):
    client = sign_in_helper("pending")

    resubmit_profile(client, displayName=name)

    assert client.get("/me").json["helper"]["displayName"] == name


@pytest.mark.parametrize(("birth_year", "expected_status"), [(2009, 200), (2010, 422)])
@time_machine.travel("2027-06-01T00:00:00Z")
def test_minimum_age_is_18(sign_in_helper, birth_year, expected_status):
    response = resubmit_profile(sign_in_helper("pending"), birthYear=birth_year, experienceYears=0)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " \u200b "),
        ("birthYear", 2535),
        ("skills", []),
        ("languages", []),
        ("experienceYears", 61),
        ("salaryThb", 99_999_999_999),
        ("salaryThb", 999),
        ("district", "1051"),
        ("bgConsent", False),
        ("videoId", UNKNOWN_ID),
        ("documentId", UNKNOWN_ID),
        ("workPermitId", UNKNOWN_ID),
    ],
)
def test_invalid_field_returns_422(sign_in_helper, field, value):
    response = resubmit_profile(sign_in_helper("pending"), **{field: value})

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == [field]


def test_repeated_skill_is_stored_once(sign_in_helper):
    response = resubmit_profile(sign_in_helper("approved"), skills=["driving", "driving"])

    assert response.json["submission"]["skills"] == ["driving"]


def test_another_helpers_document_cannot_be_submitted(sign_in_helper):
    document_id = upload_document(sign_in_helper("draft")).json["id"]

    assert resubmit_profile(sign_in_helper("pending"), documentId=document_id).status_code == 422


def test_salary_change_applies_without_review(sign_in_helper):
    profile = resubmit_profile(sign_in_helper("approved"), salaryThb=21_000).json

    assert profile["verifyStatus"] == "approved"
    assert profile["submission"]["salaryThb"] == 21_000


REVIEWED_CHANGES = [
    pytest.param(lambda _: {"displayName": "Malee"}, id="name"),
    pytest.param(lambda _: {"birthYear": 1990}, id="birth year"),
    pytest.param(lambda client: {"videoId": upload_video(client).json["id"]}, id="video"),
    pytest.param(lambda client: {"documentId": upload_document(client).json["id"]}, id="ID"),
    pytest.param(lambda client: {"workPermitId": upload_document(client).json["id"]}, id="permit"),
]


@pytest.mark.parametrize("build_change", REVIEWED_CHANGES)
def test_reviewed_change_needs_confirmation(sign_in_helper, build_change):
    client = sign_in_helper("approved")

    response = resubmit_profile(client, **build_change(client))

    assert response.status_code == 409
    assert response.json["error"]["code"] == "review_required"


@pytest.mark.parametrize("build_change", REVIEWED_CHANGES)
def test_confirmed_change_waits_for_review(sign_in_helper, build_change):
    client = sign_in_helper("approved")

    profile = resubmit_profile(client, **build_change(client), isReviewConfirmed=True).json

    assert profile["verifyStatus"] == "approved"
    assert profile["submission"]["status"] == "pending"


def test_unsubmitted_upload_leaves_profile_approved(sign_in_helper):
    client = sign_in_helper("approved")

    upload_video(client)

    assert client.get("/me/helper-profile").json["verifyStatus"] == "approved"


def test_resubmission_clears_the_rejection(sign_in_helper):
    profile = resubmit_profile(sign_in_helper("rejected")).json

    assert profile["verifyStatus"] == "pending"
    assert profile["rejectionReason"] is None
    assert profile["reviewNote"] is None


def test_retried_submission_keeps_its_number(sign_in_helper):
    profile = resubmit_profile(sign_in_helper("pending")).json

    assert profile["submission"]["submissionNumber"] == 1


def test_edit_while_pending_keeps_queue_position(sign_in_helper):
    client = sign_in_helper("pending")
    original = client.get("/me/helper-profile").json["submission"]

    edited = resubmit_profile(client, salaryThb=21_000).json["submission"]

    assert edited["submissionNumber"] == 2
    assert edited["submittedAt"] == original["submittedAt"]


@pytest.mark.parametrize("is_paused", [True, False])
def test_pause_sets_the_requested_state(sign_in_helper, is_paused):
    client = sign_in_helper("approved")

    client.put("/me/helper-profile/pause", json={"isPaused": is_paused})

    assert client.get("/me").json["helper"]["isPaused"] is is_paused


@pytest.mark.parametrize(("experience_years", "expected_status"), [(23, 200), (24, 422)])
@time_machine.travel("2027-06-01T00:00:00Z")
def test_experience_is_at_most_age_minus_14(sign_in_helper, experience_years, expected_status):
    client = sign_in_helper("pending")

    response = resubmit_profile(client, birthYear=1990, experienceYears=experience_years)

    assert response.status_code == expected_status


@time_machine.travel("2027-06-01T00:00:00Z")
def test_experience_is_limited_by_the_age_that_families_see(sign_in_helper):
    client = sign_in_helper("approved")

    response = resubmit_profile(client, birthYear=1970, experienceYears=30, isReviewConfirmed=True)

    assert list(response.json["error"]["details"]) == ["experienceYears"]


def test_save_of_an_earlier_version_returns_409(sign_in_helper):
    client = sign_in_helper("approved")
    resubmit_profile(client, salaryThb=21_000)

    response = resubmit_profile(client, version=0, salaryThb=16_000, district="1001")

    assert response.status_code == 409
    assert response.json["error"]["code"] == "stale_profile"


def test_retried_save_succeeds_with_its_earlier_version(sign_in_helper):
    client = sign_in_helper("approved")
    resubmit_profile(client, salaryThb=21_000)

    assert resubmit_profile(client, version=0, salaryThb=21_000).json["version"] == 1
