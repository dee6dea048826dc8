from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.hires import build_offer_body, create_signed_in_pair, revoke_entitlement
from tests.factories.pairs import create_block, create_hire, create_offer, create_report
from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_all, fetch_one
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.notification import Notification
from waijai.models.offer import Offer
from waijai.services.hires.offers import withdraw_user_offers


def post_offer(pair, **values):
    return pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=build_offer_body(**values))


def post_counter(client, offer_id, **values):
    return client.post(f"/offers/{offer_id}/counter", json=build_offer_body(**values))


def test_accepted_counter_offer_creates_one_hire_with_version_2_terms(pair):
    offer = post_offer(pair).json
    counter = post_counter(pair.helper_client, offer["id"], salaryThb=15_000).json

    pair.family_client.post(f"/offers/{counter['id']}/accept")

    (hire,) = pair.helper_client.get("/hires").json["items"]
    assert hire["status"] == "active"
    assert hire["offer"]["version"] == 2
    assert hire["offer"]["salaryThb"] == 15_000


def test_counter_offer_carries_the_terms_that_it_replaces(pair):
    offer = create_offer(pair.chat)

    post_counter(pair.helper_client, offer.id, salaryThb=15_000)

    counter, countered = pair.family_client.get(f"/chats/{pair.chat.id}/offers").json["items"]
    assert counter["counteredOffer"]["salaryThb"] == 14_000
    assert counter["status"] == "sent"
    assert countered["status"] == "countered"


def test_counter_offer_publishes_both_versions(pair, connect_socket):
    offer = create_offer(pair.chat)
    socket = connect_socket(pair.family)

    post_counter(pair.helper_client, offer.id)

    offers = [event["offer"] for event in socket.get_events("offer.updated")]
    assert [(item["version"], item["status"]) for item in offers] == [(1, "countered"), (2, "sent")]


def test_offer_notifies_the_recipient(pair):
    post_offer(pair)

    assert fetch_one(Notification, user_id=pair.helper.id).kind == "offer_received"


def test_helper_cannot_send_the_first_offer(pair):
    response = pair.helper_client.post(f"/chats/{pair.chat.id}/offers", json=build_offer_body())

    assert response.status_code == 403


def test_retried_offer_is_stored_once(pair):
    offer_id = str(uuid4())
    post_offer(pair, id=offer_id)

    response = post_offer(pair, id=offer_id)

    assert response.status_code == 201
    assert len(fetch_all(Message)) == 1


def test_retried_counter_offer_is_stored_once(pair):
    offer, counter_id = create_offer(pair.chat), str(uuid4())
    post_counter(pair.helper_client, offer.id, id=counter_id)

    response = post_counter(pair.helper_client, offer.id, id=counter_id)

    assert response.status_code == 201
    assert response.json["version"] == 2


def test_id_of_an_offer_in_another_chat_returns_409(pair, sign_in):
    other_offer = create_offer(create_signed_in_pair(sign_in).chat)

    assert get_error(post_offer(pair, id=str(other_offer.id))) == (409, "id_in_use")


def test_second_open_offer_returns_409(pair):
    create_offer(pair.chat)

    assert get_error(post_offer(pair)) == (409, "offer_already_open")


def test_offer_without_weekdays_during_active_hire_returns_422(pair):
    create_hire(pair.chat)

    assert get_error(post_offer(pair)) == (422, "invalid_input")


def test_offer_after_a_decline_gets_the_next_version(pair):
    create_offer(pair.chat, status="declined")

    assert post_offer(pair).json["version"] == 2


@pytest.mark.parametrize("action", ["accept", "decline", "counter"])
def test_answer_to_a_stale_version_returns_the_current_offer(pair, action):
    stale_offer = create_offer(pair.chat, status="withdrawn")
    create_offer(pair.chat, version=2)

    path = f"/offers/{stale_offer.id}/{action}"
    response = pair.helper_client.post(path, json=build_offer_body())

    assert get_error(response) == (409, "offer_not_open")
    assert response.json["error"]["details"]["currentOffer"]["version"] == 2


@pytest.mark.parametrize("action", ["accept", "decline", "counter"])
def test_sender_cannot_answer_own_offer(pair, action):
    offer = create_offer(pair.chat)

    response = pair.family_client.post(f"/offers/{offer.id}/{action}", json=build_offer_body())

    assert response.status_code == 403


