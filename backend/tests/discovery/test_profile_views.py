from datetime import UTC, date, datetime
from functools import partial

import pytest
from sqlalchemy import select

from tests.factories.discovery import create_swipe
from tests.factories.pairs import create_block, create_report
from tests.factories.users import FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_all, fetch_one
from waijai.models.family_profile import FamilyProfile
from waijai.models.profile_view import ProfileView


def open_profile(client, helper):
    return client.put(f"/profile-views/{helper.id}")


def get_free_views_used():
    return fetch_one(FamilyProfile).free_views_used


def test_profile_shows_which_checks_were_made_and_when(sign_in):
    helper = HelperFactory(
        profile__reviewed_at=datetime(2027, 1, 7, 3, tzinfo=UTC),
        profile__work_permit_expires_on=date(2028, 3, 31),
    )

    assert open_profile(sign_in(FamilyFactory()), helper).json["helper"]["checks"] == {
        "reviewedAt": "2027-01-07T03:00:00Z",
        "isNameMatched": False,
        "backgroundCheckedOn": "2027-01-06",
        "workPermitExpiresOn": "2028-03-31",
    }


def test_last_activity_is_a_bangkok_date_without_the_time(sign_in):
    helper = HelperFactory(last_active_at=datetime(2027, 1, 7, 18, tzinfo=UTC))

    response = open_profile(sign_in(FamilyFactory()), helper)

    assert response.json["helper"]["lastActiveOn"] == "2027-01-08"


@pytest.mark.parametrize(("decision", "expected"), [("like", True), ("pass", False)])
def test_profile_tells_whether_the_helper_is_liked(sign_in, decision, expected):
    family, helper = FamilyFactory(), HelperFactory()
    create_swipe(family, helper, decision)

    assert open_profile(sign_in(family), helper).json["isLiked"] is expected


def test_first_open_uses_a_free_view(sign_in):
    client = sign_in(FamilyFactory())

    open_profile(client, HelperFactory())

    assert client.get("/me").json["family"]["freeViewsLeft"] == 4


def test_counted_view_updates_the_other_devices(sign_in, connect_socket):
    family = FamilyFactory()
    socket = connect_socket(family)

    open_profile(sign_in(family), HelperFactory())

    assert socket.get_events("me.updated") == [{}]


def test_fifth_profile_opens_and_sixth_returns_402(sign_in):
    client = sign_in(FamilyFactory(profile__free_views_used=4))

    statuses = [open_profile(client, HelperFactory()).status_code for _ in range(2)]

    assert statuses == [200, 402]


def test_refused_open_records_no_view(sign_in):
    open_profile(sign_in(FamilyFactory(profile__free_views_used=5)), HelperFactory())

    assert fetch_all(ProfileView) == []


def test_paywalled_family_reopens_a_viewed_profile(sign_in):
    client, helper = sign_in(FamilyFactory(profile__free_views_used=4)), HelperFactory()
    open_profile(client, helper)

    assert open_profile(client, helper).status_code == 200


def test_reopening_uses_no_free_view(sign_in):
    client, helper = sign_in(FamilyFactory()), HelperFactory()
    open_profile(client, helper)

    open_profile(client, helper)

    assert get_free_views_used() == 1


def test_subscriber_view_is_recorded_and_not_counted(sign_in):
    open_profile(sign_in(SubscriberFactory()), HelperFactory())

    assert len(fetch_all(ProfileView)) == 1
    assert get_free_views_used() == 0


def test_parallel_opens_of_different_helpers_give_one_200_and_one_402(sign_in):
    family = FamilyFactory(profile__free_views_used=4)

    responses = run_with_row_contention(
        select(FamilyProfile),
        *(partial(open_profile, sign_in(family), HelperFactory()) for _ in range(2)),
    )

    assert sorted(response.status_code for response in responses) == [200, 402]
    assert len(fetch_all(ProfileView)) == 1
    assert get_free_views_used() == 5


def test_parallel_opens_of_the_same_helper_record_one_view(sign_in):
    family, helper = FamilyFactory(profile__free_views_used=4), HelperFactory()

    responses = run_with_row_contention(
        select(FamilyProfile), *(partial(open_profile, sign_in(family), helper) for _ in range(2))
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert len(fetch_all(ProfileView)) == 1
    assert get_free_views_used() == 5


def test_pending_helper_returns_404_before_402(sign_in):
    client = sign_in(FamilyFactory(profile__free_views_used=5))

    assert open_profile(client, HelperFactory(profile__verify_status="pending")).status_code == 404


@pytest.mark.parametrize(("hide", "expected_status"), [(create_report, 404), (create_block, 403)])
def test_unreachable_helper_is_refused_without_using_a_view(sign_in, hide, expected_status):
    family, helper = FamilyFactory(), HelperFactory()
    hide(family, helper)

    assert open_profile(sign_in(family), helper).status_code == expected_status
    assert get_free_views_used() == 0


def test_preview_equals_the_family_view_except_for_media_urls(sign_in):
    helper = HelperFactory()
    family_view = open_profile(sign_in(FamilyFactory()), helper).json["helper"]

    preview = sign_in(helper).get("/me/profile-preview").json

    assert {key for key in preview if preview[key] != family_view[key]} == {
        "posterUrl",
        "videoUrl",
        "dataSaverVideoUrl",
    }


def test_pending_preview_has_no_checks(sign_in):
    client = sign_in(HelperFactory(profile__verify_status="pending"))

    assert client.get("/me/profile-preview").json["checks"] is None


def test_draft_has_no_preview(sign_in):
    client = sign_in(HelperFactory(profile__verify_status="draft"))

    assert client.get("/me/profile-preview").status_code == 404
