from unittest.mock import Mock

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_one, update_record
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile


def request_reason(client, helper):
    return client.get(f"/recommendations/{helper.id}/reason")


def test_reason_names_what_matched(sign_in):
    family = FamilyFactory()
    create_job_post(family, salary_min=14000, salary_max=16000)
    helper = HelperFactory(profile__district="1039", profile__languages=["en"])

    assert request_reason(sign_in(family), helper).json == {
        "reason": "Near you, within your budget, speaks English"
    }


def test_reason_is_written_in_the_interface_language(sign_in, replace_adapters):
    replace_adapters(translator=Mock(generate_recommendation_reason=lambda _, language: language))
    client = sign_in(FamilyFactory(ui_lang="fr", chat_lang="de"))

    assert request_reason(client, HelperFactory()).json["reason"] == "fr"


def test_reason_without_a_match_names_experience_and_skills(sign_in):
    response = request_reason(sign_in(FamilyFactory()), HelperFactory())

    assert response.json["reason"] == "5 years of experience, skilled in cleaning"


def test_reason_is_cached(sign_in, adapters):
    client, helper = sign_in(FamilyFactory()), HelperFactory()

    first_body, second_body = (request_reason(client, helper).json for _ in range(2))

    assert second_body == first_body
    assert adapters.translator.call_count == 1


def test_profile_edit_changes_the_reason(sign_in):
    client, helper = sign_in(FamilyFactory()), HelperFactory()
    request_reason(client, helper)

    update_record(fetch_one(HelperProfile), experience_years=1)

    assert request_reason(client, helper).json["reason"] == "Skilled in cleaning"


def test_reason_is_left_out_when_the_translator_fails(sign_in, adapters):
    adapters.translator.is_failing = True

    assert request_reason(sign_in(FamilyFactory()), HelperFactory()).json == {"reason": None}


def test_failure_is_not_cached(sign_in, adapters):
    client, helper = sign_in(FamilyFactory()), HelperFactory()
    adapters.translator.is_failing = True
    request_reason(client, helper)
    adapters.translator.is_failing = False

    assert request_reason(client, helper).json["reason"] is not None


def test_no_transaction_is_open_while_the_translator_runs(sign_in, replace_adapters):
    class TransactionReportingTranslator:
        def generate_recommendation_reason(self, facts, language):
            return f"in_transaction={db.session().in_transaction()}"

    replace_adapters(translator=TransactionReportingTranslator())

    response = request_reason(sign_in(FamilyFactory()), HelperFactory())

    assert response.json["reason"] == "in_transaction=False"


@pytest.mark.parametrize("path", ["/feed", "/recommendations"])
def test_list_never_calls_the_translator(sign_in, adapters, path):
    HelperFactory()

    sign_in(FamilyFactory()).get(path)

    assert adapters.translator.call_count == 0


def test_paywalled_family_gets_402(sign_in):
    client = sign_in(FamilyFactory(profile__free_views_used=5))

    assert request_reason(client, HelperFactory()).status_code == 402
