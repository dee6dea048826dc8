"""What a new version says about the offer that it replaces."""

from tests.factories.hires import build_offer_body
from tests.factories.pairs import create_offer
from tests.support.clients import get_error
from tests.support.database import fetch_one
from waijai.models.offer import Offer


def revise_offer(client, offer):
    return client.post(f"/offers/{offer.id}/revise", json=build_offer_body(salaryThb=14_000))


def test_counter_offer_carries_the_earlier_notes(pair):
    offer = create_offer(pair.chat, notes="13th-month bonus")

    response = pair.helper_client.post(f"/offers/{offer.id}/counter", json=build_offer_body())

    assert response.json["counteredOffer"]["notes"] == "13th-month bonus"


def test_revision_becomes_the_open_offer(pair):
    revise_offer(pair.family_client, create_offer(pair.chat, salary_thb=41_000))

    assert fetch_one(Offer, status="sent").salary_thb == 14_000


def test_revised_offer_is_withdrawn(pair):
    revise_offer(pair.family_client, create_offer(pair.chat))

    assert fetch_one(Offer, version=1).status == "withdrawn"


def test_helper_revises_her_own_offer(pair):
    offer = create_offer(pair.chat, from_id=pair.helper.id)

    assert revise_offer(pair.helper_client, offer).status_code == 201


def test_recipient_cannot_revise_an_offer(pair):
    assert revise_offer(pair.helper_client, create_offer(pair.chat)).status_code == 403


def test_accepted_offer_cannot_be_revised(pair):
    offer = create_offer(pair.chat, status="accepted")

    assert get_error(revise_offer(pair.family_client, offer)) == (409, "offer_not_open")
