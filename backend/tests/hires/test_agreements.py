import pytest

from tests.factories.hires import revoke_entitlement
from tests.factories.pairs import create_hire, create_offer, create_report
from tests.factories.users import AdminFactory, HelperFactory
from tests.support.database import fetch_one, update_record
from waijai.models.hire import Hire


def get_agreement(client, hire):
    return client.get(f"/hires/{hire.id}/agreement")


@pytest.mark.parametrize("client_name", ["family_client", "helper_client"])
def test_each_party_reads_both_interface_languages(pair, client_name):
    update_record(pair.family, ui_lang="ja")
    update_record(pair.helper, ui_lang="lo", chat_lang="th")

    agreement = get_agreement(getattr(pair, client_name), create_hire(pair.chat)).json

    assert (agreement["family"]["uiLang"], agreement["helper"]["uiLang"]) == ("ja", "lo")


def test_party_gets_the_cached_translation_into_its_language(pair):
    hire = create_hire(pair.chat)
    update_record(pair.family, ui_lang="en")
    update_record(pair.helper, ui_lang="th")
    update_record(hire.offer, notes="Lunch", notes_translations={"th": "มื้อกลางวัน"})

    agreement = get_agreement(pair.family_client, hire).json

    assert agreement["family"]["notesTranslation"] is None
    assert agreement["helper"]["notesTranslation"] == "มื้อกลางวัน"


def get_notes_translations(client, hire):
    agreement = get_agreement(client, hire).json
    return agreement["family"]["notesTranslation"], agreement["helper"]["notesTranslation"]


def test_acceptance_translates_the_notes_for_both_parties(pair, run_pending_jobs):
    update_record(pair.helper, ui_lang="lo")
    offer = create_offer(pair.chat, notes="Lunch")

    pair.helper_client.post(f"/offers/{offer.id}/accept")
    run_pending_jobs()

    translations = get_notes_translations(pair.family_client, fetch_one(Hire))
    assert translations == ("[en] Lunch", "[lo] Lunch")


def test_read_requests_only_the_missing_translation(pair, run_pending_jobs):
    hire = create_hire(pair.chat)
    update_record(pair.helper, ui_lang="my")
    update_record(hire.offer, notes="Lunch", notes_translations={"en": "Lunch"})

    get_agreement(pair.family_client, hire)
    run_pending_jobs()

    assert get_notes_translations(pair.family_client, hire) == ("Lunch", "[my] Lunch")


def test_agreement_without_notes_requests_no_translation(pair, adapters):
    get_agreement(pair.family_client, create_hire(pair.chat))

    assert adapters.job_queue.pending_jobs == []


def test_failed_translation_leaves_the_agreement_readable(pair, adapters, run_job):
    hire = create_hire(pair.chat)
    update_record(hire.offer, notes="Lunch")
    adapters.translator.is_failing = True

    run_job("translate_agreement", str(hire.id))

    assert get_notes_translations(pair.family_client, hire) == (None, None)


def test_unrelated_user_cannot_read_the_agreement(pair, sign_in):
    assert get_agreement(sign_in(HelperFactory()), create_hire(pair.chat)).status_code == 404


def test_admin_cannot_read_the_agreement(pair, sign_in):
    assert get_agreement(sign_in(AdminFactory()), create_hire(pair.chat)).status_code == 403


def test_paywalled_family_reads_the_agreement(pair):
    revoke_entitlement(pair.family)

    assert get_agreement(pair.family_client, create_hire(pair.chat)).status_code == 200


def test_report_hides_the_agreement_of_an_ended_hire(pair):
    hire = create_hire(pair.chat, status="ended")
    create_report(pair.helper, pair.family)

    assert get_agreement(pair.helper_client, hire).status_code == 404


def test_agreement_does_not_name_a_deleted_party(pair):
    hire = create_hire(pair.chat)
    pair.family_client.delete("/me")

    family = get_agreement(pair.helper_client, hire).json["family"]["user"]

    assert (family["displayName"], family["isDeleted"]) == (None, True)
