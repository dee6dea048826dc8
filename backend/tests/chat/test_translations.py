from datetime import time
from typing import get_args
from uuid import uuid4

import pytest
import time_machine

from tests.factories.job_posts import create_job_post
from tests.factories.messages import create_text_message
from tests.factories.pairs import create_chat, create_hire, create_offer, create_report, save_record
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.database import fetch_one, update_record
from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.job_post import JobPost
from waijai.models.message import Message
from waijai.models.task import Task
from waijai.schemas.translations import TranslationSource
from waijai.services.translation.translation_sources import TRANSLATABLE_COLUMNS

SOURCES_WITH_PAIR_ACCESS = [
    "message", "offer_notes", "task_title", "task_notes", "household_note", "review_note",
]  # fmt: skip


class CallbackTranslator:
    def __init__(self, translate_text):
        self.translate_text = translate_text


def post_translation(client, source, record_id):
    return client.post("/translations", json={"source": source, "id": str(record_id)})


def create_task(chat, **values):
    defaults = {"title": "Cook", "category": "cooking", "recurrence": "daily", "due_time": time(9)}
    hire = create_hire(chat)
    return save_record(Task(hire_id=hire.id, created_by=chat.family_id, **defaults | values))


def update_profile(model, user, **values):
    update_record(fetch_one(model, user_id=user.id), **values)
    return user


@pytest.fixture
def create_source(family, helper, chat):
    """Store "Hello" in the column of a source and return the id that names it."""
    creators = {
        "message": lambda: create_text_message(chat, family.id, "Hello"),
        "offer_notes": lambda: create_offer(chat, notes="Hello"),
        "task_title": lambda: create_task(chat, title="Hello"),
        "task_notes": lambda: create_task(chat, notes="Hello"),
        "job_post_title": lambda: create_job_post(family, title="Hello"),
        "job_post_schedule": lambda: create_job_post(family, schedule="Hello"),
        "household_note": lambda: update_profile(FamilyProfile, family, household_note="Hello"),
        "review_note": lambda: update_profile(HelperProfile, helper, review_note="Hello"),
    }
    return lambda source: creators[source]().id


def test_every_source_has_a_column():
    assert set(TRANSLATABLE_COLUMNS) == set(get_args(TranslationSource))


@pytest.mark.parametrize(
    "source", [*SOURCES_WITH_PAIR_ACCESS, "job_post_title", "job_post_schedule"]
)
def test_source_is_translated_once_into_chat_language(
    adapters, sign_in, create_source, helper, source
):
    client, record_id = sign_in(helper), create_source(source)

    responses = [post_translation(client, source, record_id).json for _ in range(2)]

    assert responses == [{"text": "[th] Hello", "language": "th"}] * 2
    assert adapters.translator.call_count == 1


@pytest.mark.parametrize("source", SOURCES_WITH_PAIR_ACCESS)
def test_unrelated_helper_gets_404(sign_in, create_source, source):
    assert (
        post_translation(sign_in(HelperFactory()), source, create_source(source)).status_code == 404
    )


@pytest.mark.parametrize("source", ["job_post_title", "household_note"])
def test_another_family_gets_404(sign_in, create_source, family, source):
    create_job_post(family)

    assert (
        post_translation(sign_in(FamilyFactory()), source, create_source(source)).status_code == 404
    )


@pytest.mark.parametrize("source", SOURCES_WITH_PAIR_ACCESS)
def test_admin_gets_404_for_the_text_of_a_member(sign_in, create_source, family, source):
    create_job_post(family)

    assert (
        post_translation(sign_in(AdminFactory()), source, create_source(source)).status_code == 404
    )


def test_admin_translates_a_job_post(sign_in, create_source):
    post_id = create_source("job_post_title")

    response = post_translation(sign_in(AdminFactory()), "job_post_title", post_id)

    assert response.json["text"] == "[en] Hello"


