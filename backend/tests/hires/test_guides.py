from uuid import uuid4

import pytest

from tests.factories.hires import revoke_entitlement
from tests.factories.household import CHILD_BODY, CONTACT_BODY, NOTE_BODY, create_guide_entry
from tests.factories.pairs import create_block, create_chat, create_hire, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.exports import export_text
from waijai.models.guide_entry import GuideEntry
from waijai.models.notification import Notification
from waijai.services.hires import guides


@pytest.fixture
def hire(pair):
    return create_hire(pair.chat)


@pytest.fixture
def save_entry(pair, hire):
    def put_entry(collection="children", body=CHILD_BODY, entry_id=None):
        path = f"/hires/{hire.id}/guide/{collection}/{entry_id or uuid4()}"
        return pair.family_client.put(path, json=body)

    return put_entry


def get_guide(client, hire):
    return client.get(f"/hires/{hire.id}/guide")


def test_helper_reads_what_the_family_saved(pair, hire, save_entry):
    save_entry("children", CHILD_BODY)
    save_entry("notes", NOTE_BODY)
    save_entry("contacts", CONTACT_BODY)

    child, note, contact = get_guide(pair.helper_client, hire).json["entries"]

    assert child["name"] == "Leo"
    assert child["ageYears"] == 6
    assert child["allergies"] == "Peanuts"
    assert note["topic"] == "pets"
    assert note["text"] == "Feed the cat"
    assert contact["phoneNumber"] == "+66 80 000 0001"


def test_another_helper_of_the_family_cannot_read_the_guide(pair, hire, sign_in):
    other_helper = HelperFactory()
    create_hire(create_chat(pair.family, other_helper))

    assert get_guide(sign_in(other_helper), hire).status_code == 404


def test_ending_the_hire_closes_the_guide_to_the_helper_only(pair, hire):
    pair.family_client.post(f"/hires/{hire.id}/end")

    assert get_error(get_guide(pair.helper_client, hire)) == (403, "guide_closed")
    assert get_guide(pair.family_client, hire).status_code == 200


def test_ending_the_hire_closes_its_translations(pair, hire):
    body = {"source": "guide_allergies", "id": create_guide_entry(hire).id}
    pair.family_client.post(f"/hires/{hire.id}/end")

    assert get_error(pair.helper_client.post("/translations", json=body)) == (403, "guide_closed")


def test_block_closes_the_guide_to_a_helper_who_also_reported_the_family(pair, hire):
    create_block(pair.family, pair.helper)
    create_report(pair.helper, pair.family)

    assert get_error(get_guide(pair.helper_client, hire)) == (403, "guide_closed")


def test_helper_keeps_reading_when_the_family_is_paywalled(pair, hire):
    revoke_entitlement(pair.family)

    assert get_guide(pair.helper_client, hire).status_code == 200


def test_paywalled_family_corrects_an_existing_entry(pair, hire, save_entry):
    entry = create_guide_entry(hire)
    revoke_entitlement(pair.family)

    save_entry(body=CHILD_BODY | {"allergies": "Peanuts and shellfish"}, entry_id=entry.id)

    assert fetch_one(GuideEntry).allergies == "Peanuts and shellfish"


def test_paywalled_family_cannot_add_an_entry(pair, save_entry):
    revoke_entitlement(pair.family)

    assert get_error(save_entry()) == (402, "subscription_required")


def test_translation_of_an_unknown_entry_returns_404(pair):
    body = {"source": "guide_text", "id": uuid4()}

    assert pair.helper_client.post("/translations", json=body).status_code == 404


def test_helper_translates_an_entry(pair, hire):
    body = {"source": "guide_allergies", "id": create_guide_entry(hire).id}

    assert pair.helper_client.post("/translations", json=body).json["text"] == "[th] Peanuts"


def test_save_after_the_hire_ended_returns_409(pair, hire, save_entry):
    pair.family_client.post(f"/hires/{hire.id}/end")

    assert get_error(save_entry()) == (409, "hire_ended")


def test_family_deletes_an_entry_after_the_hire_ended(pair, hire):
    entry = create_guide_entry(hire)
    pair.family_client.post(f"/hires/{hire.id}/end")

    response = pair.family_client.delete(f"/hires/{hire.id}/guide/entries/{entry.id}")

    assert response.json == {"entries": [], "isPartial": False}


