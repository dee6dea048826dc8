"""A blocked user cannot write to the blocker through a new name."""

import pytest

from tests.factories.pairs import create_hire
from tests.factories.reports import post_report


@pytest.fixture(autouse=True)
def block_and_rename_family(pair):
    create_hire(pair.chat)
    pair.helper_client.put(f"/blocks/{pair.family.id}")
    profile = {"displayName": "I see you", "district": "1004"}
    pair.family_client.put("/me/family-profile", json=profile)


@pytest.mark.parametrize("path", ["/chats", "/hires"])
def test_blocker_keeps_seeing_the_name_at_the_block(pair, path):
    (item,) = pair.helper_client.get(path).json["items"]

    assert item["otherUser"]["displayName"] == "Emma"


def test_report_after_a_block_keeps_the_name_at_the_block(pair):
    post_report(pair.helper_client, pair.family)

    (item,) = pair.helper_client.get("/restricted-users").json["items"]
    assert item["user"]["displayName"] == "Emma"