def test_admin_translates_the_details_of_a_report(sign_in, family, helper):
    report = create_report(helper, family, details="ไม่จ่ายเงิน")

    response = post_translation(sign_in(AdminFactory()), "report_details", report.id)

    assert response.json["text"] == "[en] ไม่จ่ายเงิน"


def test_target_cannot_translate_the_details_of_a_report(sign_in, family, helper):
    report = create_report(helper, family, details="Rude")

    assert post_translation(sign_in(family), "report_details", report.id).status_code == 404


def test_household_note_is_readable_from_job_board(sign_in, create_source, family):
    create_job_post(family)

    response = post_translation(
        sign_in(HelperFactory()), "household_note", create_source("household_note")
    )

    assert response.status_code == 200


def test_family_translates_its_own_household_note(sign_in, create_source, family):
    response = post_translation(sign_in(family), "household_note", create_source("household_note"))

    assert response.json["text"] == "[en] Hello"


def test_unknown_id_returns_404(sign_in, helper):
    assert post_translation(sign_in(helper), "message", uuid4()).status_code == 404


def test_empty_text_returns_404(sign_in, helper, chat):
    assert (
        post_translation(sign_in(helper), "offer_notes", create_offer(chat).id).status_code == 404
    )


def test_each_language_is_cached_on_message(sign_in, create_source, family, helper):
    message_id = create_source("message")

    post_translation(sign_in(helper), "message", message_id)
    post_translation(sign_in(family), "message", message_id)

    assert fetch_one(Message).translations == {"th": "[th] Hello", "en": "[en] Hello"}


def test_failure_returns_502_and_is_not_cached(adapters, sign_in, create_source, helper):
    adapters.translator.is_failing = True

    response = post_translation(sign_in(helper), "message", create_source("message"))

    assert response.status_code == 502
    assert response.json["error"]["code"] == "translation_unavailable"
    assert fetch_one(Message).text == "Hello"
    assert fetch_one(Message).translations == {}


def test_text_edited_during_translation_is_not_cached(replace_adapters, sign_in, family, helper):
    job_post = create_job_post(family, title="Old title")

    def edit_then_translate(_text, _language):
        update_record(job_post, title="New title")
        return "Translation of the old title"

    replace_adapters(translator=CallbackTranslator(edit_then_translate))
    post_translation(sign_in(helper), "job_post_title", job_post.id)

    assert fetch_one(JobPost).title_translations == {}


def test_no_transaction_is_open_during_translation(
    replace_adapters, sign_in, create_source, helper
):
    def report_transaction(_text, _language):
        return f"in_transaction={db.session().in_transaction()}"

    replace_adapters(translator=CallbackTranslator(report_transaction))

    response = post_translation(sign_in(helper), "message", create_source("message"))

    assert response.json["text"] == "in_transaction=False"


def test_nul_in_translation_is_removed(replace_adapters, sign_in, create_source, helper):
    replace_adapters(translator=CallbackTranslator(lambda _text, _language: "a\x00b"))

    assert (
        post_translation(sign_in(helper), "message", create_source("message")).json["text"] == "ab"
    )


def test_paywalled_family_gets_402(sign_in, helper):
    family = FamilyFactory(profile__free_views_used=5)
    message = create_text_message(create_chat(family, helper), helper.id)

    assert post_translation(sign_in(family), "message", message.id).status_code == 402


def test_rate_limit_counts_only_uncached_translations(sign_in, create_source, helper):
    client, message_ids = sign_in(helper), [create_source("message") for _ in range(61)]

    with time_machine.travel(get_current_time(), tick=False):
        responses = [
            post_translation(client, "message", id_) for id_ in [*message_ids, message_ids[0]]
        ]

    assert [response.status_code for response in responses[-3:]] == [200, 429, 200]


@pytest.mark.parametrize(("shown_text", "expected_status"), [("Cook", 200), ("Clean", 404)])
def test_only_the_current_text_is_translated(sign_in, helper, chat, shown_text, expected_status):
    body = {"source": "task_title", "id": str(create_task(chat).id), "text": shown_text}

    assert sign_in(helper).post("/translations", json=body).status_code == expected_status