def test_recipient_cannot_withdraw(pair):
    offer = create_offer(pair.chat)

    assert pair.helper_client.post(f"/offers/{offer.id}/withdraw").status_code == 403


def test_withdrawal_notifies_the_recipient(pair):
    offer = create_offer(pair.chat)

    response = pair.family_client.post(f"/offers/{offer.id}/withdraw")

    assert response.json["status"] == "withdrawn"
    assert fetch_one(Notification, user_id=pair.helper.id).kind == "offer_withdrawn"


def test_retried_decline_appends_one_timeline_row(pair):
    offer = create_offer(pair.chat)
    pair.helper_client.post(f"/offers/{offer.id}/decline")

    response = pair.helper_client.post(f"/offers/{offer.id}/decline")

    assert response.json["status"] == "declined"
    assert fetch_one(Message).kind == "offer_answer"


def test_offer_of_another_pair_returns_404(pair, sign_in):
    offer = create_offer(pair.chat)

    assert sign_in(HelperFactory()).post(f"/offers/{offer.id}/accept").status_code == 404


def test_unknown_offer_returns_404(pair):
    assert pair.helper_client.post(f"/offers/{uuid4()}/accept").status_code == 404


def test_block_refuses_an_offer(pair):
    create_block(pair.helper, pair.family)

    assert get_error(post_offer(pair)) == (403, "blocked")


def test_reporter_receives_no_offer_event(pair, connect_socket):
    create_report(pair.helper, pair.family)
    socket = connect_socket(pair.helper)

    response = post_offer(pair)

    assert response.status_code == 201
    assert socket.get_events("offer.updated") == []


def test_paywalled_family_cannot_send_an_offer(pair):
    revoke_entitlement(pair.family)

    assert post_offer(pair).status_code == 402


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("salaryThb", 0),
        ("salaryThb", 99_999_999_999),
        ("daysPerWeek", 0),
        ("daysPerWeek", 8),
        ("hoursPerDay", 0),
        ("hoursPerDay", 25),
        ("startDate", "0001-01-01"),
        ("notes", "x" * 1001),
    ],
)
def test_term_out_of_range_returns_422_for_its_field(pair, field, value):
    response = post_offer(pair, **{field: value})

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == [field]


def test_terms_that_break_labour_law_are_not_refused(pair):
    assert post_offer(pair, salaryThb=5_000, daysPerWeek=7, hoursPerDay=24).status_code == 201


def test_withdraw_user_offers_closes_a_received_offer(app, pair):
    create_offer(pair.chat)

    with app.app_context():
        withdraw_user_offers(pair.helper.id)
        db.session.commit()

    assert fetch_one(Offer).status == "withdrawn"


@pytest.mark.parametrize(
    ("competing_role", "competing_action", "competing_status"),
    [("helper", "counter", "countered"), ("family", "withdraw", "withdrawn")],
)
def test_accept_racing_another_answer_leaves_one_outcome(
    pair, sign_in, competing_role, competing_action, competing_status
):
    offer = create_offer(pair.chat)
    competing_client = sign_in(getattr(pair, competing_role))

    acceptance, competing_answer = run_with_row_contention(
        select(Chat),
        lambda: pair.helper_client.post(f"/offers/{offer.id}/accept"),
        lambda: competing_client.post(
            f"/offers/{offer.id}/{competing_action}", json=build_offer_body()
        ),
    )

    outcome = (
        acceptance.status_code == 409,
        competing_answer.status_code == 409,
        fetch_one(Offer, id=offer.id).status,
        len(fetch_all(Hire)),
    )
    assert outcome in [(False, True, "accepted", 1), (True, False, competing_status, 0)]


def test_parallel_accepts_create_one_hire(pair, sign_in):
    path = f"/offers/{create_offer(pair.chat).id}/accept"
    second_client = sign_in(pair.helper)

    responses = run_with_row_contention(
        select(Chat), lambda: pair.helper_client.post(path), lambda: second_client.post(path)
    )

    assert [response.json["id"] for response in responses] == [str(fetch_one(Hire).id)] * 2
    assert len(fetch_all(Message)) == 1
