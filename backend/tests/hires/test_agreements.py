import pytest

from tests.factories.hires import revoke_entitlement
from tests.factories.pairs import create_block, create_hire, create_offer, create_report
from tests.factories.users import AdminFactory, HelperFactory
from tests.support.database import fetch_one, update_record
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.hire import Hire


@pytest.fixture(autouse=True)
def set_names_and_languages(pair):
    update_record(pair.family, ui_lang="ja")
    update_record(pair.helper, ui_lang="lo", chat_lang="th")
    update_record(fetch_one(FamilyProfile), display_name="Emma")
    update_record(fetch_one(HelperProfile), display_name="Mali")


def accept_offer(pair, **values):
    offer = create_offer(pair.chat, **values)
    pair.helper_client.post(f"/offers/{offer.id}/accept")
    return fetch_one(Hire)


def get_agreement(client, hire):
    return client.get(f"/hires/{hire.id}/agreement")


def get_notes_translations(client, hire):
    agreement = get_agreement(client, hire).json
    return agreement["family"]["notesTranslation"], agreement["helper"]["notesTranslation"]


@pytest.mark.parametrize("client_name", ["family_client", "helper_client"])
def test_each_party_reads_both_interface_languages(pair, client_name):
    agreement = get_agreement(getattr(pair, client_name), accept_offer(pair)).json

    assert agreement["family"]["uiLang"] == "ja"
    assert agreement["helper"]["uiLang"] == "lo"


def test_agreement_has_the_terms_of_the_accepted_offer(pair):
    hire = accept_offer(pair, days_per_week=6, hours_per_day=9, live_in=True, notes="Lunch")

    terms = get_agreement(pair.helper_client, hire).json["terms"]

    assert terms.items() >= {
        ("effectiveDate", "2027-02-01"),
        ("salaryThb", 14_000),
        ("daysPerWeek", 6),
        ("hoursPerDay", 9),
        ("liveIn", True),
        ("notes", "Lunch"),
    }


def test_party_gets_the_cached_translation_into_its_language(pair):
    hire = accept_offer(pair, notes="Lunch", notes_translations={"lo": "ອາຫານທ່ຽງ"})

    assert get_notes_translations(pair.family_client, hire) == (None, "ອາຫານທ່ຽງ")


def test_acceptance_translates_the_notes_for_both_parties(pair, run_pending_jobs):
    hire = accept_offer(pair, notes="Lunch")

    run_pending_jobs()

    assert get_notes_translations(pair.family_client, hire) == ("[ja] Lunch", "[lo] Lunch")


def test_read_requests_only_the_missing_translation(pair, adapters, run_pending_jobs):
    hire = accept_offer(pair, notes="Lunch", notes_translations={"ja": "昼食"})
    adapters.job_queue.pending_jobs.clear()

    get_agreement(pair.family_client, hire)
    run_pending_jobs()

    assert get_notes_translations(pair.family_client, hire) == ("昼食", "[lo] Lunch")


def test_agreement_without_notes_requests_no_translation(pair, adapters):
    get_agreement(pair.family_client, create_hire(pair.chat))

    assert adapters.job_queue.pending_jobs == []


def test_failed_translation_leaves_the_agreement_readable(pair, adapters, run_job):
    hire = accept_offer(pair, notes="Lunch")
    adapters.translator.is_failing = True

    run_job("translate_agreement", str(hire.id))

    assert get_notes_translations(pair.family_client, hire) == (None, None)


def test_unrelated_user_cannot_read_the_agreement(pair, sign_in):
    assert get_agreement(sign_in(HelperFactory()), create_hire(pair.chat)).status_code == 404


def test_unrelated_user_lists_no_agreement(pair, sign_in):
    create_hire(pair.chat)

    assert sign_in(HelperFactory()).get("/agreements").json["items"] == []


def test_admin_cannot_read_the_agreement(pair, sign_in):
    assert get_agreement(sign_in(AdminFactory()), create_hire(pair.chat)).status_code == 403


# `LATER_EVENTS` holds each later event, with the party who then reads the agreement.
LATER_EVENTS = {
    "own report": ("helper", lambda pair: create_report(pair.helper, pair.family)),
    "other party's report": ("helper", lambda pair: create_report(pair.family, pair.helper)),
    "block": ("helper", lambda pair: create_block(pair.family, pair.helper)),
    "lapse": ("family", lambda pair: revoke_entitlement(pair.family)),
    "family's deletion": ("helper", lambda pair: pair.family_client.delete("/me")),
    "helper's deletion": ("family", lambda pair: pair.helper_client.delete("/me")),
    "rename": ("helper", lambda _pair: update_record(fetch_one(FamilyProfile), display_name="X")),
    "language change": ("helper", lambda pair: update_record(pair.family, ui_lang="fr")),
}


@pytest.mark.parametrize("event_name", LATER_EVENTS)
def test_agreement_of_an_ended_hire_is_kept_unchanged(pair, run_pending_jobs, event_name):
    role, apply_event = LATER_EVENTS[event_name]
    client = getattr(pair, f"{role}_client")
    hire = accept_offer(pair, notes="Lunch")
    run_pending_jobs()
    client.post(f"/hires/{hire.id}/end")
    agreement = get_agreement(client, hire).json

    apply_event(pair)

    assert get_agreement(client, hire).json == agreement
    assert client.get("/agreements").json["items"] == [agreement]


def test_agreement_names_a_deleted_party(pair):
    hire = accept_offer(pair)

    pair.family_client.delete("/me")

    assert get_agreement(pair.helper_client, hire).json["family"]["user"]["displayName"] == "Emma"
