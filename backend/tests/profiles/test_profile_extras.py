"""The optional facts of a helper's profile."""

import pytest

from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_one
from tests.support.exports import export_records
from waijai.models.helper_profile import HelperProfile

PATH = "/me/helper-profile/extras"
EXTRAS = {
    "availableFrom": "2027-01-04",
    "weekdays": [1, 2, 6],
    "languageLevels": {"th": "native"},
    "childAges": ["baby", "toddler"],
    "pets": ["dog"],
    "travelDistricts": ["1004", "1039"],
    "bio": "I love picture books",
}


@pytest.fixture
def helper():
    return HelperFactory(profile__languages=["th"], profile__district="1033")


@pytest.fixture
def helper_client(sign_in, helper):
    return sign_in(helper)


def test_family_sees_every_saved_fact(sign_in, helper, helper_client):
    helper_client.patch(PATH, json=EXTRAS)

    profile = sign_in(FamilyFactory()).put(f"/profile-views/{helper.id}").json["helper"]

    assert {name: profile["extras"][name] for name in EXTRAS} == EXTRAS


def test_omitted_field_keeps_its_value(helper_client):
    helper_client.patch(PATH, json={"bio": "I love picture books"})

    extras = helper_client.patch(PATH, json={"pets": ["cat"]}).json["extras"]

    assert extras["bio"] == "I love picture books"


def test_null_clears_the_start_date(helper_client):
    helper_client.patch(PATH, json={"availableFrom": "2027-01-04"})

    extras = helper_client.patch(PATH, json={"availableFrom": None}).json["extras"]

    assert extras["availableFrom"] is None


def test_weekdays_are_sorted_without_duplicates(helper_client):
    extras = helper_client.patch(PATH, json={"weekdays": [5, 1, 5]}).json["extras"]

    assert extras["weekdays"] == [1, 5]


def test_level_of_a_language_that_she_does_not_list_is_omitted(helper_client):
    body = {"languageLevels": {"th": "native", "fr": "basic"}}

    assert helper_client.patch(PATH, json=body).json["extras"]["languageLevels"] == {"th": "native"}


def test_own_district_is_no_travel_district(helper_client):
    body = {"travelDistricts": ["1033", "1039"]}

    assert helper_client.patch(PATH, json=body).json["extras"]["travelDistricts"] == ["1039"]


@pytest.mark.parametrize(
    "body",
    [
        {"availableFrom": "2999-01-01"},
        {"weekdays": [0]},
        {"weekdays": None},
        {"languageLevels": {"xx": "native"}},
        {"pets": ["dragon"]},
        {"travelDistricts": ["9999"]},
        {"bio": "a" * 501},
    ],
)
def test_invalid_fact_returns_422(helper_client, body):
    assert helper_client.patch(PATH, json=body).status_code == 422


@pytest.mark.parametrize(("verify_status", "expected_status"), [("draft", 404), ("pending", 200)])
def test_facts_follow_the_first_submission(sign_in, verify_status, expected_status):
    client = sign_in(HelperFactory(profile__verify_status=verify_status))

    assert client.patch(PATH, json={"pets": ["dog"]}).status_code == expected_status


def test_save_leaves_an_open_editor_current(helper_client):
    version = helper_client.get("/me/helper-profile").json["version"]

    assert helper_client.patch(PATH, json=EXTRAS).json["version"] == version


def test_save_is_announced_to_families_once(helper, helper_client, connect_socket):
    socket = connect_socket(FamilyFactory())

    helper_client.patch(PATH, json=EXTRAS)
    helper_client.patch(PATH, json=EXTRAS)

    assert socket.get_events("helper.updated") == [{"helperId": str(helper.id)}]


def test_contact_details_are_not_stored(helper_client):
    helper_client.patch(PATH, json={"bio": "Call 081 234 5678 or mali@example.com"})

    assert fetch_one(HelperProfile).bio == "Call ••• or •••"


def test_writer_is_shown_the_masked_bio_first(helper_client):
    text = "Call 081 234 5678"

    response = helper_client.patch(PATH, json={"bio": text, "expectedText": text})

    assert get_error(response) == (409, "text_masked")
    assert response.json["error"]["details"] == {"publishedText": "Call •••"}
    assert fetch_one(HelperProfile).bio == ""


def test_edit_clears_the_cached_translations(sign_in):
    helper = HelperFactory(profile__bio="Old", profile__bio_translations={"ja": "古い"})

    extras = sign_in(helper).patch(PATH, json={"bio": "New"}).json["extras"]

    assert extras["bioTranslations"] == {}


def test_export_contains_the_facts(helper_client):
    helper_client.patch(PATH, json=EXTRAS)

    (profile,) = export_records(helper_client)["helperProfiles"]

    assert {name: profile[name] for name in EXTRAS} == EXTRAS


def test_deletion_erases_the_facts(helper_client):
    helper_client.patch(PATH, json=EXTRAS)

    helper_client.delete("/me")

    profile = fetch_one(HelperProfile)
    assert (profile.bio, profile.available_from, profile.travel_districts) == ("", None, [])
