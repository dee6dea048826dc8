from uuid import uuid4

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_block, create_chat, create_report, save_record
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all
from waijai.models.chat import Chat
from waijai.models.profile_view import ProfileView


def open_helper_chat(client, helper):
    return client.post("/chats", json={"helperId": str(helper.id)})


def open_job_post_chat(client, job_post):
    return client.post("/chats", json={"jobPostId": str(job_post.id)})


def test_subscriber_opens_chat_without_viewing_profile(sign_in, family, helper):
    response = open_helper_chat(sign_in(family), helper)

    assert response.json["otherUser"]["displayName"] == "Mali"
    assert response.json["availability"] == "open"


def test_opening_again_returns_same_chat(sign_in, family, helper, chat):
    assert open_helper_chat(sign_in(family), helper).json["id"] == str(chat.id)


def test_both_sides_opening_at_once_get_one_chat(sign_in, family, helper):
    job_post = create_job_post(family)
    family_client, helper_client = sign_in(family), sign_in(helper)

    family_response, helper_response = run_in_parallel(
        lambda: open_helper_chat(family_client, helper),
        lambda: open_job_post_chat(helper_client, job_post),
    )

    assert family_response.json["id"] == helper_response.json["id"]
    assert len(fetch_all(Chat)) == 1


def test_free_tier_family_must_view_profile_first(sign_in, helper):
    response = open_helper_chat(sign_in(FamilyFactory()), helper)

    assert get_error(response) == (409, "profile_view_required")


def test_free_tier_family_opens_chat_with_viewed_helper(sign_in, helper):
    family = FamilyFactory()
    save_record(ProfileView(family_id=family.id, helper_id=helper.id))

    assert open_helper_chat(sign_in(family), helper).status_code == 200


def test_paywalled_family_gets_402(sign_in, helper):
    family = FamilyFactory(profile__free_views_used=5)

    assert open_helper_chat(sign_in(family), helper).status_code == 402


def test_pending_helper_cannot_be_messaged(sign_in, family):
    helper = HelperFactory(profile__verify_status="pending")

    assert open_helper_chat(sign_in(family), helper).status_code == 404


def test_existing_chat_continues_while_helper_is_pending(sign_in, family):
    helper = HelperFactory(profile__verify_status="pending")
    create_chat(family, helper)

    assert open_helper_chat(sign_in(family), helper).status_code == 200


def test_unknown_helper_returns_404(sign_in, family):
    assert sign_in(family).post("/chats", json={"helperId": str(uuid4())}).status_code == 404


def test_blocked_pair_gets_403(sign_in, family, helper):
    create_block(helper, family)

    assert get_error(open_helper_chat(sign_in(family), helper)) == (403, "blocked")


def test_reported_helper_returns_404(sign_in, family, helper):
    create_report(family, helper)

    assert open_helper_chat(sign_in(family), helper).status_code == 404


def test_helper_chat_records_job_post(sign_in, family, helper):
    job_post = create_job_post(family)

    assert open_job_post_chat(sign_in(helper), job_post).json["jobPostId"] == str(job_post.id)


def test_job_post_leads_to_existing_chat(sign_in, family, helper, chat):
    response = open_job_post_chat(sign_in(helper), create_job_post(family))

    assert response.json["id"] == str(chat.id)


def test_helper_cannot_start_chat_with_non_subscriber(sign_in, helper):
    job_post = create_job_post(FamilyFactory())

    assert open_job_post_chat(sign_in(helper), job_post).status_code == 404


def test_helper_cannot_start_chat_from_closed_post(sign_in, family, helper):
    job_post = create_job_post(family, status="closed")

    assert open_job_post_chat(sign_in(helper), job_post).status_code == 404


def test_pending_helper_cannot_start_chat(sign_in, family):
    helper = HelperFactory(profile__verify_status="pending")

    response = open_job_post_chat(sign_in(helper), create_job_post(family))

    assert get_error(response) == (403, "helper_not_approved")


@pytest.mark.parametrize(("role", "field_name"), [("family", "helperId"), ("helper", "jobPostId")])
def test_missing_id_is_reported_by_field(request, sign_in, role, field_name):
    response = sign_in(request.getfixturevalue(role)).post("/chats", json={})

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == [field_name]