def test_entry_of_another_hire_is_not_replaced(pair, save_entry):
    entry = create_guide_entry(create_hire(create_chat(FamilyFactory(), pair.helper)), name="Mia")

    response = save_entry(entry_id=entry.id)

    assert get_error(response) == (409, "id_in_use")
    assert fetch_one(GuideEntry).name == "Mia"


def test_entry_of_another_hire_is_not_deleted(pair, hire):
    entry = create_guide_entry(create_hire(create_chat(FamilyFactory(), pair.helper)))

    pair.family_client.delete(f"/hires/{hire.id}/guide/entries/{entry.id}")

    assert fetch_one(GuideEntry).id == entry.id


def test_repeated_save_creates_one_entry_and_one_notification(save_entry):
    entry_id = uuid4()

    save_entry(entry_id=entry_id)
    save_entry(entry_id=entry_id)

    assert len(fetch_all(GuideEntry)) == 1
    assert len(fetch_all(Notification)) == 1


def test_entry_beyond_the_limit_returns_409(save_entry, monkeypatch):
    monkeypatch.setattr(guides, "MAX_ENTRY_COUNT", 1)
    save_entry()

    assert get_error(save_entry()) == (409, "guide_full")


@pytest.mark.parametrize(
    ("collection", "body"),
    [
        ("children", CHILD_BODY | {"ageYears": 18}),
        ("notes", NOTE_BODY | {"text": " \u200b"}),
        ("contacts", CONTACT_BODY | {"phoneNumber": "*21*0800000001#"}),
    ],
)
def test_invalid_entry_returns_422(save_entry, collection, body):
    assert save_entry(collection, body).status_code == 422


def test_consecutive_edits_notify_once(save_entry):
    save_entry("notes", NOTE_BODY)
    save_entry("contacts", CONTACT_BODY)

    assert [notification.kind for notification in fetch_all(Notification)] == ["guide_updated"]


def test_allergy_change_always_notifies(save_entry):
    save_entry("notes", NOTE_BODY)
    save_entry("children", CHILD_BODY)

    assert len(fetch_all(Notification)) == 2


def test_saved_entry_is_translated_for_the_helper(pair, hire, save_entry, run_pending_jobs):
    save_entry()
    run_pending_jobs()

    (entry,) = get_guide(pair.helper_client, hire).json["entries"]

    assert entry["allergiesTranslations"] == {"th": "[th] Peanuts"}
    assert entry["textTranslations"] == {"th": "[th] Nap at 13:00"}


def test_edit_clears_only_the_translations_of_the_changed_text(save_entry, run_pending_jobs):
    entry_id = uuid4()
    save_entry(entry_id=entry_id)
    run_pending_jobs()

    (entry,) = save_entry(body=CHILD_BODY | {"allergies": "Egg"}, entry_id=entry_id).json["entries"]

    assert entry["allergiesTranslations"] == {}
    assert entry["textTranslations"] == {"th": "[th] Nap at 13:00"}


def test_read_requests_translations_into_a_new_language(pair, hire, run_pending_jobs):
    create_guide_entry(hire, allergies_translations={"th": "ถั่วลิสง"})
    update_record(pair.helper, chat_lang="my")

    get_guide(pair.helper_client, hire)
    run_pending_jobs()

    assert fetch_one(GuideEntry).allergies_translations["my"] == "[my] Peanuts"


def test_failed_translation_publishes_no_event(pair, hire, adapters, connect_socket, run_job):
    create_guide_entry(hire)
    socket = connect_socket(pair.helper)
    adapters.translator.is_failing = True

    run_job("translate_guide", str(hire.id))

    assert socket.get_events("guide.updated") == []


def test_only_the_family_exports_the_guide(pair, hire):
    create_guide_entry(hire)

    assert "Peanuts" in export_text(pair.family_client)
    assert "Peanuts" not in export_text(pair.helper_client)


def test_deleting_the_family_erases_the_guide(pair, hire):
    create_guide_entry(hire)

    pair.family_client.delete("/me")

    assert fetch_all(GuideEntry) == []
