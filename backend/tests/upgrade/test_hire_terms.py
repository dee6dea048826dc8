from tests.support.database import fetch_all
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms


def test_every_hire_has_the_chat_of_its_offer():
    hires = fetch_all(Hire)

    assert [hire.chat_id for hire in hires] == [hire.offer.chat_id for hire in hires]


def test_every_hire_has_terms():
    assert len({terms.hire_id for terms in fetch_all(HireTerms)}) == 5


def test_agreement_has_the_accepted_salary_and_both_names(sign_in_as):
    (agreement,) = sign_in_as("champa").get("/agreements").json["items"]

    assert agreement["terms"]["salaryThb"] == 16_000
    assert agreement["family"]["user"]["displayName"] == "Emma"
    assert agreement["helper"]["user"]["displayName"] == "Champa"
