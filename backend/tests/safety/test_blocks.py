import pytest

from tests.factories.pairs import create_block, create_chat, create_offer, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_all, fetch_one
from waijai.models.block import Block
from waijai.models.offer import Offer


@pytest.fixture
def family():
    return FamilyFactory()


@pytest.fixture
def helper():
    return HelperFactory()


def test_repeated_block_is_stored_once(sign_in, family, helper):
    client = sign_in(family)

    status_codes = [client.put(f"/blocks/{helper.id}").status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert len(fetch_all(Block)) == 1


def test_blocking_oneself_returns_404(sign_in, family):
    assert sign_in(family).put(f"/blocks/{family.id}").status_code == 404


def test_block_withdraws_the_other_sides_open_offer(sign_in, family, helper):
    create_offer(create_chat(family, helper))

    sign_in(helper).put(f"/blocks/{family.id}")

    assert fetch_one(Offer).status == "withdrawn"


def test_block_tells_the_blocked_users_app_to_refresh(sign_in, connect_socket, family, helper):
    socket = connect_socket(helper)

    sign_in(family).put(f"/blocks/{helper.id}")

    assert socket.get_events("visibility.updated") == [{"userId": str(family.id)}]


def test_unblock_removes_only_the_callers_block(sign_in, family, helper):
    create_block(family, helper)
    create_block(helper, family)

    sign_in(family).delete(f"/blocks/{helper.id}")

    assert fetch_one(Block).blocker_id == helper.id


def test_unblock_without_a_block_publishes_nothing(sign_in, connect_socket, family, helper):
    socket = connect_socket(helper)

    sign_in(family).delete(f"/blocks/{helper.id}")

    assert socket.get_events("visibility.updated") == []


def test_restricted_users_lists_each_user_once_newest_first(sign_in, family):
    mali, nok, dao = (HelperFactory(profile__display_name=name) for name in ("Mali", "Nok", "Dao"))
    create_block(family, mali)
    create_report(family, nok)
    create_report(family, dao)
    create_block(family, dao)

    items = sign_in(family).get("/restricted-users").json["items"]

    assert [(row["user"]["displayName"], row["isBlocked"], row["isHidden"]) for row in items] == [
        ("Dao", True, True),
        ("Nok", False, True),
        ("Mali", True, False),
    ]


def test_restricted_users_omits_those_who_restricted_the_caller(sign_in, family, helper):
    create_block(helper, family)
    create_report(helper, family)

    assert sign_in(family).get("/restricted-users").json["items"] == []


def test_restricted_users_page_takes_three_statements(sign_in, record_statements, family):
    client = sign_in(family)
    for _ in range(5):
        create_block(family, HelperFactory())
    cursor = client.get("/restricted-users?limit=2").json["nextCursor"]

    with record_statements() as statements:
        page = client.get(f"/restricted-users?cursor={cursor}").json

    assert len(page["items"]) == 3
    assert len(statements) == 3
