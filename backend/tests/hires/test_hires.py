import pytest
from sqlalchemy import select

from tests.factories.hires import build_offer_body, revoke_entitlement
from tests.factories.pairs import (
    create_block,
    create_chat,
    create_hire,
    create_offer,
    create_report,
)
from tests.factories.users import HelperFactory
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_all, fetch_one
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.services.hires.hires import end_user_hires


def test_acceptance_notifies_the_sender(pair):
    offer = create_offer(pair.chat)

    hire = pair.helper_client.post(f"/offers/{offer.id}/accept").json

    notification = fetch_one(Notification, user_id=pair.family.id)
    assert notification.kind == "hire_started"
    assert notification.data["hireId"] == hire["id"]


def test_pages_list_active_hires_before_newer_ended_ones(pair):
    create_hire(pair.chat)
    create_hire(create_chat(pair.family, HelperFactory()), status="ended")

    first_page = pair.family_client.get("/hires?limit=1").json
    query = {"limit": 1, "cursor": first_page["nextCursor"]}
    second_page = pair.family_client.get("/hires", query_string=query).json

    hires = first_page["items"] + second_page["items"]
    assert [hire["status"] for hire in hires] == ["active", "ended"]


def test_hire_list_uses_a_constant_number_of_statements(pair, record_statements):
    for _ in range(4):
        create_hire(create_chat(pair.family, HelperFactory()))

    with record_statements() as statements:
        pair.family_client.get("/hires")

    assert len(statements) == 4


def test_negotiation_lists_only_the_chain_that_led_to_the_hire(pair):
    create_offer(pair.chat, status="declined")
    offer = create_offer(pair.chat, version=2)
    counter = pair.helper_client.post(f"/offers/{offer.id}/counter", json=build_offer_body()).json
    hire = pair.family_client.post(f"/offers/{counter['id']}/accept").json

    offers = pair.helper_client.get(f"/hires/{hire['id']}/offers").json["items"]

    assert [item["version"] for item in offers] == [3, 2]


def test_ending_a_hire_informs_the_other_side(pair, connect_socket):
    hire = create_hire(pair.chat)
    socket = connect_socket(pair.family)

    pair.helper_client.post(f"/hires/{hire.id}/end")

    assert socket.get_events("hire.updated") == [{"hireId": str(hire.id), "status": "ended"}]
    assert fetch_one(Notification, user_id=pair.family.id).kind == "hire_ended"


def test_both_sides_ending_in_parallel_append_one_timeline_row(pair):
    path = f"/hires/{create_hire(pair.chat).id}/end"

    responses = run_with_row_contention(
        select(Chat), lambda: pair.family_client.post(path), lambda: pair.helper_client.post(path)
    )

    assert [response.json["status"] for response in responses] == ["ended", "ended"]
    assert fetch_one(Message).kind == "hire_ended"


def test_rehire_is_a_new_hire(pair):
    create_hire(pair.chat, status="ended")
    offer = pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=build_offer_body()).json

    pair.helper_client.post(f"/offers/{offer['id']}/accept")

    assert sorted(hire.status for hire in fetch_all(Hire)) == ["active", "ended"]


def test_family_with_an_active_hire_hires_a_second_helper(pair, sign_in):
    create_hire(pair.chat)
    second_helper = HelperFactory()
    path = f"/chats/{create_chat(pair.family, second_helper).id}/offers"
    offer = pair.family_client.post(path, json=build_offer_body()).json

    sign_in(second_helper).post(f"/offers/{offer['id']}/accept")

    assert [hire.status for hire in fetch_all(Hire)] == ["active", "active"]


def test_paywalled_family_reads_the_terms(pair):
    hire = create_hire(pair.chat)
    revoke_entitlement(pair.family)

    assert len(pair.family_client.get("/hires").json["items"]) == 1
    assert pair.family_client.get(f"/hires/{hire.id}/offers").status_code == 200


def test_paywalled_family_ends_the_hire(pair):
    hire = create_hire(pair.chat)
    revoke_entitlement(pair.family)

    assert pair.family_client.post(f"/hires/{hire.id}/end").status_code == 200


@pytest.mark.parametrize(
    ("restrict_pair", "expected_visibility"), [(create_block, "blocked"), (create_report, "hidden")]
)
def test_active_hire_can_be_ended_after_a_block_or_report(pair, restrict_pair, expected_visibility):
    restrict_pair(pair.helper, pair.family)
    create_hire(pair.chat)

    (hire,) = pair.helper_client.get("/hires").json["items"]
    response = pair.helper_client.post(f"/hires/{hire['id']}/end")

    assert hire["visibility"] == expected_visibility
    assert response.json["status"] == "ended"


def test_report_hides_an_ended_hire_from_the_reporter(pair):
    hire = create_hire(pair.chat, status="ended")
    create_report(pair.helper, pair.family)

    assert pair.helper_client.get("/hires").json["items"] == []
    assert pair.helper_client.get(f"/hires/{hire.id}/offers").status_code == 404


def test_target_of_a_report_sees_the_reporter_as_unavailable(pair):
    create_hire(pair.chat)
    create_report(pair.helper, pair.family)

    assert pair.family_client.get("/hires").json["items"][0]["visibility"] == "unavailable"


def test_hire_of_another_pair_returns_404(pair, sign_in):
    hire = create_hire(pair.chat)

    assert sign_in(HelperFactory()).post(f"/hires/{hire.id}/end").status_code == 404


def test_end_user_hires_ends_every_active_hire(app, pair):
    create_hire(pair.chat)
    create_hire(create_chat(pair.family, HelperFactory()))

    with app.app_context():
        end_user_hires(pair.family.id)
        db.session.commit()

    assert [hire.status for hire in fetch_all(Hire)] == ["ended", "ended"]
