from functools import partial
from uuid import uuid4

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.pairs import create_block, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.models.notification import Notification
from waijai.models.swipe import Swipe


def put_swipe(client, helper, decision):
    return client.put(f"/swipes/{helper.id}", json={"decision": decision})


def fetch_shortlist_names(client):
    return [card["displayName"] for card in client.get("/shortlist").json["items"]]


def test_shortlist_has_the_likes_newest_first(sign_in):
    client = sign_in(FamilyFactory())

    for name, decision in [("Mali", "like"), ("Bua", "pass"), ("Dao", "like")]:
        put_swipe(client, HelperFactory(profile__display_name=name), decision)

    assert fetch_shortlist_names(client) == ["Dao", "Mali"]


def test_repeated_like_keeps_the_shortlist_order(sign_in):
    client = sign_in(FamilyFactory())
    mali = HelperFactory()
    put_swipe(client, mali, "like")
    put_swipe(client, HelperFactory(profile__display_name="Dao"), "like")

    put_swipe(client, mali, "like")

    assert fetch_shortlist_names(client) == ["Dao", "Mali"]


def test_paywalled_family_turns_a_like_into_a_pass(sign_in):
    family, helper = FamilyFactory(profile__free_views_used=5), HelperFactory()
    create_swipe(family, helper, "like")

    put_swipe(sign_in(family), helper, "pass")

    assert fetch_one(Swipe).decision == "pass"


def test_paywalled_like_returns_402_and_records_no_swipe(sign_in):
    client = sign_in(FamilyFactory(profile__free_views_used=5))

    assert put_swipe(client, HelperFactory(), "like").status_code == 402
    assert fetch_all(Swipe) == []


def test_like_notifies_the_helper(sign_in):
    family, helper = FamilyFactory(), HelperFactory()

    put_swipe(sign_in(family), helper, "like")

    notification = fetch_one(Notification, user_id=helper.id)
    assert notification.kind == "liked"
    assert notification.actor_id == family.id


def test_pass_notifies_nobody(sign_in):
    put_swipe(sign_in(FamilyFactory()), HelperFactory(), "pass")

    assert fetch_all(Notification) == []


def test_like_after_undo_does_not_notify_again(sign_in):
    client, helper = sign_in(FamilyFactory()), HelperFactory()
    put_swipe(client, helper, "like")
    client.delete(f"/swipes/{helper.id}")

    put_swipe(client, helper, "like")

    assert len(fetch_all(Notification)) == 1


def test_parallel_likes_notify_once(sign_in):
    family, helper = FamilyFactory(), HelperFactory()

    run_in_parallel(*(partial(put_swipe, sign_in(family), helper, "like") for _ in range(2)))

    assert len(fetch_all(Notification)) == 1


def test_undo_returns_the_helper_to_the_feed(sign_in):
    client, helper = sign_in(FamilyFactory()), HelperFactory()
    put_swipe(client, helper, "pass")

    client.delete(f"/swipes/{helper.id}")

    assert len(client.get("/feed").json["items"]) == 1


def test_pass_count_ignores_likes_and_other_families(sign_in):
    family = FamilyFactory()
    create_swipe(family, HelperFactory(), "pass")
    create_swipe(family, HelperFactory(), "like")
    create_swipe(FamilyFactory(), HelperFactory(), "pass")

    assert sign_in(family).get("/passes").json == {"passCount": 1}


def test_clearing_passes_keeps_likes_and_other_families_passes(sign_in):
    family, other_family = FamilyFactory(), FamilyFactory()
    create_swipe(family, HelperFactory(), "pass")
    create_swipe(family, HelperFactory(), "like")
    create_swipe(other_family, HelperFactory(), "pass")

    sign_in(family).delete("/passes")

    assert {(swipe.family_id, swipe.decision) for swipe in fetch_all(Swipe)} == {
        (family.id, "like"),
        (other_family.id, "pass"),
    }


def test_pass_count_applies_the_filters(sign_in):
    family = FamilyFactory()
    create_swipe(family, HelperFactory(profile__district="1039"), "pass")
    create_swipe(family, HelperFactory(profile__district="1004"), "pass")

    assert sign_in(family).get("/passes?districts=1039").json == {"passCount": 1}


@pytest.mark.parametrize("fields", [{"profile__is_paused": True}, {"status": "suspended"}])
def test_pass_count_omits_a_helper_whom_the_feed_cannot_show(sign_in, fields):
    family = FamilyFactory()
    create_swipe(family, HelperFactory(**fields), "pass")

    assert sign_in(family).get("/passes").json == {"passCount": 0}


def test_clearing_passes_keeps_those_outside_the_filters(sign_in):
    family, other_helper = FamilyFactory(), HelperFactory(profile__district="1004")
    create_swipe(family, HelperFactory(profile__district="1039"), "pass")
    create_swipe(family, other_helper, "pass")

    sign_in(family).delete("/passes?districts=1039")

    assert fetch_one(Swipe).helper_id == other_helper.id


def test_lowest_salary_of_zero_is_no_lower_bound(sign_in):
    HelperFactory()

    assert len(sign_in(FamilyFactory()).get("/feed?salaryMin=0").json["items"]) == 1


def test_swipe_on_an_unknown_helper_returns_404(sign_in):
    response = sign_in(FamilyFactory()).put(f"/swipes/{uuid4()}", json={"decision": "like"})

    assert response.status_code == 404


def test_like_of_a_blocking_helper_returns_403(sign_in):
    family, helper = FamilyFactory(), HelperFactory()
    create_block(helper, family)

    assert put_swipe(sign_in(family), helper, "like").status_code == 403


@pytest.mark.parametrize(
    "hide",
    [
        create_block,
        create_report,
        pytest.param(lambda _, helper: update_record(helper, status="suspended"), id="suspend"),
    ],
)
def test_shortlist_omits_an_unreachable_helper(sign_in, hide):
    family, helper = FamilyFactory(), HelperFactory()
    create_swipe(family, helper, "like")

    hide(family, helper)

    assert fetch_shortlist_names(sign_in(family)) == []


def test_shortlist_keeps_a_paused_helper(sign_in):
    family = FamilyFactory()
    create_swipe(family, HelperFactory(profile__is_paused=True), "like")

    assert sign_in(family).get("/shortlist").json["items"][0]["isPaused"] is True


def test_every_shortlist_page_has_the_total_count(sign_in):
    family = FamilyFactory()
    for helper in HelperFactory.create_batch(3):
        create_swipe(family, helper, "like")
    client = sign_in(family)

    first_page = client.get("/shortlist?limit=2").json
    last_page = client.get("/shortlist", query_string={"cursor": first_page["nextCursor"]}).json

    assert len(first_page["items"]) == 2
    assert first_page["totalCount"] == 3
    assert len(last_page["items"]) == 1
    assert last_page["totalCount"] == 3


def test_shortlist_takes_two_statements(sign_in, record_statements):
    family = FamilyFactory()
    for helper in HelperFactory.create_batch(5):
        create_swipe(family, helper, "like")
    client = sign_in(family)

    with record_statements() as statements:
        client.get("/shortlist")

    assert len(statements) == 2
