from random import Random
from uuid import UUID

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.job_posts import create_job_post
from tests.factories.users import FamilyFactory, HelperFactory

DISTRICT_MATCH = {"profile__district": "1039"}


def fetch_recommendations(client):
    return client.get("/recommendations").json["items"]


def fetch_only_score(client):
    (recommendation,) = fetch_recommendations(client)
    return recommendation["match"]["score"]


@pytest.mark.parametrize(("district", "expected_score"), [("1039", 40), ("1033", 0)])
def test_same_district_scores_40(sign_in, district, expected_score):
    HelperFactory(profile__district=district, profile__experience_years=0)

    assert fetch_only_score(sign_in(FamilyFactory())) == expected_score


@pytest.mark.parametrize(
    ("salary_thb", "expected_score"), [(13999, 0), (14000, 30), (16000, 30), (16001, 0)]
)
def test_salary_in_the_inclusive_post_range_scores_30(sign_in, salary_thb, expected_score):
    family = FamilyFactory()
    create_job_post(family, salary_min=14000, salary_max=16000)
    HelperFactory(profile__salary_thb=salary_thb, profile__experience_years=0)

    assert fetch_only_score(sign_in(family)) == expected_score


def test_only_the_latest_post_sets_the_budget(sign_in):
    family = FamilyFactory()
    create_job_post(family, salary_min=14000, salary_max=16000)
    create_job_post(family, salary_min=20000, salary_max=25000)
    HelperFactory(profile__salary_thb=15000, profile__experience_years=0)

    assert fetch_only_score(sign_in(family)) == 0


def test_salary_scores_0_without_a_post(sign_in):
    create_job_post(FamilyFactory(), salary_min=14000, salary_max=16000)
    HelperFactory(profile__salary_thb=15000, profile__experience_years=0)

    body = sign_in(FamilyFactory()).get("/recommendations").json

    assert body["items"][0]["match"]["score"] == 0
    assert body["referencePost"] is None


@pytest.mark.parametrize(
    ("older_status", "expected_title"), [("open", "Older"), ("closed", "Newer")]
)
def test_reference_post_is_the_latest_open_one_or_else_the_latest(
    sign_in, older_status, expected_title
):
    family = FamilyFactory()
    create_job_post(family, title="Older", status=older_status)
    create_job_post(family, title="Newer", status="closed")

    body = sign_in(family).get("/recommendations").json

    assert body["referencePost"]["title"] == expected_title


@pytest.mark.parametrize(("district", "expected_score"), [("1004", 40), ("1039", 0)])
def test_post_district_replaces_the_family_district(sign_in, district, expected_score):
    family = FamilyFactory(profile__district="1039")
    create_job_post(family, district="1004", salary_min=30000, salary_max=35000)
    HelperFactory(profile__district=district, profile__experience_years=0)

    assert fetch_only_score(sign_in(family)) == expected_score


@pytest.mark.parametrize("path", ["/recommendations", "/feed"])
@pytest.mark.parametrize(
    ("field", "included", "excluded", "query"),
    [("role_type", "maid", "nanny", "roleType=maid"), ("live_in", "yes", "no", "liveIn=yes")],
)
def test_filters_apply_before_the_ten_are_chosen(sign_in, path, field, included, excluded, query):
    HelperFactory.create_batch(10, **DISTRICT_MATCH, **{f"profile__{field}": excluded})
    helper = HelperFactory(**{f"profile__{field}": included})

    (item,) = sign_in(FamilyFactory()).get(f"{path}?{query}").json["items"]

    assert item["helper"]["id"] == str(helper.id)
    assert item.get("isRecommended") is not False


@pytest.mark.parametrize(
    ("languages", "expected_score"), [(["ja"], 20), (["fr"], 20), (["ja", "fr"], 20), (["th"], 0)]
)
def test_chat_or_interface_language_scores_20(sign_in, languages, expected_score):
    HelperFactory(profile__languages=languages, profile__experience_years=0)

    assert fetch_only_score(sign_in(FamilyFactory(chat_lang="ja", ui_lang="fr"))) == expected_score


@pytest.mark.parametrize(("years", "expected_score"), [(1, 1), (10, 10), (25, 10)])
def test_experience_scores_1_a_year_up_to_10(sign_in, years, expected_score):
    HelperFactory(profile__experience_years=years)

    assert fetch_only_score(sign_in(FamilyFactory())) == expected_score


def test_recommendation_tells_what_matched(sign_in):
    family = FamilyFactory()
    create_job_post(family, salary_min=14000, salary_max=16000)
    HelperFactory(**DISTRICT_MATCH, profile__languages=["th", "en"], profile__experience_years=12)

    assert fetch_recommendations(sign_in(family))[0]["match"] == {
        "score": 100,
        "isSameDistrict": True,
        "isWithinBudget": True,
        "sharedLanguages": ["en"],
    }


def test_family_without_a_district_gets_recommendations(sign_in):
    HelperFactory()

    assert fetch_only_score(sign_in(FamilyFactory(profile__district=None))) == 5


def test_ties_go_to_experience_then_id(sign_in):
    for number, years in [(3, 15), (1, 12), (2, 15)]:
        HelperFactory(id=UUID(int=number), profile__experience_years=years)

    items = fetch_recommendations(sign_in(FamilyFactory()))

    assert [UUID(item["helper"]["id"]).int for item in items] == [2, 3, 1]


def test_experienced_helper_elsewhere_wins_a_tie_with_ten_in_the_district(sign_in):
    family = FamilyFactory()
    create_job_post(family, salary_min=20000, salary_max=25000)
    HelperFactory.create_batch(10, **DISTRICT_MATCH, profile__experience_years=0)
    helper = HelperFactory(profile__salary_thb=20000, profile__experience_years=10)

    assert fetch_recommendations(sign_in(family))[0]["helper"]["id"] == str(helper.id)


@pytest.mark.parametrize("seed", range(3))
def test_top_ten_equals_a_ranking_of_all_helpers(sign_in, seed):
    random = Random(seed)
    family = FamilyFactory()
    create_job_post(family, salary_min=20000, salary_max=25000)
    rank_keys = []
    for _ in range(40):
        is_near, is_affordable, speaks_english = (random.random() < 0.25 for _ in range(3))
        years = random.choice([0, 0, 5, 10, 15])
        helper = HelperFactory(
            profile__district="1039" if is_near else "1001",
            profile__salary_thb=22000 if is_affordable else 30000,
            profile__languages=["en" if speaks_english else "th"],
            profile__experience_years=years,
        )
        score = 40 * is_near + 30 * is_affordable + 20 * speaks_english + min(years, 10)
        rank_keys.append((-score, -years, str(helper.id)))

    items = fetch_recommendations(sign_in(family))

    assert [item["helper"]["id"] for item in items] == [key[2] for key in sorted(rank_keys)[:10]]


def test_only_helpers_whom_the_feed_may_show_are_scored(sign_in):
    family = FamilyFactory()
    create_swipe(family, HelperFactory(), "like")
    HelperFactory(profile__is_paused=True)
    HelperFactory(profile__verify_status="pending")

    assert fetch_recommendations(sign_in(family)) == []


def test_paywalled_family_gets_402(sign_in):
    client = sign_in(FamilyFactory(profile__free_views_used=5))

    assert client.get("/recommendations").status_code == 402
