from typing import get_args

import pytest

from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_one
from waijai.enums import Language
from waijai.models.family_profile import FamilyProfile

PROFILE = {"displayName": "Anna", "district": "1004", "householdNote": "Two children"}


def test_preferences_update_changes_only_the_given_fields(sign_in):
    client = sign_in(HelperFactory())

    client.patch("/me", json={"uiLang": "lo", "notifyTasks": False, "chatLang": None})

    me = client.get("/me").json
    assert me["uiLang"] == "lo"
    assert me["chatLang"] == "th"
    assert me["notifyTasks"] is False
    assert me["notifyMessages"] is True


def test_preferences_update_cannot_change_the_role(sign_in):
    assert sign_in(HelperFactory()).patch("/me", json={"role": "admin"}).json["role"] == "helper"


def test_unsupported_interface_language_returns_422(sign_in):
    assert sign_in(HelperFactory()).patch("/me", json={"uiLang": "de"}).status_code == 422


def test_at_least_25_chat_languages_are_accepted(sign_in):
    client = sign_in(HelperFactory())

    stored_languages = {
        client.patch("/me", json={"chatLang": code}).json["chatLang"] for code in get_args(Language)
    }

    assert len(stored_languages) >= 25


def test_preferences_update_reaches_other_devices(sign_in, connect_socket):
    helper = HelperFactory()
    socket = connect_socket(helper)

    sign_in(helper).patch("/me", json={"chatLang": "my"})

    assert socket.get_events("me.updated") == [{}]


def test_paywalled_family_saves_its_profile(sign_in):
    client = sign_in(FamilyFactory(profile__free_views_used=5))

    client.put("/me/family-profile", json=PROFILE)

    assert client.get("/me").json["family"].items() >= PROFILE.items()


@pytest.mark.parametrize("name", ["น้ำฝน", "မေသူ", "ນ້ອຍ", "เมย์", "𠮷田", "D'Arc"])
def test_family_name_is_stored_unchanged(sign_in, name):
    client = sign_in(FamilyFactory())

    response = client.put("/me/family-profile", json=PROFILE | {"displayName": name})

    assert response.json["family"]["displayName"] == name


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", " \u200b"), ("displayName", "\u3164"), ("district", "1051")],
)
def test_invalid_family_profile_names_the_field(sign_in, field, value):
    response = sign_in(FamilyFactory()).put("/me/family-profile", json=PROFILE | {field: value})

    assert list(response.json["error"]["details"]) == [field]


@pytest.mark.parametrize(
    ("note", "expected_translations"), [("Two children", {"th": "ลูกสองคน"}), ("One cat", {})]
)
def test_translations_are_cleared_only_by_a_note_edit(sign_in, note, expected_translations):
    family = FamilyFactory(
        profile__household_note="Two children",
        profile__household_note_translations={"th": "ลูกสองคน"},
    )

    sign_in(family).put("/me/family-profile", json=PROFILE | {"householdNote": note})

    assert fetch_one(FamilyProfile).household_note_translations == expected_translations
