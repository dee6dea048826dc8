"""An approved helper changes a reviewed field."""

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.media import create_helper_with_media
from tests.factories.pairs import create_chat
from tests.factories.users import FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.database import fetch_all
from tests.support.media import resubmit_profile, upload_video
from tests.support.reviews import approve_helper, reject_helper
from waijai.models.media_file import MediaFile
from waijai.models.notification import Notification

NEW_NAME = "Cutie LINE 0812345678"


@pytest.fixture
def helper(app):
    return create_helper_with_media(app)


@pytest.fixture
def helper_client(sign_in, helper):
    return sign_in(helper)


@pytest.fixture
def family_client(sign_in, helper):
    family = SubscriberFactory()
    create_swipe(family, helper, "like")
    create_chat(family, helper)
    return sign_in(family)


@pytest.fixture
def renamed_helper(helper, helper_client):
    resubmit_profile(helper_client, displayName=NEW_NAME, salaryThb=21_000, isReviewConfirmed=True)
    return helper


@pytest.fixture
def new_video_id(helper_client, run_pending_jobs):
    video_id = upload_video(helper_client).json["id"]
    resubmit_profile(helper_client, videoId=video_id, isReviewConfirmed=True)
    run_pending_jobs()
    return video_id


def get_shortlist_card(family_client):
    (card,) = family_client.get("/shortlist").json["items"]
    return card


def get_chat_name(family_client, helper):
    chat = family_client.post("/chats", json={"helperId": str(helper.id)}).json
    return chat["otherUser"]["displayName"]


def withdraw_changes(helper_client):
    approved_values = helper_client.get("/me/helper-profile").json["approvedValues"]
    return resubmit_profile(helper_client, **approved_values).json


@pytest.mark.usefixtures("renamed_helper")
def test_shortlist_keeps_the_approved_name_during_review(family_client):
    assert get_shortlist_card(family_client)["displayName"] == "Mali"


@pytest.mark.usefixtures("renamed_helper")
def test_unreviewed_field_applies_during_review(family_client):
    assert get_shortlist_card(family_client)["salaryThb"] == 21_000


def test_chat_keeps_the_approved_name_during_review(family_client, renamed_helper):
    assert get_chat_name(family_client, renamed_helper) == "Mali"


def test_chat_keeps_the_approved_name_after_rejection(admin_client, family_client, renamed_helper):
    reject_helper(admin_client, renamed_helper, submissionNumber=2)

    assert get_chat_name(family_client, renamed_helper) == "Mali"


def test_approval_publishes_the_new_name(admin_client, family_client, renamed_helper):
    approve_helper(admin_client, renamed_helper, submissionNumber=2)

    assert get_chat_name(family_client, renamed_helper) == NEW_NAME


def test_family_never_reads_the_name_of_an_unapproved_helper(sign_in):
    family = FamilyFactory()
    chat = create_chat(family, HelperFactory(profile__verify_status="pending"))

    assert sign_in(family).get(f"/chats/{chat.id}").json["otherUser"]["displayName"] is None


def test_admin_reads_the_name_of_an_unapproved_helper(admin_client):
    helper = HelperFactory(profile__verify_status="pending")

    assert admin_client.get(f"/admin/users/{helper.id}").json["user"]["displayName"] == "Mali"


@pytest.mark.usefixtures("renamed_helper")
def test_queue_shows_the_new_name(admin_client):
    assert [item["displayName"] for item in admin_client.get("/admin/reviews").json["items"]] == [
        NEW_NAME
    ]


@pytest.mark.usefixtures("renamed_helper")
def test_salary_change_keeps_the_submission_under_review(helper_client):
    profile = resubmit_profile(helper_client, salaryThb=22_000).json

    assert profile["submission"]["submissionNumber"] == 2


def test_families_do_not_get_the_unreviewed_video(family_client, new_video_id):
    assert new_video_id not in get_shortlist_card(family_client)["videoUrl"]


@pytest.mark.usefixtures("new_video_id")
def test_approved_video_plays_after_its_replacement_is_rejected(
    admin_client, family_client, helper, run_pending_jobs
):
    reject_helper(admin_client, helper, submissionNumber=2, reason="video_unclear")
    run_pending_jobs()

    assert family_client.get(get_shortlist_card(family_client)["videoUrl"]).status_code == 200


def test_approval_publishes_the_new_video(admin_client, family_client, helper, new_video_id):
    approve_helper(admin_client, helper, submissionNumber=2)

    assert new_video_id in get_shortlist_card(family_client)["videoUrl"]


def test_approval_erases_the_previous_video(admin_client, helper, new_video_id, run_pending_jobs):
    approve_helper(admin_client, helper, submissionNumber=2)
    run_pending_jobs()

    assert [str(row.id) for row in fetch_all(MediaFile, purpose="profile_video")] == [new_video_id]


@pytest.mark.parametrize(
    ("decide", "expected_outcome"), [(approve_helper, "updated"), (reject_helper, "unchanged")]
)
def test_notification_names_the_outcome(admin_client, renamed_helper, decide, expected_outcome):
    decide(admin_client, renamed_helper, submissionNumber=2)

    assert [row.data["outcome"] for row in fetch_all(Notification)] == [expected_outcome]


@pytest.mark.usefixtures("renamed_helper")
def test_saving_the_approved_values_leaves_the_queue(admin_client, helper_client):
    withdraw_changes(helper_client)

    assert admin_client.get("/admin/reviews").json["pendingCount"] == 0


def test_saving_the_approved_values_dismisses_the_rejection(
    admin_client, helper_client, renamed_helper
):
    reject_helper(admin_client, renamed_helper, submissionNumber=2)

    profile = withdraw_changes(helper_client)

    assert profile["submission"]["status"] == "approved"
    assert profile["rejectionReason"] is None


@pytest.mark.usefixtures("renamed_helper")
def test_submission_after_a_withdrawal_has_a_new_number(helper_client):
    withdraw_changes(helper_client)

    profile = resubmit_profile(helper_client, displayName="Malee", isReviewConfirmed=True).json

    assert profile["submission"]["submissionNumber"] == 3
