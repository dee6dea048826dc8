from datetime import timedelta

import pytest
import time_machine

from tests.factories.media import create_helper_with_media
from tests.factories.users import AdminFactory, HelperFactory
from tests.support.database import fetch_one, update_record
from tests.support.media import resubmit_profile, upload_video
from tests.support.reviews import approve_helper
from waijai.clock import get_current_time
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.services.media.media_urls import build_media_url


@pytest.fixture
def helper(app):
    return create_helper_with_media(app)


@pytest.fixture
def build_url(app):
    def build_helper_url(helper, rendition="720p", audience="family"):
        video_id = fetch_one(HelperProfile, user_id=helper.id).video_id
        with app.app_context():
            return build_media_url(video_id, rendition, audience)

    return build_helper_url


@pytest.mark.parametrize(
    ("rendition", "mimetype"),
    [("720p", "video/mp4"), ("360p", "video/mp4"), ("poster", "image/jpeg")],
)
def test_signed_url_serves_rendition(client, helper, build_url, rendition, mimetype):
    response = client.get(build_url(helper, rendition))

    assert response.status_code == 200
    assert response.mimetype == mimetype


def test_rendition_is_cached_privately_for_a_day(client, helper, build_url):
    assert client.get(build_url(helper)).headers["Cache-Control"] == "private, max-age=86400"


def test_range_request_returns_partial_content(client, helper, build_url):
    response = client.get(build_url(helper), headers={"Range": "bytes=4-7"})

    assert response.status_code == 206
    assert response.data == b"ftyp"


def test_url_is_stable_for_a_day(helper, build_url):
    with time_machine.travel("2027-02-01T00:00:01Z"):
        morning_url = build_url(helper)
    with time_machine.travel("2027-02-01T23:59:00Z"):
        assert build_url(helper) == morning_url


def test_expired_url_returns_404(client, helper, build_url):
    url = build_url(helper)

    with time_machine.travel(get_current_time() + timedelta(days=2)):
        assert client.get(url).status_code == 404


def test_changed_audience_invalidates_signature(client, helper, build_url):
    url = build_url(helper).replace("audience=family", "audience=review")

    assert client.get(url).status_code == 404


@pytest.mark.parametrize("verify_status", ["pending", "rejected"])
def test_family_url_stops_when_profile_is_not_approved(client, helper, build_url, verify_status):
    update_record(fetch_one(HelperProfile, user_id=helper.id), verify_status=verify_status)

    assert client.get(build_url(helper)).status_code == 404


def test_family_url_stops_when_owner_is_suspended(client, helper, build_url):
    update_record(fetch_one(User, id=helper.id), status="suspended")

    assert client.get(build_url(helper)).status_code == 404


def test_review_url_serves_pending_profile(app, client, build_url):
    helper = create_helper_with_media(app, verify_status="pending")

    assert client.get(build_url(helper, audience="review")).status_code == 200


@pytest.mark.parametrize("audience", ["family", "review"])
def test_replaced_video_is_not_served(app, client, sign_in, build_url, run_pending_jobs, audience):
    helper = create_helper_with_media(app)
    url, helper_client = build_url(helper, audience=audience), sign_in(helper)

    video_id = upload_video(helper_client).json["id"]
    resubmit_profile(helper_client, videoId=video_id, isReviewConfirmed=True)
    run_pending_jobs()
    approve_helper(sign_in(AdminFactory()), helper, submissionNumber=2)

    assert client.get(url).status_code == 404


def test_missing_file_returns_404(client, build_url):
    assert client.get(build_url(HelperFactory())).status_code == 404
