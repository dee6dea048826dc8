"""New terms on the same hire."""

from datetime import date
from uuid import uuid4

import pytest

from tests.factories.hires import create_signed_in_pair
from tests.factories.pairs import create_chat, create_hire, create_scheduled_hire
from tests.factories.terms import build_scheduled_offer_body
from tests.factories.users import HelperFactory
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.notification import Notification
from waijai.models.offer import Offer


@pytest.fixture
def pair(time_machine, sign_in):
    time_machine.move_to("2027-03-10T03:00:00Z")
    return create_signed_in_pair(sign_in)


@pytest.fixture(autouse=True)
def hire(pair):
    return create_scheduled_hire(pair.chat)


def propose_raise(pair, **values):
    body = build_scheduled_offer_body(**{"salaryThb": 16_500, "startDate": "2027-03-16"} | values)
    return pair.helper_client.post(f"/chats/{pair.chat.id}/offers", json=body)


def accept_offer(pair, offer):
    return pair.family_client.post(f"/offers/{offer['id']}/accept")


def pay_february(pair, hire):
    body = {"totalThb": 7_500, "paidThb": 7_500, "paidOn": "2027-03-10"}
    pair.family_client.put(f"/hires/{hire.id}/statements/2027-02-01/payment", json=body)


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def test_accepted_proposal_keeps_the_hire(pair, hire):
    accept_offer(pair, propose_raise(pair).json)

    assert [stored_hire.id for stored_hire in fetch_all(Hire)] == [hire.id]


def test_new_terms_are_upcoming_before_their_date(pair):
    hire = accept_offer(pair, propose_raise(pair).json).json

    assert (hire["terms"]["salaryThb"], hire["upcomingTerms"]["salaryThb"]) == (15_000, 16_500)


def test_new_terms_apply_from_their_date(pair, time_machine):
    accept_offer(pair, propose_raise(pair).json)
    time_machine.move_to("2027-03-16T03:00:00Z")

    (hire,) = pair.helper_client.get("/hires").json["items"]

    assert (hire["terms"]["salaryThb"], hire["upcomingTerms"]) == (16_500, None)


def test_repeated_acceptance_adds_one_version(pair):
    offer = propose_raise(pair).json
    accept_offer(pair, offer)

    response = accept_offer(pair, offer)

    assert (response.status_code, len(fetch_all(HireTerms))) == (200, 2)


def test_counter_offer_is_a_change_of_terms_too(pair):
    path = f"/offers/{propose_raise(pair).json['id']}/counter"

    counter = pair.family_client.post(path, json=build_scheduled_offer_body(startDate="2027-04-01"))

    assert counter.json["isTermsChange"] is True


def test_proposer_is_told_of_the_acceptance(pair):
    accept_offer(pair, propose_raise(pair).json)

    assert fetch_one(Notification, user_id=pair.helper.id).kind == "terms_accepted"


def test_each_version_has_its_agreement(pair):
    accept_offer(pair, propose_raise(pair, startDate="2027-03-10").json)

    agreements = pair.helper_client.get("/agreements").json["items"]

    versions = [(item["terms"]["salaryThb"], item["isReplaced"]) for item in agreements]
    assert versions == [(16_500, False), (15_000, True)]


def test_earlier_agreement_is_read_by_its_id(pair, hire):
    terms_id = fetch_one(HireTerms).id
    accept_offer(pair, propose_raise(pair).json)

    agreement = pair.helper_client.get(f"/hires/{hire.id}/agreement?termsId={terms_id}").json

    assert agreement["terms"]["salaryThb"] == 15_000


def test_new_terms_require_weekdays(pair):
    assert propose_raise(pair, weekdays=None).json["error"]["details"] == {"weekdays": ["required"]}


@pytest.mark.parametrize("start_date", ["2027-02-14", "2027-05-01"])
def test_new_terms_start_inside_the_hire(pair, hire, start_date):
    update_record(hire, last_working_day=date(2027, 4, 30))

    assert get_error(propose_raise(pair, startDate=start_date)) == (422, "terms_outside_hire")


def test_new_terms_cannot_start_in_a_paid_month(pair, hire):
    pay_february(pair, hire)

    assert get_error(propose_raise(pair, startDate="2027-02-28")) == (422, "terms_in_paid_month")


def test_proposal_cannot_be_accepted_once_its_month_is_paid(pair, hire):
    offer = propose_raise(pair, startDate="2027-02-28").json
    pay_february(pair, hire)

    assert get_error(accept_offer(pair, offer)) == (422, "terms_in_paid_month")


def test_end_of_the_hire_withdraws_its_proposal(pair, hire):
    propose_raise(pair)

    pair.family_client.post(f"/hires/{hire.id}/end")

    assert fetch_one(Offer, version=2).status == "withdrawn"


def test_negotiation_lists_accepted_new_terms_and_omits_declined_ones(pair, hire):
    pair.family_client.post(f"/offers/{propose_raise(pair).json['id']}/decline")
    accept_offer(pair, propose_raise(pair).json)

    offers = pair.helper_client.get(f"/hires/{hire.id}/offers").json["items"]

    assert [offer["version"] for offer in offers] == [3, 1]


def test_first_weekdays_in_a_later_month_give_an_estimate_with_its_entries(pair, sign_in):
    helper = HelperFactory()
    hire = create_hire(create_chat(pair.family, helper))
    body = build_scheduled_offer_body(salaryThb=15_000, startDate="2027-04-01")
    accept_offer(pair, sign_in(helper).post(f"/chats/{hire.chat_id}/offers", json=body).json)
    bonus = {"id": str(uuid4()), "kind": "bonus", "firstDate": "2027-04-13", "amountThb": 1_000}
    pair.family_client.post(f"/hires/{hire.id}/entries", json=bonus)

    statements = pair.family_client.get(f"/hires/{hire.id}/statements").json["items"]

    assert [statement["totalThb"] for statement in statements] == [16_000]
