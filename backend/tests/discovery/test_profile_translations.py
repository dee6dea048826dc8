"""Who may translate a helper's bio and past jobs."""

import pytest

from tests.factories.pairs import create_block
from tests.factories.past_jobs import create_past_job
from tests.factories.users import FamilyFactory, HelperFactory


@pytest.fixture
def helper():
    return HelperFactory(profile__bio="Twins")


@pytest.fixture(params=["helper_bio", "past_job_description"])
def body(request, helper):
    source_id = helper.id if request.param == "helper_bio" else create_past_job(helper).id
    return {"source": request.param, "id": str(source_id)}


def test_family_that_opened_the_profile_gets_the_translation(sign_in, helper, body):
    client = sign_in(FamilyFactory(chat_lang="ja"))
    client.put(f"/profile-views/{helper.id}")

    assert client.post("/translations", json=body).json["text"] == "[ja] Twins"


def test_family_that_has_not_opened_the_profile_gets_404(sign_in, body):
    assert sign_in(FamilyFactory()).post("/translations", json=body).status_code == 404


def test_another_helper_gets_404(sign_in, body):
    assert sign_in(HelperFactory()).post("/translations", json=body).status_code == 404


def test_blocked_family_gets_403(sign_in, helper, body):
    family = FamilyFactory()
    client = sign_in(family)
    client.put(f"/profile-views/{helper.id}")
    create_block(helper, family)

    assert client.post("/translations", json=body).status_code == 403
