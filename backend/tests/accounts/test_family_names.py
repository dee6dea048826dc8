import json
from pathlib import Path
from typing import get_args

import pytest

from tests.factories.users import FamilyFactory
from tests.support.clients import get_error
from waijai.enums import UiLanguage

CATALOGUE_DIRECTORY = Path(__file__).parents[3] / "mobile/src/i18n/locales"


@pytest.fixture
def save_name(sign_in):
    client = sign_in(FamilyFactory())
    return lambda name: client.put(
        "/me/family-profile", json={"displayName": name, "district": "1004"}
    )


@pytest.mark.parametrize("language", get_args(UiLanguage))
@pytest.mark.parametrize("key", ["deletedUser", "unnamedUser"])
def test_label_of_the_app_is_refused(save_name, language, key):
    catalogue = json.loads((CATALOGUE_DIRECTORY / f"{language}.json").read_text())

    assert get_error(save_name(catalogue["common"][key])) == (422, "name_reserved")


@pytest.mark.parametrize(
    "name",
    [
        "DELETED  USER.",
        "[deleted_user]",
        "Ｄｅｌｅｔｅｄ\u3000ｕｓｅｒ",
        "Dele\u200bted\u3164user",
        "DeIeted user",
        "D\u0435l\u0435ted user",
        "Utilisateur supprime",
        "Waijai Support",
    ],
    ids=ascii,
)
def test_lookalike_of_a_label_is_refused(save_name, name):
    assert get_error(save_name(name)) == (422, "name_reserved")


@pytest.mark.parametrize(
    "name",
    [
        "Cutie LINE 0812345678",
        "เอมม่า ๐๘๑๒๓๔๕๖๗๘",
        "Emma emma@example.com",
        "Emma ไอดีไลน์ emma_2533",
        "www.example.com",
    ],
    ids=ascii,
)
def test_name_with_contact_details_is_refused(save_name, name):
    assert get_error(save_name(name)) == (422, "name_has_contact_details")


@pytest.mark.parametrize(
    "name", ["Line Andersen", "Dr. J.R. Smith", "Emma & Tom 2", "ไว้ใจ", "用户"]
)
def test_ordinary_name_is_accepted(save_name, name):
    assert save_name(name).status_code == 200
