"""An approved helper fails the background check during the review of a change."""

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.media import create_helper_with_media
from tests.factories.pairs import create_chat
from tests.factories.users import SubscriberFactory
from tests.support.media import resubmit_profile
from tests.support.reviews import reject_helper


@pytest.fixture
def failed_helper(app, sign_in, admin_client):
    helper = create_helper_with_media(app)
    resubmit_profile(sign_in(helper), displayName="Malee", isReviewConfirmed=True)
    reject_helper(admin_client, helper, submissionNumber=2, reason="background_check_failed")
    return helper


@pytest.fixture
def family_client(sign_in, failed_helper):
    family = SubscriberFactory()
    create_swipe(family, failed_helper, "like")
    create_chat(family, failed_helper)
    return sign_in(family)


def test_failed_background_check_unlists_an_approved_helper(family_client):
    assert family_client.get("/shortlist").json["items"] == []


def test_chat_keeps_the_approved_name_after_a_failed_check(family_client):
    assert family_client.get("/chats").json["items"][0]["otherUser"]["displayName"] == "Mali"


def test_failed_check_clears_the_date_of_the_earlier_one(admin_client, failed_helper):
    review = admin_client.get(f"/admin/reviews/{failed_helper.id}").json

    assert review["backgroundCheckedOn"] is None


def test_withdrawing_the_change_does_not_undo_a_failed_check(sign_in, failed_helper):
    profile = resubmit_profile(sign_in(failed_helper), displayName="Mali").json

    assert profile["verifyStatus"] == "pending"
