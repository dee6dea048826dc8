"""A reference or reply that a reported user publishes reaches everybody but the reporter."""

import pytest

from tests.factories.household import build_reference_body, create_reference, create_worked_hire
from tests.factories.reports import post_report
from tests.factories.users import AdminFactory


@pytest.fixture
def hire(pair):
    return create_worked_hire(pair.chat)


@pytest.fixture
def later_reference_id(pair, hire):
    """The helper writes her reference and reports the family, which then writes its own."""
    path, body = f"/hires/{hire.id}/references", build_reference_body(text="A threat")
    pair.helper_client.post(path, json=build_reference_body())
    post_report(pair.helper_client, pair.family)
    pair.family_client.post(path, json=body)
    return body["id"]


def list_helper_texts(client, pair):
    items = client.get(f"/users/{pair.helper.id}/references").json["items"]
    return [(item["text"], item["withheldPart"]) for item in items]


@pytest.mark.usefixtures("later_reference_id")
def test_later_reference_is_withheld_from_the_reporters_list(pair):
    assert list_helper_texts(pair.helper_client, pair) == [("", "text")]


@pytest.mark.usefixtures("later_reference_id")
def test_later_reference_is_withheld_from_the_reporters_hire(pair, hire):
    assert pair.helper_client.get(f"/hires/{hire.id}/references").json["received"]["text"] == ""


def test_reporter_cannot_translate_a_later_reference(pair, later_reference_id):
    body = {"source": "reference_text", "id": later_reference_id}

    assert pair.helper_client.post("/translations", json=body).status_code == 404


@pytest.mark.usefixtures("later_reference_id")
def test_other_readers_get_a_later_reference(pair, sign_in):
    assert list_helper_texts(sign_in(AdminFactory()), pair) == [("A threat", None)]


@pytest.mark.usefixtures("later_reference_id")
def test_unhiding_shows_a_later_reference(pair):
    pair.helper_client.delete(f"/hidden-users/{pair.family.id}")

    assert list_helper_texts(pair.helper_client, pair) == [("A threat", None)]


def test_earlier_reference_stays_readable(pair, hire):
    create_reference(hire, pair.family.id)

    post_report(pair.helper_client, pair.family)

    assert list_helper_texts(pair.helper_client, pair) == [("Kind and punctual", None)]


def test_later_reply_is_withheld_from_the_reporter(pair, hire):
    reference = create_reference(hire, pair.family.id)
    post_report(pair.family_client, pair.helper)

    pair.helper_client.put(f"/references/{reference.id}/reply", json={"text": "A threat"})

    written = pair.family_client.get(f"/hires/{hire.id}/references").json["written"]
    assert written["reply"] == ""
    assert written["withheldPart"] == "reply"
