from datetime import timedelta

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.pairs import create_block, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from waijai.clock import get_current_time


def fetch_feed_names(client, **query):
    items = client.get("/feed", query_string=query).json["items"]
    return [item["helper"]["displayName"] for item in items]


def test_card_shows_the_public_facts(sign_in, time_machine):
    time_machine.move_to("2027-01-10T12:00Z")
    helper = HelperFactory()

    (item,) = sign_in(FamilyFactory()).get("/feed").json["items"]

    assert {key: value for key, value in item["helper"].items() if not key.endswith("Url")} == {
        "id": str(helper.id),
        "displayName": "Mali",
        "age": 35,
        "roleType": "both",
        "experienceYears": 5,
        "salaryThb": 15000,
        "liveIn": "no",
        "district": "1033",
        "languages": ["th"],
        "availableFrom": None,
        "isPaused": False,
        "videoSeconds": 30,
    }


def test_card_links_the_poster_and_both_renditions(sign_in):
    HelperFactory()

    card = sign_in(FamilyFactory()).get("/feed").json["items"][0]["helper"]

    assert "/poster?" in card["posterUrl"]
    assert "/720p?" in card["videoUrl"]
    assert "/360p?" in card["dataSaverVideoUrl"]


@pytest.mark.parametrize(
    "values",
    [
        {"profile__verify_status": "draft"},
        {"profile__verify_status": "pending"},
        {"profile__verify_status": "rejected"},
        {"profile__is_paused": True},
        {"status": "suspended"},
        {"status": "deleted"},
    ],
)
def test_unlisted_helper_is_absent(sign_in, values):
    HelperFactory(**values)

    assert fetch_feed_names(sign_in(FamilyFactory())) == []


@pytest.mark.parametrize(
    "exclude",
    [
        pytest.param(lambda family, helper: create_swipe(family, helper, "like"), id="liked"),
        pytest.param(lambda family, helper: create_swipe(family, helper, "pass"), id="passed"),
        pytest.param(create_block, id="blocked"),
        pytest.param(lambda family, helper: create_block(helper, family), id="blocking"),
        pytest.param(create_report, id="reported"),
    ],
)
def test_helper_is_excluded_for_that_family_only(sign_in, exclude):
    family = FamilyFactory()
    exclude(family, HelperFactory())

    assert fetch_feed_names(sign_in(family)) == []
    assert fetch_feed_names(sign_in(FamilyFactory())) == ["Mali"]


@pytest.mark.parametrize("free_views_used", [0, 5], ids=["recommended", "not_recommended"])
@pytest.mark.parametrize(
    ("query", "field", "included", "excluded"),
    [
        ({"roleType": "nanny"}, "role_type", "nanny", "maid"),
        ({"roleType": "maid"}, "role_type", "both", "nanny"),
        ({"roleType": "both"}, "role_type", "both", "maid"),
        ({"liveIn": "yes"}, "live_in", "yes", "no"),
        ({"liveIn": "no"}, "live_in", "either", "yes"),
        ({"salaryMin": 15000}, "salary_thb", 15000, 14999),
        ({"salaryMax": 15000}, "salary_thb", 15000, 15001),
        ({"salaryMin": 0, "salaryMax": 15000}, "salary_thb", 1000, 15001),
        ({"districts": "1004,1028"}, "district", "1028", "1033"),
        ({"languages": "en,ja"}, "languages", ["th", "ja"], ["th"]),
        ({"skills": "driving,laundry"}, "skills", ["laundry", "driving"], ["laundry"]),
    ],
)
def test_filter_keeps_only_matching_helpers(
    sign_in, free_views_used, query, field, included, excluded
):
    HelperFactory(profile__display_name="Included", **{f"profile__{field}": included})
    HelperFactory(profile__display_name="Excluded", **{f"profile__{field}": excluded})
    client = sign_in(FamilyFactory(profile__free_views_used=free_views_used))

    assert fetch_feed_names(client, **query) == ["Included"]


def test_top_ten_lead_with_the_badge(sign_in):
    for years in range(12):
        HelperFactory(profile__experience_years=years)

    items = sign_in(FamilyFactory()).get("/feed").json["items"]

    assert [(item["helper"]["experienceYears"], item["isRecommended"]) for item in items] == [
        *((years, True) for years in (11, 10, 9, 8, 7, 6, 5, 4, 3, 2)),
        (1, False),
        (0, False),
    ]


def test_paywalled_family_sees_the_newest_first_without_badges(sign_in):
    yesterday = get_current_time() - timedelta(days=1)
    HelperFactory(profile__display_name="New")
    HelperFactory(
        profile__display_name="Old", profile__district="1039", profile__reviewed_at=yesterday
    )

    items = sign_in(FamilyFactory(profile__free_views_used=5)).get("/feed").json["items"]

    assert [(item["helper"]["displayName"], item["isRecommended"]) for item in items] == [
        ("New", False),
        ("Old", False),
    ]


@pytest.mark.parametrize("limit", [10, 12])
def test_paging_shows_each_helper_once_although_swipes_change_the_top_ten(sign_in, limit):
    helpers = HelperFactory.create_batch(16)
    client = sign_in(FamilyFactory())
    first_page = client.get(f"/feed?limit={limit}").json
    for item in first_page["items"][:5]:
        client.put(f"/swipes/{item['helper']['id']}", json={"decision": "pass"})

    second_page = client.get("/feed", query_string={"cursor": first_page["nextCursor"]}).json

    shown_ids = [item["helper"]["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(shown_ids) == sorted(str(helper.id) for helper in helpers)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    "query", ["cursor=abc", "cursor=abc.AAAA", "cursor=abc.", "districts=9999", "salaryMin=-1"]
)
def test_invalid_query_returns_422(sign_in, query):
    assert sign_in(FamilyFactory()).get(f"/feed?{query}").status_code == 422


def test_helper_cannot_read_the_feed(sign_in):
    assert sign_in(HelperFactory()).get("/feed").status_code == 403


def test_first_page_takes_four_statements(sign_in, record_statements):
    HelperFactory.create_batch(15, profile__district="1039", profile__languages=["en"])
    client = sign_in(FamilyFactory())

    with record_statements() as statements:
        client.get("/feed")

    assert len(statements) == 4
